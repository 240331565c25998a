import { previewImport } from '../src/imports';

import { memoryAccount } from './memoryAccount';

export const recordsOf = home => ({
  currency: home.replica.user.currency,
  items: home.rows('items'),
  categories: home.rows('categories'),
  rooms: home.rows('rooms'),
});

export const preview = (lines, choices?, home = memoryAccount()) =>
  previewImport([lines].flat().join('\n'), recordsOf(home), choices);
