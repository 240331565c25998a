import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { type Day, localDay } from '@almirah/core/basics/dates';
import { amountText } from '@almirah/core/basics/money';
import { sortByName } from '@almirah/core/basics/text';
import { currentAmount } from '@almirah/core/belongings/value';
import { writeItemSheet } from '@almirah/core/imports';
import { DEFINITIONS, mediaKeysOfRow } from '@almirah/core/records';
import { ENTITIES, type Entity } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import { lackingPictures } from '../media/lacking';
import type { RecordReader } from '../records/reader';

import { readHousehold } from './household';

const PAGE_ROWS = 1000;

/** An entity's rows as a JSON array, noting what uses each picture. */
async function* jsonOf(
  records: RecordReader,
  ownerId: string,
  entity: Entity,
  users: Map<string, string>,
): AsyncGenerator<string> {
  let after: string | undefined;
  yield '[\n';
  do {
    const page = await records.page(ownerId, entity, {
      limit: PAGE_ROWS,
      after,
    });
    for (const row of page.data) {
      const user = `the ${DEFINITIONS[entity].noun} ${'name' in row ? `“${row.name}”` : row.id}`;
      for (const key of mediaKeysOfRow(entity, row)) {
        if (!users.has(key)) users.set(key, user);
      }
    }
    after = page.next ?? undefined;
    const lines = page.data.map(row => JSON.stringify(row)).join(',\n');
    yield lines + (after ? ',\n' : '\n]\n');
  } while (after);
}

async function itemSheet(
  records: RecordReader,
  ownerId: string,
  today: Day,
  files: Map<string, string>,
): Promise<string> {
  const home = await readHousehold(records, ownerId);
  const items = await records.all(ownerId, 'items');
  const histories = await records.histories(ownerId);
  return writeItemSheet(
    { ...home, items: sortByName(items) },
    {
      'Current value': item => {
        const value = currentAmount(
          item,
          histories[item.id]?.estimates ?? [],
          today,
        );
        return value === null ? null : amountText(value, item.currency);
      },
      'Times used': item => item.useCount,
      'Last used': item => histories[item.id]?.uses.at(-1) ?? null,
      Photos: item =>
        item.photoKeys.flatMap(key => files.get(key) ?? []).join(' '),
      Papers: item =>
        item.papers.flatMap(({ key }) => files.get(key) ?? []).join(' '),
    },
  );
}

/**
 * A ZIP of everything that an owner has. Each file is read only when the one
 * before it has gone out, so a slow phone costs no memory.
 */
export async function exportArchive(
  { database, records, media }: ServerContext,
  ownerId: string,
  { today = localDay(), unsent }: { today?: Day; unsent?: string },
): Promise<Readable> {
  // Exports are rare, and loading this takes a tenth of the idle memory.
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive();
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

  async function fill(): Promise<void> {
    const users = new Map<string, string>();
    await add(
      'records/account.json',
      JSON.stringify(await records.user(ownerId)),
    );
    for (const entity of ENTITIES) {
      const json = Readable.from(jsonOf(records, ownerId, entity, users), {
        objectMode: false,
      });
      await add(`records${DEFINITIONS[entity].route}.json`, json);
    }

    const files = new Map<string, string>();
    const lacking = await lackingPictures(database.queries, ownerId);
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
    await add('items.csv', await itemSheet(records, ownerId, today, files));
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
