import { expect, it } from 'vitest';

import { optional } from './references';

it('finds and drops ids at any depth, through lists and absent parts', () => {
  const { idsOf, without } = optional('entries.frozen.photoKeys', 'media');
  const listOf = (...photos) => ({
    entries: photos.map(photoKeys => ({ frozen: photoKeys && { photoKeys } })),
  });
  const list = listOf(['a', 'b'], null, ['c']);
  expect(idsOf(list)).toEqual(['a', 'b', 'c']);
  expect(without(list, 'b')).toEqual(listOf(['a'], null, ['c']));
});
