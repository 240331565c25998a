import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { Files } from '../services/types';

import { aiTimeout, type ModelTimeouts } from './aiTimeout';
import { ApiError, errorOfResponse } from './errors';
import { createPatience } from './patience';

/** The body of a 204. A portal's web page must not pass for one. */
export const noContent = z.literal('');

/** The timer that ends a request does not run on the wall clock. */
const TIMER_SLACK_MS = 500;

interface CallOptions {
  signal?: AbortSignal;
}

export interface Api {
  get<T>(path: string, schema: z.ZodType<T>, options?: CallOptions): Promise<T>;
  post<T>(
    path: string,
    body: unknown,
    schema: z.ZodType<T>,
    options?: CallOptions,
  ): Promise<T>;
  delete(path: string): Promise<unknown>;
  /** Sends one of the app's files as the multipart field `file`. */
  upload<T>(
    path: string,
    file: { path: string; mimeType: string },
    schema: z.ZodType<T>,
    options?: CallOptions & { fields?: Record<string, string> },
  ): Promise<T>;
  /** Saves the answer as one of the app's files. */
  download(path: string, filePath: string): Promise<void>;
  /** From now on, waits for AI jobs as long as the server's models may take. */
  followTimeouts(timeouts: ModelTimeouts): void;
}

interface ApiOptions {
  serverUrl: string;
  files: Files;
  session?: { token(): string; onExpired(error: ApiError): void };
}

/** Goes by the clock, since Android reports a timeout as a network error. */
function errorOfSilence(error: unknown, deadline: number): ApiError {
  if (axios.isCancel(error)) return new ApiError('cancelled');
  return Date.now() > deadline - TIMER_SLACK_MS
    ? new ApiError('busy', { message: 'The server took too long to answer.' })
    : new ApiError('offline');
}

/** Calls one server. Every method throws `ApiError`. */
export function createApi({ serverUrl, files, session }: ApiOptions): Api {
  const http = axios.create({
    baseURL: serverUrl,
    // The token must reach no other address, whatever a path holds.
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  const timed = createPatience();
  let models: ModelTimeouts = {};

  function credentials(): Record<string, string> {
    return session ? { Authorization: `Bearer ${session.token()}` } : {};
  }

  function fail(error: ApiError): never {
    if (error.kind === 'unauthorised') session?.onExpired(error);
    throw error;
  }

  async function call<T>(
    request: AxiosRequestConfig & { url: string },
    schema: z.ZodType<T>,
  ): Promise<T> {
    const { status, data, headers }: AxiosResponse<unknown> = await timed(
      `${request.method} ${request.url.split('?')[0]}`,
      usualMs => {
        const timeout = request.url.startsWith('/ai/')
          ? aiTimeout(request.url, request.data, models)
          : usualMs;
        const deadline = Date.now() + timeout;
        return http
          .request({
            ...request,
            headers: { ...request.headers, ...credentials() },
            timeout,
          })
          .catch(error => fail(errorOfSilence(error, deadline)));
      },
    );

    if (status >= 300)
      fail(errorOfResponse(status, data, headers['retry-after']));
    const answer = schema.safeParse(data);
    if (answer.success) return answer.data;
    if (typeof data === 'string') fail(errorOfResponse(status));
    const message = 'The server’s answer couldn’t be read.';
    return fail(new ApiError('failed', { status, message }));
  }

  return {
    get: (url, schema, options) => call({ url, ...options }, schema),
    post: (url, data, schema, options) =>
      call({ method: 'post', url, data, ...options }, schema),
    delete: url => call({ method: 'delete', url }, noContent),
    followTimeouts: timeouts => void (models = timeouts),

    async upload(url, file, schema, { signal, fields = {} } = {}) {
      const data = new FormData();
      for (const [name, value] of Object.entries(fields))
        data.append(name, value);
      await files.attach(data, file.path, file.mimeType);
      const headers = { 'Content-Type': 'multipart/form-data' };
      return call({ method: 'post', url, data, headers, signal }, schema);
    },

    async download(path, filePath) {
      const status = await files
        .download(serverUrl + path, credentials(), filePath)
        .catch(() => fail(new ApiError('offline')));
      if (status === 404) {
        const message = 'This is no longer on the server.';
        fail(new ApiError('refused', { status, message }));
      }
      // A download gives no body, and only that says why a session has ended.
      if (status === 401) await call({ url: '/me' }, z.unknown());
      if (status !== 200) fail(errorOfResponse(status));
    },
  };
}
