import { View } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles, radius, shadow, space } from '../../theme';

import { GarmentDrawing } from './GarmentDrawing';

const CARDS = [
  { garment: { type: 'skirt', colour: 'burgundy' }, lean: -1 },
  { garment: { type: 'jacket', colour: 'beige' }, lean: 1 },
  { garment: { type: 't-shirt', colour: 'navy', pattern: 'striped' }, lean: 0 },
] as const;

/** Three drawn garments, fanned out: the picture of a closet yet to be filled. */
export function GarmentFan(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      {CARDS.map(({ garment, lean }) => (
        <View
          key={garment.type}
          style={[
            styles.card,
            {
              transform: [
                { translateX: lean * 76 },
                { translateY: Math.abs(lean) * 12 },
                { rotate: `${lean * 11}deg` },
              ],
            },
          ]}
        >
          <GarmentDrawing {...garment} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  fan: { width: 96, height: 138 },
  card: {
    position: 'absolute',
    width: 96,
    height: 116,
    padding: space.sm,
    borderWidth: 3,
    borderRadius: radius.lg,
    borderColor: colours.card,
    backgroundColor: colours.canvas,
    boxShadow: shadow.low,
  },
}));
