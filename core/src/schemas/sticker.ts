import { z } from 'zod';

import { id, mediaKey, recordFields } from './fields';

export const STICKER_STYLES = ['cartoon', 'outline', 'watercolour'] as const;
export type StickerStyle = (typeof STICKER_STYLES)[number];

export const stickerSchema = z.object({
  ...recordFields,
  itemId: id,
  style: z.enum(STICKER_STYLES),
  imageKey: mediaKey,
});
export type Sticker = z.infer<typeof stickerSchema>;
