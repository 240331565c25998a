import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { Garment } from '@almirah/core/schemas';

import { Card, Touchable } from '../../../../components';
import { ItemPicture } from '../../../../shared/pictures';
import { space } from '../../../../theme';

const TITLE = 'Never worn';
/** Two rows of four. */
const MOST_SHOWN = 8;

export function NeverWornCard({
  garments,
}: {
  garments: Garment[];
}): ReactElement | null {
  const { navigate } = useNavigation();
  if (garments.length === 0) return null;
  const seeAll = (): void =>
    navigate('ItemResults', {
      title: TITLE,
      filter: { ids: garments.map(({ id }) => id) },
    });
  return (
    <Card
      title={TITLE}
      detail={plural(garments.length, 'piece')}
      action={{ label: 'See all', onPress: seeAll }}
    >
      <View style={styles.grid}>
        {garments.slice(0, MOST_SHOWN).map(garment => (
          <Touchable
            key={garment.id}
            label={garment.name}
            onPress={() => navigate('ItemDetail', { id: garment.id })}
            style={styles.cell}
          >
            <ItemPicture item={garment} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  cell: { width: '25%', aspectRatio: 1, padding: space.xs },
});
