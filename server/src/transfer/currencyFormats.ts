// A workbook stores £85 as the number 85 and a format. The reader gives only the number.

type Attributes = Record<string, string | undefined>;

/** `[$€-407]`, `"CHF"` or a bare sign. `[$-409]` names only a language. */
const CURRENCY =
  /\[\$([^\]-]{1,4})[\]-]|&quot; ?([A-Z]{3}|[A-Z]{1,2}\$) ?&quot;|(?<!\[)(\p{Sc})/u;

function* tagsIn(xml: string, name: string): Generator<Attributes> {
  for (const [tag] of xml.matchAll(
    new RegExp(`<${name} [^<>]{0,1000}>`, 'g'),
  )) {
    yield Object.fromEntries(
      [...tag.matchAll(/ ([\w:]+)="([^"]*)"/g)].map(([, key, value]) => [
        key,
        value,
      ]),
    );
  }
}

function signsByStyle(styles: string): (string | undefined)[] {
  const signs = new Map(
    [...tagsIn(styles, 'numFmt')].map(({ numFmtId, formatCode = '' }) => [
      numFmtId,
      CURRENCY.exec(formatCode)?.slice(1).find(Boolean),
    ]),
  );
  const ofCells = styles.slice(
    styles.indexOf('<cellXfs'),
    styles.indexOf('</cellXfs>'),
  );
  return [...tagsIn(ofCells, 'xf')].map(({ numFmtId }) => signs.get(numFmtId));
}

/** For each sheet in order, the address and sign of each cell that is shown as money. */
export function currencySigns(
  parts: Record<string, Buffer>,
): [address: string, sign: string][][] {
  const part = (path = ''): string =>
    String(parts[`xl/${path.replace(/^\/xl\//, '')}`] ?? '');
  const signs = signsByStyle(part('styles.xml'));
  if (!signs.some(Boolean)) return [];
  const paths = new Map(
    [...tagsIn(part('_rels/workbook.xml.rels'), 'Relationship')].map(
      ({ Id, Target }) => [Id, Target],
    ),
  );

  return [...tagsIn(part('workbook.xml'), 'sheet')].map(sheet => {
    const cells = part(paths.get(sheet['r:id'])).matchAll(
      /<c r="(\w+)"[^<>]{0,30}? s="(\d+)"/g,
    );
    const signed: [string, string][] = [];
    for (const [, address = '', style] of cells) {
      const sign = signs[Number(style)];
      if (sign) signed.push([address, sign]);
    }
    return signed;
  });
}
