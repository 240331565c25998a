import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';

import type { ServerOptions } from './createServer';
import { DEFAULT_LIMITS, GIGABYTE } from './limits';

export interface Settings extends Omit<ServerOptions, 'ai'> {
  host: string;
  port: number;
  modelsDir?: string;
}

function address(scheme: RegExp, example: string): z.ZodString {
  const message = `Give an address such as ${example}`;
  return z.string(message).regex(scheme, message);
}

const list = z.string().transform(text =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);

const SECRET = 'Give at least 32 random characters: openssl rand -hex 32';
const SENDER = 'Give a sender such as "Almirah <almirah@example.com>"';
const PROXIES = 'Give "true", or list IP addresses and ranges';
const GIGABYTES = 'Give a number of gigabytes, such as 20';
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_NETWORKS)],
  PROXIES,
);
const invitee = z
  .string()
  .regex(/^(\*|[^@]*@[^@]+)$/, 'List addresses and @domains, or give *');

const variables = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user@host/almirah'),
  AUTH_SECRET: z.string(SECRET).min(32, SECRET),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(SENDER).includes('@', SENDER),
  MEDIA_DIR: z.string('Name the folder that pictures are kept in'),
  MODELS_DIR: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('Give a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z
    .union([z.stringbool(), list.pipe(z.array(proxy))], PROXIES)
    .optional(),
  SIGN_UP_ALLOW: list.pipe(z.array(invitee)).optional(),
  STORAGE_LIMIT_GB: z.coerce
    .number(GIGABYTES)
    .positive(GIGABYTES)
    .default(DEFAULT_LIMITS.storageBytes / GIGABYTE),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

/** Throws a `ZodError` that names every wrong variable. Empty means unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const env = variables.parse(pickBy(environment, Boolean));
  return {
    databaseUrl: env.DATABASE_URL,
    authSecret: env.AUTH_SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    mediaDir: env.MEDIA_DIR,
    modelsDir: env.MODELS_DIR,
    host: env.HOST,
    port: env.PORT,
    // Trusting every sender would let anyone choose their own IP address.
    trustProxy: env.TRUST_PROXY === true ? PRIVATE_NETWORKS : env.TRUST_PROXY,
    signUp: env.SIGN_UP_ALLOW,
    limits: { storageBytes: env.STORAGE_LIMIT_GB * GIGABYTE },
    logger: { level: env.LOG_LEVEL },
  };
}

export function explain(error: NodeJS.ErrnoException): string {
  return error instanceof z.ZodError
    ? `Some settings are wrong.\n${z.prettifyError(error)}`
    : error.message || String(error.code);
}
