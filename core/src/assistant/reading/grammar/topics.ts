import { daysBetween } from '../../../basics/dates';
import type { Topic } from '../../query';
import { SUBJECT_CUES } from '../words/cues';
import { dressingBook } from '../words/dressing';

import { isCue, isFiller, isNoun, type Sentence } from './sentence';
import { isLoan } from './states';

/** Longer than this, what was worn is told by garment and not day by day. */
const DIARY_DAYS = 14;

const hasOnly = (s: Sentence, ...cues: Parameters<Sentence['has']>): boolean =>
  s.tags.every(tag => isFiller(tag) || isCue(tag, ...cues));

const isRanking = (s: Sentence): boolean =>
  s.has(
    'most',
    'least',
    'more',
    'less',
    'often',
    'favourite',
    'rarely',
    'last',
  );

const namesGarment = (s: Sentence): boolean =>
  s.tags.some(tag => isNoun(tag) && !tag.term?.isClothes);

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
  const asksStart = s.has('howLong', 'longest') || (s.has('when') && s.isPast);
  const isUndated =
    isLoan(s) ||
    (s.has('forSale', 'stored') && !s.has('buy', 'get', 'use', 'wear', 'idle'));
  return isUndated && asksStart && !s.has('back', 'due', 'overdue');
}

const asksForecast = (s: Sentence): boolean =>
  s.says('weather') ||
  (s.says('it') &&
    s.says('will', 'going') &&
    s.tags.some(({ text }) => dressingBook().has(text)));

function isSaving(s: Sentence): boolean {
  if (s.has('outfit', 'outfits', 'papers', 'photos', 'serial')) return false;
  if (s.has('save')) return true;
  if (s.has('plan')) return s.has('buy', 'replace', 'money', 'newOne');
  const amount = s.tags.find(tag => tag.number !== undefined);
  const isBound = s.has(
    'over',
    'under',
    'than',
    'atLeast',
    'atMost',
    'between',
  );
  const isWished =
    (s.has('buy', 'newOne') || s.time) && s.says('want', 'like', 'need');
  const isPace =
    isWished ||
    s.time?.time?.future.when.startsWith('by') ||
    s.has('month', 'week');
  return Boolean(
    amount &&
    isPace &&
    !isBound &&
    !isRanking(s) &&
    !s.isPast &&
    !s.has('sell', 'biggest', 'cheap', 'newest', 'oldest'),
  );
}

function isAboutReminders(s: Sentence): boolean {
  if (s.has('reminder')) return true;
  if (
    s.has(
      'lend',
      'back',
      'warranty',
      'expire',
      'replace',
      'wear',
      'outfit',
      'outfits',
      'who',
    )
  )
    return false;
  if (s.names('borrower', 'list')) return false;
  if (s.has('due', 'overdue')) return true;
  if (s.has('repair', 'care') && !s.isPast && !s.has('last'))
    return s.has('when', 'next', 'plan');
  // "What is on next week?"
  const isAhead =
    s.has('next') ||
    /next|this (week|month)|tomorrow|soon/.test(s.time?.text ?? '');
  return (
    isAhead &&
    !s.isPast &&
    s.tags.every(
      tag =>
        isFiller(tag) ||
        tag.time ||
        isCue(tag, 'what', 'things', 'have', 'next'),
    )
  );
}

function isAboutCalendar(s: Sentence): boolean {
  const isDressing = s.has('wear', 'outfit', 'outfits');
  if (s.has('plan') && !s.says('plan'))
    return isDressing || !s.has('sell', 'donate');
  if (s.has('plan')) return s.says('did', 'is', 'have');
  const time = s.time?.time?.past;
  if (!time || !isDressing || s.isOpen || s.has('not', 'howMany')) return false;
  if (namesGarment(s) || isRanking(s) || s.names('outfit')) return false;
  return (
    daysBetween(time.from, time.to) <= DIARY_DAYS &&
    (s.isPast || s.says('worn', 'wearing', 'yesterday', 'yesterdays', 'am'))
  );
}

