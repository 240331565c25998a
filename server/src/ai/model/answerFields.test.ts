import { expect, test } from 'vitest';

import { prose } from './answerFields';

test('a long answer is not cut through an emoji', () => {
  expect(prose(4).parse('ab🎸🎸')).toBe('ab…');
});
