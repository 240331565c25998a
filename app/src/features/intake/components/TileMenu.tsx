import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Item } from '@almirah/core/schemas';

import { type Action, IconButton, Menu } from '../../../components';
import { useItemActions } from '../../items/hooks/useItemActions';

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
    <Menu actions={actions}>
      {open => (
        <IconButton
          icon="dots-horizontal"
          variant="raised"
          label={`More for ${item.name}`}
          onPress={open}
        />
      )}
    </Menu>
  );
}
