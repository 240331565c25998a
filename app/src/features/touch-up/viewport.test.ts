import { expect, test } from 'vitest';

import { boxBetween, lookHolding, spotAt, viewportOf, WHOLE } from './viewport';

const photo = { width: 1000, height: 2000 };
const canvas = { width: 400, height: 400 };

test('a touch beside a letterboxed photo lands on its edge', () => {
  const viewport = viewportOf(photo, canvas, WHOLE);
  expect(spotAt(viewport, 200, 100)).toEqual([0.5, 0.25]);
  expect(spotAt(viewport, 10, 400)).toEqual([0, 1]);
});

test('the spot between the fingers stays there while zooming', () => {
  const look = lookHolding([0.4, 0.3], { x: 150, y: 90 }, 4, photo, canvas);
  expect(spotAt(viewportOf(photo, canvas, look), 150, 90)).toEqual([0.4, 0.3]);
});

test('a zoomed photo cannot be dragged out of sight', () => {
  const viewport = viewportOf(photo, canvas, { zoom: 4, middle: [-3, 9] });
  expect(viewport).toMatchObject({ left: 0, top: 1500, height: 500 });
});

test('a box can be drawn from any corner, but not with a tap', () => {
  expect(boxBetween([0.75, 1], [0.25, 0.5])).toEqual({
    x: 0.25,
    y: 0.5,
    width: 0.5,
    height: 0.5,
  });
  expect(boxBetween([0.5, 0.5], [0.51, 0.9])).toBeUndefined();
});
