import { maxBy, uniq } from 'es-toolkit/array';

import { kindsCalled } from '../../../catalogue';
import type { Context } from '../../evidence';
import type { PlaceFilter, Term } from '../../query';

import { type Cue, cueBook, SKIPPED } from './cues';
import { dressingBook } from './dressing';
import {
  ARTICLES,
  DEFINITE,
  FILLER,
  fillerPhrases,
  PEOPLE,
  PREPOSITIONS,
} from './filler';
import type { HomeWords } from './homeWords';
import { correctionsFor } from './respell';
import { BREAK, splitWords } from './split';
import { CLOTHES, termFor } from './terms';
import { type Time, timeAt } from './times';

/** What a word or phrase means. Filler has none of these. */
interface Meaning {
  cue?: Cue;
  term?: Term;
  filter?: PlaceFilter;
  time?: Time;
  number?: number;
  isUnknown?: boolean;
}

export interface Tag extends Meaning {
  text: string;
  /** The words on either side, and the nearest before it that is no article. */
  before: string;
  after: string;
  lead: string;
  /** As it was typed, where that was corrected. */
  typed?: string;
  /** The words that it was worked out from: "the same room as my TV". */
  standsFor?: Tag[];
}

/** A place in a question: the words from there to the end of the clause. */
interface Spot extends Pick<Tag, 'before' | 'lead'> {
  words: string[];
  /** The tags so far. */
  earlier: Tag[];
  home: HomeWords;
  context: Context;
}

/** It has a text where words were skipped: "chucking it down" is "chucking down". */
type Match = Meaning & { length: number; text?: string };
type Matcher = (spot: Spot) => Match | null;

const LONGEST_PHRASE = 7;
const LONGEST_TERM = 4;
const NUMBER = /^\$?\d+(\.\d+)?$/;
const PLACING = /^(in|inside|on|under|at|behind)$/;
/** After these, "on the desk" is a place. After "spent" it is a thing. */
const BEFORE_A_PLACE =
  /^(|is|are|what|and|about|else|keep|kept|have|got|put|stuff|items|\w*things?)$/;

/** The longest run of words that means something, with or without those that are skipped. */
function longestPhrase(
  words: string[],
  meaningOf: (phrase: string) => Omit<Match, 'length'> | false | undefined,
): Match | null {
  let match: Match | null = null;
  let phrase = '';
  words.slice(0, LONGEST_PHRASE).forEach((word, at) => {
    const longer = at === 0 ? word : `${phrase} ${word}`;
    const meaning = meaningOf(longer);
    if (meaning) match = { ...meaning, length: at + 1 };
    if (at === 0 || !SKIPPED.has(word)) phrase = longer;
  });
  return match;
}

/** "My black top" and "my records" are things, though the words have other uses. */
function isThingHere({ words, before, lead, earlier, home }: Spot): boolean {
  const [word = '', next = ''] = words;
  if (NUMBER.test(next) || /^(things?|items?|of|most)$/.test(next))
    return false;
  if (earlier.at(-1)?.term?.traits) return Boolean(kindsCalled(word)?.length);
  if (word === 'top')
    return (
      /^(what|which|a)$/.test(before) ||
      (!next && /^(worn|wear|expensive|\w+est|favou?rite)$/.test(lead))
    );
  return (
    (DEFINITE.has(before) || before === 'many') &&
    FILLER.has(word) &&
    home.inName([word, '|'])
  );
}

const time: Matcher = ({ words, lead, home, context }) => {
  const text = words.slice(0, 2 * LONGEST_PHRASE).join(' ');
  const found = timeAt(text, context.home.today, context.locale);
  if (!found) return null;
  const { length } = found.text.split(' ');
  const isAmount = NUMBER.test(found.text) && /^(save|over|under)$/.test(lead);
  const edge = words.slice(length - 1, length + 1);
  const runsIntoName =
    edge.length > 1 && (home.inName(edge) || home.filters.has(edge.join(' ')));
  return isAmount || runsIntoName ? null : { time: found, length };
};

/** "Or more" is a limit only where it closes a number. */
const isLimit = ({ earlier, words }: Spot): boolean =>
  earlier.slice(-2).some(tag => tag.number) &&
  !/\d|^(warr|than)/.test(words[2] ?? '');

const cue: Matcher = spot => {
  const match = longestPhrase(spot.words, phrase => {
    const found = cueBook().get(phrase);
    if (/^(and|or) (more|less|over|under)$/.test(phrase) && !isLimit(spot))
      return false;
    return found ? { cue: found } : fillerPhrases().has(phrase) && {};
  });
  return match?.length === 1 && isThingHere(spot) ? null : match;
};

const filter: Matcher = ({ words, lead, home, context }) =>
  longestPhrase(words, phrase => {
    const key = phrase.replace(/^box (number|no) /, 'box ');
    const found = home.filters.get(key);
    if (found) return { filter: found };
    if (lead === 'in' && /^(a|any) box$/.test(key) && context.boxes.size > 0)
      return {
        filter: {
          by: 'box',
          label: 'a box',
          keys: uniq([...context.boxes.values()]),
        },
      };
    return (
      /^box (\d+|[b-h])$/.test(key) && {
        filter: { by: 'box', label: key, keys: [] },
      }
    );
  });

