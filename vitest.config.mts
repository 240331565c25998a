import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'core',
          isolate: false,
          testTimeout: 60_000,
          include: ['core/src/**/*.test.ts'],
        },
      },
      {
        test: {
          name: 'phone',
          testTimeout: 60_000,
          include: ['app/src/**/*.test.ts'],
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
