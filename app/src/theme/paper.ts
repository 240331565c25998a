import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

/** Not from `MD3DarkTheme`: Paper's Babel plugin would load the whole library for it. */
export function paperTheme({ dark, colours }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      primary: colours.accent,
      onPrimary: colours.onAccent,
      primaryContainer: colours.accentSoft,
      onPrimaryContainer: colours.accent,
      secondaryContainer: colours.accentSoft,
      onSecondaryContainer: colours.accent,
      background: colours.page,
      onBackground: colours.text,
      surface: colours.page,
      onSurface: colours.text,
      surfaceVariant: colours.fill,
      onSurfaceVariant: colours.onFill,
      surfaceDisabled: `${colours.text}1F`,
      onSurfaceDisabled: `${colours.text}61`,
      outline: colours.faint,
      outlineVariant: colours.separator,
      error: colours.destructive,
      backdrop: colours.scrim,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level1: colours.card,
        level2: colours.raised,
        level3: colours.raised,
      },
    },
  };
}
