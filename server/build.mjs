import { readFileSync, rmSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// The workspaces are TypeScript source, so they are bundled. So are the large
// packages of which little is used, which saves idle memory. The server's other
// packages stay outside, as do those of imaging that load files of their own.
const BUNDLED = /^@almirah\/|^(drizzle-orm|es-toolkit)$|zod$/;
const external = [
  ...Object.keys(dependencies).filter(name => !BUNDLED.test(name)),
  '@fastify/*',
  ...['onnxruntime-node', 'sharp'],
];

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    side: 'src/side.ts',
    accounts: 'src/accounts.ts',
    worker: '@almirah/imaging/worker',
  },
  outdir: 'dist',
  bundle: true,
  // So that each process loads only the code and packages that it runs.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external,
  logLevel: 'warning',
});
