import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import type { ModelSettings } from '../settings';

import { type FailureKind, ModelFailure } from './failure';

/** Room for the largest picture that the server accepts, in base 64. */
const MAX_ANSWER_BYTES = 28 * 2 ** 20;
/** Long enough for a dropped connection or a restarting worker to clear. */
const RETRY_PAUSE_MS = 250;
const WORTH_A_RETRY: FailureKind[] = [
  'timeout',
  'unreachable',
  'busy',
  'broken',
];

/** With no body it is a GET. A string is sent as JSON. */
interface Call {
  url: string;
  body?: string | FormData;
  /** Work that timed out may still be finished and billed, so it is not asked again. */
  isCostly?: boolean;
}

function kindOf(status: number): FailureKind {
  if (status === 429) return 'busy';
  if (status >= 500) return 'broken';
  return status === 401 || status === 403 ? 'unauthorised' : 'rejected';
}

/** `Retry-After` holds either seconds or a date. */
function retryAfterMs({ headers }: Response): number | undefined {
  const value = headers.get('retry-after');
  if (!value) return undefined;
  const ms = /^[\d.]+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.now();
  return Number.isNaN(ms) ? undefined : Math.max(0, ms);
}

async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of response.body ?? []) {
    length += chunk.length;
    if (length > MAX_ANSWER_BYTES) {
      throw new ModelFailure('unreadable', 'The answer is too large');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The timeout covers the body too, since a server can stall after its headers. */
async function attempt(
  { apiKey, timeoutMs }: ModelSettings,
  { url, body }: Call,
  signal: AbortSignal,
): Promise<Buffer> {
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      },
      body,
      // A redirect would take photos to an address that the operator never gave.
      redirect: 'manual',
      signal: AbortSignal.any([signal, timeout]),
    });
    const answer = await readBody(response);
    if (response.ok) return answer;

    const said = `${response.status} ${answer}`;
    throw new ModelFailure(
      kindOf(response.status),
      apiKey ? said.replaceAll(apiKey, '[key]') : said,
      retryAfterMs(response),
    );
  } catch (error) {
    signal.throwIfAborted();
    if (error instanceof ModelFailure) throw error;
    if (timeout.aborted) throw new ModelFailure('timeout');
    throw new ModelFailure('unreachable', String((error as Error).cause));
  }
}

/**
 * Calls the model's server, with one retry. A pause that it asks for is taken
 * only if it fits the first try's time, so no call outlasts two timeouts.
 */
export async function callModel(
  settings: ModelSettings,
  call: Call,
  signal: AbortSignal,
): Promise<Buffer> {
  const deadline = Date.now() + settings.timeoutMs;
  try {
    return await attempt(settings, call, signal);
  } catch (error) {
    if (!(error instanceof ModelFailure)) throw error;
    const { kind, retryAfterMs: asked } = error;
    const tooLong = asked !== undefined && Date.now() + asked > deadline;
    const mayBillTwice = call.isCostly && kind === 'timeout';
    if (tooLong || mayBillTwice || !WORTH_A_RETRY.includes(kind)) throw error;

    await sleep(asked ?? RETRY_PAUSE_MS);
    return attempt(settings, call, signal);
  }
}

export function parseAnswer<T>(json: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    // The answer itself stays out of the log: it speaks of the owner's things.
    const detail =
      error instanceof z.ZodError ? z.prettifyError(error) : 'It is not JSON';
    throw new ModelFailure('unreadable', detail);
  }
}
