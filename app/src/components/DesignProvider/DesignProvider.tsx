import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {
  DARK_THEME,
  isLargeText,
  LargeTextContext,
  LIGHT_THEME,
  paperTheme,
  ThemeContext,
} from '../../theme';
import { ErrorBoundary } from '../ErrorBoundary/ErrorBoundary';
import { Icon, type IconName } from '../Icon/Icon';
import { NoticeHost } from '../Notices/NoticeHost';
import { NoticesProvider } from '../Notices/NoticesProvider';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Icon name={name as IconName} size={size} colour={color} />
  ),
};

interface Props {
  appearance?: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Everything that the components need above them. */
export function DesignProvider({
  appearance = 'system',
  children,
}: Props): ReactElement {
  const system = useColorScheme();
  const scheme = appearance === 'system' ? system : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  const largeText = isLargeText(useWindowDimensions());
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: theme.colours.page }}
    >
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <LargeTextContext value={largeText}>
          <NoticesProvider>
            <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
              <ErrorBoundary>{children}</ErrorBoundary>
              <NoticeHost layer="root" />
            </PaperProvider>
          </NoticesProvider>
        </LargeTextContext>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
