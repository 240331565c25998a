import { difference } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';

import type { Context } from './evidence';
import type { Finding } from './finding';
import { investigate, questionFor } from './investigate';
import { type Clause, clausesOf, questionsIn } from './reading/clauses';
import { type Earlier, isCarried } from './reading/followUp/earlier';
import { followOn } from './reading/followUp/followOn';
import { type Reading, readQuery } from './reading/grammar/readQuery';
import { isNoun } from './reading/grammar/sentence';
import { homeWordsOf } from './reading/words/homeWords';
import { guessAt, MOST_SLIPS } from './reading/words/respell';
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
    outfit: () =>
      finding().outfit ?? tags.find(it => it.filter?.by === 'outfit')?.filter,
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

  /** Words that nothing knows are guessed at only if the question is then clear. */
  function turnsAt(index: number): Turn[] {
    const turns = readAt(index);
    const strange = turns
      // A borrower's name is no slip.
      .filter(
        it =>
          it.query.filters.every(({ by }) => by !== 'borrower') ||
          it.unread.length > 0,
      )
      .flatMap(({ own }) => own.filter(tag => tag.isUnknown));
    const guesses = new Map<string, string>();
    for (const tag of strange.length > MOST_SLIPS ? [] : strange) {
      const meant = guessAt(tag, home);
      if (meant) guesses.set(tag.text, meant);
    }
    if (guesses.size === 0) return turns;
    const guessed = readAt(index, guesses);
    const isWorse = (turn: Turn): boolean =>
      turn.isUnclear ||
      (turn.tags.some(it => guesses.has(it.typed ?? '') && it.term) &&
        turn.pool().length === 0);
    return guessed.some(isWorse) ? turns : guessed;
  }

  function readAt(index: number, guesses?: Map<string, string>): Turn[] {
    const message = clausesOf(tagsOf(messages[index]!, home, context, guesses));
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

  const lastBefore = memoize((index: number): Turn | undefined => {
    const turn = index > 0 ? turnsAt(index - 1).at(-1) : undefined;
    const isAside =
      turn?.query.topic === 'thanks' ||
      turn?.query.topic === 'help' ||
      turn?.tags.every(tag => tag.isUnknown) ||
      (turn?.isUnclear && turn.tags.some(isCarried));
    return isAside ? lastBefore(index - 1) : turn;
  });

  return turnsAt(messages.length - 1);
}
