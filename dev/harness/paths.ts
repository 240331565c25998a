import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
/** Everything that dev commands write. Git ignores it. */
export const LOCAL = join(ROOT, '.local');
export const PREVIEW_CONFIG = join(ROOT, 'dev/preview/vite.config.ts');
