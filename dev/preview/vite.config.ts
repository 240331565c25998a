import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { fontsAtHand, oneScript, screensOnDemand } from './likeAPhone.ts';
import { allWorklets, libraryWorklets } from './worklets.ts';

/** Libraries ship their browser code as `.web.js`. The app has no such files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    logLevel: 'warn',
    plugins: [react(), allWorklets(), oneScript, fontsAtHand, screensOnDemand],
    define,
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [libraryWorklets()],
      },
    },
    build: {
      chunkSizeWarningLimit: 10_000,
      reportCompressedSize: false,
      minify: mode === 'production',
    },
  };
});
