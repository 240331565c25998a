import type { Ink } from '../inks';
import {
  buttons,
  creases,
  dashes,
  fitting,
  flat,
  fold,
  group,
  line,
  type Mark,
  pair,
  panel,
  placed,
  raised,
  ribbing,
  seam,
  shade,
  solid,
  stitch,
} from '../marks';
import { roundedBox, whole } from '../paths';
import type { Shape } from '../types';

/**
 * Both sleeves. Each is drawn hanging from the origin and then swung out from
 * the shoulder, so that its shading and print run along the arm.
 */
export function sleeves(
  shoulder: [x: number, y: number],
  swing: number,
  ...marks: Mark[]
): Mark {
  return pair(
    placed(`translate(${shoulder.join(' ')}) rotate(${-swing})`, ...marks),
  );
}

/** At its true flat width a top looks boxy beside other pieces. */
export function slimCut(...marks: Mark[]): Mark[] {
  return [placed('scale(.9 1)', ...marks)];
}

export const SHORT_SLEEVE = group(
  panel('M0 0Q6 11 5 43Q-10 46 -26 44L-31 24L-10 0Z'),
  fold([-19, 22, -10, 42], 3.5),
);

const ELBOW = group(
  fold([-10, 44, -2, 92], 3.4),
  creases(
    [-17, 60, -9, 62, -2, 69],
    [-17, 68, -11, 69, -6, 74],
    [6, 90, -2, 96, -11, 96],
  ),
);

export const SLIM_SLEEVE = group(
  panel('M0 0C9 7 11 28 10 56Q9 90 5 120Q-4 122 -13 120Q-18 80 -22 36L-10 2Z'),
  ELBOW,
  stitch('M5.4 116Q-4 118 -13.4 116'),
);

const FULL_SLEEVE = group(
  panel(
    'M0 0C10 7 12 28 12 56Q12 92 8 106Q7 110 4 111L-13 111Q-17 108 -18 98L-22 36L-10 2Z',
  ),
  ELBOW,
  creases([-9, 111, -11, 104, -11, 98], [0, 111, 1, 105, 3, 99]),
);

export const RIBBED_SLEEVE = group(
  panel('M4.5 109L3.5 123Q-4 124.5 -12 123L-13 109Z', 'trim'),
  ribbing('M-12 117H4', 12),
  FULL_SLEEVE,
);

export const CUFFED_SLEEVE = group(
  FULL_SLEEVE,
  solid(roundedBox(-14, 110, 19.5, 13, 1.5)),
  buttons(1, [116.5], 1.2, 'ivory'),
);

export const TAILORED_SLEEVE = group(
  panel('M0 0C8 3 10 24 11 56Q11 92 7 126Q-4 128 -16 125Q-18 80 -22 36L-10 2Z'),
  ELBOW,
  buttons(3.5, [110, 114.5, 119], 1.3, 'wood'),
);

export function label(y: number): Mark {
  return flat(roundedBox(-3.5, y, 7, 3.6, 0.6), 'ivory', 0.8);
}

export const CREW_NECK = group(
  flat(whole('M0 4Q11 4 18 0Q17 20 0 20'), 'inside'),
  solid(whole('M0 3.5Q10 3.5 16 -0.5L16 4Q9 7.5 0 7.5'), 'trim'),
  label(9),
  solid(whole('M0 18C9 18 15 11 15.5 -0.5L20.5 1C20 14 12 23 0 23'), 'trim'),
  ribbing('M-18 1C-17.5 12.5 -10.5 20.5 0 20.5S17.5 12.5 18 1', 4.4),
);

/** The folds of a body laid flat, from the armpits down to the hem. */
export function drape(side: number, hem: number): Mark {
  return group(
    fold([side - 5, 50, side - 20, hem - 34], 4.5),
    fold([9 - side, 54, 19 - side, hem - 44], 3.6),
    fold([-14, hem - 52, -22, hem - 2], 5),
    fold([13, hem - 40, 20, hem - 2], 4),
    creases(
      [side - 2, 53, side - 9, 57, side - 14, 67],
      [2 - side, 53, 7 - side, 58, 12 - side, 65],
    ),
  );
}

