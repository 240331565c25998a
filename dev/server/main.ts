import { z } from 'zod';

import {
  type AiProvider,
  createAiProvider,
  readAiSettings,
} from '../../server/src/ai';
import { createServer } from '../../server/src/createServer';
import { HttpError } from '../../server/src/http/errors';
import { startImaging } from '../../server/test/imaging/startImaging';
import { RELAXED_LIMITS } from '../../server/test/support/testServer';

import { withStandIn } from './standInAi';
import type { AiMode } from './types';

const settings = z
  .object({
    DATABASE_URL: z.string(),
    SMTP_URL: z.string(),
    MEDIA_DIR: z.string(),
    PORT: z.coerce.number(),
  })
  .parse(process.env);

const imaging = startImaging();
const builtIn = createAiProvider(imaging);
const models = readAiSettings(process.env);
const configured = createAiProvider(imaging, models);
const fail = (): Promise<never> =>
  Promise.reject(
    new HttpError(502, 'ai_failed', 'The model did not answer. Try again.'),
  );

const providers: Record<AiMode, AiProvider> = {
  'built-in': builtIn,
  model: models.text ? configured : withStandIn(configured),
  failing: {
    ...configured,
    identify: fail,
    value: fail,
    chat: fail,
    outfits: fail,
    tryOn: fail,
    sticker: fail,
  },
};
const provider = { ...builtIn };

const server = await createServer({
  databaseUrl: settings.DATABASE_URL,
  authSecret: 'a secret for development and tests only',
  smtpUrl: settings.SMTP_URL,
  mailFrom: 'Almirah <hello@almirah.test>',
  mediaDir: settings.MEDIA_DIR,
  limits: RELAXED_LIMITS,
  logger: { level: 'error' },
  ai: { provider, imaging, allowances: models.allowances },
});

process.on('message', (mode: AiMode) => {
  Object.assign(provider, providers[mode]);
  process.send?.(mode);
});
process.on('disconnect', () => process.exit());
process.send?.(await server.listen({ host: '127.0.0.1', port: settings.PORT }));
