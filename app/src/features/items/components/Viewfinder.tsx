import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Stack, Text } from '../../../components';
import { type CodeScannerProps, useServices } from '../../../services';
import { makeStyles, radius, useTheme } from '../../../theme';

const CORNERS =
  'M2 16V9q0-7 7-7h7M84 2h7q7 0 7 7v7M98 54v7q0 7-7 7h-7M16 68H9q-7 0-7-7v-7';

/** The four corners that a camera draws around its subject. */
export function FocusCorners({ colour }: { colour: string }): ReactElement {
  return (
    <View style={useStyles().corners}>
      <Svg width="100%" height="100%" viewBox="0 0 100 70">
        <Path
          d={CORNERS}
          fill="none"
          stroke={colour}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export function Viewfinder(
  scanner: Pick<CodeScannerProps, 'onCode' | 'onUnavailable'>,
): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { CodeScanner } = useServices();
  return (
    <Stack gap="md">
      <View style={styles.window}>
        <CodeScanner {...scanner} style={StyleSheet.absoluteFill} />
        <FocusCorners colour={colours.onHue} />
      </View>
      <Text variant="callout" tone="secondary" align="center">
        Point the camera at a barcode or QR code.
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  window: {
    aspectRatio: 6 / 7,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colours.fill,
  },
  corners: {
    position: 'absolute',
    top: '10%',
    bottom: '10%',
    left: '10%',
    right: '10%',
    pointerEvents: 'none',
  },
}));
