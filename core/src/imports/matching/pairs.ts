import { once } from 'es-toolkit/function';

import type { ReadRow, SheetItem } from '../../schemas';
import { type ExistingRecords, nameKey, placeNames } from '../existing';
import { paragraphs } from '../story';

import { type Identity, identityOf } from './identity';
import { type Match, matchRows } from './matcher';
import { ownNames } from './places';
import type { Held } from './update';

/** A row, and whatever is or may be the same thing. */
export interface Pair {
  row: ReadRow;
  held?: Held;
  isSure?: boolean;
  /** An earlier row with the same ID, or the same name and serial number. */
  earlier?: ReadRow;
}

/** A row as the new item that it would be. */
export function itemOf({ stated, assumed, notes }: ReadRow): SheetItem {
  const story = paragraphs(stated.story, notes.join('\n'));
  const clothing = (stated.clothing ?? assumed.clothing) && {
    ...assumed.clothing,
    ...stated.clothing,
  };
  return {
    ...assumed,
    ...stated,
    ...(story && { story }),
    ...(clothing && { clothing }),
  };
}

function heldIn(existing: ExistingRecords): Held[] {
  const names = placeNames(existing);
  const lots = new Set(existing.items.map(({ lotId }) => lotId));
  return existing.items.map(item => ({
    ...item,
    category: names.get(item.categoryId),
    room: names.get(item.roomId ?? ''),
    isDivided: item.lotId !== null || lots.has(item.id),
  }));
}

/** Every item starts as active, so that says nothing about which it is. */
function identityOfHeld(item: Held): Identity {
  return {
    ...identityOf(item),
    ...(item.status === 'active' && { status: '' }),
  };
}

function matchesById(rows: ReadRow[], held: Held[]): Map<number, Match> {
  const positions = new Map(held.map(({ id }, at) => [id, at]));
  return new Map(
    rows.flatMap(({ id = '' }, position) => {
      const at = positions.get(id);
      return at === undefined
        ? []
        : [[position, { at, isSure: true }] as const];
    }),
  );
}

/** The items that rows are in all but their room, where more than a name shows it. */
function twinsOf(
  rows: ReadRow[],
  said: Identity[],
  held: Held[],
  known: Identity[],
): Map<ReadRow, Held> {
  const matches = matchesById(rows, held);
  matchRows(
    said.map(one => ({ ...one, room: '' })),
    known,
    matches,
  );
  const twins = [...matches].flatMap(([position, { at, isSure }]) => {
    const [row, item] = [rows[position]!, held[at]!];
    const isProven = (['price', 'bought', 'serial', 'barcode'] as const).some(
      detail => said[position]![detail] && known[at]![detail],
    );
    return isSure && isProven && row.id !== item.id
      ? [[row, item] as const]
      : [];
  });
  // One twin alone may well be a second of the same thing, in another room.
  return new Map(twins.length > 1 ? twins : []);
}

/** Finds each row among the owner's items, and spells its room and category as they do. */
export function pairRows(read: ReadRow[], existing: ExistingRecords): Pair[] {
  const held = heldIn(existing);
  const known = held.map(identityOfHeld);
  // A colour that was only read from the name may have been corrected since.
  const said = read.map(row =>
    identityOf({ ...itemOf(row), clothing: row.stated.clothing }),
  );

  const twins = once(() => twinsOf(read, said, held, known));
  const twinOf = (row: ReadRow): Held | undefined => twins().get(row);
  const roomOf = ownNames('room', read, existing.rooms, twinOf);
  const categoryOf = ownNames('category', read, existing.categories, twinOf);
  const rows = read.map(row => {
    const [room, category] = [roomOf(row), categoryOf(row)];
    return {
      ...row,
      stated: {
        ...row.stated,
        ...(room && { room }),
        ...(category && { category }),
      },
    };
  });

  const matches = matchesById(rows, held);
  matchRows(
    said.map((one, at) => ({
      ...one,
      room: nameKey(rows[at]!.stated.room ?? ''),
    })),
    known,
    matches,
  );

  const firsts = new Map<string, ReadRow>();
  return rows.map((row, position) => {
    const { name, serial } = said[position]!;
    const key = row.id ?? (serial && `${name}\n${serial}`);
    const earlier = firsts.get(key);
    if (key && !earlier) firsts.set(key, row);
    const match = matches.get(position);
    return {
      row,
      earlier,
      held: match && held[match.at],
      isSure: match?.isSure,
    };
  });
}
