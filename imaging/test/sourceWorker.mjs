// A worker thread does not inherit the loader that lets Node read TypeScript.
import { register } from 'tsx/esm/api';

register();

export const { read, look, cut, sticker, tryOn } =
  await import('../src/worker.ts');
