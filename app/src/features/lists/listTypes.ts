import type { ListType } from '@almirah/core/schemas';

import type { IconName } from '../../components';
import type { Hue } from '../../theme';

interface Look {
  icon: IconName;
  hue: Hue;
  /** Names it where there is room for one word, and starts its title. */
  word: string;
  purpose: string;
  /** What to do while it is empty. */
  start: string;
  complete: string;
}

export const LIST_LOOKS: Record<ListType, Look> = {
  moving: {
    icon: 'truck',
    hue: 'amber',
    word: 'Move',
    purpose: 'Pack box by box, and find anything later',
    start: 'Choose a box below, then add what goes in it.',
    complete: 'Finish move',
  },
  donation: {
    icon: 'hand-heart',
    hue: 'red',
    word: 'Donation',
    purpose: 'Keep a record of what you give away',
    start: 'Add the things that you are giving away.',
    complete: 'Complete donation',
  },
  report: {
    icon: 'shield-check',
    hue: 'blue',
    word: 'Insurance',
    purpose: 'Prove what you own and what it is worth',
    start: 'Add the things that the report should cover.',
    complete: 'Finalise report',
  },
  trip: {
    icon: 'bag-suitcase',
    hue: 'teal',
    word: 'Trip',
    purpose: 'A look for each day, from a few pieces',
    start: 'Add the things that you are taking.',
    complete: 'Finish trip',
  },
};
