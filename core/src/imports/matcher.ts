import { omit, pickBy } from 'es-toolkit/object';

import { readKind } from '../catalogue';
import { checked, diff, EditError } from '../records';
import {
  type Category,
  type ImportedItem,
  type Item,
  type Room,
  type SheetField,
  type SheetItem,
  sheetItemSchema,
} from '../schemas';

import { CHOICES } from './choices';
import { byName, type ExistingRecords, nameKey, placeNames } from './existing';
import { sheetLabel } from './fields';
import {
  type Cells,
  guessedClothing,
  namesClothes,
  statedClothing,
} from './garments';
import { cellsOfItem } from './itemSheet';
import { type Conventions, readValues } from './readItem';

/** Bounds the work on a sheet whose rows nearly all have the same name. */
const MAX_NAMESAKES = 200;

function holds(whole: object | null, part: object = {}): boolean {
  return Object.keys(part).every(
    key => whole?.[key as keyof object] === part[key as keyof object],
  );
}

/** A condition in the owner's own words, such as "Scuffed", joins the story. */
function withConditionNoted(cells: Cells, item?: Item): Cells {
  if (!cells.condition || CHOICES.condition(cells.condition)) return cells;
  const { condition, story = item?.story ?? '', ...rest } = cells;
  const note = `${sheetLabel('condition')}: ${condition}`;
  const noted = story.includes(note) ? story : `${story}\n\n${note}`.trim();
  return { ...rest, story: noted };
}

/** Decides whether each row is a new item, a changed one or one already there. */
export class Matcher {
  private readonly conventions: Conventions;
  private readonly isCloset: boolean;
  private readonly categories: Map<string, Category>;
  private readonly rooms: Map<string, Room>;
  private readonly names: Map<string, string>;
  private readonly byId = new Map<string, Item>();
  private readonly namesakes = new Map<string, Item[]>();
  private readonly matched = new Set<Item>();

  constructor(
    existing: ExistingRecords,
    conventions: Conventions,
    isCloset: boolean,
  ) {
    this.conventions = conventions;
    this.isCloset = isCloset;
    this.categories = byName(existing.categories);
    this.rooms = byName(existing.rooms);
    this.names = placeNames(existing);
    for (const item of existing.items) {
      const alike = this.namesakes.get(nameKey(item.name)) ?? [];
      alike.push(item);
      this.namesakes.set(nameKey(item.name), alike);
      this.byId.set(item.id, item);
    }
  }

  /** Null when the row would change nothing. Throws an `EditError` if bad. */
  match(cells: Cells): ImportedItem | null {
    const own = this.byId.get(CHOICES.id(cells.id ?? '') ?? '');
    if (own) return this.matchOwn(own, withConditionNoted(cells, own));
    if (!cells.name) throw new EditError('invalid', 'It has no name');

    const noted = withConditionNoted(cells);
    const read = this.readNew(noted);
    const same = this.takeSame(read);
    if (!same) return { action: 'add', ...read };
    return this.compare(
      same,
      noted === cells ? read : this.readNew(withConditionNoted(cells, same)),
    );
  }

  /**
   * A name and a serial number identify a thing. Without one, only an item that
   * has all that the row says is the same thing, and each item only once.
   */
  private takeSame(read: SheetItem): Item | undefined {
    const { name, category, room, clothing, ...plain } = read;
    const places = {
      ...(category && {
        categoryId: this.categories.get(nameKey(category))?.id,
      }),
      ...(room && { roomId: this.rooms.get(nameKey(room))?.id }),
    };
    const isSame = (item: Item): boolean =>
      plain.serial
        ? item.serial === plain.serial
        : holds(item, plain) &&
          holds(item, places) &&
          // The type is a guess, which the owner may have corrected.
          holds(item.clothing, clothing && omit(clothing, ['type']));

    const namesakes = this.namesakes.get(nameKey(name)) ?? [];
    const position = namesakes
      .slice(0, MAX_NAMESAKES)
      .findIndex(item => !this.matched.has(item) && isSame(item));
    return position < 0 ? undefined : namesakes.splice(position, 1)[0];
  }

  /** Reads only the cells that differ from what we would export today. */
  private matchOwn(item: Item, cells: Cells): ImportedItem | null {
    if (this.matched.has(item)) {
      const message = 'An earlier row has the same ID. Clear it to add a copy';
      throw new EditError('invalid', message);
    }
    this.matched.add(item);

    const exported = cellsOfItem(item, this.names);
    const edited: Cells = pickBy(
      cells,
      (cell, field) => cell !== exported[field]?.replace(/\r\n?/g, '\n'),
    );
    if (Object.keys(edited).length === 0) return null;

    const { name, status } = exported;
    const conventions = { ...this.conventions, currency: item.currency };
    const values = readValues({ name, status, ...edited }, conventions);
    const clothing = statedClothing(edited);
    const hasClothing = Object.keys(clothing).length > 0;
    return this.compare(
      item,
      this.check({ ...values, ...(hasClothing && { clothing }) }),
    );
  }

  private readNew(cells: Cells): SheetItem {
    const values = readValues(cells, this.conventions);
    const { category = '' } = cells;
    const known = this.categories.get(nameKey(category));

    // Another account's export says exactly what is a garment, and which.
    if (CHOICES.id(cells.id ?? '')) {
      const clothing = statedClothing(cells);
      const isGarment = known?.isClothing || Object.keys(clothing).length > 0;
      return this.check({ ...values, ...(isGarment && { clothing }) });
    }
    const isGarment =
      CHOICES.type(cells.type ?? '') ||
      (known ? known.isClothing : this.isCloset || namesClothes(category)) ||
      (!category && readKind(cells.name ?? '')?.category === 'clothing');
    if (!isGarment) return this.check(values);

    // "Tops" and "Shoes" are told by the type, and need no categories.
    if (!known) delete values.category;
    return this.check({ ...values, clothing: guessedClothing(cells) });
  }

  /** Validates a row, and spells its category and room as the owner does. */
  private check(values: object): SheetItem {
    const item = checked(sheetItemSchema, values);
    const { category, room } = item;
    if (category)
      item.category = this.categories.get(nameKey(category))?.name ?? category;
    if (room) item.room = this.rooms.get(nameKey(room))?.name ?? room;
    return item;
  }

  private compare(item: Item, read: SheetItem): ImportedItem | null {
    const { category, room, ...wanted } = read;
    const moved = (name: string | undefined, id: string | null): boolean =>
      name !== undefined &&
      nameKey(name) !== nameKey(this.names.get(id ?? '') ?? '');
    const changes = {
      ...diff('items', item, wanted)?.fields,
      ...(moved(category, item.categoryId) && { category }),
      ...(moved(room, item.roomId) && { room }),
    } as Partial<SheetItem>;

    const { clothing, ...plain } = changes;
    const fields = Object.keys({ ...plain, ...clothing }) as SheetField[];
    if (fields.length === 0) return null;
    return {
      action: 'update',
      id: item.id,
      name: item.name,
      currency: item.currency,
      ...changes,
      changed: fields.map(sheetLabel),
    };
  }
}
