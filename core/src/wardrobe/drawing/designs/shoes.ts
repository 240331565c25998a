import type { Length } from '../../../schemas';
import type { Ink } from '../inks';
import {
  cord,
  dashes,
  fitting,
  flat,
  gleam,
  group,
  line,
  type Mark,
  raised,
  ribbing,
  seam,
  solid,
  stitch,
  twice,
} from '../marks';
import { roundedBox } from '../paths';
import type { Cutter, Design, Designs } from '../types';

/** A pair lying on its side. The two never touch, so try-on can lift one out. */
function laidOut(offset: [x: number, y: number], ...shoe: Mark[]): Mark[] {
  return [twice(`translate(${offset.join(' ')})`, ...shoe)];
}

const sneakers: Design = {
  frame: [1, -55, 124, 109],
  usual: 'white',
  marks: laidOut(
    [14, -56],
    solid('M9 9Q26 9 41 5L40 22H12Z', 'inside'),
    solid(
      'M4 41C1 29 3 17 6 9Q9 6 13 10C20 18 31 17 37 7Q41 0 47 3C58 15 75 24 92 27C103 29 109 34 108 43Z',
    ),
    solid('M4 41C1.5 31 2.4 23 4 17Q19 22 23 41Z', 'trim'),
    solid('M84 25.4Q76 32 77 42L108 43C109 34 103 29 92 27Z', 'trim'),
    flat('M6 9Q9 6 13 10L16 12.8L13 19L4 16Z', 'tan'),
    gleam([26, 27, 76, 33], 7),
    seam('M35 11Q52 28 79 32'),
    stitch('M33.6 13Q51 30 78 34.4M5 20Q17 25 20.6 40M86 27Q79 33 79.4 41'),
    line('M36 38L45 25M44 38L51 28.5', 'contrast', 2.6, 0.85),
    cord(
      'M44 14L50 7M51 19L56.5 12M58 22.6L63 16.4M65.5 25.6L70 20.4M73 27.6L76.6 23.4',
      'ivory',
      1.7,
    ),
    fitting(
      'M2.5 39Q56 43 109 40Q112 49 103 51Q56 54 7 52Q0 51 2.5 39Z',
      'ivory',
    ),
    line('M4 47Q56 50 108.5 46', 'pebble', 0.8),
    line('M6 51Q56 53 104 50', 'tan', 1.8),
  ),
};

const boots: Design = {
  frame: [1, -56, 163, 146],
  usual: 'brown',
  marks: laidOut(
    [58, -47],
    cord('M9 3Q4 -8 9 -7Q13 -6 13 3', 'tan', 2),
    fitting('M4 76H30L29 89H6Z', 'wood'),
    solid(
      'M6 0Q25 4 45 1C44 18 45 34 52 44C62 56 78 60 91 63C101 65 105 72 103 80Q70 85 52 81Q38 77 3 77C-1 62 7 50 8 36Q8 16 6 0Z',
    ),
    fitting('M17 2Q26 3 35 2.4L34 34Q33 45 26 45Q19 45 18.6 34Z', 'inside'),
    ribbing('M19.6 21H34', 35),
    stitch(
      'M14.6 2L16.2 35Q17 47.5 26 47.5Q35.6 47.5 36.4 35L37.4 2.4M4 56Q22 58 27 76',
    ),
    seam('M26 47.5Q30 64 38 77M50 48Q48 53 49 57M56 52Q54 56 55 60'),
    gleam([60, 61, 100, 71], 5),
    gleam([41, 8, 44, 56], 3.4),
    fitting(
      'M2 75Q36 75 52 79Q72 83 105 78V83Q76 91 52 86Q38 81 2 81Z',
      'wood',
    ),
    dashes('M4 77.4Q36 77.4 52 81.4Q72 85.4 104 80', 'tan', 0.6, '1.4 1.2'),
  ),
};

