import type { ItemHistory, ValueMark, ValuePoint } from '../schemas';

export const EMPTY_HISTORY: ItemHistory = {
  uses: [],
  usedAt: [],
  estimates: [],
  monthly: '',
};

function compare(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

type Timed = Pick<ValuePoint, 'at' | 'updatedAt'>;

export function byDayThenTime(a: Timed, b: Timed): number {
  return compare(a.at, b.at) || compare(a.updatedAt, b.updatedAt);
}

export type Valuation = ItemHistory['estimates'][number];

export function valuationOf(point: Valuation): Valuation {
  const { id, at, valueMinor, source, updatedAt, confidence } = point;
  const mark = { id, at, valueMinor, source, updatedAt };
  return confidence ? { ...mark, confidence } : mark;
}

export function monthlyMarks({ monthly }: ItemHistory): ValueMark[] {
  if (monthly === '') return [];
  return monthly.split(',').map(packed => ({
    at: packed.slice(0, 10),
    valueMinor: Number(packed.slice(11)),
    source: 'depreciation',
  }));
}

/** Every value point of an item, oldest first. */
export function marksOf(history: ItemHistory): ValueMark[] {
  // Hermes does not promise a stable sort, so the position breaks ties.
  return [...monthlyMarks(history), ...history.estimates]
    .map((mark, position) => ({ mark, position }))
    .sort((a, b) => compare(a.mark.at, b.mark.at) || a.position - b.position)
    .map(({ mark }) => mark);
}
