import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { CutoutOptions } from '@almirah/core/schemas';

import {
  Button,
  IconButton,
  type Option,
  SegmentedControl,
  Stack,
  Text,
} from '../../../components';
import type { BrushSize, Tool } from '../tools';

interface Props {
  tool: Tool;
  brushSize: BrushSize;
  hasBox: boolean;
  turn: number;
  onBrushSize(size: BrushSize): void;
  onChange(change: CutoutOptions): void;
}

const BRUSH_SIZES: Option<BrushSize>[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
];
const TILT = 2;

/** The same turn, said the short way round: 270° is −90°. */
function shortest(turn: number): number {
  return turn - 360 * Math.ceil((turn - 180) / 360);
}

export function ToolSettings({
  tool,
  brushSize,
  hasBox,
  turn,
  onBrushSize,
  onChange,
}: Props): ReactElement {
  if (tool === 'box') {
    return (
      <Stack align="center">
        <Button
          size="small"
          variant="tinted"
          label="Remove the box"
          disabled={!hasBox}
          onPress={() => onChange({ box: undefined })}
        />
      </Stack>
    );
  }
  if (tool === 'turn') {
    const by = (degrees: number) => () =>
      onChange({ turn: shortest(turn + degrees) });
    return (
      <Stack row align="center" justify="center" gap="sm">
        <IconButton
          repeats
          icon="rotate-left-variant"
          label="Turn left"
          onPress={by(-90)}
        />
        <IconButton
          repeats
          icon="minus"
          label="Tilt left"
          onPress={by(-TILT)}
        />
        <Text
          variant="headline"
          align="center"
          aria-live="polite"
          style={styles.degrees}
        >
          {`${shortest(turn)}°`.replace('-', '−')}
        </Text>
        <IconButton repeats icon="plus" label="Tilt right" onPress={by(TILT)} />
        <IconButton
          repeats
          icon="rotate-right-variant"
          label="Turn right"
          onPress={by(90)}
        />
      </Stack>
    );
  }
  return (
    <SegmentedControl
      label="Brush size"
      options={BRUSH_SIZES}
      value={brushSize}
      onChange={onBrushSize}
    />
  );
}

const styles = StyleSheet.create({ degrees: { minWidth: 56 } });
