import type { FastifyRequest } from 'fastify';

import { HttpError } from './errors';

interface Upload {
  bytes: Buffer;
  /** The form's text fields. */
  fields: Record<string, unknown>;
}

/** For the schema of a route that calls `readUpload`. */
export const MULTIPART = { consumes: ['multipart/form-data'] };

const MAX_FIELDS = 10;
const MAX_FIELD_BYTES = 64 * 1024;

export async function readUpload(
  request: FastifyRequest,
  maxMegabytes: number,
): Promise<Upload> {
  const limits = {
    files: 1,
    fileSize: maxMegabytes * 1024 * 1024,
    fields: MAX_FIELDS,
    fieldSize: MAX_FIELD_BYTES,
  };
  const fields: Upload['fields'] = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else bytes = await part.toBuffer();
    }
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) {
      const message = `This file is larger than ${maxMegabytes} MB`;
      throw new HttpError(413, 'too_large', message);
    }
    bytes = undefined;
  }
  if (!bytes) {
    const message = 'Send one whole file as the multipart field "file"';
    throw new HttpError(400, 'invalid', message);
  }
  return { bytes, fields };
}
