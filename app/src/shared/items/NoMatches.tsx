import type { ReactElement } from 'react';

import { EmptyState } from '../../components';

import type { ItemListState } from './useItemList';

export function NoMatches({ list }: { list: ItemListState }): ReactElement {
  if (!list.narrowed) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title="Nothing here"
        message="Sold, donated and archived things are under Status."
      />
    );
  }
  return (
    <EmptyState
      icon={list.searching ? 'magnify' : 'filter-variant'}
      title="No matches"
      message={
        list.searching
          ? 'Try a name, a brand, a barcode or a word from a note.'
          : 'None of your things fits all of these filters.'
      }
      action={{ label: 'Show everything', onPress: list.reset }}
    />
  );
}
