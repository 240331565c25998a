import { difference } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import type { Context } from './evidence';
import type { Finding } from './finding';
import { investigate, questionFor } from './investigate';
import { type Clause, clausesOf, questionsIn } from './reading/clauses';
import type { Earlier } from './reading/followUp/earlier';
import { followOn } from './reading/followUp/followOn';
import { type Reading, readQuery } from './reading/grammar/readQuery';
import { isNoun } from './reading/grammar/sentence';
import { homeWordsOf } from './reading/words/homeWords';
import { type Tag, tagsOf } from './reading/words/tags';

/** One question of a message. Its answer is worked out only when it is wanted. */
export interface Turn extends Earlier, Reading {
  /** All that was said along with it. */
  message: Clause[];
  /** Its tags before any were taken from earlier questions. */
  own: Tag[];
  finding(): Finding;
}

function turnOf(
  tags: Tag[],
  setting: Pick<Turn, 'message' | 'own' | 'previous'>,
  context: Context,
): Turn {
  const reading = readQuery(tags, context);
  const finding = once(() => investigate(reading, context));
  return {
    ...reading,
    ...setting,
    tags,
    finding,
    items: () => finding().about ?? finding().items ?? [],
    pool: once(() => questionFor(reading.query, context).items),
    reworded: others => turnOf(others, setting, context),
  };
}

/**
 * The questions in the last of the messages. No state is kept between them: an
 * earlier message is read again, and only if a later one leans on it.
 */
export function turnsOf(messages: readonly string[], context: Context): Turn[] {
  const home = homeWordsOf(context);

  function turnsAt(index: number): Turn[] {
    const message = clausesOf(tagsOf(messages[index]!, home, context));
    const questions = questionsIn(message);
    // A remark that names a thing or a place has changed the subject.
    const isNew = difference(message.flat(), questions.flat()).some(
      tag => isNoun(tag) || tag.filter?.by === 'room',
    );
    let earlier = once(() => (isNew ? undefined : lastBefore(index)));
    return questions.map(own => {
      const tags = followOn(own, earlier, context);
      const turn = turnOf(tags, { message, own, previous: earlier }, context);
      earlier = () => turn;
      return turn;
    });
  }

  function lastBefore(index: number): Turn | undefined {
    const turn = index > 0 ? turnsAt(index - 1).at(-1) : undefined;
    const isAside =
      turn?.query.topic === 'thanks' || turn?.tags.every(tag => tag.isUnknown);
    return isAside ? lastBefore(index - 1) : turn;
  }

  return turnsAt(messages.length - 1);
}
