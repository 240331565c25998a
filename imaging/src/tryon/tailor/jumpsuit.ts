import { best, type Range } from '../../maths/numbers';
import { sided } from '../../maths/points';
import type { Cloth } from '../cloth/cloth';
import { LEVEL } from '../figure/measurements';
import type { UpperCut } from '../kinds/cuts';
import { type KindTable, lookUp } from '../kinds/lookUp';
import { withoutHood } from '../landmarks/knobs';
import type { Ply } from '../paint/panel';

import type { Fitting, Piece } from './fitting';
import type { Setting } from './setting';
import { tailorTrousers } from './trousers';
import { type TailoredUpper, tailorUpper } from './upper';

/** Where its waist is looked for, in shares of its height below any hood. Overalls have none, and are parted lower. */
const WAIST_LIES: KindTable<{ waist: Range }> = {
  usual: { waist: [0.26, 0.42] },
  rows: {
    'boiler-suit': { waist: [0.36, 0.44] },
    'ski-suit': { waist: [0.45, 0.48] },
  },
};

/** Any deeper, and the bodice would look like a cropped top. */
const SEAM_SHADOW = 0.12;

/** A bodice and trousers, parted where the middle of the outline is narrowest. */
export function tailorJumpsuit(
  piece: Piece,
  cloth: Cloth,
  cut: UpperCut,
  fitting: Fitting,
  setting: Setting,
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
    withoutHood(mask).levels(lookUp(WAIST_LIES, piece.kind).waist),
    y => -middleWidth(y),
  );
  const top = tailorUpper(
    { ...piece, length: null, scale: 1, lift: 0 },
    { ...cloth, mask: mask.where((_, y) => y <= waist) },
    cut,
    fitting,
    { ...setting, waistband: null },
  );
  // Its waist cannot move, so a lift raises the hem.
  const scale = piece.scale - piece.lift / (LEVEL.ankle - LEVEL.waist);
  const legs = tailorTrousers(
    { ...piece, scale },
    cloth,
    fitting,
    { waistband: LEVEL.waist, boots: LEVEL.floor },
    waist,
  );
  // Lit as one form, they show no step at the waist.
  const around = (ply: Ply, other: Ply): Ply =>
    ply.map(panel => ({
      ...panel,
      form: [...(panel.form ?? []), ...other.flatMap(part => part.outlines)],
    }));
  const bodice = around(top.panels, legs.panels).map(panel => ({
    ...panel,
    shadow: SEAM_SHADOW,
  }));
  return {
    ...top,
    panels: [...around(legs.panels, top.panels), ...bodice],
    girth: sided(
      side => y => Math.max(top.girth[side](y), legs.girth[side](y)),
    ),
  };
}
