import { type Kind, kindById, type KindId } from '../../catalogue';
import { listsWorks, plainHeading } from '../columns/headings';
import type { SheetRow } from '../sheets/table';

const FORMATS: [KindId, RegExp][] = [
  ['vinyl-record', /vinyl|(\b|\dx)(lp\b|(7|10|12)")/i],
  ['cd', /(\b|\dx)(cd|sacd|cass)/i],
  ['dvd', /dvd|blu-?ray|vhs/i],
];

/** In a list of books, records or films, the format gives the kind and the title does not. */
export function workKinds(headings: string[]): (row: SheetRow) => Kind | null {
  if (!listsWorks(headings)) return () => null;
  const plain = headings.map(plainHeading);
  const formatAt = plain.findIndex(heading =>
    /^(format|media|binding)$/.test(heading),
  );
  const bookish = plain.flatMap((heading, at) =>
    /author|^isbn/.test(heading) ? at : [],
  );
  const hasTitles = plain.some(heading => heading.endsWith('title'));

  return ({ cells }) => {
    const [format] =
      FORMATS.find(([, words]) => words.test(cells[formatAt] ?? '')) ?? [];
    const isBook = bookish.some(at => hasTitles || cells[at]);
    return kindById(format ?? (isBook ? 'book' : null));
  };
}
