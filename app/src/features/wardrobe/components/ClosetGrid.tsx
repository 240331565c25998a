import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array';

import type { Garment } from '@almirah/core/schemas';

import {
  Card,
  CardCell,
  EmptyState,
  listContent,
  LongList,
  type Selection,
} from '../../../components';
import { GarmentTile } from '../../../shared/garments';
import { BatchReminder } from '../../intake';
import type { ClosetQuery } from '../hooks/useClosetQuery';

interface Props {
  garments: readonly Garment[];
  query: ClosetQuery;
  selection: Selection;
  onClear: () => void;
}

const COLUMNS = [0, 1, 2];
const GUTTER = 5;
/** Two shelves beyond the screen, so that their pictures are on the way. */
const DRAW_DISTANCE = 200;
/** A screenful in one layout pass, where the default takes three. */
const FIRST_DRAW = { initialDrawBatchSize: 5 };

export const ClosetGrid = memo(function ClosetGrid({
  garments,
  query,
  selection,
  onClear,
}: Props): ReactElement {
  const navigation = useNavigation();

  const open = useCallback(
    (id: string) => navigation.navigate('ItemDetail', { id }),
    [navigation],
  );
  const shelves = useMemo(
    () =>
      chunk(garments, COLUMNS.length).map(shelf =>
        COLUMNS.map(column => shelf[column]),
      ),
    [garments],
  );

  return (
    <LongList
      question={query}
      role="group"
      aria-label="Garments"
      data={shelves}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      renderItem={({ item: shelf, index }) => (
        <CardCell first={index === 0} last={index === shelves.length - 1}>
          <View style={[styles.shelf, index === 0 && styles.top]}>
            {shelf.map((garment, column) =>
              // Keyed by place, so that a reused shelf reuses its tiles too.
              garment ? (
                <GarmentTile
                  key={column}
                  garment={garment}
                  sort={query.sort}
                  checked={
                    selection.active ? selection.ids.has(garment.id) : undefined
                  }
                  onPress={selection.active ? selection.toggle : open}
                  onLongPress={selection.toggle}
                />
              ) : (
                <View key={column} style={styles.gap} />
              ),
            )}
          </View>
        </CardCell>
      )}
      ListHeaderComponent={<BatchReminder kind="garments" />}
      ListEmptyComponent={
        <Card>
          <EmptyState
            icon="magnify"
            title="No pieces match"
            message="Try another word, or fewer filters."
            secondaryAction={{ label: 'Show all pieces', onPress: onClear }}
          />
        </Card>
      }
      contentContainerStyle={listContent}
    />
  );
});

const styles = StyleSheet.create({
  shelf: {
    flexDirection: 'row',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
  },
  top: { paddingTop: GUTTER + 1, paddingBottom: GUTTER - 1 },
  gap: { flex: 1 },
});
