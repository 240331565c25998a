import { SWATCHES } from '@almirah/core/catalogue';
import type { Colour } from '@almirah/core/schemas';

import { best, clamp, mean, spaced } from '../../maths/numbers';
import { moved, type Point, turned, within } from '../../maths/points';
import { blur, blurWithin } from '../../raster/blur';
import { brightnessOf, hex, type Packed } from '../../raster/colour';
import { distanceTo } from '../../raster/distance';
import { createPlane, mapPlane } from '../../raster/plane';
import type { Cloth } from '../cloth/cloth';
import { dabberOf, unlikeness } from '../cloth/colours';
import { isBoot, type Last, onLast } from '../kinds/lasts';

import { type View, viewsOf, WAYS } from './shoeViews';

/** Where a view lies on the mask: its middle and size, then a little stretch, skew and lean. */
type Pose = [number, number, number, number, number, number];
type Guess = { view: View; pose: Pose; cost: number };
/** What a photo shows in each cell of a grid, and what it costs an outline to cross that facing each way. */
type Clues = Record<'costs' | 'detail', Float32Array> & { colours: Int32Array };

/** Cells along the grid, and the mask's points along each of them. */
const GRID = 84;
const CELL = 2;
const NEIGHBOURS = [1, GRID + 1, GRID, GRID - 1];
const FACINGS = spaced(0, 2 * Math.PI, WAYS + 1).map(by => turned([1, 0], by));
/** The cells over which the cut-out's edge attracts an outline, and the costs of lying a cell outside it and across it. */
const EDGE = { reach: 3.5, outside: 0.4, askew: 1.2 };
/** Inside that edge: the cost of an outline, the most that a step of colour takes off, and the least step. */
const OVERLAP = { cost: 0.9, step: 0.55, grain: 0.6 };
/** The share of a cut-out that the nearer of a pair covers, the least that a lone shoe does, and how far off its fellow is sought. */
const PAIR = { share: 0.6, alone: 0.8, beyond: 10 };
// What is unlikely costs this much, fitted to 129 model-labelled photos.
const COVERING = { gap: 1.55, pair: 1.15, alone: 2.1, lone: -0.35 };
const LYING = { stretch: 2.2, lean: 0.8, higher: 0.002, astride: 0.45 };
const AT_TOE = { light: -0.032, detail: 0.043, unlike: 0.026, rim: 0.01 };
/** Added to each, so that the grain of a dark photo says nothing. */
const NOISE = { light: 40, detail: 0.1 };
/** Where a low shoe's ends are read, and the most that a rim round one may be unlike it. */
const ENDS = {
  toe: [0.1, 0.2],
  heel: [0.74, 0.86],
  round: [-0.62, 0, 0.56],
  most: 3,
};
/** A search starts with this share of the cut-out, in these corners of its box. */
const START = { share: 0.55, across: [0, 0.5, 1, 0, 1], down: [1, 1, 1, 0, 0] };
/** Each round keeps so many guesses, and moves each part of their poses by this share of its step. */
const ROUNDS = { keeps: [110, 44, 20, 10, 6], by: [1, 1, 0.6, 0.5, 0.3] };
const STEPS: Pose = [6, 6, 0.14, 0.07, 0.07, 0.1];

/** The first cell, which is empty, for any place off the grid. */
function cellOf(x: number, y: number): number {
  const column = (x / CELL + (GRID + 1) / 2) | 0;
  const row = (y / CELL + (GRID + 1) / 2) | 0;
  const isOn = (column | row) >= 0 && column < GRID && row < GRID;
  return isOn ? row * GRID + column : 0;
}

function cluesOf(cloth: Cloth): Clues {
  const dab = dabberOf(cloth, 1 / 2);
  const colours = new Int32Array(GRID * GRID).map((_, at) => {
    const x = ((at % GRID) - GRID / 2) * CELL;
    const y = (((at / GRID) | 0) - GRID / 2) * CELL;
    return cloth.mask.has(x, y) ? dab([x, y]) : 0;
  });
  const grid = createPlane({ width: GRID, height: GRID });
  const solid = mapPlane(grid, (_, at) => Number(colours[at] !== 0));
  const depth = distanceTo(mapPlane(solid, is => 1 - is)).data;
  const outside = mapPlane(distanceTo(solid), (away, at) =>
    away > 0 ? away - 0.5 : 0.5 - depth[at]!,
  );
  const steps = NEIGHBOURS.map(by =>
    depth.map((deep, at) =>
      deep > Math.SQRT2 ? unlikeness(colours[at - by]!, colours[at + by]!) : 0,
    ),
  );
  const busy = mapPlane(grid, (_, at) => steps[0]![at]! + steps[2]![at]!);
  const detail = blurWithin(solid, 2)(busy).data;
  const smooth = blur(outside, 1).data;
  const costs = new Float32Array(colours.length * WAYS);
  for (let at = 0; at < colours.length; at++) {
    const away = outside.data[at]!;
    const astray = away > 0 ? EDGE.outside * away : -away / EDGE.reach;
    if (away > EDGE.reach) {
      for (let way = 0; way < WAYS; way++) costs[at * WAYS + way] = astray;
      continue;
    }
    const across = (smooth[at + 1]! - smooth[at - 1]!) / 2 || 0;
    const down = (smooth[at + GRID]! - smooth[at - GRID]!) / 2 || 0;
    const grain = OVERLAP.grain + detail[at]! / 2;
    for (let way = 0; way < WAYS; way++) {
      const slope = FACINGS[way]![0] * across + FACINGS[way]![1] * down;
      const onEdge = Math.max(astray, clamp(EDGE.askew * (1 - slope), 0, 1));
      const shows = Math.min(1, steps[way % steps.length]![at]! / grain);
      const over = away > 0 ? onEdge : OVERLAP.cost - OVERLAP.step * shows;
      costs[at * WAYS + way] = Math.min(onEdge, over);
    }
  }
  return { costs, detail, colours };
}

