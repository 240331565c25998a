import { expect, it } from 'vitest';

import { type Colours, DARK, LIGHT } from './colours';

/** WCAG 2's relative luminance. */
function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value =
      parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(one: string, other: string) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const SURFACES = ['page', 'card', 'raised', 'sheet'] as const;
const GROUNDS: [keyof Colours, (keyof Colours)[]][] = [
  ['text', [...SURFACES, 'fill', 'thumb', 'canvas']],
  ['secondary', [...SURFACES]],
  ['onFill', [...SURFACES, 'fill', 'canvas', 'accentSoft']],
  ['accent', [...SURFACES, 'accentSoft', 'canvas']],
  ['onAccent', ['accent', 'destructive']],
  ['destructive', [...SURFACES, 'destructiveSoft']],
  ['warning', [...SURFACES, 'warningSoft']],
  ['positive', [...SURFACES, 'positiveSoft']],
];

it.each(GROUNDS)('keeps %s readable, light and dark', (ink, grounds) => {
  for (const colours of [LIGHT, DARK]) {
    const weak = grounds.filter(
      ground => contrast(colours[ink], colours[ground]) < 4.5,
    );
    expect(weak).toEqual([]);
  }
});
