import { once } from 'node:events';
import { Readable } from 'node:stream';

import { type Day, localDay } from '@almirah/core/basics/dates';
import { amountText } from '@almirah/core/basics/money';
import { sortByName } from '@almirah/core/basics/text';
import { currentAmount } from '@almirah/core/belongings/value';
import { writeItemSheet } from '@almirah/core/imports';
import { DEFINITIONS, mediaKeysOfRow } from '@almirah/core/records';
import { ENTITIES, type Entity } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { RecordReader } from '../records/reader';

import { readExisting } from './existing';

const PAGE_ROWS = 1000;

/** An entity's rows as a JSON array, noting the pictures that they use. */
async function* jsonOf(
  records: RecordReader,
  ownerId: string,
  entity: Entity,
  keys: Set<string>,
): AsyncGenerator<string> {
  let after: string | undefined;
  yield '[\n';
  do {
    const page = await records.page(ownerId, entity, {
      limit: PAGE_ROWS,
      after,
    });
    for (const row of page.data) {
      mediaKeysOfRow(entity, row).forEach(key => keys.add(key));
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
  const existing = await readExisting(records, ownerId);
  const histories = await records.histories(ownerId);
  return writeItemSheet(
    { ...existing, items: sortByName(existing.items) },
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
  { records, media }: ServerContext,
  ownerId: string,
  today = localDay(),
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
    const keys = new Set<string>();
    await add(
      'records/account.json',
      JSON.stringify(await records.user(ownerId)),
    );
    for (const entity of ENTITIES) {
      const json = Readable.from(jsonOf(records, ownerId, entity, keys), {
        objectMode: false,
      });
      await add(`records${DEFINITIONS[entity].route}.json`, json);
    }

    const files = new Map<string, string>();
    for (const key of keys) {
      const picture = await media.find(ownerId, key);
      if (!picture) continue;
      const folder = picture.format === 'pdf' ? 'pdfs' : 'pictures';
      const name = `${folder}/${key}.${picture.format}`;
      files.set(key, name);
      await add(name, picture.bytes);
    }
    await add('items.csv', await itemSheet(records, ownerId, today, files));
    await archive.finalize();
  }

  // Breaking the stream tells the phone that what it has is not whole.
  fill().catch(error => archive.destroy(error));
  return archive;
}
