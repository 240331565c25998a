import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { automaticName, traitsOf } from '../../core/src/catalogue';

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

/** The name that the app would give it, such as "Blue denim skirt". */
export function shortened(name: string): string {
  const traits = traitsOf({ name, clothing: {} });
  return traits.kind
    ? automaticName(traits.kind, traits)
    : (traits.colour ?? '');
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