const place: Matcher = ({ words, before, lead, earlier, home }) => {
  const preposition = earlier.filter(tag => tag.text === lead).at(-1);
  const isPlaced =
    earlier.at(-1)?.filter?.by === 'room' ||
    (PLACING.test(lead) &&
      (lead !== 'on' || BEFORE_A_PLACE.test(preposition?.before ?? '')));
  return longestPhrase(words, phrase => {
    const found = home.places.get(phrase);
    if (!found || (CLOTHES.test(phrase) && before !== 'the')) return false;
    const parts = phrase.split(' ');
    const isOnlyPlace = parts.length > 1 && !home.inName(parts);
    return (isPlaced || isOnlyPlace) && { filter: found };
  });
};

const number: Matcher = ({ words: [word = ''] }) =>
  NUMBER.test(word)
    ? { number: Number(word.replace('$', '')), length: 1 }
    : null;

const filler: Matcher = spot => {
  const [word = '', next = ''] = spot.words;
  // "Mum's ring" is not just any ring.
  if (
    PEOPLE.has(word) &&
    termFor([next], spot.home)?.kinds &&
    !FILLER.has(next)
  )
    return { term: { text: word }, length: 1 };
  // Nothing records whose things are.
  if (
    PEOPLE.has(word) &&
    (/^(things|stuff|items)$/.test(next) || CLOTHES.test(next))
  )
    return { isUnknown: true, length: 1 };
  return FILLER.has(word) && !isThingHere(spot) ? { length: 1 } : null;
};

const term: Matcher = ({ words, lead, home }) => {
  // "In the kitchen cupboard" is a room and a place, and no piece of furniture.
  if (
    PLACING.test(lead) &&
    home.filters.has(words[0]!) &&
    home.places.has(words[1] ?? '')
  )
    return null;
  for (
    let length = Math.min(LONGEST_TERM, words.length);
    length > 0;
    length--
  ) {
    const found = termFor(words.slice(0, length), home);
    if (found) return { term: found, length };
  }
  return null;
};

const day: Matcher = ({ words }) =>
  longestPhrase(words, text => dressingBook().has(text) && { text });

/** The longest match wins, and among equals the first. */
const MATCHERS = [time, cue, filter, place, number, filler, term, day];

/** How many words in a row are from one thing's name: "kitchen radio", "watering can". */
function nameLength({ words, home }: Spot): number {
  const isGlue = (word: string): boolean =>
    ARTICLES.has(word) || PREPOSITIONS.has(word) || word === 'and';
  if (isGlue(words[0]!)) return 0;
  let length = 1;
  while (length < words.length && home.inName(words.slice(0, length + 1)))
    length++;
  while (isGlue(words[length - 1]!)) length--;
  const isTelling = words
    .slice(0, length)
    .some(word => !FILLER.has(word) && !cueBook().has(word));
  return isTelling ? length : 0;
}

/** A question as a row of meanings, with a tag for each break between clauses. */
export function tagsOf(
  question: string,
  home: HomeWords,
  context: Context,
  guesses?: ReadonlyMap<string, string>,
): Tag[] {
  const typed = splitWords(question, context.locale);
  const corrections = correctionsFor(typed, home);
  const all = typed.map(
    word => corrections.get(word) ?? guesses?.get(word) ?? word,
  );
  const tags: Tag[] = [];
  let nameEnd = 0;
  let lead = '';

  for (let at = 0; at < all.length;) {
    const clauseEnd = [...all, BREAK].indexOf(BREAK, at);
    const words = all.slice(at, at < nameEnd ? nameEnd : clauseEnd);
    const before = all[at - 1]?.replace(BREAK, '') ?? '';
    const spot = { words, before, lead, earlier: tags, home, context };

    let match: Match = { length: 1 };
    if (at < nameEnd) {
      match = term(spot) ?? { term: { text: words[0]! }, length: 1 };
      // Within a name, "tool" or "wardrobe" is only a word.
      if (match.term?.categoryId || match.term?.isClothes)
        match.term = { text: match.term.text };
    } else if (words.length > 0) {
      const matches = MATCHERS.flatMap(matcher => matcher(spot) ?? []);
      match = maxBy(matches, it => it.length) ?? { isUnknown: true, length: 1 };
      const named = nameLength(spot);
      if (named > match.length) {
        nameEnd = at + named;
        continue;
      }
    }

    const { length, ...meaning } = match;
    const own = all.slice(at, at + length);
    const asTyped = typed.slice(at, at + length).join(' ');
    const text = own.join(' ');
    at += length;
    tags.push({
      text,
      ...meaning,
      before,
      lead,
      after: all[at]?.replace(BREAK, '') ?? '',
      ...(asTyped !== text && { typed: asTyped }),
    });
    lead = own.filter(word => !ARTICLES.has(word)).at(-1) ?? lead;
  }
  return tags;
}
