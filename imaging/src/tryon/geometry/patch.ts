import { lerp, spaced } from '../../maths/numbers';
import {
  between,
  type Box,
  distance,
  moved,
  type Outline,
  type Point,
  within,
} from '../../maths/points';
import { polyline, type Profile } from '../../maths/profile';

import type { Pin } from './warp';

/** A line, from its start at 0 to its end at 1. */
export type Edge = (share: number) => Point;

/** A four-sided piece of a sewing pattern, by fractions across and down it. */
export type Patch = (across: number, down: number) => Point;

export function straight(from: Point, to: Point): Edge {
  return share => between(from, to, share);
}

/** An edge that runs evenly along a line of points. */
export function along(points: Outline): Edge {
  let total = 0;
  const reached = points.map(
    (point, index) => (total += distance(points[index - 1] ?? point, point)),
  );
  const axis = (which: 0 | 1): Profile =>
    polyline(points.map((point, at) => [reached[at]! / total, point[which]]));
  const [x, y] = [axis(0), axis(1)];
  return share => [x(share), y(share)];
}

/** Fills in between two sides (a Coons patch). Its ends are straight unless given. */
export function patch(
  one: Edge,
  other: Edge,
  ends: { top?: Edge; bottom?: Edge } = {},
): Patch {
  const sagOf = (end: Edge | undefined, down: number): Edge => {
    const chord = straight(one(down), other(down));
    return across => (end ? moved(end(across), chord(across), -1) : [0, 0]);
  };
  const [top, bottom] = [sagOf(ends.top, 0), sagOf(ends.bottom, 1)];
  return (across, down) =>
    moved(
      between(one(down), other(down), across),
      between(top(across), bottom(across), down),
    );
}

export function boxPatch(box: Box): Patch {
  return (across, down) => within(box, [across, down]);
}

/** A line that dips by `depth` in the middle, as a hem does round a body. */
export function sagging(from: Point, to: Point, depth: number): Edge {
  return share =>
    moved(between(from, to, share), [0, depth], 4 * share * (1 - share));
}

export function outlineOf(shape: Patch, pointsAcross = 12): Outline {
  const [across, down] = [spaced(0, 1, pointsAcross), spaced(0, 1, 64)];
  return [
    ...across.map(share => shape(share, 0)),
    ...down.map(share => shape(1, share)),
    ...across.map(share => shape(1 - share, 1)),
    ...down.map(share => shape(0, 1 - share)),
  ];
}

const WITH_MARGIN = [-0.05, 1.05] as const;

/** A frame with room for the soft edge of a cut-out that fills the patch. */
export function outlineAround(shape: Patch): Outline {
  return outlineOf((across, down) =>
    shape(lerp(...WITH_MARGIN, across), lerp(...WITH_MARGIN, down)),
  );
}

/**
 * Cloth round a body crowds towards the edges, so a print in the middle keeps
 * its width. At 1 the body would be a cylinder; people are flatter.
 */
const WRAP = 0.38;
const COLUMNS = [0, 0.1, 0.5, 0.9, 1];

/** How far out from the middle of flat cloth is what shows this far out (-1 to 1). */
export function unwrapped(share: number): number {
  return lerp(share, (Math.asin(share) * 2) / Math.PI, WRAP);
}

/** The same, from one edge (0) to the other (1). */
export function unwrappedAcross(share: number): number {
  return (unwrapped(2 * share - 1) + 1) / 2;
}

/** Pins a patch of flat cloth round a patch of the figure. */
export function wrapped(place: Patch, cloth: Patch, rows: number): Pin[] {
  return spaced(0, 1, rows).flatMap(down =>
    COLUMNS.map(across => ({
      place: place(across, down),
      cloth: cloth(unwrappedAcross(across), down),
    })),
  );
}

/** Pins one patch evenly on to another. */
export function laidFlat(place: Patch, cloth: Patch, count = 2): Pin[] {
  const shares = spaced(0, 1, count);
  return shares.flatMap(down =>
    shares.map(across => ({
      place: place(across, down),
      cloth: cloth(across, down),
    })),
  );
}
