import { readFileSync, rmSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// The workspaces are TypeScript source, so they are bundled. The server's own
// packages stay outside, as do those of imaging that load files of their own.
const external = [
  ...Object.keys(dependencies).filter(name => !name.startsWith('@almirah/')),
  ...['onnxruntime-node', 'sharp'],
];

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    side: 'src/side.ts',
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
