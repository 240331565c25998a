import { spaced } from '../../maths/numbers';
import {
  flowing,
  mirrored,
  onSide,
  type Outline,
  type Point,
  type Side,
  SIDES,
} from '../../maths/points';
import { hex } from '../../raster/colour';
import { type Panel, type Ply, UNSHADED } from '../paint/panel';
import type { Bump } from '../paint/relief';
import { inked, oval, pair, path, shade, strokes } from '../sketch/shapes';
import { madeOf, type Material } from '../sketch/sketch';

import type { Build, Limb } from './builds';
import { FEET, HAND, onAnkle, onWrist, type Stance } from './extremities';
import {
  DELTOID,
  edgeOf,
  legOf,
  NECK_FLARE,
  shoulderCap,
  shoulderLine,
  tubeOf,
} from './figure';
import { LEVEL } from './measurements';

const SKIN = { roundness: 0.55, shadow: 0 };
const CREASE = 0.4;
const KNEECAP = { spread: [2.2, 3], height: 0.55 } as const;
const COLLARBONES = shade(
  strokes(pair('M1.2 32.6 C3 31.4 6 32 10.6 31.4'), 0.6),
  0.14,
  1,
);
const UNDERFOOT = {
  outline: path('M-5 9.6 C-4 13 2 18 7 17.4 C12 16.4 8 11 -1 9')[0]!,
  ink: hex('#4a3826'),
  depth: 0.34,
  softness: 2.4,
};
/** An arm is painted again from this many centimetres up its sleeve. */
const UP_THE_SLEEVE = 8;
/** Where an arm comes out in front of the clothes: radii from its middle, and levels. */
const ARMHOLE: Outline = [
  [0.6, 36],
  [-0.4, 41],
  [-1.1, 44],
];

function onBothSides(outline: (side: Side) => Outline): Outline[] {
  return SIDES.map(side => outline(side).map(point => onSide(side, point)));
}

export function trunkOf(build: Build): Outline {
  const { neck, shoulder, trunk } = build;
  const slope = shoulderLine(build);
  return mirrored([
    ...flowing([
      [neck, LEVEL.eyes],
      [neck, LEVEL.neck - 5],
      [neck + NECK_FLARE / 6, LEVEL.neck - 2],
      [neck + NECK_FLARE, LEVEL.neck],
    ]),
    ...spaced(neck + NECK_FLARE, shoulder, 12).map((x): Point => [x, slope(x)]),
    ...spaced(DELTOID, LEVEL.crotch, 40).map((y): Point => [trunk(y), y]),
  ]);
}

function onFeet(build: Build, outlines: Outline[]): Outline[] {
  return SIDES.flatMap(side =>
    outlines.map(outline => outline.map(onAnkle(build, side))),
  );
}

/** The shadow where the feet meet the floor. */
export function underfoot(build: Build): Panel {
  const clear = 0;
  const prints = [UNDERFOOT.outline];
  return {
    ...UNSHADED,
    ...madeOf(clear, [oval([0, LEVEL.floor], 2 * build.hip, build.hip)]),
    marks: [
      inked(
        onFeet(build, prints),
        UNDERFOOT.ink,
        UNDERFOOT.depth,
        UNDERFOOT.softness,
      ),
    ],
  };
}

/** The legs from a level down, with their feet: in skin, or in socks. */
export function legs(
  build: Build,
  material: Material,
  stance: Stance,
  from = LEVEL.belly,
): Panel {
  const foot = FEET[stance];
  const top = Math.max(from, LEVEL.hip);
  const tubes = onBothSides(side =>
    tubeOf(legOf(build, side), top, LEVEL.ankle),
  );
  const thighs = spaced(LEVEL.crotch, LEVEL.knee, 9).map((y): Point => [0, y]);
  return {
    ...SKIN,
    ...madeOf(material, [...tubes, ...onFeet(build, foot.outlines)]),
    bumps: SIDES.map((side): Bump => ({
      ...KNEECAP,
      centre: [side * legOf(build, side).centre(LEVEL.knee), LEVEL.knee - 1],
    })),
    marks: [
      shade(strokes([thighs], 1), CREASE, 1),
      shade(onFeet(build, foot.creases), CREASE),
    ],
  };
}

/** All but the head and the forearms. */
export function body(
  build: Build,
  skin: Material,
  arm: Limb,
  stance: Stance,
): Panel {
  const lower = legs(build, skin, stance);
  // They lie under the lowest place where a forearm can still be fading in.
  const overlap = LEVEL.elbow + UP_THE_SLEEVE;
  const upperArms = onBothSides(() => [
    ...shoulderCap([build.shoulder, LEVEL.shoulder], arm),
    ...edgeOf(arm, 1, DELTOID, overlap),
    ...edgeOf(arm, -1, overlap, LEVEL.shoulder + 2),
  ]);
  return {
    ...lower,
    outlines: [trunkOf(build), ...upperArms, ...lower.outlines],
    bumps: [...build.bosom, ...lower.bumps!],
    marks: [COLLARBONES, ...lower.marks!],
  };
}

/** The hands, and the arms from a level down: in skin, or in gloves. */
export function hands(arm: Limb, material: Material, from: number): Ply {
  return SIDES.map(side => {
    const tube = (top: number, bottom: number): Outline =>
      tubeOf(arm, top, bottom).map(point => onSide(side, point));
    const placed = (outlines: Outline[]): Outline[] =>
      outlines.map(outline => outline.map(onWrist(arm, side)));
    return {
      ...SKIN,
      ...madeOf(material, [tube(from, LEVEL.wrist), ...placed(HAND.outlines)]),
      form: [tube(from - UP_THE_SLEEVE, from)],
      marks: [shade(placed(HAND.creases), CREASE)],
    };
  });
}

/**
 * The arms again, where they hang in front of the clothes. Each fades in up its
 * sleeve, or on the outside of the shoulder, clear of the armhole.
 */
export function forearms(arm: Limb, skin: Material, cuff: number | null): Ply {
  const from = Math.max(cuff ?? 0, LEVEL.armpit) - UP_THE_SLEEVE;
  const armhole = (out: number, y: number): Point => [
    arm.centre(y) + out * arm.radius(y),
    y,
  ];
  const border = flowing(ARMHOLE.map(([out, y]) => armhole(out, y)));
  const inside: Outline = [
    ...border,
    [0, border.at(-1)![1]],
    [0, border[0]![1]],
  ];
  return hands(arm, skin, from).map(panel => ({
    ...panel,
    holes: onBothSides(() => inside),
    fadeIn: 'panel',
  }));
}
