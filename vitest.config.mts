import { defineConfig } from 'vitest/config';

const setupFiles = ['core/test/repeatableIds.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'core',
          isolate: false,
          testTimeout: 60_000,
          include: ['core/src/**/*.test.ts'],
          setupFiles,
        },
      },
      {
        test: {
          name: 'phone',
          testTimeout: 60_000,
          include: ['app/src/**/*.test.ts'],
          setupFiles,
        },
      },
      {
        test: {
          name: 'imaging',
          isolate: false,
          testTimeout: 60_000,
          include: ['imaging/{src,test}/**/*.test.ts', 'training/**/*.test.ts'],
        },
      },
      'server/vitest.config.ts',
    ],
  },
});
