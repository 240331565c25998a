import { describe, expect, test } from 'vitest';

import { cutout, shapes, tryOn } from '../../../test/tryOn';
import { spaced } from '../../maths/numbers';

const SLEEVED = 'H10L24 17L44 34L36 44L24 36V88H-24V36L-36 44L-44 34L-24 17Z';
/** A top whose back is straight across, with more drawn over it. */
const top = (more: string) =>
  shapes(`<path d="M-10 12${SLEEVED}" fill="#d11"/>${more}`);
const down = (look: Awaited<ReturnType<typeof tryOn>>, x: number) =>
  spaced(27, 50, 47).map(y => look.at(x, y));

describe('necks', { timeout: 60_000 }, () => {
  test.each([
    ['crew', 'C-9 23 9 23 10 12', 'red'],
    ['V', 'L0 32L10 12', 'skin'],
  ])(
    'a %s neck is as deep as its front, and the inside of its back is not worn',
    async (_, edge, atBreastbone) => {
      const picture = top(
        `<path d="M-10 12${edge}" fill="#911" stroke="#600" stroke-width="0.6"/>
         <path d="M-2 14h4v3h-4Z" fill="#1c1"/>`,
      );
      const look = await tryOn([{ type: 't-shirt', picture }]);
      expect(look.at(0, 36)).toBe(atBreastbone);
      expect(down(look, 0)).not.toContain('green');
    },
  );

  test('a high neck is not scooped down to a curved print', async () => {
    const picture = top(
      `<path d="M-10 12C-9 21 9 21 10 12" fill="#911" stroke="#600" stroke-width="0.6"/>
       <path d="M-13 29Q0 40 13 29V50H-13Z" fill="#11d"/>`,
    );
    const look = await tryOn([{ type: 't-shirt', picture }]);
    expect([look.at(0, 34), look.at(0, 50)]).toEqual(['red', 'blue']);
  });

  test('a collar is made of its own cloth, and does not show again below itself', async () => {
    const leaf = 'M6 7L11 13L9 24L0 18Z';
    const picture = top(
      `<path d="M-6 7H6L0 18Z" fill="#811"/>
       <g fill="#11d"><path d="${leaf}"/><path transform="scale(-1 1)" d="${leaf}"/></g>`,
    );
    const look = await tryOn([{ type: 'shirt', picture }]);
    expect([look.at(5, 30), look.at(5, 37)]).toEqual(['blue', 'red']);
  });

  test("an open jacket's collar leaves the throat bare", async () => {
    const { picture } = await cutout('shirt', 'red');
    const look = await tryOn([
      { type: 'shirt', open: true, picture },
      cutout('tank', 'blue'),
    ]);
    expect(down(look, 1.5)).not.toContain('red');
  });

  test('a jacket that lay open is worn without the lining of its back', async () => {
    const picture = top('<path d="M-7 12H7L9 88H-9Z" fill="#1c1"/>');
    const look = await tryOn([
      { type: 'jacket', open: true, picture },
      cutout('tank', 'blue'),
    ]);
    const across = spaced(-12, 12, 49).map(x => look.at(x, 60));
    expect(new Set(across)).toEqual(new Set(['red', 'blue']));
  });

  test.each([
    ['shell, without streaks of a dark fold', '#d11', 'red'],
    ['own contrasting cloth', '#11d', 'blue'],
  ])("an open jacket's hood is made of its %s", async (_, dye, worn) => {
    const picture = shapes(
      `<path d="M-10 26H10L22 30L40 50L33 58L22 50V98H-22V50L-33 58L-40 50L-22 30Z" fill="#d11"/>
       <path d="M0 2C18 2 17 22 10 28H-10C-17 22 -18 2 0 2Z" fill="${dye}"/>
       <path d="M-14 16H14V18.5H-14Z" fill="${worn === 'red' ? '#020' : dye}"/>`,
    );
    const look = await tryOn([
      { type: 'coat', kindId: 'parka', open: true, picture },
      cutout('tank', 'blue'),
    ]);
    const shell = spaced(27, 30, 7).map(y => look.at(10.5, y));
    expect(new Set(shell)).toEqual(new Set([worn]));
  });

  test('thin straps keep their own colour', async () => {
    const picture = shapes(
      `<path d="M-17 2h2v30h-2ZM15 2h2v30h-2Z" fill="#11d"/>
       <path d="M-16 30Q0 44 16 30L28 46V98H-28V46Z" fill="#d11"/>`,
    );
    const look = await tryOn([{ type: 'tank', kindId: 'camisole', picture }]);
    expect(spaced(4, 12, 41).map(x => look.at(x, 32))).toContain('blue');
  });

  test.each(['long', 'wavy', 'braids'] as const)(
    '%s hair hides none of the chest',
    async hair => {
      const look = await tryOn([cutout('sweater', 'green')], { hair });
      expect([look.at(-9, 33), look.at(9, 40)]).toEqual(['green', 'green']);
    },
  );
});

test('a parka with no photo has its hood', { timeout: 60_000 }, async () => {
  const look = await tryOn([
    { type: 'coat', kindId: 'parka', colour: 'green', picture: null },
  ]);
  expect(look.at(8.5, 24)).toBe('green');
});
