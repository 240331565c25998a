import { memo, type ReactElement } from 'react';
import { type StyleProp, type TextStyle } from 'react-native';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { type Tone, useTheme } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
  /** Without a label the icon is decoration, and is not spoken. */
  label?: string;
  style?: StyleProp<TextStyle>;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'text',
  colour,
  label,
  style,
}: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colour ?? colours[tone]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={style}
    />
  );
});
