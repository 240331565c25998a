import { groupBy } from 'es-toolkit/array';

import type { Day } from '../../basics/dates';
import { formatMoney, type MoneyStyle, totalIn } from '../../basics/money';
import { compareText } from '../../basics/text';
import type { ItemList, ListType } from '../../schemas';

import { type Line, linesOf, type ListSource, valuedOn } from './lines';

export interface Section {
  /** The box or room. Null holds the lines that have none. */
  name: string | null;
  title: string;
  lines: Line[];
}

export interface Contents {
  list: ItemList;
  valuedOn: Day;
  sections: Section[];
  /** Every section's lines, in order. */
  lines: Line[];
  /** No longer owned, or added too late, so in no total and no export. */
  gone: Line[];
}

const SECTIONS: Record<ListType, [by: (line: Line) => string | null, string]> =
  {
    moving: [line => line.boxLabel, 'No box yet'],
    donation: [() => null, 'On the list'],
    report: [line => line.room, 'No room'],
    trip: [() => null, 'To pack'],
  };

function byName(lines: Line[]): Line[] {
  return lines.sort((a, b) =>
    a.nameKey < b.nameKey ? -1 : Number(a.nameKey > b.nameKey),
  );
}

export function contentsOf(list: ItemList, source: ListSource): Contents {
  const [nameOf, untitled] = SECTIONS[list.type];
  const all = linesOf(list, source);
  const byKey = new Map<string | null, Section>();
  for (const line of all) {
    if (line.gone) continue;
    const name = nameOf(line) || null;
    const section = byKey.get(name);
    if (section) section.lines.push(line);
    else byKey.set(name, { name, title: name ?? untitled, lines: [line] });
  }
  const sections = [...byKey.values()]
    .map(section => ({ ...section, lines: byName(section.lines) }))
    .sort(
      (a, b) =>
        Number(!a.name) - Number(!b.name) || compareText(a.title, b.title),
    );
  return {
    list,
    valuedOn: valuedOn(list, source.today),
    sections,
    lines: sections.flatMap(section => section.lines),
    gone: all.filter(line => line.gone),
  };
}

export type AmountField =
  'valueMinor' | 'purchasePriceMinor' | 'replacementCostMinor';

/** One total for each currency, the most used first: nothing is converted. */
export function totalsOf(
  lines: readonly Line[],
  field: AmountField,
  locale: string,
  style?: MoneyStyle,
): string[] {
  const priced = lines.filter(line => line[field] !== null);
  return Object.entries(groupBy(priced, line => line.currency))
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([currency, alike]) => {
      const { totalMinor } = totalIn(currency, alike, line => line[field]);
      return formatMoney(totalMinor, currency, locale, style);
    });
}
