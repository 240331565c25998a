import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../context';

import type { Api } from './api';
import { HttpError } from './errors';

export function registerHealthRoute(
  api: Api,
  { database }: ServerContext,
): void {
  api.get(
    '/health',
    {
      // Every phone polls it.
      logLevel: 'warn',
      schema: {
        tags: ['Server'],
        summary: 'Whether the server and its database answer',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.queries.execute(sql`select 1`).catch(() => {
        throw new HttpError(503, 'unavailable', 'The database does not answer');
      });
      return { status: 'ok' as const };
    },
  );
}
