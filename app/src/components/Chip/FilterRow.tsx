import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { plural } from '@almirah/core/basics/text';

import { space } from '../../theme';
import { Button } from '../Button/Button';

import { ChipRow } from './Chip';

interface Props {
  /** How many filters are on. */
  count: number;
  onClear: () => void;
  children: ReactNode;
}

/** A chosen chip may be scrolled out of sight, so their count stays at the end. */
export function FilterRow({ count, onClear, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow label="Filters">{children}</ChipRow>
      </View>
      {count > 0 && (
        <View style={styles.count}>
          <Button
            variant="tinted"
            size="small"
            icon="filter-remove-outline"
            label={String(count)}
            accessibleName={`Turn off ${plural(count, 'filter')}`}
            onPress={onClear}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.lg },
  chips: { flex: 1, paddingHorizontal: space.lg },
  count: { paddingLeft: 6, paddingRight: space.lg },
});
