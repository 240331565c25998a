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
  // Several times quicker than spreading them.
  const item = Object.assign({}, assumed, stated);
  if (story) item.story = story;
  if (clothing) item.clothing = clothing;
  return item;
}

function heldIn(existing: ExistingRecords): (at: number) => Held {
  const names = placeNames(existing);
  const lots = new Set(existing.items.map(({ lotId }) => lotId));
  return at => {
    const item = existing.items[at]!;
    return {
      ...item,
      category: names.get(item.categoryId),
      room: names.get(item.roomId ?? ''),
      isDivided: item.lotId !== null || lots.has(item.id),
    };
  };
}

function identitiesIn({ items, rooms }: ExistingRecords): Identity[] {
  const roomKeys = new Map(rooms.map(({ id, name }) => [id, nameKey(name)]));
  return items.map(item => {
    const identity = identityOf(item);
    identity.room = roomKeys.get(item.roomId ?? '') ?? '';
    // Every item starts as active, so that says nothing about which it is.
    if (item.status === 'active') identity.status = '';
    return identity;
  });
}

function matchesById(
  rows: ReadRow[],
  { items }: ExistingRecords,
): Map<number, Match> {
  const positions = new Map(items.map(({ id }, at) => [id, at]));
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
  existing: ExistingRecords,
  known: Identity[],
): Map<ReadRow, Held> {
  const matches = matchesById(rows, existing);
  matchRows(
    said.map(one => ({ ...one, room: '' })),
    known,
    matches,
  );
  const heldAt = heldIn(existing);
  const twins = [...matches].flatMap(([position, { at, isSure }]) => {
    const [row, item] = [rows[position]!, heldAt(at)];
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
  const heldAt = heldIn(existing);
  const known = identitiesIn(existing);
  // A colour that was only read from the name may have been corrected since.
  const said = read.map(row =>
    identityOf(Object.assign(itemOf(row), { clothing: row.stated.clothing })),
  );

  const twins = once(() => twinsOf(read, said, existing, known));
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

  const matches = matchesById(rows, existing);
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
      held: match && heldAt(match.at),
      isSure: match?.isSure,
    };
  });
}
