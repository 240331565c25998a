import { memo, type ReactElement, type ReactNode } from 'react';
import {
  type AccessibilityProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  DIGIT_WIDTH,
  type Hue,
  space,
  type Tone,
  useLargeText,
} from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';

import { CheckMark } from './CheckMark';
import { RowFrame } from './RowFrame';

interface Props extends AccessibilityProps {
  title: string;
  /** A small mark after the title, such as a heart. */
  titleIcon?: ReactElement | false;
  subtitle?: ReactNode;
  value?: ReactNode;
  valueCaption?: string | null;
  valueTone?: Tone;
  icon?: IconName;
  hue?: Hue;
  solidIcon?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  accessory?: ReactNode;
  strong?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  chevron?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** The state of a row that has another role, such as a switch. */
  selected?: boolean;
  disabled?: boolean;
  label?: string;
  error?: string | null | false;
  hint?: string | null;
}

/** An amount wider than this share of the screen goes under the title. */
const WIDEST_AMOUNT = 1 / 3;

export const Row = memo(function Row({
  title,
  titleIcon,
  subtitle,
  value,
  valueCaption,
  valueTone,
  icon,
  hue,
  solidIcon,
  leading,
  trailing,
  strong,
  checked,
  chevron,
  ...frame
}: Props): ReactElement {
  const checkable = checked !== undefined;
  const window = useWindowDimensions();
  const largeText = useLargeText();
  const picture =
    leading ??
    (icon && !largeText && (
      <IconTile icon={icon} hue={hue} solid={solidIcon} />
    ));
  // Beside a picture the value is a short amount; beside a label it can be long.
  const itemLike = largeText || Boolean(leading ?? subtitle);
  const valueBelow =
    largeText ||
    (Boolean(leading) &&
      typeof value === 'string' &&
      value.length * DIGIT_WIDTH * window.fontScale >
        window.width * WIDEST_AMOUNT);
  const align = valueBelow ? undefined : 'right';
  const titleRoom = [
    styles.words,
    itemLike || value == null ? styles.fill : styles.keep,
  ];
  const valueRoom = !valueBelow && [
    styles.words,
    itemLike ? styles.keep : styles.fill,
  ];

  // A lone text stands in for the view that would hold it: lists have many rows.
  const valueText = value != null && (
    <Text
      align={align}
      tone={valueTone ?? (leading ? 'text' : 'secondary')}
      style={!valueCaption && valueRoom}
    >
      {value}
    </Text>
  );
  const valueWords =
    valueText && valueCaption ? (
      <View style={valueRoom}>
        {valueText}
        <Text variant="footnote" tone="secondary" align={align}>
          {valueCaption}
        </Text>
      </View>
    ) : (
      valueText
    );
  const isTitleAlone = !titleIcon && !itemLike;
  const titleText = (
    <Text
      variant={strong ? 'headline' : 'body'}
      numberOfLines={leading && !largeText ? 2 : undefined}
      style={isTitleAlone ? titleRoom : styles.title}
    >
      {title}
    </Text>
  );

  return (
    <RowFrame
      {...(checkable && { role: 'checkbox', selected: checked })}
      {...frame}
      leading={
        checkable ? (
          <View style={largeText ? styles.markAbove : styles.markBeside}>
            <CheckMark checked={checked} />
            {!(largeText && frame.accessory) && picture}
          </View>
        ) : (
          picture
        )
      }
    >
      {isTitleAlone ? (
        titleText
      ) : (
        <View style={titleRoom}>
          {titleIcon ? (
            <View style={styles.titleLine}>
              {titleText}
              {titleIcon}
            </View>
          ) : (
            titleText
          )}
          {subtitle ? (
            <Text variant="footnote" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
          {valueBelow && valueWords}
        </View>
      )}
      {!valueBelow && valueWords}
      {trailing}
      {(chevron ?? (frame.onPress && !checkable)) &&
        !(largeText && picture) && (
          <Icon name="chevron-right" tone="faint" style={styles.chevron} />
        )}
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  markBeside: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  markAbove: { alignItems: 'center', gap: space.sm },
  words: { paddingVertical: 10 },
  fill: { flex: 1 },
  keep: { maxWidth: '62%' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1, minWidth: 0 },
  chevron: { marginLeft: -space.xs, marginRight: -space.sm },
});
