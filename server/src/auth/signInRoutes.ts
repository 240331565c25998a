import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';

import {
  codeRequestSchema,
  NO_ACCOUNT,
  verifyRequestSchema,
  verifyResponseSchema,
} from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpError, loggable, tooManyRequests } from '../http/errors';

import { findAccount, isInvited, openAccount } from './accounts';
import { CODE_MINUTES, type Codes, newCode } from './codes';
import { codeLetter, type Mailer, NOT_INVITED_LETTER } from './mailer';
import { startSession } from './sessions';

interface SignInParts {
  codes: Codes;
  mailer: Mailer;
  invited?: string[];
}

const MINUTE = 60;
const HOUR = 3600;

const TOO_MANY_CODES = 'Too many codes were asked for. Try again in an hour.';
const TOO_FAST = 'Too many tries. Wait a minute, then try again.';
const LOCKED = 'Too many wrong codes. Try again tomorrow.';
const WRONG_CODE = 'That code is wrong or has expired';
const GONE = 'This account is no longer on the server';
const NOT_SENT = 'The code could not be sent. Check the address and try again.';

const OPEN = { tags: ['Account'], security: [] };
/** Strangers may call these routes, so they may not send much. */
const bodyLimit = 2048;

export function registerSignInRoutes(
  api: Api,
  { database, records, allowances, limits }: ServerContext,
  { codes, mailer, invited }: SignInParts,
): void {
  const ipHash = (ip: string): string => codes.hash(normalizeIP(ip));

  api.post(
    '/auth/code',
    {
      bodyLimit,
      schema: {
        ...OPEN,
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: { 204: z.null() },
      },
    },
    async ({ body: { email }, ip, log }, reply) => {
      const byIp = `codes-by-ip:${ipHash(ip)}`;
      const byAddress = `codes:${codes.hash(email)}`;
      if (
        !(await allowances.take(byIp, limits.codesPerIpPerHour, HOUR)) ||
        !(await allowances.take(byAddress, limits.codesPerAddressPerHour, HOUR))
      ) {
        throw tooManyRequests(TOO_MANY_CODES);
      }

      // Everyone is mailed, so neither the answer nor its timing tells who has
      // an account. A code that was never sent is stored for the same reason.
      const known = await findAccount(database.queries, email);
      const code = newCode();
      const letter =
        known || isInvited(email, invited)
          ? codeLetter(code, CODE_MINUTES)
          : NOT_INVITED_LETTER;
      try {
        await mailer(email, letter);
      } catch (error) {
        log.error(loggable(error), 'The mail server did not take a code');
        await allowances.giveBack(byAddress);
        throw new HttpError(503, 'mail_failed', NOT_SENT);
      }
      await codes.remember(email, code);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/verify',
    {
      bodyLimit,
      schema: {
        ...OPEN,
        summary: 'Exchange a code for a session token',
        body: verifyRequestSchema,
        response: { 200: verifyResponseSchema },
      },
    },
    async ({ body: { email, code, currency, accountId }, ip }) => {
      const byIp = `sign-ins-by-ip:${ipHash(ip)}`;
      if (
        !(await allowances.take(byIp, limits.signInsPerIpPerMinute, MINUTE))
      ) {
        throw tooManyRequests(TOO_FAST);
      }

      const verdict = await codes.redeem(email, code);
      if (verdict === 'locked') throw tooManyRequests(LOCKED);
      const known = await findAccount(database.queries, email);
      if (verdict === 'accepted' && accountId && accountId !== known)
        throw new HttpError(404, NO_ACCOUNT, GONE);
      if (verdict === 'wrong' || !(known || isInvited(email, invited))) {
        throw new HttpError(401, 'wrong_code', WRONG_CODE, {
          code: WRONG_CODE,
        });
      }

      const ownerId = known ?? (await openAccount(database, email, currency));
      const token = await startSession(database.queries, ownerId);
      return { token, user: await records.user(ownerId) };
    },
  );
}
