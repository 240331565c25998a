import {
  type Clothing,
  type Colour,
  type Department,
  type Formality,
  type GarmentType,
  type Length,
  type Pattern,
  type Sleeves,
  SLOT_OF_TYPE,
  type Warmth,
} from '../schemas';

import {
  DRESS_CODES,
  type DressCode,
  type DressCodeId,
  EVENING_TYPES,
  goesOut,
} from './dressCodes';
import { CLOTHS } from './fabrics';
import { type Kind, kindOfType, NO_CUT } from './kind';
import { readLabels, type Said } from './labelWords';
import { kindOf, type Named } from './readKind';
import type { Cut } from './row';

/** All that is known of a garment: its labels, else its name, else its kind. */
export interface Traits extends Omit<Cut, 'type' | 'code'>, DressCode {
  kind: Kind | null;
  type: GarmentType | null;
  colour: Colour | null;
  /** Charcoal is a dark grey. It holds only while the colour is the name's. */
  shade: NonNullable<Said['shade']>[number] | null;
  pattern: Pattern | null;
  warmth: Warmth;
  department: Department;
}

type Hems = Partial<Record<NonNullable<Said['hem']>[number], Length>>;

const SKIRT_HEMS: Hems = {
  short: 'thigh',
  knee: 'knee',
  midi: 'calf',
  long: 'ankle',
};
const HEMS_OF_TYPE: Partial<Record<GarmentType, Hems>> = {
  skirt: SKIRT_HEMS,
  dress: SKIRT_HEMS,
  coat: { ...SKIRT_HEMS, cropped: 'hip', long: 'calf' },
  shorts: { knee: 'knee', long: 'knee' },
  boots: { knee: 'knee', long: 'knee' },
};

function hemsOf(type: GarmentType): Hems {
  const slot = SLOT_OF_TYPE[type];
  if (HEMS_OF_TYPE[type]) return HEMS_OF_TYPE[type];
  if (slot === 'top' || slot === 'layer')
    return { cropped: 'waist', long: 'thigh' };
  return slot === 'bottom' ? { cropped: 'calf' } : {};
}

/** The labels that a name states outright, which a new garment is given. */
type NamedLabels = Pick<
  Clothing,
  'type' | 'colour' | 'pattern' | 'fabric' | 'sleeves' | 'length'
>;

function stated(said: Said, type: GarmentType | null): NamedLabels {
  const hem = said.hem?.[0];
  return {
    type,
    colour: said.colour?.[0] ?? null,
    // "Printed floral" is floral: the vaguest pattern gives way.
    pattern:
      said.pattern?.find(it => it !== 'patterned') ?? said.pattern?.[0] ?? null,
    // The fabric nearest the noun is the garment's: "lace-trimmed silk top".
    fabric:
      said.fabric?.filter(it => it !== 'knit').pop() ??
      said.fabric?.[0] ??
      null,
    sleeves: said.sleeves?.[0] ?? null,
    length: (type && hem && hemsOf(type)[hem]) ?? null,
  };
}

export function labelsInName(
  name: string,
  type: GarmentType | null,
): NamedLabels {
  return stated(readLabels(name), type);
}

const CODE_OF_FORMALITY: Record<Formality, DressCodeId> = {
  sporty: 'sporty',
  casual: 'neat',
  smart: 'smart-casual',
  formal: 'business',
};

/** No word takes slippers out of doors, or a hoodie to the office. */
function restyled(usual: DressCode, id: DressCodeId | undefined): DressCode {
  if (!id || !goesOut(usual)) return usual;
  const code = DRESS_CODES[id];
  if (
    code.formality === usual.formality &&
    code.formality !== 'casual' &&
    goesOut(code)
  )
    return usual;
  const wornTo = code.wornTo.filter(
    setting => setting !== 'work' || usual.wornTo.includes(setting),
  );
  return { ...code, wornTo };
}

