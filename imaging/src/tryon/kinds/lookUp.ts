import { type Kind, type KindId, kindOfType } from '@almirah/core/catalogue';

/** Measurements by kind. A row says only how it differs from the broader kind's. */
export interface KindTable<Row> {
  usual: Row;
  rows: Partial<Record<KindId, Partial<Row>>>;
}

export function lookUp<Row>({ usual, rows }: KindTable<Row>, kind: Kind): Row {
  const { type } = kind.garment!;
  const line: Kind[] = [];
  for (let at: Kind | null = kind; at?.garment?.type === type; at = at.broader)
    line.unshift(at);
  return [kindOfType(type), ...line].reduce(
    (row, { id }) => ({ ...row, ...rows[id] }),
    usual,
  );
}
