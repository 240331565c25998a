import type { Topic } from '../../../query';
import { type Cue, SUBJECT_CUES } from '../../words/cues';
import { isOfDay } from '../../words/dressing';
import { isCue, isFiller, type Sentence } from '../sentence';
import { isLoan } from '../states';

import { ADVICE } from './advice';
import { PLANS } from './plans';
import type { Rule } from './rule';
import { namesGarment, WEARING } from './wearing';

const hasOnly = (s: Sentence, ...cues: Cue[]): boolean =>
  s.tags.every(tag => isFiller(tag) || isCue(tag, 'help', ...cues));

const isThanks = (s: Sentence): boolean =>
  s.has('thanks') && hasOnly(s, 'thanks', 'all', 'often');

const wantsHelp = (s: Sentence): boolean =>
  hasOnly(s, 'advice', 'what', 'how', 'else', 'and', 'not', 'why', 'kind');

function isCommand(s: Sentence): boolean {
  const first = s.tags.find(tag => !isFiller(tag) && tag.cue !== 'help');
  return (
    first?.cue === 'command' &&
    !/^(i|we|a|the|my)$/.test(first.before) &&
    !s.has('howMuch', 'howMany', 'where', 'when', 'value')
  );
}

/** No day is kept for the start of a loan, a sale or a time in storage. */
function asksSinceWhen(s: Sentence): boolean {
  const asksStart =
    s.has('howLong', 'longest') ||
    (s.has('when') && (s.isPast || s.says('since')));
  const isUndated =
    isLoan(s) ||
    (s.says('wash', 'washed') && !s.has('wear')) ||
    (s.has('forSale', 'stored') && !s.has('buy', 'get', 'use', 'wear', 'idle'));
  return isUndated && asksStart && !s.has('back', 'due', 'overdue');
}

function asksForecast(s: Sentence): boolean {
  if (s.hasNoun || s.has('things', 'have', 'advice', ...SUBJECT_CUES))
    return false;
  return (
    (s.says('weather') &&
      (s.has('what', 'how') || s.tags[0]?.text === 'weather')) ||
    (s.tags.some(isOfDay) &&
      s.tags.some(
        ({ text, before }) =>
          text === 'it' &&
          (/^(is|will|whether)$/.test(before) || s.says('know')),
      ))
  );
}

const asksWhichShop = (s: Sentence): boolean =>
  s.has('where') &&
  (s.has('buy') || (s.has('get') && s.says('did') && s.says('i', 'we'))) &&
  !s.says('find');

const wantsOverview = (s: Sentence): boolean =>
  s.has('overview') &&
  !s.hasNoun &&
  !s.names('room') &&
  !s.has(...SUBJECT_CUES);

/** A sentence is about the first of these that fits, and otherwise about things. */
const TOPICS: Rule[] = [
  ['thanks', isThanks],
  ['help', wantsHelp],
  ['command', isCommand],
  ['unrecorded', s => s.has('unrecorded') || asksWhichShop(s)],
  ['unrecorded', asksSinceWhen],
  ['unrecorded', asksForecast],
  ...PLANS,
  ...WEARING,
  ...ADVICE,
  ['trend', s => s.has('trend') && !namesGarment(s)],
  ['overview', wantsOverview],
];

export function readTopic(sentence: Sentence): Topic {
  return TOPICS.find(([, fits]) => fits(sentence))?.[0] ?? 'things';
}
