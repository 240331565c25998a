import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { ReasonKind } from '@almirah/core/wardrobe/stylist';

import { Icon, type IconName, Stack, Text } from '../../../components';

export const REASON_ICONS: Record<ReasonKind, IconName> = {
  neglected: 'history',
  favourite: 'heart-outline',
  colour: 'palette-outline',
  pattern: 'texture-box',
  unworn: 'tag-outline',
  weather: 'thermometer',
  ready: 'hanger',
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
        numberOfLines={2}
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
