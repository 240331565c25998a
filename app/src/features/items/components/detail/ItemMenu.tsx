import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isOwned, type Item, type Status } from '@almirah/core/schemas';

import { type Action, BarMenu } from '../../../../components';
import { STATUS_LOOKS, useItemActions } from '../../../../shared/items';

interface Props {
  item: Item;
  onMarkSold: () => void;
  onDelete: () => void;
}

export function ItemMenu({ item, onMarkSold, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const { setStatus } = useItemActions();

  const mark = (status: Status, label: string): Action[] =>
    item.status === status
      ? []
      : [
          {
            label,
            icon: STATUS_LOOKS[status].icon,
            onPress: () => setStatus([item], status),
          },
        ];

  const whileOwned: Action[] = [
    {
      label: 'Add to a list',
      icon: 'playlist-plus',
      onPress: () => navigation.navigate('AddToList', { itemIds: [item.id] }),
    },
    ...mark('active', 'Mark active'),
    ...mark('for_sale', 'Mark for sale'),
    { label: 'Mark sold', icon: STATUS_LOOKS.sold.icon, onPress: onMarkSold },
    ...mark('donated', 'Mark donated'),
    ...mark('archived', 'Archive'),
  ];
  const actions: Action[] = [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => navigation.navigate('ItemForm', { duplicateOf: item.id }),
    },
    ...(isOwned(item) ? whileOwned : []),
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: onDelete,
    },
  ];

  return <BarMenu label="More actions" actions={actions} />;
}
