import type { Occasion } from '../../schemas';
import { type Piece, PLACE, type Rail } from '../pieces';

import { type Conditions, FOR_OCCASION } from './conditions';
import { isDaywear, isFestive } from './evening';
import type { Candidate, Judge } from './judge';
import { stepsShort } from './occasion';
import {
  baresFeet,
  isIndoors,
  isLabelledCasual,
  isMini,
  isPlainCoat,
  type Profile,
  profileOf,
} from './profile';
import { isWinterCoat } from './weather';
import {
  areOffDuty,
  isOutdressed,
  isTooThin,
  keepsWarm,
  letsDown,
  tooPlainTop,
} from './wholeLook';

/** One way in which a look falls short. */
export interface Lack {
  /** What would mend it. */
  what: string;
  where: Rail;
  /** Whether a piece in the closet is such a thing. */
  isMetBy: (candidate: Pick<Candidate, 'profile' | 'short'>) => boolean;
  /** What to say instead when the closet has one, though this look has not. */
  caveat: string;
}

const BETTER: Record<Occasion, string> = {
  casual: 'everyday',
  work: 'smarter',
  party: 'dressier',
  sport: 'sports',
};

const PARTS: Record<Rail, string> = {
  base: 'top',
  middle: 'top',
  bottom: 'trousers',
  'one-piece': 'outfit',
  outer: 'coat',
  shoes: 'shoes',
  accessory: 'accessory',
};

const TOO_LIGHT = 'Light for a cold day.';

const WARM_COAT: Lack = {
  what: 'a warm coat',
  where: 'outer',
  isMetBy: ({ profile }) => isWinterCoat(profile),
  caveat: TOO_LIGHT,
};

const WARM_LAYER: Lack = {
  what: 'a warm layer',
  where: 'middle',
  isMetBy: ({ profile }) => profile.places === PLACE.knit,
  caveat: TOO_LIGHT,
};

const WARM_SHOES: Lack = {
  what: 'warmer shoes',
  where: 'shoes',
  isMetBy: ({ profile }) => Boolean(profile.is.boots),
  caveat: 'The shoes are light for a cold day.',
};

const RAINCOAT: Lack = {
  what: 'a raincoat or an umbrella',
  where: 'outer',
  isMetBy: ({ profile: { rail, traits } }) =>
    rail === 'outer' && traits.rain === 'proof',
  caveat: 'Take an umbrella.',
};

const SMARTER_COAT: Lack = {
  what: 'a smarter coat',
  where: 'outer',
  isMetBy: ({ profile: { rail, traits } }) =>
    rail === 'outer' && traits.formality === 'smart',
  caveat: 'The coat is plainer than the rest.',
};

const EVENING_WEAR: Lack = {
  what: 'party clothes',
  where: 'base',
  isMetBy: ({ profile }) => isIndoors(profile) && isFestive(profile),
  caveat: 'More daytime than party.',
};

/** Sneakers with jeans, and no collar or tailoring to lift them. */
function areWeekendShoes({ is, piece }: Profile, look: Profile[]): boolean {
  return (
    Boolean(is.sneakers) &&
    !piece.clothing.occasions?.work &&
    look.some(it => it.is.jeans) &&
    !look.some(it => it.is.shirt ?? it.is.blouse ?? it.is.blazer)
  );
}

/** A top or dress that its label keeps from work, unless the owner wears it there. */
function isDressedDown(profile: Profile, occasion?: Occasion): boolean {
  return (
    occasion === 'work' &&
    (profile.places & PLACE.top) > 0 &&
    isLabelledCasual(profile) &&
    !profile.piece.clothing.occasions?.work
  );
}

/** Whether it does for the occasion with no help from other pieces. */
function isUpTo(
  { profile, short }: Pick<Candidate, 'profile' | 'short'>,
  occasion: Occasion,
): boolean {
  const isTooPlain =
    tooPlainTop([profile], { occasion }) ??
    (occasion === 'party' && areOffDuty(profile));
  return short === 0 && !isTooPlain && !isDressedDown(profile, occasion);
}

