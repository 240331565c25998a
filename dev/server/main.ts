import { z } from 'zod';

import { weights } from '../../imaging/test/realInputs';
import { startImaging } from '../../imaging/test/startImaging';
import {
  type AiProvider,
  createAiProvider,
  readAiSettings,
} from '../../server/src/ai';
import { createServer } from '../../server/src/createServer';
import { createFakeProvider } from '../../server/test/ai/fakeProvider';
import { RELAXED_LIMITS } from '../../server/test/support/testServer';

import type { AiMode } from './types';

const settings = z
  .object({
    DATABASE_URL: z.string(),
    SMTP_URL: z.string(),
    MEDIA_DIR: z.string(),
    PORT: z.coerce.number(),
    // Tests fetch nothing.
    FETCH_MODELS: z.stringbool().default(false),
  })
  .parse(process.env);

if (settings.FETCH_MODELS) void weights.fetch(console);

const imaging = startImaging();
const builtIn = createAiProvider(imaging);
const models = readAiSettings(process.env);

const providers: Record<AiMode, AiProvider> = {
  'built-in': builtIn,
  model: createAiProvider(imaging, models),
  failing: createFakeProvider(),
};
const provider = { ...builtIn };

const server = await createServer({
  databaseUrl: settings.DATABASE_URL,
  authSecret: 'a secret for development and tests only',
  smtpUrl: settings.SMTP_URL,
  mailFrom: 'Almirah <hello@almirah.test>',
  mediaDir: settings.MEDIA_DIR,
  signUp: ['*'],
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
