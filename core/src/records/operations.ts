import {
  type Create,
  type Delete,
  type Entity,
  isTableEntity,
  type Row,
  ROW_SCHEMAS,
  type Settings,
  type Update,
  withDefaults,
} from '../schemas';

import { currencyOf, storedIn } from './amounts';
import { withArrivals } from './arrivals';
import {
  isGone,
  overlookMissing,
  removeRow,
  withLiveReferences,
} from './cascade';
import { type Clocks, Contest } from './clocks';
import { DEFINITIONS } from './definitions';
import { diff, mergeChange } from './diff';
import { EditError, fieldError } from './editError';
import type { Values } from './merges';
import { joinNamesake } from './namesakes';
import { RULES } from './rules';
import {
  clocksOf,
  dropRow,
  isUnseen,
  recordFields,
  saveRow,
  type Step,
} from './step';

/** Puts the amounts that a change gave in the currency that `row` is held in. */
function inCurrencyOf<T extends object>(
  step: Step,
  row: Row,
  change: { entity: Entity; fields: T; amountsIn?: string },
): T {
  const { entity, fields, amountsIn } = change;
  const from = amountsIn ?? currencyOf(fields);
  if (!from) return fields;
  const { currency, itemId } = row as { currency?: string; itemId?: string };
  const to = currency ?? (itemId && step.draft.get('items', itemId)?.currency);
  return to ? storedIn(entity, fields, from, to) : fields;
}

/** Stores a row with its consequences, and gives the id that it ends up with. */
function store<E extends Entity>(
  step: Step,
  { entity, fields }: Create<E> | Update<E>,
  merged: Row<E>,
  before: Row<E> | undefined,
  clocks: Clocks,
): string {
  const live = withLiveReferences(step, entity, merged, before);
  if (!live) {
    removeRow(step, entity, before ?? merged);
    return merged.id;
  }
  const row = RULES[entity]?.settle?.(step, live, before, fields) ?? live;

  // A use moved to another day, say, is the row that stands for that day.
  const id = DEFINITIONS[entity].derivedId?.(row) ?? row.id;
  if (before && id !== before.id) removeRow(step, entity, before);

  saveRow(step, entity, id === row.id ? row : { ...row, id }, clocks);
  RULES[entity]?.changed?.(step, row, !before);
  return id;
}

function newRow<E extends Entity>(
  step: Step,
  { entity, id, fields }: Create<E>,
): Row<E> {
  const row: Values = withDefaults(ROW_SCHEMAS[entity], {
    ...recordFields(step, id),
    ...RULES[entity]?.defaults?.(step, fields),
    ...fields,
  });
  for (const { field, list } of DEFINITIONS[entity].merges ?? []) {
    if (list) row[field] = list.distinct(row[field]);
  }
  return row as Row<E>;
}

/** A copy does not say when each field was set, so any edit of the row beats it. */
function firstClocks({ mode, at, seenAt }: Step, row: Row): Clocks {
  if (mode !== 'recovered') return { created: at };
  const created = Math.min(at, Date.parse(row.createdAt));
  return { created, copied: seenAt, copiedEdit: at };
}

/** Whether the copy that brought a row back already holds an edit's outcome. */
function isInCopy(step: Step, { copied = 0, copiedEdit = 0 }: Clocks): boolean {
  return step.arrivedAt < copied && step.at <= copiedEdit;
}

