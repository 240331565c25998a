import { join } from 'node:path';

/** One folder for each release, holding `database.sql.gz` and `state.json`. */
export const RELEASES = join(import.meta.dirname, '../releases');

/** Stands for the server's port, which differs from run to run. */
export const PORT_MARK = '{port}';

export interface ReleaseState {
  /** The server's media folder, by path, in base 64. */
  media: Record<string, string>;
  phone: {
    vault: string;
    storage: Record<string, string>;
    files: Record<string, string>;
  };
}
