import { expect, test } from 'vitest';

import { withModelsAnswer } from './draft';

const lamp = { name: 'Lamp', kindId: 'lamp' };
const joined = (seen, said) =>
  withModelsAnswer(
    { draft: seen, source: 'built-in' },
    { draft: said, source: 'model' },
  ).draft;

test('a model adds the make, but does not overrule a sure recogniser', () => {
  const said = { name: 'Vase', kindId: 'vase', brand: 'IKEA' };
  expect(joined(lamp, said)).toEqual({ ...lamp, brand: 'IKEA' });
  expect(joined(lamp, {})).toEqual(lamp);
});

test.each([
  ['a narrower kind', lamp, { name: 'Anglepoise lamp', kindId: 'desk-lamp' }],
  ['what the catalogue lacks', lamp, { name: 'Theremin' }],
  ['what the recogniser was unsure of', {}, { name: 'Vase', kindId: 'vase' }],
])('a model may name %s', (_, seen, said) => {
  expect(joined(seen, said)).toEqual(said);
});
