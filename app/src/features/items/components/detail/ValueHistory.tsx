import { type ReactElement, useState } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { POINT_LABELS, VALUE_LIFE_DAYS } from '@almirah/core/belongings/value';
import { removeValues, setValue, type Valuation } from '@almirah/core/records';
import type { Item, ValueMark } from '@almirah/core/schemas';

import { Menu, Row } from '../../../../components';
import { useMoney, useSave } from '../../../../hooks';
import { AmountSheet } from '../../../../shared/values';
import { useWorth } from '../../hooks/useWorth';

import { LogCard } from './LogCard';

/** Only valuations carry an id. Monthly points are the app's own record. */
function isValuation(mark: ValueMark): mark is Valuation {
  return 'id' in mark;
}

export function ValueHistory({ item }: { item: Item }): ReactElement {
  const save = useSave();
  const money = useMoney(item.currency);
  const { marks, current } = useWorth(item);
  const [valuing, setValuing] = useState(false);

  function removeValuation(mark: Valuation): void {
    const { changes, undo } = removeValues(item, [mark]);
    void save(changes, { message: 'Value removed', undo });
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
          onSave={amountMinor => save(setValue(item, amountMinor ?? 0))}
          onClose={() => setValuing(false)}
        />
      )}
    </>
  );
}
