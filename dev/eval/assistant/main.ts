import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import {
  answerQuestion,
  type Evidence,
  itemsForStep,
} from '@almirah/core/assistant';
import { formatMoney } from '@almirah/core/basics/money';
import { type Item, MAX_HISTORY_TURNS } from '@almirah/core/schemas';

import { fixedHome } from '../../../core/test/fixedHome';

import { tablesOf } from './tables';

const USAGE = 'Usage: npm run eval:assistant -- FILE | --home';

/** All that the screen shows of an answer. */
function shown(question: string, earlier: string[], home: Evidence): string[] {
  const { reply } = answerQuestion(
    question,
    home,
    earlier.slice(-MAX_HISTORY_TURNS / 2),
  );
  const itemOf = (id: string): Item => home.items.find(item => item.id === id)!;
  const matches = [...reply.itemRefs, ...reply.moreRefs].map(itemOf);
  return [
    `Q: ${question}`,
    `A: ${reply.text.replace(/\n+/g, '\n   ')}`,
    ...reply.itemNotes.map(({ itemId, caption, amountMinor, amountLabel }) => {
      const { name, quantity, currency } = itemOf(itemId);
      const amount =
        amountMinor === null
          ? ''
          : formatMoney(amountMinor, currency, home.locale);
      return `   - ${name}${quantity > 1 ? ` ×${quantity}` : ''} | ${caption} | ${amount} ${amountLabel ?? ''}`.trimEnd();
    }),
    ...reply.looks.map(
      ({ itemIds, reason }) =>
        `   [picture] ${itemIds.map(id => itemOf(id).name).join(' + ')} | ${reason}`,
    ),
    ...reply.nextSteps.flatMap(step => {
      const { length } = itemsForStep(step, matches);
      return length > 0 ? `   [button] ${step} ${length}` : [];
    }),
    ...reply.suggestions.map(suggestion => `   [ask] ${suggestion}`),
  ];
}

const {
  values,
  positionals: [file],
} = parseArgs({
  allowPositionals: true,
  options: { home: { type: 'boolean' } },
});

if (values.home) {
  console.log(tablesOf(fixedHome()));
} else if (file) {
  const home = fixedHome();
  for (const conversation of readFileSync(file, 'utf8')
    .trim()
    .split(/\n\s*\n/)) {
    const questions = conversation.split('\n').map(line => line.trim());
    const lines = questions.flatMap((question, at) =>
      shown(question, questions.slice(0, at), home),
    );
    console.log(`${lines.join('\n')}\n`);
  }
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
