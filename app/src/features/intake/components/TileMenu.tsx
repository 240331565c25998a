import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '@almirah/core/schemas';

import { type Action, MoreMenu } from '../../../components';
import { useItemActions } from '../../../shared/items';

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
    <MoreMenu
      variant="raised"
      label={`More for ${item.name}`}
      actions={actions}
    />
  );
}
