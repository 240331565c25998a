import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import rateLimit from '@fastify/rate-limit';

import { type AiParts, registerAiRoutes } from './ai';
import { registerAccountRoutes } from './auth/accountRoutes';
import { Codes } from './auth/codes';
import { createMailer } from './auth/mailer';
import { requireSession } from './auth/sessions';
import { registerSignInRoutes } from './auth/signInRoutes';
import {
  type ContextOptions,
  createContext,
  type ServerContext,
} from './context';
import {
  acceptHandOvers,
  handOverAll,
  handOverLargeWork,
} from './fairness/handOver';
import { SHARED_THREAD } from './fairness/largeWork';
import { takeTurns } from './fairness/requestTurns';
import type { SideServer } from './fairness/sideProcess';
import { boundUnsentAnswers } from './fairness/slowReaders';
import { scheduleHousekeeping } from './housekeeping';
import type { Api } from './http/api';
import { type ApiOptions, createApi } from './http/createApi';
import { tooManyRequests } from './http/errors';
import { registerHealthRoute } from './http/health';
import { registerMediaRoutes } from './media/routes';
import { registerRestRoutes } from './records/restRoutes';
import { registerSyncRoutes } from './records/syncRoutes';
import { registerTransferRoutes } from './transfer/routes';
import { registerTripRoute } from './wardrobe/tripRoute';
import { registerWorthBuyingRoute } from './wardrobe/worthBuyingRoute';

export interface ServerOptions extends ApiOptions, ContextOptions {
  authSecret: string;
  smtpUrl: string;
  mailFrom: string;
  ai: AiParts;
  /** Without one, large requests run on the thread that answers the others. */
  side?: SideServer;
  /** Who may sign up: addresses, `@domain`s or `*`. Left out, only the first. */
  signUp?: string[];
}

/** The same folder from `src/` and from the built `dist/`. */
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

async function registerOwnerRoutes(
  api: Api,
  context: ServerContext,
  { ai, side }: Pick<ServerOptions, 'ai' | 'side'>,
): Promise<void> {
  requireSession(api, context.database.queries);
  await api.register(rateLimit, {
    max: context.limits.requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => request.ownerId,
    errorResponseBuilder: () =>
      tooManyRequests('Too many requests. Try again in a minute.'),
  });
  takeTurns(api);
  boundUnsentAnswers(api, context.limits);
  if (side) handOverLargeWork(api, side, context.limits);

  registerAccountRoutes(api, context);
  registerRestRoutes(api, context);
  registerSyncRoutes(api, context);
  registerMediaRoutes(api, context);
  registerTripRoute(api, context);
  registerWorthBuyingRoute(api, context);
  registerAiRoutes(api, context, ai);
  await api.register(async transfer => {
    if (side) handOverAll(transfer);
    registerTransferRoutes(transfer, context);
  });
}

/** Migrates the database, and gives a server that is ready to `listen`. */
export async function createServer(options: ServerOptions): Promise<Api> {
  const { logger, trustProxy, mediaDir, ai, side } = options;
  await mkdir(mediaDir, { recursive: true });
  await access(mediaDir, constants.W_OK);

  const api = await createApi({ logger, trustProxy });
  const limits = { ...(side && { atOnce: SHARED_THREAD }), ...options.limits };
  const context = createContext({ ...options, limits }, ai.imaging, api.log);
  const { database } = context;
  await database.migrate(MIGRATIONS);
  api.addHook('onClose', () => database.close());

  scheduleHousekeeping(api, context);
  registerHealthRoute(api, context);
  registerSignInRoutes(api, context, {
    codes: new Codes(database, options.authSecret),
    mailer: createMailer(
      options.smtpUrl,
      options.mailFrom,
      context.limits.mailTimeoutMs,
    ),
    invited: options.signUp,
  });
  await api.register(signedIn =>
    registerOwnerRoutes(signedIn, context, options),
  );
  return api;
}

/** The owners' routes alone, for the requests that a server hands over. */
export async function createSideServer({
  ai,
  ...options
}: ServerOptions): Promise<Api> {
  const api = await createApi({ logger: { level: 'error' } });
  const context = createContext(options, ai.imaging, api.log);
  acceptHandOvers(api);
  await registerOwnerRoutes(api, context, { ai });
  return api;
}
