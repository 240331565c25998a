import { expect, test } from 'vitest';

import { BLANK_CLOTHING, tryOnPieceSchema } from '../../schemas';

import { canTuck, NO_NUDGE, nudged, tryOnPiece } from '.';

const garment = (name: string, clothing = {}, photoKeys: string[] = []) => ({
  id: 'a',
  name,
  status: 'active' as const,
  photoKeys,
  clothing: { ...BLANK_CLOTHING, ...clothing },
});

test('a garment is tried on as its cut-out, else its photo, else its drawing', () => {
  const keyOf = (...args: Parameters<typeof garment>) =>
    tryOnPiece(garment(...args))?.key;
  expect(keyOf('Jeans', { cutoutKey: 'cut' }, ['photo'])).toBe('cut');
  expect(keyOf('Jeans', {}, ['photo'])).toBe('photo');
  expect(keyOf('Jeans')).toBeNull();
});

test('a garment of no known type cannot be tried on', () => {
  expect(tryOnPiece(garment('Birthday present'))).toBeNull();
});

test.each([
  ['scale', 1],
  ['scale', -1],
  ['lift', 1],
  ['lift', -1],
] as const)('nudging %s by %i stops where the server does', (what, way) => {
  let nudge = NO_NUDGE;
  for (let next; (next = nudged(nudge, what, way));) nudge = next;
  const accepts = (value: number) =>
    tryOnPieceSchema.safeParse({ type: 'hat', [what]: value }).success;
  expect(accepts(nudge[what])).toBe(true);
  expect(accepts(nudge[what] + way * 0.01)).toBe(false);
});

test('a nudge and its opposite cancel exactly', () => {
  expect(nudged(nudged(NO_NUDGE, 'scale', 1)!, 'scale', -1)).toEqual(NO_NUDGE);
});

test('only a top over a bottom can be tucked in', () => {
  expect(canTuck(['shirt', 'skirt', 'coat'])).toBe(true);
  expect(canTuck(['hoodie', 'jeans'])).toBe(false);
  expect(canTuck(['dress', 'sweater', 'leggings'])).toBe(false);
  expect(canTuck(['shirt', 'boots'])).toBe(false);
});
