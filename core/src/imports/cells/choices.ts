import { plainWords } from '../../basics/text';
import { kindById, kindsCalled, labelsInName, readKind } from '../../catalogue';
import {
  type Clothing,
  clothingSchema,
  type Condition,
  type Confidence,
  FABRICS,
  field,
  type Fit,
  type Formality,
  GARMENT_TYPES,
  type Length,
  OCCASIONS,
  type Season,
  type SheetField,
  type Sleeves,
  type Status,
  type Tier,
  type Warmth,
} from '../../schemas';

import { currencyOf } from './amounts';

type Reader<T> = (cell: string) => T | null | undefined;

/** Reads a cell by its whole wording, or else by its first words. */
function oneOf<T extends string>(wordings: Record<T, string>): Reader<T> {
  const meanings = new Map<string, T>();
  for (const meaning of Object.keys(wordings) as T[]) {
    for (const words of wordings[meaning].split(', '))
      meanings.set(words, meaning);
  }
  return cell => {
    const words = plainWords(cell);
    const [first = '', second] = words.split(' ');
    return (
      meanings.get(words) ??
      meanings.get(`${first} ${second}`) ??
      meanings.get(first)
    );
  };
}

const yesOrNo = oneOf({ yes: 'yes, y, true, 1, x, ✓', no: 'no, n, false, 0' });

export function readFlag(cell: string): boolean | undefined {
  const answer = yesOrNo(cell);
  return answer ? answer === 'yes' : undefined;
}

const confidence = oneOf<Confidence>({
  low: 'low',
  med: 'med, medium',
  high: 'high',
});

/** "work, not party". */
function readOccasions(cell: string): Clothing['occasions'] {
  const said: Clothing['occasions'] = {};
  for (const words of cell.split(/[,;/]/).map(plainWords)) {
    const occasion = OCCASIONS.find(one => one === words.replace(/^not /, ''));
    if (!occasion) return null;
    said[occasion] = occasion === words;
  }
  return said;
}

/** Readers for the fields that hold one of a fixed set of values. */
export const CHOICES = {
  id: (cell: string) => field.id.safeParse(cell).data,
  currency: (cell: string) => currencyOf(cell, ''),
  kindId: (cell: string) =>
    (kindById(cell) ?? kindsCalled(cell)?.find(kind => !kind.isGroup))?.id,
  estConfidence: confidence,
  resaleConfidence: confidence,
  replacementConfidence: confidence,
  tier: oneOf<Tier>({
    budget: 'budget',
    middle: 'middle, mid',
    premium: 'premium',
  }),
  status: oneOf<Status>({
    active: 'active, in use, owned, own, keep, kept, available',
    stored: 'stored, storage, in storage',
    lent: 'lent, loaned, on loan',
    for_sale: 'for sale, selling, to sell, sell, listed',
    sold: 'sold',
    donated: 'donated, given away',
    archived: 'archived, lost, disposed, discarded',
  }),
  condition: oneOf<Condition>({
    new: 'new, brand new, like new, as new, mint, near mint, unused, nwt',
    good: 'good, very good, excellent, great, used, working, fine',
    fair: 'fair, ok, okay, average, worn, acceptable',
    poor: 'poor, bad, damaged, broken, worn out',
  }),
  type: (cell: string) =>
    GARMENT_TYPES.find(type => type === cell) ?? readKind(cell)?.garment?.type,
  colour: (cell: string) => labelsInName(cell, null).colour,
  pattern: (cell: string) => labelsInName(cell, null).pattern,
  season: oneOf<Season>({
    all: 'all, any, year round',
    spring: 'spring',
    summer: 'summer, spring summer',
    autumn: 'autumn, fall',
    winter: 'winter, autumn winter, fall winter',
  }),
  formality: oneOf<Formality>({
    sporty: 'sporty, sport, sports, workout, gym, activewear, athletic',
    casual: 'casual, everyday',
    smart: 'smart, work, office, business',
    formal: 'formal, evening',
  }),
  sleeves: oneOf<Sleeves>({
    strapless: 'strapless',
    sleeveless: 'sleeveless',
    short: 'short, cap',
    'three-quarter': 'three quarter, 3 4',
    long: 'long, full',
  }),
  length: oneOf<Length>({
    waist: 'waist',
    hip: 'hip',
    thigh: 'thigh, mini',
    knee: 'knee',
    calf: 'calf, midi',
    ankle: 'ankle, maxi',
  }),
  fit: oneOf<Fit>({
    close: 'close, slim, skinny, fitted, tight',
    regular: 'regular, straight, classic',
    wide: 'wide, loose, relaxed, oversized, baggy',
  }),
  fabric: (cell: string) =>
    FABRICS.find(fabric => fabric === cell) ?? labelsInName(cell, null).fabric,
  warmth: oneOf<Warmth>({
    light: 'light, thin',
    medium: 'medium',
    warm: 'warm, heavy, thick',
  }),
  department: (cell: string) =>
    clothingSchema.shape.department.safeParse(plainWords(cell)).data,
  occasions: readOccasions,
} satisfies Partial<Record<SheetField, Reader<unknown>>>;

export function readChoice(field: SheetField, cell: string): unknown {
  const readers: Partial<Record<SheetField, Reader<unknown>>> = CHOICES;
  return readers[field]?.(cell) ?? undefined;
}
