import type { Conditions } from './conditions';
import { type Costs, totalOf } from './costs';
import type { Profile } from './profile';

function isHardToWear({ rail, is }: Profile): boolean {
  return rail === 'outer' || rail === 'shoes' || rail === 'bottom' || !!is.hat;
}

function shouldBeLong({ is, rail, traits }: Profile): boolean {
  return is.trousers ?? (rail === 'one-piece' && traits.sleeves !== 'long');
}

/** The width of its cut-out over its height. */
function aspectOf({ piece }: Profile): number {
  return piece.clothing.cutoutAspect ?? 0;
}

/** What makes a piece a risk on any day. */
const RISKS: Costs = [
  [0.7, it => it.brightness > 0.7 && isHardToWear(it)],
  [0.5, it => it.isPatterned && isHardToWear(it)],
  [1.5, ({ is, isBold }) => isBold && (is.trousers ?? is.leggings)],
];

/** What it may really be, until the owner has worn it or said what it is for. */
const DOUBTS: Costs = [
  // House shoes.
  [4, ({ is }) => is.clogs],
  // One with a slogan, or for fancy dress.
  [0.8, ({ is }) => is.hat && !(is.beanie ?? is.turban)],
  // Dancing shoes.
  [
    3,
    (it, { occasion }) =>
      occasion === 'work' && it.is.heels && it.brightness === 1,
  ],
  // A skirt, a top or shorts.
  [8, it => shouldBeLong(it) && aspectOf(it) > 1.15],
  // Cropped, or a child's.
  [1, it => it.is.top && aspectOf(it) > 1.55],
];

export function riskOf(
  profile: Profile,
  conditions: Conditions,
  isTried: boolean,
): number {
  const isVouchedFor =
    isTried || profile.piece.clothing.occasions?.[conditions.occasion!];
  return (
    totalOf(RISKS, profile, conditions) +
    (isVouchedFor ? 0 : totalOf(DOUBTS, profile, conditions))
  );
}
