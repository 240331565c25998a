import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { featuresOf } from '../../core/src/wardrobe/stylist/taste/features';
import {
  encode,
  indexesOf,
  scoreLook,
  WEIGHT_STEP,
  type Weights,
} from '../../core/src/wardrobe/stylist/taste/model';

import { fit } from './fit';
import { measure, report } from './measure';
import { readOutfits, shortened, type SourceGarment } from './outfits';

const USAGE = 'Usage: npm run train:stylist -- FILE [--hold-out COUNT]';
const WEIGHTS_FILE = 'core/src/wardrobe/stylist/taste/taste.weights.json';

/** A word within one role refines the word itself, so it needs more examples. */
const LEAST_EXAMPLES = { alone: 10, withinRole: 40 };

function vocabularyOf(outfits: SourceGarment[][]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { plain } of outfits.flat()) {
    for (const feature of featuresOf({ name: plain, clothing: {} }).features) {
      counts.set(feature, (counts.get(feature) ?? 0) + 1);
    }
  }
  const common = [...counts.keys()].filter(
    feature =>
      counts.get(feature)! >=
      LEAST_EXAMPLES[feature.includes('+') ? 'withinRole' : 'alone'],
  );
  return new Map(common.sort().map((feature, index) => [feature, index]));
}

function save(vocabulary: Map<string, number>, weights: Weights): void {
  const inSteps = (values: Float32Array): string =>
    JSON.stringify(Array.from(values, it => Math.round(it / WEIGHT_STEP)));
  const stored = {
    vocabulary: [...vocabulary.keys()].join(' '),
    vectors: inSteps(weights.vectors),
    echoes: inSteps(weights.echoes),
    gates: inSteps(weights.gates),
    echoGates: inSteps(weights.echoGates),
  };
  writeFileSync(WEIGHTS_FILE, `${JSON.stringify(stored, null, 2)}\n`);
  console.log(`Wrote ${vocabulary.size} features to ${WEIGHTS_FILE}`);
}

function main(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'hold-out': { type: 'string', default: '0' } },
  });
  const [file] = positionals;
  if (!file || !/^\d+$/.test(values['hold-out'])) throw new Error(USAGE);
  const outfits = readOutfits(file);
  const keptCount = outfits.length - Number(values['hold-out']);
  if (keptCount < 2)
    throw new Error('Hold out fewer outfits than the file has');
  const heldOut = outfits.splice(keptCount);

  const vocabulary = vocabularyOf(outfits);
  const read = (name: string): { role: number; features: number[] } => {
    const { role, features } = featuresOf({ name, clothing: {} });
    return { role, features: indexesOf(features, vocabulary) };
  };
  const weights = fit(
    outfits.map(outfit => ({
      full: outfit.map(({ slot, plain }) => ({ slot, ...read(plain) })),
      short: outfit.map(({ slot, plain }) => ({
        slot,
        ...read(shortened(plain)),
      })),
    })),
    vocabulary.size,
    (epoch, loss) => console.log(`Epoch ${epoch}: loss ${loss.toFixed(4)}`),
  );

  if (heldOut.length === 0) return save(vocabulary, weights);
  const score = (names: string[]): number =>
    scoreLook(
      weights,
      names.map(read).map(it => encode(weights, it.role, it.features)),
    );
  console.log(report(measure(heldOut, score)));
}

try {
  main();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
