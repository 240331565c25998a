import type { Last } from './lasts';
import type { KindTable } from './lookUp';
import type { ShoeUpper } from './shoeUppers';

interface ShoeCut {
  upper: ShoeUpper;
  /** The forms that its photo may have. */
  lasts: Last[];
  /** For a kind that comes with a heel or without: its shape where the photo shows none. */
  flat?: ShoeUpper;
  /** The sole's thickness in centimetres, where the photo does not show it. */
  sole: number;
  /** From 0 for suede to 1 for polished leather. */
  gloss: number;
  /** Centimetres that a boot's shaft is lower than its length says, and stands off the leg. */
  lower: number;
  room: number;
}

const lasts = (top: Last[0], ...sizes: [number, number, number][]): Last[] =>
  sizes.map(size => [top, ...size]);
const LOW = lasts('closed', [0, 7, 0.9], [0, 10, 1.25]);
const BOOTS = lasts('closed', [0, 15, 1], [0, 17, 1.25], [0, 26, 1.1]);
const BACKLESS = lasts('backless', [0, 0, 0.95], [0, 0, 1.2]);
const SHALLOW = lasts('shallow', [0, 0, 0.85], [0, 0, 1.2]);
const HEELS = lasts('court', [5, 0, 1], [10, 0, 1]);
const ON_HEELS = lasts('closed', [7, 11, 1], [7, 18, 1]);
const TALL = lasts('closed', [0, 40, 1], [7, 40, 1]);

const HEELED_BOOTS = { upper: 'heeled-boot', sole: 0.7, room: 0.8 } as const;
const SOFT = { upper: 'soft-boot', sole: 1.6, lower: 9, room: 1.7 } as const;

export const SHOE_CUTS: KindTable<ShoeCut> = {
  usual: {
    upper: 'lace-up',
    lasts: LOW,
    sole: 0.6,
    gloss: 0.6,
    lower: 0,
    room: 0.6,
  },
  rows: {
    'dress-shoes': { upper: 'derby', sole: 0.9, gloss: 1 },
    loafers: { upper: 'slip-on' },
    'boat-shoes': { upper: 'slip-on', gloss: 0.3 },
    'ballet-flats': { upper: 'flat', lasts: SHALLOW, sole: 0.3 },
    'mary-janes': { upper: 'mary-jane' },
    juttis: { upper: 'flat', lasts: SHALLOW, sole: 0.3 },
    mules: { upper: 'mule', lasts: BACKLESS },
    clogs: { upper: 'mule', lasts: BACKLESS, sole: 1.4 },
    slippers: { upper: 'mule', lasts: BACKLESS, gloss: 0 },
    sneakers: { sole: 1.8, gloss: 0.2 },
    'slip-on-sneakers': { upper: 'slip-on' },
    'velcro-sneakers': { upper: 'velcro' },
    'running-shoes': { sole: 2.2 },
    'high-tops': { upper: 'high-top', lasts: BOOTS },
    'football-boots': { sole: 0.8 },
    'canvas-shoes': { sole: 1.4, gloss: 0 },
    boots: { upper: 'boot', lasts: BOOTS, sole: 1.1, room: 1 },
    'chelsea-boots': { room: 0.8, gloss: 0.8 },
    'heeled-boots': { ...HEELED_BOOTS, lasts: ON_HEELS },
    'knee-high-boots': { ...HEELED_BOOTS, flat: 'boot', lasts: TALL },
    'cowboy-boots': { room: 1.2 },
    'combat-boots': { sole: 1.4 },
    'work-boots': { sole: 1.4, gloss: 0.2 },
    'hiking-boots': { sole: 1.4, gloss: 0.2 },
    'snow-boots': { ...SOFT, gloss: 0 },
    'sheepskin-boots': { ...SOFT, gloss: 0 },
    'rain-boots': { ...SOFT, gloss: 1, lower: 5, room: 1.3 },
    sandals: { upper: 'straps', lasts: BACKLESS, sole: 0.9, gloss: 0.3 },
    'sports-sandals': { upper: 'cage', sole: 1.6 },
    'flip-flops': { upper: 'thong' },
    slides: { upper: 'band', sole: 1.3 },
    espadrilles: { upper: 'slip-on', lasts: LOW, sole: 1.1, gloss: 0 },
    heels: { upper: 'pump', lasts: HEELS, sole: 0.3, gloss: 0.9 },
    'heeled-sandals': { upper: 'heeled-straps', sole: 0.5 },
    wedges: { upper: 'wedge', sole: 1.6 },
  },
};
