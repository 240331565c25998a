import { View } from 'react-native';
import type { ReactElement } from 'react';

import { type Hue, makeStyles, radius, space } from '../../theme';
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

/** A small labelled figure, in a row of its like. */
export function Stat({ label, value }: Figure): ReactElement {
  return (
    <Stack grow>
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
