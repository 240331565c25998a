import { minBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import { fold } from '../basics/text';
import { TIERS } from '../schemas';

import { type Trade, TRADES } from './brandNames';
import { isA, isKindId, type Kind } from './kind';
import { addPhrase, findPhrases, type PhraseBook, tokensOf } from './phrases';

const STANDINGS = [...TIERS, 'designer'] as const;

export interface Brand {
  name: string;
  tier: (typeof STANDINGS)[number];
  trade: Trade;
}

/** A brand after these made something else: "case for iPhone". */
const OTHER_THINGS = new Set(['for', 'fits', 'with', 'from', 'like']);
const IMITATIONS = new Set(['replica', 'fake', 'dupe', 'inspired', 'style']);
const NAMESAKES = [
  'coach jacket',
  'Tiffany blue',
  'Columbia University',
  'Taylor Swift',
];

const brandBook = once(() => {
  const book: PhraseBook<Brand> = {};
  for (const trade of TRADES) {
    for (const tier of STANDINGS) {
      for (const entry of trade[tier]?.split(', ') ?? []) {
        const spellings = entry.split('/');
        const brand = { name: spellings[0]!, tier, trade };
        for (const each of spellings) addPhrase(book, tokensOf(each), brand);
      }
    }
  }
  for (const phrase of NAMESAKES) addPhrase(book, tokensOf(phrase));
  return book;
});

function makes({ trade }: Brand, kind: Kind): boolean {
  return trade.makes.some(
    made => made === kind.category || (isKindId(made) && isA(kind, made)),
  );
}

/** The first known maker of this kind of thing that the text names. */
export function readBrand(text: string, kind: Kind | null): Brand | null {
  if (!kind) return null;
  const tokens = tokensOf(text);
  if (tokens.some(token => IMITATIONS.has(token))) return null;
  const end = tokens.findIndex(token => OTHER_THINGS.has(token));
  const own = end < 0 ? tokens : tokens.slice(0, end);
  for (const { meanings } of findPhrases(brandBook(), own)) {
    const makers = meanings.filter(brand => makes(brand, kind));
    const brand = minBy(makers, ({ trade }) => TRADES.indexOf(trade));
    // "Martin's guitar" says whose it is, and "iPhone case" what it fits.
    if (brand && !isOwner(brand, text) && !isA(kind, 'phone-case'))
      return brand;
  }
  return null;
}

function isOwner({ name }: Brand, text: string): boolean {
  return fold(text).includes(`${fold(name)}'s`);
}
