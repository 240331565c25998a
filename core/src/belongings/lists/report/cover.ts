import { sumBy } from 'es-toolkit/math';

import { formatCount } from '../../../basics/text';
import type { Policy } from '../../../schemas';
import type { Contents } from '../contents';
import { POLICY_LABELS } from '../labels';
import type { Line } from '../lines';

import type { Printing } from './columns';
import { type Content, markup, typed } from './markup';
import { type Heading, row, table, totalCell } from './table';
import { basis, figures } from './totals';

interface SummaryColumn extends Heading {
  cell(lines: Line[], title: string): Content;
}

const SUMMARY_COLUMNS: SummaryColumn[] = [
  { heading: 'Room', cell: (_, title) => typed(title) },
  {
    heading: 'Items',
    width: 44,
    alignsRight: true,
    cell: lines => formatCount(lines.length),
  },
  {
    heading: 'Quantity',
    width: 52,
    alignsRight: true,
    cell: lines => formatCount(sumBy(lines, line => line.quantity)),
  },
];

function policyDetails(policy: Policy | null): Content {
  const details = Object.entries(POLICY_LABELS).flatMap(([key, label]) => {
    const text = policy?.[key as keyof Policy];
    return text ? markup`<div><small>${label}</small>${typed(text)}</div>` : [];
  });
  return details.length > 0 && markup`<div class="policy">${details}</div>`;
}

function byRoom(
  { sections, lines: all }: Contents,
  { columns, locale }: Printing,
): Content {
  const amounts = columns
    .filter(column => column.amount)
    .map((column): SummaryColumn => ({
      ...column,
      cell: lines => totalCell(column, lines, locale),
    }));
  const shown = [...SUMMARY_COLUMNS, ...amounts];
  return table('Summary by room', shown, [
    ...sections.map(({ lines, title }) =>
      row(shown, column => column.cell(lines, title)),
    ),
    row(shown, column => column.cell(all, 'Total'), 'subtotal'),
  ]);
}

function signatures(labels: string[], declaration?: string): Content {
  return markup`<div class="signed">
    <p>${declaration}</p>
    <div>${labels.map(label => markup`<small>${label}</small>`)}</div>
  </div>`;
}

const DECLARATION =
  'I declare that I own the items listed in this report, and that its details are true to the best of my knowledge.';

/** What comes before the items. At the end, signatures could be alone on a page. */
export function cover(contents: Contents, printing: Printing): Content {
  const { type, policy } = contents.list;
  if (type !== 'report') {
    return [
      figures(contents, printing),
      basis(contents, printing),
      type === 'donation' && signatures(['Given by', 'Received by', 'Date']),
    ];
  }
  return markup`<section class="cover">${[
    policyDetails(policy),
    figures(contents, printing),
    byRoom(contents, printing),
    basis(contents, printing),
    signatures(['Signature', 'Date'], DECLARATION),
  ]}</section>`;
}
