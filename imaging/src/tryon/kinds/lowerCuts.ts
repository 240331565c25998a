import type { Kind } from '@almirah/core/catalogue';
import type { Length } from '@almirah/core/schemas';

import type { Range } from '../../maths/numbers';
import type { Build } from '../figure/builds';

import { hemsOf } from './labels';
import { type KindTable, lookUp } from './lookUp';

/** How trousers, shorts or a skirt are cut. */
interface LowerCut {
  /** The levels between which the hem falls, unless a length is stated. */
  hem: Range;
  /** Where it falls for a stated length, if not where other garments' do. */
  stated: Partial<Record<Length, Range>>;
  /** Centimetres above the figure's usual waistband. */
  rise: number;
  /** A photo's outline shows the back of the waistband. The front is lower by this share of its width. */
  frontDip: number;
  /** Centimetres that the seat and the legs stand off the body. */
  padding: number;
  /** A leg that narrows to less than this share of its width at the knee has a cuff. */
  cuffedBelow: number;
  /** How full its legs then are, as in `Room`. */
  cuffed: Range;
}

/** Its front lies almost level with its back. */
const ELASTIC = { frontDip: 0.025 };
const FLY_FRONT = { frontDip: 0.1 };

export const LOWER_CUTS: KindTable<LowerCut> = {
  usual: {
    hem: [165.5, 167],
    stated: {},
    rise: 0,
    frontDip: 0.08,
    padding: 0,
    cuffedBelow: 0.68,
    cuffed: [0.4, 0.7],
  },
  rows: {
    jeans: FLY_FRONT,
    joggers: { ...ELASTIC, cuffedBelow: 0.82, cuffed: [0.5, 0.7] },
    leggings: { ...ELASTIC, hem: [162, 164], rise: 1 },
    'wide-leg-trousers': { rise: 2 },
    jumpsuit: { cuffedBelow: 0 },
    'ski-suit': {
      hem: [171, 171],
      padding: 2,
      cuffedBelow: Infinity,
      cuffed: [0.8, 0.9],
    },
    shorts: {
      ...FLY_FRONT,
      hem: [96, 124],
      stated: { thigh: [96, 110], knee: [115, 128] },
    },
    'sports-shorts': ELASTIC,
    'swim-shorts': ELASTIC,
    'pyjama-shorts': ELASTIC,
    'pyjama-bottoms': ELASTIC,
    skirt: {
      frontDip: 0.035,
      hem: [101, 162],
      stated: { knee: [120, 130] },
      rise: 1,
    },
  },
};

/** The levels between which this piece's hem falls. */
export function lowerHemsOf(kind: Kind, length: Length | null): Range {
  const { hem, stated } = lookUp(LOWER_CUTS, kind);
  return (length && stated[length]) ?? hemsOf(length, hem);
}

/** Hips wider than this half-width take so many centimetres more length for each. */
const WIDE_HIPS = { above: 16, more: 0.4 };

export function extraFor({ hip }: Build): number {
  return WIDE_HIPS.more * (hip - WIDE_HIPS.above);
}
