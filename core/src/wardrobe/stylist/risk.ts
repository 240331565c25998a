import type { Conditions } from './conditions';
import { type Costs, totalOf } from './costs';
import { areShowy, drawsTheEye, isIndoors, type Profile } from './profile';

function isHardToWear({ rail, is }: Profile): boolean {
  return rail === 'outer' || rail === 'shoes' || rail === 'bottom' || !!is.hat;
}

function isGymKit(it: Profile): boolean {
  return it.traits.formality === 'sporty' && isIndoors(it) && drawsTheEye(it);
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
  [1, ({ is, brightness }) => brightness > 0.7 && is.blazer],
  [0.5, it => it.isPatterned && isHardToWear(it)],
  [1.5, ({ is, isBold }) => isBold && (is.trousers ?? is.leggings)],
];

/** What it may really be, until the owner has worn it or most of the closet, or said what it is for. */
const DOUBTS: Costs = [
  // House shoes.
  [4, ({ is }) => is.clogs],
  // One with a slogan, or for fancy dress.
  [0.8, ({ is }) => is.hat && !(is.beanie ?? is.turban)],
  // An undershirt, or for the gym.
  [1, ({ is, traits }) => is['tank-top'] && traits.department === 'men'],
  // Dancing shoes.
  [3.5, (it, { occasion }) => occasion !== 'party' && areShowy(it)],
  // A skirt, a top or shorts.
  [8, it => shouldBeLong(it) && aspectOf(it) > 1.15],
  // A quilted jacket.
  [6, ({ is, piece }) => is.blouse && piece.clothing.warmth === 'warm'],
  // Kit for the gym alone.
  [1.5, (it, { occasion }) => occasion !== 'sport' && isGymKit(it)],
  // A slogan or a cartoon.
  [0.4, ({ traits }) => traits.pattern === 'graphic'],
  // Cropped, or a child's.
  [1, it => it.is.top && aspectOf(it) > 1.55],
];

export function riskOf(
  profile: Profile,
  conditions: Conditions,
  isTrusted: boolean,
): number {
  const isVouchedFor =
    isTrusted || profile.piece.clothing.occasions?.[conditions.occasion!];
  return (
    totalOf(RISKS, profile, conditions) +
    (isVouchedFor ? 0 : totalOf(DOUBTS, profile, conditions))
  );
}
