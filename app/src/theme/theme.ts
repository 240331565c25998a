import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type Colours, DARK, LIGHT } from './colours';

export interface Theme {
  dark: boolean;
  colours: Colours;
}

export const LIGHT_THEME: Theme = { dark: false, colours: LIGHT };
export const DARK_THEME: Theme = { dark: true, colours: DARK };

/** Whether React Native Paper draws the controls, as Android's users expect. */
export const MATERIAL = Platform.OS === 'android';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
