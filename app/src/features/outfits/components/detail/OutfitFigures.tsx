import { union } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { formatCount, plural } from '@almirah/core/basics/text';
import { subtotal } from '@almirah/core/belongings/browse';
import type { Outfit } from '@almirah/core/schemas';
import { daysLogged } from '@almirah/core/wardrobe/calendar';
import { daysWorn } from '@almirah/core/wardrobe/stylist';

import { Card, Stack, Stat } from '../../../../components';
import { useHome, useMoney, useRows, useUseDays } from '../../../../hooks';
import { usePieces } from '../../../../shared/looks';

export function OutfitFigures({ outfit }: { outfit: Outfit }): ReactElement {
  const home = useHome();
  const money = useMoney(home.currency);
  const uses = useUseDays();
  const worth = subtotal(usePieces(outfit.itemIds), home);
  const uncounted = Math.min(
    worth.count,
    worth.unvalued + worth.otherCurrencies + worth.gone,
  );
  const days = union(
    daysLogged(outfit.id, useRows('calendarEntries')),
    daysWorn(outfit.itemIds, itemId => uses[itemId] ?? []),
  ).sort();
  const latest = days[days.length - 1];
  const isThisYear = latest?.slice(0, 4) === home.today.slice(0, 4);
  const hasWorth = uncounted < worth.count;
  return (
    <Card
      padded
      footer={
        hasWorth && uncounted > 0
          ? `Worth leaves out ${plural(uncounted, 'piece')} with no current value in ${home.currency}.`
          : undefined
      }
    >
      <Stack row wrap gap="sm">
        <Stat
          label="Worth"
          value={hasWorth ? money(worth.totalMinor, 'whole') : 'No value yet'}
        />
        <Stat label="Wears" value={formatCount(days.length)} />
        <Stat
          label="Last worn"
          value={
            latest
              ? formatDay(latest, isThisYear ? 'dayMonth' : 'monthYear')
              : 'Not yet'
          }
        />
      </Stack>
    </Card>
  );
}
