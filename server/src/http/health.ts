import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../context';

import type { Api } from './api';
import { HttpError } from './errors';

export function registerHealthRoute(
  api: Api,
  { database, folder, limits }: ServerContext,
): void {
  api.get(
    '/health',
    {
      // Every phone polls it.
      logLevel: 'warn',
      schema: {
        tags: ['Server'],
        summary: 'Whether the database answers and pictures can be stored',
        security: [],
        querystring: z.object({
          media: z
            .stringbool()
            .default(true)
            .describe('False asks only about the database'),
        }),
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async ({ query }) => {
      await database.queries.execute(sql`select 1`).catch(() => {
        throw new HttpError(503, 'unavailable', 'The database does not answer');
      });
      const fault = query.media && (await folder.fault(limits.freeBytes));
      if (fault)
        throw new HttpError(503, 'unavailable', `The media folder ${fault}`);
      return { status: 'ok' as const };
    },
  );
}
