import { memoize } from 'es-toolkit/function';

import { fold, wordsOf } from '../../basics/text';
import { isA, type Kind, kindOf, type Traits, traitsOf } from '../../catalogue';
import { isGarment, type Item } from '../../schemas';
import { slotOf } from '../../wardrobe/pieces';
import { suits } from '../../wardrobe/stylist';
import type { Context } from '../evidence';
import type { NameFilter, Term } from '../query';

type Test = (item: Item) => boolean;

const PUNCTUATED = /[^a-z\d ]/;

/** Words in names that the catalogue does not cover, and that stand for each other. */
const ALIKE = [
  'grandma grandmother gran granny nan nana',
  'grandpa grandfather grandad granddad',
  'mum mom mother',
  'dad father',
  '2 two',
  '3 three',
  '4 four',
].map(words => words.split(' '));

/** Folded, with no possessive, and with a T-shirt kept apart from shirts. */
export function plainName(text: string): string {
  const folded = fold(text)
    .replace(/\bt(ee)?[- ]shirt/g, 'tshirt')
    .replace(/\bps ?(\d)/, 'playstation $1');
  return PUNCTUATED.test(folded)
    ? wordsOf(folded.replace(/'s\b/g, '').replace(/&/g, ' and ')).join(' ')
    : folded;
}

const names = new WeakMap<Item, string>();

/** " name | brand model ", so that whole words and a name's end can be found. */
export function nameOf(item: Item): string {
  let text = names.get(item);
  if (!text) {
    const make = plainName(`${item.brand ?? ''} ${item.model ?? ''}`);
    names.set(item, (text = ` ${plainName(item.name)} | ${make} `));
  }
  return text;
}

/** How a name might spell a typed word: singular or plural, "Mum" or "Mom". */
export function formsOf(word: string): string[] {
  const singulars =
    word.length > 2
      ? [
          word.replace(/([^s])s$/, '$1'),
          word.replace(/(s|x|ch|sh)es$/, '$1'),
          word.replace(/ies$/, 'y'),
        ]
      : [word];
  const alike = ALIKE.find(words => words.includes(singulars[0]!)) ?? [];
  const plurals =
    word.length > 2 ? [`${word}s`, word.replace(/y$/, 'ies')] : [];
  return [...new Set([word, ...singulars, ...plurals, ...alike])];
}

function hasWords(text: string, end = ' '): Test {
  const wanted = text
    .split(' ')
    .map(word => formsOf(word).map(form => ` ${form}${end}`));
  return item => {
    const name = nameOf(item);
    return wanted.every(forms => forms.some(form => name.includes(form)));
  };
}

export function kindIn({ home }: Context, item: Item): Kind | null {
  return kindOf(item, home.categories[item.categoryId]);
}

function isOfKind(kinds: Kind[], context: Context): Test {
  const isMeant = memoize((kind: Kind | null) =>
    kinds.some(({ id }) => isA(kind, id)),
  );
  return item => isMeant(kindIn(context, item));
}

function hasTrait(wanted: Partial<Traits>): Test {
  const labels = Object.keys(wanted) as (keyof Traits)[];
  return item =>
    isGarment(item) &&
    labels.some(label => traitsOf(item)[label] === wanted[label]);
}

function testOf(term: Term, context: Context): Test {
  const { ids, categoryId, slot, kinds, traits, parts } = term;
  // These are the screens' own sets, which no word in a name adds to.
  if (ids) {
    const meant = new Set(ids);
    return item => meant.has(item.id);
  }
  if (term.isClothes) return isGarment;
  if (categoryId) return item => item.categoryId === categoryId;
  if (slot) return item => isGarment(item) && slotOf(item) === slot;

  const senses = [hasWords(term.text)];
  if (kinds && !term.isGuess) senses.push(isOfKind(kinds, context));
  if (traits) senses.push(hasTrait(traits));
  if (term.suits)
    senses.push(item => isGarment(item) && suits(item, term.suits!));
  if (parts) {
    const tests = parts.map(part => testOf(part, context));
    senses.push(item => tests.every(test => test(item)));
  }
  return item => senses.some(test => test(item));
}

export function withTerm(
  items: readonly Item[],
  term: Term,
  context: Context,
): Item[] {
  return items.filter(testOf(term, context));
}

/** "My TV" does not mean the TV stand. */
function being(items: Item[], noun: Term, context: Context): Item[] {
  const last = noun.parts?.at(-1) ?? noun;
  const kinds = [...(noun.kinds ?? []), ...(last.kinds ?? [])];
  if (kinds.length === 0) return items;
  const isKind = isOfKind(kinds, context);
  const endsName = hasWords(last.text, ' |');
  // Beside a washing machine, "my washer" is not the pressure washer.
  const sure = items.find(isKind);
  const isAkin = (item: Item): boolean =>
    !sure ||
    kindIn(context, item)?.category === kindIn(context, sure)?.category;
  const meant = items.filter(
    item =>
      isKind(item) ||
      !kindIn(context, item) ||
      (endsName(item) && isAkin(item)),
  );
  // The closet tells jeans from trousers, though boots are still shoes.
  const type = kinds[0]?.isGroup ? null : kinds[0]?.garment?.type;
  if (!type || type === 'shoes') return meant;
  const ofType = meant.filter(
    item => traitsOf(item).type === type || endsName(item),
  );
  return ofType.length > 0 ? ofType : meant;
}

/** Narrows by each term that leaves something. */
function narrowed(items: Item[], terms: Term[], context: Context): Item[] {
  return terms.reduce((left, term) => {
    const fewer = withTerm(left, term, context);
    return fewer.length > 0 ? fewer : left;
  }, items);
}

/** The things that a phrase names, whether or not they are still owned. */
export function itemsCalled(
  { terms, isDefinite }: NameFilter,
  context: Context,
): Item[] {
  const firm = terms.filter(term => !term.isLoose);
  const noun = firm.at(-1);
  const found = firm.reduce(
    (left, term) => withTerm(left, term, context),
    [...context.everything],
  );
  const items = narrowed(
    noun ? being(found, noun, context) : found,
    terms.filter(term => term.isLoose),
    context,
  );

  const typed = terms.map(term => term.text).join(' ');
  if (!isDefinite || /^\w+s$/.test(typed)) return items;
  const exact = items.filter(item => nameOf(item).startsWith(` ${typed} |`));
  return exact.length > 0 ? exact : items;
}

/** For a phrase that names nothing: the things that answer to its noun. */
export function nearestTo({ terms }: NameFilter, context: Context): Item[] {
  const words = terms.flatMap(term => term.parts ?? term);
  const nouns = terms
    .flatMap(term => term.parts?.filter(part => part.kinds).slice(-1) ?? term)
    .filter(term => !term.isLoose && !term.traits && !term.suits)
    .filter(term => !term.isClothes && !term.categoryId && !term.ids);
  const { text = '', kinds = [] } = terms.filter(it => it.kinds).at(-1) ?? {};
  const broader = kinds.flatMap(kind =>
    kind.broader && !kind.broader.isGroup ? kind.broader : [],
  );
  const tries = text
    ? [
        { text, kinds },
        { text, kinds: broader },
      ]
    : [];
  for (const noun of [...tries, ...nouns.reverse()]) {
    const found = withTerm(context.everything, noun, context);
    if (found.length > 0) return narrowed(found, words, context);
  }
  return [];
}
