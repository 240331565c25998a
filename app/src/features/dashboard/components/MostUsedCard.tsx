import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCount, plural } from '@almirah/core/basics/text';
import type { Item } from '@almirah/core/schemas';

import { Card, Stack, Text, Touchable } from '../../../components';
import { ItemPicture } from '../../../shared/pictures';
import { radius, space } from '../../../theme';
import { useShowItems } from '../hooks/useShowItems';

export function MostUsedCard({
  items,
}: {
  items: Item[];
}): ReactElement | null {
  const navigation = useNavigation();
  const showItems = useShowItems();
  if (items.length === 0) return null;

  return (
    <Card
      title="Most used"
      action={{
        label: 'See all',
        onPress: () => showItems('Most used', { used: true }, 'mostUsed'),
      }}
    >
      <Stack row style={styles.strip}>
        {items.map(item => (
          <Touchable
            key={item.id}
            label={`${item.name}, used ${plural(item.useCount, 'time')}`}
            onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
            style={styles.item}
          >
            <View style={styles.picture}>
              <ItemPicture item={item} size="tile" />
            </View>
            <Text variant="footnote" tone="secondary" align="center">
              {formatCount(item.useCount)}×
            </Text>
          </Touchable>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.sm },
  item: { width: '20%', padding: space.xs, gap: space.xs },
  picture: { aspectRatio: 1, borderRadius: radius.sm, overflow: 'hidden' },
});
