import { type ReactElement, useState } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { upkeepOf } from '@almirah/core/belongings/value';
import type { Item, MaintenanceEntry } from '@almirah/core/schemas';

import { Row } from '../../../../components';
import { useMoney } from '../../../../hooks';
import { useMaintenance } from '../../hooks/useWorth';

import { LogCard } from './LogCard';
import { MaintenanceSheet } from './MaintenanceSheet';

export function MaintenanceLog({ item }: { item: Item }): ReactElement {
  const money = useMoney(item.currency);
  const entries = useMaintenance(item.id);
  const [editing, setEditing] = useState<{ entry?: MaintenanceEntry }>();
  const spent = upkeepOf(entries);

  return (
    <>
      <LogCard
        title="Maintenance"
        detail={spent > 0 ? `${money(spent)} spent` : undefined}
        entries={entries}
        add={{
          label: 'Log a repair or service',
          onPress: () => setEditing({}),
        }}
        draw={entry => (
          <Row
            key={entry.id}
            title={entry.note || 'Maintenance'}
            subtitle={formatDay(entry.date)}
            value={
              entry.amountMinor === null
                ? null
                : money(entry.amountMinor, 'exact')
            }
            onPress={() => setEditing({ entry })}
          />
        )}
      />
      {editing && (
        <MaintenanceSheet
          item={item}
          entry={editing.entry}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
