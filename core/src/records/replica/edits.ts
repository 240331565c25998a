import { groupBy } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import {
  type Change,
  type Edit,
  isTableEntity,
  type Item,
  type ItemHistory,
} from '../../schemas';
import { amountsOf, hasCurrency } from '../amounts';
import { draftEdit } from '../apply';
import { Draft } from '../draft';
import { EditError } from '../editError';
import { EMPTY_HISTORY } from '../history';
import { newId } from '../ids';
import { isPricing, pricedId } from '../rules/lotShares';
import { parseEdit } from '../validate';
import { SYNC_VERSION, zoneAt } from '../versions';

import { packPoint, packUse } from './historyRows';
import { historyPatch, patched, patchTables, type Replica } from './replica';
import { replicaSource } from './replicaSource';

/** Notes on each change the currency that the owner saw beside its amounts. */
function withCurrencies(replica: Replica, changes: Change[]): Change[] {
  const chosen = new Map<string, string>();
  return changes.map(change => {
    if (change.op !== 'create' && change.op !== 'update') return change;
    const { currency, itemId = change.id } = change.fields as {
      currency?: string;
      itemId?: string;
    };
    if (currency) chosen.set(itemId, currency);

    if (change.op === 'create' && hasCurrency(change.entity)) {
      const fields = { currency: replica.user.currency, ...change.fields };
      return { ...change, fields } as Change;
    }
    const { entity, fields } = change;
    if (change.amountsIn || !amountsOf(entity, fields).length) return change;

    const row = isTableEntity(entity) && replica.tables[entity][change.id];
    const id = (row && 'itemId' in row && row.itemId) || itemId;
    const amountsIn = chosen.get(id) ?? replica.tables.items[id]?.currency;
    return amountsIn ? { ...change, amountsIn } : change;
  });
}

/** Notes beside an item's amounts the other records of its lot, which they are not for. */
function withLots({ tables: { items } }: Replica, changes: Change[]): Change[] {
  let lots: Record<string, Item[]> | undefined;
  return changes.map(change => {
    const item = isPricing(change) && items[pricedId(change)];
    if (!item || change.apartFrom) return change;
    lots ??= groupBy(Object.values(items), ({ lotId }) => lotId ?? '');
    const others = lots[item.lotId ?? item.id] ?? [];
    const apart = others.map(({ id, quantity }) => [id, quantity]);
    return { ...change, apartFrom: Object.fromEntries(apart) };
  });
}

/** A valid edit, ready to queue, or an `EditError`. */
export function makeEdit(
  replica: Replica,
  changes: readonly Change[],
  { now, today, notBefore }: { now: string; today: Day; notBefore?: string },
): Edit {
  const edit = parseEdit({
    id: newId(),
    version: SYNC_VERSION,
    updatedAt: now,
    today,
    zone: zoneAt(now),
    changes,
    ...(notBefore && { notBefore }),
  });
  return {
    ...edit,
    changes: withLots(replica, withCurrencies(replica, edit.changes)),
  };
}

function withDraft(replica: Replica, draft: Draft): Replica {
  const histories = new Map<string, ItemHistory>();
  const historyOf = (itemId: string): ItemHistory =>
    histories.get(itemId) ?? replica.history[itemId] ?? EMPTY_HISTORY;

  for (const write of draft.writesTo('usageEvents')) {
    const { itemId } = write.row;
    histories.set(itemId, packUse(historyOf(itemId), write));
  }
  for (const write of draft.writesTo('valuePoints')) {
    const { itemId } = write.row;
    histories.set(itemId, packPoint(historyOf(itemId), write));
  }
  return {
    user: draft.user,
    tables: patchTables(replica.tables, entity =>
      draft
        .writesTo(entity)
        .map(({ row, removed }) => [row.id, removed ? null : row]),
    ),
    history: patched(
      replica.history,
      Array.from(histories, entry => historyPatch(...entry)),
    ),
  };
}

/** What did not change keeps its identity. Throws an `EditError`. */
export function applyEdit(replica: Replica, edit: Edit): Replica {
  return withDraft(replica, draftEdit(replicaSource(replica), edit).draft);
}

/** Lays a queue over the server's rows, less the edits that no longer apply. */
export function replayEdits(replica: Replica, edits: readonly Edit[]): Replica {
  if (edits.length === 0) return replica;
  const all = new Draft(replicaSource(replica));
  for (const edit of edits) {
    try {
      all.absorb(draftEdit(all, edit).draft);
    } catch (error) {
      // The server will refuse it too, and the owner then sees the reason.
      if (!(error instanceof EditError)) throw error;
    }
  }
  return withDraft(replica, all);
}
