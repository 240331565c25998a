import { View } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles, radius, shadow, type Tone, TOUCH } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const INK = {
  tinted: 'accent',
  filled: 'onAccent',
  plain: 'accent',
  quiet: 'faint',
  raised: 'text',
} satisfies Record<string, Tone>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof INK;
  disabled?: boolean;
  selected?: boolean;
  repeats?: boolean;
}

export function IconButton({
  icon,
  variant = 'tinted',
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const look = rest.selected ? 'filled' : variant;
  return (
    <Touchable {...rest} style={styles.target}>
      <View style={[styles.face, styles[look]]}>
        <Icon name={icon} tone={INK[look]} size={look === 'plain' ? 24 : 21} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  target: { width: TOUCH, height: TOUCH, padding: 4 },
  face: {
    flex: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colours.accentSoft },
  filled: { backgroundColor: colours.accent },
  plain: {},
  quiet: {},
  raised: { backgroundColor: colours.raised, boxShadow: shadow.low },
}));
