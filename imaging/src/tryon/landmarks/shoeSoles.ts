import { clamp, median, ramp, spaced } from '../../maths/numbers';
import { brightnessOf, mixed, type Packed, WHITE } from '../../raster/colour';
import type { Cloth } from '../cloth/cloth';
import { chromaOf, commonest, dabberOf, unlikeness } from '../cloth/colours';

import type { Shoe } from './shoe';

type Sole = { sole: Packed; thickness: number };

/** Where the underside is no steeper than `slope`, it is read upwards in steps of centimetres. */
const WALL = { every: 3, slope: 1.2, step: 0.25, steps: 21 };
/** The steps that give its colour, above the shadow on the floor, and those at which it may end. */
const WELT = [2, 4] as const;
const TOPS = spaced(4, 19, 16);
/** A sole is pale if this share of it is this bright and this unlike the upper. */
const PALE = { share: 0.25, least: 300, apart: 0.6 };
/** White is grey in a shoe's shade. A neutral sole gains up to `by` 256ths from so many times the upper's brightness. */
const WHITISH = { chroma: 0.14, times: 1.3, most: 390, over: 90, by: 160 };
/** From the side, this share of the columns agree on its top. A higher seam is a toe cap's, or the opening's. */
const SEAM = { sideOn: 0.4, least: 0.6, waver: 0.3, share: 0.66, highest: 15 };
/** A stiletto is at most this wide for at least this long, in centimetres, below this share of the way down. */
const STEM = { width: 2.2, length: 2, below: 0.4 };

function colourOf(welt: Packed[], upper: Packed): Packed {
  const least = Math.max(PALE.least, brightnessOf(upper));
  const pale = welt.filter(
    one => unlikeness(one, upper) > PALE.apart && brightnessOf(one) > least,
  );
  const isPale = pale.length > PALE.share * welt.length;
  const { colour } = commonest(isPale ? pale : [...welt, upper]);
  const { chroma, times, most, over, by } = WHITISH;
  const from = clamp(times * brightnessOf(upper), PALE.least, most);
  const white = by * ramp(brightnessOf(colour), from, from + over);
  return chromaOf(colour) < chroma ? mixed(colour, WHITE, white | 0) : colour;
}

/** Read from the cut-out's underside, which a loose last would miss. Its centimetres are 0 if they do not show. */
export function findSole(cloth: Cloth, shoe: Shoe, upper: Packed): Sole {
  const { mask } = cloth;
  const { every, slope, step, steps } = WALL;
  const dab = dabberOf(cloth, 1 / 2);
  const rises = spaced(0, (steps - 1) * step * shoe.scale, steps);
  const walls: Packed[][] = [];
  for (let x = mask.box.left; x < mask.box.left + mask.box.width; x += every) {
    const y = mask.bottomAt(x);
    const fall = mask.bottomAt(x + every) - mask.bottomAt(x - every);
    if (mask.has(x, y) && Math.abs(fall) < 2 * slope * every)
      walls.push(rises.map(by => dab([x, y - by])));
  }
  const seams = walls.flatMap(wall => {
    const jumps = TOPS.map(at => unlikeness(wall[at - 1]!, wall[at + 1]!));
    const sharpest = Math.max(SEAM.least, ...jumps);
    return TOPS[jumps.indexOf(sharpest)] ?? [];
  });
  const top = median(seams);
  const agreed = seams.filter(at => Math.abs(at - top) <= SEAM.waver * top);
  const mayShow = shoe.sideOn > SEAM.sideOn && top <= SEAM.highest;
  const shows = mayShow && agreed.length > SEAM.share * walls.length;
  const welt = walls.flatMap(wall => wall.slice(...WELT));
  return { sole: colourOf(welt, upper), thickness: shows ? top * step : 0 };
}

/** The colour of a thin heel, if the outline has one. */
export function findStiletto(cloth: Cloth, { scale }: Shoe): Packed | null {
  const dab = dabberOf(cloth, 1 / 2);
  const stem: Packed[] = [];
  for (let y = cloth.mask.bottom; y > cloth.mask.level(STEM.below); y--) {
    const runs = cloth.mask.runsAt(y);
    const run = runs.find(([from, to]) => to - from < STEM.width * scale);
    if (run) stem.push(dab([(run[0] + run[1]) / 2, y]));
  }
  return stem.length > STEM.length * scale ? commonest(stem).colour : null;
}
