import type { Refusal } from '../schemas';

type Code = 'invalid' | 'not_found' | 'conflict' | 'limit';

/** Why an edit cannot be applied. Nothing of the edit has been. */
export class EditError extends Error implements Refusal {
  readonly code: Code;
  readonly fields?: Record<string, string>;

  constructor(code: Code, message: string, fields?: Record<string, string>) {
    super(message);
    this.name = 'EditError';
    this.code = code;
    this.fields = fields;
  }
}

export function fieldError(field: string, message: string): EditError {
  return new EditError('invalid', message, { [field]: message });
}
