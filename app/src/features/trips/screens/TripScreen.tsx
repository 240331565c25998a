import { type ReactElement, useState } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

import type { Contents } from '@almirah/core/belongings/lists';
import { isTrip, type Trip } from '@almirah/core/wardrobe/trips';

import {
  BarMenu,
  EmptyState,
  PushedScreen,
  SegmentedControl,
} from '../../../components';
import { useList } from '../../lists';
import { CalendarButton } from '../components/CalendarButton';
import { AddThingsButton, PackingList } from '../components/PackingList';
import { TripLooks } from '../components/TripLooks';
import { useTripActions } from '../hooks/useTripActions';

const VIEWS = [
  { value: 'looks', label: 'Looks' },
  { value: 'list', label: 'Packing list' },
] as const;

export function TripScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  const contents = useList(route.params.id);
  const list = contents?.list;
  if (contents && isTrip(list))
    return <TripDetail trip={list} contents={contents} />;
  return (
    <PushedScreen title="Trip">
      <EmptyState
        icon="bag-suitcase-off-outline"
        title="This trip was deleted"
      />
    </PushedScreen>
  );
}

function TripDetail({
  trip,
  contents,
}: {
  trip: Trip;
  contents: Contents;
}): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('looks');
  const { edit, packAgain, remove } = useTripActions(trip);
  const showsLooks = view === 'looks';
  return (
    <PushedScreen
      title={trip.title}
      scroll={showsLooks}
      actions={
        <BarMenu
          icon="dots-horizontal"
          label="Trip options"
          actions={[edit, packAgain, remove]}
        />
      }
      header={
        <SegmentedControl
          label="Trip view"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      }
      footer={
        showsLooks ? (
          <CalendarButton trip={trip} />
        ) : (
          <AddThingsButton contents={contents} />
        )
      }
    >
      {showsLooks ? (
        <TripLooks trip={trip} />
      ) : (
        <PackingList contents={contents} />
      )}
    </PushedScreen>
  );
}
