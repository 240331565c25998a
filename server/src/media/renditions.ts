import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';

import {
  MAX_PDF_BYTES,
  PDF_TOO_LARGE,
  type PictureSize,
} from '@almirah/core/schemas';
import type {
  PictureFile,
  Renditions as Sizes,
  Source,
} from '@almirah/imaging';

import { HttpError } from '../http/errors';

/** An owner's file, or a picture that the server made. */
export type Upload = PictureFile | Sizes;

export interface Renditions extends Pick<
  Sizes,
  'width' | 'height' | 'transparent'
> {
  files: [PictureSize, Source][];
  isPdf: boolean;
  byteCount: number;
}

/** Web shops' invoices may have a byte order mark or blank lines before it. */
const PDF_HEADER = /^\s*%PDF-/;
const PDF_END = '%%EOF';
const HEADER_BYTES = 1024;

async function isPdf({ path }: PictureFile): Promise<boolean> {
  const opening = createReadStream(path, { end: HEADER_BYTES - 1 });
  return PDF_HEADER.test(await text(opening));
}

async function hasEnd({ path }: PictureFile): Promise<boolean> {
  let read = '';
  for await (const chunk of createReadStream(path, 'latin1')) {
    read = read.slice(-PDF_END.length) + chunk;
    if (read.includes(PDF_END)) return true;
  }
  return false;
}

function filesOf(picture: Sizes): Renditions {
  const { bytes: full, tile, thumb, width, height, transparent } = picture;
  const byteCount = full.length + tile.length + thumb.length;
  const files = Object.entries({ thumb, tile, full }) as Renditions['files'];
  return { width, height, transparent, isPdf: false, byteCount, files };
}

/** The files to store. A PDF is never opened, and stays as it came. */
export async function renditionsOf(
  upload: Upload,
  render: (picture: PictureFile) => Promise<Sizes>,
): Promise<Renditions> {
  if (!('path' in upload)) return filesOf(upload);
  if (!(await isPdf(upload))) return filesOf(await render(upload));
  if (upload.byteCount > MAX_PDF_BYTES)
    throw new HttpError(413, 'too_large', PDF_TOO_LARGE);
  if (!(await hasEnd(upload)))
    throw new HttpError(422, 'broken_pdf', 'This PDF is damaged or cut short');
  return {
    width: 0,
    height: 0,
    transparent: false,
    isPdf: true,
    byteCount: upload.byteCount,
    files: [['full', upload]],
  };
}
