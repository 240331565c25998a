import { View } from 'react-native';
import type { ReactElement } from 'react';

import { IconTile } from '../../../components';
import { GarmentDrawing } from '../../../shared/pictures';
import { makeStyles, radius, space, useTheme } from '../../../theme';

import { FocusCorners } from './Viewfinder';

/** A jacket in a viewfinder, between two other kinds of belonging. */
export function PhotoScene(): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.scene}>
      <View style={styles.left}>
        <IconTile solid icon="laptop" hue="blue" size={42} />
      </View>
      <View style={styles.subject}>
        <GarmentDrawing type="jacket" colour="yellow" side={104} />
      </View>
      <View style={styles.right}>
        <IconTile solid icon="sofa" hue="brown" size={42} />
      </View>
      <FocusCorners colour={colours.accent} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  scene: {
    height: 144,
    margin: space.xs,
    marginBottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.sm,
    backgroundColor: colours.canvas,
  },
  subject: { paddingHorizontal: space.xl },
  left: { transform: [{ rotate: '-10deg' }, { translateY: space.sm }] },
  right: { transform: [{ rotate: '9deg' }, { translateY: -space.sm }] },
}));
