import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isOwned, type Item, type Status } from '@almirah/core/schemas';

import { type Action, BarMenu } from '../../../../components';
import { STATUS_LOOKS, useItemActions } from '../../../../shared/items';

import type { AskedStatus } from './statusSheets';

interface Props {
  item: Item;
  onAsk: (status: AskedStatus) => void;
  onDelete: () => void;
}

export function ItemMenu({ item, onAsk, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const { setStatus } = useItemActions();

  const mark = (
    status: Status,
    label: string,
    onPress: Action['onPress'] = () => setStatus([item], status),
  ): Action[] =>
    item.status === status
      ? []
      : [
          {
            label,
            icon: STATUS_LOOKS[status].icon,
            onPress,
          },
        ];
  const ask = (status: AskedStatus, label: string): Action[] =>
    mark(status, label, () => onAsk(status));

  const whileOwned: Action[] = [
    {
      label: 'Add to a list',
      icon: 'playlist-plus',
      onPress: () => navigation.navigate('AddToList', { itemIds: [item.id] }),
    },
    ...mark('active', 'Mark active'),
    ...ask('lent', 'Lend'),
    ...mark('for_sale', 'Mark for sale'),
    ...ask('sold', 'Mark sold'),
    ...(item.quantity > 1 ? ask : mark)('donated', 'Mark donated'),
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
