import type { ReactElement } from 'react';

import { dayFromNumber, dayNumber, formatDay } from '@almirah/core/dates';
import type { Day, Item, ValueMark } from '@almirah/core/schemas';
import { depreciationCurve, POINT_LABELS } from '@almirah/core/valuation';

import { LineChart } from '../../../../components/charts';
import { useMoney } from '../../hooks/useMoney';

interface Props {
  item: Item;
  marks: readonly ValueMark[];
  /** Today, or the day that the item left. */
  on: Day;
  onLabel: string;
}

function point(
  day: Day,
  y: number,
  what: string,
): { x: number; y: number; caption: string } {
  return { x: dayNumber(day), y, caption: `${what}, ${formatDay(day)}` };
}

function tick(day: Day): { x: number; label: string } {
  return { x: dayNumber(day), label: formatDay(day, 'monthYear') };
}

/** The book value's line with valuations beside it, or the valuations alone. */
export function ValueChart({
  item,
  marks,
  on,
  onLabel,
}: Props): ReactElement | null {
  const money = useMoney(item.currency);
  const formats = {
    formatValue: (amount: number) => money(amount),
    formatLevel: (amount: number) => money(amount, 'compact'),
  };
  const valuations = marks.filter(mark => mark.source !== 'depreciation');
  const dots = valuations.map(mark =>
    point(mark.at, mark.valueMinor, POINT_LABELS[mark.source]),
  );
  const curve = depreciationCurve(item, on);

  if (curve) {
    const [start, end] = [curve.past[0]!, curve.future.at(-1)];
    const ending = end
      ? `, and reaches ${money(end.amountMinor)} by ${tick(end.day).label}`
      : '';
    return (
      <LineChart
        {...formats}
        fromZero
        label="Depreciation"
        summary={`Book value falls from ${money(start.amountMinor)} in ${tick(start.day).label} to ${money(curve.past.at(-1)!.amountMinor)}${ending}.`}
        points={curve.past.map(at =>
          point(at.day, at.amountMinor, 'Book value'),
        )}
        projection={curve.future.map(at =>
          point(at.day, at.amountMinor, 'Expected'),
        )}
        marks={dots}
        ticks={[
          tick(start.day),
          { ...tick(on), label: onLabel, strong: true },
          ...(end ? [tick(end.day)] : []),
        ]}
      />
    );
  }

  const { purchaseDate, purchasePriceMinor } = item;
  if (purchaseDate && purchasePriceMinor !== null) {
    dots.push(point(purchaseDate, purchasePriceMinor, 'Paid'));
  }
  const line = dots.sort((a, b) => a.x - b.x);
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || first.x === last.x) return null;
  return (
    <LineChart
      {...formats}
      fromZero
      label="Value over time"
      summary={`From ${money(first.y)} (${first.caption}) to ${money(last.y)} (${last.caption}).`}
      points={line}
      ticks={[first, last].map(({ x }) => tick(dayFromNumber(x)))}
    />
  );
}
