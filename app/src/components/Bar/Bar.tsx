import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { Appbar } from 'react-native-paper';

import { BAR_TEXT_SCALE, MATERIAL, space, TOUCH } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

import { BarButton } from './BarButton';

interface Exit {
  kind: 'back' | 'close';
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  /** A bar with no way out is a tab's, and has a large title. */
  exit?: Exit;
  actions?: ReactNode;
}

/** Below this width a large title and two actions no longer share a line. */
const NARROW = 360;

export function Bar({ title, exit, actions }: Props): ReactElement {
  const { width } = useWindowDimensions();

  if (MATERIAL) {
    return (
      <Appbar.Header statusBarHeight={0} style={styles.material}>
        {exit?.kind === 'back' && <Appbar.BackAction onPress={exit.onPress} />}
        {exit?.kind === 'close' && (
          <Appbar.Action
            isLeading
            icon="close"
            accessibilityLabel={exit.label}
            onPress={exit.onPress}
          />
        )}
        <Appbar.Content title={title} />
        <View style={styles.actions}>{actions}</View>
      </Appbar.Header>
    );
  }

  if (!exit) {
    return (
      <View style={[styles.bar, styles.large]}>
        <Text
          heading
          variant={width < NARROW ? 'figure' : 'largeTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.largeTitle}
        >
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {exit.kind === 'back' ? (
          <BackButton {...exit} />
        ) : (
          <BarButton label={exit.label} onPress={exit.onPress} />
        )}
      </View>
      <Text
        heading={title !== ''}
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{actions}</View>
    </View>
  );
}

function BackButton({ label, onPress }: Exit): ReactElement {
  return (
    <Touchable label="Back" onPress={onPress} style={styles.back}>
      <Icon name="chevron-left" size={34} tone="accent" />
      <Text
        tone="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.backLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  material: { backgroundColor: 'transparent' },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  large: {
    paddingTop: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  largeTitle: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // Equal sides keep the title centred; the least width fits two buttons.
  side: { flex: 1, minWidth: 96, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, marginHorizontal: space.sm },
  back: {
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.sm,
  },
  backLabel: { marginLeft: -space.xs },
});
