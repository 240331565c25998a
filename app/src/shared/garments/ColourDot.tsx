import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { MULTI_SWATCH, SWATCHES } from '@almirah/core/catalogue';
import type { Colour } from '@almirah/core/schemas';

import { makeStyles, radius } from '../../theme';

export function ColourDot({
  colour,
  side = 26,
}: {
  colour: Colour;
  side?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.dot,
        { width: side, height: side, backgroundColor: SWATCHES[colour] },
      ]}
    >
      {colour === 'multi' &&
        MULTI_SWATCH.map(backgroundColor => (
          <View
            key={backgroundColor}
            style={[styles.quarter, { backgroundColor }]}
          />
        ))}
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  dot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  quarter: { width: '50%', height: '50%' },
  // Keeps white visible on a light page, and black on a dark one.
  rim: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.text,
    opacity: 0.16,
  },
}));