function placed(pose: Pose, x: number, y: number): Point {
  return [
    pose[0] + pose[2] * (x + x * pose[3] + y * (pose[4] - pose[5])),
    pose[1] + pose[2] * (y - y * pose[3] + x * (pose[4] + pose[5])),
  ];
}

function guessOf(clues: Clues, area: number, view: View, pose: Pose): Guess {
  const { rim, box, oddness } = view;
  const { 0: x, 1: y, 2: size, 3: stretch, 4: skew, 5: lean } = pose;
  let total = 0;
  // This is `placed`, without a point to collect for each of some 100,000.
  for (let at = 0; at < rim.length; at += 3) {
    const dx = size * (rim[at]! * (1 + stretch) + rim[at + 1]! * (skew - lean));
    const dy = size * (rim[at + 1]! * (1 - stretch) + rim[at]! * (skew + lean));
    total += clues.costs[cellOf(x + dx, y + dy) * WAYS + (rim[at + 2]! | 0)]!;
    if (!clues.colours[cellOf(x + dx / 2, y + dy / 2)]) total += COVERING.gap;
  }
  const share = (view.area * size ** 2) / area;
  const covering =
    share > PAIR.alone
      ? COVERING.alone * (share - 1) ** 2 + COVERING.lone + oddness
      : COVERING.pair * (share - PAIR.share) ** 2;
  const lying =
    LYING.stretch * (stretch ** 2 + skew ** 2) +
    LYING.lean * lean ** 2 -
    LYING.higher * (y + size * (box.top + box.height));
  const cost = (3 * total) / rim.length + covering + lying + oddness;
  return { view, pose, cost };
}

/** A shoe's fellow lies to one side of it. An outline with some of the cut-out on both lies across the pair. */
function astrideCost({ colours }: Clues, { view, pose }: Guess): number {
  const { rim } = view;
  let [count, across, down] = [0, 0, 0];
  for (let at = 0; at < rim.length; at += 3) {
    const { 0: dx, 1: dy } = FACINGS[rim[at + 2]! | 0]!;
    const { 0: x, 1: y } = placed(pose, rim[at]!, rim[at + 1]!);
    if (!colours[cellOf(x + PAIR.beyond * dx, y + PAIR.beyond * dy)]) continue;
    count++;
    across += dx;
    down += dy;
  }
  return (LYING.astride * 3 * (count - Math.hypot(across, down))) / rim.length;
}

/** A toe is the named colour, lighter and plainer than the opening at its heel, and has no rim. */
function endsCost(clues: Clues, { view, pose }: Guess, named?: Packed): number {
  if (isBoot(view.last) || view.last[0] === 'backless') return 0;
  const cellAt = (back: number, round: number): number =>
    cellOf(...placed(pose, ...view.show(onLast(view.last, back, round))));
  const costAt = (back: number): number => {
    const [near = 0, top = 0, far = 0] = ENDS.round.map(
      round => clues.colours[cellAt(back, round)]!,
    );
    const sides = [near, far].map(side => unlikeness(top, side));
    const rim = Math.min(...sides, ENDS.most);
    return (
      AT_TOE.light * Math.log(NOISE.light + brightnessOf(top)) +
      AT_TOE.detail * Math.log(NOISE.detail + clues.detail[cellAt(back, 0)]!) +
      AT_TOE.unlike * unlikeness(top, named ?? top) +
      AT_TOE.rim * rim
    );
  };
  return mean(ENDS.toe.map(costAt)) - mean(ENDS.heel.map(costAt));
}

/** The shoe that shows best in a photo of one or two: the view of a last that fits it, as it lies on the mask. */
export function nearerShoe(
  cloth: Cloth,
  lasts: readonly Last[],
  named?: Colour | null,
): View & { scale: number } {
  const { box, size: area } = cloth.mask;
  const clues = cluesOf(cloth);
  const dye = named && named !== 'multi' ? hex(SWATCHES[named]) : undefined;
  const start = (view: View, share: number, corner: Point): Guess => {
    const size = Math.sqrt((share * area) / view.area);
    const at = moved(within(box, corner), within(view.box, corner), -size);
    return guessOf(clues, area, view, [at[0], at[1], size, 0, 0, 0]);
  };
  const nudged = (from: Guess, part: number, by: number): Guess | null => {
    const pose = from.pose.slice() as Pose;
    pose[part]! += by * STEPS[part]!;
    const next = guessOf(clues, area, from.view, pose);
    return next.cost < from.cost ? next : null;
  };
  let ranked = lasts
    .flatMap(last => viewsOf(last))
    .flatMap(view => [
      start(view, 1, [0.5, 0.5]),
      ...START.across.map((x, at) =>
        start(view, START.share, [x, START.down[at]!]),
      ),
    ])
    .map(guess => ({ guess, cost: guess.cost }));
  ROUNDS.by.forEach((by, round) => {
    ranked.sort((one, other) => one.cost - other.cost);
    ranked = ranked.slice(0, ROUNDS.keeps[round]).map(({ guess }) => {
      for (let part = 0; part < STEPS.length; part++)
        guess = nudged(guess, part, by) ?? nudged(guess, part, -by) ?? guess;
      const ends = endsCost(clues, guess, dye);
      return { guess, cost: guess.cost + ends + astrideCost(clues, guess) };
    });
  });
  const { view, pose } = best(ranked, ({ cost }) => -cost).guess;
  const show: View['show'] = spot => placed(pose, ...view.show(spot));
  return { ...view, show, scale: pose[2] };
}
