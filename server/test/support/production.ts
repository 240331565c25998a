import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { hasWeights, weights } from '../../../imaging/test/realInputs';

const cwd = fileURLToPath(new URL('../..', import.meta.url));

const USUAL_SETTINGS = {
  AUTH_SECRET: 'a secret for one run of the built server',
  MAIL_FROM: 'almirah@example.com',
  PORT: '0',
  SIGN_UP_ALLOW: '*',
  // A folder that cannot be made keeps it from fetching anything.
  MODELS_DIR: hasWeights ? weights.folder : '/dev/null/models',
  // As `npm start` sets it.
  MALLOC_ARENA_MAX: '2',
};

export async function buildProduction(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.mjs'], { cwd });
}

export async function builtCode(): Promise<string> {
  const names = await readdir(join(cwd, 'dist'));
  const files = names.map(name => readFile(join(cwd, 'dist', name)));
  return (await Promise.all(files)).join('\n');
}

/** The names of the packages that the manual's install brings. */
export async function hostedPackages(): Promise<string[]> {
  const command =
    'ls --omit=dev --workspace server --all --parseable --package-lock-only';
  const { stdout } = await promisify(execFile)('npm', command.split(' '), {
    cwd: join(cwd, '..'),
  });
  return stdout
    .split('\n')
    .flatMap(path => path.split('node_modules/').slice(1));
}

/** What the built accounts command prints. It rejects if that fails. */
export async function runAccounts(
  settings: Record<string, string>,
  ...words: string[]
): Promise<string> {
  const env = { ...USUAL_SETTINGS, ...settings };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['dist/accounts.js', ...words],
    { cwd, env },
  );
  return stdout;
}

interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built server. It rejects with what it printed if it cannot start. */
export async function startProduction(
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const env = { ...USUAL_SETTINGS, ...settings };
  const child = spawn(process.execPath, ['dist/main.js'], { cwd, env });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void text(child.stderr).then(printed => reject(new Error(printed)));
  });
  return {
    url,
    pid: child.pid!,
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
