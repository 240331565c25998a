import { useWindowDimensions } from 'react-native';
import type { ReactElement } from 'react';

import { Heading, PictureTile, Stack } from '../../../components';
import { space } from '../../../theme';

interface Props<T extends string> {
  all: readonly T[];
  /** Best first. One row of them leads the rest. */
  likeliest?: readonly T[];
  labels: Record<T, string>;
  value: T | null;
  draw: (choice: T) => ReactElement;
  onPick: (choice: T) => void;
}

/** The width at which a tile's caption still fits. */
const NARROWEST_TILE = 82;

export function ChoiceGrid<T extends string>({
  all,
  likeliest = [],
  labels,
  value,
  draw,
  onPick,
}: Props<T>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * space.lg + space.sm;
  const columns = Math.max(
    2,
    Math.floor(room / (NARROWEST_TILE * fontScale + space.sm)),
  );
  const leading = likeliest.slice(0, columns);

  const group = (label: string, choices: readonly T[]): ReactElement => (
    <Stack gap="sm">
      {leading.length > 0 && <Heading label={label} />}
      <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
        {choices.map(choice => (
          <PictureTile
            key={choice}
            role="radio"
            label={labels[choice]}
            caption={labels[choice]}
            selected={choice === value}
            aspect={1.2}
            width={Math.floor(room / columns) - space.sm}
            onPress={() => onPick(choice)}
          >
            {draw(choice)}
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
        all.filter(choice => !leading.includes(choice)),
      )}
    </>
  );
}
