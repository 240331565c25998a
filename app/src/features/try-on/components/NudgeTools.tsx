import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { Garment } from '@almirah/core/schemas';
import {
  NO_NUDGE,
  type Nudge,
  nudged,
  nudgeOf,
  nudgesFor,
  tryOnPiece,
} from '@almirah/core/wardrobe/fitting';

import { IconButton } from '../../../components';
import { space } from '../../../theme';
import type { Fitting } from '../hooks/useFitting';

const TOOLS = [
  { label: 'Larger', icon: 'arrow-expand', what: 'scale', way: 1 },
  { label: 'Smaller', icon: 'arrow-collapse', what: 'scale', way: -1 },
  { label: 'Higher', icon: 'arrow-up', what: 'lift', way: 1 },
  { label: 'Lower', icon: 'arrow-down', what: 'lift', way: -1 },
] as const;

export function NudgeTools({
  fitting,
  piece,
}: {
  fitting: Fitting;
  piece: Garment;
}): ReactElement | null {
  const nudge = nudgeOf(piece);
  const onChange = (next: Nudge): void => fitting.restyle(piece, next);
  const type = tryOnPiece(piece)?.type;
  const tools = TOOLS.filter(
    ({ what }) => type && nudgesFor(type).includes(what),
  );
  if (tools.length === 0) return null;
  const untouched =
    nudge.scale === NO_NUDGE.scale && nudge.lift === NO_NUDGE.lift;
  return (
    <View role="group" aria-label="Adjust the fit" style={styles.tools}>
      {tools.map(({ label, icon, what, way }) => {
        const next = nudged(nudge, what, way);
        return (
          <IconButton
            key={label}
            repeats
            variant="raised"
            icon={icon}
            label={label}
            disabled={!next}
            onPress={() => next && onChange(next)}
          />
        );
      })}
      <IconButton
        variant="raised"
        icon="restore"
        label="Reset the fit"
        disabled={untouched}
        onPress={() => onChange(NO_NUDGE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { position: 'absolute', top: space.xxl + space.sm, right: space.xs },
});
