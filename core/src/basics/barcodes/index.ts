const GTIN_LENGTHS = [8, 12, 13, 14];

function withCheckDigit(body: string): string {
  const sum = [...body]
    .reverse()
    .reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 1 : 3), 0);
  return body + ((10 - (sum % 10)) % 10);
}

/** UPC-E drops a run of zeros, and its sixth digit says where they were. */
function restoreZeros(six: string): string {
  const last = six.charAt(5);
  if (last <= '2') return `${six.slice(0, 2)}${last}0000${six.slice(2, 5)}`;
  if (last === '3') return `${six.slice(0, 3)}00000${six.slice(3, 5)}`;
  if (last === '4') return `${six.slice(0, 4)}00000${six.slice(4, 5)}`;
  return `${six.slice(0, 5)}0000${last}`;
}

function fromUpcE(code: string): string | null {
  if (/^\d{6}$/.test(code)) return withCheckDigit(`0${restoreZeros(code)}`);
  if (!/^[01]\d{7}$/.test(code)) return null;
  const upcA = withCheckDigit(code.charAt(0) + restoreZeros(code.slice(1, 7)));
  return upcA.endsWith(code.slice(7)) ? upcA : null;
}

/** The older nine-digit book number is an ISBN-10 without its leading zero. */
function fromIsbn10(code: string): string | null {
  if (!/^\d{8,9}[\dX]$/.test(code)) return null;
  const isbn = code.padStart(10, '0');
  const sum = [...isbn].reduce(
    (total, digit, at) =>
      total + (digit === 'X' ? 10 : Number(digit)) * (10 - at),
    0,
  );
  return sum % 11 === 0 ? withCheckDigit(`978${isbn.slice(0, 9)}`) : null;
}

export function withoutSeparators(code: string): string {
  return code.replace(/[\s-]/g, '');
}

/** GS1 gives the product's number after "01": in a link, in brackets or bare. */
const GS1_FORMS = [
  /^https?:\/\/[^?#]+?\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i,
  /\(01\) ?(\d{14})(?!\d)/,
  /^(?:\]\w\d|\W)?01(\d{14})/,
];

function fromGs1(code: string): string | undefined {
  return GS1_FORMS.map(form => form.exec(code)?.[1]).find(
    gtin => gtin && gtin === withCheckDigit(gtin.slice(0, -1)),
  );
}

/** Case counts only in a link, after its host. */
function textKey(text: string): string {
  const [, host = text, path = ''] = /^(\w+:\/\/[^/?#]*)(.*)$/.exec(text) ?? [];
  return host.toLowerCase() + path;
}

/**
 * Two codes name the same product when their keys are equal. A product code's
 * key is its GTIN-14. Any other, such as a box's label, is compared as text.
 */
export function codeKey(code: string): string {
  const text = code.trim();
  const bare = withoutSeparators(text).toUpperCase();
  const gtin = fromGs1(text) ?? fromUpcE(bare) ?? fromIsbn10(bare) ?? bare;
  if (!/^\d+X?$/.test(gtin)) return textKey(text);
  return GTIN_LENGTHS.includes(gtin.length) ? gtin.padStart(14, '0') : gtin;
}

export function findByCode<T extends { barcode: string | null }>(
  items: readonly T[],
  code: string,
): T[] {
  const key = codeKey(code);
  return items.filter(({ barcode }) => barcode && codeKey(barcode) === key);
}
