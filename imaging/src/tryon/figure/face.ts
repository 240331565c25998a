import type { Figure, FigureBuild } from '@almirah/core/schemas';

import type { Outline } from '../../maths/points';
import {
  gleam,
  inked,
  oval,
  pair,
  path,
  shade,
  strokes,
  whole,
} from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

export type HeadMaterial = 'skin' | 'hair' | 'brows' | 'lashes' | 'lips';

interface Face {
  outlines: Outline[];
  brows: Outline[];
  lashes: Outline[];
  /** How strongly the lips and the cheeks are coloured. */
  lips: number;
  blush: number;
}

/** Centimetres from the crown, on a head that is 7.4 to each side. */
const FACES: Record<FigureBuild, Face> = {
  feminine: {
    outlines: whole(
      'M0 0 C5 0 7.4 3.6 7.4 9.4 C7.4 13 7 15.8 5.7 18.2 C4.4 20.4 2.2 22.2 0 22.2',
    ),
    brows: pair('M1.4 9.9 C2.6 9.3 4.4 9 5.7 10.1 C4.6 8.4 2.6 8.7 1.4 9.4'),
    lashes: pair(
      'M1.7 11.8 C2.6 12.7 4.2 12.7 5.4 11.4 C4.8 13.2 2.5 13.3 1.7 11.8',
    ),
    lips: 0.85,
    blush: 0.2,
  },
  masculine: {
    outlines: whole(
      'M0 0 C5 0 7.4 3.4 7.4 9.4 C7.4 13 7.2 16.2 6.2 18.6 C4.8 20.8 2.8 22.7 0 22.7',
    ),
    brows: pair('M1.3 10.2 C2.8 9.8 4.4 9.6 5.8 10.3 C5 8.7 2.8 8.9 1.3 9.4'),
    lashes: pair(
      'M1.7 11.9 C2.6 12.6 4.1 12.6 5 11.8 C4.3 13.1 2.4 13.1 1.7 11.9',
    ),
    lips: 0.4,
    blush: 0.08,
  },
};

const EARS = pair(
  'M6.8 11.4 C7.6 10 8.7 10.6 8.5 12.4 C8.3 14.2 7.6 15.8 6.6 15.6',
);
const LIPS = whole(
  'M0 17.6 C0.6 17.1 1.3 17.6 2.3 17.75 C1.7 18.8 0.9 19.3 0 19.3',
);
const SMILE = strokes(path('M-2.5 17.6 C-1.2 18.35 1.2 18.35 2.5 17.6'), 0.22);
const MODELLING = [
  shade([oval([-3.3, 11.4], 1.9, 0.9), oval([3.3, 11.4], 1.9, 0.9)], 0.12, 1.2),
  shade(strokes(path('M0.9 10.6 C0.7 12.6 1.1 14 1.5 15.6'), 0.6), 0.13, 1),
  shade(strokes(path('M-1.4 15.3 C-0.7 16.2 0.7 16.2 1.4 15.3'), 0.36), 0.32),
  gleam([oval([-0.1, 14.4], 0.5, 1), oval([-1.4, 6.6], 3, 1.4)], 0.1, 1.6),
];
const CHEEKS = [oval([-4.4, 15.2], 1.7, 1.2), oval([4.4, 15.2], 1.7, 1.2)];

const BEARD: Part<HeadMaterial> = {
  of: 'hair',
  outlines: whole(
    `M0 16.6 C1.6 16.1 2.8 16.6 3.6 17 C5.6 16.4 6.7 14 6.9 10.6 L7.5 10.6
     C7.7 14 7.6 17 6.6 19.4 C5.2 22 3 23.8 0 23.8`,
  ),
  holes: whole('M0 17.5 C1.4 17.2 2.7 17.3 2.8 18 C2.6 19.4 1.4 20 0 19.7'),
  shadow: 0.12,
};

/** The eyes are lowered, so that the face is anyone's and the clothes are looked at first. */
export function faceOf({ build, beard }: Figure): Part<HeadMaterial>[] {
  const face = FACES[build];
  return [
    { of: 'skin', outlines: EARS, shadow: 0, roundness: 0.7 },
    {
      of: 'skin',
      outlines: face.outlines,
      roundness: 0.42,
      marks: [
        ...MODELLING,
        inked(CHEEKS, 'lips', face.blush, 2.6),
        inked(face.brows, 'brows', 0.85),
        inked(face.lashes, 'lashes', 0.9),
        inked(LIPS, 'lips', face.lips),
        shade(SMILE, 0.45),
        gleam([oval([-0.2, 18.7], 0.8, 0.2)], 0.2, 0.5),
      ],
    },
    ...(beard ? [BEARD] : []),
  ];
}
