import { Pressable, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme';
import { Appear } from '../Appear/Appear';
import { singleTap } from '../Touchable/singleTap';

interface Props {
  onDismiss: () => void;
  clear?: boolean;
}

/** What lies behind a sheet, menu or dialog. A tap on it dismisses. */
export function Backdrop({ onDismiss, clear }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Appear
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        !clear && { backgroundColor: colours.scrim },
      ]}
    >
      <Pressable
        tabIndex={-1}
        onPress={singleTap(onDismiss)}
        style={StyleSheet.absoluteFill}
      />
    </Appear>
  );
}
