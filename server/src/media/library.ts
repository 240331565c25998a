import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import { newId, notFound } from '@almirah/core/records';
import {
  PICTURE_SIDES,
  type PictureSize,
  type UploadResponse,
} from '@almirah/core/schemas';
import {
  type Format,
  formatOf,
  type Imaging,
  ImagingError,
  type PictureFile,
} from '@almirah/imaging';

import type { Database } from '../db/database';
import { erasures, media } from '../db/schema';
import { given, statement } from '../db/sql';
import { HttpError, loggable, signedOut } from '../http/errors';

import type { MediaFolder } from './folder';
import { noteLost, standInSideOf } from './lacking';
import type { Quota } from './quota';
import { type Renditions, renditionsOf, type Upload } from './renditions';
import { storedPictures } from './stored';

interface LibraryParts {
  database: Database;
  folder: MediaFolder;
  imaging: Imaging;
  quota: Quota;
  log: Pick<FastifyBaseLogger, 'error'>;
}

interface StoredPicture extends UploadResponse {
  file: PictureFile;
  format: Format | 'pdf';
}

function rowOf(ownerId: string | SQL, key: string | SQL): SQL | undefined {
  return and(eq(media.ownerId, ownerId), eq(media.key, key));
}

function sideOf(picture: Renditions | null): number {
  if (picture?.isPdf) return PICTURE_SIDES.full;
  return picture ? Math.max(picture.width, picture.height) : 0;
}

/** A worker that is busy, or has died, says nothing of the file. */
function ifDamaged(error: Error): null {
  const refused = error instanceof ImagingError && error.code !== 'busy';
  if (refused || error instanceof HttpError) return null;
  throw error;
}

const selectStored = statement(queries =>
  queries
    .select()
    .from(media)
    .where(
      and(rowOf(given('ownerId'), given('key')), eq(media.state, 'stored')),
    ),
);

/** Owners' pictures and PDFs: a row in the database, and a file for each size. */
export class MediaLibrary {
  private readonly parts: LibraryParts;

  constructor(parts: LibraryParts) {
    this.parts = parts;
  }

  async find(
    ownerId: string,
    key: string,
    size: PictureSize = 'full',
  ): Promise<StoredPicture | null> {
    const { database, folder } = this.parts;
    const [row] = await selectStored(database.queries, { ownerId, key });
    if (!row || (row.isPdf && size !== 'full')) return null;
    const { width, height, transparent, standInSide } = row;
    const file = await folder.find(ownerId, key, size);
    if (!file) {
      if (standInSide !== 0) await noteLost(database.queries, ownerId, [key]);
      return null;
    }
    const format = row.isPdf ? 'pdf' : formatOf(transparent, size);
    return { key, width, height, file, format };
  }

  async picture(ownerId: string, key: string): Promise<PictureFile> {
    const picture = await this.find(ownerId, key);
    if (!picture || picture.format === 'pdf') throw notFound('media');
    return { ...picture.file, isOpaque: picture.format === 'jpeg' };
  }

  /** Saving a key again changes nothing, unless its picture was lost. */
  async save(
    ownerId: string,
    upload: Upload,
    key?: string,
  ): Promise<UploadResponse> {
    const { database, quota } = this.parts;
    const [row] = key
      ? await selectStored(database.queries, { ownerId, key })
      : [];
    const isWhole =
      row?.standInSide === null && (await this.find(ownerId, row.key));
    if (isWhole) return { key: row.key, width: row.width, height: row.height };

    return quota.spend(ownerId, async () => {
      const offered = await this.render(ownerId, upload);
      await quota.checkRoom(ownerId, offered.byteCount, row ? 'lost' : 'new');
      key ??= newId();
      const { width, height } = row
        ? ((await this.mend(ownerId, key, offered)) ?? row)
        : await this.add(ownerId, key, offered);
      return { key, width, height };
    });
  }

