import { Platform, View, type ViewStyle } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { makeStyles } from '../../theme';

/** A shadow that follows a cut-out's outline. In the dark it is a glow, so that black shows. */
export function Lifted({ children }: { children: ReactNode }): ReactElement {
  return (
    <View shouldRasterizeIOS style={useStyles().lifted}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colours, dark }) => {
  const drop = dark ? 0 : 2;
  const blur = dark ? 4 : 3;
  return {
    lifted: {
      flex: 1,
      ...Platform.select<ViewStyle>({
        ios: {
          shadowColor: colours.lift,
          shadowOpacity: 1,
          shadowRadius: blur,
          shadowOffset: { width: 0, height: drop },
        },
        default: {
          filter: `drop-shadow(0px ${drop}px ${blur}px ${colours.lift})`,
        },
      }),
    },
  };
});
