import { spaced } from '../../maths/numbers';
import {
  between,
  mirrored,
  moved,
  onSide,
  type Outline,
  type Point,
  ribbon,
} from '../../maths/points';
import type { Mark } from '../paint/panel';

const CURVE_SHARES = spaced(0, 1, 11).slice(1);

function onCurve(controls: Outline, share: number): Point {
  if (controls.length === 1) return controls[0]!;
  const inner = controls
    .slice(1)
    .map((point, index) => between(controls[index]!, point, share));
  return onCurve(inner, share);
}

/** The outlines of an SVG path that uses only absolute M, L, Q and C commands. */
export function path(commands: string): Outline[] {
  const outlines: Point[][] = [];
  for (const [step] of commands.matchAll(/[MLQC][^MLQC]+/g)) {
    const points = Array.from(
      step.matchAll(/(-?[\d.]+) (-?[\d.]+)/g),
      ([, x, y]): Point => [Number(x), Number(y)],
    );
    const open = outlines.at(-1);
    if (!open || step.startsWith('M')) {
      outlines.push(points);
    } else {
      const controls = [open.at(-1)!, ...points];
      open.push(...CURVE_SHARES.map(share => onCurve(controls, share)));
    }
  }
  return outlines;
}

/** A symmetrical shape from the path of its right half, which runs downwards. */
export function whole(half: string): Outline[] {
  return path(half).map(mirrored);
}

export function flipped(outlines: readonly Outline[]): Outline[] {
  return outlines.map(outline => outline.map(point => onSide(-1, point)));
}

/** A path and its mirror image. */
export function pair(right: string): Outline[] {
  return [...path(right), ...flipped(path(right))];
}

export function oval(centre: Point, across: number, down = across): Outline {
  return spaced(0, 2 * Math.PI, across > 1 ? 33 : 13).map(angle =>
    moved(centre, [across * Math.cos(angle), down * Math.sin(angle)]),
  );
}

/** Lines of one width: seams, laces, straps. */
export function bands(lines: readonly Outline[], width: number): Outline[] {
  return lines.map(line => ribbon(line, () => width));
}

/** Lines that swell in the middle, as a brush leaves them: folds, strands, lashes. */
export function strokes(lines: readonly Outline[], width: number): Outline[] {
  return lines.map(line =>
    ribbon(line, share => 4 * width * share * (1 - share)),
  );
}

export function inked<const Ink>(
  outlines: readonly Outline[],
  ink: Ink,
  opacity = 1,
  softness = 0,
): Mark<Ink> {
  return { outlines, ink, opacity, softness };
}

export function shade(
  outlines: readonly Outline[],
  opacity: number,
  softness = 0,
): Mark<never> {
  return { outlines, ink: 'shade', opacity, softness };
}

export function gleam(
  outlines: readonly Outline[],
  opacity: number,
  softness = 0,
): Mark<never> {
  return { outlines, ink: 'light', opacity, softness };
}

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** From 0 to 1, with no rhythm that the eye picks up, and the same in every picture. */
export function scatter(index: number, series = 1): number {
  return (index * index * GOLDEN_RATIO * series + series * Math.SQRT2) % 1;
}
