import type { Kind } from '@almirah/core/catalogue';
import type { Fit, Length, Sleeves, TryOnPiece } from '@almirah/core/schemas';

import type { Range } from '../../maths/numbers';

/** A piece whose pattern nothing states is taken to have none. */
export function isPlain({ pattern }: Pick<TryOnPiece, 'pattern'>): boolean {
  return (pattern ?? 'solid') === 'solid';
}

/** Those that are stated, or else the kind's. */
export function sleevesOf(piece: {
  sleeves: Sleeves | null;
  kind: Kind;
}): Sleeves {
  return piece.sleeves ?? piece.kind.garment!.sleeves ?? 'sleeveless';
}

/** The levels between which a hem of each length falls. The outline decides where. */
export const HEMS: Record<Length, Range> = {
  waist: [60, 67],
  hip: [73, 86],
  thigh: [100, 114],
  knee: [117, 130],
  calf: [138, 151],
  ankle: [161, 167],
};

/** A stated length's levels, narrowed to those that are usual for the kind if any are. */
export function hemsOf(length: Length | null, usual: Range): Range {
  if (!length) return usual;
  const [highest, lowest] = HEMS[length];
  if (length === 'ankle' && usual[0] > lowest) return usual;
  return highest < usual[1] && lowest > usual[0]
    ? [Math.max(highest, usual[0]), Math.min(lowest, usual[1])]
    : HEMS[length];
}

/** The levels of cuffs: from a cap to just above the elbow, mid forearm, and the wrist. */
export const CUFFS = {
  short: [40, 59],
  'three-quarter': [68, 76],
  long: [87.5, 87.5],
} satisfies Record<string, Range>;
export type SleeveLength = keyof typeof CUFFS;

interface Room {
  /** Centimetres added to the kind's ease at the chest, and to a sleeve's radius. */
  chest: number;
  sleeve: number;
  /** How far a side seam follows the waist in, from 0 to 1. */
  shaping: number;
  /** A trouser leg's radius below the knee, from the leg's own (0) to one that falls straight (1). */
  leg: Range;
  /** Centimetres that a skirt widens by, for each that it falls below the hips. */
  flare: Range;
}

/** `seen` is for a piece whose fit nothing states, and leaves most to its outline. */
export const ROOM: Record<Fit | 'seen', Room> = {
  close: {
    chest: -0.9,
    sleeve: -0.25,
    shaping: 1,
    leg: [0, 0],
    flare: [-1, -0.03],
  },
  regular: {
    chest: 0,
    sleeve: 0,
    shaping: 0.5,
    leg: [0.25, 0.5],
    flare: [0.02, 0.14],
  },
  wide: {
    chest: 2.6,
    sleeve: 1.1,
    shaping: 0,
    leg: [0.95, 1.25],
    flare: [0.16, 0.3],
  },
  seen: { chest: 0, sleeve: 0, shaping: 0.4, leg: [0, 1.1], flare: [-1, 0.3] },
};
