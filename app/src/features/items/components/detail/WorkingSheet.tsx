import type { ReactElement } from 'react';

import { addDays, formatDay } from '@almirah/core/basics/dates';
import { plural } from '@almirah/core/basics/text';
import {
  type CurrentValue,
  VALUE_LIFE_DAYS,
} from '@almirah/core/belongings/value';
import type { Item } from '@almirah/core/schemas';

import { Banner, Card, NoteRow, Row, Sheet } from '../../../../components';
import { useMoney } from '../../../../hooks';
import { doubtText } from '../../../../shared/values';
import { ESTIMATE_LABELS, ESTIMATE_NAMES } from '../../form/values';
import type { Worth } from '../../hooks/useWorth';

interface Props {
  item: Item;
  worth: Worth;
  onClose: () => void;
}

function origin({ source, since }: CurrentValue, hasBook: boolean): string {
  const from = since ? ` of ${formatDay(since)}` : '';
  const then =
    since && hasBook
      ? ` The book value takes over on ${formatDay(addDays(since, VALUE_LIFE_DAYS))}.`
      : '';
  switch (source) {
    case 'manual':
      return `The current value is your own figure${from}.${then}`;
    case 'ai':
      return `The current value is the estimate${from}.${then}`;
    case 'estimate':
      return `The current value is the last estimate${from}. Add a price and a purchase date to follow its depreciation.`;
    case 'price':
      return 'The current value is the price paid. Add a purchase date to follow its depreciation.';
    default:
      return 'The current value is the book value: what you paid, less an even share for each year of its life.';
  }
}

/** Shows how each figure on the value card was reached. */
export function WorkingSheet({ item, worth, onClose }: Props): ReactElement {
  const format = useMoney(item.currency);
  const money = (amountMinor: number): string => format(amountMinor, 'exact');
  const { current, book, cost } = worth;
  const estimates = ESTIMATE_NAMES.flatMap(name => {
    const estimate = worth.estimates[name];
    return estimate ? { name, ...estimate } : [];
  });

  return (
    <Sheet visible title="The sums" onClose={onClose}>
      <Banner message={origin(current, book !== null)} />
      {book && (
        <Card
          footer={
            book.lifeYears === 0
              ? 'With an expected life of 0 years, it keeps its value.'
              : `It never falls below ${book.residualPct}% of the price, which is ${money(book.floorMinor)}.`
          }
        >
          <Row title="Paid" value={money(book.priceMinor)} />
          {book.lifeYears > 0 && (
            <Row
              title="Depreciation"
              subtitle={`${plural(Number(book.years.toFixed(2)), 'year')} into a ${book.lifeYears}-year life`}
              value={`− ${money(book.priceMinor - book.amountMinor)}`}
            />
          )}
          <Row
            strong
            title="Book value"
            value={money(book.amountMinor)}
            valueTone="text"
          />
        </Card>
      )}
      {cost && (
        <Card>
          <Row title="Paid" value={money(cost.priceMinor)} />
          <Row title="Maintenance" value={`+ ${money(cost.upkeepMinor)}`} />
          <Row
            title={cost.sold ? 'Sold for' : 'Resale value'}
            value={`− ${money(cost.recoveredMinor)}`}
          />
          <Row
            strong
            title="Cost to own"
            value={money(cost.totalMinor)}
            valueTone="text"
          />
        </Card>
      )}
      {estimates.length > 0 && (
        <Card label="Estimates">
          {estimates.map(estimate => (
            <NoteRow
              key={estimate.name}
              label={`${ESTIMATE_LABELS[estimate.name]}, ${format(estimate.amountMinor)}`}
              text={`${doubtText(estimate, format)}. ${estimate.basis}`}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
