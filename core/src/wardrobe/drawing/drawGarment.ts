import type { Traits } from '../../catalogue';
import type { Colour, Fabric } from '../../schemas';

import { designOf, type Outlined } from './designOf';
import { type Ink, type Inks, inksFor } from './inks';
import { group, type Paints } from './marks';
import { graphic, surfaceOf } from './surfaces';

export type Drawn = Outlined &
  Partial<Pick<Traits, 'colour' | 'shade' | 'pattern' | 'fabric'>>;

const UNDYED: Partial<Record<Fabric, Colour>> = {
  denim: 'blue',
  tweed: 'brown',
  straw: 'beige',
};

type Stop = [offset: number, ink: Ink, opacity: number];

const ACROSS: Stop[] = [
  [0, 'deep', 0.24],
  [0.16, 'deep', 0],
  [0.17, 'light', 0],
  [0.42, 'light', 0.16],
  [0.7, 'light', 0],
  [0.71, 'deep', 0],
  [1, 'deep', 0.28],
];
const DOWN: Stop[] = [
  [0, 'light', 0.24],
  [0.5, 'light', 0],
  [0.51, 'deep', 0],
  [1, 'deep', 0.18],
];
const SHADE: Stop[] = [
  [0, 'deep', 0.24],
  [0.5, 'deep', 0.11],
  [1, 'deep', 0],
];
const GLEAM: Stop[] = [
  [0, 'light', 0.28],
  [0.5, 'light', 0.13],
  [1, 'light', 0],
];

function stops(list: Stop[], inks: Inks): string {
  return list
    .map(
      ([offset, ink, opacity]) =>
        `<stop offset="${offset}" stop-color="${inks[ink]}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

/**
 * A garment laid flat, as SVG that phones and sharp both draw. Drawings that
 * share a page also share its ids, so each of those needs its own `scope`.
 */
export function drawGarment(garment: Drawn, scope = ''): string {
  const { type, kind, shade } = garment;
  const fabric = garment.fabric ?? kind?.garment?.fabric;
  const design = designOf(garment);
  const colour = garment.colour ?? (fabric && UNDYED[fabric]) ?? design.usual;
  const pattern = garment.pattern ?? 'solid';
  const inks = inksFor(colour, shade);
  const tile = surfaceOf(design, colour, pattern);
  const id = `${type ?? 'any'}-${colour}-${pattern}${scope.replace(/\W/g, '')}`;
  const paints: Paints = {
    inks,
    surface: tile && `url(#${id}-p)`,
    across: `url(#${id}-a)`,
    down: `url(#${id}-d)`,
    shade: `url(#${id}-s)`,
    gleam: `url(#${id}-g)`,
  };
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${design.frame.join(' ')}"><defs>`,
    `<linearGradient id="${id}-a" x1="0" y1="0" x2="1" y2="0">${stops(ACROSS, inks)}</linearGradient>`,
    `<linearGradient id="${id}-d" x1="0" y1="0" x2="0" y2="1">${stops(DOWN, inks)}</linearGradient>`,
    `<radialGradient id="${id}-s">${stops(SHADE, inks)}</radialGradient>`,
    `<radialGradient id="${id}-g">${stops(GLEAM, inks)}</radialGradient>`,
    tile
      ? `<pattern id="${id}-p" patternUnits="userSpaceOnUse" width="${tile.size[0]}" height="${tile.size[1]}">${tile.mark(paints)}</pattern>`
      : '',
    '</defs>',
    group(...design.marks)(paints),
    pattern === 'graphic' && design.chest ? graphic(design.chest)(paints) : '',
    '</svg>',
  ].join('');
}

/** The drawing's width over its height. */
export function drawingAspect(garment: Outlined): number {
  const [, , width, height] = designOf(garment).frame;
  return width / height;
}
