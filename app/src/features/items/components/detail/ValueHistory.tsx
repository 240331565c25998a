import { type ReactElement, useState } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { POINT_LABELS, VALUE_LIFE_DAYS } from '@almirah/core/belongings/value';
import { create, remove, update } from '@almirah/core/records';
import type { Change, Item, ValueMark } from '@almirah/core/schemas';

import { Menu, Row } from '../../../../components';
import { useMoney, useSave, useToday } from '../../../../hooks';
import { useWorth } from '../../hooks/useWorth';

import { AmountSheet } from './AmountSheet';
import { LogCard } from './LogCard';

/** Only valuations carry an id. Monthly points are the app's own record. */
type Valuation = ValueMark & { id: string };

function isValuation(mark: ValueMark): mark is Valuation {
  return 'id' in mark;
}

export function ValueHistory({ item }: { item: Item }): ReactElement {
  const save = useSave();
  const today = useToday();
  const money = useMoney(item.currency);
  const { marks, current } = useWorth(item);
  const [valuing, setValuing] = useState(false);
  const { id: itemId, estValueMinor, estConfidence } = item;

  function pointOf({ at, valueMinor, source }: ValueMark): Change {
    return create('valuePoints', { itemId, at, valueMinor, source });
  }

  function setValue(valueMinor: number): Promise<boolean> {
    return save([
      update('items', itemId, {
        estValueMinor: valueMinor,
        estConfidence: null,
      }),
      pointOf({ at: today, valueMinor, source: 'manual' }),
    ]);
  }

  function removeValuation(mark: Valuation): void {
    const changes: Change[] = [remove('valuePoints', mark.id, { itemId })];
    const undo = [pointOf(mark)];
    // The item's own estimate is a copy of its latest valuation.
    if (mark === marks.filter(isValuation).at(-1)) {
      changes.push(update('items', itemId, { estValueMinor: null }));
      undo.push(update('items', itemId, { estValueMinor, estConfidence }));
    }
    save(changes, { message: 'Value removed', undo });
  }

  function draw(mark: ValueMark): ReactElement {
    const row = {
      title: formatDay(mark.at),
      subtitle: POINT_LABELS[mark.source],
      value: money(mark.valueMinor, 'exact'),
    };
    if (!isValuation(mark)) return <Row key={mark.at} {...row} />;
    const removal = {
      label: 'Remove this value',
      destructive: true,
      onPress: () => removeValuation(mark),
    };
    return (
      <Menu key={mark.id} actions={[removal]}>
        {open => (
          <Row {...row} valueTone="accent" chevron={false} onPress={open} />
        )}
      </Menu>
    );
  }

  return (
    <>
      <LogCard
        title="Value history"
        entries={[...marks].reverse()}
        draw={draw}
        add={{ label: 'Set today’s value', onPress: () => setValuing(true) }}
      />
      {valuing && (
        <AmountSheet
          required
          title="Today’s value"
          label="Worth"
          note={`Your figure stands in for the book value for ${VALUE_LIFE_DAYS} days.`}
          currency={item.currency}
          amountMinor={current.amountMinor}
          onSave={amountMinor => setValue(amountMinor ?? 0)}
          onClose={() => setValuing(false)}
        />
      )}
    </>
  );
}
