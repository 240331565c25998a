import { type Kind, type KindId, type Traits, traitsOf } from '../../catalogue';
import type { Colour, Fabric, Pattern } from '../../schemas';
import {
  isPullover,
  oncePerPiece,
  type Piece,
  placesOf,
  type Rail,
  railOf,
} from '../pieces';

/** What the rules ask of a piece, worked out once. */
export interface Profile {
  piece: Piece;
  traits: Traits;
  /** Its kind and every broader one. */
  is: Partial<Record<KindId, true>>;
  rail: Rail | null;
  places: number;
  isPullover: boolean;
  /** Neither shoes nor an accessory. */
  isClothing: boolean;
  /** How much its colour draws the eye: 0 for a neutral, 1 for a bright. */
  brightness: number;
  isPatterned: boolean;
  /** A print or many colours, where stripes, checks and dots are classic. */
  isBold: boolean;
}

const BRIGHTNESS: Partial<Record<Colour, number>> = {
  olive: 0.3,
  gold: 0.3,
  blue: 0.5,
  burgundy: 0.7,
  teal: 0.9,
  green: 0.9,
  yellow: 1,
  orange: 1,
  red: 1,
  pink: 1,
  purple: 1,
  multi: 1,
};

const BOLD: (Pattern | null)[] = ['floral', 'graphic', 'patterned'];
const DARK: (Colour | null)[] = ['black', 'navy', 'burgundy', 'brown'];

const EVENING_FABRICS: (Fabric | null)[] = [
  'silk',
  'satin',
  'velvet',
  'sequin',
  'lace',
  'chiffon',
];

const lineages = new Map<Kind, Profile['is']>();

function lineageOf(kind: Kind | null): Profile['is'] {
  if (!kind) return {};
  let lineage = lineages.get(kind);
  if (!lineage) {
    lineage = { ...lineageOf(kind.broader), [kind.id]: true };
    lineages.set(kind, lineage);
  }
  return lineage;
}

export const profileOf = oncePerPiece((piece): Profile => {
  const traits = traitsOf(piece);
  const { colour, fabric, pattern } = traits;
  const rail = railOf(piece);
  const isBlueDenim = fabric === 'denim' && colour === 'blue';
  const isMotley = colour === 'multi' && rail !== 'shoes';
  return {
    piece,
    traits,
    is: lineageOf(traits.kind),
    rail,
    places: placesOf(piece),
    isPullover: isPullover(piece),
    isClothing: rail !== 'shoes' && rail !== 'accessory',
    brightness: colour && !isBlueDenim ? (BRIGHTNESS[colour] ?? 0) : 0,
    isPatterned: isMotley || (pattern ?? 'solid') !== 'solid',
    isBold: isMotley || BOLD.includes(pattern),
  };
});

/** Clothes that stay on indoors. */
export function isIndoors({ isClothing, rail }: Profile): boolean {
  return isClothing && rail !== 'outer';
}

/** Its kind may be smart, but the owner or its photo says otherwise. */
export function isLabelledCasual(profile: Profile): boolean {
  return profile.piece.clothing.formality === 'casual' && isIndoors(profile);
}

export function isDark({ traits: { colour, shade } }: Profile): boolean {
  return shade === 'dark' || DARK.includes(colour);
}

export function drawsTheEye({ brightness, isPatterned }: Profile): boolean {
  return isPatterned || brightness >= 0.5;
}

export function hasEveningFabric({ traits }: Profile): boolean {
  return EVENING_FABRICS.includes(traits.fabric);
}

export function isSkirted({ traits: { type } }: Profile): boolean {
  return type === 'skirt' || type === 'dress';
}

/** A skirt or dress that ends above the knee. */
export function isMini(profile: Profile): boolean {
  return isSkirted(profile) && profile.traits.length === 'thigh';
}

export function baresShoulders({ traits }: Profile): boolean {
  const { layer, sleeves } = traits;
  return (
    layer === 'base' && (sleeves === 'sleeveless' || sleeves === 'strapless')
  );
}

export function baresLegs(profile: Profile): boolean {
  const { length, twoPiece } = profile.traits;
  return isSkirted(profile) && length !== 'ankle' && !twoPiece;
}

export function isChilds(piece: Piece): boolean {
  return traitsOf(piece).department === 'children';
}

/** Where most is labelled as a child's, the closet is taken to be one's. */
export function isChildsCloset(garments: readonly Piece[]): boolean {
  const theirs = garments.filter(it => it.clothing.department === 'children');
  return theirs.length > garments.length / 2;
}

const SUIT = /\b(suit|tuxedo)\b/i;

/** The jacket or the trousers of a suit that was added as two pieces. */
export function isHalfASuit({ piece, traits, rail }: Profile): boolean {
  return (
    (traits.type === 'blazer' || rail === 'bottom') && SUIT.test(piece.name)
  );
}

export function baresFeet({ is }: Profile): boolean {
  return Boolean(is['ballet-flats'] ?? is.mules ?? is['canvas-shoes']);
}

/** Heels or dressy boots in a bright colour. */
export function areShowy({ is, brightness, traits }: Profile): boolean {
  return (
    Boolean(is.heels ?? is.boots) &&
    brightness > 0.7 &&
    traits.wornTo.includes('party')
  );
}

/** One that is worn for the weather alone, as a puffer is. */
export function isPlainCoat({ rail, traits }: Profile): boolean {
  return rail === 'outer' && traits.dressiness[0] === 0;
}
