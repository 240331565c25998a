import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { formatCount } from '@almirah/core/basics/text';

import { space,useLargeText } from '../../theme';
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
  const tiles = MOST_TILES[useLargeText() ? 'largeText' : 'usual'];
  const usable = actions.map(action => ({
    ...action,
    disabled: action.disabled || count === 0,
  }));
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
        {onSelectAll && (
          <Button
            label="Select all"
            variant="plain"
            size="small"
            onPress={onSelectAll}
          />
        )}
        <Button
          label="Cancel"
          variant="plain"
          size="small"
          onPress={onCancel}
        />
        {usable.length > tiles && (
          <MoreMenu
            variant="tinted"
            label="More actions"
            actions={usable.slice(tiles)}
          />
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
