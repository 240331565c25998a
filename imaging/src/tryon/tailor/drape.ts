import { lerp, ramp, spaced } from '../../maths/numbers';
import type { Outline, Point, Sided } from '../../maths/points';
import type { Profile } from '../../maths/profile';
import { LEVEL } from '../figure/measurements';
import type { Patch } from '../geometry/patch';
import type { Mark } from '../paint/panel';
import { gleam, scatter, shade, strokes } from '../sketch/shapes';

/** Across the front of a full skirt: how many, and in centimetres how wide and how far they dip. */
const FLUTES = { count: 6, width: 2.6, dip: 0.7, shade: 0.3, gleam: 0.06 };
/** A hem begins to flute, and is fully fluted, this many centimetres wider than the hips. */
const FULLNESS = [1, 8] as const;
/** How unevenly the flutes are spaced, in radians. */
const UNEVEN = 0.9;

export interface Flutes {
  /** How much lower the hem hangs, from its left end (-1) to its right (1). */
  dip: Profile;
  marks: Mark[];
}

/** The folds that a flat skirt falls into once it is worn. */
export function flutesOf(width: Sided<Profile>, hem: number): Flutes {
  const fullness = ramp(width[1](hem) - width[1](LEVEL.hip), ...FULLNESS);
  if (fullness === 0 || hem < LEVEL.seat) return { dip: () => 0, marks: [] };
  const wave = (across: number): number =>
    Math.cos(
      Math.PI * FLUTES.count * across +
        UNEVEN * Math.cos(FLUTES.count * across),
    );
  const columns = spaced(-1, 1, 81);
  const folds = (way: number): Outline[] =>
    columns
      .filter((across, at) =>
        [columns[at - 1], columns[at + 1]].every(
          next => next !== undefined && way * wave(across) > way * wave(next),
        ),
      )
      .map((across, fold) => {
        const top = lerp(LEVEL.waist, LEVEL.seat, scatter(fold));
        // A stroke is widest in its middle, so half of it lies below the hem.
        return spaced(top, 2 * hem - top, 13).map((y): Point => [
          across * width[across < 0 ? -1 : 1](y),
          y,
        ]);
      });
  return {
    dip: across => fullness * FLUTES.dip * wave(across),
    marks: [
      shade(
        strokes(folds(-1), FLUTES.width),
        fullness * FLUTES.shade,
        FLUTES.width,
      ),
      gleam(
        strokes(folds(1), FLUTES.width),
        fullness * FLUTES.gleam,
        FLUTES.width,
      ),
    ],
  };
}

/** In centimetres. */
const CREASE = {
  width: 0.7,
  spacing: 2.6,
  slant: 1.6,
  bulge: 0.22,
  shade: 0.2,
};

/** Where a sleeve or a leg bunches, at the elbow or on the shoe. */
export function creasesOf(tube: Patch, down: number, length: number): Mark {
  const lines = [-1, 0, 1].map(step =>
    spaced(0, 1, 7).map(across => {
      const slant = (step === 0 ? -1 : 1) * CREASE.slant * (across - 0.5);
      return tube(across, down + (step * CREASE.spacing + slant) / length);
    }),
  );
  return shade(strokes(lines, CREASE.width), CREASE.shade, 1);
}

/** What those creases add to the tube's radius near their level. */
export function bunched(level: number): Profile {
  return y => {
    const away = (y - level) / CREASE.spacing;
    return (
      CREASE.bulge * Math.cos(Math.PI * away) * (1 - ramp(Math.abs(away), 1, 3))
    );
  };
}
