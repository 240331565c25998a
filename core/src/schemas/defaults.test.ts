import { expect, it } from 'vitest';
import { z } from 'zod';

import { startingAs, withDefaults } from './defaults';

const thing = z.object({
  name: z.string(),
  quantity: startingAs(1, z.int()),
  note: z.string().nullable(),
  lent: z.boolean(),
  tags: z.array(z.string()),
  turn: z.number().optional(),
});
const blank = { quantity: 1, note: null, lent: false, tags: [] };

it('fills what is lacking at any depth, and changes nothing that is there', () => {
  const box = z.object({
    lid: thing.pick({ quantity: true }),
    entries: z.array(z.object({ copy: thing.nullable() })),
  });
  const chairs = Object.freeze({ name: 'Chair', quantity: 6 });
  expect(withDefaults(box, { entries: [{ copy: chairs }, {}] })).toStrictEqual({
    lid: { quantity: 1 },
    entries: [{ copy: { ...blank, ...chairs } }, { copy: null }],
  });
});

it('gives a whole row back as it is', () => {
  const lamp = { name: 'Lamp', ...blank };
  expect(withDefaults(thing, lamp)).toBe(lamp);
});

it('adds nothing to an update', () => {
  expect(thing.partial().parse({ lent: true })).toEqual({ lent: true });
});
