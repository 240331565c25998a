import { daysBetween } from '../../../../basics/dates';
import { SUBJECT_CUES } from '../../words/cues';
import { isOfDay } from '../../words/dressing';
import { isNoun, type Sentence } from '../sentence';

import { ranks, type Rule } from './rule';

/** Longer than this, what was worn is told by garment and not day by day. */
const DIARY_DAYS = 14;

export const namesGarment = (s: Sentence): boolean =>
  s.tags.some(tag => isNoun(tag) && !tag.term?.isClothes);

function isAboutCalendar(s: Sentence): boolean {
  const isDressing = s.has('wear', 'outfit', 'outfits');
  if (s.has('plan') && !s.says('plan'))
    return isDressing || !s.has('sell', 'donate');
  if (s.has('plan')) return s.says('did', 'is', 'have');
  const time = s.time?.time?.past;
  if (!time || !isDressing || s.isOpen || s.has('not', 'howMany')) return false;
  if (namesGarment(s) || ranks(s) || s.names('outfit')) return false;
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
    ranks(s) ||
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
  if (!s.has('wear')) {
    const isVague = s.wantsAdvice || s.says('something', 'look');
    return (
      s.tags.some(isOfDay) &&
      isVague &&
      !s.has(...SUBJECT_CUES.filter(cue => cue !== 'pack')) &&
      !s.names('room')
    );
  }
  if (s.isPast || s.has('sell', 'donate', 'letGo', 'keep')) return false;
  if (s.isOpen || s.find('wear')?.before === 'to')
    return !s.has('more', 'most');
  const isHabit =
    s.says('worn', 'wears', 'usually', 'normally') ||
    s.time?.time?.past.weekdays;
  return (
    !isHabit &&
    !s.has('not', 'howMany', 'oldest', 'newest', 'cheap', 'opinion') &&
    (!s.has('when') || s.find('when')?.before === 'a') &&
    !ranks(s)
  );
}

export const WEARING: Rule[] = [
  ['calendar', isAboutCalendar],
  ['outfits', isAboutOutfits],
  ['looks', wantsLooks],
];
