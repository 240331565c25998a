import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { formatCount } from '@almirah/core/basics/text';

import { space, useLargeText } from '../../theme';
import type { Action } from '../action';
import { Button } from '../Button/Button';
import { MoreMenu } from '../Menu/MenuButtons';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { ActionTile } from '../Tile/ActionTile';

interface Props {
  count: number;
  /** How many of them a search or a filter keeps off the screen. */
  hidden?: number;
  onCancel: () => void;
  onSelectAll?: () => void;
  actions: readonly Action[];
}

/** As many tiles as fit the narrowest phone. The rest go in a menu. */
const MOST_TILES = { usual: 4, largeText: 3 };

export function SelectionBar({
  count,
  hidden = 0,
  onCancel,
  onSelectAll,
  actions,
}: Props): ReactElement {
  const largeText = useLargeText();
  const tiles = MOST_TILES[largeText ? 'largeText' : 'usual'];
  const usable = actions.map(action => ({
    ...action,
    disabled: action.disabled || count === 0,
  }));
  const selectAll = onSelectAll && {
    label: 'Select all',
    onPress: onSelectAll,
  };
  const inMenu = [
    ...(selectAll && largeText ? [selectAll] : []),
    ...usable.slice(tiles),
  ];
  return (
    <View role="toolbar" aria-label="Selection">
      <View style={styles.summary}>
        <Text
          variant="callout"
          weight="semibold"
          aria-live="polite"
          style={styles.count}
        >
          {formatCount(count)} selected
          {hidden > 0 && (
            <Text tone="warning">, {formatCount(hidden)} hidden</Text>
          )}
        </Text>
        {selectAll && !largeText && (
          <Button {...selectAll} variant="plain" size="small" />
        )}
        <Button
          label="Cancel"
          variant="plain"
          size="small"
          onPress={onCancel}
        />
        {inMenu.length > 0 && (
          <MoreMenu variant="tinted" label="More actions" actions={inMenu} />
        )}
      </View>
      <Stack row gap="sm">
        {usable.slice(0, tiles).map(action => (
          <ActionTile key={action.label} {...action} />
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    marginRight: -space.xs,
  },
  count: { flex: 1, paddingLeft: space.xs },
});
