import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Stroke, strokeShape } from '@almirah/core/schemas';

import type { Size, Viewport } from '../viewport';

/** Fills the canvas, and draws its children in the photo's pixels. */
export function Layer({
  viewport: { left, top, width, height },
  children,
}: {
  viewport: Viewport;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left} ${top} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

export function StrokePath({
  stroke,
  photo,
  colour,
  opacity,
}: {
  stroke: Stroke;
  photo: Size;
  colour: string;
  opacity?: number;
}): ReactElement {
  const { path, width } = strokeShape(stroke, photo);
  return (
    <Path
      d={path}
      fill="none"
      stroke={colour}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