function better(rail: Rail, occasion: Occasion): Lack {
  const part = PARTS[rail];
  const article = occasion === 'casual' ? 'an ' : 'a ';
  const subject =
    rail === 'shoes'
      ? 'shoes are'
      : `${rail === 'bottom' ? 'bottom half' : part} is`;
  return {
    what: `${part.endsWith('s') ? '' : article}${BETTER[occasion]} ${part}`,
    where: rail,
    isMetBy: it => PARTS[it.profile.rail!] === part && isUpTo(it, occasion),
    caveat: `The ${subject} a stretch for ${FOR_OCCASION[occasion]}.`,
  };
}

function shoesFor({ weather, rain, occasion = 'casual' }: Conditions): Lack {
  const sturdy = rain || weather === 'cold' ? 'sturdy ' : '';
  const sort = {
    casual: sturdy,
    sport: 'sports ',
    work: 'work ',
    party: 'party ',
  };
  return {
    what: `${sort[occasion]}shoes to go with it`,
    where: 'shoes',
    isMetBy: it => it.profile.rail === 'shoes' && isUpTo(it, occasion),
    caveat: 'No shoes are a sure match, so take your pick.',
  };
}

/** The coat that a look should have, unless the one that it has will do. */
function betterCoat(look: Profile[], conditions: Conditions): Lack | null {
  const coat = look.find(({ rail }) => rail === 'outer');
  const isWarmEnough = coat && keepsWarm(coat, look);
  const isOverPartyDress =
    conditions.occasion === 'party' && look.some(({ is }) => is.dress);
  const isTooPlain =
    coat &&
    (isOutdressed(coat, look) || (isOverPartyDress && isPlainCoat(coat)));
  if (conditions.weather === 'cold' && !isWarmEnough) {
    const isShort =
      coat &&
      conditions.occasion !== 'sport' &&
      stepsShort(coat, conditions, true) > 0;
    return isTooPlain || isShort
      ? { ...WARM_COAT, what: 'a warmer, smarter coat' }
      : WARM_COAT;
  }
  if (conditions.rain && coat?.traits.rain !== 'proof') return RAINCOAT;
  return isTooPlain ? SMARTER_COAT : null;
}

/** What a look would need to be right. What the owner chose is never at fault. */
export function lacksOf(
  { conditions, consider }: Judge,
  pieces: readonly Piece[],
  kept: readonly Piece[] = [],
): Lack[] {
  const { occasion, weather } = conditions;
  const profiles = pieces.map(profileOf);
  const coat = betterCoat(profiles, conditions);
  const lacks = coat ? [coat] : [];
  if (profiles.some(isWinterCoat) && isTooThin(profiles, conditions)) {
    lacks.push(WARM_LAYER);
  }
  const plainTop = tooPlainTop(profiles, conditions);
  for (const { profile, short } of pieces.map(consider)) {
    const { piece, rail } = profile;
    const fallsShort =
      short > 0 ||
      profile === plainTop ||
      isDressedDown(profile, occasion) ||
      letsDown(profile, profiles, conditions) ||
      (occasion === 'work' && areWeekendShoes(profile, profiles));
    const isExcused = kept.includes(piece) || (coat && rail === 'outer');
    if (occasion && rail && fallsShort && !isExcused) {
      const lack = better(rail, occasion);
      const isTooShort =
        occasion === 'work' && rail === 'bottom' && isMini(profile);
      lacks.push(
        isTooShort ? { ...lack, what: `a longer skirt or ${lack.what}` } : lack,
      );
    }
  }
  const isAccountedFor =
    lacks.some(({ where }) => where !== 'outer' && where !== 'shoes') ||
    kept.map(profileOf).some(isIndoors);
  if (!isAccountedFor && isDaywear(profiles, conditions))
    lacks.push(EVENING_WEAR);
  if (!profiles.some(({ places }) => places & PLACE.feet)) {
    lacks.push(shoesFor(conditions));
  }
  if (weather === 'cold' && occasion !== 'party') {
    const shoes = profiles.find(baresFeet);
    if (shoes && !kept.includes(shoes.piece)) lacks.push(WARM_SHOES);
  }
  return lacks;
}
