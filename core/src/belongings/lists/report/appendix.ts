import { partition } from 'es-toolkit/array';

import type { Paper } from '../../../schemas';
import type { Contents } from '../contents';
import type { Line } from '../lines';

import { image, NUMBER, type Printing } from './columns';
import { type Content, markup, typed } from './markup';
import { type Heading, row, table } from './table';

type Filed = Paper & { line: Line };

interface PaperColumn extends Heading {
  cell(paper: Filed, printing: Printing): Content;
}

const COLUMNS: PaperColumn[] = [
  { ...NUMBER, cell: ({ line }, printing) => NUMBER.cell(line, printing) },
  { heading: 'Item', cell: ({ line }) => markup`<b>${typed(line.name)}</b>` },
  { heading: 'Document', cell: ({ name }) => typed(name) },
  {
    heading: 'Format',
    width: 50,
    cell: ({ type }) => (type === 'pdf' ? 'PDF' : 'Photo'),
  },
];

function figure({ key, name, line }: Filed, printing: Printing): Content {
  return markup`<figure>
    <figcaption>
      <b>${printing.numbers.get(line)}. ${typed(line.name)}</b>
      <small>${typed(name)}</small>
    </figcaption>
    ${image(key, printing)}
  </figure>`;
}

/** The papers that can be shown, and then a list of the others. */
export function appendix({ lines }: Contents, printing: Printing): Content {
  const papers = lines.flatMap(line =>
    line.papers.map(paper => ({ ...paper, line })),
  );
  const [shown, listed] = partition(papers, ({ key }) =>
    printing.pictures.has(key),
  );
  const rows = listed.map(paper =>
    row(COLUMNS, column => column.cell(paper, printing)),
  );
  return (
    papers.length > 0 &&
    markup`<section class="appendix">
      <h2>Appendix: receipts and papers</h2>
      <div>${shown.map(paper => figure(paper, printing))}</div>
      ${rows.length > 0 && table('Held by the owner, and available on request', COLUMNS, rows)}
    </section>`
  );
}
