import type { Figure } from '@almirah/core/schemas';

import { clamp } from '../maths/numbers';

import { swatchOf } from './cloth/swatch';
import { buildOf } from './figure/builds';
import { armOf } from './figure/figure';
import { headOf } from './figure/head';
import { body, forearms, underfoot } from './figure/mannequin';
import { LEVEL } from './figure/measurements';
import type { Ply } from './paint/panel';
import type { Plan } from './plan';
import { ACCESSORIES, type Depth } from './tailor/accessories';
import { tailorClothes } from './tailor/clothes';
import type { Piece } from './tailor/fitting';
import { tailorHat } from './tailor/hat';
import { type Shoes, tailorShoes } from './tailor/shoes';
import { tailorUnderwear } from './tailor/underwear';

/** In centimetres: from a wrist to the clothes, and the furthest that it swings out to get there. */
const WRIST_ROOM = 3.6;
const MOST_SPREAD = 3.5;
/** Centimetres across a photo of a headscarf. */
const HEADSCARF_SPAN = 80;
const BAREFOOT: Shoes = {
  stance: 'flat',
  soles: [],
  uppers: [],
  top: LEVEL.floor,
};

/**
 * Each garment is taken apart along the seams found in its outline, and its own
 * pixels are wrapped on to panels cut to fit the figure. They come back to front.
 */
export function dressFigure(
  plan: Plan,
  figure: Figure,
): { plies: Ply[]; unworn: Piece[] } {
  const build = buildOf(figure);
  const shoes = plan.shoes ? tailorShoes(plan.shoes, build) : BAREFOOT;
  const clothes = tailorClothes(plan, build, shoes);
  const hat = plan.hat && tailorHat(plan.hat, build);
  const head = headOf(figure, build, {
    scarf: plan.headscarf && swatchOf(plan.headscarf, HEADSCARF_SPAN),
    hatBand: hat?.band ?? null,
  });

  const crowding =
    clothes.dressed.girth[1](LEVEL.wrist) +
    WRIST_ROOM -
    build.arm.centre(LEVEL.wrist);
  const arm = armOf(build, clamp(crowding, 0, MOST_SPREAD));
  const accessories = plan.accessories.map(piece => {
    const { depth, wear } = ACCESSORIES[piece.type] ?? {};
    return {
      piece,
      depth,
      plies: wear?.(piece, { build, arm, stance: shoes.stance }),
    };
  });
  const worn = (at: Depth): Ply[] =>
    accessories.flatMap(({ depth, plies }) => (depth === at && plies) || []);

  return {
    plies: [
      [underfoot(build)],
      ...(hat?.behind ?? []),
      ...head.behind,
      ...clothes.linings,
      ...shoes.soles,
      [body(build, head.skin, arm, shoes.stance)],
      ...worn('onLegs'),
      tailorUnderwear(plan, build),
      ...clothes.inner,
      ...worn('underLayers'),
      ...clothes.outer,
      ...worn('inHand'),
      forearms(arm, head.skin, clothes.cuff),
      ...worn('onWrist'),
      ...clothes.sleeves(arm),
      ...clothes.hoods,
      ...worn('onNeck'),
      ...head.inFront,
      ...worn('onFace'),
      ...(hat?.inFront ?? []),
    ],
    unworn: [
      ...accessories.flatMap(({ piece, plies }) => (plies ? [] : [piece])),
      ...plan.spare,
    ],
  };
}
