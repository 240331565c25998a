import { uniq, uniqBy } from 'es-toolkit/array';

import { clipped, listWords } from '../basics/text';
import {
  type ChatResponse,
  type Item,
  type ItemNote,
  MAX_ANSWER_LENGTH,
  MAX_ANSWER_LOOKS,
  MAX_CAPTION_LENGTH,
} from '../schemas';

import { noteShowing } from './answers/notes';
import { unclear } from './answers/unclear';
import { contextOf, type Evidence } from './evidence';
import type { Finding, Note } from './finding';
import { questionFor } from './investigate';
import { type Turn, turnsOf } from './turns';
import { unheededIn } from './unheeded';
import { joined, type Optional, quoted } from './wording';

/** More than anyone reads in a chat, and it keeps saved answers small. */
const MAX_LINKED = 50;
const MAX_LINES = 20;

interface Answer {
  reply: Omit<ChatResponse, 'source'>;
  /** Every word was understood and answered, so no model could do better. */
  isExact: boolean;
}

function itemNote(
  { id }: Item,
  { caption, amountMinor = null, amountLabel = null }: Note,
): ItemNote {
  const isGain = amountMinor !== null && amountMinor < 0;
  return {
    itemId: id,
    caption: clipped(caption, MAX_CAPTION_LENGTH),
    amountMinor: amountMinor === null ? null : Math.abs(amountMinor),
    amountLabel: amountMinor === null ? null : isGain ? 'gained' : amountLabel,
  };
}

function textOf({ sentences, lines = [] }: Finding): string {
  const more = lines.length - MAX_LINES;
  const listed = joined(
    [...lines.slice(0, MAX_LINES), more > 0 && `And ${more} more.`],
    '\n',
  );
  return joined([joined(uniq(sentences)), listed], '\n\n');
}

function corrections(turns: Turn[], question: string): Optional {
  const corrected = turns
    .flatMap(turn => turn.tags)
    .filter(({ typed }) => typed && question.toLowerCase().includes(typed))
    .map(({ typed = '', text }) => `${quoted(typed)} as ${quoted(text)}`);
  return corrected.length > 0 && `I read ${listWords(uniq(corrected))}.`;
}

function caveat(unheeded: string[]): Optional {
  const named = unheeded.map(quoted);
  return (
    named.length > 0 && `This takes no account of ${listWords(named, 'or')}.`
  );
}

const leansOnUnread = ({ unread, tags, previous }: Turn): boolean =>
  tags.some(it => unread.includes(it.text) && previous()?.tags.includes(it));

/** An answer from the owner's own figures. `earlier` has their questions before it. */
export function answerQuestion(
  question: string,
  evidence: Evidence,
  earlier: readonly string[] = [],
): Answer {
  const context = contextOf(evidence);
  const turns = turnsOf([...earlier, question], context);
  const unheeded = unheededIn(turns, context);
  const findings = unheeded.isUnclear
    ? [unclear(questionFor(turns[0]!.query, context), unheeded.words)]
    : turns.map(turn => turn.finding());
  const looks = findings
    .flatMap(finding => finding.looks ?? [])
    .slice(0, MAX_ANSWER_LOOKS);
  const rows = uniqBy(
    // The last question's rows come first, since it may follow on from the others.
    [...findings]
      .reverse()
      .flatMap(({ items = [], noteOf = noteShowing([], context) }) =>
        items.map(item => ({ item, noteOf })),
      ),
    ({ item }) => item,
  );
  const itemNotes = rows
    .slice(0, MAX_LINKED)
    .map(({ item, noteOf }) => itemNote(item, noteOf(item)));
  const unlinked = rows.slice(MAX_LINKED).map(({ item }) => item.id);
  // A step acts on every row, so each must be a match of its own answer.
  const nextSteps =
    findings.find(
      it => it.nextSteps?.length && it.items?.length === rows.length,
    )?.nextSteps ?? [];

  const cues = turns.flatMap(turn => turn.tags.map(tag => tag.cue));
  const isOpinion =
    cues.includes('opinion') && turns[0]?.query.topic === 'things';
  const text = joined([
    corrections(turns, question),
    !unheeded.isUnclear && caveat(unheeded.words),
    turns.some(leansOnUnread) && 'This follows on from your earlier question.',
    isOpinion && 'That is for you to judge.',
    uniq(findings.map(textOf)).join('\n\n'),
    unlinked.length > 0 && `The list shows the first ${MAX_LINKED}.`,
  ]);
  return {
    reply: {
      text: clipped(text, MAX_ANSWER_LENGTH),
      itemRefs: uniq([
        ...itemNotes.map(note => note.itemId),
        ...looks.flatMap(look => look.itemIds),
      ]),
      itemNotes,
      nextSteps,
      moreRefs: nextSteps.length > 0 ? unlinked : [],
      looks: looks.map(look => ({
        ...look,
        reason: clipped(look.reason, MAX_CAPTION_LENGTH),
      })),
      suggestions: findings.at(-1)?.suggestions ?? [],
    },
    isExact:
      !isOpinion &&
      !cues.includes('why') &&
      findings.every(finding => !finding.isPartial),
  };
}
