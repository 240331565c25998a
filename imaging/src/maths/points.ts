import { lerp, mean, spaced } from './numbers';
import { curve } from './profile';

export type Point = readonly [x: number, y: number];
export type Outline = readonly Point[];

/** Left or right in the picture, as the sign of x. */
export type Side = -1 | 1;
export const SIDES: readonly Side[] = [-1, 1];

export type Sided<Value> = Record<Side, Value>;

export function sided<Value>(make: (side: Side) => Value): Sided<Value> {
  return { [-1]: make(-1), 1: make(1) };
}

export function meanOfSides(measure: (side: Side) => number): number {
  return mean(SIDES.map(measure));
}

export function onSide(side: Side, { 0: x, 1: y }: Point): Point {
  return [side * x, y];
}

export function between(from: Point, to: Point, share: number): Point {
  return [lerp(from[0], to[0], share), lerp(from[1], to[1], share)];
}

export function distance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function moved(from: Point, by: Point, times = 1): Point {
  return [from[0] + by[0] * times, from[1] + by[1] * times];
}

/** How far a point lies from another in a direction, which is one unit long. */
export function reachAlong(from: Point, way: Point, to: Point): number {
  return (to[0] - from[0]) * way[0] + (to[1] - from[1]) * way[1];
}

/** Turns a point clockwise about the origin, by radians. */
export function turned({ 0: x, 1: y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export function centreOf(points: Outline): Point {
  return [mean(points.map(at => at[0])), mean(points.map(at => at[1]))];
}

/** The share of a shape's points that it still covers once they are mirrored in a line. */
export function symmetryOf(
  points: Outline,
  cover: (x: number, y: number) => number,
  through: Point,
  lean: number,
): number {
  const [nx, ny] = turned([1, 0], lean);
  let matched = 0;
  for (const { 0: x, 1: y } of points) {
    const away = 2 * ((x - through[0]) * nx + (y - through[1]) * ny);
    matched += cover(x - away * nx, y - away * ny);
  }
  return matched / points.length;
}

/** Joins two edges that both run from top to bottom. */
export function enclosed(one: Outline, other: Outline): Outline {
  return [...one, ...other.toReversed()];
}

/** The outline of a line whose width varies from its start (0) to its end (1). */
export function ribbon(
  line: Outline,
  widthAt: (share: number) => number,
): Outline {
  const edge = (side: number): Outline =>
    line.map((point, at) => {
      const [from, to] = [line[at - 1] ?? point, line[at + 1] ?? point];
      const reach = (side * widthAt(at / (line.length - 1))) / 2;
      const across: Point = [from[1] - to[1], to[0] - from[0]];
      return moved(point, across, reach / (distance(from, to) || 1));
    });
  return enclosed(edge(1), edge(-1));
}

/** A whole outline from its right half, which runs from top to bottom. */
export function mirrored(half: Outline): Outline {
  return enclosed(
    half,
    half.map(point => onSide(-1, point)),
  );
}

const FLOW_STEPS = 6;

/** A smooth line through the points. */
export function flowing(points: Outline): Outline {
  const x = curve(points.map((point, index) => [index, point[0]]));
  const y = curve(points.map((point, index) => [index, point[1]]));
  return spaced(0, points.length - 1, (points.length - 1) * FLOW_STEPS + 1).map(
    at => [x(at), y(at)],
  );
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export function boxOf(points: Outline): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { 0: x, 1: y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** The point at the given fractions of a box's width and height. */
export function within(box: Box, [across, down]: Point): Point {
  return [box.left + box.width * across, box.top + box.height * down];
}

export function centred(
  x: number,
  top: number,
  width: number,
  height: number,
): Box {
  return { left: x - width / 2, top, width, height };
}
