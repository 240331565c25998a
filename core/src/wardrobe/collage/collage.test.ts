import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anyCloset, closet, piece } from '../../../test/closet';
import { placementSchema } from '../../schemas';
import { railOf } from '../pieces';

import {
  arrangeWithGaps,
  carryLayout,
  columnFrames,
  frameOf,
  placePieces,
  restack,
  withinCanvas,
} from '.';

function framesOf(pieces) {
  return Object.fromEntries(
    placePieces(pieces, null).map(it => [
      it.itemId,
      frameOf(
        pieces.find(({ id }) => id === it.itemId),
        it,
        100,
      ),
    ]),
  );
}

function expectInside(frames, width, height) {
  for (const frame of frames) {
    expect(
      Math.min(
        frame.left,
        frame.top,
        width - frame.left - frame.width,
        height - frame.top - frame.height,
      ),
    ).toBeGreaterThan(-1e-6);
  }
}

const overlap = (one, other, start, length) =>
  Math.min(one[start] + one[length], other[start] + other[length]) -
  Math.max(one[start], other[start]);

it('lays any pieces on the canvas, overlapping by a tuck at most unless they are layered', () => {
  fc.assert(
    fc.property(anyCloset(1, 6), pieces => {
      const frames = Object.values(framesOf(pieces));
      expect(
        placementSchema
          .omit({ itemId: true })
          .array()
          .parse(placePieces(pieces, null)),
      ).toHaveLength(pieces.length);
      expectInside(frames, 100, 100);
      expectInside(columnFrames(pieces, 40, 60), 40, 60);
      const isLayered = ({ itemId }) =>
        ['base', 'middle', 'outer'].includes(
          railOf(pieces.find(({ id }) => id === itemId)),
        );
      frames.forEach((one, index) => {
        for (const other of frames.slice(0, index)) {
          if (isLayered(one) && isLayered(other)) continue;
          expect(
            Math.min(
              overlap(one, other, 'left', 'width'),
              overlap(one, other, 'top', 'height'),
            ),
          ).toBeLessThan(4);
        }
      });
    }),
    { seed: 6, numRuns: 200 },
  );
});

it('lays a look out as it is worn, in proportion', () => {
  const { Tee, Jeans, Coat, Boots, Watch } = framesOf(
    closet('Watch, Boots, Coat, Jeans, Tee'),
  );
  expect(Tee.left + Tee.width / 2).toBeCloseTo(Jeans.left + Jeans.width / 2);
  expect(Tee.top).toBeLessThan(Jeans.top);
  expect(Coat.top).toBeLessThan(Boots.top);
  const heights = [Watch, Boots, Tee, Jeans].map(frame => frame.height);
  expect(heights).toEqual([...heights].sort((one, other) => one - other));
});

it.each([
  ['Shirt', 'Jumper'],
  ['Coat', 'Blazer'],
])('lets the %s show from behind the %s', (behind, before) => {
  const frames = framesOf(closet('Shirt, Jeans, Jumper, Blazer, Coat, Boots'));
  const order = Object.keys(frames);
  expect(order.indexOf(behind)).toBe(order.indexOf(before) - 1);
  expect(frames[before].top - frames[behind].top).toBeGreaterThan(4);
  expect(
    overlap(frames[behind], frames[before], 'top', 'height'),
  ).toBeGreaterThan(10);
});

it('leaves room for what a look still lacks', () => {
  const gaps = (names, wanted) =>
    arrangeWithGaps(closet(names), wanted)
      .gaps.map(gap => gap.rail)
      .sort();
  expect(gaps('Tee', 'outer')).toEqual(['bottom', 'outer', 'shoes']);
  expect(gaps('Dress', 'base')).toEqual(['shoes']);
  expect(gaps('Boots', 'one-piece')).toEqual(['one-piece']);
});

it('puts a swapped piece where the old one lay', () => {
  const before = closet('Tee, Jeans');
  const [tee, jeans] = placePieces(before, null);
  const layout = restack(
    [tee, { ...jeans, x: 0.8, turn: 30 }],
    'Jeans',
    'back',
  );
  const carried = carryLayout(layout, before, closet('Tee, Shorts, Boots'));
  expect(carried).toMatchObject([
    { itemId: 'Shorts', x: 0.8, turn: 30 },
    tee,
    { itemId: 'Boots' },
  ]);
  expect(carried[0].size).toBeLessThan(jeans.size);
  expect(carryLayout(layout, before, closet('Dress, Heels'))).toBeNull();
});

it('keeps a piece within reach', () => {
  expect(
    withinCanvas({ itemId: 'a', x: -1, y: 2, size: 0, turn: 730 }),
  ).toEqual({ itemId: 'a', x: 0, y: 1, size: 0.1, turn: 10 });
});

it('draws a mini skirt narrower than its top, and spread sleeves at full length', () => {
  const shaped = (name, cutoutAspect) =>
    piece(name, { cutoutKey: 'key', cutoutAspect });
  const { Tee, Miniskirt, Sweater } = framesOf([
    shaped('Tee', 1),
    shaped('Miniskirt', 1.2),
    shaped('Sweater', 1.9),
  ]);
  expect(Miniskirt.width).toBeLessThan(0.8 * Tee.width);
  expect(Sweater.height).toBeGreaterThan(0.9 * Tee.height);
});
