import { useMemo, useState } from 'react';

import { fold } from '@almirah/core/basics/text';
import type { Contents, Line, Section } from '@almirah/core/belongings/lists';
import { createSearch } from '@almirah/core/belongings/search';

type Cell =
  | { key: string; section: Section }
  | { key: string; line: Line; first: boolean; last: boolean };

export interface ShownEntries {
  cells: Cell[];
  query: string;
  setQuery(query: string): void;
  /** How many lines lack proof. */
  unproven: number;
  onlyUnproven: boolean;
  setOnlyUnproven(only: boolean): void;
}

function cellsOf(section: Section, index: number): Cell[] {
  const { lines } = section;
  if (lines.length === 0) return [];
  return [
    { key: `section ${index}`, section },
    ...lines.map((line, at) => ({
      key: line.itemId,
      line,
      first: at === 0,
      last: at === lines.length - 1,
    })),
  ];
}

/** Headings and rows in one flat list, narrowed by the search and the filter. */
export function useShownEntries(contents: Contents): ShownEntries {
  const [query, setQuery] = useState('');
  const [reviewing, setOnlyUnproven] = useState(false);
  const unproven = contents.lines.filter(
    line => line.missing.length > 0,
  ).length;
  const onlyUnproven = reviewing && unproven > 0;
  const searching = query.trim() !== '';
  const search = useMemo(() => {
    if (!searching) return null;
    const lines = [...contents.lines, ...contents.gone];
    const places = new Map(
      lines.map(line => [line.item, [line.boxLabel, line.room].join(' ')]),
    );
    return createSearch(
      lines.flatMap(line => line.item ?? []),
      item => places.get(item) ?? '',
    );
  }, [contents, searching]);

  const cells = useMemo(() => {
    const found = search && new Set(search(query).map(item => item.id));
    const sought = fold(query.trim());
    // A completed list's line may have outlived its item, or the item's name.
    const shows = (line: Line): boolean =>
      (!found || found.has(line.itemId) || fold(line.name).includes(sought)) &&
      (!onlyUnproven || line.missing.length > 0);
    const title = contents.list.completedAt
      ? 'Added too late'
      : 'No longer owned';
    const gone = { name: null, title, lines: contents.gone };
    return [...contents.sections, gone]
      .map(section => ({ ...section, lines: section.lines.filter(shows) }))
      .flatMap(cellsOf);
  }, [contents, search, query, onlyUnproven]);

  return { cells, query, setQuery, unproven, onlyUnproven, setOnlyUnproven };
}
