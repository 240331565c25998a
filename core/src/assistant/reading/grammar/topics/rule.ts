import type { Topic } from '../../../query';
import type { Sentence } from '../sentence';

export type Rule = [Topic, fits: (s: Sentence) => boolean];

export const ranks = (s: Sentence): boolean =>
  s.has(
    'most',
    'least',
    'more',
    'less',
    'often',
    'favourite',
    'rarely',
    'last',
  );
