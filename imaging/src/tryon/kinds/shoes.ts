import type { KindTable } from './lookUp';
import type { ShoeUpper } from './shoeUppers';

interface ShoeCut {
  upper: ShoeUpper;
  /** For a kind that comes with a heel or without: its shape where the photo shows none. */
  flat?: ShoeUpper;
  /** The sole's thickness, in centimetres. */
  sole: number;
  /** From 0 for suede to 1 for polished leather. */
  gloss: number;
  /** Centimetres that a boot's shaft is lower than its length says, and stands off the leg. */
  lower: number;
  room: number;
}

const HEELED_BOOTS = { upper: 'heeled-boot', sole: 0.5, room: 0.6 } as const;
const SOFT_BOOTS = {
  sole: 1.3,
  gloss: 0,
  lower: 9,
  room: 1.7,
} as const;

export const SHOE_CUTS: KindTable<ShoeCut> = {
  usual: {
    upper: 'lace-up',
    sole: 0.6,
    gloss: 0.6,
    lower: 0,
    room: 0.6,
  },
  rows: {
    'dress-shoes': { gloss: 1 },
    loafers: { upper: 'slip-on' },
    'boat-shoes': { upper: 'slip-on', gloss: 0.3 },
    'ballet-flats': { upper: 'flat', sole: 0.3 },
    juttis: { upper: 'flat', sole: 0.3 },
    mules: { upper: 'mule' },
    clogs: { upper: 'mule', sole: 1.4 },
    slippers: { upper: 'mule', gloss: 0 },
    sneakers: {
      sole: 1.6,
      gloss: 0.2,
    },
    'running-shoes': { sole: 1.9 },
    'football-boots': { sole: 0.8 },
    'canvas-shoes': { sole: 1.4, gloss: 0 },
    boots: {
      upper: 'boot',
      sole: 1.1,
      room: 1,
    },
    'chelsea-boots': { room: 0.6, gloss: 0.8 },
    'heeled-boots': HEELED_BOOTS,
    'knee-high-boots': { ...HEELED_BOOTS, flat: 'boot' },
    'cowboy-boots': { room: 1.2 },
    'combat-boots': { sole: 1.4 },
    'work-boots': { sole: 1.4, gloss: 0.2 },
    'hiking-boots': { sole: 1.4, lower: 1, gloss: 0.2 },
    'snow-boots': SOFT_BOOTS,
    'sheepskin-boots': SOFT_BOOTS,
    'rain-boots': { ...SOFT_BOOTS, gloss: 1, lower: 5, room: 1.3 },
    sandals: { upper: 'straps', sole: 0.9, gloss: 0.3 },
    'sports-sandals': { sole: 1.6 },
    'flip-flops': { upper: 'thong' },
    slides: { upper: 'band', sole: 1.3 },
    espadrilles: { upper: 'slip-on', sole: 1.1, gloss: 0 },
    heels: { upper: 'pump', sole: 0.3, gloss: 0.9 },
    'heeled-sandals': { upper: 'heeled-straps', sole: 0.5 },
    wedges: { upper: 'wedge', sole: 1.1 },
  },
};
