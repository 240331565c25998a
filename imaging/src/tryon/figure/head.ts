import { SWATCHES } from '@almirah/core/catalogue';
import type { Figure } from '@almirah/core/schemas';
import { HAIR_SWATCHES, TONE_SWATCHES } from '@almirah/core/wardrobe/fitting';

import { lerp, ramp } from '../../maths/numbers';
import { between, distance, type Point } from '../../maths/points';
import { hex, mixed, shaded } from '../../raster/colour';
import type { Ply } from '../paint/panel';
import { type Material, type Part, sketch } from '../sketch/sketch';

import type { Build } from './builds';
import { faceOf } from './face';
import { combed } from './hair';
import { HEADSCARF } from './headscarf';
import { LEVEL } from './measurements';

/** Half the width of the head that faces, hair and hats are drawn for. */
const DRAWN_FACE = 7.4;
/** How much larger than drawn the head is worn. */
const HEAD_SCALE = 1.04;
/** A fuller face gains this many times as much at the jaw as at the brow. */
const JAW_GAIN = 2.4;
const SKULL = { centre: [0, 7.6], radius: 8.4 } as const;
const ROSE = hex('#c2454f');
const LASHES = hex('#1f1412');
/** In 256ths: the rose in the lips, and the shade on lips, brows and the hair behind the neck. */
const TINTS = { rose: 110, lips: 30, brows: 70, nape: 90 };

/** From a drawn head to the figure's. */
export function onHead({ face }: Build): (point: Point) => Point {
  const gain = face / DRAWN_FACE - 1;
  return ([x, y]) => [
    x *
      HEAD_SCALE *
      (1 + gain * lerp(1, JAW_GAIN, ramp(y, LEVEL.eyes / 2, LEVEL.neck))),
    y * HEAD_SCALE,
  ];
}

/** Hair under a hat is pressed to the skull, and springs out again below its band. */
function pressedUnder(band: number | null, point: Point): Point {
  const away = distance(SKULL.centre, point);
  if (band === null || away < SKULL.radius) return point;
  const onSkull = between(SKULL.centre, point, SKULL.radius / away);
  return between(onSkull, point, ramp(point[1], band, band + SKULL.radius));
}

interface Headwear {
  /** The cloth of a headscarf that is one of the pieces. */
  scarf: Material | null;
  hatBand: number | null;
}

/** What goes behind the body, and what goes in front of the clothes. */
export function headOf(
  figure: Figure,
  build: Build,
  { scarf, hatBand }: Headwear,
): { skin: Material; behind: Ply[]; inFront: Ply[] } {
  const skin = hex(TONE_SWATCHES[figure.tone]);
  const hair = hex(HAIR_SWATCHES[figure.hairColour]);
  const materials = {
    skin,
    hair,
    brows: shaded(hair, TINTS.brows),
    lashes: LASHES,
    lips: shaded(mixed(skin, ROSE, TINTS.rose), TINTS.lips),
    scarf: scarf ?? hex(SWATCHES[figure.scarfColour]),
  };
  const place = onHead(build);
  const draw = (parts: Part<keyof typeof materials>[], dye = hair): Ply[] =>
    sketch(parts, { ...materials, hair: dye }, point =>
      place(pressedUnder(hatBand, point)),
    );
  if (scarf || figure.hair === 'headscarf')
    return {
      skin,
      behind: [],
      inFront: draw([...faceOf(figure), ...HEADSCARF]),
    };
  const { nape, behind, inFront } = combed(figure.hair);
  return {
    skin,
    behind: [...draw(nape, shaded(hair, TINTS.nape)), ...draw(behind)],
    inFront: draw([...faceOf(figure), ...inFront]),
  };
}
