import { best, clamp, spaced } from '../../maths/numbers';
import { sided } from '../../maths/points';
import { type Cloth, pressed } from '../cloth/cloth';
import { Mask } from '../cloth/mask';
import { type Build, LEVEL } from '../figure/builds';
import { girthOf, type Limb } from '../figure/figure';
import type { Panel } from '../paint/panel';
import type { Plan } from '../plan';

import type { Styling } from './body';
import type { UpperCut } from './cuts';
import {
  type Fitting,
  HIGHEST_WAIST,
  type Piece,
  type Tailored,
} from './fitting';
import { tailorSkirt } from './skirt';
import type { Sleeves } from './sleeves';
import { tailorTrousers } from './trousers';
import { type TailoredUpper, tailorUpper } from './upper';

/** The outfit's clothes in the order they are put on. Each garment is a list of panels. */
export interface Clothes {
  /** What a belt or necklace lies on, and the open layers that cover those. */
  inner: Panel[][];
  outer: Panel[][];
  /** The sleeves that show, innermost first. */
  sleeves: Sleeves[];
  /** The figure under the open layers, and under everything. */
  belted: Fitting;
  dressed: Fitting;
  waistband: number;
}

/** Puts on an accessory. Null means that its photo does not show it in a way that can be worn. */
export type Wear = (
  piece: Piece,
  wearer: Clothes & { arm: Limb },
) => Panel[] | null;

function tailorJumpsuit(
  piece: Piece,
  cloth: Cloth,
  cut: UpperCut,
  fitting: Fitting,
  styling: Styling,
): TailoredUpper {
  const { mask } = cloth;
  const middleWidth = (y: number): number =>
    mask
      .runsAt(y)
      .reduce(
        (width, [from, to]) => (from <= 0 && to >= 0 ? to - from : width),
        Infinity,
      );
  const waist = best(
    spaced(mask.level(0.26), mask.level(0.42), 16),
    y => -middleWidth(y),
  );
  const area = {
    ...mask.box,
    width: mask.box.width + 1,
    height: Math.ceil(waist - mask.top) + 1,
  };
  const bodice = { ...cloth, mask: new Mask(area, (x, y) => mask.has(x, y)) };
  const top = tailorUpper(
    { ...piece, scale: 1, lift: 0 },
    bodice,
    cut,
    fitting,
    { ...styling, waistband: null },
  );
  // Its waist cannot move, so a lift raises the hem.
  const shortened = {
    ...piece,
    scale: piece.scale - piece.lift / (LEVEL.ankle - LEVEL.waist),
  };
  const legs = tailorTrousers(shortened, cloth, fitting, cut.hem[0] - 1, waist);
  return {
    ...top,
    panels: [...legs.panels, ...top.panels],
    girth: sided(
      side => y => Math.max(top.girth[side](y), legs.girth[side](y)),
    ),
  };
}

export function tailorClothes(
  { bottom, uppers, tucked }: Plan,
  build: Build,
): Clothes {
  const bare: Fitting = { build, girth: sided(side => girthOf(build, side)) };
  const waistband = bottom
    ? clamp(build.waistband - bottom.lift, HIGHEST_WAIST, LEVEL.hip - 4)
    : null;
  const clothes: Clothes = {
    inner: [],
    outer: [],
    sleeves: [],
    belted: bare,
    dressed: bare,
    waistband: waistband ?? LEVEL.waist - 2,
  };

  const putOn = ({ panels, girth }: Tailored, open = false): void => {
    clothes.dressed = { build, girth };
    if (open || clothes.outer.length > 0) {
      clothes.outer.push(panels);
    } else {
      clothes.inner.push(panels);
      clothes.belted = clothes.dressed;
    }
  };
  const putOnBottom = (): void => {
    if (!bottom || waistband === null) return;
    const tailor = bottom.type === 'skirt' ? tailorSkirt : tailorTrousers;
    putOn(tailor(bottom, pressed(bottom.cloth), clothes.dressed, waistband));
  };

  if (!tucked) putOnBottom();
  uppers.forEach(({ piece, cut, open }, over) => {
    const styling = { waistband, over, open, tucked: tucked && over === 0 };
    const tailor = piece.type === 'jumpsuit' ? tailorJumpsuit : tailorUpper;
    const cloth = pressed(piece.cloth);
    const upper = tailor(piece, cloth, cut, clothes.dressed, styling);
    putOn(upper, open);
    const { sleeves } = upper;
    if (sleeves)
      clothes.sleeves = [
        ...clothes.sleeves.filter(inner => inner.cuff > sleeves.cuff),
        sleeves,
      ];
    if (styling.tucked) putOnBottom();
  });
  return clothes;
}
