import { listWords, plural } from '../../basics/text';
import { missingProof } from '../../belongings/lists';
import type { Item } from '../../schemas';
import {
  dearestFirst,
  type Finding,
  highestFirst,
  leftOut,
  replacementOf,
  roughly,
  sumOf,
  valueOf,
} from '../finding';
import type { Question } from '../question';

const MOST_VALUABLE = 10;
const NO_VALUES = 'Add a price or an estimate to your things, and ask again.';

function byValue(question: Question): Item[] {
  const value = valueOf(question);
  const { currency } = question.evidence.home;
  const valued = question.items.filter(
    item => item.currency === currency && value(item),
  );
  return dearestFirst(question, valued, value);
}

export function highValue(question: Question): Finding {
  const { within } = question;
  const value = valueOf(question);
  const ranked = byValue(question);
  if (ranked.length === 0) {
    return { sentences: [`Nothing${within} has a value yet.`, NO_VALUES] };
  }
  const total = sumOf(question, ranked, value);
  const share = (minor: number): string =>
    minor * 100 < total ? 'Under 1%' : `${Math.round((minor / total) * 100)}%`;
  const top = ranked.slice(0, MOST_VALUABLE);
  const worth = sumOf(question, top, value);
  const subject =
    top.length > 1
      ? `Your ${top.length} most valuable items${within} are`
      : `Your most valuable item${within} is`;
  return {
    sentences: [
      top.length < ranked.length
        ? `${subject} worth ${roughly(question, worth)}, out of ${roughly(question, total)} in all.`
        : `${subject} worth ${roughly(question, worth)}.`,
      leftOut(question, question.items),
      `“${top[0]?.name}” is worth the most: check it against your policy’s limit for a single item.`,
    ],
    items: ranked,
    linked: MOST_VALUABLE,
    noteOf: item => ({
      caption: `${share(value(item) ?? 0)} of the total`,
      amountMinor: value(item),
    }),
    nextSteps: ['insure'],
  };
}

export function insurance(question: Question): Finding {
  const { within, evidence } = question;
  const value = valueOf(question);
  const ranked = byValue(question);
  if (ranked.length === 0) {
    return { sentences: [`Nothing${within} has a value yet.`, NO_VALUES] };
  }
  const gapsOf = (item: Item): string[] => [
    ...missingProof(item, evidence.home.categories[item.categoryId]?.kind),
    ...(item.insuranceNote ? [] : ['policy note']),
  ];
  const average = sumOf(question, ranked, value) / ranked.length;
  const valuable = ranked.filter(item => (value(item) ?? 0) >= average);
  const unproven = highestFirst(
    valuable.filter(item => gapsOf(item).length > 0),
    item => gapsOf(item).length,
  );
  const newForOld = sumOf(question, question.items, replacementOf(question));
  return {
    sentences: [
      `Buying everything${within} again would cost about ${roughly(question, newForOld)}, so look for at least that much cover.`,
      leftOut(question, question.items),
      unproven.length > 0
        ? `Fill the gaps in ${plural(unproven.length, 'valuable item')} to make a claim easier.`
        : 'Your valuable items all have the proof that a claim would need.',
    ],
    items: unproven.length > 0 ? unproven : valuable,
    noteOf: item => ({
      caption:
        unproven.length > 0
          ? `No ${listWords(gapsOf(item), 'or')}`
          : 'Proof complete',
      amountMinor: value(item),
    }),
    nextSteps: ['insure'],
  };
}
