import { sumBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import sharp from 'sharp';

import { kindById } from '@almirah/core/catalogue';

import { coloursOf, toBitmap } from '../raster/bitmap';
import { loadNetwork, type Network } from '../runtime';

import { type Answers, scoreAgainst } from './scores';

/** Knee length looks different in shorts, a coat and boots, so each is asked apart. */
export type LengthQuestion =
  `${'top' | 'leg' | 'dress' | 'skirt' | 'coat' | 'boot'}Length`;

/** Each answer's odds against the others. A kind of `none` is no belonging. */
export type Odds = Record<string, number>;
export type Sighting = Record<
  | 'kind'
  | 'sleeves'
  | LengthQuestion
  | 'pattern'
  | 'fabric'
  | 'department'
  | 'style'
  | 'colour',
  Odds
>;

/** The recogniser sees the whole photo squeezed into a square of this side. */
const SIDE = 224;

let recogniser: Network | undefined;

/**
 * The corrections were fitted on some types of clothes alone. So they only move
 * odds among those, and never make a sofa likelier to be a shirt.
 */
function kindOdds(scores: Answers[string], fitted: Answers): Odds {
  const odds = mapValues(scores, Math.exp);
  const clothes = Object.entries(odds).flatMap(([id, before]) => {
    const forType = fitted.type![kindById(id)?.garment?.type ?? ''];
    if (forType === undefined) return [];
    const after = before * Math.exp(forType + (fitted.kind![id] ?? 0));
    return [{ id, before, after }];
  });
  const gain =
    sumBy(clothes, ({ after }) => after) /
    sumBy(clothes, ({ before }) => before);
  for (const { id, after } of clothes) odds[id] = after / gain;
  return odds;
}

export async function lookAt(
  picture: Uint8Array,
  weightsFolder: string,
): Promise<Sighting> {
  recogniser ??= loadNetwork('recogniser.onnx', weightsFolder);
  const square = await toBitmap(
    sharp(picture, { autoOrient: true })
      .flatten({ background: 'white' })
      .resize(SIDE, SIDE, { fit: 'fill', kernel: 'linear' }),
  );
  const vector = (await recogniser(coloursOf(square)))('vector');

  const { kind, ...asked } = scoreAgainst('prompts', vector);
  const fitted = scoreAgainst('fitted', vector);
  const details = mapValues(asked, (scores, question) =>
    mapValues(scores, (score, answer) =>
      Math.exp(score + (fitted[question]?.[answer] ?? 0)),
    ),
  ) as Sighting;
  return { ...details, kind: kindOdds(kind!, fitted) };
}
