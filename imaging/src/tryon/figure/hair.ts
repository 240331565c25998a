import { memoize } from 'es-toolkit/function';

import { lerp, ramp, spaced } from '../../maths/numbers';
import {
  between,
  distance,
  moved,
  type Outline,
  type Point,
  turned,
} from '../../maths/points';
import { along, outlineOf, type Patch, patch } from '../geometry/patch';
import {
  gleam,
  inked,
  oval,
  path,
  scatter,
  shade,
  strokes,
} from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

import type { HeadMaterial } from './face';
import { HAIRSTYLES, type Lock } from './hairstyles';

type Hair = Part<HeadMaterial>;

const FINISH = { of: 'hair', roundness: 0.6, shadow: 0.26 } as const;
/** Where the lamp catches the round of the head. */
const SHINE = gleam(
  strokes(path('M-8.4 8 C-7.4 0.6 4 -0.6 7.8 5.4'), 1.7),
  0.15,
  2,
);
const BELOW_THE_JAW = path('M-20 20 L20 20 L20 60 L-20 60');
/** In centimetres. Waves begin at the temples, and are full by the jaw. */
const WAVE = { length: 11, height: 0.9, from: 6, full: 22 };
const COIL = { radius: 0.62, spacing: 1.25 };
const BRAID = { count: 5, link: 0.9 };
/** So many in a lock, each running this share of its length. */
const STRANDS = { count: 12, length: 0.55 };

function lineOf(lock: Patch, across: number, from = 0, to = 1): Outline {
  return spaced(from, to, 28).map(down => lock(across, down));
}

function lengthOf(line: Outline): number {
  return line.reduce(
    (length, point, at) => length + distance(line[at - 1] ?? point, point),
    0,
  );
}

function straight(lock: Patch): Hair {
  const strands = (series: number): Outline[] =>
    spaced(0, 1, STRANDS.count).map((_, strand) => {
      const start = scatter(strand, series) * (1 - STRANDS.length);
      const across = (strand + scatter(strand, series + 2)) / STRANDS.count;
      return lineOf(lock, across, start, start + STRANDS.length);
    });
  return {
    ...FINISH,
    outlines: [outlineOf(lock)],
    marks: [
      SHINE,
      shade(strokes(strands(1), 0.24), 0.26),
      gleam(strokes(strands(2), 0.14), 0.1),
    ],
  };
}

function wavy(lock: Patch): Hair {
  return straight((across, down) => {
    const [x, y] = lock(across, down);
    const wave = Math.sin((2 * Math.PI * y) / WAVE.length + across);
    const swell = (wave + 2 * (1 - across)) * ramp(y, WAVE.from, WAVE.full);
    return [x + Math.sign(x) * WAVE.height * swell, y];
  });
}

function coiled(lock: Patch): Hair {
  const spots = (across: number): Point[] => {
    const line = lineOf(lock, across);
    const count = Math.ceil(lengthOf(line) / COIL.spacing);
    return spaced(0, 1, count).map(along(line));
  };
  const depth = distance(lock(0, 0.5), lock(1, 0.5));
  const all = spaced(0, 1, Math.ceil(depth / COIL.spacing)).flatMap(spots);
  const curls = (series: number): Outline[] =>
    all.map((spot, index) => {
      const start = 2 * Math.PI * scatter(index, series);
      return spaced(start, start + Math.PI, 5).map(angle =>
        moved(spot, turned([COIL.radius, 0], angle)),
      );
    });
  const fringe = spots(0).map((spot, index) =>
    oval(spot, COIL.radius * lerp(1, 1.6, scatter(index))),
  );
  return {
    ...FINISH,
    outlines: [outlineOf(lock), ...fringe.slice(1, -1)],
    marks: [
      shade(strokes(curls(1), 0.34), 0.3),
      gleam(strokes(curls(2), 0.22), 0.1),
    ],
  };
}

function braided(lock: Patch): Hair {
  const partings = spaced(0, 1, BRAID.count + 1);
  const count = Math.ceil(lengthOf(lineOf(lock, 0.5)) / BRAID.link);
  const links = partings.slice(1).flatMap((across, braid) =>
    spaced(0, 1, count).map(down => {
      const start = down + scatter(braid) / count;
      const from = lock(partings[braid]!, start);
      const to = lock(across, start + 1 / count);
      return [from, between(from, to, 0.5), to];
    }),
  );
  return {
    ...FINISH,
    outlines: [outlineOf(lock)],
    marks: [
      gleam(strokes(links, 0.4), 0.16),
      shade(
        strokes(
          partings.map(across => lineOf(lock, across)),
          0.34,
        ),
        0.6,
      ),
    ],
  };
}

function shaved(lock: Patch): Hair {
  const outlines = [outlineOf(lock)];
  return {
    ...FINISH,
    outlines,
    shadow: 0,
    marks: [
      inked(outlines, 'skin', 0.14),
      inked([lineOf(lock, 1)], 'skin', 1, 1.6),
      SHINE,
    ],
  };
}

const GRAINS = { straight, wavy, coiled, braided, shaved };

export const combed = memoize(
  (
    style: keyof typeof HAIRSTYLES,
  ): Record<'nape' | 'behind' | 'inFront', Hair[]> => {
    const { grain, behind, inFront, isLong } = HAIRSTYLES[style];
    const comb = ([outer, inner]: Lock): Hair =>
      GRAINS[grain](patch(along(outer!), along(inner!)));
    const [nape, locks] = [behind.map(comb), inFront.map(comb)];
    if (!isLong) return { nape, behind: [], inFront: locks };
    const overFace = (lock: Hair): Hair => ({
      ...lock,
      form: lock.outlines,
      holes: BELOW_THE_JAW,
      shadow: 0,
    });
    return { nape, behind: locks, inFront: locks.map(overFace) };
  },
);
