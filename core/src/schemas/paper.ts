import { z } from 'zod';

import { startingAs } from './defaults';
import { mediaKey, name } from './fields';

export const MAX_PAPERS = 10;
export const MAX_PAPER_NAME = 80;
export const TOO_MANY_PAPERS = `An item holds up to ${MAX_PAPERS} papers`;

const MAX_PDF_MEGABYTES = 10;
export const MAX_PDF_BYTES = MAX_PDF_MEGABYTES * 1024 * 1024;
export const PDF_TOO_LARGE = `This PDF is larger than ${MAX_PDF_MEGABYTES} MB`;

/** A receipt, a valuation, a manual: kept with an item, apart from its photos. */
export const paperSchema = z.object({
  key: mediaKey,
  name: startingAs('Receipt', name(MAX_PAPER_NAME)),
  type: startingAs('photo', z.enum(['photo', 'pdf'])),
});
export type Paper = z.infer<typeof paperSchema>;
