import { EditError } from '@almirah/core/records';
import { errorResponseSchema, UPDATE_THE } from '@almirah/core/schemas';

/** An error whose message was written for the owner to read. */
export class ShowableError extends Error {}

/** Only `refused` says anything about what was sent; the rest may be retried. */
export type ApiErrorKind =
  | 'offline'
  | 'cancelled'
  | 'unauthorised'
  | 'outdated'
  | 'busy'
  | 'refused'
  | 'failed';

interface ApiErrorDetails {
  message?: string;
  status?: number;
  code?: string;
  fields?: Record<string, string>;
  retryAfterMs?: number;
}

const MESSAGES: Record<ApiErrorKind, string> = {
  offline: 'Can’t reach the server. Check your connection.',
  cancelled: 'Cancelled.',
  unauthorised: 'Your session has ended. Sign in again.',
  outdated: UPDATE_THE.app,
  busy: 'The server is busy. Try again in a moment.',
  refused: 'The server refused this.',
  failed: 'The server had a problem. Try again in a moment.',
};

export class ApiError extends ShowableError {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  readonly fields: Record<string, string>;
  readonly retryAfterMs: number;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(details.message ?? MESSAGES[kind]);
    this.kind = kind;
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.fields = details.fields ?? {};
    this.retryAfterMs = details.retryAfterMs ?? 0;
  }
}

export function errorOfResponse(
  status: number,
  body?: unknown,
  retryAfterSeconds?: unknown,
): ApiError {
  const ours = errorResponseSchema.safeParse(body).data?.error;
  const retryAfterMs = (Number(retryAfterSeconds) || 0) * 1000;
  const details = { ...ours, status, retryAfterMs };

  if (status === 401) return new ApiError('unauthorised', details);
  if (status === 408 || status === 429) return new ApiError('busy', details);
  if (status >= 500) return new ApiError('failed', details);
  if (ours)
    return new ApiError(status === 426 ? 'outdated' : 'refused', details);
  if (status === 413) {
    const message = 'This is too large for the server.';
    return new ApiError('refused', { status, message });
  }
  // Something else answered in the server's place, such as a captive portal.
  return new ApiError('offline', {
    status,
    message: 'Can’t reach the server. This network may need you to sign in.',
  });
}

export function messageOf(error: unknown): string {
  return error instanceof ShowableError || error instanceof EditError
    ? error.message
    : 'Something went wrong. Try again.';
}

export function asApiError(error: unknown): ApiError {
  return error instanceof ApiError
    ? error
    : new ApiError('failed', { message: messageOf(error) });
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.kind === 'refused';
}
