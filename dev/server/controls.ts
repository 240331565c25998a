import Fastify, { type FastifyInstance } from 'fastify';

import type { Mailbox } from '../../server/test/support/mailbox';

import type { ApiProcess } from './apiProcess';
import { printPdf } from './printPdf';
import { AI_MODES, type DevState } from './types';

const LARGEST_REPORT = 200 * 1024 * 1024;

/** What the preview's dev controls and stand-ins call. */
export function createControls(
  api: ApiProcess,
  mailbox: Mailbox,
): FastifyInstance {
  const controls = Fastify({
    bodyLimit: LARGEST_REPORT,
    forceCloseConnections: true,
  });
  const mail = (): DevState['mail'] =>
    mailbox.messages.map(({ to, code }) => ({ to, code })).reverse();

  controls.get('/dev/state', (): DevState => ({ ai: api.ai, mail: mail() }));
  controls.get(
    '/dev/mailbox',
    () =>
      mail()
        .map(({ to, code }) => `${code}  ${to}`)
        .join('\n') || 'No mail yet.',
  );
  controls.post<{ Body: string }>('/dev/pdf', request =>
    printPdf(request.body),
  );
  controls.put('/dev/power/off', () => api.stop());
  controls.put('/dev/power/on', () => api.start());
  for (const mode of AI_MODES)
    controls.put(`/dev/ai/${mode}`, () => api.setAi(mode));
  return controls;
}
