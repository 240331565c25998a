import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import rateLimit from '@fastify/rate-limit';

import { type AiParts, registerAiRoutes } from './ai';
import { registerAccountRoutes } from './auth/accountRoutes';
import { Codes } from './auth/codes';
import { createMailer } from './auth/mailer';
import { requireSession } from './auth/sessions';
import { registerSignInRoutes } from './auth/signInRoutes';
import type { ServerContext } from './context';
import { Allowances } from './db/allowances';
import { Database } from './db/database';
import { scheduleHousekeeping } from './housekeeping';
import type { Api } from './http/api';
import { type ApiOptions, createApi } from './http/createApi';
import { tooManyRequests } from './http/errors';
import { registerHealthRoute } from './http/health';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { MediaFolder } from './media/folder';
import { MediaLibrary } from './media/library';
import { Quota } from './media/quota';
import { registerMediaRoutes } from './media/routes';
import { RecordReader } from './records/reader';
import { registerRestRoutes } from './records/restRoutes';
import { registerSyncRoutes } from './records/syncRoutes';
import { registerTransferRoutes } from './transfer/routes';
import { registerTripRoute } from './wardrobe/tripRoute';
import { registerWorthBuyingRoute } from './wardrobe/worthBuyingRoute';

export interface ServerOptions extends ApiOptions {
  databaseUrl: string;
  authSecret: string;
  smtpUrl: string;
  mailFrom: string;
  mediaDir: string;
  ai: AiParts;
  limits?: Partial<Limits>;
  /** Who may sign up: addresses, `@domain`s or `*`. Left out, only the first. */
  signUp?: string[];
}

/** The same folder from `src/` and from the built `dist/`. */
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

async function registerOwnerRoutes(
  api: Api,
  context: ServerContext,
  ai: AiParts,
): Promise<void> {
  requireSession(api, context.database.queries);
  await api.register(rateLimit, {
    max: context.limits.requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => request.ownerId,
    errorResponseBuilder: () =>
      tooManyRequests('Too many requests. Try again in a minute.'),
  });

  registerAccountRoutes(api, context);
  registerRestRoutes(api, context);
  registerSyncRoutes(api, context);
  registerMediaRoutes(api, context);
  registerTransferRoutes(api, context);
  registerTripRoute(api, context);
  registerWorthBuyingRoute(api, context);
  registerAiRoutes(api, context, ai);
}

/** Migrates the database, and gives a server that is ready to `listen`. */
export async function createServer(options: ServerOptions): Promise<Api> {
  const { logger, trustProxy, mediaDir } = options;
  await mkdir(mediaDir, { recursive: true });
  await access(mediaDir, constants.W_OK);

  const api = await createApi({ logger, trustProxy });
  const database = new Database(options.databaseUrl, api.log);
  await database.migrate(MIGRATIONS);
  api.addHook('onClose', () => database.close());

  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const context: ServerContext = {
    database,
    limits,
    records: new RecordReader(database.queries),
    allowances: new Allowances(database.queries),
    media: new MediaLibrary({
      database,
      folder: new MediaFolder(mediaDir),
      quota: new Quota(database.queries, limits),
      log: api.log,
    }),
  };

  scheduleHousekeeping(api, context);
  registerHealthRoute(api, context);
  registerSignInRoutes(api, context, {
    codes: new Codes(database, options.authSecret),
    mailer: createMailer(options.smtpUrl, options.mailFrom),
    invited: options.signUp,
  });
  await api.register(signedIn =>
    registerOwnerRoutes(signedIn, context, options.ai),
  );
  return api;
}