export function createRow<E extends Entity>(
  step: Step,
  given: Create<E>,
): string {
  const change = RULES[given.entity]?.prepare?.(step, given) ?? given;
  const { entity, fields } = change;
  const { derivedId, noun } = DEFINITIONS[entity];
  const row = newRow(step, change);
  const derived = derivedId?.(row);
  const id = derived ?? change.id;

  const { itemId } = fields as { itemId?: string };
  const existing = step.draft.get(entity, id, itemId);
  const deletedAt = existing ? null : step.draft.deletedAt(entity, id);

  const isStrict = step.mode === 'direct' && !step.replayed;
  if (isStrict && !derived && (existing || deletedAt)) {
    if (existing && !diff(entity, existing, fields)) return id;
    throw new EditError('conflict', `This id was used for another ${noun}`);
  }
  if (existing && change.ifMissing) return id;
  if (existing) return mergeRow(step, existing, { ...change, op: 'update' });
  if ((deletedAt ?? -Infinity) > step.at || isUnseen(step, entity, id))
    return id;

  const namesake = joinNamesake(step, entity, row);
  if (namesake) return mergeRow(step, namesake, { ...change, op: 'update' });

  const made = inCurrencyOf(step, row, { ...change, fields: { ...row, id } });
  return store(step, change, made, undefined, firstClocks(step, made));
}

function mergeRow<E extends Entity>(
  step: Step,
  before: Row<E>,
  update: Update<E>,
): string {
  const { entity, suggested } = update;
  const change = { ...(RULES[entity]?.prepare?.(step, update) ?? update) };
  const clocks = clocksOf(step, entity, before);
  if (isInCopy(step, clocks)) return before.id;
  const contest = new Contest(clocks, step.at, suggested, step.seenAt);

  // The currency is settled first, since it says what every amount means.
  const [heldIn, currency] = [currencyOf(before), currencyOf(change.fields)];
  const base =
    heldIn && currency && contest.wins('currency')
      ? { ...storedIn(entity, before, heldIn, currency), currency }
      : before;

  const fields = inCurrencyOf(step, base, change);
  const merged = mergeChange(contest, base, { ...change, fields });
  return store(step, change, merged, before, contest.clocks);
}

export function updateRow<E extends Entity>(
  step: Step,
  change: Update<E>,
): string {
  const { entity, id } = change;
  const { itemId } = change.fields as { itemId?: string };
  const row = step.draft.get(entity, id, itemId);
  if (row) return mergeRow(step, row, change);
  overlookMissing(step, entity, id);
  return id;
}

/**
 * A use that two phones both took back stays away until the later of them, and
 * a row that a restore lost must not come back from some phone's older copy.
 */
function deleteAgain(step: Step, { entity, id, itemId }: Delete): void {
  const { draft, mode, replayed, at } = step;
  const isUse = !isTableEntity(entity);
  if (isUse && itemId && mode === 'queued') {
    if (!draft.get('items', itemId))
      return overlookMissing(step, 'items', itemId);
  } else if (isUse || !replayed) return overlookMissing(step, entity, id);

  const deletedAt = draft.deletedAt(entity, id);
  if (deletedAt === null || (isUse && deletedAt < at))
    dropRow(step, entity, { ...recordFields(step, id), itemId } as Row);
}

export function deleteRow(step: Step, change: Delete): void {
  const { entity, id, itemId, moveTo } = change;
  const row = step.draft.get(entity, id, itemId);
  if (!row) return deleteAgain(step, change);
  RULES[entity]?.checkDelete?.(row as never);
  if (moveTo === id) throw fieldError('moveTo', 'Choose another category');
  const heir = moveTo && !isGone(step, 'categories', moveTo, 'moveTo');

  // A row with a derived id may have been made again since it was deleted,
  // and a recovering phone cannot have deleted a row that it never pulled.
  const { created } = clocksOf(step, entity, row);
  const derived = DEFINITIONS[entity].derivedId?.(row as never) === id;
  if ((derived && created > step.at) || isUnseen(step, entity, id)) return;
  removeRow(step, entity, row, heir ? moveTo : undefined);
}

export function changeSettings(step: Step, fields: Partial<Settings>): void {
  const { draft, instant } = step;
  const { user } = draft;
  const contest = new Contest(
    draft.settingsClocks,
    step.at,
    false,
    step.seenAt,
  );
  const updatedAt = instant > user.updatedAt ? instant : user.updatedAt;
  draft.user = { ...user, ...contest.winners(fields), updatedAt };
  draft.settingsClocks = withArrivals(contest.clocks, user, draft.user, step);
}
