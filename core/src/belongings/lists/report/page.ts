import type { Contents } from '../contents';
import { LIST_TYPE_LABELS, particularsOf, policyLine } from '../labels';

import { appendix } from './appendix';
import { COLUMNS, type Printing, type ReportOptions } from './columns';
import { cover } from './cover';
import { joined, markup, typed } from './markup';
import { footer, STYLE } from './style';
import { sectionTable } from './table';

/** A self-contained page that runs no script and fetches nothing. */
export function reportHtml(contents: Contents, options: ReportOptions): string {
  const { list, lines, sections } = contents;
  const particulars = [...particularsOf(list), `Prepared by ${options.owner}`];
  const printing: Printing = {
    ...options,
    columns: COLUMNS[list.type].filter(
      ({ isNeededBy }) => !isNeededBy || lines.some(isNeededBy),
    ),
    numbers: new Map(lines.map((line, at) => [line, String(at + 1)])),
  };
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${list.title}</title>
  ${STYLE}
  ${footer(policyLine(list) || 'Almirah')}
</head>
<body>
  <p class="kind">${LIST_TYPE_LABELS[list.type]}</p>
  <h1>${typed(list.title)}</h1>
  <p class="quiet">${joined(particulars.map(typed), ' · ')}</p>
  ${cover(contents, printing)}
  ${sections.map(section => sectionTable(section, printing))}
  ${appendix(contents, printing)}
</body>
</html>`.source;
}
