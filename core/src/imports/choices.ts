import { plainWords } from '../basics/text';
import { labelsInName, readKind } from '../catalogue';
import {
  type Condition,
  field,
  type Formality,
  type Season,
  type SheetField,
  type Status,
} from '../schemas';

import { currencyOf } from './amounts';

type Reader<T> = (cell: string) => T | null | undefined;

/** Reads a cell by its whole wording, or else by its first word. */
function oneOf<T extends string>(wordings: Record<T, string>): Reader<T> {
  const meanings = new Map<string, T>();
  for (const meaning of Object.keys(wordings) as T[]) {
    for (const words of wordings[meaning].split(', '))
      meanings.set(words, meaning);
  }
  return cell => {
    const words = plainWords(cell);
    return meanings.get(words) ?? meanings.get(words.split(' ')[0] ?? '');
  };
}

const yesOrNo = oneOf({ yes: 'yes, y, true, 1, x, ✓', no: 'no, n, false, 0' });

export function readFlag(cell: string): boolean | undefined {
  const answer = yesOrNo(cell);
  return answer ? answer === 'yes' : undefined;
}

/** Readers for the fields that hold one of a fixed set of values. */
export const CHOICES = {
  id: (cell: string) => field.id.safeParse(cell).data,
  currency: (cell: string) => currencyOf(cell, ''),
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
    new: 'new, brand new, like new, as new, mint, unused',
    good: 'good, very good, excellent, great, used, working',
    fair: 'fair, ok, okay, average, worn, acceptable',
    poor: 'poor, bad, damaged, broken, worn out',
  }),
  type: (cell: string) => readKind(cell)?.garment?.type,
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
} satisfies Partial<Record<SheetField, Reader<string>>>;

export function readChoice(
  field: SheetField,
  cell: string,
): string | undefined {
  const readers: Partial<Record<SheetField, Reader<string>>> = CHOICES;
  return readers[field]?.(cell) ?? undefined;
}
