import { ScrollView, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import {
  CONTROL_TEXT_SCALE,
  makeStyles,
  radius,
  space,
  TOUCH,
} from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Choice } from '../Touchable/Choice';

interface Props {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  /** Opens a list of choices. */
  dropdown?: boolean;
  /** A suggestion rather than a filter. */
  tinted?: boolean;
  disabled?: boolean;
}

export function Chip({
  icon,
  dropdown,
  tinted,
  ...choice
}: Props): ReactElement {
  const styles = useStyles();
  const resting = tinted ? 'accent' : 'text';
  const tone = choice.selected ? 'onAccent' : resting;
  return (
    <Choice {...choice} style={styles.target}>
      <View
        style={[
          styles.face,
          tinted && styles.tinted,
          choice.selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={17} tone={tone} />}
        <Text
          variant="callout"
          weight={tinted ? 'semibold' : 'medium'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
          style={styles.label}
        >
          {choice.label}
        </Text>
        {dropdown && (
          <Icon
            name="chevron-down"
            size={17}
            tone={choice.selected ? tone : 'secondary'}
            style={styles.arrow}
          />
        )}
      </View>
    </Choice>
  );
}

interface RowProps {
  label: string;
  wrap?: boolean;
  children: ReactNode;
}

/** Scrolls sideways through the screen's margins, unless it wraps. */
export function ChipRow({ label, wrap, children }: RowProps): ReactElement {
  const styles = useStyles();
  if (wrap) {
    return (
      <View role="group" aria-label={label} style={styles.wrapped}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colours }) => ({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: 280,
    justifyContent: 'center',
  },
  face: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
  tinted: { backgroundColor: colours.accentSoft },
  selected: { backgroundColor: colours.accent },
  label: { flexShrink: 1 },
  arrow: { marginLeft: -2, marginRight: -space.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg, gap: 6 },
  divider: {
    alignSelf: 'center',
    width: 1,
    height: 20,
    marginHorizontal: 2,
    backgroundColor: colours.separator,
  },
}));
