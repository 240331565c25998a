import { clamp, lerp, ramp, type Range } from '../../maths/numbers';
import { distance, meanOfSides, sided, SIDES } from '../../maths/points';
import { curve, smoothed } from '../../maths/profile';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { LEVEL } from '../figure/builds';
import { legOf } from '../figure/figure';
import {
  type Edge,
  laidFlat,
  outlineOf,
  type Patch,
  patch,
  sagging,
  straight,
  unwrapped,
  wrapped,
} from '../geometry/patch';
import { findTrousers } from '../landmarks/lower';

import { LOWER_HEMS } from './cuts';
import {
  CLOTH_FINISH,
  covered,
  type Fitting,
  type Piece,
  type Tailored,
  TUBE_RADIUS,
} from './fitting';
import { CLEARANCE } from './hanging';

/** Half the hips of trousers laid flat, in centimetres. It gives the photo its scale. */
const FLAT_HIP = 24.5;
const WIDEST_LEG = 10;
/** Without a gap between the legs, shorts would read as a skirt. */
const LEG_GAP = 0.8;
/** The floor between two legs is what a cut-out most often keeps, so this share is left off. */
const INSEAM_ALLOWANCE = 0.08;
const FORK = LEVEL.crotch + 2.5;

/** Trousers or shorts from pressed cloth; with `waistLevel`, the legs of a jumpsuit. */
export function tailorTrousers(
  piece: Piece,
  cloth: Cloth,
  { build, girth }: Fitting,
  waistband: number,
  waistLevel?: number,
): Tailored {
  const long = piece.type !== 'shorts';
  const flat = findTrousers(cloth.mask, long, waistLevel);
  const across = (part: 'seat' | 'leg', down: number): number =>
    meanOfSides(side =>
      distance(flat[side][part](0, down), flat[side][part](1, down)),
    );
  const centimetres = FLAT_HIP / Math.max(1, across('seat', 0.6));
  const length =
    meanOfSides(side =>
      distance(flat[side].seat(0.6, 0), flat[side].leg(0.5, 1)),
    ) * centimetres;
  const hems: Range = long ? LOWER_HEMS.long : LOWER_HEMS.shorts;
  const usualHem = clamp(build.waistband + length, ...hems);
  const hem = clamp(
    waistband + (usualHem - build.waistband) * piece.scale,
    FORK + 4,
    LEVEL.ankle + 2,
  );
  const own = curve(
    [0.1, 0.5, 0.8, 0.97].map(down => [
      lerp(FORK, hem, down),
      Math.min(
        WIDEST_LEG,
        across('leg', down) * centimetres * TUBE_RADIUS * piece.scale,
      ),
    ]),
  );
  const hip = (y: number): number => build.trunk(y) + CLEARANCE + 0.15;

  const halves = sided(side => {
    const limb = legOf(build, side);
    const radius = smoothed(
      y => Math.max(own(y), limb.radius(y) + CLEARANCE),
      5,
    );
    const free = (y: number): number => ramp(y, FORK - 4, FORK + 22);
    const centre = (y: number): number =>
      Math.max(limb.centre(y), radius(y) - 1);
    const outer = (y: number): number =>
      lerp(hip(y), centre(y) + radius(y), free(y));
    const inner = (y: number): number =>
      Math.min(
        Math.max(LEG_GAP, centre(y) - radius(y)),
        (y - FORK) * 0.14 - 0.1,
      );
    const edge =
      (x: (y: number) => number, from: number, to: number): Edge =>
      down => [side * x(lerp(from, to, down)), lerp(from, to, down)];

    const [inseam, outseam] = [
      edge(inner, FORK, hem),
      edge(outer, FORK, long ? hem : hem - 1.5),
    ];
    const leg = patch(inseam, outseam, {
      bottom: sagging(inseam(1), outseam(1), 0.9),
    });
    const waist = sagging(
      [-side * hip(waistband), waistband],
      [side * hip(waistband), waistband],
      1.2,
    );
    // The halves overlap a little, so that no skin shows along the fly.
    const seat = patch(
      straight([-side * 0.1, waistband + 1.2], inseam(0)),
      edge(outer, waistband, FORK),
      { top: share => waist(lerp(0.496, 1, share)) },
    );
    const flatSeat: Patch = (share, down) =>
      flat[side].seat(unwrapped(share), down);
    const upper =
      (shape: Patch): Patch =>
      (share, down) =>
        shape(share, down * 0.7);
    return {
      outer,
      seat: outlineOf(seat),
      leg: outlineOf(leg),
      pins: [
        ...laidFlat(upper(seat), upper(flatSeat), 4),
        ...wrapped(
          leg,
          (share, down) =>
            flat[side].leg(lerp(INSEAM_ALLOWANCE, 0.98, share), down),
          long ? 7 : 3,
        ),
      ],
    };
  });

  const width = sided(side => halves[side].outer);
  return {
    panels: SIDES.map(side => ({
      ...CLOTH_FINISH,
      ...cutFrom(cloth, halves[side].pins),
      outlines: [halves[side].seat, halves[side].leg],
      form: [halves[side === 1 ? -1 : 1].seat],
    })),
    girth: covered(girth, width, waistband, hem),
  };
}
