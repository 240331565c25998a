import { listWords, plural } from '../../basics/text';
import { missingProof } from '../../belongings/lists';
import type { Item } from '../../schemas';
import {
  among,
  amountOf,
  dearestFirst,
  type Finding,
  highestFirst,
  leftOut,
  type Question,
  smallPrint,
  sumOf,
} from '../finding';
import { roughly } from '../wording';

function byValue(question: Question): Item[] {
  const value = amountOf(question, 'value');
  const { currency } = question.home;
  const valued = question.items.filter(
    item => item.currency === currency && value(item),
  );
  return dearestFirst(question, valued, value);
}

export function insurance(question: Question): Finding {
  const { home } = question;
  const within = among(question);
  const price = amountOf(question, 'replacement');
  const value = amountOf(question, 'value');
  const ranked = byValue(question);
  if (ranked.length === 0) {
    return {
      sentences: [
        `Nothing${within} has a value yet.`,
        'Add a price or an estimate to your things, and ask again.',
      ],
    };
  }
  const gapsOf = (item: Item): string[] => [
    ...missingProof(item, home.categories[item.categoryId]?.kind),
    ...(item.insuranceNote ? [] : ['policy note']),
  ];
  const average = sumOf(question, ranked, value) / ranked.length;
  const valuable = ranked.filter(item => (value(item) ?? 0) >= average);
  const unproven = highestFirst(
    valuable.filter(item => gapsOf(item).length > 0),
    item => gapsOf(item).length,
  );
  const newForOld = sumOf(question, question.items, price);
  return {
    sentences: [
      `Buying everything${within} again would cost about ${roughly(question, newForOld)}, so look for at least that much cover.`,
      leftOut(question, question.items, price),
      `Today it is worth ${roughly(question, sumOf(question, ranked, value))}.`,
      smallPrint(question, question.items, 'value'),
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
