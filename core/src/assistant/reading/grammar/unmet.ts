import { isSmallTalk, type Query } from '../../query';
import { shownBy } from '../../things/states';
import type { Cue } from '../words/cues';
import { AUXILIARIES } from '../words/filler';
import type { Tag } from '../words/tags';

import { has, isNoun } from './sentence';

const COSTS =
  'paid upkeep ownership loss perUse replacement save repair replace buy insure trend';
const SALES = 'resale soldFor loss sell letGo donate keep save';
const SUMS = `${COSTS} ${SALES} value book overview lists`;

/** For each word that asks outright: the topics, fields and groupings that give what it asks. */
const GIVEN_BY: Partial<Record<Cue, string>> = {
  howMuch: `${SUMS} uses lastUsed idle life warranty`,
  value: SUMS,
  pay: SUMS,
  spend: COSTS,
  buy: `${COSTS} bought looks lists`,
  fetch: SALES,
  sell: `${SALES} status`,
  month: 'save month loss perUse',
  week: 'save',
  when: `bought added lastUsed idle warranty loan status upkeep life month year soldFor
    reminders lists calendar outfits save replace repair care sell keep letGo buy looks`,
  where: 'where room box category lists store sell donate letGo',
  warranty: 'warranty repair reminders replace insure',
  serial: 'serial',
  barcode: 'barcode',
  papers: 'papers insure',
};

/** These have an everyday sense too: "purchases made", "what does a new one go for?" */
export const WEAK = /^(ma[dk]e|received?|calendar|scheduled|plan|go for|keep)$/;

/** Not so "worth fixing", "when it rains" or "the drill that I bought". */
function asksOutright(tag: Tag, tags: readonly Tag[]): boolean {
  const { cue, text, before, after } = tag;
  if (cue === 'value') return !/ing$|^it$/.test(after);
  if (cue === 'when') return after === '' || AUXILIARIES.has(after);
  if (cue === 'buy') return text === 'purchases' || !tags.some(isNoun);
  if (cue !== 'month' && cue !== 'week') return true;
  const isRate = /\b(each|every|per|a) \w+$|ly$/.test(`${before} ${text}`);
  return isRate && has(tags, 'howMuch', 'money');
}

/** The words that ask for something which an answer to the query would not hold. */
export function unmetIn(tags: readonly Tag[], query: Query): Tag[] {
  const { topic, fields, filters, groupBy } = query;
  if (isSmallTalk(topic)) return [];
  const asked = topic === 'things' ? [...fields, groupBy] : [topic];
  const given = new Set<unknown>([...asked, ...filters.flatMap(shownBy)]);
  return tags.filter(tag => {
    const givers = tag.cue && GIVEN_BY[tag.cue]?.split(/\s+/);
    return givers?.every(it => !given.has(it)) && asksOutright(tag, tags);
  });
}
