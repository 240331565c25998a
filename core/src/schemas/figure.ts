import { z } from 'zod';

import { colour } from './garment';

export const FIGURE_BUILDS = ['feminine', 'masculine'] as const;
export type FigureBuild = (typeof FIGURE_BUILDS)[number];

export const FIGURE_SIZES = ['xs', 's', 'm', 'l', 'xl', 'xxl'] as const;

export const FIGURE_SHAPES = [
  'balanced',
  'hourglass',
  'pear',
  'round',
  'athletic',
] as const;
export type FigureShape = (typeof FIGURE_SHAPES)[number];

/** From the palest to the deepest. */
export const FIGURE_TONES = [
  'porcelain',
  'ivory',
  'peach',
  'sand',
  'honey',
  'caramel',
  'bronze',
  'chestnut',
  'umber',
  'ebony',
] as const;
export type FigureTone = (typeof FIGURE_TONES)[number];

export const HAIR_STYLES = [
  'bob',
  'long',
  'wavy',
  'bun',
  'braids',
  'afro',
  'coils',
  'short',
  'shaved',
  'headscarf',
  'none',
] as const;
export type HairStyle = (typeof HAIR_STYLES)[number];

export const HAIR_COLOURS = [
  'black',
  'dark-brown',
  'brown',
  'auburn',
  'ginger',
  'blond',
  'grey',
  'white',
] as const;
export type HairColour = (typeof HAIR_COLOURS)[number];

/** The figure that clothes are tried on. */
export const figureSchema = z.object({
  build: z.enum(FIGURE_BUILDS),
  size: z.enum(FIGURE_SIZES),
  shape: z.enum(FIGURE_SHAPES),
  tone: z.enum(FIGURE_TONES),
  hair: z.enum(HAIR_STYLES),
  hairColour: z.enum(HAIR_COLOURS),
  /** Shows when `hair` is a headscarf. */
  scarfColour: colour,
  beard: z.boolean(),
});
export type Figure = z.infer<typeof figureSchema>;
