import {
  ActivityIndicator,
  type Role,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import {
  BAR_TEXT_SCALE,
  makeStyles,
  radius,
  space,
  type Tone,
  TOUCH,
  useTheme,
} from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  label: string;
  onPress?: () => unknown;
  selected?: boolean;
  role?: Role;
  disabled?: boolean;
  caption?: string | null;
  captionTone?: Tone;
  /** The picture's width over its height. */
  aspect?: number;
  /** Without a width the tile shares its row equally. */
  width?: number;
  background?: string;
  children?: ReactNode;
}

export function PictureTile({
  caption,
  captionTone,
  aspect = 1,
  width,
  background,
  children,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const tone = captionTone ?? (touch.selected ? 'accent' : 'text');
  const frame = [
    styles.frame,
    width ? { width } : styles.share,
    touch.selected && styles.selected,
  ];
  const content = (
    <>
      <View
        style={[
          styles.picture,
          { aspectRatio: aspect },
          background ? { backgroundColor: background } : null,
        ]}
      >
        {children}
      </View>
      {caption ? (
        <Text
          variant="footnote"
          weight={tone === 'accent' ? 'semibold' : 'medium'}
          tone={tone}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
    </>
  );
  return touch.onPress ? (
    <Touchable {...touch} style={frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={touch.label} style={frame}>
      {content}
    </View>
  );
}

interface AddProps {
  label: string;
  caption?: string;
  onPress: () => unknown;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AddTile({
  caption,
  busy,
  disabled,
  style,
  ...touch
}: AddProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Touchable
      {...touch}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.add, style]}
    >
      {busy ? (
        <ActivityIndicator color={colours.accent} aria-hidden />
      ) : (
        <Icon name="plus" size={24} tone="accent" />
      )}
      {caption ? (
        <Text
          variant="footnote"
          weight="medium"
          tone="accent"
          align="center"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: {
    padding: 2,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: radius.md + 1,
    backgroundColor: colours.card,
  },
  share: { flex: 1 },
  selected: { borderColor: colours.accent },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  caption: { paddingTop: 6, paddingBottom: 3, paddingHorizontal: 2 },
  add: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    borderRadius: radius.md,
  },
}));
