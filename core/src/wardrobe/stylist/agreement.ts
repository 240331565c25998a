import { PLACE } from '../pieces';

import { dressinessOf } from './occasion';
import { isHalfASuit, type Profile } from './profile';

/** A tie or a waistcoat, which goes over a shirt and nothing else. */
export function needsShirt({ is }: Profile): boolean {
  return Boolean(is.tie ?? is.waistcoat ?? is['sweater-vest'] ?? is.cufflinks);
}

/** How many steps of dressiness lie between two pieces. */
export function stepsApart(one: Profile, other: Profile): number {
  const first = dressinessOf(one);
  const second = dressinessOf(other);
  return Math.max(0, first[0] - second[1], second[0] - first[1]);
}

function fitsUnderBlazer({ is, traits }: Profile): boolean {
  if (is.waistcoat) return true;
  const isBulky = is.sweatshirt ?? is['chunky-sweater'] ?? is['quarter-zip'];
  return traits.type === 'sweater' && !isBulky;
}

function fitsUnderPullover(
  { is, traits }: Profile,
  pullover: Profile,
): boolean {
  if (traits.length !== 'hip') return false;
  if (pullover.is.turtleneck) return Boolean(is['thermal-top']);
  if (is['t-shirt']) return true;
  if (pullover.is['quarter-zip']) return Boolean(is.shirt ?? is['polo-shirt']);
  return !(pullover.is.sweatshirt ?? is['tank-top'] ?? is['rugby-shirt']);
}

/** The step of dressiness above which shoes are too polished for track wear. */
const NEAT = 2;

function isTrackWear({ is, traits }: Profile): boolean {
  const isMadeForSport =
    is.joggers ?? is.tracksuit ?? is['sports-shorts'] ?? is['sports-leggings'];
  return Boolean(isMadeForSport) && traits.formality === 'sporty';
}

function refuses(piece: Profile, other: Profile): boolean {
  const { is, places } = piece;
  const { collar, type } = other.traits;
  if (other.places & PLACE.top) {
    if (is.tie ?? is.cufflinks)
      return collar !== 'shirt' || other.traits.fabric === 'linen';
    if (needsShirt(piece)) return type !== 'shirt' && type !== 'blouse';
    if (piece.isPullover) return !fitsUnderPullover(other, piece);
  }
  if (is.tie) {
    const hidesIt =
      other.isPullover && (collar !== 'none' || other.is.sweatshirt);
    return Boolean(hidesIt) || type === 'skirt';
  }
  if (places & PLACE.blazer) {
    if (other.places & PLACE.knit) return !fitsUnderBlazer(other);
    if (other.places & PLACE.legs && isHalfASuit(piece)) {
      const isTailored =
        other.rail === 'bottom' && other.traits.formality !== 'casual';
      return !isTailored || piece.traits.colour !== other.traits.colour;
    }
  }
  if (other.rail === 'shoes' && isTrackWear(piece)) {
    return other.traits.dressiness[0] > 0 && other.traits.dressiness[1] > NEAT;
  }
  if (piece.traits.type === 'sandals') {
    const isCosy = other.isPullover || other.traits.fabric === 'fleece';
    return isCosy || type === 'coat' || type === 'suit';
  }
  if (is.belt && other.places & PLACE.legs) {
    return (
      other.traits.formality === 'sporty' ||
      !(other.is.trousers ?? other.is.suit)
    );
  }
  return false;
}

/** Whether the rules allow two pieces in one look. A coat is worn whatever is under it. */
export function agree(one: Profile, other: Profile): boolean {
  if (one.places & other.places) return false;
  if (one.rail === 'accessory' && one.traits.type === other.traits.type)
    return false;
  const hasCoat = (one.places | other.places) & PLACE.coat;
  if (!hasCoat && stepsApart(one, other) > 0) return false;
  return !refuses(one, other) && !refuses(other, one);
}
