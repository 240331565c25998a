import { weakMapMemoize } from '@reduxjs/toolkit';

import { closetOf } from '@almirah/core/closet';
import type { Garment } from '@almirah/core/schemas';

import { useRows } from '../../../hooks';

const rememberedCloset = weakMapMemoize(closetOf);

/** The owned garments, newest first. */
export function useCloset(): readonly Garment[] {
  return rememberedCloset(useRows('items'));
}
