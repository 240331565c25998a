import type { Allowances } from './db/allowances';
import type { Database } from './db/database';
import type { Limits } from './limits';
import type { MediaLibrary } from './media/library';
import type { RecordReader } from './records/reader';

/** What routes work with. */
export interface ServerContext {
  database: Database;
  records: RecordReader;
  media: MediaLibrary;
  allowances: Allowances;
  limits: Limits;
}
