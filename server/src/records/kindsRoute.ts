import { z } from 'zod';

import { allKinds, searchKinds } from '@almirah/core/catalogue';
import { CATEGORY_KINDS, garmentType } from '@almirah/core/schemas';

import type { Api } from '../http/api';

const kindSchema = z.object({
  id: z.string(),
  name: z.string(),
  broaderId: z.string().nullable(),
  category: z.enum(CATEGORY_KINDS),
  garmentType: garmentType.nullable(),
});

export function registerKindsRoute(api: Api): void {
  api.get(
    '/kinds',
    {
      schema: {
        tags: ['Catalogue'],
        summary: 'The kinds that an item’s kindId can name',
        querystring: z.object({ q: z.string().max(120).optional() }),
        response: { 200: z.object({ data: z.array(kindSchema) }) },
      },
    },
    ({ query: { q } }) => ({
      data: (q ? searchKinds(q) : allKinds()).map(kind => ({
        id: kind.id,
        name: kind.name,
        broaderId: kind.broader?.id ?? null,
        category: kind.category,
        garmentType: kind.garment?.type ?? null,
      })),
    }),
  );
}
