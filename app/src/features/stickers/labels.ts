import type { Sticker, StickerStyle } from '@almirah/core/schemas';

export const STYLE_LABELS: Record<StickerStyle, string> = {
  cartoon: 'Cartoon',
  outline: 'Outline',
  watercolour: 'Watercolour',
};

export function stickerLabel(
  { style }: Pick<Sticker, 'style'>,
  itemName: string,
): string {
  return `${STYLE_LABELS[style]} sticker of ${itemName}`;
}
