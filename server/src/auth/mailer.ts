export interface Letter {
  subject: string;
  text: string;
}

export type Mailer = (to: string, letter: Letter) => Promise<void>;

export function createMailer(
  smtpUrl: string,
  from: string,
  timeoutMs: number,
): Mailer {
  const settings = {
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
  return async (to, letter) => {
    // Most days nobody signs in, so it is not kept in memory until someone does.
    const { createTransport } = await import('nodemailer');
    await createTransport(settings)
      .sendMail({ from, to, ...letter })
      .catch(({ code, command, responseCode, message }) => {
        // The mail server's own words quote the address, and this is logged.
        const reason = responseCode ?? message.replace(/\S*@\S*/g, '…');
        throw new Error(`${code} at ${command}: ${reason}`);
      });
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
