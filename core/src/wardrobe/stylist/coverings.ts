import { PLACE } from '../pieces';

import { needsShirt } from './agreement';
import type { Candidate } from './judge';
import type { Shortlist } from './shortlist';

/** Every way to cover the body, given what is kept. */
export function coverings(
  { base, middle, bottom, 'one-piece': onePiece }: Shortlist,
  kept: readonly Candidate[],
): Candidate[][] {
  const keeps = (place: number): boolean =>
    kept.some(({ profile }) => profile.places & place);
  const isPullover = (it: Candidate): boolean => it.profile.isPullover;
  const wantsShirt = kept.some(it => needsShirt(it.profile));
  const isCovered = keeps(PLACE.top) || (kept.some(isPullover) && !wantsShirt);

  const pullovers = wantsShirt && !isCovered ? [] : middle.filter(isPullover);
  const tops = [...(isCovered ? [] : base), ...pullovers].map(top => [top]);
  if (isCovered) tops.push([]);
  if (keeps(PLACE.legs)) return tops;
  return [...bottom, ...onePiece, ...middle]
    .filter(({ profile }) => profile.places & PLACE.legs)
    .flatMap(legs =>
      legs.profile.places & PLACE.top
        ? [[legs]]
        : tops.map(top => [...top, legs]),
    );
}
