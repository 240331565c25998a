import { monthOf } from '../../basics/dates';
import type { ItemHistory, UsageEvent, ValuePoint } from '../../schemas';
import type { Write } from '../draft';
import {
  byDayThenTime,
  EMPTY_HISTORY,
  monthlyMarks,
  valuationOf,
} from '../history';
import { monthlyPointId, usageEventId } from '../ids';

import type { Replica } from './replica';

// The rules work on rows, and a phone keeps history packed. These unpack one
// item's rows for the rules, and pack what the rules wrote.

export function usageRows(replica: Replica, itemId: string): UsageEvent[] {
  const { uses, usedAt } = replica.history[itemId] ?? EMPTY_HISTORY;
  return uses.map((day, index) => {
    const at = new Date(usedAt[index] ?? day).toISOString();
    return {
      id: usageEventId(itemId, day),
      ownerId: replica.user.id,
      createdAt: at,
      updatedAt: at,
      itemId,
      at,
      day,
    };
  });
}

export function estimateRows(replica: Replica, itemId: string): ValuePoint[] {
  const { estimates } = replica.history[itemId] ?? EMPTY_HISTORY;
  return estimates.map(mark => ({
    confidence: null,
    ...mark,
    ownerId: replica.user.id,
    createdAt: mark.updatedAt,
    itemId,
  }));
}

export function pointRows(replica: Replica, itemId: string): ValuePoint[] {
  const marks = monthlyMarks(replica.history[itemId] ?? EMPTY_HISTORY);
  const monthly = marks.map(mark => ({
    ...mark,
    confidence: null,
    id: monthlyPointId(itemId, mark.at),
    ownerId: replica.user.id,
    createdAt: `${mark.at}T00:00:00.000Z`,
    updatedAt: `${mark.at}T00:00:00.000Z`,
    itemId,
  }));
  return [...monthly, ...estimateRows(replica, itemId)];
}

export function packUse(
  history: ItemHistory,
  { row, removed }: Write<'usageEvents'>,
): ItemHistory {
  const uses = [...history.uses];
  const usedAt = [...history.usedAt];
  const position = uses.filter(day => day < row.day).length;
  const replaced = uses[position] === row.day ? 1 : 0;
  uses.splice(position, replaced, ...(removed ? [] : [row.day]));
  usedAt.splice(position, replaced, ...(removed ? [] : [Date.parse(row.at)]));
  return { ...history, uses, usedAt };
}

function packMonthly(
  monthly: string,
  { row, removed }: Write<'valuePoints'>,
): string {
  const month = monthOf(row.at);
  const packed = `${row.at}=${row.valueMinor}`;
  // A new month is nearly always the latest, and comes for every item at once.
  if (!removed && monthly.slice(monthly.lastIndexOf(',') + 1) < month) {
    return monthly ? `${monthly},${packed}` : packed;
  }
  const others = monthly
    .split(',')
    .filter(point => point && !point.startsWith(month));
  return (removed ? others : [...others, packed].sort()).join(',');
}

export function packPoint(
  history: ItemHistory,
  write: Write<'valuePoints'>,
): ItemHistory {
  const { id, source } = write.row;
  if (source === 'depreciation') {
    return { ...history, monthly: packMonthly(history.monthly, write) };
  }
  const estimates = history.estimates.filter(mark => mark.id !== id);
  if (!write.removed) estimates.push(valuationOf(write.row));
  return { ...history, estimates: estimates.sort(byDayThenTime) };
}
