import type { TextStyle } from 'react-native';

import { typography } from '../../theme';

/** Body text for an input. A line height would push iOS's text off centre. */
export const inputText = {
  fontSize: typography.body.fontSize,
  letterSpacing: typography.body.letterSpacing,
  minWidth: 0,
  padding: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;
