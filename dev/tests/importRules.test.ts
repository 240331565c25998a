import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

const ROOT = resolve(import.meta.dirname, '../..');

/** A file, what it imports, and the rule that this breaks. */
const IMPORTS = [
  ['app/src/features/a/index.ts', 'app/src/features/b/index.ts', 'cycle'],
  ['app/src/features/b/index.ts', 'app/src/features/a/index.ts'],
  ['app/src/features/c/a.ts', 'app/src/features/d/index.ts'],
  ['app/src/features/c/b.ts', 'app/src/features/c/a.ts'],
  ['app/src/features/c/c.ts', 'app/src/features/d/a.ts', 'import-past-index'],
  ['app/src/navigation/a.ts', 'app/src/shared/a/b.ts', 'import-past-index'],
  ['app/src/shared/a/a.ts', 'app/src/features/d/index.ts', 'upward-import'],
  ['app/src/hooks/a.ts', 'app/src/native/a.ts', 'upward-import'],
  ['app/src/components/a.ts', 'app/src/store/a.ts', 'knows-no-records'],
  ['core/src/wardrobe/a.ts', 'core/src/belongings/a.ts'],
  ['core/src/records/a.ts', 'core/src/belongings/a.ts', 'upward-import'],
  ['server/src/a.ts', 'imaging/src/a.ts'],
  ['imaging/src/b.ts', 'server/src/a.ts', 'workspace-not-below'],
  ['server/src/b.ts', 'dev/a.ts', 'workspace-not-below'],
];

test('lint refuses cycles, deep imports and upward imports, and nothing else', async () => {
  const cwd = await mkdtemp(join(tmpdir(), 'almirah-imports-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  async function append(file, text) {
    await mkdir(dirname(join(cwd, file)), { recursive: true });
    await writeFile(join(cwd, file), text, { flag: 'a' });
  }
  for (const [from, to] of IMPORTS) {
    await append(from, `import './${relative(dirname(from), to)}';\n`);
    await append(to, '');
  }

  const { stdout } = await promisify(execFile)(
    join(ROOT, 'node_modules/.bin/depcruise'),
    ['.', '--config', join(ROOT, '.dependency-cruiser.mjs'), '-T', 'json'],
    { cwd },
  );

  const { violations } = JSON.parse(stdout).summary;
  expect(
    violations.map(({ from, to, rule }) => [from, to, rule.name]).sort(),
  ).toEqual(IMPORTS.filter(([, , rule]) => rule).sort());
}, 60_000);
