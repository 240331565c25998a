import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '@almirah/core/schemas';

import { type Action, MoreMenu } from '../../../components';
import { useItemActions } from '../../../shared/items';

/** Lies over the corner of the item's picture. */
export function TileMenu({
  item,
  onRefile,
}: {
  item: Item;
  onRefile: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { confirmDelete } = useItemActions();
  const touchUp: Action = {
    label: 'Touch up',
    icon: 'brush',
    onPress: () => navigation.navigate('TouchUp', { itemId: item.id }),
  };
  const refile: Action = {
    label: 'Not clothing',
    icon: 'shape-outline',
    onPress: onRefile,
  };
  const actions: Action[] = [
    {
      label: 'Edit details',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ItemForm', { id: item.id }),
    },
    ...(item.clothing ? [touchUp, refile] : []),
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => confirmDelete([item]),
    },
  ];
  return (
    <View style={styles.corner}>
      <MoreMenu
        variant="raised"
        label={`More for ${item.name}`}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
});
