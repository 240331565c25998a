import { type ReactElement, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';

import { dashboardFigures } from '@almirah/core/belongings/dashboard';

import {
  Card,
  EmptyState,
  IconButton,
  OutOfSight,
  TabScreen,
} from '../../../components';
import { useHome, useMarksOf, useRows } from '../../../hooks';
import { TodayCard } from '../../outfits';
import { ReminderRow, useDueReminders } from '../../reminders';
import { SyncBadge } from '../../sync';
import { CategoriesCard } from '../components/CategoriesCard';
import { IdleCard } from '../components/IdleCard';
import { LastUseCard } from '../components/LastUseCard';
import { MostUsedCard } from '../components/MostUsedCard';
import { SpendingCard } from '../components/SpendingCard';
import { Tiles } from '../components/Tiles';
import { Uncounted } from '../components/Uncounted';
import { ValueCard } from '../components/ValueCard';

const REMINDERS_SHOWN = 3;

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const items = useRows('items');
  const marksOf = useMarksOf();
  const home = useHome();
  const due = useDueReminders();
  const figures = useMemo(
    () => dashboardFigures(items, marksOf, home),
    [items, marksOf, home],
  );
  const addItem = (): void => navigation.navigate('AddItem');

  return (
    <TabScreen
      title="Dashboard"
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon="magnify"
            label="Search"
            onPress={() =>
              navigation.navigate('ItemResults', {
                title: 'Search',
                filter: {},
                searching: true,
              })
            }
          />
          <IconButton icon="plus" label="Add item" onPress={addItem} />
        </>
      }
    >
      <ValueCard
        value={home.value}
        months={figures.months}
        change={figures.change}
      />
      <Uncounted value={home.value} />
      <TodayCard />
      {items.length === 0 ? (
        <Card>
          <EmptyState
            icon="package-variant"
            title="Nothing here yet"
            message="Photograph it, scan it or type its name, and see what it is worth."
            action={{ label: 'Add your first item', onPress: addItem }}
            secondaryAction={{
              label: 'Import a spreadsheet',
              onPress: () => navigation.navigate('Import'),
            }}
          />
        </Card>
      ) : (
        <Tiles
          idle={figures.idleCount}
          due={due.length}
          forSale={figures.forSaleCount}
        />
      )}
      <LastUseCard />
      <CategoriesCard
        slices={figures.categories}
        itemCount={home.value.owned}
      />
      <OutOfSight>
        <MostUsedCard items={figures.mostUsed} />
        {due.length > 0 && (
          <Card
            title="Reminders"
            action={{
              label: 'See all',
              onPress: () => navigation.navigate('Reminders'),
            }}
          >
            {due.slice(0, REMINDERS_SHOWN).map(reminder => (
              <ReminderRow key={reminder.id} reminder={reminder} showItem />
            ))}
          </Card>
        )}
        <SpendingCard months={figures.months} />
        <IdleCard items={figures.dearestIdle} />
      </OutOfSight>
    </TabScreen>
  );
}
