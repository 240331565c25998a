import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// The workspaces are TypeScript source, so they are bundled. The server's own
// packages stay outside, as do those of imaging that load files of their own.
const external = [
  ...Object.keys(dependencies).filter(name => !name.startsWith('@almirah/')),
  ...['onnxruntime-node', 'sharp'],
];

await build({
  entryPoints: { main: 'src/main.ts', worker: '@almirah/imaging/worker' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external,
  logLevel: 'warning',
});
