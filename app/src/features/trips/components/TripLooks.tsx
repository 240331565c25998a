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
import { useLookNotes } from '../hooks/useLookNotes';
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
  const looks = looksInOrder(trip);
  const notes = looks.map(useLookNotes(trip));
  // What holds for most of the days is said once.
  const daysWith = (note?: string): number =>
    notes.filter(it => it === note).length;
  const common = notes.find(
    (note, at) =>
      note &&
      dressed.includes(looks[at]!) &&
      daysWith(note) > Math.max(1, looks.length / 2),
  );
  const isEveryDay = daysWith(common) === looks.length;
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
      {common && (
        <Banner
          tone="warning"
          title={isEveryDay ? 'Every day' : 'Most days'}
          message={common}
        />
      )}
      <Stack row wrap gap="md">
        {looks.map((look, at) => (
          <LookCard
            key={look.id}
            trip={trip}
            look={look}
            note={notes[at] === common ? undefined : notes[at]}
            width={width}
          />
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
