import { hash } from 'node:crypto';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createServer } from 'vite';

import { weights } from '../imaging/test/realInputs';
import { ensureDatabase } from '../server/test/support/database';

import { DEMO_EMAIL } from './demo/email';
import { fillDemo } from './demo/fillDemo';
import { addPhotos } from './demo/photos';
import { openAccount } from './harness/account';
import { LOCAL, PREVIEW_CONFIG } from './harness/paths';
import { startStack } from './server/stack';

/** One for each checkout, since its rows name files in that checkout's media folder. */
const DEV_DATABASE = `almirah_dev_${hash('sha1', LOCAL).slice(0, 6)}`;

const { values: flags } = parseArgs({
  options: {
    photos: { type: 'string' },
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '5173' },
  },
});

async function main(): Promise<void> {
  let ready = false;
  if (flags.photos) await weights.fetch(console);
  const stack = await startStack(
    {
      DATABASE_URL: await ensureDatabase(DEV_DATABASE),
      MEDIA_DIR: join(LOCAL, 'media'),
      FETCH_MODELS: 'true',
    },
    {
      onMail: ({ to, code }) =>
        ready && console.log(`Sign-in code for ${to}: ${code}`),
    },
  );

  const preview = await createServer({
    configFile: PREVIEW_CONFIG,
    server: {
      host: flags.host,
      port: Number(flags.port),
      proxy: stack.proxy,
      warmup: { clientFiles: ['./main.tsx'] },
    },
  });
  await preview.listen();

  // Vite warms up meanwhile.
  const demo = await openAccount(stack, DEMO_EMAIL);
  if ((await demo.list('/items')).length === 0) {
    console.log('Furnishing the demo account…');
    await fillDemo(demo, { drawnCloset: !flags.photos });
  }
  if (flags.photos) await addPhotos(demo, flags.photos);

  const { local = [], network = [] } = preview.resolvedUrls ?? {};
  const [address] = [...network, ...local];
  stack.mailbox.messages.length = 0;
  ready = true;

  console.log(`
Almirah is running at ${address}

Sign in as ${DEMO_EMAIL} for a furnished home, or with any other address for an empty one.
The code is printed here, shown beside the preview and listed at ${address}dev/mailbox
The API, and the Server address for a phone build, is ${address}api
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
