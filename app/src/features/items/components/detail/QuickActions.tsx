import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isOwned, type Item } from '@almirah/core/schemas';

import { ActionTile, Stack, Text } from '../../../../components';
import { useOfflineReason, useOnline, useToday } from '../../../../hooks';
import { useUsage } from '../../hooks/useUsage';

export function QuickActions({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const online = useOnline();
  const offlineReason = useOfflineReason('make a sticker');
  const usage = useUsage(item.id);
  const usedToday = usage.days.includes(today);
  const itemId = item.id;

  return (
    <Stack gap="xs">
      <Stack row gap="sm">
        <ActionTile
          icon={usedToday ? 'check-circle' : 'check-circle-outline'}
          label="Used today"
          active={usedToday}
          disabled={!isOwned(item)}
          onPress={() => (usedToday ? usage.forget : usage.log)(today)}
        />
        <ActionTile
          icon="sticker-outline"
          label="Make sticker"
          disabled={!online}
          onPress={() => navigation.navigate('StickerStudio', { itemId })}
        />
        <ActionTile
          icon="bell-plus-outline"
          label="Add reminder"
          disabled={!isOwned(item)}
          onPress={() => navigation.navigate('ReminderForm', { itemId })}
        />
      </Stack>
      {!online && (
        <Text variant="footnote" tone="secondary" align="center">
          {offlineReason}
        </Text>
      )}
    </Stack>
  );
}
