import { isCue, isNoun, type Sentence } from '../sentence';

import type { Rule } from './rule';

function wantsToStore(s: Sentence): boolean {
  if (s.has('store', 'keep') && (s.has('how') || (s.has('where') && s.isOpen)))
    return true;
  if (s.has('store') && !s.has('where') && !s.isPast && !s.says('have', 'do'))
    return true;
  return (
    s.has('stored') &&
    s.isOpen &&
    s.says('go', 'put', 'be', 'into') &&
    !s.has('sell')
  );
}

function wantsCare(s: Sentence): boolean {
  if (s.has('care')) return !s.has('spend', 'cost', 'pay');
  return (
    s.has('clean', 'laundry') && (s.has('how') || (s.hasNoun && s.says('can')))
  );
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
    !s.has('where', 'how', 'money') &&
    !(s.hasNoun && s.isOpen && s.has('newOne', 'replace')) &&
    (s.isOpen ||
      (s.endsWith('keep') && !s.has('what')) ||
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

const asksPricePaid = (s: Sentence): boolean =>
  s.isPast && s.has('cost', 'pay') && !s.has('repair', 'replace', 'quote');

function wantsRepair(s: Sentence): boolean {
  if (s.has('broken'))
    return (
      (!asksWhichAreBroken(s) || (s.has('repair') && !s.isPast)) &&
      !s.has('warranty', 'covered', 'serial', 'papers', 'where') &&
      !(s.has('repaired', 'age') && !s.isOpen) &&
      !asksPricePaid(s)
    );
  if (s.has('quote')) return true;
  if (!s.has('repair', 'repaired') || (s.has('spend') && s.isPast))
    return false;
  if (
    s.isOpen ||
    s.has('replace', 'newOne', 'idle') ||
    s.says('need', 'needs', 'needing', 'to')
  )
    return true;
  return (
    !s.has('repaired', 'last', 'when', 'have', 'each') &&
    !s.isPast &&
    !s.asksMoney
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

function wantsToLetGo(s: Sentence): boolean {
  if (s.isPast) return s.denies('keep');
  return (
    s.has('letGo') || s.denies('keep') || (s.has('sell') && s.has('donate'))
  );
}

/** "What could go to charity?" */
const goesToCharity = (s: Sentence): boolean =>
  s.has('letGo') &&
  s.find('donate')?.lead === 'to' &&
  !s.has('sell') &&
  !s.isPast;

const wantsToDonate = (s: Sentence): boolean =>
  s.has('donate', 'donated') &&
  !s.hasDonated &&
  !s.has('back') &&
  !s.names('borrower', 'list');

function wantsToReplace(s: Sentence): boolean {
  if (s.has('replace'))
    return (
      !s.asksMoney ||
      s.wantsAdvice ||
      (s.says('need', 'needs') && !s.has('all'))
    );
  return (
    s.has('newOne') && !s.asksMoney && (s.isOpen || s.says('need', 'time'))
  );
}

function wantsToBuy(s: Sentence): boolean {
  const isWanted = s.wantsAdvice || s.says('need') || s.has('best');
  return (
    s.has('gap') ||
    (s.has('buy') && isWanted && s.says('buy', 'buying') && !s.isPast)
  );
}

export const ADVICE: Rule[] = [
  ['store', wantsToStore],
  ['care', wantsCare],
  ['repair', wantsRepair],
  ['keep', wantsToKeep],
  ['donate', goesToCharity],
  ['letGo', wantsToLetGo],
  ['sell', wantsToSell],
  ['donate', wantsToDonate],
  ['insure', wantsCover],
  ['replace', wantsToReplace],
  ['buy', wantsToBuy],
];
