import { partition, sortBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { formatCount, listWords } from '../../basics/text';
import { SLOT_PLURALS } from '../../catalogue';
import { isGarment, type Item } from '../../schemas';
import type { Context } from '../evidence';
import type {
  DateFilter,
  Field,
  Filter,
  NameFilter,
  PlaceFilter,
} from '../query';
import { inBox, inRoom, joined, type Optional, quoted } from '../wording';

import { plainName } from './names';
import { alternativesIn, isBar } from './select';
import { STATES } from './states';

const PLACES: Record<PlaceFilter['by'], (label: string) => string> = {
  room: inRoom,
  place: label => `kept at ${quoted(label)}`,
  box: inBox,
  borrower: label => `lent to ${label}`,
  list: label => `on ${quoted(label)}`,
  outfit: label => `in the outfit ${quoted(label)}`,
};

const EVENTS: Record<DateFilter['field'], string> = {
  bought: 'bought',
  added: 'added',
  lastUsed: 'last used',
  uses: 'used',
  upkeep: 'maintained',
  warranty: 'with a warranty ending',
  loan: 'due back',
  status: '',
};

const NOUNS: Partial<Record<Field, string>> = {
  book: 'book value',
  paid: 'price',
  resale: 'resale value',
  replacement: 'replacement cost',
  soldFor: 'sale price',
  upkeep: 'maintenance',
  ownership: 'cost of ownership',
  perUse: 'cost per use',
  bought: 'purchase date',
  loan: 'return date',
  where: 'room',
  make: 'brand',
  serial: 'serial number',
  notes: 'note',
  papers: 'receipt or other paper',
  photos: 'photo',
};

/** A thing's place is said first, and the day of a sale straight after "sold". */
const SAID_LAST: Filter['by'][] = ['having', 'amount', 'state', 'date'];

export function typedName({ terms }: NameFilter): string {
  return joined(terms.map(term => !term.ids && term.text)).replace(
    'tshirt',
    'T-shirt',
  );
}

function categoryOf({ terms }: NameFilter, { home }: Context): string {
  return joined(terms.map(it => home.categories[it.categoryId ?? '']?.name));
}

/** What a filter is called when it stands alone, as one side of a comparison. */
export function titleOf(filter: Filter, context: Context): string {
  if (filter.by === 'date') return filter.period.when;
  if ('label' in filter) return filter.label;
  if (filter.by !== 'name') return phraseOf(filter, context);
  return (
    (filter.terms.length === 1 && categoryOf(filter, context)) ||
    typedName(filter) ||
    'those'
  );
}

function phraseOf(filter: Filter, context: Context): string {
  const not = filter.isNegated && 'not';
  switch (filter.by) {
    case 'name':
      return joined([not && 'other than', titleOf(filter, context)]);
    case 'state':
      return joined([
        not,
        STATES[filter.state][0],
        filter.state === 'idle' && `for over ${context.home.idleDays} days`,
      ]);
    case 'date':
      return joined([not, EVENTS[filter.field], filter.period.when]);
    case 'having':
      if (!not && (filter.field === 'upkeep' || filter.field === 'bought'))
        return filter.isEither ? EVENTS[filter.field] : '';
      return `with ${not ? 'no' : 'a'} ${NOUNS[filter.field] ?? filter.field}`;
    case 'amount': {
      const { field, text } = filter;
      if (field === 'loss') return joined([not, 'down in value by', text]);
      if (field === 'life') return `whose expected life ends ${text}`;
      if (field === 'value') return joined([not, 'worth', text]);
      if (field === 'uses')
        return joined([not, 'used', text, / 1$/.test(text) ? 'time' : 'times']);
      return `${not ? 'without' : 'with'} a ${NOUNS[field] ?? field} of ${text}`;
    }
    default:
      return joined([not, PLACES[filter.by](filter.label)]);
  }
}

const brandCalled = (text: string, { everything }: Context): Optional =>
  uniq(everything.map(it => it.brand)).find(it => it && plainName(it) === text);

/** "black dresses", "pairs of jeans", "Sony items in Electronics". */
function nounOf(name: NameFilter, count: number, context: Context): string {
  const terms = name.terms.filter(term => !term.ids && !term.isLoose);
  const head = terms.filter(term => term.kinds?.length === 1).at(-1);
  const kind = head?.kinds?.[0];
  const before = terms
    .filter(
      term =>
        term !== head && !term.categoryId && !term.isClothes && !term.slot,
    )
    .map(({ text, traits, suits }) =>
      traits || suits ? text : (brandCalled(text, context) ?? quoted(text)),
    );
  const s = count === 1 ? '' : 's';

  let noun = terms.some(term => term.isClothes) ? `garment${s}` : `item${s}`;
  if (kind?.noun.endsWith('s') && kind.noun === kind.plural) {
    before.unshift(`${kind.garment ? 'pair' : 'set'}${s} of`);
    noun = kind.noun;
  } else if (kind) {
    noun = count === 1 ? kind.noun : kind.plural;
  }
  const slot = terms.find(term => term.slot)?.slot;
  const category = slot ? SLOT_PLURALS[slot] : categoryOf(name, context);
  return joined([
    ...before,
    noun,
    name.terms.find(term => term.label)?.label,
    category && `in ${category}`,
  ]);
}

const isName = (filter: Filter): filter is NameFilter =>
  filter.by === 'name' && !filter.isNegated;

/** "Those" as the filters that found them, unless the two sets would read as alternatives. */
function spelledOut(filters: readonly Filter[]): readonly Filter[] {
  const [[name, ...more], own] = partition(filters, isName);
  const origin = name?.terms.find(term => term.origin)?.origin;
  if (!name || !origin || more.length > 0) return filters;
  const [names, theirs] = partition(spelledOut(origin), isName);
  const added = own.filter(it => !theirs.some(other => isEqual(it, other)));
  const terms = [
    ...names.flatMap(it => it.terms),
    ...name.terms.filter(it => !it.ids),
  ];
  const [apart, mixed] = [[theirs, added], [[...theirs, ...added]]].map(
    sets => sets.flatMap(alternativesIn).length,
  );
  return names.length > 1 ||
    apart !== mixed ||
    terms.filter(it => it.kinds).length > 1
    ? filters
    : [{ by: 'name', terms }, ...theirs, ...added];
}

/** "Other than white or black", "with a photo and no receipt". */
function runTogether(phrases: string[]): string {
  return joined(
    phrases.map((phrase, at) => {
      const [opening] = /^(other than|not in|with) /.exec(phrase) ?? [];
      if (!opening || !phrases[at - 1]?.startsWith(opening)) return phrase;
      return phrase.replace(opening, opening === 'with ' ? 'and ' : 'or ');
    }),
  );
}

/** What was understood, as a phrase: "3 black dresses bought in 2026". */
export function describe(
  items: readonly Item[],
  filters: readonly Filter[],
  context: Context,
  count = items.length,
): string {
  const [names, rest] = partition(spelledOut(filters), isName);
  const [only] = names.length === 1 ? names : [];
  const others = sortBy<Filter>(rest, [it => SAID_LAST.indexOf(it.by)]);
  // "Bought in June or in July" says its verb once.
  const phrase = (it: Filter, at: number): string =>
    at > 0 && it.by === 'date' && !it.isEither
      ? it.period.when
      : phraseOf(it, context);
  const either = (each: Filter[]): string => listWords(each.map(phrase), 'or');
  const isWorn =
    only?.terms.some(term => term.isClothes || term.kinds?.[0]?.garment) ||
    (items.length > 0 && items.every(isGarment));
  const after = runTogether([
    ...alternativesIn(others).map(either),
    ...others.filter(isBar).map(it => phraseOf(it, context)),
  ]);
  return joined([
    count === 0 ? 'no' : formatCount(count),
    nounOf(only ?? { by: 'name', terms: [] }, count, context),
    names.length > 1 && `(${either(names)})`,
    isWorn ? after.replace(/\bused\b/g, 'worn') : after,
  ]);
}
