import { isUtf8 } from 'node:buffer';

import { z } from 'zod';

import { previewImport } from '@almirah/core/imports';
import { checked } from '@almirah/core/records';
import {
  field,
  type ImportChoices,
  importChoicesSchema,
  importPreviewSchema,
  MAX_IMPORT_MEGABYTES,
} from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { MULTIPART, readUpload } from '../http/upload';

import { readExisting } from './existing';
import { exportArchive } from './exportArchive';

const tags = ['Import and export'];

function textOf(bytes: Buffer): string {
  if (isUtf8(bytes) && !bytes.includes(0))
    return new TextDecoder().decode(bytes);
  const message = 'This file is not UTF-8 text. Save it as “CSV UTF-8”.';
  throw new HttpError(415, 'unsupported_type', message);
}

function choicesOf(json: unknown = '{}'): ImportChoices {
  let choices = json;
  try {
    if (typeof json === 'string') choices = JSON.parse(json);
  } catch {
    throw new HttpError(400, 'invalid', 'The field "choices" must be JSON');
  }
  return checked(importChoicesSchema, choices);
}

export function registerTransferRoutes(api: Api, context: ServerContext): void {
  const { records } = context;

  api.post(
    '/imports/preview',
    {
      schema: {
        tags,
        summary: 'Say what importing a CSV or TSV would do, saving nothing',
        description:
          'An optional text field `choices` holds JSON: `{columns, dateOrder}`.',
        ...MULTIPART,
        response: { 200: importPreviewSchema },
      },
    },
    async request => {
      const { bytes, fields } = await readUpload(request, MAX_IMPORT_MEGABYTES);
      const [text, choices] = [textOf(bytes), choicesOf(fields.choices)];
      const { currency } = await records.user(request.ownerId);
      const existing = await readExisting(records, request.ownerId);
      return previewImport(text, { ...existing, currency }, choices);
    },
  );

  api.get(
    '/export',
    {
      exposeHeadRoute: false,
      schema: {
        tags,
        summary: 'Get a ZIP of every record and picture',
        querystring: z.object({ today: field.day.optional() }),
        response: {
          200: { content: { 'application/zip': { schema: z.unknown() } } },
        },
      },
    },
    async ({ ownerId, query }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="almirah.zip"')
        .send(await exportArchive(context, ownerId, query.today)),
  );
}
