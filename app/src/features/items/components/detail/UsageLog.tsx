import { type ReactElement, useState } from 'react';

import { formatDay, relativeDay } from '@almirah/core/basics/dates';
import { capitalise, plural } from '@almirah/core/basics/text';
import type { Item } from '@almirah/core/schemas';

import { IconButton, Row } from '../../../../components';
import { useToday } from '../../../../hooks';
import { useServices } from '../../../../services';
import { useUsage } from '../../hooks/useUsage';

import { LogCard } from './LogCard';

export function UsageLog({ item }: { item: Item }): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const { days, log, forget } = useUsage(item.id);
  const [picking, setPicking] = useState(false);

  return (
    <>
      <LogCard
        title="Usage log"
        detail={days.length > 0 ? plural(days.length, 'use') : 'Not used yet'}
        entries={[...days].reverse()}
        add={{ label: 'Log a past use', onPress: () => setPicking(true) }}
        draw={day => (
          <Row
            key={day}
            title={formatDay(day)}
            value={capitalise(relativeDay(day, today))}
            accessory={
              <IconButton
                icon="close-circle"
                variant="quiet"
                label={`Remove the use on ${formatDay(day)}`}
                onPress={() => forget(day)}
              />
            }
          />
        )}
      />
      {picking && (
        <DatePicker
          title="Used on"
          value={today}
          latest={today}
          onCancel={() => setPicking(false)}
          onPick={day => {
            setPicking(false);
            log(day);
          }}
        />
      )}
    </>
  );
}
