import { PLACE } from '../pieces';

import { areShowy, isSkirted, type Profile } from './profile';

const FAULTS = {
  /** One that would raise an eyebrow, and one that is only second best. */
  odd: 2,
  awkward: 0.6,
  /** Enough that a look goes without them. */
  oddShoes: 3,
  /** A denim jacket over a blazer. */
  bulk: 3.5,
  /** A man's shirt with heels. */
  otherWearer: 2.7,
};
const SMART_CASUAL = 3;

function isDressyCoat({ rail, is, traits }: Profile): boolean {
  return (
    rail === 'outer' &&
    (traits.formality === 'smart' ||
      Boolean(is['leather-jacket'] ?? is['fur-coat']))
  );
}

function isOddWithSportswear({ rail }: Profile, other: Profile): unknown {
  const { is, traits } = other;
  if (isSkirted(other) || is.blazer || is.blouse) return true;
  if (rail === 'shoes') return false;
  if (traits.type === 'shoes' || traits.type === 'heels') return true;
  if (rail === 'outer') return traits.collar === 'shirt';
  return (
    is.cardigan ?? is.shirt ?? is.jewellery ?? is.handbag ?? isDressyCoat(other)
  );
}

function isOddWithShoes({ is, traits }: Profile, other: Profile): unknown {
  const { dressiness, sleeves, season, collar, department } = other.traits;
  if (is['dress-shoes'] ?? is['boat-shoes'] ?? is['work-boots']) {
    if (isSkirted(other)) return traits.department !== 'women';
    const isOffDuty =
      other.is.shorts ?? other.is['cropped-trousers'] ?? other.is['tank-top'];
    return isOffDuty && !is['boat-shoes'];
  }
  if (is['flip-flops'] ?? is.slides) {
    if (other.is.dress) return season !== 'summer' && !other.isBold;
    return (other.is.trousers ?? sleeves === 'long') && season !== 'summer';
  }
  if (is.sandals && other.rail === 'outer')
    return other.traits.fabric !== 'denim';
  const isOfficeShirt =
    collar === 'shirt' &&
    season !== 'summer' &&
    [department, traits.department].includes('men');
  return is.sandals && (dressiness[0] >= SMART_CASUAL || isOfficeShirt);
}

/** Showy shoes want quiet clothes, or their own colour. */
function vies(shoes: Profile, other: Profile): boolean {
  return (
    areShowy(shoes) &&
    other.brightness > 0.5 &&
    other.traits.colour !== shoes.traits.colour
  );
}

function isOddWith(piece: Profile, other: Profile): unknown {
  const { is, traits, rail } = piece;
  const { type, formality } = other.traits;
  const isSportier = traits.formality === 'sporty' && formality !== 'sporty';
  if (isSportier && isOddWithSportswear(piece, other)) return true;
  if (rail === 'shoes')
    return vies(piece, other) || isOddWithShoes(piece, other);
  if (is.belt && other.rail === 'shoes') {
    const leathers = [traits.colour, other.traits.colour];
    return (
      leathers.includes('black') &&
      (leathers.includes('brown') || leathers.includes('beige'))
    );
  }
  if (is['baseball-cap'])
    return isSkirted(other) || formality === 'smart' || other.is.shirt;
  if (is.blouse) return other.isPullover;
  if (is.blazer && other.isPullover)
    return other.brightness > 0.7 || other.isPatterned;
  if (is.blazer && type === 'trousers' && formality === 'smart') {
    // It passes for the halves of two suits.
    const cloths = [traits.colour, other.traits.colour];
    return cloths.includes('black') && cloths.includes('navy');
  }
  if (is['fleece-jacket'] && isSkirted(other)) return true;
  if (is.fedora) return formality === 'sporty';
  if (is.shorts) {
    const areHeels = other.is.heels && !other.is.wedges;
    return (
      other.is.kurta ??
      other.is.blazer ??
      other.is.coat ??
      other.is.boots ??
      areHeels
    );
  }
  if (is.gilet) {
    const isTop = other.places & PLACE.top;
    return isSkirted(other) || (isTop && other.traits.sleeves !== 'long');
  }
  if (is['quarter-zip'])
    return isSkirted(other) || (other.is.heels ?? other.is['fur-coat']);
  if (is.sweatshirt ?? is['fleece-jacket']) {
    const isSmart =
      formality === 'smart' &&
      other.rail !== 'outer' &&
      !(other.is.trousers ?? other.is.loafers);
    return (
      type === 'dress' || isSmart || (other.is['fur-coat'] ?? other.is.heels)
    );
  }
  return false;
}

