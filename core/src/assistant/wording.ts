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

const VERBS: Record<string, string> = { is: 'are', was: 'were', has: 'have' };
/** The owner's own words, a subject with its verb, or else "it" or "its" alone. */
const SINGULAR =
  /“[^”]*”|\(.*?\)|\b(it|and(?= has | loses )) ((?:seldom )?(?:would|will|can|came|cost|sold|looked|(?!as|indoors)\w+s))\b|\bits?\b/gi;

/** Words are written of "it". This puts them in the plural where the name is. */
export function inNumber(item: Item, text: string): string {
  if (!isPlural(item)) return text;
  return text.replace(SINGULAR, (all, subject?: string, verb?: string) => {
    if (!subject || !verb)
      return all.replace(/^its/, 'their').replace(/^it/, 'them');
    const they = subject.replace('It', 'They').replace('it', 'they');
    return `${they} ${VERBS[verb] ?? verb.replace(/(?<=do)es$|s$/, '')}`;
  });
}

/** A fact with its subject, and its verbs to agree: "“Blue jeans” are…", "It is…". */
export function said(item: Item, fact: string, isNamed = true): string {
  const sentence = inNumber(item, `It ${fact}`);
  return isNamed ? sentence.replace(/^\w+/, () => quoted(item.name)) : sentence;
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
