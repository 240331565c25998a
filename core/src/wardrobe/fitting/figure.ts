import type { Figure, FigureTone, HairColour } from '../../schemas';

export const TONE_SWATCHES: Record<FigureTone, string> = {
  porcelain: '#f3d3bf',
  ivory: '#ebc8a9',
  peach: '#e7b898',
  sand: '#ddb08b',
  honey: '#cf9c73',
  caramel: '#bd895e',
  bronze: '#a9744d',
  chestnut: '#8a5a3c',
  umber: '#6b4430',
  ebony: '#4d3126',
};

export const HAIR_SWATCHES: Record<HairColour, string> = {
  black: '#221d20',
  'dark-brown': '#3f2a21',
  brown: '#6e4a31',
  auburn: '#7d3823',
  ginger: '#bb6630',
  blond: '#d3ad69',
  grey: '#8f8e92',
  white: '#dedcd9',
};

/** A whole figure, from as much as was chosen. */
export function figureOf(chosen: Partial<Figure>): Figure {
  const {
    build = 'feminine',
    size = 's',
    shape = 'balanced',
    tone = 'sand',
    hair = build === 'masculine' ? 'short' : 'bob',
    hairColour = 'dark-brown',
    scarfColour = 'beige',
    beard = false,
  } = chosen;
  return { build, size, shape, tone, hair, hairColour, scarfColour, beard };
}
