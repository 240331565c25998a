import { zip } from 'es-toolkit/array';

import { clamp, lerp, ramp, spaced } from '../../maths/numbers';
import {
  between,
  flowing,
  meanOfSides,
  moved,
  onSide,
  type Outline,
  type Point,
  type Side,
  SIDES,
} from '../../maths/points';
import { polyline, type Profile } from '../../maths/profile';
import { type Packed, WHITE } from '../../raster/colour';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { dabberOf, meanColour, unlikeness } from '../cloth/colours';
import type { Build } from '../figure/builds';
import { shoulderLine } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import type { Pin } from '../geometry/warp';
import {
  type Anchor,
  COLLARS,
  DRAWN_NECK,
  type DrawnCollar,
  HOOD,
  LAPEL,
} from '../kinds/collars';
import type { Neck } from '../landmarks/neck';
import { onNeckline } from '../landmarks/neckline';
import type { Ply } from '../paint/panel';
import { type Part, sketch } from '../sketch/sketch';

import { type Front, frontPins } from './front';
import type { Landmarks, Setting } from './setting';

/** The right half of the cloth that stands round the neck. */
interface Stand {
  /** Where it closes on the neck, and where it meets the shoulder. */
  throat: Point;
  base: Point;
  edge: Outline;
  /** Its base first, each with its place on that side of the cloth. */
  pins(side: Side): [base: Pin, ...others: Pin[]];
}

/**
 * In centimetres up from the base of the neck and out from its side. Under a
 * drawn collar it lies low.
 */
const STANDS = {
  own: { rise: 2.8, crest: 1.1, base: 4.2, throat: 1.4 },
  covered: { rise: 1, crest: 0.6, base: 4.2, throat: 1.4 },
};
/** In a photo its crest is this share of the way out to its base. */
const CREST = 0.72;
/** In chests: how far below its base a shirt collar's points may lie, and how far below the throat if it is buttoned. */
const TIPS = { drop: [0.15, 0.6], buttoned: 0.04 } as const;

/** Cells below the outline at which a collar's highest cloth is read. */
const RIM = 1.5;
/** An open hood takes the shoulder's cloth, moved by so many centimetres, unless its own is this unlike that. */
const LIFT: Point = [0, -8.5];
const CONTRAST = 1.18;

export function tailorStand(
  { bodice, neck }: Landmarks,
  drawn: DrawnCollar | null,
  build: Build,
  padding: number,
): Stand | null {
  if (neck.collar === 'none') return null;
  const isOwn = neck.collar === 'own';
  const stand = STANDS[isOwn ? 'own' : 'covered'];
  const crest: Point = [
    build.neck + stand.crest + padding / 2,
    LEVEL.neck - stand.rise,
  ];
  const base: Point = [
    build.neck + stand.base,
    shoulderLine(build)(build.neck + stand.base) - padding,
  ];
  const middle = between(neck.ends[-1], neck.ends[1], 0.5);

  return {
    throat: [build.neck, LEVEL.neck - stand.throat],
    base,
    edge: flowing([
      [build.neck - 1, crest[1] - 1],
      crest,
      between(crest, base, 0.5),
      base,
    ]),
    pins(side) {
      const foot = neck.base[side];
      const [x, y] = between(middle, foot, CREST);
      const pins: [Pin, ...Pin[]] = [
        { place: base, cloth: foot },
        { place: crest, cloth: [x, isOwn ? neck.top : y - 1] },
      ];
      if (drawn?.tip)
        pins.push({
          place: roundNeck(build.neck)(drawn.tip),
          cloth: tipOf(neck, side, bodice.chest),
        });
      return pins;
    },
  };
}

function tipOf({ base, tips }: Neck, side: Side, chest: number): Point {
  const [x, y] = tips[side];
  const level = base[side][1];
  return [x, level + chest * clamp((y - level) / chest, ...TIPS.drop)];
}

function anchorsOf(
  { mask, bodice, neck }: Landmarks,
  side: Side,
): Record<Anchor, Point> {
  const base = neck.base[side];
  const [middle] = between(neck.base[-1], neck.base[1], 0.5);
  const x = lerp(middle, base[0], CREST);
  const crest: Point = [x, Math.min(mask.topAt(x) + RIM, base[1] - RIM)];
  const level = (neck.top + base[1]) / 2;
  // A sleeve may reach as high, so the outline is followed only a little way out.
  const out = Math.min(mask.reachAt(side, level), side * base[0] + RIM);
  return {
    crest,
    brow: [side * out, level],
    base,
    tip: tipOf(neck, side, bodice.chest),
  };
}

/** A shirt's is buttoned if the outfit needs that, or its photo shows it. */
export function drawnCollarOf(
  { bodice, neck }: Landmarks,
  { buttoned, open }: Setting,
): DrawnCollar | null {
  const { collar, depth, tips, ends } = neck;
  const drop = meanOfSides(side => tips[side][1] - ends[side][1]);
  const isDoneUp = buttoned || drop > depth + TIPS.buttoned * bodice.chest;
  if (collar === 'shirt' && isDoneUp && !open) return COLLARS.buttoned;
  return collar === 'shirt' || collar === 'roll' || collar === 'hood'
    ? COLLARS[collar]
    : null;
}

