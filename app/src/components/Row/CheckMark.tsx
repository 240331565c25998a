import { View } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles, radius } from '../../theme';
import { Icon } from '../Icon/Icon';

/** The round tick of something that can be selected. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon name="check-bold" size={14} tone="onAccent" />}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colours.faint,
    backgroundColor: colours.card,
  },
  checked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
