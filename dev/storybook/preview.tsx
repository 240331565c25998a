import '../preview/fonts.css';

import { ScrollView, View } from 'react-native';
import type { Preview } from '@storybook/react-vite';
import type { ReactElement, ReactNode } from 'react';

import { DesignProvider } from '../../app/src/components';
import { ServicesContext } from '../../app/src/services';
import { space, useTheme } from '../../app/src/theme';
import { browserServices } from '../preview/standIns';

function Page({ children }: { children: ReactNode }): ReactElement {
  const { colours } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colours.page }}
      contentContainerStyle={{ flexGrow: 1, padding: space.lg }}
    >
      {children}
    </ScrollView>
  );
}

const preview: Preview = {
  globalTypes: {
    appearance: { toolbar: { icon: 'mirror', items: ['light', 'dark'] } },
  },
  initialGlobals: { appearance: 'light' },
  decorators: [
    (Story, { globals }) => (
      <ServicesContext value={browserServices}>
        <View style={{ width: 390, height: 720 }}>
          <DesignProvider appearance={globals.appearance}>
            <Page>
              <Story />
            </Page>
          </DesignProvider>
        </View>
      </ServicesContext>
    ),
  ],
};

export default preview;
