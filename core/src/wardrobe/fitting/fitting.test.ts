import { expect, test } from 'vitest';

import { kindById, type KindId } from '../../catalogue';
import {
  BLANK_CLOTHING,
  tryOnOptionsSchema,
  tryOnPieceSchema,
} from '../../schemas';

import { figureOf, layersOf, NO_NUDGE, nudged, tryOnPiece, tuckOf } from '.';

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

test('only stated sleeves and lengths are passed as certain', () => {
  expect(tryOnPiece(garment('Dress'))).toMatchObject({
    sleeves: null,
    length: null,
    fit: null,
  });
  expect(tryOnPiece(garment('Sleeveless midi dress'))).toMatchObject({
    sleeves: 'sleeveless',
    length: 'calf',
  });
  expect(tryOnPiece(garment('Skinny jeans', { fit: 'wide' }))).toMatchObject({
    kindId: 'skinny-jeans',
    fit: 'wide',
  });
});

const look = (...ids: KindId[]) =>
  ids.map(kindId => ({ kindId, type: kindById(kindId).garment!.type }));

test.each([
  [look('coat', 'sweater', 'jeans', 'shirt'), 'shirt, sweater, open coat'],
  [look('rain-jacket', 'fleece-jacket'), 'fleece-jacket, open rain-jacket'],
  [look('shirt', 't-shirt'), 't-shirt, open shirt'],
  [look('shirt', 'tank-top', 'tie', 'waistcoat'), 'tank-top, shirt, waistcoat'],
  [look('dungarees', 't-shirt', 'polo-shirt'), 't-shirt, dungarees'],
])('layers go from the skin outwards: %#', (pieces, expected) => {
  const layers = layersOf(pieces).map(
    ({ piece, open }) => `${open ? 'open ' : ''}${piece.kindId}`,
  );
  expect(layers.join(', ')).toBe(expected);
});

test('only a top that reaches a bottom can be tucked in, and under a suit it must be', () => {
  expect(tuckOf(look('shirt', 'skirt', 'coat'))).toMatchObject({
    always: false,
    usually: false,
  });
  expect(tuckOf(look('shirt', 'suit'))).toMatchObject({ always: true });
  expect(tuckOf(look('sweater', 'shirt', 'jeans'))).toMatchObject({
    top: { type: 'shirt' },
    usually: true,
  });
  expect(tuckOf(look('hoodie', 'jeans'))).toBeNull();
  expect(tuckOf(look('crop-top', 'jeans'))).toBeNull();
  expect(tuckOf(look('dress', 'sweater', 'leggings'))).toBeNull();
  expect(tuckOf(look('shirt', 'boots'))).toBeNull();
});

test('a figure chosen in 1.0.0 keeps its build, tone and hair', () => {
  const stored = { build: 'masculine', tone: 'umber', tuck: true };
  expect(figureOf(tryOnOptionsSchema.parse(stored))).toMatchObject({
    build: 'masculine',
    tone: 'umber',
    hair: 'short',
  });
});