function isAboutOutfits(s: Sentence): boolean {
  if (s.has('value', 'cost', 'pay', 'laundry', 'clean')) return false;
  if (s.names('outfit')) return true;
  if (s.has('goesWith') && s.isPast && s.says('did')) return true;
  if (
    !s.has('outfit', 'outfits') ||
    s.isOpen ||
    s.find('outfit')?.before === 'an'
  )
    return false;
  return (
    isRanking(s) ||
    s.has('howMany', 'have', 'save', 'use') ||
    (s.denies('wear') && !s.says('want')) ||
    s.says('which', 'include', 'includes') ||
    s.find('outfits')?.before === 'my' ||
    s.find('outfits')?.before === 'what'
  );
}

function wantsLooks(s: Sentence): boolean {
  if (s.has('value', 'cost', 'pay', 'howMuch', 'perUse')) return false;
  if (s.has('goesWith') || (s.has('outfit', 'outfits') && !s.names('outfit')))
    return true;
  const hasDay = s.tags.some(({ text }) => dressingBook().has(text));
  if (!s.has('wear')) {
    const isVague = s.wantsAdvice || s.says('something');
    return (
      hasDay &&
      isVague &&
      !s.has(...SUBJECT_CUES.filter(cue => cue !== 'pack')) &&
      !s.names('room')
    );
  }
  if (s.isPast || s.has('sell', 'donate', 'letGo', 'keep')) return false;
  if (s.isOpen || s.find('wear')?.before === 'to')
    return !s.has('more', 'most');
  if (s.has('not', 'when', 'howMany') || isRanking(s) || s.says('worn'))
    return false;
  return true;
}

/** "Do I really need the drill?", but not "do I need the receipt?" */
const doubtsNeed = (s: Sentence): boolean =>
  s.says('do') &&
  s.tags.every(tag => !tag.cue || isCue(tag, 'and', 'keep')) &&
  s.tags.some(({ text, after }) =>
    /\bneed (my|our|the|it|them|that|those|both)\b/.test(`${text} ${after}`),
  );

/** "What should I not sell?" asks what to keep. */
function wantsToKeep(s: Sentence): boolean {
  if (doubtsNeed(s)) return true;
  if (s.denies('sell', 'donate', 'letGo')) return !s.isPast;
  return (
    s.has('keep') &&
    !s.denies('keep') &&
    !s.has('where', 'how') &&
    (s.isOpen ||
      s.has('sell', 'donate', 'letGo') ||
      s.says('to', 'with', 'about'))
  );
}

function wantsToSell(s: Sentence): boolean {
  if (s.hasSold || s.has('forSale')) return false;
  if (!s.has('sell'))
    return (
      s.has('earn') &&
      (s.has('money') || s.tags.some(tag => tag.number)) &&
      (s.isOpen || s.has('how') || s.says('need', 'want')) &&
      !s.hasNoun
    );
  // With a sum asked of given things, it is their resale value.
  const isGiven = s.hasNoun || s.has('all', 'most') || s.names('room');
  return !(s.asksMoney && isGiven) || s.wantsAdvice;
}

/** "Kettle broke, what now?" has named its thing before it asks. */
function asksWhichAreBroken(s: Sentence): boolean {
  const which = s.find('what', 'things', 'howMany', 'one');
  return (
    which !== undefined &&
    !s.before(which).some(isNoun) &&
    !s.isOpen &&
    !s.says('my', 'the', 'our')
  );
}

function wantsRepair(s: Sentence): boolean {
  if (s.has('broken'))
    return (
      !asksWhichAreBroken(s) &&
      !s.has('warranty', 'covered', 'serial', 'papers', 'where')
    );
  if (s.has('quote')) return true;
  if (!s.has('repair', 'repaired')) return false;
  if (s.isOpen || s.has('replace') || s.says('need', 'needs', 'needing', 'to'))
    return true;
  return (
    !s.has('repaired', 'last', 'when', 'have') && !s.isPast && !s.asksMoney
  );
}

function wantsCover(s: Sentence): boolean {
  if (
    !s.has('insure') ||
    s.has('serial', 'papers', 'photos') ||
    s.names('list')
  )
    return false;
  if (!s.says('insured')) return !s.denies('insure') || s.says('missing');
  return s.isOpen || s.has('opinion', 'howMuch') || s.says('am', 'we');
}

