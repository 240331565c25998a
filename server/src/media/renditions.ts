import { sumBy } from 'es-toolkit/math';

import { MAX_PDF_BYTES, PDF_TOO_LARGE } from '@almirah/core/schemas';
import type { Renditions as Sizes } from '@almirah/imaging';

import { HttpError } from '../http/errors';

export type Renditions = Sizes & {
  isPdf: boolean;
  byteCount: number;
};

/** Web shops' invoices may have a byte order mark or blank lines before it. */
const PDF_HEADER = /^\s*%PDF-/;
const HEADER_BYTES = 1024;

/** The files to store for an upload. A PDF is never opened, and stays as it came. */
export async function renditionsOf(
  upload: Uint8Array,
  render: (picture: Buffer) => Promise<Sizes>,
): Promise<Renditions> {
  const bytes = Buffer.from(upload.buffer, upload.byteOffset, upload.length);
  if (!PDF_HEADER.test(bytes.toString('utf8', 0, HEADER_BYTES))) {
    const picture = await render(bytes);
    const byteCount = sumBy(picture.files, ([, file]) => file.length);
    return { ...picture, isPdf: false, byteCount };
  }
  if (bytes.length > MAX_PDF_BYTES)
    throw new HttpError(413, 'too_large', PDF_TOO_LARGE);
  if (bytes.lastIndexOf('%%EOF') < 0) {
    throw new HttpError(422, 'broken_pdf', 'This PDF is damaged or cut short');
  }
  return {
    width: 0,
    height: 0,
    transparent: false,
    isPdf: true,
    byteCount: bytes.length,
    files: [['full', bytes]],
  };
}
