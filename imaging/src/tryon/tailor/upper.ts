import { spaced } from '../../maths/numbers';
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
import { type Cloth, cutFrom } from '../cloth/cloth';
import { type Build, LEVEL } from '../figure/builds';
import { paired } from '../figure/details';
import { findBodice } from '../landmarks/bodice';
import { findNeck } from '../landmarks/neck';
import { onNeckline } from '../landmarks/neckline';
import type { Panel } from '../paint/panel';

import { type Styling, tailorBody } from './body';
import type { UpperCut } from './cuts';
import {
  CLOTH_FINISH,
  covered,
  type Fitting,
  type Piece,
  type Tailored,
} from './fitting';
import { type Front, frontPins } from './front';
import { type Sleeves, tailorSleeves } from './sleeves';
import { tailorYoke } from './yoke';

export interface TailoredUpper extends Tailored {
  sleeves: Sleeves | null;
}

/** Centimetres that the first garment stands off the shoulders, and each further one. */
const PADDING = { first: 0.35, further: 0.45 };

/** An open front hugs the neck, and falls a little wider towards the hem. */
function openFront({ neck }: Build): Profile {
  return curve([
    [LEVEL.neck - 1.4, neck - 0.2],
    [LEVEL.shoulder, neck + 0.9],
    [LEVEL.armpit + 5, neck + 0.9],
    [LEVEL.hip, neck + 2],
    [LEVEL.ankle, neck + 6],
  ]);
}

function halfOutline({ yoke, body }: Front, side: Side): Outline {
  const width = body.width[side];
  const half: Outline = [
    [0, yoke.edge[0]![1]],
    ...yoke.edge,
    ...spaced(body.armpit, body.end, 40).map((y): Point => [width(y), y]),
    ...spaced(1, 0, 12).map((share): Point => [
      width(body.end) * share,
      body.end + body.dip * (1 - share ** 2),
    ]),
  ];
  return half.map(point => onSide(side, point));
}

/** What is cut away so that the neck, and any top beneath, show in front of the back. */
function opening({ yoke: { neckline }, gap }: Front): Outline {
  if (gap) return mirrored(spaced(0, LEVEL.floor, 80).map(y => [gap(y), y]));
  const edge = spaced(0, Math.PI / 2, 20).map(angle =>
    onNeckline(neckline, 1, Math.sin(angle)),
  );
  return mirrored([[neckline.ends[1][0] - 0.4, 0], ...edge]);
}

function panelsOf(
  front: Front,
  cloth: Cloth,
  cut: UpperCut,
  { chest }: Build,
): Panel[] {
  const halves = sided(side => halfOutline(front, side));
  const whole = enclosed(halves[1], halves[-1]);
  const { tip } = front.yoke;
  // Lit as one form with the tops of the sleeves, or the shoulders would look puffed.
  const shoulders = mirrored([
    tip,
    [tip[0] + 3.5, LEVEL.shoulder + 4],
    [tip[0] + 5, front.body.armpit],
  ]);
  const panel = (outline: Outline, sides: readonly Side[]): Panel => ({
    ...CLOTH_FINISH,
    ...cutFrom(
      cloth,
      sides.flatMap(side => frontPins(front, side)),
    ),
    outlines: [outline],
    holes: [opening(front)],
    form: front.bodice.sleeves === 'none' ? [whole] : [whole, shoulders],
    bumps: paired({ ...chest, height: chest.height / (1 + cut.ease * 0.6) }),
  });
  return front.gap
    ? SIDES.map(side => panel(halves[side], [side]))
    : [panel(whole, SIDES)];
}

/** A top, a layer or a dress from pressed cloth. */
export function tailorUpper(
  piece: Piece,
  cloth: Cloth,
  cut: UpperCut,
  fitting: Fitting,
  styling: Styling,
): TailoredUpper {
  const { build, girth } = fitting;
  const bodice = findBodice(cloth.mask, cut);
  const found = {
    mask: cloth.mask,
    bodice,
    neck: findNeck(cloth, bodice, cut),
  };
  const body = tailorBody(found, piece, cut, fitting, styling);
  const padding = PADDING.first + PADDING.further * styling.over;
  const armpit: Point = [body.width[1](body.armpit), body.armpit];
  const yoke = tailorYoke(found, build, {
    armpit,
    padding,
    stretch: body.stretch,
  });
  const gap = styling.open ? openFront(build) : null;
  const armhole = { tip: yoke.tip, armpit, padding, yoke: mirrored(yoke.edge) };
  return {
    panels: panelsOf({ ...found, body, yoke, gap }, cloth, cut, build),
    girth: covered(girth, body.width, LEVEL.armpit, body.end),
    sleeves:
      bodice.sleeves === 'none'
        ? null
        : tailorSleeves(cloth, bodice, cut, build, armhole),
  };
}
