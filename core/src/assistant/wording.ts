import { type Day, formatDay, relativeDay } from '../basics/dates';
import { formatMoney } from '../basics/money';
import { listWords } from '../basics/text';
import { kindOf, kindsCalled } from '../catalogue';
import type { Item } from '../schemas';

import type { Evidence } from './evidence';

type Purse = Pick<Evidence, 'home' | 'locale'>;

export function exactly(
  { home, locale }: Purse,
  minor: number,
  currency = home.currency,
): string {
  return formatMoney(minor, currency, locale, 'trim');
}

export function roughly({ home, locale }: Purse, minor: number): string {
  return formatMoney(minor, home.currency, locale, 'whole');
}

export function percent(part: number, whole: number): string {
  if (part > 0 && part * 100 < whole) return 'under 1%';
  return `${whole > 0 ? Math.round((part / whole) * 100) : 0}%`;
}

export function quoted(text: string): string {
  return `“${text}”`;
}

/** "Headphones" and "Wine glasses", but not "Dress", "Lens" or "Kindle Oasis". */
export function isPlural(item: Item): boolean {
  const [word] = /\b[a-z]+[^s\W]s$/.exec(item.name.toLowerCase()) ?? [];
  if (!word || item.name.includes(' of ')) return false;
  if (kindOf(item)?.plural.endsWith(word)) return true;
  return kindsCalled(word)?.some(it => !it.noun.endsWith(word)) ?? false;
}

/** A fact with its subject, and its verbs to agree: "“Blue jeans” are…", "It is…". */
export function said(item: Item, fact: string, isNamed = true): string {
  if (!isPlural(item)) return `${isNamed ? quoted(item.name) : 'It'} ${fact}`;
  const agreed = fact
    .replace(/^(is|was)\b/, verb => (verb === 'is' ? 'are' : 'were'))
    .replace(/(^|, and )has\b/g, '$1have')
    .replace(', and loses', ', and lose')
    .replace(/ its (?=\S+ life|page|value|return)/, ' their ');
  return `${isNamed ? quoted(item.name) : 'They'} ${agreed}`;
}

export function namesOf(things: readonly { name: string }[]): string {
  return listWords(things.map(({ name }) => quoted(name)));
}

/** "5 Jan 2027 (3 days ago)". */
export function dated(day: Day, { home }: Pick<Evidence, 'home'>): string {
  return `${formatDay(day)} (${relativeDay(day, home.today)})`;
}

/** "in the Garage", but "in Storage", "in Box 3" and "in Maya’s room". */
export function inRoom(name: string): string {
  const bare = /['’\d]|^(the |my |storage$|upstairs$|downstairs$)/i.test(name);
  return bare ? `in ${name}` : `in the ${name}`;
}

export function inBox(label: string): string {
  return /\bbox\b/i.test(label) ? `in ${label}` : `in the box ${quoted(label)}`;
}

export type Optional = string | false | null | undefined;

/** The parts that there are. */
export function joined(parts: readonly Optional[], between = ' '): string {
  return parts.filter(Boolean).join(between);
}
