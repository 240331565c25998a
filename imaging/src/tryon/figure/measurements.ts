import type { FigureBuild, FigureShape } from '@almirah/core/schemas';

import type { Range } from '../../maths/numbers';

/** Centimetres below the crown of the head. Every figure is the same height. */
export const LEVEL = {
  eyes: 12.4,
  neck: 26.5,
  shoulder: 32.6,
  armpit: 45,
  bust: 50,
  ribs: 57,
  elbow: 63,
  waist: 65,
  forearm: 70,
  belly: 74,
  hip: 83,
  wrist: 87,
  crotch: 88,
  seat: 92,
  thigh: 108,
  knee: 126,
  calf: 140,
  shin: 154,
  ankle: 167,
  floor: 178,
};

/**
 * Centimetres, in the smallest size and the largest. Widths are halved: from
 * the centre line of the body, or of the limb.
 */
const FEMININE = {
  face: [7.3, 8.2],
  neck: [4.1, 5.5],
  shoulder: [13.5, 17.6],
  chest: [12.8, 15.8],
  bust: [13.1, 18.2],
  ribs: [11.6, 16.6],
  waist: [10.7, 15.8],
  belly: [13.5, 21.6],
  hip: [15.9, 23.8],
  seat: [16.2, 24],
  thigh: [6.4, 9.9],
  knee: [4.4, 6.6],
  calf: [4.9, 7],
  ankle: [2.5, 3.3],
  /** Between the centre line and the inside of the knee, and of the ankle. */
  kneeGap: [1.7, 1],
  ankleGap: [2.6, 3.6],
  upperArm: [3.3, 4.8],
  elbow: [2.7, 4.1],
  wrist: [1.9, 2.5],
  /** How far the bust stands out. */
  fullness: [2, 3.6],
} satisfies Record<string, Range>;

export type Measure = keyof typeof FEMININE;

interface Frame {
  sizes: Record<Measure, Range>;
  /** The level at which trousers sit. */
  waistband: number;
  /** How much longer its tops are cut, in centimetres. */
  extraLength: number;
}

export const FRAMES: Record<FigureBuild, Frame> = {
  feminine: { sizes: FEMININE, waistband: 66, extraLength: 0 },
  masculine: {
    waistband: 72,
    extraLength: 4,
    sizes: {
      face: [7.5, 8.4],
      neck: [5.1, 6.6],
      shoulder: [16.1, 19.8],
      chest: [15, 17.8],
      bust: [14.9, 18.8],
      ribs: [14, 19.8],
      waist: [13.3, 21.2],
      belly: [14, 22.4],
      hip: [15.4, 22],
      seat: [15.8, 21.8],
      thigh: [6.7, 9.5],
      knee: [4.9, 6.8],
      calf: [5.5, 7.4],
      ankle: [2.9, 3.6],
      kneeGap: [3, 2.6],
      ankleGap: [4.6, 5.4],
      upperArm: [3.9, 5.2],
      elbow: [3.3, 4.5],
      wrist: [2.3, 2.9],
      fullness: [1.1, 1.7],
    },
  },
};

/** What each shape multiplies its size's measurements by. */
export const SHAPES: Record<FigureShape, Partial<Record<Measure, number>>> = {
  balanced: {},
  hourglass: { bust: 1.04, waist: 0.9, hip: 1.06, seat: 1.06, fullness: 1.25 },
  pear: {
    shoulder: 0.96,
    chest: 0.95,
    bust: 0.95,
    ribs: 0.96,
    belly: 1.07,
    hip: 1.12,
    seat: 1.13,
    thigh: 1.12,
  },
  round: { bust: 1.04, ribs: 1.14, waist: 1.2, belly: 1.08, thigh: 0.96 },
  athletic: {
    shoulder: 1.08,
    chest: 1.09,
    bust: 1.06,
    ribs: 1.05,
    hip: 0.96,
    seat: 0.97,
    upperArm: 1.08,
  },
};
