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

/**
 * Two codes name the same product when their keys are equal. A product code's
 * key is its GTIN-14. Anything else, such as a QR code's text, is its own key.
 */
export function codeKey(code: string): string {
  const bare = withoutSeparators(code).toUpperCase();
  if (!/^\d+X?$/.test(bare)) return code.trim();
  const gtin = fromUpcE(bare) ?? fromIsbn10(bare) ?? bare;
  return GTIN_LENGTHS.includes(gtin.length) ? gtin.padStart(14, '0') : gtin;
}

export function findByCode<T extends { barcode: string | null }>(
  items: readonly T[],
  code: string,
): T[] {
  const key = codeKey(code);
  return items.filter(({ barcode }) => barcode && codeKey(barcode) === key);
}
