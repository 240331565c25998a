/** The suggested questions. Each is understood by its words, like any other. */
export const CHIPS = [
  'Underused items',
  'Resale opportunities',
  'Replacement priorities',
  'High-value items',
  'Plan a purchase',
] as const;

/** In order: "where should I store it" is about storage, not whereabouts. */
const PHRASES = {
  // These share words with a topic below, whose answer would mislead.
  beyond:
    'cheapest|least (valuable|expensive)|worth( the)? least|depreciat\\w+|los[et]\\w*( the)?( most)? value|per (wear|use)|(which|what) (room|category|box) (has|holds|is worth)|where did (i|we) (buy|get)|(out of|no|without|without a|not under|expired) warrant\\w+',
  outfit:
    '(should|shall|can|could) i wear|what to wear|do i wear (today|tonight|tomorrow|to)|an outfit',
  sold: '(have|ve|did)( i| we)? sold|(i|we) sold|did (i|we) sell|sold (items|things)',
  donated:
    '(have|ve|i|we|my|was|been) donated|donated (items|things)|did (i|we) (donate|give away)|(gave|given) away',
  letGo: 'sell (or|and) donate|donate (or|and) sell|get rid|declutter\\w*',
  storage:
    '((where|how) (should|can|to)|how do)( i| we)? (store|keep)|(put|go) in(to)? storage|storage (tips?|advice|ideas|suggestions)',
  lent: 'lent|lend|loaned|on loan|borrowed|who has',
  where:
    'wheres|where (can|could|do) i find|where(?! (can|could|should|to) )|(which|what) (room|box)|locate',
  warranty: 'warrant(y|ies)|guarantees?',
  insurance:
    '(un)?insur\\w+|proof|claim|replace (everything|it all)|(missing|without|no)( a)? (serials?( numbers?)?|photos?|receipts?)',
  listed: 'for sale',
  stored: '(is|s|are|have) (in storage|stored)',
  donate: 'donat\\w+|give away|charity|low value',
  resale: 'resale|resell|sell|selling|get for',
  plan: 'plan|planning|budget|set aside|sav(e|ing)(?! space)|afford|(to|should i|should we) buy|buying',
  replace: 'replac\\w+|(wears?|wearing|worn) out|upgrad\\w+',
  maintenance: 'maint\\w+|repair\\w*|fix\\w*|servic\\w+|care|look after|clean',
  lastUsed: 'last (use|used|wear|wore|worn)|how (often|many times)',
  underused:
    'under ?used|unused|unworn|idle|neglected|(gathering|collecting) dust|(not|never|rarely|seldom|hardly( ever)?|least|\\w+n t)( i| we| been)? (use|used|using|wear|wearing|worn)|(use|wear)( the)? least',
  mostUsed:
    '(most|frequently|often) (used|worn)|(use|wear)( the)? most|favou?rites?',
  highValue: 'high(est)? value|valuables?|expensive|priciest|worth( the)? most',
  storing: 'stor(e|ed|ing|age)|put away|free up|(make|more|save) space',
  verdict: 'keep|keeping|do with',
  spending: 'spend|spent|spending|paid|pay|costs?|price|bought|buy|how old',
  worth: 'worth|values?|valued|total|how much|summary|summari[sz]e|overview',
  count: 'how many|count|list|show|find|own|have|(is|s|are) in',
};

export type Topic = keyof typeof PHRASES;

const PATTERNS = Object.entries(PHRASES).map(([topic, phrases]) => ({
  topic: topic as Topic,
  pattern: new RegExp(`(^| )(${phrases})(?= |$)`, 'g'),
}));

/** Words that shape a question without naming what it is about. */
const FILLER = new Set(
  `a about again all altogether am an and any anything approximately are as
  assets at be been belongings by can collection combined cost could current
  currently d did do does each end ends entire everything exactly expire
  expires first for from get give going got had has have help home house how i
  if in inventory is it item items its keep kept leave left like ll located m
  many me money most much my need needs net next now of on opportunities or
  our out overall own pair pairs please possessions priorities priority
  purchase put r re right room roughly s should so some soon still store
  stored stuff tell that the their them there these they thing things this
  those to today too top total under us ve want was we were what whats when
  which whole will with worth would yesterday you your`.split(/\s+/),
);

/** `text` is folded words with single spaces. `words` name its subject. */
export function readTopic(text: string): {
  topic: Topic | null;
  rest: string;
  words: string[];
} {
  const found = PATTERNS.find(({ pattern }) => text.search(pattern) >= 0);
  const rest = found ? text.replace(found.pattern, ' ') : text;
  return {
    topic: found?.topic ?? null,
    rest,
    words: rest.split(' ').filter(word => word && !FILLER.has(word)),
  };
}
