import {
  buttons,
  cord,
  creases,
  dashes,
  fitting,
  flat,
  fold,
  gleam,
  line,
  pair,
  panel,
  raised,
  shade,
  solid,
  stitch,
} from '../marks';
import { oval, roundedBox, whole } from '../paths';
import type { Design } from '../types';

const bag: Design = {
  frame: [-52, -33, 104, 107],
  usual: 'brown',
  marks: [
    cord('M-19 2C-21 -40 25 -40 23 2', 'inside', 3.4),
    panel(whole('M0 0L38 0Q43 0 44 6L51 62Q52 73 41 73L0 73')),
    pair(stitch('M43 22L48 62Q49 70 40 70H0'), shade([40, 20, 44, 70], 4)),
    raised(
      whole('M0 -0.5L38 -0.5Q43.5 -0.5 44.4 6L46 24Q45 38 28 41Q14 43 0 43'),
    ),
    pair(stitch('M41.4 4L43 24Q42 35.5 27 38.2Q14 40 0 40')),
    gleam([-38, 14, 26, 12], 10),
    cord('M-22 8C-25 -42 25 -42 22 8', 'trim', 3.8),
    pair(
      line(oval(22, 9, 3.2), 'brass', 1.4),
      raised(roundedBox(18.6, 11, 6.8, 11, 2.4), 'trim'),
      buttons(22, [17], 1, 'brass'),
    ),
    raised(roundedBox(-5, 30, 10, 23, 3), 'trim'),
    fitting(roundedBox(-7, 37, 14, 10, 2), 'brass'),
    fitting(roundedBox(-3.6, 40.6, 7.2, 2.8, 1.4), 'ivory'),
  ],
};

const hat: Design = {
  frame: [-63, -1, 126, 63],
  usual: 'beige',
  weave: 'twill',
  marks: [
    solid(whole('M0 32C30 32 62 37 62 46C62 55 30 61 0 61')),
    pair(stitch('M34 37C48 39 58 42 58 46C58 52.5 30 58 0 58')),
    shade([-46, 47, 50, 47], 9),
    panel(whole('M0 4C7 4 11 -1 18 0C28 2 32 24 33 43Q20 50 0 50')),
    pair(shade([16, 5, 20, 30], 6)),
    gleam([0, 6, 0, 34], 7),
    fitting(whole('M0 39Q19 39 32.2 33L33.2 43Q20 50 0 50'), 'wood'),
    fitting('M17 37.6L23 36L24 46.6L18 48.2Z', 'tan'),
  ],
};

const scarf: Design = {
  frame: [-32, -1, 64, 139],
  usual: 'red',
  weave: 'twill',
  marks: [
    solid(whole('M0 0Q16 0 24 5L22 22L0 24'), 'inside'),
    dashes('M3 115L29 112', 'trim', 12, '1.3 1.1'),
    panel('M-2 30L20 26Q27 66 28.6 108L2.6 111Q3 70 -2 30Z'),
    fold([13, 44, 18, 106], 3.2),
    shade([3, 40, 5, 110], 4),
    dashes('M-26 129L2 131', 'trim', 12, '1.3 1.1'),
    panel('M-20 26L5 32Q1 80 2.4 127L-26 125Q-26 72 -20 26Z'),
    fold([-8, 46, -12, 122], 3.6),
    raised(whole('M0 18C10 18 19 12 20 3Q29 5 31 15C32 32 16 43 0 43')),
    creases(
      [-26, 14, -16, 34, 10, 29],
      [27, 14, 22, 34, -6, 37],
      [-19, 14, -4, 27, 17, 18],
    ),
  ],
};

