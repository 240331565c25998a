import { beforeEach, expect, test, vi } from 'vitest';

import { singleTap } from './singleTap';

let now = 0;
beforeEach(() => void (now += 10_000));

/** Whether a control of its own takes a tap made so long after the last. */
function takes(after, { pageX = 100, repeats = false } = {}) {
  const onPress = vi.fn();
  now += after;
  const press = { timeStamp: now, nativeEvent: { pageX, pageY: 300 } };
  singleTap(onPress, repeats)(press);
  return onPress.mock.calls.length === 1;
}

test('a double tap does one thing, whatever has moved under the finger', () => {
  expect([takes(0), takes(180, { pageX: 106 })]).toEqual([true, false]);
});

test('a quick tap on the next control counts', () => {
  expect([takes(0), takes(120, { pageX: 144 })]).toEqual([true, true]);
});

test('tapping on does not lock the spot', () => {
  expect([takes(0), takes(250), takes(250)]).toEqual([true, false, true]);
});

test('a stepper takes every tap, but not one meant for what covered it', () => {
  const step = () => takes(100, { repeats: true });
  expect([step(), step(), step()]).toEqual([true, true, true]);
  expect([takes(1000), step()]).toEqual([true, false]);
});

test('a screen reader’s presses all count', () => {
  const onPress = vi.fn();
  singleTap(onPress)({ timeStamp: now, nativeEvent: {} });
  singleTap(onPress)({ timeStamp: now + 50, nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(2);
});
