import { type ReactElement, useMemo } from 'react';
import { uniq } from 'es-toolkit/array';

import { plural } from '@almirah/core/basics/text';
import { WEATHER_LABELS } from '@almirah/core/catalogue';
import type { TripLook } from '@almirah/core/schemas';
import {
  datesText,
  looksInOrder,
  type Trip,
} from '@almirah/core/wardrobe/trips';

import { Banner, Card, Row, Stack, useColumnWidth } from '../../../components';
import { useAddClothes } from '../../../shared/garments';
import { useStylist } from '../../../shared/looks';
import { usePack, useSaveTrip } from '../hooks/usePacking';
import { useTripActions } from '../hooks/useTripActions';

import { LookCard } from './LookCard';

export function TripLooks({ trip }: { trip: Trip }): ReactElement {
  const width = useColumnWidth(2);
  const { edit } = useTripActions(trip);
  const { weather, rain } = trip.forecast;
  const dressed = trip.looks.filter(look => look.itemIds.length > 0);
  const bare = trip.looks.find(look => look.itemIds.length === 0);
  const pieces = uniq(dressed.flatMap(look => look.itemIds));
  return (
    <>
      <Card>
        <Row
          strong
          solidIcon
          icon="bag-suitcase"
          hue="teal"
          title={
            dressed.length > 0
              ? `${plural(dressed.length, 'look')} from ${plural(pieces.length, 'piece')}`
              : 'No looks yet'
          }
          subtitle={`${datesText(trip)} · ${WEATHER_LABELS[weather]}${rain ? ' and wet' : ''}`}
          onPress={edit.onPress}
        />
      </Card>
      {bare && <BareDays trip={trip} look={bare} />}
      <Stack row wrap gap="md">
        {looksInOrder(trip).map(look => (
          <LookCard key={look.id} trip={trip} look={look} width={width} />
        ))}
      </Stack>
    </>
  );
}

/** Says why a day has no look, or offers one now that the closet can make it. */
function BareDays({
  trip,
  look: { occasion },
}: {
  trip: Trip;
  look: TripLook;
}): ReactElement {
  const stylist = useStylist();
  const addClothes = useAddClothes();
  const pack = usePack(trip);
  const saveTrip = useSaveTrip();
  const { forecast } = trip;
  const { missing } = useMemo(
    () => stylist.suggest({ ...forecast, occasion, count: 1 }),
    [stylist, forecast, occasion],
  );
  if (missing)
    return (
      <Banner
        tone="warning"
        message={missing}
        action={{ ...addClothes, icon: undefined }}
      />
    );
  const fill = {
    label: 'Fill in',
    onPress: () => saveTrip(trip, { looks: pack(trip) }, 'Looks chosen'),
  };
  return <Banner message="Some days have no look yet." action={fill} />;
}
