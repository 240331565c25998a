import { SUBJECT_CUES } from '../../words/cues';
import { isCue, isFiller, type Sentence } from '../sentence';

import { ranks, type Rule } from './rule';

function isAboutLists(s: Sentence): boolean {
  if (s.has('lists')) return true;
  if (s.hasNoun) return false;
  if (s.has('policy') && !s.has('reminder', 'when', 'due', 'advice'))
    return true;
  if (s.names('list'))
    return s.has('when', 'howLong') && !s.has(...SUBJECT_CUES);
  // A list that has no such name is best answered with those that there are.
  return (
    s.endsWith('list') && s.says('on') && !s.has('sell', 'forSale', 'lend')
  );
}

function isSaving(s: Sentence): boolean {
  if (s.has('outfit', 'outfits', 'papers', 'photos', 'serial')) return false;
  if (s.has('save')) return true;
  if (
    s.has('howMuch', 'money') &&
    s.has('month', 'week') &&
    s.says('put', 'putting', 'replace')
  )
    return true;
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
    !ranks(s) &&
    !s.isPast &&
    !s.has('sell', 'biggest', 'cheap', 'newest', 'oldest'),
  );
}

function isAboutReminders(s: Sentence): boolean {
  if (s.has('reminder')) return true;
  if (s.has('lend', 'back', 'who', 'expire', 'replace')) return false;
  if (s.has('wear', 'outfit', 'outfits')) return false;
  if (s.has('warranty') && !s.denies('warranty')) return false;
  if (s.names('borrower', 'list')) return false;
  if (s.has('due', 'overdue')) return true;
  if (s.has('repair', 'care') && !s.isPast && !s.has('last'))
    return s.has('when', 'next', 'plan');
  if (s.has('when') && s.has('next') && !s.has(...SUBJECT_CUES)) return true;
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

export const PLANS: Rule[] = [
  ['lists', isAboutLists],
  ['save', isSaving],
  ['reminders', isAboutReminders],
];
