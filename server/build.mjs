import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// core/ is TypeScript source, so it is bundled. Other packages stay outside.
await build({
  entryPoints: ['src/main.ts', 'src/imaging/worker.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies).filter(name => name !== '@almirah/core'),
  logLevel: 'warning',
});
