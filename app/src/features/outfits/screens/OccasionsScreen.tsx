import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { goesOut, traitsOf } from '@almirah/core/catalogue';
import { update } from '@almirah/core/records';
import type { Garment } from '@almirah/core/schemas';
import { closetOf, setOccasion } from '@almirah/core/wardrobe/closet';
import { inDressingOrder } from '@almirah/core/wardrobe/pieces';
import { isFor } from '@almirah/core/wardrobe/stylist';

import {
  EmptyState,
  PushedScreen,
  SegmentedControl,
  Text,
  TileGrid,
} from '../../../components';
import { localValue, useLocalValue, useRows, useSave } from '../../../hooks';
import { useAddClothes } from '../../../shared/garments';
import { space } from '../../../theme';
import { TickTile } from '../components/TickTile';

export const HAS_SEEN_OCCASIONS = localValue(
  'outfits.hasSeenOccasions',
  z.boolean(),
  false,
);

const PLACES = [
  {
    value: 'work',
    label: 'Work',
    hint: 'Ticked pieces are suggested for work.',
  },
  {
    value: 'party',
    label: 'Going out',
    hint: 'Ticked pieces are suggested for parties.',
  },
  {
    value: 'home',
    label: 'Home only',
    hint: 'Ticked pieces are never suggested.',
  },
] as const;
type Place = (typeof PLACES)[number]['value'];

function Tile({
  garment,
  place,
  width,
}: {
  garment: Garment;
  place: Place;
  width: number;
}): ReactElement {
  const save = useSave();
  const checked =
    place === 'home' ? garment.clothing.skipSuggestions : isFor(garment, place);

  function toggle(): void {
    void save(
      place === 'home'
        ? [
            update('items', garment.id, {
              clothing: { skipSuggestions: !checked },
            }),
          ]
        : setOccasion(garment, place, !checked).changes,
    );
  }

  return <TickTile {...{ garment, width, checked }} onPress={toggle} />;
}

/** Starts from the stylist's own guesses, so that the owner only corrects them. */
export function OccasionsScreen(): ReactElement {
  const items = useRows('items');
  const addClothes = useAddClothes();
  const [, setSeen] = useLocalValue(HAS_SEEN_OCCASIONS);
  const [place, setPlace] = useState<Place>('work');
  const garments = useMemo(
    () => inDressingOrder(closetOf(items).filter(it => goesOut(traitsOf(it)))),
    [items],
  );
  useEffect(() => void setSeen(true), [setSeen]);

  return (
    <PushedScreen
      scroll={false}
      title="What you wear where"
      header={
        <>
          <SegmentedControl
            label="Where"
            options={PLACES}
            value={place}
            onChange={setPlace}
          />
          <Text
            variant="footnote"
            tone="secondary"
            align="center"
            style={styles.hint}
          >
            {PLACES.find(({ value }) => value === place)?.hint} Tap to change.
          </Text>
        </>
      }
    >
      <TileGrid
        key={place}
        data={garments}
        narrowest={84}
        keyOf={({ id }) => id}
        renderTile={(garment, width) => <Tile {...{ garment, place, width }} />}
        empty={
          <EmptyState
            icon="hanger"
            title="Nothing to sort yet"
            action={addClothes}
          />
        }
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: space.xs },
});