function isAwkwardWith(piece: Profile, other: Profile): unknown {
  const { is, traits, places } = piece;
  const { type, sleeves, formality } = other.traits;
  if (traits.formality === 'sporty' && places & PLACE.legs) {
    return (
      type === 'boots' ||
      (other.is.top && !other.traits.wornTo.includes('sport'))
    );
  }
  if (piece.rail === 'one-piece' && other.isClothing) {
    return piece.brightness * other.brightness > 0.4;
  }
  // What shows at a jumper's neck and hem is best a quiet shirt or T-shirt.
  if (piece.isPullover && other.rail === 'base') {
    const isLoud = other.isBold || other.brightness > 0.5;
    return isLoud || !(other.is['t-shirt'] ?? other.traits.collar === 'shirt');
  }
  if (is['polo-shirt'] ?? is['short-sleeved-shirt'] ?? is['flannel-shirt']) {
    return (
      type === 'skirt' ||
      type === 'heels' ||
      other.is['ballet-flats'] ||
      other.is.cardigan ||
      other.places & PLACE.blazer
    );
  }
  if (is.shorts) return sleeves === 'long';
  if (is['tank-top'] && traits.department === 'men')
    return formality === 'smart' || other.is.cardigan;
  if (is['dress-shoes']) {
    const isRelaxed =
      type === 'jeans' || type === 'polo' || other.traits.fabric === 'linen';
    return other.is['t-shirt'] ?? (isRelaxed && !is.brogues);
  }
  if (is.tie)
    return (
      other.isPatterned || (other.is.shirt && other.traits.colour === 'black')
    );
  if (is.suit) return other.isPullover && !other.is.turtleneck;
  if (traits.fabric === 'fleece' && isDressyCoat(other)) return true;
  if (is.sweatshirt ?? (is.top && traits.pattern === 'graphic')) {
    return (
      formality === 'smart' ||
      (is.sweatshirt ? type === 'skirt' : other.is.cardigan)
    );
  }
  if (is.sandals) return sleeves === 'long' && other.traits.season !== 'summer';
  if (is.loafers) return isSkirted(other) && formality === 'formal';
  if (is['knee-high-boots']) return type === 'trousers' || other.is.sweatshirt;
  if (is['running-shoes']) return formality === 'smart';
  if (is['fur-coat']) return other.is.sneakers ?? other.places & PLACE.blazer;
  if (is.cardigan)
    return other.places & PLACE.top && other.traits.fabric === 'knit';
  // A long or loose top wants a narrow leg.
  const isRoomyTop =
    is.top && (traits.fit === 'wide' || traits.length === 'thigh');
  return isRoomyTop && (type === 'skirt' || other.traits.fit === 'wide');
}

function isFeminine(profile: Profile): boolean {
  const { is, traits } = profile;
  if (traits.department === 'men') return false;
  const isByKind =
    is.blouse ?? is.heels ?? is['ballet-flats'] ?? is['fur-coat'];
  const isByCut =
    traits.department === 'women' &&
    (is.cardigan ?? is['tank-top'] ?? is.sandals ?? isSkirted(profile));
  return Boolean(isByKind ?? isByCut);
}

/** Trousers and sneakers are anyone's, but a man's shoes do not go with a dress. */
function wearerFault({ is, traits }: Profile, other: Profile): number {
  const { department } = other.traits;
  if (traits.department === 'children') {
    return department === 'children' ? 0 : FAULTS.odd;
  }
  if (traits.department !== 'men' || is.trousers || other.is.trousers) return 0;
  if (isFeminine(other) && !is.sneakers) return FAULTS.otherWearer;
  return department === 'women' ? FAULTS.awkward : 0;
}

/** A coat is cut to go over tailoring or another jacket, and a roomy jacket will do. */
function bulkFault({ rail, traits }: Profile, other: Profile): number {
  const isJacket = rail === 'outer' && traits.type !== 'coat';
  if (
    !isJacket ||
    !(other.places & PLACE.blazer || other.traits.type === 'jacket')
  )
    return 0;
  const isRoomy = traits.season === 'winter' || traits.rain === 'proof';
  return isRoomy ? FAULTS.awkward : FAULTS.bulk;
}

/** What the cut and style of one piece have against another. Ask it both ways round. */
export function styleFaults(piece: Profile, other: Profile): number {
  const hasShoes = (piece.places | other.places) & PLACE.feet;
  return (
    (isOddWith(piece, other) ? FAULTS[hasShoes ? 'oddShoes' : 'odd'] : 0) +
    (isAwkwardWith(piece, other) ? FAULTS.awkward : 0) +
    wearerFault(piece, other) +
    bulkFault(piece, other)
  );
}
