import { expect, test } from 'vitest';

import { fixedHome } from '../../../test/fixedHome';
import { answerQuestion } from '..';

test('the cost to own counts an estimated resale value, as the item’s page does', () => {
  const home = fixedHome();
  const kettle = home.items.find(item => item.name === 'Kettle');
  expect(kettle.resaleValueMinor).toBeNull();
  const { reply } = answerQuestion('cost to own the kettle', home, []);
  expect(reply.text).toMatch(/to own: .* paid.*less \$\d.* on resale/);
});
