import { differences, type Identity, roundPrice } from './identity';

/** The position of the item that a row stands for, or may. */
export interface Match {
  at: number;
  isSure: boolean;
}

interface Pass {
  /** Things are compared when all of these are known and equal. */
  key(thing: Identity): unknown[];
  /** How many details may differ. */
  allows: number;
  isSure: boolean;
}

/** Bounds the work on a sheet whose rows nearly all have the same name. */
const MAX_NAMESAKES = 50;
/** A namesake that differs in more than, say, its room and price is another thing. */
const NEAR = 2;

/** The surest first, so that no row takes an item that a later row fits better. */
const BY_NAME: Pass[] = [
  { key: one => [one.name, one.serial], allows: 0, isSure: true },
  {
    key: one => [
      [
        one.name,
        one.room,
        one.bought,
        roundPrice(one),
        one.brand,
        one.model,
        one.colour,
        one.story,
      ].join(),
    ],
    allows: 0,
    isSure: true,
  },
  { key: one => [one.name, one.serial], allows: Infinity, isSure: true },
  { key: one => [one.name, one.bought], allows: 0, isSure: true },
  { key: one => [one.name, roundPrice(one)], allows: 0, isSure: true },
  { key: one => [one.name, one.room], allows: 0, isSure: true },
  { key: one => [one.name], allows: 0, isSure: true },
  { key: one => [one.name], allows: 1, isSure: false },
  { key: one => [one.name], allows: NEAR, isSure: false },
];

const RENAMED: Pass[] = [
  { key: one => [one.serial], allows: Infinity, isSure: false },
  { key: one => [one.barcode], allows: NEAR, isSure: false },
  { key: one => [one.bought, roundPrice(one)], allows: 1, isSure: false },
  {
    key: one => [/\d{3}/.test(one.story), one.story],
    allows: 0,
    isSure: false,
  },
  {
    key: one => [one.name.split(' ').pop(), roundPrice(one)],
    allows: 0,
    isSure: false,
  },
];

function keyIn(pass: Pass, thing: Identity): string | null {
  const parts = pass.key(thing);
  return parts.every(Boolean) ? parts.join('\n') : null;
}

/** The positions of the things whose name one of the `others` has too. */
function namesakesOf(others: Identity[], things: Identity[]): number[] {
  const names = new Set(others.map(({ name }) => name));
  return [...things.keys()].filter(at => names.has(things[at]!.name));
}

/** Adds to `matches`, which is by row. Each item stands for one row at most. */
export function matchRows(
  rows: Identity[],
  items: Identity[],
  matches: Map<number, Match>,
): void {
  const taken = new Set([...matches.values()].map(({ at }) => at));

  function match(pass: Pass, someRows: number[], someItems: number[]): void {
    if (matches.size === rows.length) return;
    const free = new Map<string, number[]>();
    for (const at of someItems) {
      const key = taken.has(at) ? null : keyIn(pass, items[at]!);
      if (key === null) continue;
      if (!free.has(key)) free.set(key, []);
      free.get(key)!.push(at);
    }
    if (free.size === 0) return;

    for (const position of someRows) {
      const row = rows[position]!;
      const key = matches.has(position) ? null : keyIn(pass, row);
      const alike = key !== null && free.get(key);
      if (!alike) continue;
      const at = alike
        .slice(0, MAX_NAMESAKES)
        .find(one => differences(row, items[one]!) <= pass.allows);
      if (at === undefined) continue;
      alike.splice(alike.indexOf(at), 1);
      taken.add(at);
      matches.set(position, { at, isSure: pass.isSure });
    }
  }

  const named = [namesakesOf(items, rows), namesakesOf(rows, items)] as const;
  for (const pass of BY_NAME) match(pass, ...named);
  for (const pass of RENAMED) match(pass, [...rows.keys()], [...items.keys()]);
}
