import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { touchUpOf } from '@almirah/core/belongings/labelling';
import {
  type CutoutOptions,
  type Item,
  MAX_STROKES,
  type Stroke,
} from '@almirah/core/schemas';

import {
  ActionTile,
  Banner,
  Button,
  IconButton,
  ModalScreen,
  Spinner,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useOfflineReason, useOnline } from '../../../hooks';
import { StoredPicture } from '../../../shared/pictures';
import { makeStyles, radius, space, TOUCH } from '../../../theme';
import { useFoundCutout } from '../hooks/useFoundCutout';
import { useSaveTouchUps } from '../hooks/useSaveTouchUps';
import { BRUSH_RADII, type BrushSize, HINTS, type Tool, TOOLS } from '../tools';
import type { Size } from '../viewport';

import { Canvas } from './Canvas';
import { ToolSettings } from './ToolSettings';

export function Editor({
  item,
  photoKey,
}: {
  item: Item;
  photoKey: string;
}): ReactElement {
  const styles = useStyles();
  const toast = useToast();
  const online = useOnline();
  const offlineReason = useOfflineReason('cut out this photo.');
  const saved = touchUpOf(item, photoKey).edits;
  const [steps, setSteps] = useState<CutoutOptions[]>([]);
  const touchUps = steps[steps.length - 1] ?? saved;
  const [tool, setTool] = useState<Tool>('erase');
  const [brushSize, setBrushSize] = useState<BrushSize>('medium');
  const [size, setSize] = useState<Size>();
  const finding = useFoundCutout(photoKey, touchUps.box);
  const { latest: cutout, failure } = finding;
  const { busy, saveTouchUps, showOriginal } = useSaveTouchUps(item, photoKey);

  function change(changed: CutoutOptions): void {
    setSteps([...steps, { ...touchUps, ...changed }]);
  }

  function addStroke(stroke: Stroke): void {
    const { strokes = [] } = touchUps;
    if (strokes.length < MAX_STROKES) change({ strokes: [...strokes, stroke] });
    else toast('That is the most strokes for one photo. Undo some to go on.');
  }

  return (
    <ModalScreen
      fullScreen
      scroll={false}
      title="Touch up"
      dirty={steps.length > 0}
      confirm={{
        label: 'Save',
        busy,
        disabled: !online || !cutout,
        onPress: () => saveTouchUps(touchUps, steps.length > 0),
      }}
      header={
        !online ? (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={offlineReason}
          />
        ) : (
          failure && (
            <Banner
              tone="error"
              message={failure}
              action={{ label: 'Retry', onPress: finding.ask }}
            />
          )
        )
      }
      footer={
        <>
          <Text variant="footnote" tone="secondary" align="center">
            {HINTS[tool]}
          </Text>
          <View style={styles.settings}>
            <ToolSettings
              tool={tool}
              brushSize={brushSize}
              hasBox={touchUps.box !== undefined}
              turn={touchUps.turn ?? cutout?.turn ?? 0}
              onBrushSize={setBrushSize}
              onChange={change}
            />
          </View>
          <Stack row gap="sm">
            {TOOLS.map(({ tool: each, ...look }) => (
              <ActionTile
                key={each}
                {...look}
                active={each === tool}
                onPress={() => setTool(each)}
              />
            ))}
          </Stack>
          <Stack row wrap justify="space-around">
            <Button
              size="small"
              variant="plain"
              label="Back to automatic"
              disabled={busy}
              onPress={() => setSteps([...steps, {}])}
            />
            {showOriginal && (
              <Button
                size="small"
                variant="plain"
                label="Use the original"
                disabled={busy}
                onPress={showOriginal}
              />
            )}
          </Stack>
        </>
      }
    >
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {cutout && size?.height ? (
          <Canvas
            size={size}
            photoKey={photoKey}
            cutout={cutout}
            touchUps={touchUps}
            tool={tool}
            brushRadius={BRUSH_RADII[brushSize]}
            onStroke={addStroke}
            onBox={box => change({ box })}
          />
        ) : (
          <StoredPicture
            pictureKey={photoKey}
            size="full"
            fit="contain"
            label={item.name}
          />
        )}
        <View style={styles.undo}>
          <IconButton
            repeats
            variant="raised"
            icon="undo"
            label="Undo last change"
            disabled={steps.length === 0}
            onPress={() => setSteps(steps.slice(0, -1))}
          />
        </View>
        {finding.busy && (
          <View style={styles.waiting}>
            <Spinner label="Cutting out…" />
          </View>
        )}
      </View>
    </ModalScreen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stage: {
    flex: 1,
    marginHorizontal: space.lg,
    marginTop: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  undo: { position: 'absolute', left: space.xs, bottom: space.xs },
  waiting: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colours.card,
    opacity: 0.85,
  },
  // One height for every tool, so that the photo stays put between them.
  settings: { minHeight: TOUCH, justifyContent: 'center' },
}));
