import { useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { drawGarment } from '@almirah/core/wardrobe/drawing';

import { AppMark } from '../../../components';
import { makeStyles, space } from '../../../theme';

import { CAMERA, MANTEL_CLOCK } from './drawings';

/** The arrangement's own units, scaled to the phone. */
const WIDTH = 350;
const HEIGHT = 274;
const MARK = 112;
/** The most of a short phone's height that leaves the form in view. */
const SHARE_OF_HEIGHT = 0.33;

const TILES = [
  { x: 44, y: 195, side: 78, turn: -15, draw: () => MANTEL_CLOCK },
  {
    x: 73,
    y: 81,
    side: 90,
    turn: -9,
    draw: () =>
      drawGarment(
        { type: 't-shirt', colour: 'burgundy', pattern: 'striped' },
        'welcome-top',
      ),
  },
  { x: 175, y: 43, side: 86, turn: 0, draw: () => CAMERA },
  {
    x: 277,
    y: 81,
    side: 90,
    turn: 9,
    draw: () =>
      drawGarment({ type: 'jacket', colour: 'yellow' }, 'welcome-layer'),
  },
  {
    x: 306,
    y: 195,
    side: 78,
    turn: 15,
    draw: () => drawGarment({ type: 'bag', colour: 'brown' }, 'welcome-bag'),
  },
];

/** Belongings in an arc around the app's mark. */
export function Artwork(): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const scale = Math.min(
    1,
    (window.width - 2 * space.lg) / WIDTH,
    (window.height * SHARE_OF_HEIGHT) / HEIGHT,
  );

  return (
    <View
      aria-hidden
      style={[styles.stage, { width: WIDTH * scale, height: HEIGHT * scale }]}
    >
      {TILES.map(({ x, y, side, turn, draw }) => (
        <View
          key={x}
          style={[
            styles.tile,
            {
              left: (x - side / 2) * scale,
              top: (y - side / 2) * scale,
              width: side * scale,
              height: side * scale,
              padding: 9 * scale,
              borderRadius: 20 * scale,
              transform: [{ rotate: `${turn}deg` }],
            },
          ]}
        >
          <SvgXml xml={draw()} width="100%" height="100%" />
        </View>
      ))}
      <AppMark size={MARK * scale} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tile: {
    position: 'absolute',
    borderWidth: 3,
    borderColor: colours.card,
    backgroundColor: colours.canvas,
  },
}));
