import { expect, test } from 'vitest';

import { itemNamed, TODAY } from '../../test/belongings';
import {
  bought,
  evidenceOf,
  SAMPLE_EVIDENCE,
  unusedFor,
} from '../../test/evidence';
import { BLANK_CLOTHING } from '../schemas';

import { CHIPS, summarise } from '.';

/** The cheapest are the longest idle, so the two rankings share no rows. */
const FIVE_HUNDRED = evidenceOf([
  itemNamed('Theremin', bought(1, TODAY)),
  ...Array.from({ length: 499 }, (_, at) =>
    itemNamed(`Jar ${at + 2}`, {
      ...bought(at + 2, TODAY),
      ...unusedFor(499 - at),
    }),
  ),
]);

const namesFor = (question: string, evidence = FIVE_HUNDRED) =>
  summarise(question, evidence).items.map(item => item.name);

test.each(CHIPS)('"%s" sends 200 rows, with totals over all 500', chip => {
  const { items, totals } = summarise(chip, FIVE_HUNDRED);
  const valueMinor = ((500 * 501) / 2) * 100;
  expect(items).toHaveLength(200);
  expect(totals).toMatchObject({
    count: 500,
    valueMinor,
    idle: { count: 409 },
    categories: [{ name: 'Other', count: 500, valueMinor }],
  });
});

test('rows follow the chip’s ranking over all items', () => {
  expect(namesFor('Underused items').slice(0, 2)).toEqual(['Jar 2', 'Jar 3']);
  expect(namesFor('High-value items')[0]).toBe('Jar 500');
});

test('what the question mentions comes first, however little it is worth', () => {
  const names = namesFor('Would a child enjoy learning the theremin?');
  expect(names.slice(0, 2)).toEqual(['Theremin', 'Jar 500']);
});

test('a question on what to wear sends the clothes', () => {
  const dress = itemNamed('Dress', { clothing: BLANK_CLOTHING });
  const evidence = evidenceOf([...FIVE_HUNDRED.items, dress]);
  expect(namesFor('What should I wear to dinner?', evidence)[0]).toBe('Dress');
});

test('a row holds only the five fields, and nothing sold is sent', () => {
  const { items } = summarise('Where is my camera?', SAMPLE_EVIDENCE);
  expect(items[0]).toEqual({
    id: 'Camera',
    name: 'Camera',
    category: 'Electronics',
    valueMinor: 60_000,
    status: 'active',
    idleDays: 142,
  });
  expect(items.map(item => item.name)).not.toContain('Bicycle');
});

test('a model that is asked what to sell never sees a sentimental thing', () => {
  expect(namesFor('What should I sell?', SAMPLE_EVIDENCE)).not.toContain(
    'Nani’s clock',
  );
});
