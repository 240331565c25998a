import type { ReactElement } from 'react';

import type { Weighing } from '@almirah/core/wardrobe/shopping';

import { Card, Divider, Spinner, Stack, Stat, Text } from '../../../components';
import { useMoney, useUser } from '../../../hooks';
import { ItemPicture } from '../../../shared/pictures';
import type { Tone } from '../../../theme';
import type { Wanted } from '../hooks/useWanted';

interface Props {
  wanted: Wanted;
  weighing: Weighing;
}

const VERDICTS: Record<Weighing['verdict'], { title: string; tone: Tone }> = {
  buy: { title: 'Worth buying', tone: 'positive' },
  maybe: { title: 'Think twice', tone: 'warning' },
  skip: { title: 'Leave it', tone: 'destructive' },
  unknown: { title: 'Can’t tell', tone: 'text' },
};

const PICTURE_SIDE = 88;

export function VerdictCard({ wanted, weighing }: Props): ReactElement {
  const money = useMoney(useUser().currency);
  const { verdict, reason, newLooks, wears, costPerWearMinor } = weighing;
  const { title, tone } = VERDICTS[verdict];
  const isLooking = wanted.recognition.busy;
  return (
    <Card padded>
      <Stack gap="md">
        <Stack row align="center" gap="md">
          <ItemPicture item={wanted.piece} side={PICTURE_SIDE} />
          <Stack grow role="status" aria-live="polite">
            {isLooking ? (
              <Spinner label="Taking a look…" />
            ) : (
              <>
                <Text variant="title" tone={tone}>
                  {title}
                </Text>
                <Text variant="callout">{reason}</Text>
              </>
            )}
          </Stack>
        </Stack>
        {!isLooking && wears && (
          <>
            <Divider />
            <Stack row wrap gap="md">
              <Stat label="New looks" value={newLooks ?? 0} />
              <Stat label="Wears a year" value={`~${wears.aYear}`} />
              {costPerWearMinor !== null && (
                <Stat label="Per wear" value={`~${money(costPerWearMinor)}`} />
              )}
            </Stack>
          </>
        )}
      </Stack>
    </Card>
  );
}
