import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import { newId, notFound } from '@almirah/core/records';
import type { PictureSize, UploadResponse } from '@almirah/core/schemas';
import { type Format, formatOf, render } from '@almirah/imaging';

import { Allowances } from '../db/allowances';
import type { Database } from '../db/database';
import { erasures, media } from '../db/schema';
import { DAY_SECONDS, given, statement } from '../db/sql';
import { loggable, signedOut, tooManyRequests } from '../http/errors';

import type { MediaFolder } from './folder';

interface LibraryParts {
  database: Database;
  folder: MediaFolder;
  picturesPerDay: number;
  log: FastifyBaseLogger;
}

interface StoredPicture extends UploadResponse {
  bytes: Buffer;
  format: Format;
}

function rowOf(ownerId: string | SQL, key: string | SQL): SQL | undefined {
  return and(eq(media.ownerId, ownerId), eq(media.key, key));
}

const selectStored = statement(queries =>
  queries
    .select()
    .from(media)
    .where(
      and(rowOf(given('ownerId'), given('key')), eq(media.state, 'stored')),
    ),
);

/** Owners' pictures: a row in the database and three files for each. */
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
    const bytes = row && (await folder.read(ownerId, key, size));
    if (!bytes) return null;
    const { width, height, transparent } = row;
    return { key, width, height, bytes, format: formatOf(transparent, size) };
  }

  async read(
    ownerId: string,
    key: string,
    size?: PictureSize,
  ): Promise<Buffer> {
    const picture = await this.find(ownerId, key, size);
    if (!picture) throw notFound('media');
    return picture.bytes;
  }

  /** A key never changes its content, so saving one again changes nothing. */
  async save(
    ownerId: string,
    bytes: Uint8Array,
    chosenKey?: string,
  ): Promise<UploadResponse> {
    const { key, width, height } =
      (chosenKey && (await this.find(ownerId, chosenKey))) ||
      (await this.add(ownerId, bytes, chosenKey ?? newId()));
    return { key, width, height };
  }

  /** Removes the files of the pictures that were marked for it. */
  removeCondemned(ownerId: string): Promise<void> {
    const { database, folder } = this.parts;
    // The rows stay locked meanwhile, so the same key cannot be uploaded anew.
    return this.tidy(
      database.transaction(async queries => {
        const condemned = await queries
          .update(media)
          .set({ state: 'deleted' })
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

  private async add(
    ownerId: string,
    bytes: Uint8Array,
    key: string,
  ): Promise<UploadResponse> {
    const { database, folder, picturesPerDay } = this.parts;
    const { queries } = database;
    const allowances = new Allowances(queries);
    const name = `pictures:${ownerId}`;
    if (!(await allowances.take(name, picturesPerDay, DAY_SECONDS))) {
      throw tooManyRequests('Too many pictures today. The rest go tomorrow.');
    }

    const { files, ...shape } = await render(bytes);
    const writing = {
      ...shape,
      state: 'writing',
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
    return { key, ...shape };
  }
}
