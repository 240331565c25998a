import { chunk } from 'es-toolkit/array';

import { answerQuestion } from './answer';
import { contextOf, type Evidence } from './evidence';
import { homeWordsOf } from './reading/words/homeWords';
import { AMOUNTS } from './things/figures';
import { nameOf } from './things/names';

/** Between them they need each word list, the speller and the date parser. */
const EXERCISES = ['Where is it?', 'Which electroncs?', 'And since 1 March?'];
const ITEMS_AT_ONCE = 150;

/**
 * The work that a first answer would otherwise start with, in short steps to
 * run while the owner types. What every question needs comes first.
 */
export function preparations(evidence: Evidence): (() => unknown)[] {
  const context = contextOf(evidence);
  const batches = chunk(evidence.items, ITEMS_AT_ONCE);
  return [
    ...batches.map(items => () => items.map(nameOf)),
    () => homeWordsOf(context),
    ...EXERCISES.map(
      question => () => answerQuestion(question, { ...evidence, items: [] }),
    ),
    ...batches.map(
      items => () => items.map(item => AMOUNTS.resale(item, context)),
    ),
  ];
}
