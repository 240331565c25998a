import { traitsOf } from '../../catalogue';
import { type Colour, FORMALITIES, type GarmentType } from '../../schemas';
import { oncePerPiece, type Piece, slotOf } from '../pieces';

import { warmthOf } from './suitability';
import { pairTaste, styleOf } from './taste/taste';

/** The model loves matching colours: unchecked, it dresses people all in navy. */
const MOST_PRAISE = 0.5;

/** What a pair loses for faults that the model, which sees only names, misses. */
const FAULTS = {
  /** For each step of formality past the first: joggers with heels. */
  mixedFormality: 0.8,
  /** Gym clothes with knitwear, a skirt or a dress. */
  mixedSportswear: 0.8,
  /** A wool coat with sandals. */
  mixedSeasons: 0.8,
  rivalPatterns: 0.8,
  /** A layer that will not fit over the top. Nothing outweighs this. */
  bulk: 5,
  /** Clothes in two different strong colours. */
  rivalColours: 0.35,
  /** Clothes that share a colour other than black, or are both denim. */
  uniform: 0.7,
};

const TOO_THICK_UNDER: Partial<Record<GarmentType, (GarmentType | null)[]>> = {
  cardigan: ['sweater', 'hoodie'],
  blazer: ['hoodie'],
};

const NOT_WITH_SPORTSWEAR: readonly (GarmentType | null)[] = [
  'sweater',
  'cardigan',
  'skirt',
  'dress',
  'jumpsuit',
  'scarf',
  'belt',
  'jewellery',
];

const NEUTRALS: readonly (Colour | null)[] = [
  'black',
  'white',
  'cream',
  'grey',
  'beige',
  'brown',
  'navy',
];

/** Blue denim goes with everything, so it counts among the neutrals. */
export function isNeutral(piece: Piece): boolean {
  const { type, colour } = traitsOf(piece);
  return NEUTRALS.includes(colour) || (type === 'jeans' && colour === 'blue');
}

const profileOf = oncePerPiece(piece => {
  const { colour, pattern, type, fabric, formality } = traitsOf(piece);
  const slot = slotOf(piece);
  return {
    type,
    style: styleOf(piece),
    tooThickUnder: type && TOO_THICK_UNDER[type],
    formality: FORMALITIES.indexOf(formality),
    warmth: type ? warmthOf(piece) : 0,
    colour: colour === 'black' ? null : colour,
    isBright: colour !== null && !isNeutral(piece),
    isPatterned: (pattern ?? 'solid') !== 'solid',
    isClothing: slot !== 'shoes' && slot !== 'accessory',
    isSporty: formality === 'sporty',
    shunsSportswear: NOT_WITH_SPORTSWEAR.includes(type),
    isDenim: fabric === 'denim',
  };
});

/** How well two pieces go together, whoever wears them. Zero is ordinary. */
export function harmony(one: Piece, other: Piece): number {
  const first = profileOf(one);
  const second = profileOf(other);
  const taste = pairTaste(first.style, second.style);
  let score = taste > 0 ? MOST_PRAISE * Math.tanh(taste / MOST_PRAISE) : taste;

  const steps = Math.abs(first.formality - second.formality);
  if (steps > 1) score -= FAULTS.mixedFormality * (steps - 1);
  if (
    first.isSporty !== second.isSporty &&
    (first.isSporty ? second : first).shunsSportswear
  ) {
    score -= FAULTS.mixedSportswear;
  }
  if (first.warmth * second.warmth < 0) score -= FAULTS.mixedSeasons;
  if (first.isPatterned && second.isPatterned) score -= FAULTS.rivalPatterns;
  if (first.isClothing && second.isClothing) {
    if (
      first.tooThickUnder?.includes(second.type) ||
      second.tooThickUnder?.includes(first.type)
    ) {
      score -= FAULTS.bulk;
    }
    const isOneColour = first.colour !== null && first.colour === second.colour;
    if (isOneColour || (first.isDenim && second.isDenim)) {
      score -= FAULTS.uniform;
    } else if (first.isBright && second.isBright) {
      score -= FAULTS.rivalColours;
    }
  }
  return score;
}
