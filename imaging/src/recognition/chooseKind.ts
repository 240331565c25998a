import { uniq } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';

import { allKinds, type Kind } from '@almirah/core/catalogue';

import type { Recognition } from '../types';

import { type Guess, likeliestFirst } from './guesses';
import type { Odds } from './sighting';

export const KIND_CHOICES = 5;
/** Below this chance a first choice is more often wrong than right. */
const SURE = 0.3;
/** The share of a kind's chance that a narrower one needs, to be named instead. */
const SURE_OF_NARROWER = 0.4;

/** A group, such as furniture, is too broad to be an answer. */
function above({ broader }: Kind): Kind | null {
  return broader?.isGroup ? null : broader;
}

/**
 * Null for no belonging. A kind has the chances of its narrower ones too, so
 * doubt between three sorts of chair gives "chair", and does not let "stool" win.
 */
export function chooseKind(
  odds: Odds,
): Pick<Recognition, 'kind' | 'kinds'> | null {
  const ranked = likeliestFirst(
    allKinds().filter(({ id }) => id in odds),
    ({ id }) => odds[id]!,
  );
  const totals = new Map<Kind, number>();
  for (const { label, chance } of ranked) {
    for (let kind: Kind | null = label; kind; kind = above(kind)) {
      totals.set(kind, (totals.get(kind) ?? 0) + chance);
    }
  }
  const branches = likeliestFirst([...totals.keys()], it => totals.get(it)!);

  function narrowed(broad: Guess<Kind>): Kind {
    const narrow = branches.find(({ label }) => above(label) === broad.label);
    return narrow && narrow.chance >= SURE_OF_NARROWER * broad.chance
      ? narrowed(narrow)
      : broad.label;
  }

  const broadest = branches.find(({ label }) => !above(label))!;
  if (broadest.chance < odds.none!) return null;
  const first = narrowed(broadest);
  return {
    kind: broadest.chance >= SURE * sum(Object.values(odds)) ? first : null,
    kinds: uniq([first, ...ranked.map(({ label }) => label)]).slice(
      0,
      KIND_CHOICES,
    ),
  };
}
