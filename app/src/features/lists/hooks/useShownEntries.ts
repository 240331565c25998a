import { useMemo } from 'react';

import type { Contents, Line, Section } from '@almirah/core/belongings/lists';
import { createSearch } from '@almirah/core/belongings/search';

type Cell =
  | { key: string; section: Section }
  | { key: string; line: Line; first: boolean; last: boolean };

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
export function useShownEntries(
  contents: Contents,
  query: string,
  onlyUnproven: boolean,
): Cell[] {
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

  return useMemo(() => {
    const found = search && new Set(search(query).map(item => item.id));
    const shows = (line: Line): boolean =>
      (!found || found.has(line.itemId)) &&
      (!onlyUnproven || line.missing.length > 0);
    const gone = { name: null, title: 'No longer owned', lines: contents.gone };
    return [...contents.sections, gone]
      .map(section => ({ ...section, lines: section.lines.filter(shows) }))
      .flatMap(cellsOf);
  }, [contents, search, query, onlyUnproven]);
}
