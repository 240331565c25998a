import type { ReactElement } from 'react';

import {
  Heading,
  PictureTile,
  Stack,
  useColumnWidth,
} from '../../../components';
import { space } from '../../../theme';

interface Props<T extends string> {
  all: readonly T[];
  /** Best first. Two rows of them lead the rest. */
  likeliest?: readonly T[];
  labels: Record<T, string>;
  value: T | null;
  draw: (choice: T) => ReactElement;
  onPick: (choice: T) => void;
}

const COLUMNS = 3;

export function ChoiceGrid<T extends string>({
  all,
  likeliest = [],
  labels,
  value,
  draw,
  onPick,
}: Props<T>): ReactElement {
  const width = useColumnWidth(COLUMNS, space.sm);
  const leading = likeliest.slice(0, 2 * COLUMNS);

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
            aspect={1.5}
            width={width}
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
