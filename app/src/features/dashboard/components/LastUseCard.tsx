import { type ReactElement, useMemo, useState } from 'react';
import { z } from 'zod';

import { worthAskingAbout } from '@almirah/core/belongings/advice';
import type { Item } from '@almirah/core/schemas';

import { Card, IconButton, Row } from '../../../components';
import { localValue, useHome, useLocalValue, useRows } from '../../../hooks';

import { LastUseSheet } from './LastUseSheet';

const FEWEST_TO_ASK = 3;
const wasAsked = localValue('dashboard.lastUseAsked', z.boolean(), false);

/** Offers advice before anything has had the time to become idle. */
export function LastUseCard(): ReactElement {
  const items = useRows('items');
  const home = useHome();
  const [isDone, setDone] = useLocalValue(wasAsked);
  const [asking, setAsking] = useState<Item[] | null>(null);
  const toAsk = useMemo(
    () => (isDone ? [] : worthAskingAbout(items, home)),
    [isDone, items, home],
  );

  return (
    <>
      {toAsk.length >= FEWEST_TO_ASK && (
        <Card>
          <Row
            icon="history"
            hue="amber"
            title="Worth keeping?"
            subtitle={`Say when you last used ${toAsk.length} things`}
            chevron={false}
            accessory={
              <IconButton
                variant="plain"
                icon="close"
                label="Don’t ask"
                onPress={() => setDone(true)}
              />
            }
            onPress={() => setAsking(toAsk)}
          />
        </Card>
      )}
      {asking && (
        <LastUseSheet
          items={asking}
          onFinish={() => setDone(true)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
