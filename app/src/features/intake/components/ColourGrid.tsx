import type { ReactElement } from 'react';

import { COLOUR_LABELS } from '@almirah/core/catalogue';
import { type Colour, COLOURS } from '@almirah/core/schemas';

import {
  Heading,
  PictureTile,
  Stack,
  useColumnWidth,
} from '../../../components';
import { ColourDot } from '../../../shared/garments';
import { space } from '../../../theme';

interface Props {
  /** Best first. Two rows of them lead the rest. */
  likeliest?: readonly Colour[];
  value: Colour | null;
  onPick: (colour: Colour) => void;
}

const COLUMNS = 3;

export function ColourGrid({
  likeliest = [],
  value,
  onPick,
}: Props): ReactElement {
  const width = useColumnWidth(COLUMNS, space.sm);
  const leading = likeliest.slice(0, 2 * COLUMNS);

  const group = (label: string, colours: readonly Colour[]): ReactElement => (
    <Stack gap="sm">
      {leading.length > 0 && <Heading label={label} />}
      <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
        {colours.map(colour => (
          <PictureTile
            key={colour}
            role="radio"
            label={COLOUR_LABELS[colour]}
            caption={COLOUR_LABELS[colour]}
            selected={colour === value}
            aspect={1.5}
            width={width}
            onPress={() => onPick(colour)}
          >
            <ColourDot colour={colour} side={36} />
          </PictureTile>
        ))}
      </Stack>
    </Stack>
  );

  return (
    <>
      {leading.length > 0 && group('Likeliest', leading)}
      {group(
        'Others',
        COLOURS.filter(colour => !leading.includes(colour)),
      )}
    </>
  );
}
