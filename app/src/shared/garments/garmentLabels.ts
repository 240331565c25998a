import { capitalise } from '@almirah/core/basics/text';
import { type Named, traitsOf } from '@almirah/core/catalogue';
import type { Clothing } from '@almirah/core/schemas';

import type { Option } from '../../components';

import { LABEL_OPTIONS } from './garmentOptions';

type Key = keyof typeof LABEL_OPTIONS;

interface GarmentLabel {
  key: Key;
  title: string;
  options: Option<NonNullable<Clothing[Key]>>[];
  /** The one that is set, or else what the garment's name or kind says. */
  value: Clothing[Key];
}

/** The labels that a garment can have: trousers have no sleeves. */
export function garmentLabels(garment: Named): GarmentLabel[] {
  const traits = traitsOf(garment);
  const lacks: Partial<Record<Key, boolean>> = {
    sleeves: !traits.sleeves,
    length: !traits.length,
    warmth: traits.clo === 0 && !garment.clothing?.warmth,
  };
  // Of a garment with no type, nothing is usual.
  const known = traits.type ? traits : garment.clothing;
  return (Object.keys(LABEL_OPTIONS) as Key[])
    .filter(key => !lacks[key])
    .map(key => ({
      key,
      title: key === 'department' ? 'Made for' : capitalise(key),
      options: LABEL_OPTIONS[key],
      value: known?.[key] ?? null,
    }));
}
