import { expect, test } from 'vitest';

import { isKindId } from '../../../core/src/catalogue';
import rows from '../../../imaging/models/prompts.weights.json';

import { allPrompts } from '.';
import { EVERYDAY, RARE } from './commonness';

test('the text vectors are current: if not, run "npm run train:prompts"', () => {
  expect(rows).toMatchObject(allPrompts());
});

test('only kinds of the catalogue are called everyday or rare', () => {
  expect([...EVERYDAY, ...RARE].filter(id => !isKindId(id))).toEqual([]);
});
