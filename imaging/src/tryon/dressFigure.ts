import type { TryOnOptions } from '@almirah/core/schemas';

import { clamp } from '../maths/numbers';
import type { Picture, PieceToDress } from '../types';

import { readCloth } from './cloth/cloth';
import { BUILDS, LEVEL } from './figure/builds';
import { armOf, posed } from './figure/figure';
import { Mannequin } from './figure/mannequin';
import { Canvas } from './paint/canvas';
import type { Panel } from './paint/panel';
import { onStage, photograph } from './paint/stage';
import { planOutfit } from './plan';
import { ACCESSORIES, type Depth } from './tailor/accessories';
import { setBeside } from './tailor/beside';
import { tailorClothes } from './tailor/clothes';
import type { Piece } from './tailor/fitting';
import { tailorShoes } from './tailor/shoes';

/** In centimetres: from a wrist to the clothes, and the furthest that it swings out to get there. */
const WRIST_ROOM = 4.5;
const MOST_SPREAD = 4.5;

async function readPiece(piece: PieceToDress): Promise<Piece> {
  return {
    type: piece.type,
    cloth: await readCloth(piece),
    scale: piece.scale ?? 1,
    lift: (piece.lift ?? 0) * LEVEL.floor,
  };
}

/**
 * Each garment is taken apart along the seams found in its outline, and its own
 * pixels are wrapped on to panels cut to fit the figure.
 */
export async function dressFigure(
  pieces: PieceToDress[],
  options: TryOnOptions,
): Promise<Picture> {
  const build = BUILDS[options.build ?? 'feminine'];
  const mannequin = new Mannequin(build, options.tone ?? 'sand');
  const plan = planOutfit(
    await Promise.all(pieces.map(readPiece)),
    options.tuck ?? false,
  );

  const clothes = tailorClothes(plan, build);
  const crowding =
    clothes.dressed.girth[1](LEVEL.wrist) +
    WRIST_ROOM -
    build.arm.centre(LEVEL.wrist);
  const arm = armOf(build, clamp(crowding, 0, MOST_SPREAD));
  const shoes = plan.shoes && tailorShoes(plan.shoes, build, mannequin);
  const accessories = plan.accessories.map(piece => {
    const { depth, wear } = ACCESSORIES[piece.type] ?? {};
    return { piece, depth, panels: wear?.(piece, { ...clothes, arm }) };
  });
  const worn = (at: Depth): Panel[][] =>
    accessories
      .filter(({ depth }) => depth === at)
      .flatMap(({ panels }) => panels?.map(panel => [panel]) ?? []);

  const backToFront: Panel[][] = [
    mannequin.hair('behind').flat(),
    [mannequin.body(arm, shoes?.ankle)],
    plan.bare.map(part => mannequin.band(part)),
    shoes?.panels ?? [],
    ...clothes.inner,
    ...worn('underLayers'),
    ...clothes.outer,
    ...worn('inHand'),
    mannequin.arms(
      arm,
      Math.max(0, ...clothes.sleeves.map(({ cuff }) => cuff)),
    ),
    ...worn('onWrist'),
    ...clothes.sleeves.map(sleeves => sleeves.sew(arm)),
    ...worn('onNeck'),
    mannequin.head(),
    ...mannequin.hair('inFront'),
    ...worn('onFace'),
    ...worn('onHead'),
  ];
  const unworn = [
    ...(plan.shoes && !shoes ? [plan.shoes] : []),
    ...accessories.filter(({ panels }) => !panels).map(({ piece }) => piece),
    ...plan.spare,
  ];

  const canvas = new Canvas();
  for (const panels of backToFront) canvas.paint(panels, posed);
  canvas.paint(setBeside(unworn), onStage);
  return photograph(canvas.pixels);
}
