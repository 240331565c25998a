import { clamp } from '../../maths/numbers';
import { sided } from '../../maths/points';
import { type Cloth, pressed } from '../cloth/cloth';
import { lined } from '../cloth/mend';
import { perCloth } from '../cloth/perCloth';
import { swatchOf } from '../cloth/swatch';
import type { Build, Limb } from '../figure/builds';
import { girthOf } from '../figure/figure';
import { LEVEL } from '../figure/measurements';
import { UPPER_CUTS, type UpperCut } from '../kinds/cuts';
import { isPlain } from '../kinds/labels';
import { lookUp } from '../kinds/lookUp';
import { LOWER_CUTS } from '../kinds/lowerCuts';
import { jacketOf } from '../landmarks/suit';
import type { Ply } from '../paint/panel';
import type { Plan } from '../plan';

import { tailorBelt } from './belt';
import {
  type Fitting,
  HIGHEST_WAIST,
  type Piece,
  type Tailored,
} from './fitting';
import { tailorJumpsuit } from './jumpsuit';
import { tailorSkirt } from './skirt';
import type { Sleeves } from './sleeves';
import { tailorTie } from './tie';
import type { Legs } from './trouserPattern';
import {
  type TailoredLegs,
  tailorSuitTrousers,
  tailorTrousers,
} from './trousers';
import { tailorUpper } from './upper';

/** The outfit's clothes, in the order that they are painted. */
interface Clothes {
  linings: Ply[];
  /** What a necklace lies on, and the open layers that cover it. */
  inner: Ply[];
  outer: Ply[];
  sleeves(arm: Limb): Ply[];
  hoods: Ply[];
  /** The level of the lowest cuff. */
  cuff: number | null;
  dressed: Fitting;
}

/** Centimetres of a shirt's cuff that show below the sleeves over it. */
const CUFF_SHOWN = 2.2;
/** A suit's jacket is this long in centimetres. */
const SUIT_JACKET = 78;

function tailorBottom(
  piece: Piece,
  fitting: Fitting,
  legs: Legs,
): TailoredLegs {
  if (piece.type === 'suit')
    return tailorSuitTrousers(swatchOf(piece, SUIT_JACKET), fitting, legs);
  const cloth = clothOf(piece);
  return piece.type === 'skirt'
    ? { ...tailorSkirt(piece, cloth, fitting, legs.waistband), inBoots: false }
    : tailorTrousers(piece, cloth, fitting, legs);
}

const jacketIn = perCloth((suit: Cloth): Cloth => ({
  ...suit,
  mask: jacketOf(suit.mask),
}));

function clothOf({ type, cloth, pattern, isDrawn }: Piece): Cloth {
  const whole = pressed(cloth);
  const isSkirted = type === 'dress' || type === 'skirt';
  if (isSkirted && !isDrawn && isPlain({ pattern })) return lined(whole);
  return type === 'suit' ? jacketIn(whole) : whole;
}

function cutOf({ kind }: Piece): UpperCut {
  const cut = lookUp(UPPER_CUTS, kind);
  return kind.garment!.collar === 'hood' ? { ...cut, collar: 'hood' } : cut;
}

/** Those that show: each that is longer than all over it, and a shirt's cuffs. */
function sewSleeves(
  worn: { piece: Piece; sleeves: Sleeves }[],
  arm: Limb,
): Ply[] {
  const shirt = worn.findIndex(
    ({ piece, sleeves }) =>
      piece.type === 'shirt' && sleeves.cuff >= LEVEL.wrist,
  );
  return worn.flatMap(({ sleeves }, index) => {
    const isHidden = worn
      .slice(index + 1)
      .some(over => over.sleeves.cuff >= sleeves.cuff);
    if (isHidden && index !== shirt) return [];
    const isOverCuffs =
      shirt >= 0 && index > shirt && sleeves.cuff >= LEVEL.wrist;
    const isCovered = index < worn.length - 1;
    return [sleeves.sew(arm, isOverCuffs ? CUFF_SHOWN : 0, isCovered)];
  });
}

/** `shoes` are put on before or after the trousers, as their shapes allow. */
export function tailorClothes(
  { bottom, uppers, tucked, belt, tie }: Plan,
  build: Build,
  shoes: { uppers: Ply[]; top: number },
): Clothes {
  let dressed: Fitting = { build, girth: sided(side => girthOf(build, side)) };
  const waistband =
    bottom &&
    clamp(
      build.waistband - lookUp(LOWER_CUTS, bottom.kind).rise - bottom.lift,
      HIGHEST_WAIST,
      LEVEL.belly + 4,
    );
  const [linings, inner, outer, hoods]: [Ply[], Ply[], Ply[], Ply[]] = [
    [],
    [],
    [],
    [],
  ];
  const sleeved: Parameters<typeof sewSleeves>[0] = [];
  let onTop = inner;
  let beneath = 0;
  // A shirt's collar is turned out over the pullovers, so it waits for them.
  let shirtCollar: Ply[] = [];

  const putOn = ({ panels, girth }: Tailored): void => {
    dressed = { build, girth };
    onTop.push(panels);
  };
  const putOnBelt = (level: number): void => {
    if (belt) onTop.push(...tailorBelt(belt, dressed, level));
  };
  const putOnBottom = (): void => {
    if (!bottom || waistband === null) return;
    const lower = tailorBottom(bottom, dressed, {
      waistband,
      boots: shoes.top,
    });
    if (!lower.inBoots) onTop.push(...shoes.uppers);
    putOn(lower);
    if (lower.inBoots) onTop.push(...shoes.uppers);
    putOnBelt(waistband);
  };

  if (!bottom) inner.push(...shoes.uppers);
  if (tucked === 0) putOnBottom();
  uppers.forEach(({ piece, open }, over) => {
    const cut = cutOf(piece);
    const setting = {
      waistband: waistband ?? (over < tucked ? LEVEL.waist : null),
      open,
      over,
      beneath,
      overOpen: uppers.slice(0, over).filter(under => under.open).length,
      tucked: over < tucked,
      buttoned:
        tie !== null ||
        uppers.slice(over + 1).some(next => next.piece.type === 'sweater'),
    };
    const tailor = piece.type === 'jumpsuit' ? tailorJumpsuit : tailorUpper;
    const upper = tailor(piece, clothOf(piece), cut, dressed, setting);
    const { collar, sleeves } = upper;
    if (open || collar.style !== 'none') onTop.push(...shirtCollar.splice(0));
    if (open) onTop = outer;
    putOn(upper);
    beneath = Math.max(beneath, upper.end);
    if (collar.style === 'shirt') shirtCollar = collar.plies;
    else (collar.style === 'hood' ? hoods : onTop).push(...collar.plies);
    if (tie?.over === piece) {
      const { underCollar, overCollar } = tailorTie(tie.piece);
      onTop.push(...underCollar);
      shirtCollar.push(...overCollar);
    }
    linings.push(upper.lining);
    if (sleeves) sleeved.push({ piece, sleeves });
    if (over === tucked - 1) putOnBottom();
    if (cut.skirted || piece.type === 'jumpsuit') putOnBelt(LEVEL.waist - 2);
  });
  onTop.push(...shirtCollar);

  return {
    linings,
    inner,
    outer,
    hoods,
    dressed,
    sleeves: arm => sewSleeves(sleeved, arm),
    cuff: Math.max(0, ...sleeved.map(({ sleeves }) => sleeves.cuff)) || null,
  };
}
