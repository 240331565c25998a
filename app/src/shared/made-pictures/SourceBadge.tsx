import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { AiSource } from '@almirah/core/schemas';

import { Badge } from '../../components';
import { space } from '../../theme';

interface Props {
  source: AiSource | undefined;
  /** What the built-in picture is called. */
  builtIn: string;
  /** Shown instead while work is going on. */
  progress?: string | false;
}

/** Says, in the corner of a picture, what made it. */
export function SourceBadge({
  source,
  builtIn,
  progress,
}: Props): ReactElement {
  const names: Record<AiSource, string> = {
    'built-in': builtIn,
    model: 'Made by AI',
    'stand-in': 'Stand-in for AI',
  };
  const label = progress || (source && names[source]);
  return (
    <View aria-live="polite" style={styles.corner}>
      {label ? <Badge tone="overlay" label={label} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
