import { orderBy } from 'es-toolkit/array';

import type { PictureSize } from '../../../schemas';
import type { Contents } from '../contents';

// A phone holds the whole page in memory, and the PDF should fit in an e-mail.

/** Up to so many items' photos are sharp enough to zoom into. */
const MOST_SHARP = 200;
/** A receipt is legible only at full size. Any more are listed, as PDFs are. */
const MOST_RECEIPTS = 100;

/** The pictures that a list prints, by key, with the size that each needs. */
export function picturesPrinted({ lines }: Contents): Map<string, PictureSize> {
  const photos = lines.flatMap(line => line.photoKeys);
  const size = photos.length > MOST_SHARP ? 'thumb' : 'tile';
  const sizes = new Map<string, PictureSize>(photos.map(key => [key, size]));

  const withPapers = lines.filter(line => line.papers.length > 0);
  orderBy(withPapers, [line => line.valueMinor ?? 0], ['desc'])
    .flatMap(line => line.papers.filter(paper => paper.type === 'photo'))
    .slice(0, MOST_RECEIPTS)
    .forEach(({ key }) => sizes.set(key, 'full'));
  return sizes;
}

/** For a printer that gave up: small photos and no receipts, and after that none. */
export function lighterPictures(
  sizes: Map<string, PictureSize>,
): Map<string, PictureSize> {
  if ([...sizes.values()].every(size => size === 'thumb')) return new Map();
  const photos = [...sizes].filter(([, size]) => size !== 'full');
  return new Map(photos.map(([key]) => [key, 'thumb']));
}
