import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { traitsOf } from '@almirah/core/catalogue';

const garmentSchema = z.object({ plain: z.string(), slot: z.string() });

/** `plain` is a name without brands, and `slot` the source's own category. */
export type SourceGarment = z.infer<typeof garmentSchema>;

/** Reads a JSON value from each line. An error names the line at fault. */
function readLines<Line>(file: string, schema: z.ZodType<Line>): Line[] {
  const lines: Line[] = [];
  for (const [index, text] of readFileSync(file, 'utf8')
    .split('\n')
    .entries()) {
    if (text.trim() === '') continue;
    try {
      lines.push(schema.parse(JSON.parse(text.trim())));
    } catch (cause) {
      const problem =
        cause instanceof z.ZodError ? z.prettifyError(cause) : 'not JSON';
      throw new Error(`${file}, line ${index + 1}: ${problem}`, { cause });
    }
  }
  return lines;
}

export function readNames(file: string): string[][] {
  return readLines(file, z.array(z.string()));
}

export function readOutfits(file: string): SourceGarment[][] {
  const outfits = readLines(file, z.array(garmentSchema)).filter(
    outfit => outfit.length > 1,
  );
  if (outfits.length < 2) throw new Error(`${file} needs two outfits or more`);
  return outfits;
}

const FABRIC =
  /\b(denim|leather|suede|wool|cotton|silk|lace|velvet|knit|satin|canvas|linen|chiffon|cashmere)\b/;

/** A name cut down to three words at most, such as "blue denim skirt". */
export function shortened(name: string): string {
  const { colour, pattern, type } = traitsOf({ name, clothing: {} });
  const detail = FABRIC.exec(name)?.[0] ?? (pattern !== 'solid' && pattern);
  return [colour, detail, type].filter(Boolean).join(' ');
}

export function bySlot<Garment extends { slot: string }>(
  outfits: readonly (readonly Garment[])[],
): Map<string, Garment[]> {
  const slots = new Map<string, Garment[]>();
  for (const garment of outfits.flat()) {
    if (!slots.has(garment.slot)) slots.set(garment.slot, []);
    slots.get(garment.slot)!.push(garment);
  }
  return slots;
}
