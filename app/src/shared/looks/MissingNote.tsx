import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '../../components';

/** What a look lacks, when it is only the nearest that the closet has. */
export function MissingNote({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <Text variant="footnote" tone="warning" style={style}>
      {text}
    </Text>
  );
}
