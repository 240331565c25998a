import type { FastifyBaseLogger } from 'fastify';

import { Turns } from '@almirah/core/basics/turns';
import type { Imaging } from '@almirah/imaging';

import { Allowances } from './db/allowances';
import { Database } from './db/database';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { MediaFolder } from './media/folder';
import { MediaLibrary } from './media/library';
import { Quota } from './media/quota';
import { RecordReader } from './records/reader';

/** What routes work with. */
export interface ServerContext {
  database: Database;
  records: RecordReader;
  /** Each owner's writes, one at a time. */
  writers: Turns;
  media: MediaLibrary;
  folder: MediaFolder;
  allowances: Allowances;
  limits: Limits;
}

export interface ContextOptions {
  databaseUrl: string;
  mediaDir: string;
  limits?: Partial<Limits>;
}

export function createContext(
  options: ContextOptions,
  imaging: Imaging,
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>,
): ServerContext {
  const database = new Database(options.databaseUrl, log);
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const folder = new MediaFolder(options.mediaDir);
  const quota = new Quota(database.queries, limits);
  return {
    database,
    records: new RecordReader(database.queries, limits.atOnce),
    writers: new Turns(1),
    media: new MediaLibrary({ database, folder, imaging, quota, log }),
    folder,
    allowances: new Allowances(database.queries),
    limits,
  };
}
