import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type {
  CutoutBox,
  CutoutOptions,
  CutoutResponse,
  Stroke,
} from '@almirah/core/schemas';

import { IconButton } from '../../../components';
import { usePictureUri } from '../../../hooks';
import { space } from '../../../theme';
import { useCanvasGestures } from '../hooks/useCanvasGestures';
import type { Tool } from '../tools';
import {
  boxBetween,
  lookHolding,
  MOST_ZOOM,
  type Size,
  type Spot,
  viewportOf,
  WHOLE,
} from '../viewport';

import { CutoutPreview } from './CutoutPreview';
import { Marks } from './Marks';

interface Props {
  size: Size;
  photoKey: string;
  cutout: CutoutResponse;
  touchUps: CutoutOptions;
  tool: Tool;
  brushRadius: number;
  onStroke(stroke: Stroke): void;
  onBox(box: CutoutBox): void;
}

export function Canvas({
  size,
  photoKey,
  cutout,
  touchUps,
  tool,
  brushRadius,
  onStroke,
  onBox,
}: Props): ReactElement {
  const photoUri = usePictureUri(photoKey, 'full').uri;
  const cutoutUri = usePictureUri(cutout.key, 'full').uri;
  const [look, setLook] = useState(WHOLE);
  // Choosing another tool means to use it, so that ends moving.
  const [movingWith, setMovingWith] = useState<Tool | null>(null);
  const zoomed = look.zoom > 1;
  const moving = zoomed && movingWith === tool;
  const turning = tool === 'turn';
  const turn = turning ? (touchUps.turn ?? cutout.turn) : undefined;
  const viewport = useMemo(
    () => viewportOf(cutout, size, turning ? WHOLE : look, turn),
    [cutout, size, turning, look, turn],
  );

  function markOf(points: Spot[]): { box?: CutoutBox; stroke?: Stroke } {
    const [first, last] = [points[0], points[points.length - 1]];
    if (!first || !last || tool === 'turn') return {};
    if (tool === 'box') return { box: boxBetween(first, last) };
    const longerSide = Math.max(cutout.width, cutout.height) * viewport.scale;
    return {
      stroke: { brush: tool, radius: brushRadius / longerSide, points },
    };
  }

  const { gesture, trail } = useCanvasGestures({
    viewport,
    zoom: look.zoom,
    finger: turning ? 'rests' : moving ? 'moves' : 'draws',
    onHold: (spot, under, zoom) =>
      setLook(lookHolding(spot, under, zoom, cutout, size)),
    onDraw: points => {
      const { box, stroke } = markOf(points);
      if (box) onBox(box);
      if (stroke) onStroke(stroke);
    },
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="The cut-out on its photo"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {photoUri && cutoutUri && (
            <CutoutPreview
              viewport={viewport}
              photoUri={photoUri}
              cutoutUri={cutoutUri}
              strokes={touchUps.strokes}
              turn={turn}
            />
          )}
          {!turning && (
            <Marks viewport={viewport} box={touchUps.box} {...markOf(trail)} />
          )}
        </View>
      </GestureDetector>
      {!turning && (
        <View style={styles.zoom}>
          {zoomed && (
            <>
              <IconButton
                variant="raised"
                icon="hand-back-right-outline"
                label="Move the photo"
                selected={moving}
                onPress={() => setMovingWith(moving ? null : tool)}
              />
              <IconButton
                variant="raised"
                icon="magnify-minus-outline"
                label="Zoom out"
                onPress={() => setLook(WHOLE)}
              />
            </>
          )}
          <IconButton
            repeats
            variant="raised"
            icon="magnify-plus-outline"
            label="Zoom in"
            disabled={look.zoom >= MOST_ZOOM}
            onPress={() =>
              setLook({ ...look, zoom: Math.min(look.zoom * 2, MOST_ZOOM) })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
  },
});
