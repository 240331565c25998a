import { partition, uniq } from 'es-toolkit/array';

import { listWords, plural } from '../../basics/text';
import { MAX_PIECES, type Slot } from '../../schemas';
import {
  missingSlots,
  type Piece,
  type Rail,
  railOf,
  slotOf,
  unavailability,
} from '../pieces';

import { forConditions } from './conditions';
import type { Judge } from './judge';
import { type Lack, lacksOf } from './lacks';
import { stepsShort } from './occasion';
import { isChilds, profileOf } from './profile';
import { isOnOffer } from './suiting';
import { weatherMisfit } from './weather';

/** Points to pieces that the owner has, but that are being washed. */
function inTheLaundry(
  judge: Judge,
  garments: readonly Piece[],
  lacks: { where: Rail | Slot }[],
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

/** Whether the closet has what a look lacks, and if so what keeps it back. */
type Stock = 'owned' | 'tooWarm' | 'childs' | 'absent';

function stockOf(
  { conditions, consider }: Judge,
  garments: readonly Piece[],
  { isMetBy }: Lack,
): Stock {
  let stock: Stock = 'absent';
  for (const piece of garments) {
    if (!isOnOffer(piece)) continue;
    const profile = profileOf(piece);
    const short = stepsShort(profile, conditions, true);
    if (short === Infinity || !isMetBy({ profile, short })) continue;
    if (consider(piece).short < Infinity) return 'owned';
    const misfit = weatherMisfit(profile, conditions);
    if (!misfit) stock = 'childs';
    else if (
      misfit === 'warm' &&
      conditions.weather === 'hot' &&
      !isChilds(piece)
    )
      stock = 'tooWarm';
  }
  return stock;
}

const stocks = new WeakMap<Judge, Record<string, Stock>>();

/** Only what the closet lacks is called missing. For the rest there is a caveat. */
export function noteOn(
  judge: Judge,
  garments: readonly Piece[],
  lacks: Lack[],
): string | undefined {
  if (lacks.length === 0) return undefined;
  const known = stocks.get(judge) ?? {};
  stocks.set(judge, known);
  const stock = (lack: Lack): Stock =>
    (known[lack.what + lack.caveat] ??= stockOf(judge, garments, lack));
  const [owned, absent] = partition(lacks, it => stock(it) === 'owned');
  const sentences = uniq(owned.map(({ caveat }) => caveat));
  const list = listWords(uniq(absent.map(({ what }) => what)));
  const when = absent.some(it => stock(it) === 'tooWarm')
    ? ' for the heat'
    : '';
  if (absent.length > 0) sentences.push(`Missing${when}: ${list}.`);
  if (absent.some(it => it.where === 'outer' && stock(it) === 'childs'))
    sentences.push('Pieces labelled as a child’s are left out.');
  return sentences.join(' ');
}

/** For a look that is only the nearest to be had, what it lacks. */
export function missingFrom(
  judge: Judge,
  garments: readonly Piece[],
  pieces: readonly Piece[],
  kept: readonly Piece[],
): string | undefined {
  const lacks = lacksOf(judge, pieces, kept);
  const note = noteOn(judge, garments, lacks);
  return note && note + inTheLaundry(judge, garments, lacks);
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
