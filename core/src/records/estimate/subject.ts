import { type Day, dayNumber365 } from '../../basics/dates';
import { fold, wordsOf } from '../../basics/text';
import {
  type Brand,
  isA,
  type Kind,
  kindById,
  type KindId,
  kindOf,
  type Named,
  readBrand,
} from '../../catalogue';
import type { Category, CategoryKind, Item } from '../../schemas';

/** What may be known of a thing to value. An item will do. */
export type Thing = Named &
  Pick<Item, 'currency'> &
  Partial<
    Pick<
      Item,
      | 'condition'
      | 'quantity'
      | 'tier'
      | 'newAround'
      | 'purchaseDate'
      | 'purchasePriceMinor'
      | 'lifeYears'
    >
  >;

export type Filing = Pick<Category, 'name' | 'kind' | 'defaultLifeYears'>;

export type Particulars = Thing & { category?: Filing | null; today: Day };

/** A thing, with all that its name and dates say of it. */
export interface Subject extends Pick<Item, 'condition' | 'quantity'> {
  thing: Thing;
  category: Filing | null;
  today: Day;
  kind: Kind | null;
  brand: Brand | null;
  /** The folded words of its brand, name and model. */
  words: string[];
  /** Its age in years, where that is known. */
  age: number | null;
}

/** What stands for a thing of no known kind. */
const BROADEST: Partial<Record<CategoryKind, KindId>> = {
  electronics: 'electronics',
  furniture: 'furniture',
  clothing: 'clothing',
  collectibles: 'collectible',
  appliances: 'appliance',
  tools: 'tool',
  household: 'household-item',
};

function brandOf({ brand, name }: Thing, kind: Kind | null): Brand | null {
  return readBrand(brand || name, kind);
}

function pricedAs(thing: Thing, category: Filing | null): Kind | null {
  const kind = kindOf(thing, category);
  if (!kind) return kindById(BROADEST[category?.kind ?? 'other']);
  const isDesignerBag =
    isA(kind, 'bag') &&
    kind.id !== 'wallet' &&
    brandOf(thing, kind)?.tier === 'designer';
  return isDesignerBag ? kindById('designer-handbag') : kind;
}

/** An iPhone's number dates it: the 11 came out in September 2019. */
function launchOf(words: string[]): Day | null {
  const [, number] = /\biphone ?([4-9]|1\d)s?\b/.exec(words.join(' ')) ?? [];
  return number ? `${2008 + Number(number)}-09-20` : null;
}

export function yearsBetween(from: Day, to: Day): number {
  return Math.max(0, dayNumber365(to) - dayNumber365(from)) / 365;
}

export function subjectOf(
  thing: Thing,
  category: Filing | null,
  today: Day,
): Subject {
  const { condition = 'good', quantity = 1 } = thing;
  const kind = pricedAs(thing, category);
  const words = wordsOf(fold([thing.brand, thing.name, thing.model].join(' ')));
  const since =
    thing.purchaseDate ??
    thing.newAround ??
    launchOf(words) ??
    (condition === 'new' && today);
  return {
    thing,
    category,
    today,
    condition,
    quantity,
    kind,
    brand: brandOf(thing, kind),
    words,
    age: since ? yearsBetween(since, today) : null,
  };
}

const USUAL_AGE = 5;

/** With no date, a thing is taken to be five years old, or halfway through its life. */
export function likelyAge({ age, kind }: Subject): number {
  return age ?? Math.min(USUAL_AGE, (kind?.life || Infinity) / 2);
}
