import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { noop } from 'es-toolkit/function';

import { type Day, localDay } from '@almirah/core/basics/dates';
import { DEFINITIONS, mediaKeysOfRow } from '@almirah/core/records';
import { ENTITIES, type Entity, type Row } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import { lackingPictures } from '../media/lacking';
import type { RecordReader } from '../records/reader';

import { itemSheet } from './itemSheet';

const PAGE_ROWS = 2000;
/** So that reading, writing and compressing overlap. */
const READ_AHEAD = { objectMode: false, highWaterMark: 4e6 };

/** An entity's rows as a JSON array. */
async function* jsonOf(
  records: RecordReader,
  ownerId: string,
  entity: Entity,
  note: (entity: Entity, row: Row) => void,
): AsyncGenerator<string> {
  function read(after?: string): ReturnType<typeof records.page<Entity>> {
    const reading = records.page(ownerId, entity, { limit: PAGE_ROWS, after });
    // It may fail while a slow phone keeps it from being awaited.
    reading.catch(noop);
    return reading;
  }

  let separator = '';
  yield '[\n';
  for (let reading: ReturnType<typeof read> | null = read(); reading;) {
    const page: Awaited<ReturnType<typeof read>> = await reading;
    reading = page.next ? read(page.next) : null;
    for (const row of page.data) note(entity, row);
    // The rows that the last page promised may have been deleted since.
    if (page.data.length === 0) break;
    yield separator + page.data.map(row => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/**
 * A ZIP of everything that an owner has. Each file is read only when the one
 * before it has gone out, so a slow phone costs no memory.
 */
export async function exportArchive(
  { database, records, media, limits }: ServerContext,
  ownerId: string,
  { today = localDay(), unsent }: { today?: Day; unsent?: string },
): Promise<Readable> {
  // Exports are rare, and loading this takes a tenth of the idle memory.
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive({ zlib: { level: 2 } });
  const closed = new AbortController();
  archive.once('close', () => closed.abort());

  async function add(
    name: string,
    content: string | Buffer | Readable,
  ): Promise<void> {
    if (content instanceof Readable) {
      content.once('error', error => archive.destroy(error));
    }
    const written = once(archive, 'entry', { signal: closed.signal });
    // Pictures are compressed already.
    archive.append(content, { name, store: Buffer.isBuffer(content) });
    await written;
  }

  const items: { id: string; name: string }[] = [];
  /** What uses each picture. */
  const users = new Map<string, string>();
  function note(entity: Entity, row: Row): void {
    const name = 'name' in row ? row.name : '';
    if (entity === 'items') items.push({ id: row.id, name });
    for (const key of mediaKeysOfRow(entity, row)) {
      const user = `the ${DEFINITIONS[entity].noun} ${name ? `“${name}”` : row.id}`;
      if (!users.has(key)) users.set(key, user);
    }
  }

  async function fill(): Promise<void> {
    await add(
      'records/account.json',
      JSON.stringify(await records.user(ownerId)),
    );
    for (const entity of ENTITIES) {
      const json = Readable.from(
        jsonOf(records, ownerId, entity, note),
        READ_AHEAD,
      );
      await add(`records${DEFINITIONS[entity].route}.json`, json);
    }

    const files = new Map<string, string>();
    const lacking = await lackingPictures(
      database.queries,
      ownerId,
      limits.atOnce,
    );
    const gaps = unsent ? [`${unsent} had not been sent from the phone.`] : [];
    for (const [key, user] of users) {
      const picture = await media.find(ownerId, key);
      if (!picture) {
        gaps.push(`A picture or PDF of ${user} is missing (${key}).`);
        continue;
      }
      if (lacking[key])
        gaps.push(`A picture of ${user} is only a small copy (${key}).`);
      const folder = picture.format === 'pdf' ? 'pdfs' : 'pictures';
      const name = `${folder}/${key}.${picture.format}`;
      files.set(key, name);
      await add(name, await readFile(picture.file.path));
    }
    const sheet = itemSheet(records, ownerId, items, { today, files });
    await add('items.csv', Readable.from(sheet, READ_AHEAD));
    if (gaps.length > 0) {
      await add(
        'MISSING.txt',
        ['This export is not complete.', '', ...gaps, ''].join('\r\n'),
      );
    }
    await archive.finalize();
  }

  // Breaking the stream tells the phone that what it has is not whole.
  fill().catch(error => archive.destroy(error));
  return archive;
}
