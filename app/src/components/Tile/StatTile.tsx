import { useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';

import { DIGIT_WIDTH, type Hue, makeStyles, radius, space } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { Stack } from '../Stack/Stack';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Figure {
  label: string;
  value: string | number;
}

interface Props extends Figure {
  icon: IconName;
  hue: Hue;
  onPress?: () => unknown;
}

export function StatTile({
  icon,
  hue,
  value,
  label,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Stack row wrap align="center" justify="space-between">
        <IconTile icon={icon} hue={hue} solid />
        <Text variant="title">{value}</Text>
      </Stack>
      <Text variant="callout" weight="medium" tone="secondary">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      label={`${label}, ${value}`}
      onPress={onPress}
      style={styles.tile}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.tile}>{content}</View>
  );
}

const LABEL_LETTER_WIDTH = 7;

/**
 * A small labelled figure, in a wrapping row of its like. It moves to the next
 * line whole, and never breaks between digits.
 */
export function Stat({ label, value }: Figure): ReactElement {
  const { fontScale } = useWindowDimensions();
  const words = String(value).split(' ');
  const width = Math.max(
    label.length * LABEL_LETTER_WIDTH,
    ...words.map(word => word.length * DIGIT_WIDTH),
  );
  return (
    <Stack grow style={{ minWidth: width * fontScale }}>
      <Text variant="footnote" tone="secondary">
        {label}
      </Text>
      <Text variant="headline">{value}</Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  tile: {
    flex: 1,
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
}));
