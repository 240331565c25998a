import { sum } from 'es-toolkit/math';

import { isA, type Kind, labelsInName } from '@almirah/core/catalogue';
import { FABRICS, PATTERNS, SLEEVES } from '@almirah/core/schemas';

import type { Recognition } from '../types';

import { readFormality } from './formality';
import { bestOf, likeliestFirst } from './guesses';
import { readLength } from './lengths';
import type { Sighting } from './sighting';

/** Below these chances a label stays blank, and the kind's usual one holds. */
const SURE = {
  sleeves: 0.6,
  pattern: 0.5,
  fabric: 0.8,
  department: 0.7,
};
const SURE_OF_PADDING = 0.5;
/** Below this chance of being plain it has a pattern, though it is unclear which. */
const MAY_BE_PLAIN = 0.25;
/** The limit with the fewest mistakes on homes that the fit left out. */
const SURE_OF_CHILDREN = 0.5;
/** A top with this chance of being a child's is casual, so it seldom leads smarter looks. */
const MAY_BE_CHILDS = 0.15;

/** What the photo adds to a garment's kind. The kind's name overrules it. */
export function readDetails(
  kind: Kind,
  sighting: Sighting,
): Recognition['labels'] {
  const cut = kind.garment;
  if (!cut) return {};

  function read<Label extends string>(
    question: keyof typeof SURE,
    labels: readonly Label[],
  ): Label | null {
    const odds = sighting[question];
    const guesses = likeliestFirst(labels, label => odds[label] ?? 0);
    return bestOf(guesses, SURE[question]);
  }

  const named = labelsInName(kind.name, cut.type);
  const sleeves = read('sleeves', SLEEVES);
  // A top with three-quarter sleeves has no kind but the long-sleeve one.
  const isShortened = named.sleeves === 'long' && sleeves === 'three-quarter';
  const fabric = read('fabric', [...FABRICS, 'none']);
  const { women = 0, men = 0, children = 0 } = sighting.department;
  const chanceOfChilds = children / (women + men + children);
  const isChilds = chanceOfChilds > SURE_OF_CHILDREN;
  const mayBeChildsTop =
    !isChilds && chanceOfChilds > MAY_BE_CHILDS && isA(kind, 'top');
  // A coat's kind already says how warm it is.
  const isPadded =
    (cut.layer === 'base' || cut.layer === 'middle') &&
    (sighting.fabric.padded ?? 0) >
      SURE_OF_PADDING * sum(Object.values(sighting.fabric));
  const isPatterned =
    (sighting.pattern.solid ?? 0) <
    MAY_BE_PLAIN * sum(Object.values(sighting.pattern));
  return {
    department: isChilds
      ? 'children'
      : read('department', ['women', 'men'] as const),
    pattern: read('pattern', PATTERNS) ?? (isPatterned ? 'patterned' : null),
    sleeves:
      cut.sleeves && (isShortened ? sleeves : (named.sleeves ?? sleeves)),
    length: named.length ?? readLength(kind, sighting),
    fabric: cut.fabric || fabric === 'none' ? null : fabric,
    warmth: isPadded ? 'warm' : null,
    formality: readFormality(kind, sighting, isPadded || mayBeChildsTop),
  };
}
