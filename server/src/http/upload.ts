import type { Readable } from 'node:stream';

import type { FastifyRequest } from 'fastify';

import { HttpError } from './errors';

interface Upload<Kept> {
  file: Kept;
  /** The form's text fields. */
  fields: Record<string, unknown>;
}

/** For the schema of a route that calls `readUpload`. */
export const MULTIPART = { consumes: ['multipart/form-data'] };

const MAX_FIELDS = 10;
const MAX_FIELD_BYTES = 64 * 1024;

/** Gives the file to `keep` as it arrives. */
export async function readUpload<Kept>(
  request: FastifyRequest,
  maxMegabytes: number,
  keep: (content: Readable) => Promise<Kept>,
): Promise<Upload<Kept>> {
  const limits = {
    files: 1,
    fileSize: maxMegabytes * 1024 * 1024,
    fields: MAX_FIELDS,
    fieldSize: MAX_FIELD_BYTES,
  };
  const fields: Upload<Kept>['fields'] = {};
  let file: Kept | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else file = await keep(part.file);
    }
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) {
      const message = `This file is larger than ${maxMegabytes} MB`;
      throw new HttpError(413, 'too_large', message);
    }
    // A full disk is no fault of the sender's, who should try again.
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    file = undefined;
  }
  if (!file) {
    const message = 'Send one whole file as the multipart field "file"';
    throw new HttpError(400, 'invalid', message);
  }
  return { file, fields };
}
