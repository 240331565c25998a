import { groupBy, uniq } from 'es-toolkit/array';

import { capitalise, listWords } from '../../../basics/text';
import { LIST_TYPE_LABELS } from '../../../belongings/lists';
import type { Category, CategoryKind, Item, ListType } from '../../../schemas';
import type { Context } from '../../evidence';
import type { PlaceFilter } from '../../query';
import { formsOf, nameOf, plainName } from '../../things/names';

import { phrasesIn, SKIPPED } from './cues';
import { ARTICLES, PREPOSITIONS } from './filler';

/** The words that this home gives a meaning to. */
export interface HomeWords {
  /** Rooms, boxes, borrowers, lists and outfits, by each way of saying them. */
  filters: Map<string, PlaceFilter>;
  /** Places within rooms, by their labels and by their last words. */
  places: Map<string, PlaceFilter>;
  categories: Map<string, Category>;
  /** Every word of a name, a brand or a model. */
  nameWords: Set<string>;
  /** Whether a name has these words in a row. A last word of "|" is its end. */
  inName(words: readonly string[]): boolean;
}

type Entry = [phrase: string, filter: PlaceFilter];

/** The words of a line mean one room, unless the home has rooms called both. */
const ROOMS = [
  'living room, lounge, sitting room, front room, family room, livingroom',
  'office, study, home office',
  'attic, loft',
  'hall, hallway, entrance, entryway, foyer',
  'basement, cellar',
  'bathroom, loo, toilet, washroom',
  'bedroom, bed room, master bedroom, main bedroom',
  'spare room, guest room, guest bedroom, spare bedroom',
  'utility room, laundry room, utility',
  'garden, yard, backyard',
  'kitchen',
  'garage',
  'shed',
  'dining room',
  'nursery, kids room, playroom',
  'balcony',
  'pantry',
  'conservatory',
].map(line => line.split(', '));

const LISTS: Record<ListType, string> = {
  moving:
    'move, moving, moving/move/packing list, house move, moving day/date/house',
  donation:
    'donation/donate/donations/charity list/pile/pickup/bag/box, am/are donating, is/are going to charity/goodwill, is/are going to charity shop, am/are/be taking to charity/goodwill, am/are/be taking to charity shop, the donation/clearout, the clear out',
  report: 'report, insurance report/list/schedule',
  trip: 'trip, trip list',
};

const CATEGORIES: Partial<Record<CategoryKind, string>> = {
  electronics: 'tech gadgets devices electricals technology',
  sports: 'sporting',
  collectibles: 'collectables',
  keepsakes: 'heirlooms mementos',
};

/** As a question's phrases are looked up: without the words that they skip. */
function keyOf(label: string): string {
  return plainName(label)
    .split(' ')
    .filter(word => word && !SKIPPED.has(word))
    .join(' ');
}

/** One entry for each way of saying a label. Labels that share one go together. */
function entriesFor(
  by: PlaceFilter['by'],
  labels: (string | null)[],
  waysToSay: (key: string) => string[],
): Entry[] {
  const ways = uniq(labels).flatMap(label =>
    label ? uniq(waysToSay(keyOf(label))).map(way => ({ way, label })) : [],
  );
  return Object.values(groupBy(ways, ({ way }) => ` ${way}`)).map(alike => {
    const keys = alike.map(({ label }) => label);
    return [alike[0]!.way, { by, keys, label: listWords(keys, 'or') }];
  });
}

function roomsOf({ home }: Context): Entry[] {
  const own = Object.values(home.rooms).map(({ id, name }): Entry => [
    keyOf(name),
    { by: 'room', label: name, keys: [id] },
  ]);
  const usual = ROOMS.flatMap(words => {
    const [, room] = own.find(([name]) => words.includes(name)) ?? [];
    return words.map((word): Entry => [
      word,
      room ?? { by: 'room', label: capitalise(word), keys: [] },
    ]);
  });
  return [...usual, ...own];
}

