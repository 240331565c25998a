import { expect, test } from 'vitest';

import { fixedHome } from '../../test/fixedHome';

import { answerQuestion, preparations } from '.';

test('an item that is added after preparing is known by name', () => {
  const home = fixedHome();
  for (const step of preparations(home)) step();
  const items = [...home.items, { ...home.items[0]!, name: 'Zither' }];
  expect(
    answerQuestion('Where is the zither?', { ...home, items }).reply.text,
  ).toContain('“Zither” is in the Office');
});