function dressCodeOf(
  usual: Cut,
  named: DressCodeId | undefined,
  formality: Formality | null | undefined,
): DressCode {
  // Nobody plays in a tennis bracelet, or keeps a wedding ring for weddings.
  const isNamedLoosely = usual.type === 'jewellery';
  const code = restyled(
    DRESS_CODES[usual.code],
    isNamedLoosely ? undefined : named,
  );
  if (!formality || formality === code.formality) return code;
  // To call a fleece casual does not make it as neat as a casual shirt.
  const isEased = formality === 'casual' && code.formality === 'sporty';
  const isForEvening =
    formality === 'formal' && EVENING_TYPES.includes(usual.type);
  const id = isEased
    ? 'leisure'
    : isForEvening
      ? 'evening'
      : CODE_OF_FORMALITY[formality];
  return { ...restyled(code, id), formality };
}

/**
 * Shares of the insulation. Short against long sleeves is ASHRAE 55's ratio
 * for a shirt, and the others are model-labelled.
 */
const SLEEVE_SHARES: Record<Sleeves, number> = {
  strapless: 0.6,
  sleeveless: 0.65,
  short: 0.76,
  'three-quarter': 0.9,
  long: 1,
};
const LENGTH_SHARES: Record<Length, number> = {
  waist: 0.6,
  hip: 0.7,
  thigh: 0.8,
  knee: 0.9,
  calf: 0.95,
  ankle: 1,
};
const WARMTH_FACTORS: Record<Warmth, number> = {
  light: 0.75,
  medium: 1,
  warm: 1.25,
};

function cloOf(
  usual: Cut,
  { sleeves, length, warmth }: Pick<Traits, 'sleeves' | 'length' | 'warmth'>,
): number {
  let clo = usual.clo * WARMTH_FACTORS[warmth];
  if (sleeves && usual.sleeves) {
    clo *= SLEEVE_SHARES[sleeves] / SLEEVE_SHARES[usual.sleeves];
  }
  if (length && usual.length && usual.layer) {
    clo *= LENGTH_SHARES[length] / LENGTH_SHARES[usual.length];
  }
  return Math.round(clo * 100) / 100;
}

/** A stored type that is not the kind's gives the shape; the kind, the rest. */
function usualCut(kind: Kind | null, type: GarmentType): Cut {
  const own = kind?.garment;
  if (own?.type === type) return own;
  const plain = kindOfType(type).garment!;
  return own
    ? { ...plain, code: own.code, rain: own.rain, season: own.season }
    : plain;
}

function resolve(garment: Named): Traits {
  const own = garment.clothing ?? {};
  const kind = kindOf(garment);
  const type = own.type ?? kind?.garment?.type ?? null;
  const cut = type && usualCut(kind, type);
  const usual = cut ?? NO_CUT;
  const said = readLabels(garment.name);
  const named = stated(said, type);

  const colour = own.colour ?? named.colour;
  const fabric = own.fabric ?? named.fabric ?? usual.fabric;
  const cloth = fabric && fabric !== usual.fabric ? CLOTHS[fabric] : {};
  const shape = {
    sleeves: own.sleeves ?? (usual.sleeves && (named.sleeves ?? usual.sleeves)),
    length: own.length ?? named.length ?? usual.length,
    warmth: own.warmth ?? said.warmth?.[0] ?? cloth.warmth ?? 'medium',
  };
  const code = cut
    ? dressCodeOf(cut, said.code?.[0] ?? cloth.code, own.formality)
    : DRESS_CODES.unseen;
  // Spelled out, because spreading took half the time of reading a closet.
  return {
    sleeves: shape.sleeves,
    length: shape.length,
    warmth: shape.warmth,
    wornTo: code.wornTo,
    formality: code.formality,
    dressiness: code.dressiness,
    kind,
    type,
    fabric,
    colour,
    shade: colour === named.colour ? (said.shade?.[0] ?? null) : null,
    pattern: own.pattern ?? named.pattern,
    season: own.season ?? said.season?.[0] ?? cloth.season ?? usual.season,
    rain: said.rain?.[0] ?? cloth.rain ?? usual.rain,
    fit: own.fit ?? said.fit?.[0] ?? usual.fit,
    department: own.department ?? said.department?.[0] ?? 'anyone',
    clo: cut ? cloOf(cut, shape) : 0,
    layer: usual.layer,
    collar: usual.collar,
    twoPiece: usual.twoPiece,
  };
}

const resolved = new WeakMap<Named, Traits>();

export function traitsOf(garment: Named): Traits {
  let traits = resolved.get(garment);
  if (!traits) resolved.set(garment, (traits = resolve(garment)));
  return traits;
}
