import { randomUUID } from 'node:crypto';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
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

  /** Each file is on the disk, whole, before it takes its name. */
  async write(
    ownerId: string,
    key: string,
    files: [PictureSize, Buffer][],
  ): Promise<void> {
    const folder = join(this.root, ownerId, key);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await Promise.all(
      files.map(async ([size, bytes]) => {
        const partial = join(folder, `${randomUUID()}.partial`);
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, join(folder, size));
      }),
    );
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
