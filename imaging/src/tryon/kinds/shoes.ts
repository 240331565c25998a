import type { KindTable } from './lookUp';
import type { ShoeUpper } from './shoeUppers';

export interface ShoeCut {
  upper: ShoeUpper;
  /** The sole's thickness, in centimetres. */
  sole: number;
  /** Whether the sole is often another colour, which the photo's lower edge shows. */
  rubber: boolean;
  /** From 0 for suede to 1 for polished leather. */
  gloss: number;
  /** Centimetres that a boot's shaft is lower than its length says, and stands off the leg. */
  lower: number;
  room: number;
  details: readonly (
    'laces' | 'toe-cap' | 'flash' | 'gusset' | 'cuff' | 'piping'
  )[];
}

const LACED_BOOTS = { sole: 1.4, details: ['laces', 'cuff'] } as const;
const SOFT_BOOTS = {
  sole: 1.3,
  gloss: 0,
  lower: 7,
  room: 1.7,
} as const;

export const SHOE_CUTS: KindTable<ShoeCut> = {
  usual: {
    upper: 'slip-on',
    sole: 0.6,
    rubber: false,
    gloss: 0.6,
    lower: 0,
    room: 0.6,
    details: [],
  },
  rows: {
    'dress-shoes': { upper: 'lace-up', gloss: 1, details: ['laces'] },
    loafers: { upper: 'loafer' },
    'boat-shoes': { upper: 'loafer', rubber: true, gloss: 0.3 },
    'ballet-flats': { upper: 'flat', sole: 0.3 },
    juttis: { upper: 'flat', sole: 0.3 },
    mules: { upper: 'mule' },
    clogs: { upper: 'mule', sole: 1.4, rubber: true },
    slippers: { upper: 'mule', gloss: 0 },
    sneakers: {
      upper: 'lace-up',
      sole: 1.6,
      rubber: true,
      gloss: 0.2,
      details: ['laces', 'flash'],
    },
    'running-shoes': { sole: 1.9 },
    'football-boots': { sole: 0.8 },
    'canvas-shoes': { sole: 1.4, gloss: 0 },
    'high-tops': { lower: 4, details: ['laces', 'toe-cap'] },
    boots: {
      upper: 'boot',
      sole: 1.1,
      rubber: true,
      room: 1,
      details: ['cuff'],
    },
    'chelsea-boots': { room: 0.6, gloss: 0.8, details: ['gusset'] },
    'heeled-boots': {
      upper: 'heeled-boot',
      sole: 0.35,
      rubber: false,
      room: 0.5,
    },
    'cowboy-boots': { room: 1.2 },
    'combat-boots': LACED_BOOTS,
    'work-boots': { ...LACED_BOOTS, gloss: 0.2 },
    'hiking-boots': { ...LACED_BOOTS, lower: 3, gloss: 0.2 },
    'snow-boots': SOFT_BOOTS,
    'sheepskin-boots': SOFT_BOOTS,
    'rain-boots': { ...SOFT_BOOTS, gloss: 1, room: 1.3 },
    sandals: { upper: 'straps', sole: 0.9, gloss: 0.3, details: ['piping'] },
    'sports-sandals': { sole: 1.6 },
    'flip-flops': { upper: 'thong' },
    slides: { upper: 'band', sole: 1.3 },
    espadrilles: { upper: 'slip-on', sole: 1.1, rubber: true, gloss: 0 },
    heels: { upper: 'pump', sole: 0.3, gloss: 0.9 },
    'heeled-sandals': { upper: 'heeled-straps', sole: 0.5 },
    wedges: { upper: 'wedge', sole: 1.1, rubber: true },
  },
};
