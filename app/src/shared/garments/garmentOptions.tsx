import {
  COLOUR_LABELS,
  FORMALITY_LABELS,
  PATTERN_LABELS,
  SEASON_LABELS,
  SLOT_PLURALS,
  TYPE_LABELS,
} from '@almirah/core/catalogue';
import {
  type Colour,
  COLOURS,
  FORMALITIES,
  GARMENT_TYPES,
  type GarmentType,
  PATTERNS,
  SEASONS,
  SLOT_OF_TYPE,
} from '@almirah/core/schemas';

import type { Option } from '../../components';
import { GarmentDrawing } from '../pictures';

import { ColourDot } from './ColourDot';

function labelled<T extends string>(
  values: readonly T[],
  labels: Record<T, string>,
): Option<T>[] {
  return values.map(value => ({ value, label: labels[value] }));
}

export const TYPE_OPTIONS = GARMENT_TYPES.map((type): Option<GarmentType> => ({
  value: type,
  label: TYPE_LABELS[type],
  group: SLOT_PLURALS[SLOT_OF_TYPE[type]],
  leading: <GarmentDrawing type={type} side={34} />,
}));

export const COLOUR_OPTIONS = COLOURS.map((colour): Option<Colour> => ({
  value: colour,
  label: COLOUR_LABELS[colour],
  leading: <ColourDot colour={colour} />,
}));

export const PATTERN_OPTIONS = labelled(PATTERNS, PATTERN_LABELS);
export const SEASON_OPTIONS = labelled(SEASONS, SEASON_LABELS);
export const FORMALITY_OPTIONS = labelled(FORMALITIES, FORMALITY_LABELS);
