// Usage: npm run eval:garments -- FOLDER...
// Scores types against each folder's labels.csv (columns `file` and `label`),
// and writes contact sheets from which cut-outs and colours are judged by eye.

import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';

import Papa from 'papaparse';

import {
  GARMENT_TYPES,
  type GarmentType,
  SLOT_OF_TYPE,
  TYPES_BY_SLOT,
} from '@almirah/core/schemas';
import type { Recognition } from '@almirah/imaging';

import { startImaging } from '../../imaging/test/startImaging';

import { type Tile, writeContactSheet } from './contactSheet';
import {
  drawAtRandom,
  photosIn,
  readArguments,
  unlessNothingFound,
} from './photos';

const SHEETS = '.local/eval/garments';
const DRAWN = 60;
const PER_SHEET = 15;

/** Labels of the clothing data set that are not simply one of our types. */
const TYPES_OF_LABEL: Record<string, readonly GarmentType[]> = {
  longsleeve: ['long-sleeve', 'sweater'],
  outwear: ['jacket', 'coat'],
  pants: ['trousers', 'jeans', 'leggings'],
  undershirt: ['tank'],
  top: ['tank'],
  shoes: TYPES_BY_SLOT.shoes,
};
const COMMON_LABELS =
  'dress hat longsleeve outwear pants shirt shoes shorts skirt t-shirt'.split(
    ' ',
  );

interface Result {
  path: string;
  label: string | undefined;
  seen: Recognition | null;
}

async function labelsIn(folder: string): Promise<[string, string][]> {
  const path = join(folder, 'labels.csv');
  if (!existsSync(path)) return [];
  const { data } = Papa.parse<{ file: string; label: string }>(
    await readFile(path, 'utf8'),
    {
      header: true,
      skipEmptyLines: true,
    },
  );
  return data.map(({ file, label }) => [join(folder, file), label]);
}

function typesOf(label = ''): readonly GarmentType[] {
  return TYPES_OF_LABEL[label] ?? GARMENT_TYPES.filter(type => type === label);
}

function hasRightType({ label, seen }: Result): boolean {
  return typesOf(label).some(type => type === seen?.type);
}

function hasRightSlot({ label, seen }: Result): boolean {
  const slot = seen?.type && SLOT_OF_TYPE[seen.type];
  return typesOf(label).some(type => SLOT_OF_TYPE[type] === slot);
}

/** A blank counts as wrong. */
function score(results: Result[]): Record<string, number> {
  const percent = (passes: (result: Result) => boolean): number =>
    Number(((100 * results.filter(passes).length) / results.length).toFixed(1));
  return {
    photos: results.length,
    'type %': percent(hasRightType),
    'slot %': percent(hasRightSlot),
    blank: results.filter(({ seen }) => !seen?.type).length,
  };
}

function nameOf(seen: Recognition | null): string {
  return seen ? (seen.name ?? 'unsure') : 'no garment';
}

const { folders, seed } = readArguments('eval:garments');
const paths = (await Promise.all(folders.map(photosIn))).flat();
const labels = new Map((await Promise.all(folders.map(labelsIn))).flat());
const drawn = drawAtRandom(paths, DRAWN, seed);
const imaging = startImaging();

const results: Result[] = [];
const pairs: Tile[][] = [];
const mistakes: Tile[] = [];
for (const path of paths) {
  const picture = await readFile(path);
  const seen = await imaging.recognise(picture);
  const result = { path, label: labels.get(path), seen };
  results.push(result);
  if (result.label && !hasRightType(result)) {
    mistakes.push({ picture, caption: `${result.label}: ${nameOf(seen)}` });
  }
  if (!drawn.includes(path)) continue;
  const cutout = await unlessNothingFound(imaging.cutOut(picture, {}));
  pairs.push([
    { picture, caption: basename(path) },
    cutout
      ? { picture: cutout.bytes, caption: nameOf(seen) }
      : { picture, caption: 'nothing found' },
  ]);
}
await imaging.close();

const labelled = results.filter(({ label }) => label);
if (labelled.length > 0) {
  const among = (names: string[]): Record<string, number> =>
    score(labelled.filter(({ label }) => names.includes(label!)));
  const names = [...new Set(labels.values())].sort();
  console.table({
    ...Object.fromEntries(names.map(name => [name, among([name])])),
    'TEN COMMON': among(COMMON_LABELS),
    ALL: among(names),
  });
}
for (const { path, label, seen } of results) {
  if (!label) console.log(`${basename(path)}: ${nameOf(seen)}`);
}

await rm(SHEETS, { recursive: true, force: true });
for (let first = 0; first < pairs.length; first += PER_SHEET) {
  const file = join(SHEETS, `cut-outs-${first / PER_SHEET + 1}.jpg`);
  // Any patch of floor, bed or wall that is left shows against this blue.
  await writeContactSheet(file, pairs.slice(first, first + PER_SHEET).flat(), {
    background: '#bfe3f0',
  });
}
if (mistakes.length > 0)
  await writeContactSheet(join(SHEETS, 'wrong-types.jpg'), mistakes);
console.log(`Sheets of ${pairs.length} photos (seed ${seed}) are in ${SHEETS}`);
