import { z } from 'zod';

import { kindOf } from '@almirah/core/catalogue';
import {
  type Category,
  COLOURS,
  GARMENT_TYPES,
  type IdentifyResponse,
  PATTERNS,
  SEASONS,
} from '@almirah/core/schemas';
import type { Imaging } from '@almirah/imaging';

import { clothingCategory, toDraft } from '../draft';
import type { IdentifyInput, Job } from '../provider';
import type { TextModelSettings } from '../settings';

import { oneOf, prose } from './answerFields';
import { complete } from './completion';

/** Large enough to read a maker's label. Models charge by the pixel. */
const PHOTO_SIDE = 1024;

const INSTRUCTIONS = `You catalogue a person's belongings. Identify the main object in the photo. Use a barcode only if you truly know its product. Use null for whatever you cannot tell.
Fields:
- name: short and everyday, such as "Desk lamp" or "Navy striped shirt".
- category: one of the given categories.
- brand, model: only if you can read or clearly recognise them.
- clothing: null unless it is something to wear. Otherwise an object with type (${GARMENT_TYPES.join(', ')}), colour (${COLOURS.join(', ')}), pattern (${PATTERNS.join(', ')}) and season (${SEASONS.join(', ')}).`;

const label = prose(120).nullable();
const clothingAnswer = z.object({
  type: oneOf(GARMENT_TYPES),
  colour: oneOf(COLOURS),
  pattern: oneOf(PATTERNS),
  season: oneOf(SEASONS),
});

/** Strict schemas refuse quotation marks and line breaks in an enum. */
function wordFor({ name }: Category): string {
  return name
    .toLowerCase()
    .replace(/["\\\s]+/g, ' ')
    .trim();
}

export async function identify(
  settings: TextModelSettings,
  imaging: Imaging,
  { photo, barcode, categories }: IdentifyInput,
  job: Job,
): Promise<IdentifyResponse> {
  const byWord = new Map(categories.map(each => [wordFor(each), each]));
  const words = [...byWord.keys()];
  const { category, clothing, ...fields } = await complete(
    settings,
    {
      name: 'identify',
      instructions: INSTRUCTIONS,
      data: { categories: words, barcode },
      jpeg: photo
        ? await imaging.toJpeg({ picture: photo, side: PHOTO_SIDE }, job)
        : undefined,
      answer: z.object({
        name: label,
        category: oneOf(words),
        brand: label.catch(null),
        model: label.catch(null),
        clothing: clothingAnswer.nullable().catch(null),
      }),
    },
    job,
  );

  const named = category === null ? undefined : byWord.get(category);
  const chosen =
    named ?? (clothing?.type ? clothingCategory(categories) : undefined);
  // Small models fill in the clothing fields for a kettle too.
  const worn = chosen?.isClothing ? clothing : null;
  const kind = kindOf({ name: fields.name ?? '', clothing: worn }, chosen);
  return {
    draft: toDraft(
      { ...fields, kindId: kind?.id, categoryId: chosen?.id },
      worn,
    ),
    source: 'model',
  };
}
