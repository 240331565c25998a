import { hash, randomInt } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { ImagingError } from '@almirah/imaging';

/** `more` names any further options, with their defaults. */
export function readArguments<More extends Record<string, string>>(
  command: string,
  more?: More,
): More & { folders: string[]; seed: string } {
  const defaults = { seed: String(randomInt(1e6)), ...more };
  const { positionals: folders, values } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(defaults).map(name => [name, { type: 'string' }]),
    ),
  });
  if (folders.length === 0) {
    const options = Object.keys(defaults).map(name => `[--${name} VALUE]`);
    console.error(`Usage: npm run ${command} -- FOLDER...`, ...options);
    process.exit(1);
  }
  return { ...(defaults as More & { seed: string }), ...values, folders };
}

export function photosIn(folders: string[]): string[] {
  return folders.flatMap(folder =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(name => /\.(jpe?g|png|webp)$/i.test(name))
      .sort()
      .map(name => join(folder, name)),
  );
}

/** The same seed draws the same photos again. */
export function drawAtRandom(
  paths: string[],
  count: number,
  seed: string,
): string[] {
  const lot = (path: string): string => hash('sha256', seed + basename(path));
  return paths
    .toSorted((one, other) => lot(one).localeCompare(lot(other)))
    .slice(0, count)
    .sort();
}

export async function unlessNothingFound<Result>(
  work: Promise<Result>,
): Promise<Result | null> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof ImagingError && error.code === 'nothing_to_cut_out')
      return null;
    throw error;
  }
}
