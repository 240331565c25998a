import { capitalise } from '../basics/text';
import type { Clothing, GarmentType } from '../schemas';

import { CLOTHS } from './fabrics';
import { type Kind, kindOfType } from './kind';
import { COLOUR_LABELS } from './labels';
import { kindOf, type Named } from './readKind';

type Looks = Partial<Pick<Clothing, 'colour' | 'pattern' | 'fabric'>>;

/**
 * What an owner would call it: "Toaster", "Red leather jacket", "Floral dress".
 * It takes a colour and at most one more word.
 */
export function automaticName(kind: Kind, looks?: Looks | null): string {
  const { colour, pattern, fabric } = looks ?? {};
  const print = pattern !== 'solid' && pattern;
  const isWorthSaying =
    fabric &&
    !CLOTHS[fabric].goesUnsaid &&
    !kind.garment?.fabric &&
    !(fabric === 'knit' && kind.care === 'knitwear');
  const words = [
    colour && !(colour === 'multi' && print) && COLOUR_LABELS[colour],
    print || (isWorthSaying && fabric),
    kind.noun,
  ];
  return capitalise(words.filter(Boolean).join(' '));
}

/** The same for a garment of which only the type is known. */
export function describeGarment(
  garment: Looks & { type: GarmentType },
): string {
  return automaticName(kindOfType(garment.type), garment);
}

/** Whether its name only repeats its kind and labels, and so should follow them. */
export function hasAutomaticName(item: Named): boolean {
  const { name, clothing } = item;
  return [kindOf(item), clothing?.type && kindOfType(clothing.type)].some(
    kind => {
      const automatic = kind && automaticName(kind, clothing);
      // Stored names may spell out a colour that a pattern makes needless.
      const spelledOut = `${COLOUR_LABELS.multi} ${automatic}`.toLowerCase();
      return name === automatic || name.toLowerCase() === spelledOut;
    },
  );
}
