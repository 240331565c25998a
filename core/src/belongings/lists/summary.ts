import { formatMoney } from '../../basics/money';
import { formatCount, listWords, plural } from '../../basics/text';

import { type Contents, totalsOf } from './contents';
import { LIST_TYPE_LABELS, particularsOf } from './labels';
import type { Line } from './lines';

/** Messaging apps refuse very long text. The CSV and the PDF hold everything. */
const MAX_LINES = 200;

function lineText(line: Line, locale: string): string {
  const { name, quantity, valueMinor, currency } = line;
  const times = quantity > 1 ? ` ×${quantity}` : '';
  const bullet = `${line.packed ? '✓' : '•'} ${name}${times}`;
  if (valueMinor === null) return bullet;
  const value = formatMoney(valueMinor, currency, locale);
  return `${bullet}: ${value}${line.valueIsEstimate ? ' (estimate)' : ''}`;
}

/** The list as plain text, to send in a message. */
export function listSummary(contents: Contents, locale: string): string {
  const { list, lines, sections } = contents;
  const worth = listWords(totalsOf(lines, 'valueMinor', locale));
  const paragraphs = [
    [
      list.title,
      [LIST_TYPE_LABELS[list.type], ...particularsOf(list)].join(' · '),
      plural(lines.length, 'item') + (worth && `, worth ${worth}`),
    ],
  ];

  let room = MAX_LINES;
  for (const section of sections) {
    const shown = section.lines.slice(0, room);
    if (shown.length === 0) break;
    paragraphs.push([
      section.title,
      ...shown.map(line => lineText(line, locale)),
    ]);
    room -= shown.length;
  }
  if (lines.length > MAX_LINES) {
    paragraphs.push([`…and ${formatCount(lines.length - MAX_LINES)} more.`]);
  }
  return paragraphs.map(paragraph => paragraph.join('\n')).join('\n\n');
}