/** From a drawn collar to the figure's neck. An open front takes the leaves apart with it. */
export function roundNeck(
  neck: number,
  gap: Profile | null = null,
): (point: Point) => Point {
  return ([x, y]) => {
    const out =
      Math.abs(x) + (neck - DRAWN_NECK) * Math.min(1, Math.abs(x) / DRAWN_NECK);
    const apart = gap
      ? gap(y) *
        ramp(y, LEVEL.neck - 2, LEVEL.shoulder) *
        (1 - ramp(out, 0, 3 * DRAWN_NECK))
      : 0;
    return [Math.sign(x) * (out + apart), y];
  };
}

/** Sets drawn parts in place, and covers them with the cloth that the pins hold. */
function covered(
  parts: Part<'cloth'>[],
  place: (point: Point) => Point,
  cloth: Cloth,
  pins: Pin[],
): Ply[] {
  const photo = cutFrom(cloth, pins);
  return sketch(parts, { cloth: WHITE }, place).map(ply =>
    ply.map(panel => ({ ...panel, ...photo })),
  );
}

/** Places what is measured out from the edge of the opening. */
function besideEdge(opening: Outline, side: Side): (point: Point) => Point {
  const edge = polyline(opening.map(([x, y]) => [y, x]));
  return ([x, y]) => onSide(side, [x + edge(y), y]);
}

/** Lapels that follow the front's edge down to the level of the button, with the cloth that lies under them. */
function tailorLapels(front: Front, opening: Outline, side: Side): Ply[] {
  const fromEdge = besideEdge(opening, side);
  const button = Math.min(LAPEL.button, opening.at(-1)![1]);
  const level = polyline([
    [LAPEL.top, LAPEL.top],
    [LAPEL.notch, LAPEL.notch],
    [LAPEL.button, button],
  ]);
  const place = ([x, y]: Point): Point => fromEdge([x, level(y)]);
  return covered([LAPEL.part], place, front.cloth, frontPins(front, side));
}

/** One side of a drawn collar, with that of the photo's own. */
function tailorLeaf(
  front: Front,
  opening: Outline,
  neck: number,
  side: Side,
): Ply[] {
  const { cloth, mask, gap } = front;
  const { drawn } = front.yoke;
  if (!drawn) return [];
  const place = (at: Point): Point => onSide(side, roundNeck(neck, gap)(at));
  const anchors = anchorsOf(front, side);
  const [middle] = between(front.neck.base[-1], front.neck.base[1], 0.5);
  const pins = drawn.pins.map(([at, from, inwards]): Pin => {
    const [x, y] = anchors[from];
    return { place: place(at), cloth: [lerp(x, middle, inwards), y] };
  });
  if (drawn !== COLLARS.hood) return covered(drawn.parts, place, cloth, pins);

  const fromEdge = besideEdge(opening, side);
  const dab = dabberOf(cloth, RIM);
  const dyeAbove = (level: number): Packed =>
    meanColour(mask.pointsWhere((_, y) => y < level, 5).map(dab));
  const crown = lerp(mask.top, front.neck.base[1][1], CREST);
  // Pulled apart, a hood's own folds are streaks, so only a contrasting one keeps them.
  const isOwn =
    !gap || unlikeness(dyeAbove(crown), dyeAbove(mask.bottom)) > CONTRAST;
  const lifted = (pin: Pin): Pin => ({ ...pin, place: moved(pin.place, LIFT) });
  const shell = isOwn ? pins : frontPins(front, side).map(lifted);
  return [
    ...covered([HOOD.shell], fromEdge, cloth, shell),
    ...covered([HOOD.lining], fromEdge, cloth, pins),
  ];
}

/** The right edge of what is cut away, for the neck and any top beneath to show. */
function openingOf({ yoke, gap }: Front, neck: number): Outline {
  const { neckline, drawn } = yoke;
  if (gap) return spaced(0, LEVEL.floor, 80).map(y => [gap(y), y]);
  if (!neckline) return [];
  if (drawn?.isUndone)
    return [...drawn.opening.map(roundNeck(neck)), onNeckline(neckline, 1, 1)];
  if (drawn) return drawn.opening.map(roundNeck(neck));
  return spaced(0, Math.PI / 2, 20).map(angle =>
    onNeckline(neckline, 1, Math.sin(angle)),
  );
}

/** The neck's opening, and whatever is drawn round it. */
export function tailorCollar(
  front: Front,
  { neck }: Build,
): { opening: Outline; plies: Ply[] } {
  const opening = openingOf(front, neck);
  const halves = SIDES.map(side =>
    front.neck.collar === 'lapel'
      ? tailorLapels(front, opening, side)
      : tailorLeaf(front, opening, neck, side),
  );
  return { opening, plies: zip(...halves).map(plies => plies.flat()) };
}
