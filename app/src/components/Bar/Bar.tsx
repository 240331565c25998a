import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Appbar } from 'react-native-paper';

import { BAR_TEXT_SCALE, MATERIAL, space, TOUCH } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { singleTap } from '../Touchable/singleTap';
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
        {exit && (
          <Appbar.Action
            isLeading
            icon={exit.kind === 'back' ? 'arrow-left' : 'close'}
            accessibilityLabel={exit.kind === 'back' ? 'Back' : exit.label}
            onPress={singleTap(exit.onPress)}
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
      <Side>
        {exit.kind === 'back' ? (
          <BackButton {...exit} />
        ) : (
          <BarButton label={exit.label} onPress={exit.onPress} />
        )}
      </Side>
      <Text
        heading={title !== ''}
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Side end>{actions}</Side>
    </View>
  );
}

/** Two equal sides centre the title, until a long one pushes them back to their buttons. */
function Side({
  end,
  children,
}: {
  end?: boolean;
  children: ReactNode;
}): ReactElement {
  const [minWidth, setMinWidth] = useState(TOUCH);
  return (
    <View style={[styles.side, end && styles.end, { minWidth }]}>
      <View
        style={styles.actions}
        onLayout={event => setMinWidth(event.nativeEvent.layout.width)}
      >
        {children}
      </View>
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

  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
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
