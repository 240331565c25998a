// Usage: npm run eval:recognition -- FOLDER... [--seed N]
// Scores kinds against each folder's labels.csv, and writes contact sheets of
// photos drawn at random, from which names are judged by eye.

import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { chunk, compact, groupBy } from 'es-toolkit/array';

import { automaticName } from '@almirah/core/catalogue';
import type { Recognition } from '@almirah/imaging';

import { weights } from '../../imaging/test/realInputs';
import { startImaging } from '../../imaging/test/startImaging';

import { writeContactSheet } from './contactSheet';
import { isForTuning, type Labelled, labelsIn } from './labels';
import { drawAtRandom, photosIn, readArguments } from './photos';

const SHEETS = '.local/eval/recognition';
const DRAWN = 60;
const PER_SHEET = 12;
const LAYOUT = { columns: 4, tileWidth: 340 };

interface Result extends Labelled {
  path: string;
  isSure: boolean;
  isFirst: boolean;
  isInFive: boolean;
}

function score(results: Result[]): Record<string, number> {
  const percent = (among: Result[], passes: keyof Result): number =>
    Math.round((1000 * among.filter(it => it[passes]).length) / among.length) /
    10;
  const sure = results.filter(({ isSure }) => isSure);
  return {
    photos: results.length,
    'first %': percent(results, 'isFirst'),
    'in five %': percent(results, 'isInFive'),
    'sure %': percent(results, 'isSure'),
    'right when sure %': percent(sure, 'isFirst'),
  };
}

/** The rows of the table that a photo counts in. */
function rowsOf({ path, label, source }: Result): string[] {
  if (!source) return [`garments, ${label}`, 'garments'];
  const half = isForTuning(path) ? 'tuning half' : 'held-out half';
  return [half, `${half}, ${source.includes('ebay') ? 'eBay' : 'others'}`];
}

function describe(seen: Recognition | null): string {
  if (!seen) return 'no belonging';
  const { kind, kinds, labels } = seen;
  if (!kind) return `unsure: ${kinds[0]!.noun}?`;
  const name = automaticName(kind, labels);
  return compact([name, labels.sleeves, labels.length]).join(' · ');
}

const { folders, seed } = readArguments('eval:recognition');
const paths = photosIn(folders);
const labels = folders.flatMap(labelsIn);

await weights.fetch(console);
const imaging = startImaging();
const answers: Record<string, Recognition | null> = {};
for (const path of paths) {
  answers[path] = await imaging.recognise(await readFile(path));
}
await imaging.close();

const results = labels.map(([path, labelled]): Result => {
  const { kind, kinds = [] } = answers[path] ?? {};
  const { fits } = labelled;
  const isFirst = kinds.slice(0, 1).some(fits);
  const isInFive = kinds.some(fits);
  return { ...labelled, path, isSure: Boolean(kind), isFirst, isInFive };
});
const rows = groupBy(
  results.flatMap(result => rowsOf(result).map(row => ({ ...result, row }))),
  ({ row }) => row,
);
const names = Object.keys(rows).sort();
console.table(Object.fromEntries(names.map(row => [row, score(rows[row]!)])));

async function writeSheets(
  name: string,
  photos: { path: string; label?: string }[],
): Promise<void> {
  for (const [index, some] of chunk(photos, PER_SHEET).entries()) {
    const tiles = some.map(async ({ path, label }) => ({
      picture: await readFile(path),
      caption: compact([label, describe(answers[path] ?? null)]).join(': '),
    }));
    const file = join(SHEETS, `${name}-${index + 1}.png`);
    await writeContactSheet(file, await Promise.all(tiles), LAYOUT);
  }
}

await rm(SHEETS, { recursive: true, force: true });
await writeSheets(
  'names',
  drawAtRandom(paths, DRAWN, seed).map(path => ({ path })),
);
await writeSheets(
  'mistakes',
  results.filter(({ isFirst }) => !isFirst),
);
console.log(`Sheets of names (seed ${seed}) and mistakes are in ${SHEETS}`);
