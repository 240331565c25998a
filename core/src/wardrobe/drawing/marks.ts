import type { Ink, Inks } from './inks';
import { oval, tidy } from './paths';

/** What one drawing is painted with. All but `inks` are SVG paint references. */
export interface Paints {
  inks: Inks;
  /** The print or weave over the cloth, if it has one. */
  surface: string | null;
  /** Shading across a tube of cloth, and down a solid thing such as a shoe. */
  across: string;
  down: string;
  /** Spots that fade to nothing: the stand-in for blur, which phones lack. */
  shade: string;
  gleam: string;
}

/** One stroke of the illustrator's pen, as SVG. */
export type Mark = (paints: Paints) => string;

export function group(...marks: Mark[]): Mark {
  return paints => marks.map(mark => mark(paints)).join('');
}

export function placed(transform: string, ...marks: Mark[]): Mark {
  return paints => `<g transform="${transform}">${group(...marks)(paints)}</g>`;
}

/** The marks, and their mirror image across the centre line. */
export function pair(...marks: Mark[]): Mark {
  return group(placed('scale(-1 1)', ...marks), ...marks);
}

function shaped(outline: string, ink: Ink, light: 'across' | 'down'): Mark {
  return paints =>
    flat(outline, ink)(paints) +
    (ink === 'cloth' && paints.surface
      ? `<path d="${outline}" fill="${paints.surface}"/>`
      : '') +
    `<path d="${outline}" fill="${paints[light]}" stroke="${paints.inks.edge}" stroke-opacity=".8" stroke-width=".55" stroke-linejoin="round"/>`;
}

/** A cut piece of cloth, rounded by light from side to side. */
export function panel(outline: string, ink: Ink = 'cloth'): Mark {
  return shaped(outline, ink, 'across');
}

/** A stiff part, lit from above. */
export function solid(outline: string, ink: Ink = 'cloth'): Mark {
  return shaped(outline, ink, 'down');
}

export function flat(outline: string, ink: Ink, opacity = 1): Mark {
  const faded = opacity < 1 ? ` fill-opacity="${opacity}"` : '';
  return ({ inks }) => `<path d="${outline}" fill="${inks[ink]}"${faded}/>`;
}

/** A part in another material, such as a sole or a buckle. */
export function fitting(outline: string, ink: Ink): Mark {
  return ({ inks }) =>
    `<path d="${outline}" fill="${inks[ink]}" stroke="${inks.jet}" stroke-opacity=".35" stroke-width=".5"/>`;
}

/** A collar, flap or pocket, with the thin shadow that it casts. */
export function raised(outline: string, ink: Ink = 'cloth'): Mark {
  return group(
    placed('translate(.3 1.5)', flat(outline, 'deep', 0.25)),
    solid(outline, ink),
  );
}

function stroked(path: string, ink: Ink, width: number, extra: string): Mark {
  return ({ inks }) =>
    `<path d="${path}" fill="none" stroke="${inks[ink]}" stroke-width="${width}" ${extra}/>`;
}

export function line(path: string, ink: Ink, width: number, opacity = 1): Mark {
  return stroked(
    path,
    ink,
    width,
    `stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"`,
  );
}

export function dashes(
  path: string,
  ink: Ink,
  width: number,
  rhythm: string,
  opacity = 1,
): Mark {
  return stroked(
    path,
    ink,
    width,
    `stroke-opacity="${opacity}" stroke-dasharray="${rhythm}"`,
  );
}

export function seam(path: string): Mark {
  return line(path, 'seam', 0.6, 0.85);
}

export function stitch(path: string, ink: Ink = 'thread'): Mark {
  return dashes(path, ink, 0.5, '1.5 1', 0.85);
}

/** Knitted ribbing: a wide stroke whose dashes stand across the band. */
export function ribbing(path: string, width: number): Mark {
  return dashes(path, 'deep', width, '.6 1.3', 0.28);
}

/** A cord, lace or strap with an edge of its own. */
export function cord(path: string, ink: Ink, width: number): Mark {
  return group(line(path, 'deep', width + 0.9, 0.5), line(path, ink, width));
}

export function buttons(
  x: number,
  heights: number[],
  radius: number,
  ink: Ink,
): Mark {
  return fitting(heights.map(y => oval(x, y, radius)).join(''), ink);
}

type Span = [x1: number, y1: number, x2: number, y2: number];

function spot(
  [x1, y1, x2, y2]: Span,
  width: number,
  paint: 'shade' | 'gleam',
  aside = 0,
): Mark {
  const length = tidy(Math.hypot(x2 - x1, y2 - y1) / 2);
  const turn = tidy((Math.atan2(x1 - x2, y2 - y1) * 180) / Math.PI);
  const transform = `translate(${tidy((x1 + x2) / 2)} ${tidy((y1 + y2) / 2)}) rotate(${turn})`;
  return paints =>
    `<ellipse cx="${tidy(aside)}" rx="${width}" ry="${length}" transform="${transform}" fill="${paints[paint]}"/>`;
}

export function shade(span: Span, width: number): Mark {
  return spot(span, width, 'shade');
}

export function gleam(span: Span, width: number): Mark {
  return spot(span, width, 'gleam');
}

/** A soft fold: a valley with a lit ridge beside it. */
export function fold(span: Span, width: number): Mark {
  return group(shade(span, width), spot(span, width, 'gleam', -width * 1.1));
}

type Curve = [
  x1: number,
  y1: number,
  bendX: number,
  bendY: number,
  x2: number,
  y2: number,
];

/** Sharp wrinkles, each a thin crescent. */
export function creases(...curves: Curve[]): Mark {
  const crescents = curves.map(
    ([x1, y1, bendX, bendY, x2, y2]) =>
      `M${x1} ${y1}Q${bendX} ${bendY} ${x2} ${y2}Q${bendX + 2} ${bendY + 2} ${x1} ${y1}Z`,
  );
  return flat(crescents.join(''), 'deep', 0.22);
}
