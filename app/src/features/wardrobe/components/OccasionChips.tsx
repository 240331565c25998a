import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { OCCASION_LABELS } from '@almirah/core/catalogue';
import { type Garment, OCCASIONS } from '@almirah/core/schemas';
import { setOccasion } from '@almirah/core/wardrobe/closet';
import { isFor } from '@almirah/core/wardrobe/stylist';

import { Chip, ChipRow, Divider, Text } from '../../../components';
import { useSave } from '../../../hooks';
import { space } from '../../../theme';

export function OccasionChips({ garment }: { garment: Garment }): ReactElement {
  const save = useSave();
  return (
    <View style={styles.row}>
      <Divider atTop inset />
      <Text variant="footnote" tone="secondary">
        Suggested for
      </Text>
      <ChipRow wrap label="Suggested for">
        {OCCASIONS.map(occasion => {
          const selected = isFor(garment, occasion);
          return (
            <Chip
              key={occasion}
              tinted
              label={OCCASION_LABELS[occasion]}
              selected={selected}
              onPress={() =>
                save(setOccasion(garment, occasion, !selected).changes)
              }
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
