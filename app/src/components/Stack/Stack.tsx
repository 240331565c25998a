import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import { space } from '../../theme';

interface Props extends ViewProps {
  row?: boolean;
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

export function Stack({
  row,
  gap,
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const layout: ViewStyle = {
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
    gap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, style]} />;
}
