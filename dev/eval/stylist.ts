import { parseArgs } from 'node:util';

import { tasteOfNames } from '@almirah/core/wardrobe/stylist';

import { measure, report } from '../../training/stylist/measure';
import {
  readNames,
  readOutfits,
  shortened,
} from '../../training/stylist/outfits';

const USAGE = 'Usage: npm run eval:stylist -- [--score | --short] FILE';

function main(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { score: { type: 'boolean' }, short: { type: 'boolean' } },
  });
  const [file] = positionals;
  if (!file) throw new Error(USAGE);

  if (values.score) {
    for (const names of readNames(file)) {
      console.log(tasteOfNames(names).toFixed(6));
    }
  } else {
    const outfits = readOutfits(file);
    console.log(`Outfits            ${outfits.length}`);
    const score = (names: string[]): number =>
      tasteOfNames(values.short ? names.map(shortened) : names);
    console.log(report(measure(outfits, score)));
  }
}

try {
  main();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
