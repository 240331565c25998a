import { z } from 'zod';

import { SYNC_VERSION } from '@almirah/core/records';
import {
  journalResponseSchema,
  lackingPicturesSchema,
  MAX_PUSH_BYTES,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  UPDATE_THE,
} from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { lackingPictures } from '../media/lacking';

import { isForgotten, readCursor, revisionOf } from './cursors';
import { readJournal } from './journal';
import { pull } from './pull';
import { push } from './push';

const tags = ['Sync'];

const UPDATE_TO_RECOVER =
  'Your server was restored from a backup. Update the app, without signing out, and it will send back what the backup lacks.';

const versioned = z.object({
  version: z.coerce.number().int().default(1).describe('What the app speaks'),
});

function checkVersion({ version }: z.infer<typeof versioned>): void {
  if (version < 1) throw new HttpError(426, 'app_outdated', UPDATE_THE.app);
  if (version > SYNC_VERSION)
    throw new HttpError(426, 'server_outdated', UPDATE_THE.server);
}

/** Only axios's header tells the app of release 1.0.0 from a script, which wants `reset`. */
const FIRST_APP_ACCEPTS = 'application/json, text/plain, */*';

/** In version 1 only a restore resets, and never a cursor whose receipt has expired. */
const pullForFirstRelease: typeof pull = async (
  context,
  ownerId,
  held = '',
) => {
  const page = await pull(context, ownerId, held);
  if (!page.reset) return page;
  const { queries } = context.database;
  if (!(await isForgotten(queries, ownerId, held))) return page;
  const renewed = await readCursor(queries, ownerId, revisionOf(held));
  return pull(context, ownerId, renewed);
};

export function registerSyncRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        tags,
        summary: 'Apply queued edits, in order',
        querystring: versioned,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    ({ ownerId, tokenHash, arrivedAt, query, body }) => {
      checkVersion(query);
      return push(context, { ownerId, tokenHash, arrivedAt }, body);
    },
  );

  api.get(
    '/sync',
    {
      schema: {
        tags,
        summary: 'Get a page of what changed after a cursor',
        querystring: versioned.extend({ since: z.string().optional() }),
        response: { 200: pullResponseSchema },
      },
    },
    async ({ ownerId, query, headers }) => {
      checkVersion(query);
      if (query.version > 1) return pull(context, ownerId, query.since);
      const page = await pullForFirstRelease(context, ownerId, query.since);
      // That app cannot send back fields that it does not know, so it must keep its copy.
      if (page.reset && headers.accept === FIRST_APP_ACCEPTS)
        throw new HttpError(426, 'app_outdated', UPDATE_TO_RECOVER);
      return page;
    },
  );

  api.get(
    '/sync/journal',
    {
      schema: {
        tags,
        summary: 'Get a page of the edits between two cursors',
        querystring: z.object({
          since: z.string().default(''),
          until: z.string(),
        }),
        response: { 200: journalResponseSchema },
      },
    },
    ({ ownerId, query }) =>
      context.database.snapshot(queries =>
        readJournal(queries, ownerId, query, context.limits.atOnce),
      ),
  );

  api.get(
    '/sync/lacking',
    {
      schema: {
        tags,
        summary: 'List the pictures that the server has lost',
        response: { 200: lackingPicturesSchema },
      },
    },
    ({ ownerId }) =>
      lackingPictures(context.database.queries, ownerId, context.limits.atOnce),
  );
}