/** "January clear-out" is also "the January list" and "the clear-out pile". */
function waysToSayList(key: string): string[] {
  const words = key.split(' ');
  const parts = words
    .flatMap((_, at) => [words.slice(0, at + 1), words.slice(at)])
    .filter(part => !part.every(word => PREPOSITIONS.has(word)))
    .flatMap(part => [part.join(' '), part.join('')]);
  return [key, ...parts.flatMap(part => [`${part} list`, `${part} pile`])];
}

function listsOf({ lists, outfits }: Context): Entry[] {
  const byType = phrasesIn(LISTS).flatMap(([phrase, type]): Entry[] => {
    const all = lists.filter(list => list.type === type);
    const open = all.filter(list => !list.completedAt);
    const meant = open.length > 0 ? open : all;
    if (meant.length === 0 && phrase === 'trip') return [];
    const label =
      listWords(meant.map(list => list.title)) || LIST_TYPE_LABELS[type];
    return [[phrase, { by: 'list', label, keys: meant.map(list => list.id) }]];
  });
  const byTitle = entriesFor(
    'list',
    lists.map(list => list.title),
    waysToSayList,
  ).map(([way, filter]): Entry => [
    way,
    {
      ...filter,
      keys: lists
        .filter(list => filter.keys.includes(list.title))
        .map(list => list.id),
    },
  ]);
  return [
    ...byTitle,
    ...outfits.map(({ id, name }): Entry => [
      keyOf(name),
      { by: 'outfit', label: name, keys: [id] },
    ]),
    ...byType,
  ];
}

function waysToSayBox(key: string): string[] {
  const [, stem = '', number = ''] = /^(.*?) ?(\d*)$/.exec(key) ?? [];
  if (stem === 'box' || stem === '') return [`box ${number}`];
  return [
    ...(number ? [key, `${stem} box ${number}`] : []),
    ...(key.includes('box') ? [key] : []),
    `box ${key}`,
    `${key} box`,
    `${stem} box`,
    `${stem} boxes`,
  ];
}

function waysToSayPerson(key: string): string[] {
  const words = key.split(' ');
  return [
    key,
    ...words
      .filter(it => !ARTICLES.has(it) && !PREPOSITIONS.has(it))
      .slice(0, 1),
  ];
}

/** "Luxury goods" answers to "luxury", and "Books and games" to either. */
function waysToSayCategory({ name, kind }: Category): string[] {
  const parts = keyOf(name).split(' and ');
  return [
    keyOf(name),
    ...parts.map(part => part.replace(/ (goods|items|things|stuff)$/, '')),
    ...((kind && CATEGORIES[kind]?.split(' ')) ?? []),
  ].flatMap(formsOf);
}

type ItemWords = Pick<HomeWords, 'places' | 'nameWords' | 'inName'> & {
  borrowers: Entry[];
};

function itemWordsOf(items: readonly Item[]): ItemWords {
  const names = items.map(nameOf).join('\n');
  const nameWords = new Set(names.split(' '));
  return {
    nameWords,
    borrowers: entriesFor(
      'borrower',
      items.map(item => item.lentTo),
      waysToSayPerson,
    ),
    places: new Map(
      entriesFor(
        'place',
        items.map(item => item.place),
        key => [key, key.split(' ').at(-1)!],
      ),
    ),
    inName: words =>
      words.reduce(
        (starts, word) =>
          formsOf(word)
            .filter(form => nameWords.has(form))
            .flatMap(form => starts.map(start => `${start}${form} `))
            .filter(run => names.includes(run)),
        [' '],
      ).length > 0,
  };
}

// An edit replaces the list, so its words hold from one question to the next.
const itemWords = new WeakMap<readonly Item[], ItemWords>();

export function homeWordsOf(context: Context): HomeWords {
  const { everything: items, home, boxes } = context;
  if (!itemWords.has(items)) itemWords.set(items, itemWordsOf(items));
  const { borrowers, ...words } = itemWords.get(items)!;
  return {
    ...words,
    filters: new Map([
      ...borrowers,
      ...entriesFor('box', [...boxes.values()], waysToSayBox),
      ...listsOf(context),
      ...roomsOf(context),
    ]),
    categories: new Map(
      Object.values(home.categories).flatMap(category =>
        waysToSayCategory(category).map(way => [way, category] as const),
      ),
    ),
  };
}
