import { capitalise } from '../../basics/text';

/** The start of a text, never ending in half of an emoji. */
export function cut(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

/** As much of a cell as the preview quotes. */
export function quoted(cell = ''): string {
  return cut(cell, 60);
}

export function onOneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function isShouted(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** "LIVING ROOM:" as "Living room". Initials such as "DIY" stay. */
export function asTitle(text: string): string {
  const bare = text.replace(/:$/, '').trim();
  return isShouted(bare) && bare.length > 3
    ? capitalise(bare.toLowerCase())
    : bare;
}

/** A shop's title names the product first, and then lists its virtues. */
const FIRST_CLAUSE = /^(.{20,100}?)(?:[,;|] | [-–—|] | [([])/;
const FIRST_WORDS = /^(.{20,80}) /;

export function shortName(title: string): string {
  return (
    FIRST_CLAUSE.exec(title)?.[1] ??
    `${FIRST_WORDS.exec(title)?.[1] ?? cut(title, 80)}…`
  );
}
