import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { occasionLabel } from '@almirah/core/catalogue';
import { OCCASIONS, type Outfit } from '@almirah/core/schemas';

import { Card, Chip, ChipRow, EmptyState, TileGrid } from '../../../components';
import { useRows } from '../../../hooks';
import { OutfitTile } from '../../../shared/looks';
import { GarmentFan } from '../../../shared/pictures';
import { space } from '../../../theme';

interface Props {
  /** Makes the grid a chooser. Without this, a tile opens its outfit. */
  onChoose?: (outfit: Outfit) => void;
}

/** Those in use: ours in their usual order, then any others. */
function occasionsOf(outfits: readonly Outfit[]): string[] {
  const used = outfits.flatMap(outfit => outfit.occasion || []);
  return [...new Set([...OCCASIONS.filter(it => used.includes(it)), ...used])];
}

/** The saved outfits, newest first. */
export function OutfitsView({ onChoose }: Props): ReactElement {
  const navigation = useNavigation();
  const outfits = useRows('outfits');
  const occasions = useMemo(() => occasionsOf(outfits), [outfits]);
  const [chosen, choose] = useState<string>();
  const occasion = occasions.find(it => it === chosen);
  const shown = useMemo(
    () =>
      outfits
        .filter(outfit => !occasion || outfit.occasion === occasion)
        .sort((one, other) =>
          one.createdAt + one.id < other.createdAt + other.id ? 1 : -1,
        ),
    [outfits, occasion],
  );
  const build = {
    label: 'Build an outfit',
    onPress: () => navigation.navigate('OutfitBuilder'),
  };

  return (
    <>
      {occasions.length > 0 && (
        <View style={styles.chips}>
          <ChipRow label="Occasion">
            <Chip
              label="All"
              selected={!occasion}
              onPress={() => choose(undefined)}
            />
            {occasions.map(it => (
              <Chip
                key={it}
                label={occasionLabel(it)}
                selected={it === occasion}
                onPress={() => choose(it)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <TileGrid
        key={occasion}
        data={shown}
        narrowest={160}
        keyOf={outfit => outfit.id}
        renderTile={(outfit, width) => (
          <OutfitTile outfit={outfit} width={width} onChoose={onChoose} />
        )}
        empty={
          <Card style={styles.empty}>
            <EmptyState
              picture={<GarmentFan />}
              title="No outfits yet"
              message="Put a few pieces together, or save a look that you like from Today."
              action={onChoose ? undefined : build}
            />
          </Card>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg },
  empty: { marginHorizontal: space.xs },
});
