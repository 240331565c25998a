import type { ProxyOptions } from 'vite';

import { type Mailbox, startMailbox } from '../../server/test/support/mailbox';
import { isOn } from '../preview/switches';

import { type ApiProcess, startApiProcess } from './apiProcess';
import { createControls } from './controls';

export interface Stack {
  api: ApiProcess;
  mailbox: Mailbox;
  /** Puts the API and the dev controls on the preview's own origin. */
  proxy: Record<string, ProxyOptions>;
  close(): Promise<void>;
}

/** The API, a local mailbox and the dev controls. `settings` names the database and the media folder. */
export async function startStack(
  settings: NodeJS.ProcessEnv,
  mailboxOptions?: Parameters<typeof startMailbox>[0],
): Promise<Stack> {
  const mailbox = await startMailbox(mailboxOptions);
  const api = await startApiProcess({ ...settings, SMTP_URL: mailbox.url });
  const controls = createControls(api, mailbox);

  return {
    api,
    mailbox,
    proxy: {
      '/dev/': {
        target: await controls.listen({ host: '127.0.0.1', port: 0 }),
      },
      '/api/': {
        target: api.url,
        rewrite: path => path.slice('/api'.length),
        bypass(request) {
          if (!isOn('offline', request.headers.cookie ?? '')) return;
          request.socket.destroy();
          return false;
        },
      },
    },
    async close() {
      await Promise.all([api.stop(), controls.close()]);
      await mailbox.close();
    },
  };
}
