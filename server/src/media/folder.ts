import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import type { PictureSize } from '@almirah/core/schemas';
import { PICTURE_SIZES, type PictureFile, type Source } from '@almirah/imaging';

const PARTIAL = '.partial';
/** A newer upload may be another server's, which shares the folder. */
const ABANDONED_MS = 60 * 60_000;
const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
/** No more than a stream would hold. */
const SMALL_BYTES = 64 * 1024;

function orNone(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function fileAt(path: string): Promise<PictureFile> {
  return { path, byteCount: (await stat(path)).size };
}

/** A large file comes as a stream, so that slow readers cost no memory. */
export async function contentOf(file: PictureFile): Promise<Buffer | Readable> {
  if (file.byteCount <= SMALL_BYTES) return readFile(file.path);
  return (await open(file.path)).createReadStream();
}

/** Pictures on disk, as `owner/key/size`. Both ids are checked UUIDs. */
export class MediaFolder {
  private readonly root: string;

  constructor(root: string) {
    this.root = root;
  }

  /** All the files are on the disk, whole, before any takes its name. */
  async write(
    ownerId: string,
    key: string,
    files: [PictureSize, Source][],
  ): Promise<void> {
    const folder = join(this.root, ownerId, key);
    await mkdir(folder, PRIVATE_FOLDER);
    const attempt = randomUUID();
    const partial = (size: PictureSize): string =>
      join(folder, `${size}.${attempt}${PARTIAL}`);
    const writes = files.map(async ([size, source]) => {
      const content = 'path' in source ? await contentOf(source) : source;
      await writeFile(partial(size), content, { flush: true });
    });
    try {
      await Promise.all(writes);
      for (const [size] of files)
        await rename(partial(size), join(folder, size));
    } catch (error) {
      await Promise.allSettled(writes);
      await Promise.allSettled(files.map(([size]) => rm(partial(size))));
      throw error;
    }
  }

  /** Why nothing can be stored. It writes nothing, which would upset a backup. */
  async fault(freeBytes: number): Promise<string | null> {
    try {
      await access(this.root, constants.W_OK);
      const { bavail, bsize, files, ffree } = await statfs(this.root);
      const lacksInodes = files > 0 && ffree <= PICTURE_SIZES.length;
      return lacksInodes || bavail * bsize < freeBytes ? 'is full' : null;
    } catch {
      return 'cannot be written to';
    }
  }

  /** Null when the file is missing, as it can be after a restore. */
  find(
    ownerId: string,
    key: string,
    size: PictureSize,
  ): Promise<PictureFile | null> {
    return fileAt(join(this.root, ownerId, key, size)).catch(orNone);
  }

  async byteCount(ownerId: string, key: string): Promise<number> {
    let total = 0;
    for (const size of PICTURE_SIZES)
      total += (await this.find(ownerId, key, size))?.byteCount ?? 0;
    return total;
  }

  /** Lets `work` keep an upload on the disk, rather than in memory, until it ends. */
  async withArrival<T>(
    ownerId: string,
    work: (keep: (content: Readable) => Promise<PictureFile>) => Promise<T>,
  ): Promise<T> {
    const path = join(this.root, ownerId, randomUUID() + PARTIAL);
    try {
      await mkdir(dirname(path), PRIVATE_FOLDER);
      return await work(async content => {
        await writeFile(path, content);
        return fileAt(path);
      });
    } finally {
      await rm(path, { force: true });
    }
  }

  /** The owner's keys. Uploads that a crash left among them are removed. */
  async sweep(ownerId: string): Promise<Set<string>> {
    const names = new Set(
      await readdir(join(this.root, ownerId)).catch(orNone),
    );
    for (const name of names) {
      if (!name.endsWith(PARTIAL)) continue;
      const path = join(this.root, ownerId, name);
      const written = await stat(path).catch(orNone);
      if (written && Date.now() - written.mtimeMs > ABANDONED_MS)
        await rm(path, { force: true });
    }
    return names;
  }

  /** Without a key, everything of the owner's. */
  async remove(ownerId: string, key = ''): Promise<void> {
    const folder = join(this.root, ownerId, key);
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
