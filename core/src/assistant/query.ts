import type { Day } from '../basics/dates';
import type { Kind, Traits } from '../catalogue';
import type { Slot } from '../schemas';
import type { Conditions } from '../wardrobe/stylist';

/** Their answers hold no records. */
const SMALL_TALK = ['help', 'thanks', 'command', 'unrecorded'] as const;

/** What is asked for. `things` is any question about fields of the records. */
export type Topic =
  | 'things'
  | 'overview'
  | 'trend'
  | 'reminders'
  | 'lists'
  | 'looks'
  | 'outfits'
  | 'calendar'
  | 'sell'
  | 'donate'
  | 'letGo'
  | 'keep'
  | 'store'
  | 'care'
  | 'repair'
  | 'replace'
  | 'insure'
  | 'buy'
  | 'save'
  | (typeof SMALL_TALK)[number];

export const isSmallTalk = (topic: Topic): boolean =>
  SMALL_TALK.some(it => it === topic);

export const DRESSING_TOPICS: Topic[] = ['looks', 'outfits', 'calendar'];

export type MoneyField =
  | 'value'
  | 'book'
  | 'paid'
  | 'resale'
  | 'replacement'
  | 'loss'
  | 'soldFor'
  | 'upkeep'
  | 'ownership'
  | 'perUse';

/** The day of `loan` is when it is due back; that of `status`, when it went. */
export type DayField =
  'bought' | 'added' | 'lastUsed' | 'warranty' | 'loan' | 'status';

/** The fields that things can be ranked by. */
export type Figure =
  MoneyField | DayField | 'uses' | 'quantity' | 'idle' | 'life' | 'condition';

export type Field =
  | Figure
  | 'where'
  | 'make'
  | 'serial'
  | 'barcode'
  | 'category'
  | 'labels'
  | 'notes'
  | 'story'
  | 'insurance'
  | 'papers'
  | 'photos'
  | 'laundry'
  | 'lists'
  | 'sentimental'
  | 'currency';

export type State =
  | 'active'
  | 'stored'
  | 'lent'
  | 'forSale'
  | 'sold'
  | 'donated'
  | 'archived'
  | 'gone'
  | 'late'
  | 'idle'
  | 'used'
  | 'inUse'
  | 'unused'
  | 'laundry'
  | 'clean'
  | 'packed'
  | 'unpacked'
  | 'covered'
  | 'expired'
  | 'insured'
  | 'mint'
  | 'good'
  | 'fair'
  | 'poor'
  | 'shabby'
  | 'sentimental'
  | 'lowValue'
  | 'gained'
  | 'pastLife'
  | 'foreign';

export type Dimension =
  | 'room'
  | 'category'
  | 'brand'
  | 'colour'
  | 'kind'
  | 'status'
  | 'condition'
  | 'box'
  | 'borrower'
  | 'month'
  | 'year';

export interface Period {
  from: Day;
  to: Day;
  /** "in 2026", "since 7 Jul 2026". */
  when: string;
  /** The very day that "a year ago" points at. */
  on?: Day;
  /** "On Mondays": only these days within it count. Monday is 0. */
  weekdays?: number[];
}

/** A word or phrase for things. A thing matches by its name, or in any of these senses. */
export interface Term {
  text: string;
  kinds?: Kind[];
  categoryId?: string;
  isClothes?: boolean;
  slot?: Slot;
  traits?: Partial<Traits>;
  suits?: Conditions;
  /** "Leather jacket" is also any jacket of leather. */
  parts?: Term[];
  /** What "it" or "those" stands for. */
  ids?: string[];
  /** How those are spoken of: by the filters that found them, or else by the label. */
  origin?: Filter[];
  label?: string;
  /** What a bare "how much?" or "the most" asks of them. */
  sum?: MoneyField;
  /** What a bare "when?" or "how long?" asks of them. */
  day?: Field;
  /** "My old phone": it narrows only if some name has the word. */
  isLoose?: boolean;
  /** Its kind is only likely, so things of that kind are near, and no match. */
  isGuess?: boolean;
}

export interface NameFilter {
  by: 'name';
  terms: Term[];
  /** It follows "my" or "the". */
  isDefinite?: boolean;
}

export interface PlaceFilter {
  by: 'room' | 'place' | 'box' | 'borrower' | 'list' | 'outfit';
  label: string;
  /** Ids, or the labels as stored. None means that the home has no such place. */
  keys: string[];
}

export interface AmountFilter {
  by: 'amount';
  field: Figure;
  /** Both inclusive. Money is in minor units of the owner's currency. */
  least: number;
  most: number;
  /** The bounds are ten-thousandths of the price paid. */
  isOfPrice?: boolean;
  /** "over $500". */
  text: string;
}

export interface DateFilter {
  by: 'date';
  field: DayField | 'uses' | 'upkeep';
  period: Period;
  /** "Older than 5 years" asks what is owned, and not what was ever bought. */
  isAge?: boolean;
}

export type Filter = {
  isNegated?: boolean;
  /** It is an alternative to a filter of another sort: "broken or over 8 years old". */
  isEither?: boolean;
} & (
  | NameFilter
  | PlaceFilter
  | AmountFilter
  | DateFilter
  | { by: 'state'; state: State }
  | { by: 'having'; field: Field }
);

/** In minor units. Any may be unsaid. */
export interface Saving {
  goal?: number;
  saved?: number;
  rate?: number;
  per: 'week' | 'month';
}

export interface Query {
  topic: Topic;
  /** Which things. Filters of one sort are alternatives, and each sort must hold. */
  filters: Filter[];
  /** What about them. */
  fields: Field[];
  /** Which end of the first figure is wanted. */
  order?: 'most' | 'least';
  limit?: number;
  /** "The third oldest": only the last within the limit is wanted. */
  isNth?: boolean;
  groupBy?: Dimension;
  /** `every` asks whether all the things pass, and `lacking` which groups have none. */
  tally?: 'count' | 'average' | 'share' | 'compare' | 'every' | 'lacking';
  /** A time that is no filter: the calendar's day, or a plan's end. */
  period?: Period;
  conditions?: Conditions;
  /** How often "something else" has been asked. */
  shuffles?: number;
  saving?: Saving;
  /** A repair's quote, what a sale should raise, or what a total is set against, in minor units. */
  sum?: number;
  isBroken?: boolean;
}