const sandals: Design = {
  frame: [1, -49, 120, 100],
  usual: 'brown',
  marks: laidOut(
    [12, -52],
    solid('M66 36Q70 22 79 23L86 36ZM8 8Q24 1 40 7L39 12Q24 7 9 13Z', 'inside'),
    fitting('M2 39H108Q110 47 100 48Q60 50 30 47L29 50H5Q1 48 2 39Z', 'wood'),
    fitting(
      'M2 39C2 32 30 33 52 34C76 32 106 33 108 39C108 45 76 46 52 44C30 43 2 46 2 39Z',
      'tan',
    ),
    dashes(
      'M6 39C8 35 30 35.5 52 36.4C76 34.6 102 35 104 39',
      'ivory',
      0.5,
      '1.5 1',
    ),
    solid('M15 43L19 14H25L22 43ZM47 44L30 15L35 13L55 44.4Z'),
    raised('M7 8Q23 15 40 7L41 13.5Q23 22 7 14.5Z'),
    solid(
      'M62 45Q63 27 72 21Q77 21 80 23.5Q72 31 72 45.4ZM80 45Q80 32 86 27Q91 27.5 93 30Q88 35 89 44.4Z',
    ),
    line(roundedBox(24, 10.5, 7, 8, 1.5), 'brass', 1.3),
  ),
};

const heels: Design = {
  frame: [0, -40, 153, 115],
  usual: 'red',
  marks: laidOut(
    [50, -39],
    solid('M3 24Q12 26 22 33C15 38 13 54 13 72H9C9 54 7 38 3 24Z', 'trim'),
    flat('M8.8 71H13.2V74H8.8Z', 'jet'),
    fitting('M9 1C26 10 46 34 74 52L60 60L10 20Z', 'tan'),
    line('M21 34C36 44 42 66 58 71.5Q80 74 101 70.6', 'wood', 1.8),
    solid(
      'M9 0C20 16 36 34 50 48Q60 56 74 51C84 58 96 62 102 68Q102 70 98 70.4Q76 73 58 70.6C43 66 37 44 21 33.6Q10 29 3 26C-1 17 3 7 9 0Z',
    ),
    gleam([62, 61, 96, 66], 3.6),
    gleam([7, 8, 26, 32], 4),
    line('M76 56Q85 61 92 64', 'light', 1, 0.6),
  ),
};

/** A welted leather shoe, with whatever fastens it. */
function leatherShoes(...fastening: Mark[]): Design {
  return {
    frame: [0, -45, 125, 90],
    usual: 'brown',
    marks: laidOut(
      [13, -47],
      fitting('M7 8Q28 9 50 5L46 22H10Z', 'tan'),
      fitting('M3 34H30L29 44H4Z', 'wood'),
      solid(
        'M3 35C0 25 2 14 6 7C18 15 34 16 43 9Q48 2 54 4C66 13 80 18 95 21C106 23 111 30 109 36Q76 42 54 38Q34 34 3 35Z',
      ),
      stitch('M5.4 10.6C18 18 34 19 44 12.6M3 21Q17 22 21 34'),
      ...fastening,
      gleam([62, 29, 106, 31], 4),
      gleam([8, 24, 44, 27], 5),
      fitting(
        'M2 33.5Q34 33 54 36.6Q78 40.5 111 34.6V39Q80 46.5 54 42Q34 38 2 38Z',
        'wood',
      ),
      dashes('M4 35.6Q34 35 54 38.8Q78 43 110 36.6', 'tan', 0.6, '1.4 1.2'),
    ),
  };
}

const shoes = leatherShoes(
  seam('M56 13Q76 26 103 25'),
  stitch('M56 15.4Q76 28.4 105 27'),
  raised('M44 22Q49 12 58 7L67 12.4Q57 17 53 26Z', 'trim'),
  line('M55 15.4L60.6 11.4', 'brass', 1.8),
);

export const SHOES = { sneakers, boots, sandals, heels, shoes };

const LACING = group(
  seam('M74 16Q56 22 46 36M92 20.6Q85 28 87 38'),
  cord('M51 11L55 6M56 14L60 9M61 17L65 12M66 19L69.6 14.6', 'thread', 1.1),
);

