import { importChanges, previewImport, readImport } from '../src/imports';

import { memoryAccount } from './memoryAccount';

export const recordsOf = home => ({
  currency: home.replica.user.currency,
  today: home.today,
  items: home.rows('items'),
  categories: home.rows('categories'),
  rooms: home.rows('rooms'),
});

export function previewFile(file, choices?, home = memoryAccount()) {
  const records = recordsOf(home);
  return previewImport(
    readImport(file, records, choices),
    records,
    choices?.matches,
  );
}

export const preview = (lines, choices?, home?) =>
  previewFile([lines].flat().join('\n'), choices, home);

/** Imports a sheet, and gives the changes that would undo it. */
export function importInto(home, lines) {
  const { changes, undo } = importChanges(
    preview(lines, {}, home).items,
    home.replica,
  );
  home.save(...changes);
  return undo;
}
