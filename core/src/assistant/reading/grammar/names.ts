import { uniqBy } from 'es-toolkit/array';

import type { Filter, NameFilter, PlaceFilter, Term, Topic } from '../../query';
import { ARTICLES, AUXILIARIES, DEFINITE, PREPOSITIONS } from '../words/filler';
import { BREAK } from '../words/split';
import type { Tag } from '../words/tags';

import { isCue, isNoun, type Sentence } from './sentence';

type Phrase = Tag[];

/** Runs of words for things. A strange word before one is taken to describe it. */
function phrasesOf(s: Sentence): Phrase[] {
  // Only clothes suit an occasion, so beside a drill "work" and "trip" say something else.
  const nouns = s.tags.filter(isNoun);
  const isAside = ({ term, after }: Tag): boolean =>
    Boolean(term?.suits) &&
    nouns.length > 0 &&
    nouns.every(
      it =>
        it.term?.kinds?.every(kind => !kind.garment) &&
        !it.text.startsWith(after || '|'),
    );
  const phrases: Phrase[] = [];
  const left = new Set(s.left());
  s.tags.forEach((tag, at) => {
    if (!left.has(tag) || !(tag.term || tag.isUnknown)) return;
    if (isAside(tag))
      return s.take(
        PREPOSITIONS.has(tag.lead) || s.has('howLong') ? tag : undefined,
      );
    const open = phrases.at(-1);
    const last = s.tags[at - 1];
    const joins =
      open?.at(-1) === last && !(tag.isUnknown && last && isNoun(last));
    if (open && joins) open.push(tag);
    else phrases.push([tag]);
  });
  return phrases;
}

/** Whether words that nothing knows stand where a thing's name would. */
function standsAsName([first]: Phrase, s: Sentence, topic: Topic): boolean {
  const { text, before, lead } = first!;
  if (/^\w{4,}ed$/.test(text) && AUXILIARIES.has(before)) return false;
  if (before === 'my' || before === 'our')
    return !s.hasNoun || !PREPOSITIONS.has(lead);
  if (s.hasNoun) return lead === 'and' || lead === 'or';
  if (s.has('things', 'thing', 'all')) return false;
  if (topic !== 'things')
    return ARTICLES.has(before) && !PREPOSITIONS.has(lead);
  if (s.has('where', 'have', 'howMany'))
    return !PREPOSITIONS.has(lead) && before !== 'i';
  return s.has('spend') ? lead === 'on' : before === 'the' && s.asksMoney;
}

function isAlternative(s: Sentence, earlier: Phrase, later: Phrase): boolean {
  const [from, to] = [earlier.at(-1)!, later[0]!].map(tag =>
    s.tags.indexOf(tag),
  );
  const between = s.tags.slice(from! + 1, to);
  return (
    between.some(
      tag => isCue(tag, 'and', 'than', 'compare') || tag.text === BREAK,
    ) ||
    (s.says('same') && between.some(({ text }) => text === 'as')) ||
    (s.has('compare') &&
      between.some(({ text }) => text === 'to' || text === 'with'))
  );
}

/** "Black or navy trousers" says "trousers" of both. */
function withSharedNoun(phrases: Phrase[]): Phrase[] {
  const nouns =
    phrases.find(phrase => phrase.some(isNoun))?.filter(isNoun) ?? [];
  return phrases.map(phrase =>
    phrase.some(tag => isNoun(tag) || tag.isUnknown)
      ? phrase
      : [...phrase, ...nouns],
  );
}

/** In "dining table and chairs" they are the dining chairs, if there are any. */
function withSharedModifier(phrase: Phrase, at: number, all: Phrase[]): Phrase {
  const [noun, ...more] = phrase;
  if (more.length > 0 || noun!.before !== 'and' || !noun!.term?.kinds)
    return phrase;
  const modifiers = (all[at - 1] ?? [])
    .flatMap(({ term }) => term?.parts ?? term ?? [])
    .slice(0, -1)
    .map(term => ({ ...noun!, term: { ...term, isLoose: true } }));
  return [...modifiers, ...phrase];
}

