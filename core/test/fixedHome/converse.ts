import { describe, expect, test } from 'vitest';

import { answerQuestion } from '../../src/assistant';

import { fixedHome } from '.';

export const home = fixedHome();

/** Earlier questions come first, each followed by " > ". */
export function converse(conversation: string) {
  const earlier = conversation.split(' > ');
  return answerQuestion(earlier.pop()!, home, earlier);
}

export const namesIn = (ids: string[]) =>
  ids.map(id => home.items.find(item => item.id === id)!.name).join(', ');

function check(conversation: string, words: string, rows?: string) {
  const { text, itemNotes } = converse(conversation).reply;
  expect(text).toContain(words);
  if (conversation.includes(' > ')) expect(text).not.toContain('no account');
  if (typeof rows === 'string')
    expect(namesIn(itemNotes.map(note => note.itemId))).toBe(rows);
}

export const table = (title: string, cases: [string, string, string?][]) =>
  describe(title, () => test.each(cases)('%s', check));
