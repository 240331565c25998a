import { buffer } from 'node:stream/consumers';

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  type Household,
  previewImport,
  readImport,
} from '@almirah/core/imports';
import { checked } from '@almirah/core/records';
import {
  field,
  type ImportChoices,
  importChoicesSchema,
  importPreviewSchema,
  type ImportReading,
  importReadingSchema,
  MAX_IMPORT_MEGABYTES,
} from '@almirah/core/schemas';

import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { MULTIPART, readUpload } from '../http/upload';

import { exportArchive } from './exportArchive';
import { readHousehold } from './household';

const tags = ['Import and export'];

/** The file, with room for the form's other fields. */
const FORM_BYTES = (MAX_IMPORT_MEGABYTES + 0.75) * 1024 * 1024;

const IMPORT = {
  tags,
  description:
    'Takes an .xlsx, CSV or TSV file. An optional text field `choices` holds JSON: `{sheets, hasHeadings, columns, dateOrder, amountsFor, matches}`.',
  ...MULTIPART,
};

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

  async function readRequest(request: FastifyRequest): Promise<{
    reading: ImportReading;
    choices: ImportChoices;
    home: Household;
  }> {
    const upload = await readUpload(request, MAX_IMPORT_MEGABYTES, buffer);
    const choices = choicesOf(upload.fields.choices);
    // Imports are rare, so their libraries are not kept in memory until one comes.
    const { openSpreadsheet } = await import('./spreadsheet');
    const file = await openSpreadsheet(upload.file);
    const home = await readHousehold(records, request.ownerId);
    return { reading: readImport(file, home, choices), choices, home };
  }

  api.post(
    '/imports/preview',
    {
      bodyLimit: FORM_BYTES,
      schema: {
        ...IMPORT,
        summary: 'Say what importing a spreadsheet would do, saving nothing',
        response: { 200: importPreviewSchema },
      },
    },
    async request => {
      const [{ reading, choices, home }, items] = await Promise.all([
        readRequest(request),
        records.all(request.ownerId, 'items'),
      ]);
      return previewImport(reading, { ...home, items }, choices.matches);
    },
  );

  api.post(
    '/imports/rows',
    {
      bodyLimit: FORM_BYTES,
      schema: {
        ...IMPORT,
        summary:
          'Read the rows of a spreadsheet, for a client to compare with its own records',
        response: { 200: importReadingSchema },
      },
    },
    async request => (await readRequest(request)).reading,
  );

  api.get(
    '/export',
    {
      exposeHeadRoute: false,
      schema: {
        tags,
        summary: 'Get a ZIP of every record and picture',
        querystring: z.object({
          today: field.day.optional(),
          unsent: field
            .text(100)
            .optional()
            .describe(
              'What the client has yet to send, for the ZIP to say that it lacks',
            ),
        }),
        response: {
          200: { content: { 'application/zip': { schema: z.unknown() } } },
        },
      },
    },
    async ({ ownerId, query }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="almirah.zip"')
        .send(await exportArchive(context, ownerId, query)),
  );
}
