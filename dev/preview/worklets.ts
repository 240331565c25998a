import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const CACHE = join(
  import.meta.dirname,
  '../../node_modules/.cache/worklets',
  require('react-native-worklets/package.json').version,
);

const LIBRARIES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;
const OUR_SOURCE = /\/app\/src\/.*\.tsx?$/;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler)|useAnimated/;

/** Babel takes longer than the rest of the build together, so its output is kept. */
async function compile(code: string, filename: string): Promise<string> {
  const cached = join(CACHE, hash('sha1', filename + code));
  if (existsSync(cached)) return readFile(cached, 'utf8');

  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, disableSourceMaps: true },
      ],
    ],
  });
  const compiled = result?.code ?? code;
  await mkdir(CACHE, { recursive: true });
  await writeFile(`${cached}.${process.pid}`, compiled);
  await rename(`${cached}.${process.pid}`, cached);
  return compiled;
}

function worklets(id: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id, code: MAY_HOLD_WORKLETS },
      handler: async (code, file) => ({
        code: await compile(code, file),
        map: null,
      }),
    },
  };
}

export const libraryWorklets = (): Plugin => worklets([LIBRARIES]);
export const allWorklets = (): Plugin => worklets([LIBRARIES, OUR_SOURCE]);
