import type { Day } from '../../basics/dates';
import { BLANK_CLOTHING, isOwned, type Item, MAX_PHOTOS } from '../../schemas';
import { shownIn } from '../amounts';
import { fieldError } from '../editError';
import type { Step } from '../step';

import { withOwnCutout } from './cutouts';
import { checkParting } from './dates';
import { checkKind, filingOf, inStep, withNamedLabels } from './itemKinds';
import { followLoan, loanFields, withLentStatus } from './loans';
import { checkPapers } from './papers';
import type { Rules } from './types';
import { withValueEdit } from './valuations';
import { recordBookEdit, rescaleHistory } from './valuePoints';
import { replaceWarrantyReminder } from './warranty';

function checkLimits(item: Item): void {
  if (item.photoKeys.length > MAX_PHOTOS) {
    throw fieldError('photoKeys', `An item holds up to ${MAX_PHOTOS} photos`);
  }
}

function statusFields(
  item: Item,
  before: Item | undefined,
  today: Day,
): Partial<Item> {
  if (isOwned(item)) {
    return {
      statusBeforeArchive: null,
      disposedOn: null,
      soldPriceMinor: before && !isOwned(before) ? null : item.soldPriceMinor,
    };
  }
  const earlier =
    before && before.status !== 'archived'
      ? before.status
      : item.statusBeforeArchive;
  return {
    statusBeforeArchive: item.status === 'archived' ? earlier : null,
    disposedOn: item.disposedOn ?? today,
  };
}

/** Whatever is put in a clothing category shows in the wardrobe. */
function clothingOf(
  step: Step,
  item: Item,
  before: Item | undefined,
): Item['clothing'] {
  if (item.clothing) return item.clothing;
  const joinsWardrobe =
    item.categoryId !== before?.categoryId &&
    step.draft.get('categories', item.categoryId)?.isClothing;
  return joinsWardrobe ? BLANK_CLOTHING : null;
}

export const itemRules: Rules<'items'> = {
  prepare(step, change) {
    if (step.mode === 'recovered') {
      const lotId = change.op === 'create' && change.lotId;
      return lotId
        ? { ...change, fields: { ...change.fields, lotId } }
        : change;
    }
    const fields = withLentStatus(change.fields);
    checkKind(fields);
    if (change.op === 'create') {
      return { ...change, fields: withNamedLabels(step, fields) };
    }
    return { ...change, fields };
  },

  defaults: (step, fields) => ({
    ...filingOf(step, fields),
    currency: step.draft.user.currency,
  }),

  settle(step, merged, before, given) {
    let item: Item = {
      ...merged,
      ...statusFields(merged, before, step.today),
      ...loanFields(merged),
      clothing: clothingOf(step, merged, before),
    };
    checkLimits(item);
    checkPapers(step, item, before);
    checkParting(step, item, before);
    if (before) rescaleHistory(step, item, before.currency);

    // A recovered edit brings the points and reminder that followed from it.
    if (step.mode === 'recovered') return item;

    const shown =
      before && shownIn('items', before, before.currency, item.currency);
    if (item.estValueMinor !== (shown?.estValueMinor ?? null)) {
      item = withValueEdit(step, item, !before, given);
    }
    if (item.warrantyEnd !== (before?.warrantyEnd ?? null)) {
      replaceWarrantyReminder(step, item);
    }
    followLoan(step, item, before);
    item = withOwnCutout(item, before, given);
    if (!before) return item;

    recordBookEdit(step, item, before);
    return inStep(item, before);
  },
};
