import { gleam, path, shade, strokes, whole } from '../sketch/shapes';
import type { Part } from '../sketch/sketch';

const FACE = whole('M0 3.9 C3.6 4.6 6.6 7.6 6.7 12.4 C6.7 17.4 3.6 22 0 22.1');
const HOOD = whole('M0 -1.4 C6.4 -1.4 9 4 9 11 C9 17 8 22 6.6 26 L0 28');

/** A band over the hairline, a hood, and one end taken across to the far shoulder. */
export const HEADSCARF: Part<'scarf'>[] = [
  {
    of: 'scarf',
    outlines: whole('M0 2 L6.8 4 L6.9 9 C5 6.4 2.6 5.6 0 5.6'),
    shadow: 0.2,
    marks: [shade(HOOD, 0.25)],
  },
  {
    of: 'scarf',
    outlines: path(
      `M0 23 L-7.4 21 C-7.6 24.6 -10 26.4 -12.4 28.6 C-11 35 -4 40.4 1.6 41.4
       C7 38.6 11.4 34 12.4 28.6 C10 26.4 7.6 24.6 7.4 21`,
    ),
    marks: [
      shade(
        strokes(
          path('M-10.4 27.6 C-7 35 4 38 10.6 28 M-8 33 C-3 39 4 39.6 9.6 32.6'),
          0.9,
        ),
        0.3,
        1,
      ),
      gleam(strokes(path('M-10 30 C-5 37 4 38 10.4 30.4'), 0.9), 0.1, 1),
    ],
  },
  {
    of: 'scarf',
    outlines: HOOD,
    holes: FACE,
    marks: [
      shade(
        strokes(
          path('M-0.6 2.4 C-6 3.6 -8.4 10 -7.2 19 M1 1.4 C6 2.6 8.4 9 7.6 17'),
          0.45,
        ),
        0.26,
        0.6,
      ),
      gleam(strokes(path('M-7.6 6 C-6 0.6 0 -0.6 4.6 1.2'), 1.4), 0.1, 1.6),
    ],
  },
  {
    of: 'scarf',
    outlines: path(
      `M8.2 8 C7.6 18 4 22.2 0 22.2 C-3 22.2 -5.6 20.4 -7.9 19.6 C-8 23 -8.8 25.2 -10.2 26.8
       C-7.6 32.4 1 34 5.8 28.6 C8.6 25 9.4 18 8.9 9`,
    ),
    marks: [
      shade(
        strokes(
          path(
            'M8.2 15 C7 24 0 27.4 -7.6 22.4 M7.8 21 C5 29 -2 30.6 -8.6 25.6',
          ),
          0.7,
        ),
        0.32,
        0.8,
      ),
      gleam(
        strokes(
          path('M7.8 18.6 C6 26 -1 29 -8 24 M6.4 26 C2 32 -4 31.4 -8.6 27.6'),
          0.7,
        ),
        0.12,
        0.8,
      ),
    ],
  },
];
