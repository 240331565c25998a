import { capitalise } from '@almirah/core/basics/text';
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
  DEPARTMENTS,
  FABRICS,
  FORMALITIES,
  GARMENT_TYPES,
  type GarmentType,
  LENGTHS,
  PATTERNS,
  SEASONS,
  SLEEVES,
  SLOT_OF_TYPE,
  WARMTHS,
} from '@almirah/core/schemas';

import type { Option } from '../../components';
import { GarmentDrawing } from '../pictures';

import { ColourDot } from './ColourDot';

function labelled<T extends string>(
  values: readonly T[],
  labelOf: (value: T) => string = capitalise,
): Option<T>[] {
  return values.map(value => ({ value, label: labelOf(value) }));
}

const TYPE_OPTIONS = GARMENT_TYPES.map((type): Option<GarmentType> => ({
  value: type,
  label: TYPE_LABELS[type],
  group: SLOT_PLURALS[SLOT_OF_TYPE[type]],
  leading: <GarmentDrawing type={type} side={34} />,
}));

const COLOUR_OPTIONS = COLOURS.map((colour): Option<Colour> => ({
  value: colour,
  label: COLOUR_LABELS[colour],
  leading: <ColourDot colour={colour} />,
}));

/** A garment's labels, in the order that they are shown. */
export const LABEL_OPTIONS = {
  type: TYPE_OPTIONS,
  colour: COLOUR_OPTIONS,
  pattern: labelled(PATTERNS, pattern => PATTERN_LABELS[pattern]),
  fabric: labelled(FABRICS),
  sleeves: labelled(SLEEVES),
  length: labelled(LENGTHS, length => `To the ${length}`),
  warmth: labelled(WARMTHS),
  season: labelled(SEASONS, season => SEASON_LABELS[season]),
  formality: labelled(FORMALITIES, formality => FORMALITY_LABELS[formality]),
  department: labelled(DEPARTMENTS),
};
