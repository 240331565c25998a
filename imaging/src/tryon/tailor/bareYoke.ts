import { best, clamp } from '../../maths/numbers';
import {
  enclosed,
  flowing,
  meanOfSides,
  moved,
  onSide,
  type Outline,
  type Point,
} from '../../maths/points';
import type { Cloth } from '../cloth/cloth';
import { commonest, dabberOf, unlikeness } from '../cloth/colours';
import type { Swatch } from '../cloth/swatch';
import { type Bodice, EDGE } from '../landmarks/bodice';
import type { NeckSighting } from '../landmarks/sighting';
import { flipped } from '../sketch/shapes';
import type { Material } from '../sketch/sketch';

import type { Yoke } from './yokeShape';

/** Contrasting straps have so many cells, more than this share of them one colour, and this unlike the rest. */
const CONTRAST = { cells: 30, share: 0.45, unlikeness: 1 };
/** A bare-shouldered edge's centimetres above the armpit: for each chest in the photo, and their limits. */
const BARE = { perChest: 16, least: 1.6, most: 9.5 };
/** In centimetres: a strap's width for each chest in the photo, the thinnest, and how far it runs on under the edge. */
const STRAP = { perChest: 13, thinnest: 0.8, overlap: 1.2 };
/** Shares of the way out to the armpit where a strap usually joins and crosses the shoulder, and the centimetres of height that straying costs. */
const STRAP_OUT = { joins: 0.56, crosses: 0.66, pull: 5 };

/** Its top edge is the photo's, with the two sides made alike. */
export function bareYoke(
  { chest, armpit: flatArmpit }: Bodice,
  { edge: flat, straps }: NonNullable<Bodice['bare']>,
  armpit: Point,
  onShoulder: (x: number) => Point,
): Yoke {
  const places = EDGE.map((out, at): Point => {
    const rise = meanOfSides(side => flatArmpit - flat[side][at]![1]) / chest;
    return [
      out * armpit[0],
      armpit[1] - clamp(rise * BARE.perChest, BARE.least, BARE.most),
    ];
  });
  const peak = best(
    places,
    ([x, y]) => -y - STRAP_OUT.pull * Math.abs(x / armpit[0] - STRAP_OUT.joins),
  );
  const half = Math.max(STRAP.thinnest, (straps ?? 0) * STRAP.perChest) / 2;
  const border = (out: number): Outline => [
    onShoulder(STRAP_OUT.crosses * armpit[0] + out),
    moved(peak, [out, STRAP.overlap + half]),
  ];
  const strap = enclosed(border(-half), border(half));
  return {
    edge: flowing([...places, armpit]),
    tip: armpit,
    neckline: null,
    drawn: null,
    straps: straps === null ? [] : [strap, ...flipped([strap])],
    pins: side =>
      places.map((place, at) => ({
        place: onSide(side, place),
        cloth: flat[side][at]!,
      })),
  };
}

/** The colour of the photo's straps if it is another, or else the swatch. */
export function strapsOf(
  cloth: Cloth,
  { ends }: NeckSighting,
  swatch: Swatch,
): Material {
  const seen = cloth.mask.pointsWhere((x, y) => y < ends[x < 0 ? -1 : 1][1]);
  const { colour, share } = commonest(seen.map(dabberOf(cloth, 0)));
  const isOther =
    seen.length >= CONTRAST.cells &&
    share > CONTRAST.share &&
    unlikeness(colour, swatch.colour) > CONTRAST.unlikeness;
  return isOther ? colour : swatch;
}
