import type { ReactElement } from 'react';

import { formatCount, plural } from '@almirah/core/basics/text';
import {
  type ClosetInsights,
  RECENT_DAYS,
} from '@almirah/core/wardrobe/closet';

import {
  Card,
  Divider,
  ProgressBar,
  Stack,
  Stat,
  Text,
} from '../../../../components';
import { useMoney, useUser } from '../../../../hooks';

interface Props {
  insights: ClosetInsights;
  pieces: number;
}

export function WorthCard({ insights, pieces }: Props): ReactElement {
  const { worthMinor, paidMinor, averageWearMinor, uncounted, wornRecently } =
    insights;
  const { currency } = useUser();
  const money = useMoney(currency);
  const share = wornRecently / pieces;
  const worn = `Worn in the last ${RECENT_DAYS} days`;

  return (
    <>
      <Card padded>
        <Stack gap="md">
          <Stack>
            <Text variant="callout" tone="secondary">
              Wardrobe worth
            </Text>
            <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
              {money(worthMinor, 'whole')}
            </Text>
            {uncounted > 0 && (
              <Text variant="footnote" tone="secondary">
                {plural(uncounted, 'piece has', 'pieces have')} no value in{' '}
                {currency} yet
              </Text>
            )}
          </Stack>
          <Divider />
          <Stack row wrap gap="sm">
            <Stat label="Pieces" value={formatCount(pieces)} />
            <Stat label="Paid" value={money(paidMinor, 'whole')} />
            {averageWearMinor !== null && (
              <Stat label="Per wear" value={money(averageWearMinor, 'exact')} />
            )}
          </Stack>
        </Stack>
      </Card>
      <Card padded>
        <Text variant="callout" tone="secondary">
          {worn}
        </Text>
        <Stack gap="sm">
          <Stack row wrap align="baseline" justify="space-between">
            <Text variant="figure">{Math.round(share * 100)}%</Text>
            <Text variant="callout" tone="secondary">
              {formatCount(wornRecently)} of {plural(pieces, 'piece')}
            </Text>
          </Stack>
          <ProgressBar label={worn} value={share} />
        </Stack>
      </Card>
    </>
  );
}
