import { ScrollView } from 'react-native';
import type { ReactElement } from 'react';

import { listContent, type Selection } from '../../../components';
import type { ClosetBrowsing } from '../hooks/useClosetQuery';

import { ClosetFilters } from './ClosetFilters';
import { ClosetGrid } from './ClosetGrid';
import { EmptyCloset } from './EmptyCloset';

export function ClosetView({
  browsing: { closet, query, shown, refine, clear },
  selection,
}: {
  browsing: ClosetBrowsing;
  selection: Selection;
}): ReactElement {
  if (closet.length === 0) {
    return (
      <ScrollView contentContainerStyle={listContent}>
        <EmptyCloset />
      </ScrollView>
    );
  }
  return (
    <>
      <ClosetFilters
        closet={closet}
        query={query}
        refine={refine}
        count={shown.length}
        actions={[
          {
            label: 'Select pieces',
            icon: 'check-circle-outline',
            onPress: () => selection.start(),
          },
          {
            label: 'Select all',
            icon: 'check-all',
            onPress: () => selection.set(shown.map(garment => garment.id)),
          },
        ]}
      />
      <ClosetGrid
        garments={shown}
        query={query}
        selection={selection}
        onClear={clear}
      />
    </>
  );
}
