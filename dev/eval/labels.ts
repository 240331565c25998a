import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import { isA, isKindId, type Kind, type KindId } from '@almirah/core/catalogue';
import { type GarmentType, TYPES_BY_SLOT } from '@almirah/core/schemas';

import { readTable } from '../../training/valuation/table';

export interface Labelled {
  label: string;
  /** Photos of things name where they are from. Those of garments do not. */
  source?: string;
  fits(kind: Kind): boolean;
}

/** Labels of the clothing data set that are not simply one of our types. */
const TYPES_OF_LABEL: Record<string, readonly GarmentType[]> = {
  longsleeve: ['long-sleeve', 'sweater'],
  outwear: ['jacket', 'coat'],
  pants: ['trousers', 'jeans', 'leggings'],
  undershirt: ['tank'],
  top: ['tank'],
  shoes: TYPES_BY_SLOT.shoes,
};

/** Labels of the sets of things that are not simply a kind's id. */
const KINDS_OF_LABEL: Record<string, KindId[]> = {
  backpacks: ['backpack'],
  belts: ['belt'],
  binocular: ['binoculars'],
  boot: ['boots'],
  caps: ['baseball-cap', 'flat-cap'],
  cellphone: ['mobile-phone'],
  chair: ['chair', 'garden-chair'],
  clutches: ['clutch'],
  cup: ['cup', 'mug'],
  'electric fan': ['fan'],
  'formal shoes': ['dress-shoes'],
  handbags: ['handbag'],
  headphone: ['headphones'],
  'inline skate': ['roller-skates'],
  kettle: ['electric-kettle'],
  'microwave oven': ['microwave'],
  mufflers: ['scarf'],
  rings: ['ring'],
  scarves: ['scarf'],
  sneaker: ['sneakers'],
  'soccer ball': ['football'],
  'sports shoes': ['sneakers'],
  'stuffed animal': ['soft-toy'],
  ties: ['tie'],
  'waffle iron': ['waffle-maker'],
  wallets: ['wallet'],
  watches: ['watch'],
  'weighing scale': ['kitchen-scales', 'bathroom-scales'],
  'wifi router': ['router'],
  wrench: ['spanner'],
  wristwatch: ['watch'],
};

/** A garment must be of its label's type; a thing, of its kind or a narrower one. */
function testFor(label: string, source?: string): Labelled['fits'] {
  if (!source) {
    const types = TYPES_OF_LABEL[label] ?? [label];
    return kind => types.some(type => type === kind.garment?.type);
  }
  const id = label.toLowerCase().replaceAll(' ', '-');
  const ids = KINDS_OF_LABEL[label] ?? (isKindId(id) && [id]);
  if (!ids) throw new Error(`The label "${label}" is no kind.`);
  return kind => ids.some(wanted => isA(kind, wanted));
}

/** Each photo's row in the folder's labels.csv, by the photo's path. */
export function labelsIn(folder: string): [string, Labelled][] {
  const path = join(folder, 'labels.csv');
  if (!existsSync(path)) return [];
  return readTable<'file' | 'label' | 'source'>(path).map(
    ({ file, label, source }) => [
      join(folder, file),
      { label, source, fits: testFor(label, source) },
    ],
  );
}

/** Settings are chosen on one half of the things, and reported on the other. */
export function isForTuning(path: string): boolean {
  return hash('sha256', basename(path), 'buffer')[0]! % 2 === 0;
}
