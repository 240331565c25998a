import {
  buttons,
  cord,
  creases,
  flat,
  line,
  type Mark,
  pair,
  panel,
  raised,
  ribbing,
  seam,
  solid,
  stitch,
} from '../marks';
import { roundedBox, whole } from '../paths';
import type { Design, Designs } from '../types';

import {
  CREW_NECK,
  drape,
  HOOD,
  label,
  RIBBED_SLEEVE,
  ribbedHem,
  sleeves,
  slimCut,
  STAND_COLLAR,
  zip,
} from './parts';

const KNIT_BODY = [
  sleeves([49, 12], 15, RIBBED_SLEEVE),
  ribbedHem(44, 123),
  panel(
    whole(
      'M0 5Q11 5 18 0Q35 4 49 12Q45 34 49 54C48 78 50 100 48 115Q47 121 44 123Q22 126 0 126',
    ),
  ),
  drape(48, 124),
  pair(creases([38, 123, 41, 117, 41, 108], [27, 125, 28, 119, 27, 113])),
];

const sweater: Design = {
  frame: [-77, -2, 154, 140],
  usual: 'cream',
  weave: 'cable',
  chest: 62,
  marks: slimCut(...KNIT_BODY, CREW_NECK),
};

const hoodie: Design = {
  frame: [-77, -21, 154, 159],
  usual: 'grey',
  chest: 63,
  marks: slimCut(
    ...KNIT_BODY,
    raised(whole('M0 88L21 88Q24 102 33 107L31 120Q16 122 0 122')),
    pair(stitch('M18.4 89Q21 103 32 109.6')),
    HOOD,
    pair(
      stitch('M0 -15.5C10 -15.5 20 -12 21 -2C21 9 12 19 3 24.5'),
      buttons(8, [21], 1.4, 'steel'),
    ),
    cord('M-8 21Q-11 32 -9 46M8 21Q11 30 10 42', 'ivory', 1.3),
    line('M-9 46L-8.6 49.5M10 42V45.5', 'steel', 1.6),
  ),
};

const cardigan: Design = {
  frame: [-77, -2, 154, 140],
  usual: 'beige',
  weave: 'rib',
  marks: slimCut(
    ...KNIT_BODY,
    flat(whole('M0 4Q11 4 17 0Q14 32 0 58'), 'inside'),
    solid(whole('M0 2.5Q10 2.5 15 -1L15 5Q9 8 0 8'), 'trim'),
    label(11),
    pair(
      raised(roundedBox(16, 90, 23, 24, 2)),
      ribbing('M16.5 93H39', 5),
      seam('M16 96H39'),
    ),
    raised(whole('M0 52Q11 30 14 -1L21 1Q17 34 4 59L4 136L0 136'), 'trim'),
    buttons(0, [63, 80, 97, 114, 130], 2.4, 'wood'),
  ),
};

export const KNITS = { sweater, hoodie, cardigan };

function highNecked(usual: Design['usual'], ...marks: Mark[]): Design {
  return {
    frame: [-77, -15, 154, 153],
    usual,
    marks: slimCut(...KNIT_BODY, STAND_COLLAR, ...marks),
  };
}

const zipped = highNecked(
  'navy',
  zip(-5, 136),
  pair(line('M30 84L36 108', 'seam', 1.8)),
);

export const FINER_KNITS = {
  sweater: { ...sweater, weave: 'rib' },
  'chunky-sweater': sweater,
  'sweater-vest': {
    ...sweater,
    frame: [-46, -2, 92, 140],
    marks: slimCut(...KNIT_BODY.slice(1), CREW_NECK),
  },
  sweatshirt: {
    ...sweater,
    usual: 'grey',
    weave: undefined,
    marks: [...sweater.marks, pair(stitch('M17 10Q30 26 43 54M6 22L0 32'))],
  },
  turtleneck: {
    ...highNecked(
      'black',
      ribbing('M-18 -2Q0 12 18 -2', 17),
      seam('M-19.6 1Q0 22 19.6 1'),
    ),
    weave: 'rib',
  },
  'quarter-zip': highNecked('navy', zip(-5, 46)),
  'fleece-jacket': zipped,
  'track-jacket': zipped,
  tracksuit: zipped,
  'bomber-jacket': {
    frame: sweater.frame,
    usual: 'olive',
    marks: [
      ...sweater.marks,
      zip(18, 136),
      pair(line('M27 84L33 108', 'seam', 2.4)),
    ],
  },
} satisfies Designs;
