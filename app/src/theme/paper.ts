import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

export function paperTheme({ dark, colours }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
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
      outline: colours.faint,
      outlineVariant: colours.separator,
      error: colours.destructive,
      backdrop: colours.scrim,
      elevation: {
        ...base.colors.elevation,
        level1: colours.card,
        level2: colours.raised,
        level3: colours.raised,
      },
    },
  };
}