/** Flat shoes, on a sole seen a little from above. */
function flatShoes(
  usual: Design['usual'],
  sole: Ink,
  ...upper: Mark[]
): Design {
  return {
    frame: [1, -26, 121, 76],
    usual,
    marks: laidOut(
      [12, -40],
      fitting('M2 39H108Q110 47 100 48Q50 50 7 48Q1 47 2 39Z', 'inside'),
      fitting(
        'M2 39C2 32 30 33 52 34C76 32 106 33 108 39C108 45 76 46 52 44C30 43 2 46 2 39Z',
        sole,
      ),
      ...upper,
    ),
  };
}

const SHAFTS: Partial<Record<Length, number>> = {
  calf: -26,
  knee: -70,
  thigh: -100,
};

function plainBoots(...fastening: Mark[]): Cutter {
  return ({ length }) => {
    const top = SHAFTS[length!] ?? 0;
    return {
      frame: [1, top - 49, 163, 139 - top],
      usual: 'brown',
      marks: laidOut(
        [58, -47],
        fitting('M4 76H30L29 89H6Z', 'wood'),
        solid(
          `M4 ${top}Q25 ${top + 4} 47 ${top}C44 18 45 34 52 44C62 56 78 60 91 63C101 65 105 72 103 80Q70 85 52 81Q38 77 3 77C-1 62 7 50 8 36Z`,
        ),
        stitch(`M5 ${top + 6}Q25 ${top + 10} 46 ${top + 6}M4 56Q22 58 27 76`),
        gleam([60, 61, 100, 71], 5),
        gleam([28, top + 8, 30, 56], 7),
        ...fastening,
        fitting(
          'M2 75Q36 75 52 79Q72 83 105 78V83Q76 91 52 86Q38 81 2 81Z',
          'wood',
        ),
      ),
    };
  };
}

const lacedBoots = plainBoots(
  seam('M33 4Q32 50 62 66'),
  cord(
    'M37 10H45M37 19H45M38 29L46 27M41 39L49 36M46 48L53 44M53 55L59 50M61 60L66 55',
    'tan',
    1.4,
  ),
);

export const FINER_SHOES = {
  'dress-shoes': leatherShoes(LACING),
  brogues: leatherShoes(
    LACING,
    dashes(
      'M77 17.6Q60 24 50 36M95 22Q88 29 90 38M3 24Q15 25 18 34',
      'deep',
      1.2,
      '1.2 1.6',
      0.7,
    ),
  ),
  slippers: flatShoes(
    'beige',
    'ivory',
    solid('M50 44Q50 24 62 18C84 20 108 26 108 40Q90 47 50 44Z'),
    cord('M50 41Q50 26 61 20', 'ivory', 8),
  ),
  'ballet-flats': flatShoes(
    'black',
    'tan',
    fitting('M5 24Q40 28 76 29L60 42H8Z', 'tan'),
    solid(
      'M2 42Q0 30 5 23C24 38 58 41 76 28C94 30 108 33 108 41Q100 47 56 47Q10 47 2 42Z',
    ),
    cord('M78 30q-8 -7 -8 0zq8 -7 8 0z', 'trim', 1),
  ),
  mules: flatShoes(
    'brown',
    'tan',
    solid('M48 44Q50 26 60 20C82 26 104 28 108 40Q90 47 48 44Z'),
  ),
  'flip-flops': flatShoes(
    'blue',
    'cloth',
    cord('M46 43Q58 14 88 36Q70 18 54 34', 'trim', 3.4),
  ),
  slides: flatShoes(
    'black',
    'cloth',
    raised('M52 44Q52 24 62 18Q80 20 92 28Q86 34 88 45Z'),
  ),
  'knee-high-boots': plainBoots(),
  'rain-boots': plainBoots(),
  'cowboy-boots': plainBoots(),
  'sheepskin-boots': plainBoots(),
  'snow-boots': lacedBoots,
  'combat-boots': lacedBoots,
  'work-boots': lacedBoots,
  'hiking-boots': lacedBoots,
} satisfies Designs;
