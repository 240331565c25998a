import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** Fastify, with requests typed by their routes' zod schemas. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind sign-in, as is `tokenHash`. */
    ownerId: string;
    tokenHash: string;
    /** When its headers came in, in milliseconds since 1970. */
    arrivedAt: number;
    /** A JSON body, as it came. */
    bodyText: string;
  }
}
