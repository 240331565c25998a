import { expect, test } from 'vitest';

import { FIGURE_TONES } from '@almirah/core/schemas';
import { figureOf } from '@almirah/core/wardrobe/fitting';

import { spaced } from '../../maths/numbers';
import { dress } from '..';
import { onStage, PICTURE } from '../paint/stage';

import { buildOf } from './builds';
import { posed } from './figure';
import { LEVEL } from './measurements';

test('no backdrop shows across a bare elbow', { timeout: 60_000 }, async () => {
  const figure = { size: 'xxl', tone: FIGURE_TONES[7] } as const;
  const { data } = await dress(
    [
      { type: 'tank', fit: 'regular', picture: null },
      { type: 'skirt', picture: null },
    ],
    { ...figure, tuck: false },
  );
  const { arm } = buildOf(figureOf(figure));
  const levels = spaced(LEVEL.waist - 1, LEVEL.waist + 1, 15).map(level => {
    const [x, y] = onStage(posed([arm.centre(level), level]));
    return data[4 * (Math.round(y) * PICTURE.width + Math.round(x)) + 2]!;
  });
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(8);
});