/** A sentence is about the first of these that fits, and otherwise about things. */
const TOPICS: [Topic, (s: Sentence) => boolean][] = [
  [
    'thanks',
    s => hasOnly(s, 'thanks', 'all', 'often', 'help') && s.has('thanks'),
  ],
  [
    'help',
    s =>
      hasOnly(
        s,
        'help',
        'advice',
        'what',
        'how',
        'else',
        'and',
        'not',
        'why',
        'kind',
      ),
  ],
  ['command', isCommand],
  [
    'unrecorded',
    s =>
      s.has('unrecorded') ||
      (s.has('where') && s.has('buy') && !s.says('find')),
  ],
  ['unrecorded', asksSinceWhen],
  [
    'lists',
    s =>
      s.has('lists') ||
      (s.has('policy') && !s.hasNoun && !s.has('reminder', 'when', 'due')),
  ],
  [
    'lists',
    s =>
      s.names('list') &&
      s.has('when', 'howLong') &&
      !s.hasNoun &&
      !s.has(...SUBJECT_CUES),
  ],
  // A list that has no such name is best answered with those that there are.
  [
    'lists',
    s =>
      s.tags.at(-1)?.text === 'list' &&
      s.says('on') &&
      !s.hasNoun &&
      !s.names('list') &&
      !s.has('sell', 'forSale', 'lend'),
  ],
  ['save', isSaving],
  ['reminders', isAboutReminders],
  ['calendar', isAboutCalendar],
  ['outfits', isAboutOutfits],
  ['looks', wantsLooks],
  [
    'store',
    s =>
      s.has('store', 'keep') && (s.has('how') || (s.has('where') && s.isOpen)),
  ],
  [
    'store',
    s =>
      s.has('store') && !s.has('where') && !s.isPast && !s.says('have', 'do'),
  ],
  [
    'store',
    s =>
      s.has('stored') &&
      s.isOpen &&
      s.says('go', 'put', 'be', 'into') &&
      !s.has('sell'),
  ],
  [
    'care',
    s =>
      s.has('care') ||
      (s.has('clean', 'laundry') &&
        (s.has('how') || (s.hasNoun && s.says('can')))),
  ],
  ['repair', wantsRepair],
  ['keep', wantsToKeep],
  [
    'donate',
    s =>
      s.has('letGo') &&
      s.find('donate')?.lead === 'to' &&
      !s.has('sell') &&
      !s.isPast,
  ],
  ['letGo', s => s.has('letGo') && !s.isPast],
  [
    'letGo',
    s => s.denies('keep') || (s.has('sell') && s.has('donate') && !s.isPast),
  ],
  ['sell', wantsToSell],
  [
    'donate',
    s =>
      s.has('donate', 'donated') &&
      !s.hasDonated &&
      !s.has('back') &&
      !s.names('borrower', 'list'),
  ],
  ['insure', wantsCover],
  [
    'replace',
    s =>
      s.has('replace') &&
      (!s.asksMoney || s.wantsAdvice || s.says('need', 'needs')),
  ],
  [
    'replace',
    s =>
      s.has('newOne') && !s.asksMoney && (s.isOpen || s.says('need', 'time')),
  ],
  [
    'buy',
    s =>
      s.has('buy') &&
      (s.wantsAdvice || s.says('need') || s.has('best')) &&
      s.says('buy', 'buying') &&
      !s.isPast,
  ],
  ['buy', s => s.has('gap')],
  [
    'unrecorded',
    s => asksForecast(s) && !s.hasNoun && !s.has('things', 'have'),
  ],
  ['trend', s => s.has('trend') && !namesGarment(s)],
  [
    'overview',
    s =>
      s.has('overview') &&
      !s.hasNoun &&
      !s.names('room') &&
      !s.has(...SUBJECT_CUES),
  ],
];

export function readTopic(sentence: Sentence): Topic {
  return TOPICS.find(([, fits]) => fits(sentence))?.[0] ?? 'things';
}
