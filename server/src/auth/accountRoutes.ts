import { z } from 'zod';

import { field, settingsSchema, userSchema } from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { changeDirectly } from '../records/directEdit';

import { deleteAccount } from './accounts';
import { endSession } from './sessions';

const tags = ['Account'];
const THE_USER = { 200: userSchema };
const NOTHING = { 204: z.null() };

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  const { database, records } = context;

  api.get(
    '/me',
    { schema: { tags, summary: 'Get the account', response: THE_USER } },
    ({ ownerId }) => records.user(ownerId),
  );

  api.patch(
    '/me',
    {
      schema: {
        tags,
        summary: 'Change settings',
        body: settingsSchema.extend({ updatedAt: field.instant }).partial(),
        response: THE_USER,
      },
    },
    async ({ ownerId, body: { updatedAt, ...fields } }) => {
      const change = { op: 'settings', fields };
      await changeDirectly(context, ownerId, change, { updatedAt });
      return records.user(ownerId);
    },
  );

  api.delete(
    '/me',
    { schema: { tags, summary: 'Erase the account', response: NOTHING } },
    async ({ ownerId }, reply) => {
      await deleteAccount(context, ownerId);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { tags, summary: 'End this session', response: NOTHING } },
    async ({ tokenHash }, reply) => {
      await endSession(database.queries, tokenHash);
      return reply.code(204).send(null);
    },
  );
}
