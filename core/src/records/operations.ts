import {
  type Create,
  type Delete,
  ENTITIES,
  type Entity,
  type Fields,
  type Item,
  type Row,
  ROW_SCHEMAS,
  type Settings,
  type Update,
} from '../schemas';

import { storedIn } from './amounts';
import {
  isGone,
  overlookMissing,
  removeRow,
  withLiveReferences,
} from './cascade';
import { type Clocks, Contest } from './clocks';
import { withoutOutdated } from './consequences';
import { DEFINITIONS } from './definitions';
import { diff, withSingleChanges } from './diff';
import { EditError, fieldError } from './editError';
import { mergeChange } from './merge';
import { RULES } from './rules';
import { clocksOf, recordFields, saveRow, type Step } from './step';

/** Every field as null, in the schema's order, for defaults to be laid over. */
const BLANK_ROWS = Object.fromEntries(
  ENTITIES.map(entity => {
    const keys = Object.keys(ROW_SCHEMAS[entity].shape);
    return [entity, Object.fromEntries(keys.map(key => [key, null]))];
  }),
);

/** The change's fields, with amounts in the currency that `row` is held in. */
function fieldsFor<E extends Entity>(
  step: Step,
  row: Row,
  { fields, amountsIn }: Create<E> | Update<E>,
): Fields<E> {
  const from = amountsIn ?? (fields as Fields<'items'>).currency;
  if (!from) return fields;
  const { currency, itemId } = row as { currency?: string; itemId?: string };
  const to = currency ?? (itemId && step.draft.get('items', itemId)?.currency);
  return to ? storedIn(fields, from, to) : fields;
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

export function createRow<E extends Entity>(
  step: Step,
  change: Create<E>,
): string {
  const { entity, fields } = change;
  const { defaults, derivedId, noun } = DEFINITIONS[entity];
  const row = {
    ...BLANK_ROWS[entity],
    ...recordFields(step, change.id),
    ...defaults,
    ...RULES[entity]?.defaults?.(step, fields),
    ...fields,
  } as Row<E>;
  const derived = derivedId?.(row);
  const id = derived ?? change.id;

  const { itemId } = fields as { itemId?: string };
  const existing = step.draft.get(entity, id, itemId);
  const deletedAt = existing ? null : step.draft.deletedAt(entity, id);

  if (step.mode === 'direct' && !derived && (existing || deletedAt)) {
    if (existing && !diff(entity, existing, fields)) return id;
    throw new EditError('conflict', `This id was used for another ${noun}`);
  }
  if (existing && change.ifMissing) return id;
  if (existing) return mergeRow(step, existing, { ...change, op: 'update' });
  if (deletedAt !== null && deletedAt > step.at) return id;

  Object.assign(row, fieldsFor(step, row, change), { id });
  return store(step, change, row, undefined, { created: step.at });
}

/** A suggested category brings its life with it, as it would on a new item. */
function withSuggestedLife<E extends Entity>(
  step: Step,
  change: Update<E>,
): Update<E> {
  const { categoryId } = change.fields as Fields<'items'>;
  if (!change.suggested || !categoryId) return change;
  if (step.draft.clocks('items', change.id)?.categoryId) return change;

  const lifeYears = step.draft.get('categories', categoryId)?.defaultLifeYears;
  return { ...change, fields: { lifeYears, ...change.fields } };
}

function mergeRow<E extends Entity>(
  step: Step,
  before: Row<E>,
  update: Update<E>,
): string {
  const change = withSuggestedLife(step, withSingleChanges(before, update));
  const clocks = clocksOf(step, change.entity, before);
  const contest = new Contest(clocks, step.at, change.suggested);
  if (step.mode === 'recovered') {
    change.fields = withoutOutdated(clocks, change.fields, step.at);
  }

  // The currency is settled first, since it says what every amount means.
  const { currency } = change.fields as Fields<'items'>;
  const base =
    currency && contest.wins('currency')
      ? { ...storedIn(before, (before as Item).currency, currency), currency }
      : before;

  const fields = fieldsFor(step, base, change);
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

export function deleteRow(
  step: Step,
  { entity, id, itemId, moveTo }: Delete,
): void {
  const row = step.draft.get(entity, id, itemId);
  if (!row) {
    overlookMissing(step, entity, id);
    return;
  }
  if (entity === 'categories' && (row as Row<'categories'>).kind === 'other') {
    throw new EditError('conflict', 'The category "Other" cannot be deleted');
  }
  if (moveTo === id) throw fieldError('moveTo', 'Choose another category');
  const heir = moveTo && !isGone(step, 'categories', moveTo, 'moveTo');

  // A row with a derived id may have been made again since it was deleted,
  // and a recovering phone cannot have deleted a row that it never pulled.
  const { created, received = created } = clocksOf(step, entity, row);
  const derived = DEFINITIONS[entity].derivedId?.(row as never) === id;
  if (derived && created > step.at) return;
  if (step.mode === 'recovered' && received > step.at) return;
  removeRow(step, entity, row, heir ? moveTo : undefined);
}

export function changeSettings(step: Step, fields: Partial<Settings>): void {
  const { draft, instant } = step;
  const { user } = draft;
  const contest = new Contest(draft.settingsClocks, step.at);
  const updatedAt = instant > user.updatedAt ? instant : user.updatedAt;
  draft.user = { ...user, ...contest.winners(fields), updatedAt };
  draft.settingsClocks = contest.clocks;
}
