import { once } from 'es-toolkit/function';

import { canOpen } from '@almirah/core/wardrobe/fitting';

import { ramp, spaced } from '../../maths/numbers';
import {
  enclosed,
  mirrored,
  onSide,
  type Outline,
  type Point,
  type Side,
  sided,
  SIDES,
} from '../../maths/points';
import { curve, type Profile } from '../../maths/profile';
import { shaded } from '../../raster/colour';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { mended } from '../cloth/mend';
import { type Swatch, swatchOf } from '../cloth/swatch';
import type { Build } from '../figure/builds';
import { shoulderCap } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import type { UpperCut } from '../kinds/cuts';
import { sleevesOf } from '../kinds/labels';
import { type Bodice, findBodice } from '../landmarks/bodice';
import { findFold } from '../landmarks/folds';
import { findNeck, type Neck } from '../landmarks/neck';
import { type Panel, type Ply, UNSHADED } from '../paint/panel';
import { bands, shade } from '../sketch/shapes';
import { madeOf } from '../sketch/sketch';

import { strapsOf } from './bareYoke';
import { flatChestOf, tailorBody } from './body';
import { tailorCollar } from './collar';
import { type Flutes, flutesOf } from './drape';
import {
  CLOTH_FINISH,
  covered,
  type Fitting,
  type Piece,
  type Tailored,
} from './fitting';
import { type Front, frontPins } from './front';
import type { Setting } from './setting';
import { type Sleeves, tailorSleeves } from './sleeves';
import { tailorYoke } from './yoke';

export interface TailoredUpper extends Tailored {
  /** The inside of its back, which shows behind the body when it is open. */
  lining: Ply;
  collar: { style: Neck['collar']; plies: Ply[] };
  sleeves: Sleeves | null;
  /** The level at which it goes out of sight at the sides. */
  end: number;
}

/** Centimetres that the first garment stands off the shoulders, and each further one. */
const PADDING = { first: 0.35, further: 0.4 };
/** An open front spreads at the collar, draws in over the chest and falls wider towards the hem: centimetres beyond the neck's side. */
const OPEN_FRONT = curve([
  [LEVEL.neck - 2, 0],
  [LEVEL.shoulder, 1.5],
  [LEVEL.bust, -0.3],
  [LEVEL.waist, 0.9],
  [LEVEL.hip, 3.8],
  [LEVEL.ankle, 8],
]);
/** Centimetres of each open layer that show beside the next. */
const LAYER_SHOWN = 3.4;
/** The shadow along a turned edge: its width in centimetres, its depth, and that of the one an open front casts. */
const TURNED_EDGE = { width: 0.5, shade: 0.18, open: 0.7 };
/** In 256ths. */
const LINING_SHADE = 130;
/** In chests: a folded sleeve lies down to this far below the armpit, and up to the buttons or else past the middle. */
const FOLD = { below: 2, placket: 0.08, pastMiddle: 0.2 };

function openFront({ neck }: Build, overOpen: number): Profile {
  return y =>
    neck +
    OPEN_FRONT(y) +
    overOpen * LAYER_SHOWN * ramp(y, LEVEL.eyes, LEVEL.armpit);
}

function halfOutline(
  { yoke, body }: Front,
  side: Side,
  flutes: Flutes,
): Outline {
  const width = body.width[side];
  const hemAt = (share: number): number =>
    body.end +
    body.dip(share) +
    body.trim[side](share) +
    flutes.dip(side * share);
  const half: Outline = [
    [0, yoke.edge[0]![1]],
    ...yoke.edge,
    ...spaced(body.armpit, hemAt(1), 40).map((y): Point => [width(y), y]),
    ...spaced(1, 0, 40).map((share): Point => [
      width(body.end) * share,
      hemAt(share),
    ]),
  ];
  return half.map(point => onSide(side, point));
}

