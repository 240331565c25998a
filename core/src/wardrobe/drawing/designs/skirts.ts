import { range } from 'es-toolkit/math';

import type { Length } from '../../../schemas';
import {
  creases,
  flat,
  fold,
  gleam,
  group,
  line,
  type Mark,
  pair,
  panel,
  seam,
  stitch,
} from '../marks';
import { tidy, whole } from '../paths';
import type { Cutter, Design, Designs } from '../types';

import { fastening, waistband } from './parts';

const HEMS: Partial<Record<Length, number>> = {
  knee: 132,
  calf: 158,
  ankle: 190,
};

function skirt(
  side: number,
  usual: Design['usual'],
  marks: (hem: number) => Mark[],
): Cutter {
  return ({ length }) => {
    const hem = HEMS[length!] ?? 84;
    return { frame: [-side, -2, 2 * side, hem + 4], usual, marks: marks(hem) };
  };
}

function flared(hem: number): Mark {
  return group(
    panel(
      whole(
        `M0 8L32 7C44 36 55 ${tidy(hem * 0.62)} 65 ${hem - 10}Q34 ${hem + 0.5} 0 ${hem + 0.5}`,
      ),
    ),
    pair(stitch(`M0 ${hem - 4}Q33 ${hem - 4} 63.8 ${hem - 14}`)),
  );
}

function straight(waist: number, hem: number, side: number): Mark {
  return group(
    panel(
      whole(
        `M0 8L${waist} 7C42 22 45 36 45 52L${side} ${hem - 2}Q20 ${hem} 0 ${hem}`,
      ),
    ),
    pair(gleam([22, 20, 20, hem - 14], 11), creases([38, 40, 26, 46, 14, 46])),
  );
}

function pleats(hem: number, from: number, to: number): string {
  // The point of the curved hem that lies `step` pleats from its middle.
  const hemPoint = (step: number): string =>
    `${step * 16} ${tidy(hem - step * step * 0.62)}`;
  return range(-4, 4)
    .map(
      pleat =>
        `M${(pleat + from) * 8} 9L${hemPoint(pleat + from)}L${hemPoint(pleat + to)}Z`,
    )
    .join('');
}

export const SKIRTS = {
  skirt: skirt(66, 'burgundy', hem => [
    flared(hem),
    pair(fold([20, 18, 42, hem - 6], 4.6), fold([8, 24, 15, hem - 2], 4)),
    waistband(32, 9),
  ]),
  'pleated-skirt': skirt(66, 'burgundy', hem => [
    flared(hem),
    flat(pleats(hem, 0.125, 0.375), 'deep', 0.24),
    flat(pleats(hem, 0.5, 0.875), 'light', 0.1),
    waistband(32, 9),
  ]),
  'pencil-skirt': skirt(46, 'black', hem => [
    straight(32, hem, 37),
    pair(seam('M17 12L19 36')),
    line(`M0 ${hem - 32}V${hem}`, 'seam', 1.2),
    waistband(32, 9),
  ]),
  'denim-skirt': skirt(50, 'blue', hem => [
    straight(37, hem, 49),
    pair(stitch(`M19 11Q20 30 43 30M1 46V${hem - 4}L48 ${hem - 6}`, 'brass')),
    fastening('brass', 'brass'),
  ]),
} satisfies Designs;
