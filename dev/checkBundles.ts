import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT } from './harness/paths';
import { makeTempFolder, removeFolder } from './harness/site';

const run = promisify(execFile);
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
/** The Linux compiler is built for x86-64 only. */
const [compiler, ...compilerArguments] =
  process.platform === 'linux' && process.arch !== 'x64'
    ? ['qemu-x86_64', HERMESC]
    : [HERMESC];
const options = { cwd: join(ROOT, 'app') };

// The release bundles catch imports and syntax that only a browser accepts.
const folder = await makeTempFolder();
try {
  for (const platform of ['ios', 'android']) {
    const bundle = join(folder, `${platform}.js`);
    const bytecode = join(folder, `${platform}.hbc`);
    await run(
      join(ROOT, 'node_modules/.bin/react-native'),
      [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundle}`,
      ],
      options,
    );
    await run(
      compiler,
      [
        ...compilerArguments,
        '-w',
        '-O',
        '-emit-binary',
        '-out',
        bytecode,
        bundle,
      ],
      options,
    );
    console.log(
      `${platform}: ${((await stat(bytecode)).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
    );
  }
} finally {
  await removeFolder(folder);
}
