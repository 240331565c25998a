import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { AiSource } from '@almirah/core/schemas';

import { Badge } from '../../components';
import { space, TextLimit } from '../../theme';

interface Props {
  source: AiSource | undefined;
  /** What the built-in picture is called. */
  builtIn: string;
  /** Shown instead while work is going on. */
  progress?: string | false;
}

/** Says, in the corner of a picture, what made it. Any larger, it would cover a face. */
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
      <TextLimit value={1}>
        {label ? <Badge tone="overlay" label={label} /> : null}
      </TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
