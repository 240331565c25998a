import { compareText } from '../../basics/text';
import type { ItemList } from '../../schemas';

/** Each item's box, in the moves that are still under way. */
export function boxesByItem(lists: readonly ItemList[]): Map<string, string> {
  const boxes = new Map<string, string>();
  for (const { type, completedAt, entries } of lists) {
    if (type !== 'moving' || completedAt) continue;
    for (const { itemId, boxLabel } of entries) {
      if (boxLabel) boxes.set(itemId, boxLabel);
    }
  }
  return boxes;
}

export function boxLabelsOf({ entries }: ItemList): string[] {
  const labels = new Set(entries.flatMap(entry => entry.boxLabel || []));
  return [...labels].sort(compareText);
}

/** Counts on from the current label: "Kitchen 2" is followed by "Kitchen 3". */
export function nextBoxLabel(
  current: string | null,
  taken: readonly string[],
): string {
  const [, stem = 'Box ', digits = '0'] =
    /^(.*?)(\d{1,4})$/.exec(current ?? '') ?? [];
  let number = Number(digits) + 1;
  while (taken.includes(`${stem}${number}`)) number++;
  return `${stem}${number}`;
}
