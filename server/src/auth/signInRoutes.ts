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

/** One site is given up to a /48, and so could pass for 65,536 smaller ones. */
const IPV6_NETWORK_BITS = 48;
/** How many networks' worth of codes one mailbox is sent. */
const NETWORKS_PER_ADDRESS = 10;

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
  context: ServerContext,
  { codes, mailer, invited }: SignInParts,
): void {
  const { database, records, allowances, limits } = context;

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
      const network = normalizeIP(ip, IPV6_NETWORK_BITS);
      const byIp = `codes-by-ip:${codes.hash(network)}`;
      const [here, anywhere] = codes.scopesOf({ email, network });
      const byAddress = {
        [`codes:${here}`]: limits.codesPerAddressPerHour,
        [`codes:${anywhere}`]:
          limits.codesPerAddressPerHour * NETWORKS_PER_ADDRESS,
      };
      if (
        !(await allowances.take(byIp, limits.codesPerIpPerHour, HOUR)) ||
        !(await allowances.takeAll(byAddress, HOUR))
      ) {
        throw tooManyRequests(TOO_MANY_CODES);
      }

      // Everyone is mailed, so neither the answer nor its timing tells who has
      // an account. A code that was never sent is stored for the same reason.
      const known = await findAccount(database.queries, email);
      const welcome = await isInvited(database.queries, email, invited);
      const code = newCode();
      const letter =
        known || welcome ? codeLetter(code, CODE_MINUTES) : NOT_INVITED_LETTER;
      try {
        await mailer(email, letter);
      } catch (error) {
        log.error(loggable(error), 'The mail server did not take a code');
        await allowances.giveBack(...Object.keys(byAddress));
        throw new HttpError(503, 'mail_failed', NOT_SENT);
      }
      await codes.remember({ email, network }, code);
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
      const network = normalizeIP(ip, IPV6_NETWORK_BITS);
      const byIp = `sign-ins-by-ip:${codes.hash(network)}`;
      if (
        !(await allowances.take(byIp, limits.signInsPerIpPerMinute, MINUTE))
      ) {
        throw tooManyRequests(TOO_FAST);
      }

      const verdict = await codes.redeem({ email, network }, code);
      if (verdict === 'locked') throw tooManyRequests(LOCKED);
      const known = await findAccount(database.queries, email);
      if (verdict === 'accepted' && accountId && accountId !== known)
        throw new HttpError(404, NO_ACCOUNT, GONE);
      const ownerId =
        verdict === 'accepted' &&
        (known ?? (await openAccount(context, { email, currency }, invited)));
      if (!ownerId) {
        throw new HttpError(401, 'wrong_code', WRONG_CODE, {
          code: WRONG_CODE,
        });
      }

      const token = await startSession(database.queries, ownerId);
      return { token, user: await records.user(ownerId) };
    },
  );
}
