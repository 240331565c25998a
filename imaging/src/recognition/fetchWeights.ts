import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chunk } from 'es-toolkit/array';
import { retry } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';

import { publishedBytes, type Shape, store } from './tensors';

/** Where a network's weights lie in the publisher's file, side by side. */
export interface Manifest {
  url: string;
  start: number;
  tensors: Shape[];
  /** Of the tensors as published. */
  sha256: string;
  /** The name that they are stored under. */
  file: string;
}

interface Watcher {
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** About 28 MB, which is all that a dropped connection costs. */
const TENSORS_A_REQUEST = 16;
const RETRIES = 3;
const FIRST_PAUSE_MS = 500;
const UNFINISHED = '.weights.part';
/** A newer one may be another server's, which shares the folder. */
const ABANDONED_MS = 60 * 60_000;

async function fetchRange(
  url: string,
  start: number,
  length: number,
  signal: AbortSignal,
): Promise<ArrayBuffer> {
  const range = `bytes=${start}-${start + length - 1}`;
  const response = await fetch(url, { headers: { range }, signal });
  if (response.status === 206) return response.arrayBuffer();
  await response.body?.cancel();
  throw new Error(`the answer had status ${response.status}`);
}

async function* download(
  { url, start, tensors, sha256 }: Manifest,
  { signal, onProgress }: Watcher,
): AsyncGenerator<Uint8Array> {
  const total = sumBy(tensors, publishedBytes);
  const hash = createHash('sha256');
  let done = 0;

  for (const shapes of chunk(tensors, TENSORS_A_REQUEST)) {
    const length = sumBy(shapes, publishedBytes);
    const bytes = await retry(
      () => fetchRange(url, start + done, length, signal),
      { retries: RETRIES, delay: tries => FIRST_PAUSE_MS * 2 ** tries, signal },
    );
    hash.update(new Uint8Array(bytes));
    let offset = 0;
    for (const shape of shapes) {
      yield store(bytes, offset, shape);
      offset += publishedBytes(shape);
    }
    done += length;
    onProgress(done / total);
  }
  if (hash.digest('hex') !== sha256) throw new Error('the checksum was wrong');
}

async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    if (!name.endsWith(UNFINISHED)) continue;
    const path = join(folder, name);
    const written = await stat(path).catch(() => null);
    if (written && Date.now() - written.mtimeMs > ABANDONED_MS) {
      await rm(path, { force: true });
    }
  }
}

/** The file appears in the folder whole and checked, or not at all. */
export async function fetchWeights(
  manifest: Manifest,
  folder: string,
  watcher: Watcher,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  await removeAbandoned(folder);
  const draft = join(folder, randomUUID() + UNFINISHED);
  try {
    await writeFile(draft, download(manifest, watcher), { flush: true });
    await rename(draft, join(folder, manifest.file));
  } finally {
    await rm(draft, { force: true });
  }
}
