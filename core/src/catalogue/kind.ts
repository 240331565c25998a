import { capitalise } from '../basics/text';
import type { GarmentType } from '../schemas';

import { DRESS_CODES } from './dressCodes';
import { ROWS } from './kinds';
import { TYPE_LABELS } from './labels';
import { pluralOf } from './phrases';
import type { Cut, Facts, Row, Terms } from './row';

export type KindId = keyof typeof ROWS;

/** A kind of thing, with all that it takes from its broader kinds filled in. */
export interface Kind extends Facts {
  id: KindId;
  /** "Chelsea boots", "Sofa bed". */
  name: string;
  /** The name within a sentence: "Chelsea boots", "sofa bed". */
  noun: string;
  plural: string;
  broader: Kind | null;
  /** Too broad to be what a photo shows, as "furniture" is. */
  isGroup: boolean;
  terms: Terms;
  /** Null unless it is something to wear. */
  garment: Cut | null;
}

export const NO_CUT: Omit<Cut, 'type' | 'clo' | 'code'> = {
  layer: null,
  collar: 'none',
  rain: 'fine',
  sleeves: null,
  length: null,
  fit: 'regular',
  fabric: null,
  season: 'all',
  twoPiece: false,
};

const rows: Record<KindId, Row<KindId>> = ROWS;
const resolved = new Map<string, Kind>();

function resolve(id: KindId): Kind {
  const {
    is,
    noun = id.replace(/-/g, ' '),
    plural = pluralOf(noun),
    group,
    source,
    words,
    includes,
    lines,
    hints,
    prefixes,
    category,
    life,
    floor,
    logsUse,
    usd,
    resale,
    care,
    ...cut
  } = rows[id];
  const broader = is ? kindById(is) : null;
  // A test holds that each kind with no broader one states every fact.
  const usual = broader as Kind;
  return {
    id,
    name: capitalise(noun),
    noun,
    plural,
    broader,
    isGroup: group ?? false,
    terms: { words, includes, lines, hints, prefixes },
    category: category ?? usual.category,
    life: life ?? usual.life,
    floor: floor ?? usual.floor,
    logsUse: logsUse ?? usual.logsUse,
    usd: usd ?? usual.usd,
    resale: resale ?? usual.resale,
    care: care ?? usual.care,
    garment:
      cut.type || broader?.garment
        ? ({ ...NO_CUT, ...broader?.garment, ...cut } as Cut)
        : null,
  };
}

export function isKindId(id: string): id is KindId {
  return Object.prototype.hasOwnProperty.call(rows, id);
}

/** Null for an id that this release does not know. */
export function kindById(id: KindId): Kind;
export function kindById(id: string | null | undefined): Kind | null;
export function kindById(id: string | null | undefined): Kind | null {
  if (!id || !isKindId(id)) return null;
  let kind = resolved.get(id);
  if (!kind) resolved.set(id, (kind = resolve(id)));
  return kind;
}

/** Clothes first, and each broader kind before its narrower ones. */
export function allKinds(): Kind[] {
  return (Object.keys(rows) as KindId[]).map(id => kindById(id));
}

/** Whether it is that kind or a narrower one: sneakers are shoes. */
export function isA(kind: Kind | null, id: KindId): boolean {
  return kind !== null && (kind.id === id || isA(kind.broader, id));
}

/** Whether it is usually worn to work or a party. */
export function isDressy(kind: Kind | null): boolean {
  const settings = kind?.garment ? DRESS_CODES[kind.garment.code].wornTo : [];
  return settings.includes('work') || settings.includes('party');
}

/** The kind that says no more than a garment's type does. They share a name. */
export function kindOfType(type: GarmentType): Kind {
  return kindById(TYPE_LABELS[type].toLowerCase().replace(/ /g, '-') as KindId);
}
