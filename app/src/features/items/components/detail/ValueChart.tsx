import type { ComponentProps, ReactElement } from 'react';

import {
  type Day,
  dayFromNumber,
  dayNumber,
  formatDay,
} from '@almirah/core/basics/dates';
import { STATUS_LABELS } from '@almirah/core/belongings/browse';
import {
  depreciationCurve,
  POINT_LABELS,
} from '@almirah/core/belongings/value';
import { isOwned, type Item, type ValueMark } from '@almirah/core/schemas';

import { LineChart } from '../../../../components/charts';
import { useMoney } from '../../../../hooks';

interface Props {
  item: Item;
  marks: readonly ValueMark[];
  /** Today, or the day that the item left. */
  on: Day;
}

type Drawing = Pick<
  ComponentProps<typeof LineChart>,
  'label' | 'points' | 'projection' | 'marks' | 'ticks'
>;
type Point = Drawing['points'][number];

function point(day: Day, y: number, what: string): Point {
  return { x: dayNumber(day), y, caption: `${what}, ${formatDay(day)}` };
}

function monthAt({ x }: Point): string {
  return formatDay(dayFromNumber(x), 'monthYear');
}

function endTicks(line: Point[]): Drawing['ticks'] {
  return [...line.slice(0, 1), ...line.slice(-1)].map(end => ({
    x: end.x,
    label: monthAt(end),
  }));
}

function depreciation(
  item: Item,
  on: Day,
  valuations: Point[],
): Drawing | null {
  const curve = depreciationCurve(item, on);
  if (!curve) return null;
  const owned = isOwned(item);
  const points = curve.past.map(at =>
    point(at.day, at.amountMinor, 'Book value'),
  );
  const projection = owned
    ? curve.future.map(at => point(at.day, at.amountMinor, 'Expected'))
    : [];
  const now = {
    x: dayNumber(on),
    label: owned ? 'Today' : STATUS_LABELS[item.status],
    strong: true,
  };
  const ticks = [...endTicks([...points, ...projection]), now];
  return {
    label: 'Depreciation',
    points,
    projection,
    marks: valuations,
    ticks,
  };
}

function valuationsAlone(item: Item, valuations: Point[]): Drawing {
  const { purchaseDate, purchasePriceMinor } = item;
  const paid =
    purchaseDate && purchasePriceMinor !== null
      ? [point(purchaseDate, purchasePriceMinor, 'Paid')]
      : [];
  const points = [...paid, ...valuations].sort((a, b) => a.x - b.x);
  return { label: 'Value over time', points, ticks: endTicks(points) };
}

/** The book value's line with valuations beside it, or the valuations alone. */
export function ValueChart({ item, marks, on }: Props): ReactElement | null {
  const money = useMoney(item.currency);
  const valuations = marks
    .filter(mark => mark.source !== 'depreciation')
    .map(mark => point(mark.at, mark.valueMinor, POINT_LABELS[mark.source]));
  const drawing =
    depreciation(item, on, valuations) ?? valuationsAlone(item, valuations);
  const first = drawing.points[0];
  const last = drawing.projection?.at(-1) ?? drawing.points.at(-1);
  if (!first || !last || first.x === last.x) return null;

  return (
    <LineChart
      {...drawing}
      fromZero
      summary={`From ${money(first.y)} in ${monthAt(first)} to ${money(last.y)} in ${monthAt(last)}.`}
      formatValue={amount => money(amount)}
      formatLevel={amount => money(amount, 'compact')}
    />
  );
}
