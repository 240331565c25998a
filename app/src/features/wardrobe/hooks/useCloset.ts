import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Garment } from '@almirah/core/schemas';
import { closetOf } from '@almirah/core/wardrobe/closet';

import { useRows } from '../../../hooks';

const rememberedCloset = weakMapMemoize(closetOf);

/** The owned garments, newest first. */
export function useCloset(): readonly Garment[] {
  return rememberedCloset(useRows('items'));
}
