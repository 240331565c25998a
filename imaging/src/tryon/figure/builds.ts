import type { FigureBuild } from '@almirah/core/schemas';

import { curve, type Profile } from '../../maths/profile';
import type { Bump } from '../paint/relief';

import { type Head, HEADS } from './heads';

/** Centimetres below the crown of the head. Both builds are the same height. */
export const LEVEL = {
  eyes: 11.5,
  neck: 26.5,
  shoulder: 32.2,
  armpit: 45,
  waist: 65,
  hip: 83,
  wrist: 88,
  crotch: 88,
  knee: 126,
  ankle: 167,
  floor: 178,
};

/** The right half of a body, in centimetres. Profiles run down it by level. */
export interface Build extends Head {
  neck: number;
  /** From the centre line to the tip of the shoulder. */
  shoulder: number;
  /** Half the chest of a top that fits, laid flat. It gives photos their scale. */
  flatChest: number;
  flatWaist: number;
  /** The level at which trousers sit. */
  waistband: number;
  /** How much longer its tops are cut. */
  extraLength: number;
  trunk: Profile;
  arm: { centre: Profile; radius: Profile };
  leg: { centre: Profile; radius: Profile };
  chest: Bump;
}

export const BUILDS: Record<FigureBuild, Build> = {
  feminine: {
    neck: 4.5,
    shoulder: 16.2,
    flatChest: 23.5,
    flatWaist: 18,
    waistband: 67,
    extraLength: 0,
    trunk: curve([
      [32, 14.5],
      [45, 14.1],
      [49, 14.1],
      [57, 12.4],
      [65, 11.5],
      [74, 14.4],
      [83, 16.9],
      [90, 17.2],
    ]),
    arm: {
      centre: curve([
        [36, 15.5],
        [46, 17.3],
        [64, 19.6],
        [74, 21.6],
        [88, 23],
      ]),
      radius: curve([
        [36, 4],
        [46, 3.8],
        [56, 3.4],
        [64, 3],
        [71, 3.2],
        [81, 2.4],
        [88, 2],
      ]),
    },
    leg: {
      centre: curve([
        [83, 8.5],
        [92, 9],
        [108, 8.4],
        [126, 6.8],
        [140, 6.7],
        [167, 5.2],
      ]),
      radius: curve([
        [83, 8.4],
        [92, 8.1],
        [108, 6.7],
        [121, 5],
        [129, 4.6],
        [140, 5.2],
        [154, 3.6],
        [164, 2.6],
        [169, 2.8],
      ]),
    },
    ...HEADS.feminine,
    chest: { centre: [6.8, 48], spread: [5, 5], height: 2.3 },
  },
  masculine: {
    neck: 5.6,
    shoulder: 18.9,
    flatChest: 26,
    flatWaist: 21,
    waistband: 72,
    extraLength: 3,
    trunk: curve([
      [32, 16.8],
      [45, 16.2],
      [50, 16],
      [58, 14.9],
      [66, 14.2],
      [74, 15],
      [83, 16.4],
      [90, 16.9],
    ]),
    arm: {
      centre: curve([
        [36, 17.9],
        [46, 20],
        [64, 22.2],
        [74, 23.5],
        [88, 24.2],
      ]),
      radius: curve([
        [36, 4.7],
        [46, 4.4],
        [56, 4.1],
        [64, 3.6],
        [71, 3.9],
        [81, 3],
        [88, 2.5],
      ]),
    },
    leg: {
      centre: curve([
        [83, 8.2],
        [92, 8.9],
        [108, 9.1],
        [126, 8.4],
        [140, 8.7],
        [167, 7.8],
      ]),
      radius: curve([
        [83, 8.2],
        [92, 8],
        [108, 7.1],
        [121, 5.6],
        [129, 5.1],
        [140, 5.9],
        [154, 4.1],
        [164, 3],
        [169, 3.2],
      ]),
    },
    ...HEADS.masculine,
    chest: { centre: [8, 45], spread: [6.5, 5], height: 1.3 },
  },
};
