import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Contents } from '@almirah/core/belongings/lists';

import { type Action, BarMenu } from '../../../components';
import { useListActions } from '../hooks/useListActions';
import type { ListExport } from '../hooks/useListExport';
import { LIST_LOOKS } from '../listTypes';

interface Props {
  contents: Contents;
  exporting: ListExport;
  onSelect: () => void;
}

export function ListMenus({
  contents,
  exporting,
  onSelect,
}: Props): ReactElement {
  const { id, type, completedAt, entries } = contents.list;
  const navigation = useNavigation();
  const actions = useListActions(contents);
  const empty = contents.lines.length === 0;

  const whileOpen: Action[] = [
    {
      label: 'Select items',
      icon: 'checkbox-multiple-marked-circle-outline',
      disabled: entries.length === 0,
      onPress: onSelect,
    },
    {
      label: LIST_LOOKS[type].complete,
      icon: 'flag-checkered',
      disabled: empty,
      onPress: actions.confirmComplete,
    },
  ];
  const reopen: Action = {
    label: 'Reopen',
    icon: 'lock-open-variant-outline',
    onPress: actions.confirmReopen,
  };
  const more: Action[] = [
    {
      label: 'Edit details',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ListForm', { id, type }),
    },
    ...(completedAt ? [reopen] : whileOpen),
    {
      label: 'Delete list',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: actions.confirmDelete,
    },
  ];

  return (
    <>
      <BarMenu
        icon="export-variant"
        label="Share"
        disabled={empty}
        actions={[exporting.pdf, exporting.csv, exporting.summary]}
      />
      <BarMenu label="List options" actions={more} />
    </>
  );
}
