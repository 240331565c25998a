import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { preview } from 'vite';

import { createDatabase } from '../../server/test/support/database';
import { type Stack, startStack } from '../server/stack';

import { PREVIEW_CONFIG, ROOT } from './paths';

export interface Site extends Stack {
  url: string;
  databaseUrl: string;
  mediaDir: string;
}

export const makeTempFolder = (): Promise<string> =>
  mkdtemp(join(tmpdir(), 'almirah-'));
export const removeFolder = (folder: string): Promise<void> =>
  rm(folder, { recursive: true, force: true });

/** A development build keeps React's warnings. */
export async function buildPreview(
  outDir: string,
  mode: 'production' | 'development',
): Promise<void> {
  await promisify(execFile)(
    join(ROOT, 'node_modules/.bin/vite'),
    [
      'build',
      '--config',
      PREVIEW_CONFIG,
      '--mode',
      mode,
      '--outDir',
      outDir,
      '--emptyOutDir',
    ],
    { env: { ...process.env, NODE_ENV: mode, NODE_OPTIONS: '' } },
  );
}

/** A built preview in front of a real API, on a database that `close` drops. */
export async function startSite(
  outDir: string,
  settings: NodeJS.ProcessEnv = {},
): Promise<Site> {
  const database = await createDatabase();
  const media = await makeTempFolder();
  const stack = await startStack({
    ...settings,
    DATABASE_URL: database.url,
    MEDIA_DIR: media,
  }).catch(async error => {
    await database.drop();
    throw error;
  });
  const pages = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0, proxy: stack.proxy },
  });

  return {
    ...stack,
    url: pages.resolvedUrls!.local[0]!,
    databaseUrl: database.url,
    mediaDir: media,
    async close() {
      await Promise.all([pages.close(), stack.close()]);
      await Promise.all([database.drop(), removeFolder(media)]);
    },
  };
}