function panelsOf(
  front: Front,
  opening: Outline,
  cloth: Cloth,
  cut: UpperCut,
  build: Build,
): Ply {
  const flutes = flutesOf(front.body.width, front.body.end);
  const halves = sided(side => halfOutline(front, side, flutes));
  const whole = enclosed(halves[1], halves[-1]);
  const hasSleeves = front.bodice.sleeves !== 'none';
  // Lit as one form with the tops of the sleeves, or the shoulders would look puffed.
  const shoulders = mirrored([
    ...shoulderCap(front.yoke.tip, build.arm),
    [0, LEVEL.hip],
  ]);
  const holes = opening[0] ? [mirrored([[opening[0][0], 0], ...opening])] : [];
  const panel = (outline: Outline, sides: readonly Side[]): Panel => ({
    ...CLOTH_FINISH,
    ...cutFrom(
      cloth,
      sides.flatMap(side => frontPins(front, side)),
    ),
    outlines: [outline],
    holes,
    shadow: front.gap ? TURNED_EDGE.open : CLOTH_FINISH.shadow,
    form: hasSleeves ? [whole, shoulders] : [whole],
    bumps: build.bosom.map(bump => ({
      ...bump,
      height: bump.height / (1 + cut.ease / 2),
    })),
    marks: [
      ...flutes.marks,
      shade(bands(holes, TURNED_EDGE.width), TURNED_EDGE.shade),
    ],
  });
  return front.gap
    ? SIDES.map(side => panel(halves[side], [side]))
    : [panel(whole, SIDES)];
}

/** The cloth, without any sleeve that lies across it. A picture cannot be patched. */
function frontOf(piece: Piece, cloth: Cloth, bodice: Bodice): Cloth {
  const canPatch = sleevesOf(piece) === 'long' && piece.pattern !== 'graphic';
  const side = canPatch && findFold(cloth.mask, bodice);
  if (!side) return cloth;
  const { chest, armpit, hem } = bodice;
  return mended(cloth, {
    side,
    from: (canOpen(piece) ? FOLD.placket : -FOLD.pastMiddle) * chest,
    top: armpit,
    bottom: Math.min(hem[side], armpit + FOLD.below * chest),
  });
}

function liningOf({ body }: Front, { colour }: Swatch): Panel {
  const back = mirrored(
    spaced(body.armpit, body.end, 12).map(y => [body.width[1](y) - 1, y]),
  );
  return { ...UNSHADED, ...madeOf(shaded(colour, LINING_SHADE), [back]) };
}

/** A top, a layer or a dress from pressed cloth. */
export function tailorUpper(
  piece: Piece,
  cloth: Cloth,
  cut: UpperCut,
  fitting: Fitting,
  setting: Setting,
): TailoredUpper {
  const { build, girth } = fitting;
  const { mask } = cloth;
  const seen = piece.sighting!;
  const sleeves = { stated: piece.sleeves, usual: sleevesOf(piece) };
  const bodice = findBodice(mask, cut, sleeves, seen);
  const neck = findNeck(mask, bodice, cut, seen);
  const found = { mask, bodice, neck };
  const longest = Math.max(mask.box.width, mask.box.height);
  const swatch = once(() =>
    swatchOf(piece, (longest * flatChestOf(build)) / bodice.chest),
  );

  const body = tailorBody(found, piece, cut, fitting, setting);
  const padding = PADDING.first + PADDING.further * setting.over;
  // A bare arm hangs in front of the side seam, so its armhole runs in under it.
  const armpit: Point = [
    bodice.sleeves === 'none'
      ? build.arm.centre(body.armpit) - build.arm.radius(body.armpit)
      : body.width[1](body.armpit),
    body.armpit,
  ];
  const yoke = tailorYoke(found, build, { armpit, padding }, setting);
  const gap =
    setting.open && yoke.neckline ? openFront(build, setting.overOpen) : null;
  const front = { ...found, cloth, body, yoke, gap };

  const { opening, plies } = tailorCollar(front, build);
  const straps = yoke.straps?.length
    ? [
        {
          ...CLOTH_FINISH,
          ...madeOf(strapsOf(cloth, seen, swatch()), yoke.straps),
        },
      ]
    : [];
  const armhole = { tip: yoke.tip, armpit, padding, yoke: mirrored(yoke.edge) };
  return {
    panels: [
      ...straps,
      ...panelsOf(front, opening, frontOf(piece, cloth, bodice), cut, build),
    ],
    lining: gap && body.end > LEVEL.crotch ? [liningOf(front, swatch())] : [],
    collar: { style: neck.collar, plies },
    end: body.end,
    girth: covered(girth, body.width, LEVEL.armpit, body.end),
    sleeves:
      bodice.sleeves === 'none'
        ? null
        : tailorSleeves(
            piece,
            { ...found, cloth, swatch },
            cut,
            build,
            armhole,
          ),
  };
}
