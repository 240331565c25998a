import { clamp, spaced } from '../../maths/numbers';
import {
  boxOf,
  flowing,
  onSide,
  type Outline,
  type Point,
  SIDES,
  turned,
  within,
} from '../../maths/points';
import { ALPHA } from '../../raster/bitmap';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { type Build, LEVEL } from '../figure/builds';
import { legOf, tubeOf } from '../figure/figure';
import type { Mannequin } from '../figure/mannequin';
import { laidFlat, outlineAround, type Patch } from '../geometry/patch';
import { findShoe, type Shoe } from '../landmarks/shoes';
import { type Panel, UNSHADED } from '../paint/panel';

import type { Piece } from './fitting';

/** One shoe on a foot whose ankle is at x = 0 and whose toe turns to the right. */
interface Shod {
  place: Patch;
  cloth: Patch;
  /** The part of the foot that shows, and whether it is painted over the shoe. */
  foot: Outline;
  footInFront: boolean;
}

/** In radians. A shoe that leans further is the other foot's, and is mirrored. */
const TOE_IN = 0.3;

/** The cloth with everything but these points of its mask rubbed out. */
function isolated(cloth: Cloth, points: Outline): Cloth {
  const { data, width, height } = cloth.texture;
  const kept = data.slice();
  for (let alpha = ALPHA; alpha < kept.length; alpha += 4) kept[alpha] = 0;
  for (const point of points) {
    const [cx, cy] = cloth.toTexture(point).map(Math.round) as [number, number];
    for (let y = Math.max(0, cy - 2); y <= Math.min(height - 1, cy + 2); y++) {
      for (let x = Math.max(0, cx - 2); x <= Math.min(width - 1, cx + 2); x++) {
        const alpha = (y * width + x) * 4 + ALPHA;
        kept[alpha] = data[alpha]!;
      }
    }
  }
  return { ...cloth, texture: { data: kept, width, height } };
}

/** Seen from above, a shoe only needs foreshortening, and the ankle set in its opening. */
function fromFront(
  { points, lean }: Shoe & { view: 'front' },
  size: number,
  ankle: number,
  boots: boolean,
): Shod {
  const box = boxOf(points.map(point => turned(point, -lean)));
  const [width, height] = [8.6 * size, (boots ? 22 : 17) * size];
  const top = LEVEL.floor + 2.5 - height;
  const opening = top + height * (boots ? 0.14 : 0.3);
  return {
    cloth: (across, down) =>
      turned(within(box, [lean > TOE_IN ? 1 - across : across, down]), lean),
    place: (across, down) => [
      (across - 0.5) * width + 3.2 * down - 0.3,
      top + down * height,
    ],
    foot: flowing([
      [-ankle, top - 2],
      [-ankle, opening - 2.2],
      [0.4, opening],
      [ankle + 0.2, opening - 2.2],
      [ankle, top - 2],
    ]),
    footInFront: true,
  };
}

/** Seen from the side, a shoe is shortened and dipped at the toe, as if turned half towards us. */
function fromSide(
  { points, toe }: Shoe & { view: 'side' },
  size: number,
  ankle: number,
  namedBoots: boolean,
): Shod {
  const box = boxOf(points);
  const boots = namedBoots || box.height > box.width;
  const length = 18 * size;
  const height =
    clamp((box.height / (box.width || 1)) * 23, 9, boots ? 42 : 14) * size;
  const place: Patch = (across, down) => [
    across * length - ankle - 1.3,
    LEVEL.floor - 2.5 + 5 * across - (1 - down) * height,
  ];
  const cloth: Patch = (across, down) =>
    within(box, [toe === 1 ? across : 1 - across, down]);
  // The foot lies just above the sole, which for a high heel is the arch.
  const sole = spaced(0.85, 0.3, 5).map((across): Point => {
    const column = boxOf(
      points.filter(([x]) => Math.abs(x - cloth(across, 0)[0]) < 1),
    );
    return place(
      across,
      (column.top + column.height - box.top) / (box.height || 1) - 0.17,
    );
  });
  const [instep, heel] = [place(0.56, 0.52), sole.at(-1)!];
  const top = place(0.2, 0)[1];
  return {
    place,
    cloth,
    foot: boots
      ? []
      : flowing([
          [ankle, top - 3],
          [ankle + 0.9, top + 2],
          instep,
          ...sole,
          [0.2 - ankle, heel[1] - 3.4],
          [-ankle, top - 3],
        ]),
    footInFront: false,
  };
}

interface Shoes {
  panels: Panel[];
  /** The level at which the legs disappear into them. */
  ankle: number;
}

/** The shoes on the figure's feet, or null if the photo does not allow it. */
export function tailorShoes(
  piece: Piece,
  build: Build,
  mannequin: Mannequin,
): Shoes | null {
  const boots = piece.type === 'boots';
  const shoe = findShoe(piece.cloth.mask, boots);
  if (!shoe) return null;
  const cloth = isolated(piece.cloth, shoe.points);
  const ankle = build.leg.radius(LEVEL.ankle - 3);
  const size = piece.scale * (ankle / 2.6) ** 0.8;
  const shod =
    shoe.view === 'front'
      ? fromFront(shoe, size, ankle, boots)
      : fromSide(shoe, size, ankle, boots);
  const top = shod.place(0.2, 0)[1];

  const panels = SIDES.flatMap(side => {
    const leg = legOf(build, side);
    const onFoot = ([x, y]: Point): Point =>
      onSide(side, [x + leg.centre(y), y]);
    const place: Patch = (across, down) => onFoot(shod.place(across, down));

    const upper: Panel = {
      ...cutFrom(cloth, laidFlat(place, shod.cloth, 4)),
      outlines: [outlineAround(place)],
      ...UNSHADED,
    };
    const shin = tubeOf(leg, top - 14, top).map(point => onSide(side, point));
    if (shod.foot.length === 0) return [upper];
    const foot = mannequin.skin([shod.foot.map(onFoot)], { form: [shin] });
    return shod.footInFront ? [upper, foot] : [foot, upper];
  });
  return { panels, ankle: top + 2.5 };
}
