import type { Traits } from '../../catalogue';
import type { Colour, Fabric } from '../../schemas';

import { designOf, type Outlined } from './designOf';
import { inksFor } from './inks';
import { gradientOf, type Light } from './lights';
import { group, type Paints } from './marks';
import { graphic, surfaceOf } from './surfaces';
import { markup, node, type SvgNode } from './svg';

export type Drawn = Outlined &
  Partial<Pick<Traits, 'colour' | 'shade' | 'pattern' | 'fabric'>>;

const UNDYED: Partial<Record<Fabric, Colour>> = {
  denim: 'blue',
  tweed: 'brown',
  straw: 'beige',
};

interface Manner {
  /** Drawings that share a page also share its ids, so each needs its own. */
  scope?: string;
  /** Leaves out folds, stitches and slight shading, which a thumbnail is too small to show. */
  small?: boolean;
}

/** A garment laid flat, in only such SVG as phones and sharp both draw. */
export function garmentSvg(
  garment: Drawn,
  { scope = '', small = false }: Manner = {},
): SvgNode {
  const { type, kind, shade } = garment;
  const fabric = garment.fabric ?? kind?.garment?.fabric;
  const design = designOf(garment);
  const colour = garment.colour ?? (fabric && UNDYED[fabric]) ?? design.usual;
  const pattern = garment.pattern ?? 'solid';
  const inks = inksFor(colour, shade);
  const tile = surfaceOf(design, colour, pattern);
  const id = `${type ?? 'any'}-${colour}-${pattern}${scope.replace(/\W/g, '')}`;
  const lights = new Set<Light>();
  let parts = 0;
  const paints: Paints = {
    inks,
    small,
    surface: tile && `url(#${id}-surface)`,
    light(name) {
      lights.add(name);
      return `url(#${id}-${name})`;
    },
    newId: () => `${id}-${parts++}`,
  };
  const print =
    pattern === 'graphic' && design.chest ? [graphic(design.chest)] : [];
  const marks = group(...design.marks, ...print)(paints);

  const definitions = [...lights].map(name =>
    gradientOf(name, inks, `${id}-${name}`),
  );
  if (tile) {
    const [width, height] = tile.size;
    const repeat = { patternUnits: 'userSpaceOnUse', width, height };
    definitions.push(
      node('pattern', { id: `${id}-surface`, ...repeat }, tile.mark(paints)),
    );
  }
  return node('svg', { viewBox: design.frame.join(' ') }, [
    node('defs', {}, definitions),
    ...marks,
  ]);
}

/** The same, as the text of an SVG file. */
export function drawGarment(garment: Drawn, scope?: string): string {
  const svg = garmentSvg(garment, { scope });
  svg.attributes.xmlns = 'http://www.w3.org/2000/svg';
  return markup(svg);
}

/** The drawing's width over its height. */
export function drawingAspect(garment: Outlined): number {
  const [, , width, height] = designOf(garment).frame;
  return width / height;
}
