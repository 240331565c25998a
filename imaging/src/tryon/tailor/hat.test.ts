import { describe, expect, test } from 'vitest';

import { shapes, tryOn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';

function wear(kindId: string, svg: string) {
  return tryOn([{ type: 'hat', kindId, picture: shapes(svg) }]);
}

describe('hats', { timeout: 60_000 }, () => {
  const BEANIE =
    '<path d="M-40 98V70Q-40 32 0 32Q40 32 40 70V98Z" fill="#d11"/>';

  test('a beanie keeps a narrow cuff, and a tassel on one side gains no twin', async () => {
    const look = await wear(
      'beanie',
      `${BEANIE}<path d="M-40 88H40V98H-40Z" fill="#11d"/><path d="M10 14H26V42H10Z" fill="#1c1"/>`,
    );
    expect(look.at(0, 6.9)).toBe('blue');
    expect([look.at(3.8, -6), look.at(-3.8, -6)]).toEqual(['green', 'pale']);
  });

  test('nothing sticks out of a beanie that did not lie flat', async () => {
    const look = await wear(
      'beanie',
      '<path d="M-45 98V72H-20V20H0V60H30L45 98Z" fill="#d11"/>',
    );
    const above = spaced(-10, 10, 11).map(x => look.at(x, -6));
    expect(above).not.toContain('red');
  });

  test.each([1, -1])(
    'a cap seen from side %d keeps its badge and the colour of its peak',
    async side => {
      const look = await wear(
        'baseball-cap',
        `<g transform="scale(${side} 1)"><path d="M-48 70Q-48 26 -12 26Q22 26 22 70Z" fill="#d11"/>
         <path d="M20 58L48 64V72L20 70Z" fill="#11d"/><circle cx="0" cy="48" r="8" fill="#1c1"/></g>`,
      );
      expect([look.at(0, 1.5), look.at(side * 10, 7.8)]).toEqual([
        'green',
        'blue',
      ]);
    },
  );
});
