import { type Undoable, update } from '../../records';
import {
  type Change,
  type Item,
  MAX_PAPER_NAME,
  type Paper,
} from '../../schemas';

/** A PDF is called what its file was, and a photo "Receipt", "Receipt 2" and so on. */
function nameFor(taken: readonly Paper[], fileName = ''): string {
  const given = fileName
    .replace(/\.pdf$/i, '')
    .slice(0, MAX_PAPER_NAME)
    // The cut may have halved an emoji.
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
  if (given) return given;
  const names = new Set(taken.map(paper => paper.name));
  let name = 'Receipt';
  for (let count = 2; names.has(name); count++) name = `Receipt ${count}`;
  return name;
}

function putPaper({ id }: Item, paper: Paper): Change {
  return update('items', id, {}, { papers: { put: [paper] } });
}

export function addPaper(
  item: Item,
  key: string,
  type: Paper['type'],
  fileName?: string,
): Change {
  return putPaper(item, { key, type, name: nameFor(item.papers, fileName) });
}

/** Sent whole, since it brings the paper back if another phone has removed it. */
export function renamePaper(item: Item, paper: Paper, name: string): Change {
  return putPaper(item, { ...paper, name });
}

export function removePaper(item: Item, paper: Paper): Undoable {
  return {
    changes: [
      update('items', item.id, {}, { papers: { remove: [paper.key] } }),
    ],
    undo: [putPaper(item, paper)],
  };
}