export const SHIRT_COLLAR = group(
  solid(whole('M0 -5Q9 -5 15 -6Q17 8 0 19'), 'trim'),
  flat(whole('M0 1Q8 1 14 -1Q12 10 0 18'), 'inside'),
  label(4),
  pair(
    raised('M15 -6Q20 -3 22 3Q23 16 17 29Q7 24 0 17Q13 8 15 -6Z'),
    stitch('M20.3 3Q21 15 16.2 26.6Q9 23 2.5 17.2'),
  ),
);

export function ribbedHem(side: number, top: number): Mark {
  return group(
    panel(
      whole(
        `M0 ${top - 2}L${side} ${top - 2}L${side - 1} ${top + 12}Q20 ${top + 14} 0 ${top + 14}`,
      ),
      'trim',
    ),
    ribbing(
      `M${1 - side} ${top + 6}Q0 ${top + 9.5} ${side - 1} ${top + 6}`,
      12,
    ),
  );
}

/** A sash knotted at the waist. */
export function sash(side: number, y: number): Mark {
  return placed(
    `translate(0 ${y})`,
    raised(whole(`M0 -3Q18 -3 ${side} -5L${side} 3Q18 5 0 5`), 'trim'),
    raised(
      'M11 2Q5 18 6 34L13 31Q12 16 14 2ZM14 2Q17 16 21 28L27 23Q20 12 16 1Z',
      'trim',
    ),
    raised(roundedBox(9, -4.5, 8.5, 9, 3), 'trim'),
  );
}

export function patchPocket(x: number, y: number, width: number): Mark {
  const half = width / 2;
  return placed(
    `translate(${x} ${y})`,
    shade([-half, width + 1, half, width + 1], 2.5),
    seam(whole(`M0 0L${half} 0L${half} ${width - 2}L0 ${width + 2}`)),
    stitch(`M${-half} 4H${half}`),
  );
}

/** The sleeves of that length, if any. `long` is the full one. */
export function armsOf(
  length: Shape['sleeves'],
  shoulder: [x: number, y: number],
  long: Mark,
): Mark {
  if (length === 'long') return sleeves(shoulder, 15, long);
  if (length === 'three-quarter')
    return sleeves(shoulder, 19, placed('scale(1 .74)', long));
  return length === 'short' ? sleeves(shoulder, 38, SHORT_SLEEVE) : group();
}

export function hasArms(length: Shape['sleeves']): boolean {
  return length !== 'sleeveless' && length !== 'strapless';
}

export const STAND_COLLAR = group(
  raised(whole('M0 -11Q10 -11 17 -13L21 4Q14 17 0 18'), 'trim'),
  flat(whole('M0 -14Q12 -14.5 17 -13Q10 -6 0 -5'), 'inside'),
);

export const HOOD = group(
  shade([-34, 24, 34, 24], 12),
  raised(whole('M0 -20C13 -20 25 -16 29 -5C33 8 20 23 0 27')),
  flat(whole('M0 -12C8 -12 16 -10 17 -2C17 8 8 16 0 22'), 'inside'),
  shade([-15, -4, 15, -4], 8),
  seam('M0 -20V6M0 22V27'),
);

export function zip(top: number, bottom: number): Mark {
  const track = `M0 ${top}V${bottom}`;
  return group(
    line(track, 'deep', 3, 0.7),
    dashes(track, 'steel', 1.8, '.8 .6'),
    fitting(roundedBox(-1.5, top + 2, 3, 8, 1.2), 'steel'),
  );
}

export function waistband(side: number, depth: number): Mark {
  return group(
    solid(whole(`M0 -1Q20 -1 ${side - 1} 0L${side - 1} 5L0 6`), 'inside'),
    raised(
      whole(
        `M0 3Q20 3 ${side - 1} 0L${side + 0.6} ${depth}Q20 ${depth + 3} 0 ${depth + 3}`,
      ),
    ),
  );
}

export const ELASTIC_WAIST = group(
  waistband(37, 8),
  ribbing('M-36 4Q0 10 36 4', 7.5),
);

/** A waistband with belt loops, a button and a fly. */
export function fastening(thread: Ink, button: Ink): Mark {
  return group(
    stitch('M8 11V36Q8 44 0 46', thread),
    waistband(37, 8),
    pair(solid('M16 2H19V13H16ZM32 0.5H34.6V11H32Z', 'trim')),
    buttons(1, [7], 2, button),
  );
}
