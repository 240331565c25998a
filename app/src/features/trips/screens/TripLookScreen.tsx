import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';

import { formatDay } from '@almirah/core/basics/dates';
import type { TripLook } from '@almirah/core/schemas';
import { dayOfLook, isTrip, type Trip } from '@almirah/core/wardrobe/trips';

import {
  ActionRow,
  Banner,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  PushedScreen,
} from '../../../components';
import { useRow } from '../../../hooks';
import { Collage, useTryOnAction } from '../../../shared/looks';
import { makeStyles, radius } from '../../../theme';
import { OutfitChooser } from '../../outfits';
import { LookPieces } from '../components/LookPieces';
import { OccasionControl } from '../components/OccasionControl';
import { useLookNotes } from '../hooks/useLookNotes';
import { useTripLook } from '../hooks/useTripLook';

type Props = StaticScreenProps<{ id: string; lookId: string }>;

const COLLAGE_SIDE = 260;

export function TripLookScreen({ route }: Props): ReactElement {
  const list = useRow('lists', route.params.id);
  const look = list?.looks.find(({ id }) => id === route.params.lookId);
  if (isTrip(list) && look) return <LookDetail trip={list} look={look} />;
  return (
    <PushedScreen title="Look">
      <EmptyState icon="hanger" title="This look has left the trip" />
    </PushedScreen>
  );
}

function LookDetail({
  trip,
  look,
}: {
  trip: Trip;
  look: TripLook;
}): ReactElement {
  const styles = useStyles();
  const change = useTripLook(trip, look);
  const note = useLookNotes(trip)(look);
  const tryOn = useTryOnAction(look.itemIds);
  const [choosingTo, setChoosingTo] = useState<'swapFor' | 'add' | null>(null);
  const sharesItsDay = trip.looks.some(
    it => it !== look && it.dayIndex === look.dayIndex,
  );

  return (
    <PushedScreen
      title={formatDay(dayOfLook(trip, look), 'weekdayDate')}
      header={
        <OccasionControl
          label="What it is for"
          value={look.occasion}
          onChange={change.setOccasion}
        />
      }
      footer={
        <ButtonRow>
          <Button
            grow
            label="Another look"
            icon="shuffle-variant"
            onPress={change.another}
          />
          <Button variant="tinted" {...tryOn} />
        </ButtonRow>
      }
    >
      {note && <Banner tone="warning" message={note} />}
      {look.itemIds.length > 0 && (
        <>
          <View style={styles.canvas}>
            <Collage itemIds={look.itemIds} width={COLLAGE_SIDE} />
          </View>
          <LookPieces trip={trip} look={look} onSwap={change.swap} />
        </>
      )}
      <Card>
        <ActionRow
          label="Swap for a saved outfit"
          icon="swap-horizontal"
          onPress={() => setChoosingTo('swapFor')}
        />
        <ActionRow
          label="Add a saved outfit"
          icon="plus"
          onPress={() => setChoosingTo('add')}
        />
        <ActionRow
          label="Add an evening look"
          icon="weather-night"
          onPress={change.addEvening}
        />
        {sharesItsDay && (
          <ActionRow
            destructive
            label="Remove this look"
            icon="trash-can-outline"
            onPress={change.remove}
          />
        )}
      </Card>
      {choosingTo && (
        <OutfitChooser
          visible
          title="Saved outfits"
          onChoose={change[choosingTo]}
          onClose={() => setChoosingTo(null)}
        />
      )}
    </PushedScreen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  canvas: {
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colours.canvas,
  },
}));
