import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['{src,test}/**/*.test.ts', '../dev/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
