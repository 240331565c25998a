import { HttpError } from '../../http/errors';

const FAILURES = {
  timeout: 'The AI model took too long to answer.',
  unreachable: 'The AI model could not be reached.',
  busy: 'The AI model is busy. Try again in a moment.',
  broken: 'The AI model failed to answer.',
  unauthorised: 'The AI model did not accept this server’s key.',
  rejected: 'The AI model did not accept the request.',
  refusal: 'The AI model declined to answer.',
  cutOff: 'The AI model’s answer was cut off.',
  unreadable: 'The AI model’s answer could not be used.',
};

export type FailureKind = keyof typeof FAILURES;

/** Enough of a model server's own words for the operator to act on. */
const DETAIL_LENGTH = 300;

/** The message is for the owner. `detail` goes only to the log. */
export class ModelFailure extends HttpError {
  readonly detail: string;

  constructor(
    readonly kind: FailureKind,
    detail = '',
    readonly retryAfterMs?: number,
  ) {
    const late = kind === 'timeout';
    super(late ? 504 : 502, late ? 'ai_timeout' : 'ai_failed', FAILURES[kind]);
    this.detail = detail.slice(0, DETAIL_LENGTH);
  }
}
