import { type ReactElement, useMemo } from 'react';

import { closetInsights } from '@almirah/core/wardrobe/closet';

import { PushedScreen } from '../../../components';
import { useHome, useUseDays } from '../../../hooks';
import { EmptyCloset } from '../components/EmptyCloset';
import { AdditionCard } from '../components/insights/AdditionCard';
import { NeverWornCard } from '../components/insights/NeverWornCard';
import { PaletteCard } from '../components/insights/PaletteCard';
import { WearCostCard } from '../components/insights/WearCostCard';
import { WorthCard } from '../components/insights/WorthCard';
import { useCloset } from '../hooks/useCloset';

export function InsightsScreen(): ReactElement {
  const closet = useCloset();
  const { today, currency, value } = useHome();
  const useDays = useUseDays();
  const insights = useMemo(
    () =>
      closetInsights(closet, {
        today,
        currency,
        values: value.values,
        useDays,
      }),
    [closet, today, currency, value, useDays],
  );

  return (
    <PushedScreen title="Insights">
      {closet.length === 0 ? (
        <EmptyCloset />
      ) : (
        <>
          <WorthCard insights={insights} pieces={closet.length} />
          <PaletteCard palette={insights.palette} />
          <WearCostCard
            title="Best cost per wear"
            garments={insights.bestValue}
          />
          <WearCostCard
            title="Worst cost per wear"
            garments={insights.worstValue}
          />
          <NeverWornCard garments={insights.neverWorn} />
          <AdditionCard />
        </>
      )}
    </PushedScreen>
  );
}
