import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  at: string;
}

export interface Mailbox {
  url: string;
  /** Oldest first. */
  messages: Mail[];
  /** While set, every recipient is turned away, or never answered. */
  fault: 'refuses' | 'hangs' | null;
  /** The newest code sent to an address. It throws when there is none. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox({
  port = 0,
  onMail,
}: { port?: number; onMail?: (mail: Mail) => void } = {}): Promise<Mailbox> {
  const messages: Mail[] = [];

  async function keep(to: string, raw: Buffer): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(raw);
    const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
    const mail = { to, subject, text, code, at: new Date().toISOString() };
    messages.push(mail);
    onMail?.(mail);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      if (mailbox.fault === 'hangs') return;
      done(mailbox.fault && new Error(`<${address}>: no such user`));
    },
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(raw => keep(envelope.rcptTo[0]?.address ?? '', raw))
        .then(() => done(), done);
    },
  });
  // A sender that is killed mid-message is no fault of the mailbox's.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    fault: null,
    codeFor(email) {
      const to = email.trim().toLowerCase();
      const code = messages.filter(mail => mail.to === to).at(-1)?.code;
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise(resolve => smtp.close(() => resolve())),
  };
  return mailbox;
}
