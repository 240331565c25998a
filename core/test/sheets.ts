import { importChanges, previewImport } from '../src/imports';

import { memoryAccount } from './memoryAccount';

export const recordsOf = home => ({
  currency: home.replica.user.currency,
  today: home.today,
  items: home.rows('items'),
  categories: home.rows('categories'),
  rooms: home.rows('rooms'),
});

export const preview = (lines, choices?, home = memoryAccount()) =>
  previewImport([lines].flat().join('\n'), recordsOf(home), choices);

/** Imports a sheet, and gives the changes that would undo it. */
export function importInto(home, lines) {
  const { changes, undo } = importChanges(
    preview(lines, {}, home).items,
    home.replica,
  );
  home.save(...changes);
  return undo;
}
