import type { Cue } from '../words/cues';
import { dressingBook } from '../words/dressing';
import type { Tag } from '../words/tags';

import { has, isCue, Sentence } from './sentence';

type Fits = (s: Sentence, tag: Tag) => boolean;

const isBare = ({ after }: Tag): boolean =>
  /^(|then|again|yet|already|today|tonight|tomorrow)$/.test(after);

const opens: Fits = (s, tag) => !s.before(tag)[0] && tag.after !== 'of';
const leaves: Fits = (s, tag) =>
  isBare(tag) &&
  tag.before !== 'i' &&
  (s.has('advice') || (s.says('have to', 'has to') && !s.says('i', 'we'))) &&
  !s.has('where', 'room', 'box');
const rebuys: Fits = (s, tag) =>
  isBare(tag) &&
  !s.isPast &&
  (s.asksMoney || tag.text === 'new') &&
  s
    .before(tag)
    .some(
      it =>
        isCue(it, 'buy', 'get') &&
        (/^(to|of)$/.test(it.before) || (it.text === 'bought' && s.says('if'))),
    );
const raises: Fits = (s, tag) =>
  /^(i|we|can)$/.test(tag.before) &&
  s.isOpen &&
  Boolean(s.after(tag)[0]?.number);
const dresses: Fits = (s, tag) =>
  (isBare(tag) || tag.after === 'for') &&
  (tag.before === 'never' ||
    (/^(i|can|should|must)$/.test(tag.before) && !s.says('did', 'sale'))) &&
  !s.has('where', 'howMuch');
const fails: Fits = (s, tag) =>
  tag.after === 'in' &&
  !s.after(tag)[0] &&
  (s.says('my', 'it') || (s.says('the') && !/[^ai]s$/.test(tag.before))) &&
  !s.isYesOrNo &&
  !s.has('what', 'where');
const lapses: Fits = (s, tag) =>
  (tag.text !== 'over' || isBare(tag)) &&
  (has(s.before(tag), 'warranty') || tag.before === 'it');
const isRate: Fits = s => s.has('average') && s.has('spend', 'howMany', 'save');
const isOfMany: Fits = s =>
  s.says('wardrobe', 'closet', 'collection') &&
  !s.tags.some(it => it.lead === 'in' && it.term);
const isOutfit: Fits = (s, tag) =>
  (tag.text === 'look' || s.says('a', 'an')) && dressingBook().has(tag.before);

const advises: Fits = (s, tag) =>
  /^(i|we|if)$/.test(tag.after) || isCue(s.after(tag)[0], 'keep', 'replace');

/** Words with a second sense: the words, its cue, and the clauses that give it. */
const SENSES: [RegExp, Cue | undefined, Fits][] = [
  [/^state$/, undefined, opens],
  [/^(better|necessary)$/, 'advice', advises],
  [/^forget$/, 'not', (s, tag) => !tag.before && !!s.after(tag)[0]?.term],
  [/^(approach|near|reach)(ing|ed)$/, undefined, s => s.has('replace')],
  [/^go$/, 'letGo', leaves],
  [/^go to$/, undefined, (_, tag) => /^(for|to|i|we)$/.test(tag.before)],
  [/^(again|new)$/, 'replace', rebuys],
  [/^sell for$/, 'sell', raises],
  [/^(put|dress|dressed)$/, 'wear', dresses],
  [/^packed$/, 'broken', fails],
  [/^(finished|over)$/, 'expired', lapses],
  [/^end of .*life$/, 'life', s => s.has('next')],
  [/^how (big|large)$/, 'howMany', isOfMany],
  [/^look( for)?$/, 'outfit', isOutfit],
  [/^in (a|1) week$/, 'week', isRate],
  [/^in (a|1) month$/, 'month', isRate],
  [/^in (a|1) year$/, 'year', isRate],
];

export function withSenses(clause: Tag[]): Tag[] {
  return clause.map(tag => {
    const { text, before, after, lead } = tag;
    const sense = SENSES.find(
      ([words, , fits]) => words.test(text) && fits(new Sentence(clause), tag),
    );
    return sense ? { text, before, after, lead, cue: sense[1] } : tag;
  });
}
