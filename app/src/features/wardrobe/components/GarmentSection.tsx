import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { relativeDay } from '@almirah/core/basics/dates';
import { capitalise, formatCount } from '@almirah/core/basics/text';
import { update } from '@almirah/core/records';
import { type Clothing, type Garment, isOwned } from '@almirah/core/schemas';
import { costPerWear } from '@almirah/core/wardrobe/closet';

import {
  Button,
  ButtonRow,
  Card,
  Heading,
  OutOfSight,
  Stack,
  Stat,
  SwitchRow,
} from '../../../components';
import {
  useItemHistory,
  useMoney,
  useRows,
  useSave,
  useToday,
} from '../../../hooks';
import { OutfitTile } from '../../../shared/looks';
import { space } from '../../../theme';

import { OccasionChips } from './OccasionChips';

const OUTFIT_WIDTH = 132;

/** What a garment's detail has that other items' do not. */
export function GarmentSection({
  garment,
}: {
  garment: Garment;
}): ReactElement {
  const { id, clothing } = garment;
  const navigation = useNavigation();
  const save = useSave();
  const today = useToday();
  const money = useMoney(garment.currency);
  const lastWorn = useItemHistory(id).useDays.at(-1);
  const outfits = useRows('outfits').filter(outfit =>
    outfit.itemIds.includes(id),
  );
  const cost = costPerWear(garment);
  const set = (labels: Partial<Clothing>): unknown =>
    save([update('items', id, { clothing: labels })]);

  return (
    <>
      <Card>
        <Stack gap="md" style={styles.top}>
          <Stack row wrap gap="sm">
            <Stat label="Wears" value={formatCount(garment.useCount)} />
            <Stat
              label="Cost per wear"
              value={cost === null ? 'No price' : money(cost, 'exact')}
            />
            <Stat
              label="Last worn"
              value={
                lastWorn ? capitalise(relativeDay(lastWorn, today)) : 'Never'
              }
            />
          </Stack>
          {isOwned(garment) && (
            <ButtonRow>
              <Button
                grow
                label="Style this"
                icon="creation"
                onPress={() =>
                  navigation.navigate('Suggestions', { keep: [id] })
                }
              />
              {garment.photoKeys.length > 0 && (
                <Button
                  grow
                  label="Touch up"
                  icon="brush"
                  variant="tinted"
                  onPress={() => navigation.navigate('TouchUp', { itemId: id })}
                />
              )}
            </ButtonRow>
          )}
        </Stack>
        {isOwned(garment) && (
          <>
            <SwitchRow
              label="In the laundry"
              icon="washing-machine"
              hue="blue"
              value={clothing.inLaundry}
              onChange={inLaundry => set({ inLaundry })}
            />
            <SwitchRow
              label="Leave out of suggestions"
              icon="eye-off-outline"
              hue="grey"
              value={clothing.skipSuggestions}
              onChange={skipSuggestions => set({ skipSuggestions })}
            />
            {!clothing.skipSuggestions && <OccasionChips garment={garment} />}
          </>
        )}
      </Card>
      {outfits.length > 0 && (
        <Stack gap="sm" style={styles.outfits}>
          <Heading title="Outfits" />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.tiles}
          >
            <OutOfSight>
              {outfits.map(outfit => (
                <OutfitTile
                  key={outfit.id}
                  outfit={outfit}
                  width={OUTFIT_WIDTH}
                />
              ))}
            </OutOfSight>
          </ScrollView>
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.lg, paddingTop: space.md },
  outfits: { marginTop: space.sm },
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  tiles: {
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
