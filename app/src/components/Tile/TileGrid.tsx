import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';

import { space } from '../../theme';
import { LongList } from '../LongList/LongList';
import { listContent } from '../Screen/Frame';
import { useColumnWidth } from '../Screen/useColumnWidth';

interface Props<T> {
  data: readonly T[];
  /** The grid has as many columns as fit at this width, and two at least. */
  narrowest: number;
  keyOf(item: T): string;
  renderTile(item: T, width: number): ReactElement;
  empty?: ReactElement;
}

const GAP = space.sm;

export function TileGrid<T>({
  data,
  narrowest,
  keyOf,
  renderTile,
  empty,
}: Props<T>): ReactElement {
  const room = useWindowDimensions().width - 2 * space.lg;
  const columns = Math.max(2, Math.floor(room / narrowest));
  const width = useColumnWidth(columns, GAP);
  return (
    <LongList
      data={data}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={styles.cell}>{renderTile(item, width)}</View>
      )}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...listContent, paddingHorizontal: space.lg - GAP / 2 },
  cell: { alignItems: 'center', paddingBottom: GAP },
});
