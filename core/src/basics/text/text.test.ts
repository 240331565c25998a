import { describe, expect, it } from 'vitest';

import { compareText, fold, listWords, plural, wordsOf } from '.';

describe('fold', () => {
  it.each([
    ['Écharpe', 'echarpe'],
    ['КУРТКА Ёлка', 'куртка елка'],
    ['Καφές', 'ΚΑΦΕΣ'],
    ['Straße', 'STRASSE'],
    ['İPEK ışık', 'ipek isik'],
    ['Łóżko', 'lozko'],
    ['Nani’s', "nani's"],
    ['ＳＯＮＹ', 'sony'],
  ])('makes %s equal %s', (one, other) => {
    expect(fold(one)).toBe(fold(other));
  });

  it('keeps marks that spell a different word', () => {
    expect(fold('कुल')).not.toBe(fold('कल'));
  });
});

it('splits words in any script', () => {
  expect(wordsOf('t-shirt, «синяя» (size 10)')).toEqual([
    't',
    'shirt',
    'синяя',
    'size',
    '10',
  ]);
});

it('orders names as people do', () => {
  const ordered = ['box 2', 'Box 10', 'Écharpe', 'fan'];
  expect([...ordered].reverse().sort(compareText)).toEqual(ordered);
});

it('counts and lists in words', () => {
  expect(plural(1, 'item')).toBe('1 item');
  expect(plural(5000, 'box', 'boxes')).toBe('5,000 boxes');
  expect(listWords(['a'])).toBe('a');
  expect(listWords(['a', 'b', 'c'], 'or')).toBe('a, b or c');
});
