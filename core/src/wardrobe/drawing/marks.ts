import type { Ink, Inks } from './inks';
import type { Light } from './lights';
import { oval, tidy } from './paths';
import { node, type SvgNode } from './svg';

/** What one drawing is painted with. */
export interface Paints {
  inks: Inks;
  small: boolean;
  /** The paint of the print or weave over the cloth, if it has one. */
  surface: string | null;
  light(name: Light): string;
  newId(): string;
}

/** One stroke of the illustrator's pen. On a phone each node is a view, so they are kept few. */
export type Mark = (paints: Paints) => SvgNode[];

export function group(...marks: Mark[]): Mark {
  return paints => marks.flatMap(mark => mark(paints));
}

function fine(mark: Mark): Mark {
  return paints => (paints.small ? [] : mark(paints));
}

function moved(nodes: SvgNode[], transform: string): SvgNode[] {
  if (nodes.length > 1) return [node('g', { transform }, nodes)];
  return nodes.map(({ tag, attributes, children }) => {
    const both = `${transform} ${attributes.transform ?? ''}`.trim();
    return node(tag, { ...attributes, transform: both }, children);
  });
}

export function placed(transform: string, ...marks: Mark[]): Mark {
  return paints => moved(group(...marks)(paints), transform);
}

/** The marks, over a copy of them that is placed elsewhere. */
export function twice(transform: string, ...marks: Mark[]): Mark {
  return paints => {
    const nodes = group(...marks)(paints);
    if (nodes.length < 3 && nodes.every(({ tag }) => tag !== 'g'))
      return [...moved(nodes, transform), ...nodes];
    const id = paints.newId();
    // iOS can reuse only what it has already drawn.
    return [
      node('g', { transform }, [node('g', { id }, nodes)]),
      node('use', { href: `#${id}` }),
    ];
  };
}

/** The marks, and their mirror image across the centre line. */
export function pair(...marks: Mark[]): Mark {
  return twice('scale(-1 1)', ...marks);
}

const EDGE = { strokeOpacity: 0.8, strokeWidth: 0.55, strokeLinejoin: 'round' };

/** Coats of dye, print and light. The last one carries the edge. */
function shaped(d: string, ink: Ink, light: Light): Mark {
  return paints => {
    const { inks, surface, small } = paints;
    const coats = [inks[ink]];
    if (ink === 'cloth' && surface) coats.push(surface);
    if (light === 'across' || !small) coats.push(paints.light(light));
    const last = node('path', {
      d,
      fill: coats.pop()!,
      stroke: inks.edge,
      ...EDGE,
    });
    return [...coats.map(fill => node('path', { d, fill })), last];
  };
}

/** A cut piece of cloth, rounded by light from side to side. */
export function panel(outline: string, ink: Ink = 'cloth'): Mark {
  return shaped(outline, ink, 'across');
}

/** A stiff part, lit from above. */
export function solid(outline: string, ink: Ink = 'cloth'): Mark {
  return shaped(outline, ink, 'down');
}

export function flat(d: string, ink: Ink, fillOpacity = 1): Mark {
  return ({ inks }) => [node('path', { d, fill: inks[ink], fillOpacity })];
}

/** A part in another material, such as a sole or a buckle. */
export function fitting(d: string, ink: Ink): Mark {
  return ({ inks }) => [
    node('path', {
      d,
      fill: inks[ink],
      stroke: inks.jet,
      strokeOpacity: 0.35,
      strokeWidth: 0.5,
    }),
  ];
}

/** A collar, flap or pocket, with the thin shadow that it casts. */
export function raised(outline: string, ink: Ink = 'cloth'): Mark {
  return group(
    fine(placed('translate(.3 1.5)', flat(outline, 'deep', 0.25))),
    solid(outline, ink),
  );
}

function stroked(d: string, ink: Ink, pen: SvgNode['attributes']): Mark {
  return ({ inks }) => [
    node('path', { d, fill: 'none', stroke: inks[ink], ...pen }),
  ];
}

export function line(path: string, ink: Ink, width: number, opacity = 1): Mark {
  return stroked(path, ink, {
    strokeWidth: width,
    strokeOpacity: opacity,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });
}

export function dashes(
  path: string,
  ink: Ink,
  width: number,
  rhythm: string,
  opacity = 1,
): Mark {
  return stroked(path, ink, {
    strokeWidth: width,
    strokeOpacity: opacity,
    strokeDasharray: rhythm,
  });
}

export function seam(path: string): Mark {
  return line(path, 'seam', 0.6, 0.85);
}

export function stitch(path: string, ink: Ink = 'thread'): Mark {
  return fine(dashes(path, ink, 0.5, '1.5 1', 0.85));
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
  const oblong = { cx: tidy(aside), rx: width, ry: length, transform };
  return fine(paints => [
    node('ellipse', { ...oblong, fill: paints.light(paint) }),
  ]);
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
  return fine(flat(crescents.join(''), 'deep', 0.22));
}
