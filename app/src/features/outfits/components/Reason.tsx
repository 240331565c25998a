import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { ReasonKind } from '@almirah/core/wardrobe/stylist';

import { Icon, type IconName, Stack, Text } from '../../../components';
import { useLargeText } from '../../../theme';

export const REASON_ICONS: Record<ReasonKind, IconName> = {
  neglected: 'history',
  favourite: 'heart-outline',
  colour: 'palette-outline',
  accent: 'star-four-points-outline',
  occasion: 'check-decagram-outline',
  rain: 'umbrella-outline',
  unworn: 'tag-outline',
  weather: 'thermometer',
  plain: 'hanger',
};

export function Reason({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <Stack row grow gap="sm" align="center">
      <Icon name={icon} size={20} tone="accent" />
      <Text
        variant="callout"
        weight="medium"
        numberOfLines={useLargeText() ? undefined : 2}
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
