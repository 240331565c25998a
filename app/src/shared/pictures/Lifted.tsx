import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles } from '../../theme';

/** A shadow that follows a cut-out's outline. In the dark it is a glow, so that black shows. */
export function Lifted({ style, ...view }: ViewProps): ReactElement {
  return (
    <View shouldRasterizeIOS {...view} style={[useStyles().lifted, style]} />
  );
}

const useStyles = makeStyles(({ colours, dark }) => {
  const drop = dark ? 0 : 2;
  const blur = dark ? 4 : 3;
  return {
    lifted: {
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
