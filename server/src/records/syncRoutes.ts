import { z } from 'zod';

import {
  MAX_PUSH_BYTES,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';

import { pull } from './pull';
import { push } from './push';

const tags = ['Sync'];

export function registerSyncRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        tags,
        summary: 'Apply queued edits, in order',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ ownerId, tokenHash, arrivedAt, body }) => ({
      results: await push(context, { ownerId, tokenHash, arrivedAt }, body),
    }),
  );

  api.get(
    '/sync',
    {
      schema: {
        tags,
        summary: 'Get a page of what changed after a cursor',
        querystring: z.object({ since: z.string().optional() }),
        response: { 200: pullResponseSchema },
      },
    },
    ({ ownerId, query }) => pull(context.database, ownerId, query.since),
  );
}
