import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { EditError } from '@almirah/core/records';
import type { Refusal } from '@almirah/core/schemas';
import { ImagingError } from '@almirah/imaging';

/** A refusal whose message is fit to show to the owner. */
export class HttpError extends Error implements Refusal {
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    status: number,
    code: string,
    message: string,
    fields?: Record<string, string>,
  ) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function tooManyRequests(message: string): HttpError {
  return new HttpError(429, 'too_many_requests', message);
}

export function signedOut(): HttpError {
  return new HttpError(401, 'unauthorised', 'Sign in again to continue');
}

/** 499 is nginx's status for this. It only ever reaches the log. */
export function cancelled(): HttpError {
  return new HttpError(499, 'cancelled', 'Nobody was waiting.');
}

export function refusalOf({ code, message, fields }: Refusal): Refusal {
  return { code, message, fields };
}

const EDIT_STATUS = { invalid: 400, not_found: 404, conflict: 409, limit: 422 };
const IMAGING_STATUS = {
  unsupported_picture: 415,
  broken_picture: 422,
  too_large: 413,
  not_found: 404,
  nothing_to_cut_out: 422,
  model_pending: 503,
  busy: 503,
};
const RETRY_AFTER_SECONDS = 5;

const REQUEST_FAULTS: Record<number, [code: string, message: string]> = {
  413: ['too_large', 'This is too large to send'],
  415: ['unsupported_type', 'Send JSON, or a file as multipart form data'],
};

function asHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof EditError) {
    const { code, message, fields } = error;
    return new HttpError(EDIT_STATUS[code], code, message, fields);
  }
  if (error instanceof ImagingError) {
    return new HttpError(IMAGING_STATUS[error.code], error.code, error.message);
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    const fault = REQUEST_FAULTS[statusCode] ?? ['invalid', error.message];
    return new HttpError(statusCode, ...fault);
  }
  const message = 'The server had a problem. Try again in a moment.';
  return new HttpError(500, 'server_error', message);
}

/** Drizzle's and PostgreSQL's errors carry the owner's data. Logs must not. */
export function loggable(error: unknown): object {
  if (error instanceof HttpError) return { err: error };
  const fault = error instanceof DrizzleQueryError ? error.cause : error;
  const { name, message, code, stack } = (fault ?? {}) as FastifyError;
  return { error: { name, message, code, stack } };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asHttpError(error);
  if (refusal.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  if (refusal.status >= 500 && refusal.code !== 'model_pending') {
    request.log.error(loggable(error), 'The request failed');
  }
  reply
    .code(refusal.status)
    .type('application/json')
    .send({ error: refusalOf(refusal) });
}