  /** Notes which of an owner's pictures have lost their files, or got them back. */
  async checkFiles(ownerId: string): Promise<void> {
    const { database, folder } = this.parts;
    const onDisk = await folder.sweep(ownerId);
    const lost: string[] = [];
    for await (const row of storedPictures(database.queries, ownerId)) {
      const { key, standInSide, byteCount } = row;
      // It may have come since the folder was listed.
      const isThere =
        onDisk.has(key) || (await folder.find(ownerId, key, 'full'));
      if (!isThere) lost.push(key);
      else if (standInSide !== null) await this.mend(ownerId, key, null);
      else if (byteCount === null) {
        await database.queries
          .update(media)
          .set({ byteCount: await folder.byteCount(ownerId, key) })
          .where(rowOf(ownerId, key));
      }
    }
    if (lost.length > 0) await noteLost(database.queries, ownerId, lost);
  }

  /** Removes the files of the pictures that were marked for it. */
  removeCondemned(ownerId: string): Promise<void> {
    const { database, folder } = this.parts;
    // The rows stay locked meanwhile, so the same key cannot be uploaded anew.
    return this.tidy(
      database.transaction(async queries => {
        const condemned = await queries
          .update(media)
          .set({ state: 'deleted', releasedAt: sql`now()` })
          .where(and(eq(media.ownerId, ownerId), eq(media.state, 'deleting')))
          .returning({ key: media.key });
        for (const { key } of condemned) await folder.remove(ownerId, key);
      }),
    );
  }

  /** Removes the files of an account that was deleted. */
  erase(ownerId: string): Promise<void> {
    const { database, folder } = this.parts;
    const done = eq(erasures.ownerId, ownerId);
    return this.tidy(
      folder
        .remove(ownerId)
        .then(() => database.queries.delete(erasures).where(done)),
    );
  }

  /** The deletion has committed, and housekeeping will try its files again. */
  private async tidy(removal: Promise<unknown>): Promise<void> {
    await removal.catch(error =>
      this.parts.log.error(loggable(error), 'Files could not be removed yet'),
    );
  }

  private render(ownerId: string, upload: Upload): Promise<Renditions> {
    const { imaging } = this.parts;
    return renditionsOf(upload, picture =>
      imaging.render(picture, { ownerId }),
    );
  }

  /** Keeps the larger of a phone's copy and whatever is on the disk. */
  private mend(
    ownerId: string,
    key: string,
    offered: Renditions | null,
  ): Promise<Renditions | null> {
    const { database, folder } = this.parts;
    return database.transaction(async queries => {
      // Two phones may offer different sizes at once.
      const row = and(rowOf(ownerId, key), eq(media.state, 'stored'));
      const locked = await queries
        .select()
        .from(media)
        .where(row)
        .for('update');
      const onDisk = await folder.find(ownerId, key, 'full');
      // A damaged file is as good as none.
      const held =
        onDisk && (await this.render(ownerId, onDisk).catch(ifDamaged));
      const best = sideOf(offered) > sideOf(held) ? offered : held;
      if (!best || locked.length === 0) return null;

      const { files, ...shape } = best;
      const wanted = files.filter(([size]) => best !== held || size !== 'full');
      await folder.write(ownerId, key, wanted);
      const standInSide = standInSideOf(sideOf(best));
      await queries
        .update(media)
        .set({ ...shape, standInSide })
        .where(row);
      return best;
    });
  }

  private async add(
    ownerId: string,
    key: string,
    picture: Renditions,
  ): Promise<Renditions> {
    const { database, folder } = this.parts;
    const { queries } = database;
    const { files, ...shape } = picture;
    const writing = {
      ...shape,
      state: 'writing',
      standInSide: null,
      releasedAt: sql`now()`,
    } as const;
    await queries
      .insert(media)
      .values({ ownerId, key, ...writing })
      .onConflictDoUpdate({
        target: [media.ownerId, media.key],
        set: writing,
        // A slow repeat of an upload must not hide the one that has finished.
        setWhere: sql`${media.state} <> 'stored'`,
      });
    await folder.write(ownerId, key, files);

    const { rowCount } = await queries
      .update(media)
      .set({ state: 'stored' })
      .where(rowOf(ownerId, key));
    if (!rowCount) {
      // Only deleting the account takes the row away.
      await folder.remove(ownerId, key);
      throw signedOut();
    }
    return picture;
  }
}
