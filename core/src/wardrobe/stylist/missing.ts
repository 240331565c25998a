import { uniq } from 'es-toolkit/array';

import { listWords, plural } from '../../basics/text';
import { MAX_PIECES, type Occasion, type Slot } from '../../schemas';
import {
  missingSlots,
  type Piece,
  PLACE,
  type Rail,
  railOf,
  slotOf,
  unavailability,
} from '../pieces';

import { type Conditions, forConditions } from './conditions';
import type { Judge } from './judge';
import { dressinessOf } from './occasion';
import { isChilds, type Profile, profileOf } from './profile';
import { isWinterCoat } from './weather';
import { isTooThin, tooPlainTop } from './wholeLook';

interface Lack {
  what: string;
  where: Rail | Slot;
}

/** In clo. However much is worn under a lighter jacket, it is no coat for the cold. */
const FLIMSY = 0.4;

const BETTER: Record<Occasion, string> = {
  casual: 'everyday',
  work: 'smarter',
  party: 'dressier',
  sport: 'sports',
};

function better({ rail }: Profile, occasion: Occasion): string {
  const sort = BETTER[occasion];
  if (rail === 'shoes') return `${sort} shoes`;
  if (rail === 'bottom') return `${sort} trousers`;
  const noun =
    rail === 'outer' ? 'coat' : rail === 'one-piece' ? 'outfit' : 'top';
  return `${occasion === 'casual' ? 'an' : 'a'} ${sort} ${noun}`;
}

function shoesFor({ weather, rain, occasion = 'casual' }: Conditions): string {
  if (occasion !== 'casual')
    return `${occasion === 'sport' ? 'sports' : occasion} shoes to go with it`;
  return `${rain || weather === 'cold' ? 'sturdy ' : ''}shoes to go with it`;
}

/** The coat that a look should have, unless the one that it has will do. */
function betterCoat(look: Profile[], conditions: Conditions): string | null {
  const coat = look.find(({ rail }) => rail === 'outer');
  const isWarmEnough =
    coat &&
    coat.traits.clo >= FLIMSY &&
    (isWinterCoat(coat) || !isTooThin(look, conditions));
  if (conditions.weather === 'cold' && !isWarmEnough) return 'a warm coat';
  if (conditions.rain && coat?.traits.rain !== 'proof')
    return 'a raincoat or an umbrella';
  const isOutdressed =
    coat && look.some(it => it.traits.dressiness[0] > dressinessOf(coat)[1]);
  return isOutdressed ? 'a smarter coat' : null;
}

/** What a look would need to be right. What the owner chose is never at fault. */
function lacksOf(
  judge: Judge,
  pieces: readonly Piece[],
  kept: readonly Piece[],
): Lack[] {
  const { occasion } = judge.conditions;
  const profiles = pieces.map(profileOf);
  const coat = betterCoat(profiles, judge.conditions);
  const lacks: Lack[] = coat ? [{ what: coat, where: 'outer' }] : [];
  if (profiles.some(isWinterCoat) && isTooThin(profiles, judge.conditions)) {
    lacks.push({ what: 'a warm layer', where: 'middle' });
  }
  const plainTop = tooPlainTop(profiles, judge.conditions);
  for (const { profile, short } of pieces.map(judge.consider)) {
    const { piece, rail } = profile;
    const fallsShort = short > 0 || profile === plainTop;
    if (
      occasion &&
      rail &&
      fallsShort &&
      !(coat && rail === 'outer') &&
      !kept.includes(piece)
    ) {
      lacks.push({ what: better(profile, occasion), where: rail });
    }
  }
  if (!profiles.some(({ places }) => places & PLACE.feet)) {
    lacks.push({ what: shoesFor(judge.conditions), where: 'shoes' });
  }
  return lacks;
}

/** Points to pieces that the owner has, but that are being washed. */
function inTheLaundry(
  judge: Judge,
  garments: readonly Piece[],
  lacks: Lack[],
): string {
  const washing = garments.filter(
    piece =>
      unavailability(piece) === 'laundry' &&
      lacks.some(
        ({ where }) => where === railOf(piece) || where === slotOf(piece),
      ) &&
      judge.consider(piece).short === 0,
  ).length;
  return washing > 0
    ? ` The laundry holds ${plural(washing, 'piece')} that might do.`
    : '';
}

/** Points to pieces whose labels keep them out, in case those are wrong. */
function passedOver(pool: readonly Piece[]): string {
  const untyped = pool.filter(piece => !slotOf(piece)).length;
  const count = untyped || pool.filter(isChilds).length;
  const label = untyped ? 'with no type yet' : 'labelled as made for children';
  return count > 0
    ? ` Your closet has ${plural(count, 'piece')} ${label}.`
    : '';
}

/** For a look that is only the nearest to be had, what it lacks. */
export function missingFrom(
  judge: Judge,
  garments: readonly Piece[],
  pieces: readonly Piece[],
  kept: readonly Piece[] = [],
): string | undefined {
  const lacks = lacksOf(judge, pieces, kept);
  if (lacks.length === 0) return undefined;
  const list = listWords(uniq(lacks.map(({ what }) => what)));
  return `Missing: ${list}.${inTheLaundry(judge, garments, lacks)}`;
}

/** Why no look can keep these pieces, or null when one may. */
export function objectionTo(kept: readonly Piece[]): string | null {
  for (const piece of kept) {
    const reason = unavailability(piece);
    if (reason === 'laundry') return `“${piece.name}” is in the laundry.`;
    if (reason) return `“${piece.name}” is not available to wear.`;
    if (!slotOf(piece)) return `Give “${piece.name}” a type to style it.`;
  }
  return null;
}

/** Says what the closet lacks, once it is known that no look can be made. */
export function whyNoLook(
  judge: Judge,
  garments: readonly Piece[],
  pool: readonly Piece[],
  kept: readonly Piece[],
): string {
  const purpose = forConditions(judge.conditions);
  const usable = [
    ...kept,
    ...pool.filter(it => judge.consider(it).short < Infinity),
  ];
  const lacks = missingSlots(usable.filter(slotOf)).map(slot => ({
    what: `a ${slot}`,
    where: slot,
  }));
  if (lacks.length > 0) {
    const hint = inTheLaundry(judge, garments, lacks) || passedOver(pool);
    return `You need ${listWords(lacks.map(({ what }) => what))}${purpose}.${hint}`;
  }
  if (kept.length + missingSlots(kept).length > MAX_PIECES) {
    return `A look holds up to ${MAX_PIECES} pieces. Keep fewer to leave room.`;
  }
  if (judge.owner.hasDismissedAny) {
    return `No look is left${purpose} that you have not turned down. Add a piece to get new ones.`;
  }
  return usable.some(piece => slotOf(piece) === 'one-piece') && kept.length < 2
    ? `You need shoes or a layer to go with it${purpose}.`
    : `You need a top and a bottom that go together${purpose}.`;
}
