import type { Capabilities } from '@almirah/core/schemas';

export type ModelTimeouts = Pick<
  Capabilities,
  'textTimeoutMs' | 'imageTimeoutMs'
>;

/** Also the least, since built-in work may wait its turn behind other jobs. */
const USUAL_TRY_MS = 30_000;
const TRIES = 2;
/** For the journey, and the server's own work around the model's. */
const MARGIN_MS = 15_000;
const PICTURE_JOB = /^\/ai\/(tryon|sticker|cutout)/;

/** A little longer than the server can take over a job: past that, it is silent. */
export function aiTimeout(
  path: string,
  body: unknown,
  models: ModelTimeouts,
): number {
  const { generate } = (body ?? {}) as { generate?: boolean };
  const drawing = generate ? models.imageTimeoutMs : undefined;
  const tryMs = PICTURE_JOB.test(path) ? drawing : models.textTimeoutMs;
  return TRIES * Math.max(tryMs ?? 0, USUAL_TRY_MS) + MARGIN_MS;
}
