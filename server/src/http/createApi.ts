import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyReply,
  type FastifyRequest,
  type FastifySchemaCompiler,
  type FastifySerializerCompiler,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import {
  jsonSchemaTransform,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import { checked } from '@almirah/core/records';
import { errorResponseSchema } from '@almirah/core/schemas';

import { version } from '../../package.json';

import type { Api } from './api';
import { answerError, HttpError } from './errors';

export type ApiOptions = Pick<FastifyServerOptions, 'logger' | 'trustProxy'>;

/** Long enough for the largest photo on a slow line. */
const RECEIVE_TIMEOUT_MS = 300_000;
/** Room for a list that holds every item. */
const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** Adds what every route shares: the shape of errors, and of uploads. */
const describeRoute: typeof jsonSchemaTransform = route =>
  jsonSchemaTransform({
    ...route,
    schema: {
      ...(route.schema?.consumes && { body: z.object({ file: z.file() }) }),
      ...route.schema,
      response: {
        ...(route.schema?.response as object | undefined),
        default: errorResponseSchema,
      },
    },
  });

/** Given from the start, they keep Fastify from loading Ajv and its serialiser. */
const COMPILERS = {
  buildValidator:
    (): FastifySchemaCompiler<z.ZodType> =>
    ({ schema }) =>
    input => {
      try {
        return { value: checked(schema, input) };
      } catch (error) {
        return { error: error as Error };
      }
    },
  // Rows were checked on their way in. Response schemas type and document.
  buildSerializer: (): FastifySerializerCompiler<z.ZodType> => () => data =>
    JSON.stringify(data),
};

/** Logs a request once, after its answer has gone. */
class OneLineEach extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    req: FastifyRequest,
    res: FastifyReply,
  ): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ ...line, err }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}

function acceptJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser('application/json');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      request.bodyText = text;
      // Many clients name JSON as the type even of a DELETE that has no body.
      return text ? parse(request, text, done) : done(null);
    },
  );
}

/** A server with validation, error answers and OpenAPI, but no routes yet. */
export async function createApi(options: ApiOptions): Promise<Api> {
  const api = Fastify({
    ...options,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    bodyLimit: MAX_BODY_BYTES,
    logController: new OneLineEach(),
    frameworkErrors: answerError,
    schemaController: { compilersFactory: COMPILERS as never },
  }).withTypeProvider<ZodTypeProvider>();

  acceptJson(api);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is no such route');
  });
  api.decorateRequest('arrivedAt', 0);
  api.decorateRequest('bodyText', '');
  api.addHook('onRequest', async (request, reply) => {
    request.arrivedAt = Date.now();
    // A phone's HTTP cache would keep private data after sign-out.
    reply.header('cache-control', 'private, no-store');
  });

  await api.register(helmet);
  await api.register(multipart);
  await api.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Almirah', version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ session: [] }],
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  return api;
}
