import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';

import type { PictureSize } from '@almirah/core/schemas';
import { PICTURE_SIZES } from '@almirah/imaging';

function orNone(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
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
    files: [PictureSize, Buffer][],
  ): Promise<void> {
    const folder = join(this.root, ownerId, key);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const attempt = randomUUID();
    const partial = (size: PictureSize): string =>
      join(folder, `${size}.${attempt}.partial`);
    const writes = files.map(([size, bytes]) =>
      writeFile(partial(size), bytes, { flush: true }),
    );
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
  read(
    ownerId: string,
    key: string,
    size: PictureSize,
  ): Promise<Buffer | null> {
    return readFile(join(this.root, ownerId, key, size)).catch(orNone);
  }

  async byteCount(ownerId: string, key: string): Promise<number> {
    let total = 0;
    for (const size of PICTURE_SIZES) {
      const file = await stat(join(this.root, ownerId, key, size)).catch(
        orNone,
      );
      total += file?.size ?? 0;
    }
    return total;
  }

  async keys(ownerId: string): Promise<Set<string>> {
    return new Set(await readdir(join(this.root, ownerId)).catch(orNone));
  }

  /** Without a key, everything of the owner's. */
  async remove(ownerId: string, key = ''): Promise<void> {
    const folder = join(this.root, ownerId, key);
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
