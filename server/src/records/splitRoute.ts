import { z } from 'zod';

import { fieldsSchema, newId } from '@almirah/core/records';
import { field, type Item, itemSchema } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';

import { changeDirectly } from './directEdit';

export function registerSplitRoute(api: Api, context: ServerContext): void {
  api.post(
    '/items/:id/split',
    {
      schema: {
        tags: ['items'],
        summary: 'Make some of an item’s things an item of their own',
        params: z.object({ id: field.id }),
        querystring: z.object({ today: field.day.optional() }),
        body: fieldsSchema('items', 'update').extend({
          quantity: itemSchema.shape.quantity,
        }),
        response: { 201: itemSchema },
      },
    },
    async ({ ownerId, params: { id }, query, body }, reply) => {
      const { quantity, ...fields } = body;
      const some = { id: newId(), quantity };
      const change = { op: 'update', entity: 'items', id, fields, some };
      const part = await changeDirectly(context, ownerId, change, query);
      return reply.code(201).send(part as Item);
    },
  );
}
