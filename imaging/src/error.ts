type Code =
  | 'unsupported_picture'
  | 'broken_picture'
  | 'too_large'
  | 'not_found'
  | 'nothing_to_cut_out'
  | 'model_pending'
  | 'busy';

/** A refusal whose message is fit to show to the owner. */
export class ImagingError extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.name = 'ImagingError';
    this.code = code;
  }
}
