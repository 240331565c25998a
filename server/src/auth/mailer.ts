import { createTransport } from 'nodemailer';

export interface Letter {
  subject: string;
  text: string;
}

export type Mailer = (to: string, letter: Letter) => Promise<void>;

/** Someone is waiting at the sign-in screen, so a silent server fails soon. */
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (to, letter) => {
    await transport.sendMail({ from, to, ...letter });
  };
}

const IGNORE = 'If you did not ask for this, you can ignore this message.';

export function codeLetter(code: string, minutes: number): Letter {
  return {
    subject: `${code} is your Almirah code`,
    text: [
      `Your sign-in code is ${code}.`,
      `It works once, for ${minutes} minutes. Never give it to anyone.`,
      IGNORE,
    ].join('\n\n'),
  };
}

export const NOT_INVITED_LETTER: Letter = {
  subject: 'Signing in to Almirah',
  text: [
    'This Almirah server takes new accounts by invitation only.',
    'Ask whoever runs it to add your address, then try again.',
    IGNORE,
  ].join('\n\n'),
};