/** "Which shoes are black?" names one set of things. "Shoes and hats" names two. */
export function readNames(s: Sentence, topic: Topic): Filter[] {
  const sets: { tags: Phrase; last: Phrase; isNegated: boolean }[] = [];
  for (const phrase of phrasesOf(s)) {
    // "Party dresses" are things, but what was spent on a party is not on record.
    const isOccasion =
      phrase.every(tag => tag.term?.suits) &&
      !s.hasNoun &&
      !s.has('things', 'have', 'wear');
    const isName = phrase.some(isNoun) || phrase.every(tag => tag.term);
    if (isOccasion) continue;
    if (!isName && !standsAsName(phrase, s, topic)) continue;
    s.take(...phrase);
    const isNegated = s.takeDenial(...phrase);
    const open = sets.at(-1);
    if (
      open?.isNegated === false &&
      !isNegated &&
      topic !== 'looks' &&
      !isAlternative(s, open.last, phrase)
    ) {
      // The first phrase has the noun: "a case for my laptop".
      open.tags.unshift(...phrase);
      open.last = phrase;
    } else {
      sets.push({ tags: [...phrase], last: phrase, isNegated });
    }
  }

  // "Which jeans, blue or black?" has two sides and not three.
  if (
    sets.length > 2 &&
    s.says(BREAK) &&
    (sets[0]!.last[0]!.before === 'which'
      ? s.says('or')
      : sets.every(({ tags }, at) => tags.some(isNoun) === (at === 0)))
  ) {
    const nouns = sets.shift()!.tags;
    for (const { tags } of sets) if (!tags.some(isNoun)) tags.push(...nouns);
  }

  const filterOf = (tags: Phrase): NameFilter => ({
    by: 'name',
    terms: uniqBy(
      tags.map(({ term, text }): Term => term ?? { text }),
      term => term.ids ?? term.categoryId ?? term.text,
    ),
    isDefinite: DEFINITE.has(tags[0]!.before),
  });
  const [wanted = [], barred = []] = [false, true].map(isNegated =>
    sets.filter(set => set.isNegated === isNegated).map(set => set.tags),
  );
  return [
    ...(topic === 'looks'
      ? wanted
      : withSharedNoun(wanted).map(withSharedModifier)
    ).map(filterOf),
    ...barred.map(tags => ({ ...filterOf(tags), isNegated: true })),
  ];
}

function saidOf(
  filter: PlaceFilter,
  isNegated: boolean,
  s: Sentence,
): Filter[] {
  if (filter.by !== 'borrower' || !isNegated) return [{ ...filter, isNegated }];
  // "What has Sam not given back?" denies the return.
  if (s.has('back')) return [filter];
  const lent: Filter[] = s.has('lend') ? [{ by: 'state', state: 'lent' }] : [];
  return [...lent, { ...filter, isNegated }];
}

/** "What is under the bed?" is not about the bed. */
function isContainer(tag: Tag, s: Sentence): boolean {
  return (
    Boolean(tag.term?.kinds) &&
    /^(in|inside|under|behind)$/.test(tag.lead) &&
    DEFINITE.has(tag.before) &&
    s.after(tag).length === 0 &&
    s
      .before(tag)
      .every(it => isCue(it, 'what', 'things', 'under', 'have', 'keep'))
  );
}

/** Rooms, boxes and the like. A strange name where a borrower's would be is one too. */
export function readPlaces(s: Sentence): Filter[] {
  return s.left().flatMap((tag): Filter[] => {
    const { filter, text, before, after } = tag;
    if (filter) return saidOf(filter, s.takeDenial(tag), s);
    if (isContainer(tag, s)) {
      s.take(tag);
      return [{ by: 'place', label: `${tag.lead} the ${text}`, keys: [] }];
    }
    const isBorrower = s.has('lend')
      ? /^(to|did|has|lend|lent)$/.test(before)
      : s.has('what') &&
        /^(does|has)$/.test(before) &&
        /^(have|got)$/.test(after);
    if (!tag.isUnknown || !isBorrower) return [];
    s.take(tag);
    return [{ by: 'borrower', label: text, keys: [] }];
  });
}