const belt: Design = {
  frame: [-55, -1, 110, 42],
  usual: 'brown',
  marks: [
    panel(whole('M0 0C28 0 54 4 54 12L54 24C50 16 26 12 0 12'), 'inside'),
    panel(whole('M0 24C28 24 54 20 54 11L54 24C54 33 28 37 0 37')),
    pair(stitch('M0 26C26 26 48 23 53 17M0 35C28 35 50 31 53 25')),
    raised('M-4 24Q18 24 31 22L37 27.4L32 34Q16 37 -4 37Z'),
    flat(oval(19, 30, 1) + oval(26, 29.2, 1) + oval(-22, 29.8, 1), 'deep'),
    raised(roundedBox(8, 22.6, 4.6, 15, 1), 'trim'),
    cord(roundedBox(-12, 22, 16, 17, 3.5), 'brass', 2.2),
    cord('M-11 30.5H1', 'brass', 1.4),
  ],
};

const CHAIN =
  'M0 0C16 0 29 6 29 24C29 46 12 62 0 70C-12 62 -29 46 -29 24C-29 6 -16 0 0 0Z';

const jewellery: Design = {
  frame: [-31, -3, 62, 103],
  usual: 'gold',
  marks: [
    line(CHAIN, 'edge', 1.2),
    dashes(CHAIN, 'cloth', 2.4, '2.6 1'),
    dashes(CHAIN, 'light', 0.8, '1.4 2.2'),
    cord(oval(0, 71.5, 2.2), 'cloth', 1.1),
    solid(whole('M0 73C4 79 10 84 10 90Q9 99 0 99'), 'trim'),
    fitting(whole('M0 79C3 83 6.6 86 6.6 90Q6 95.6 0 95.6'), 'ivory'),
    shade([3, 85, 1, 96], 3.4),
    solid(roundedBox(-3.5, -2, 7, 4, 2), 'trim'),
  ],
};

const watch: Design = {
  frame: [-23, -59, 49, 119],
  usual: 'brown',
  marks: [
    cord(roundedBox(-9.5, -57, 19, 10, 3), 'brass', 1.8),
    panel(whole('M0 -51L9 -51L11 -18L11 18L9 48Q7 57 0 59')),
    pair(stitch('M7 -49L9 -22M9 22L7 48Q5.5 55 0 56.6')),
    raised(roundedBox(-10.4, -44, 20.8, 4.6, 1), 'trim'),
    flat([32, 39, 46].map(y => oval(0, y, 1)).join(''), 'deep'),
    fitting(
      roundedBox(20, -3, 5, 6, 1.2) + roundedBox(-13, -22, 26, 44, 2),
      'brass',
    ),
    fitting(oval(0, 0, 21.5), 'brass'),
    fitting(oval(0, 0, 18.6), 'ivory'),
    // Twelve dashes fit this circle exactly: one for each hour.
    dashes(oval(0, 0, 15.3), 'wood', 3, '.8 7.21'),
    line('M-7.5 -5.5L0 0L10.5 -8', 'jet', 1.3),
    buttons(0, [0], 1.4, 'brass'),
  ],
};

const LENS = 'M10 8C18 3 40 3 48 7C51 20 46 34 31 34C17 34 9 22 10 8Z';

const sunglasses: Design = {
  frame: [-58, -2, 116, 41],
  usual: 'black',
  marks: [
    solid(
      whole(
        'M0 5Q5 5 9 2C20 -2 44 -2 57 2L57 10Q54 12 53.6 17C52 31 44 38 31 38C16 38 8 27 5.5 15Q4 11.5 0 11.5',
      ),
    ),
    pair(
      fitting(LENS, 'wood'),
      flat(LENS, 'jet', 0.65),
      fitting(oval(53, 5.6, 2, 1), 'brass'),
    ),
    flat('M27 5H35L21 31L16 26ZM-31 5H-23L-37 32L-43 28Z', 'ivory', 0.16),
    pair(line('M12 2.8C22 0 40 0 50 2', 'light', 0.8, 0.6)),
  ],
};

export const ACCESSORIES = {
  bag,
  hat,
  scarf,
  belt,
  jewellery,
  watch,
  sunglasses,
};
