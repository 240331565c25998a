import type { z } from 'zod';

import { capitalise } from '../basics/text';
import type { Change, Edit, Entity } from '../schemas';

import { EditError } from './editError';
import { editSchema, isManaged, writeSchema } from './editSchemas';
import type { Values } from './merges';
import { upgradeEdit } from './versions';

type LooseWrite = { op: 'create' | 'update'; entity: Entity; fields: Values };

/** `purchasePriceMinor` as the owner knows it: "Purchase price". */
export function fieldLabel(key: string): string {
  const words = key.replace(/(Minor|Id|Key)(?=s?$)/, '');
  return capitalise(words.replace(/[A-Z]/g, ' $&').toLowerCase());
}

/** Parses `input`, or throws an `EditError` that names each wrong field. */
export function checked<S extends z.ZodType>(
  schema: S,
  input: unknown,
): z.output<S> {
  const result = schema.safeParse(input, {
    error: issue => (issue.input === undefined ? 'This is needed' : undefined),
  });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  let summary: string | undefined;
  for (const { path, message } of result.error.issues) {
    const keys = path.slice(path.indexOf('fields') + 1).map(String);
    const name = keys.filter(key => !/^\d+$/.test(key)).pop();
    if (name) fields[keys.join('.')] ??= message;
    summary ??= name ? `${fieldLabel(name)}: ${message}` : message;
  }
  throw new EditError('invalid', summary ?? result.error.message, fields);
}

/** Instants are stored in UTC, once a use has taken its local day from one. */
function settleInstants(entity: Entity, fields: Values): void {
  if (entity === 'usageEvents' && typeof fields.at === 'string') {
    fields.day ??= fields.at.slice(0, 10);
  }
  for (const key of ['createdAt', 'completedAt', 'at']) {
    const value = fields[key];
    if (typeof value === 'string' && value.includes('T')) {
      fields[key] = new Date(value).toISOString();
    }
  }
}

function parseWrite(loose: LooseWrite): Change {
  const { op, entity } = loose;
  const given = Object.entries(loose.fields).filter(
    ([key, value]) => value !== undefined && !isManaged(entity, key),
  );
  const change = checked(writeSchema(entity, op), {
    ...loose,
    fields: Object.fromEntries(given),
  }) as { fields: Values };
  settleInstants(entity, change.fields);
  return change as Change;
}

/** A clean copy of an edit from anywhere, or an `EditError`. */
export function parseEdit(input: unknown): Edit {
  const edit = upgradeEdit(checked(editSchema, input) as Edit);
  const changes = edit.changes.map(change =>
    change.op === 'delete' ||
    change.op === 'settings' ||
    change.op === 'recordMonth'
      ? change
      : parseWrite(change),
  );
  return { ...edit, changes };
}
