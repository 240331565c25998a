import { maxBy } from 'es-toolkit/array';

import { spanText } from '../../basics/dates';
import { capitalise, listWords } from '../../basics/text';
import { typeNoun } from '../../catalogue';
import type { Colour, Pattern } from '../../schemas';
import { mainPieces, type Piece, PLACE } from '../pieces';

import { type Conditions, FOR_OCCASION } from './conditions';
import { isDaywear, isFestive } from './evening';
import type { Judge } from './judge';
import type { Owner } from './owner';
import {
  baresShoulders,
  drawsTheEye,
  isHalfASuit,
  isIndoors,
  isLabelledCasual,
  type Profile,
  profileOf,
} from './profile';
import { COMFORT, isWinterCoat } from './weather';
import { cloOf, isTooThin, tooPlainTop, wantsTights } from './wholeLook';

interface Subject {
  all: Profile[];
  /** Without shoes and accessories. */
  clothes: Profile[];
  /** The clothes, less a top that its layers hide and a loud coat, which is seldom a choice. */
  onShow: Profile[];
  owner: Owner;
  conditions: Conditions;
  /** Whether every piece is right for the conditions. */
  isApt: boolean;
}

/** Three weeks is longer than an ordinary turn through the wash. */
const NEGLECTED_DAYS = 21;
/** From here on, months read better than weeks. */
const MONTHS_FROM_DAYS = 63;

/** In letters. A card shows two lines, and would cut off what follows. */
const ROOM_BEFORE_ADVICE = 56;

export const PATTERN_NOUNS: Partial<Record<Pattern, string>> = {
  striped: 'stripes',
  checked: 'checks',
  dotted: 'dots',
  floral: 'florals',
  graphic: 'print',
  patterned: 'print',
};

function nounOf({ traits: { kind, type } }: Profile): string {
  if (kind && kind.garment?.type === type) return kind.noun;
  return type ? typeNoun(type) : 'piece';
}

/** "The boots keep", "The shirt and blazer keep", "The coat keeps". */
function they(profiles: Profile[], verb: string): string {
  const nouns = profiles.map(nounOf);
  const isPlural = nouns.length > 1 || /[^s]s$/.test(nouns[0]!);
  return `The ${listWords(nouns)} ${verb}${isPlural ? '' : 's'}`;
}

function rain({ clothes, conditions }: Subject): string | null {
  const coat = clothes.find(
    it => it.rail === 'outer' && it.traits.rain === 'proof',
  );
  return conditions.rain && coat
    ? `${they([coat], 'keep')} the rain off`
    : null;
}

function neglected({ all, owner }: Subject): string | null {
  const daysOf = ({ piece, rail }: Profile): number =>
    rail === 'accessory' ? 0 : (owner.daysSinceWorn(piece) ?? 0);
  const longest = maxBy(all, daysOf)!;
  const days = daysOf(longest);
  if (days < NEGLECTED_DAYS) return null;
  const span =
    days < MONTHS_FROM_DAYS ? `${Math.floor(days / 7)} weeks` : spanText(days);
  return `${longest.piece.name} not worn for ${span}`;
}

function occasion({ all, onShow, conditions, isApt }: Subject): string | null {
  const { occasion: setting } = conditions;
  if (!isApt || !setting || setting === 'casual') return null;
  if (setting !== 'sport' && onShow.some(isLabelledCasual)) return null;
  const indoors = all.filter(
    it => it.rail !== 'outer' && (it.rail !== 'accessory' || it.is.tie),
  );
  const [least, most] = setting === 'sport' ? [0, 0] : [2, 5];
  const leading = indoors
    .filter(({ traits: { wornTo, dressiness, type }, rail }) => {
      const isMadeForIt = dressiness[0] >= least && dressiness[0] <= most;
      if (
        setting === 'party' &&
        (rail === 'bottom' || type === 'shoes') &&
        wornTo.includes('work')
      )
        return false;
      return wornTo.includes(setting) && (isMadeForIt || rail === 'one-piece');
    })
    .sort(
      (one, other) =>
        Number(other.isClothing && other.rail !== 'bottom') -
        Number(one.isClothing && one.rail !== 'bottom'),
    )
    .slice(0, 2);
  if (leading.length === 0) return null;
  if (setting === 'sport') return `${they(leading, 'let')} you move freely`;
  const jeans = indoors.find(({ is }) => is.jeans);
  const purpose = setting === 'work' ? 'work' : 'an evening out';
  if (jeans) return `${they(leading, 'smarten')} up jeans for ${purpose}`;
  const festive = setting === 'party' ? leading.filter(isFestive) : [];
  return festive.some(it => it.isClothing && !it.is.shirt)
    ? `${they(festive, 'set')} the tone for ${purpose}`
    : `${they(leading, 'make')} it smart enough for ${purpose}`;
}

function isAiry(profile: Profile): boolean {
  const { is, piece, traits } = profile;
  // A dress has short sleeves by its kind only for want of a label.
  const { sleeves } = is.dress ? piece.clothing : traits;
  return (
    is.shorts ?? is.sandals ?? (sleeves === 'short' || baresShoulders(profile))
  );
}

function weather({ all, clothes, conditions }: Subject): string | null {
  const layers = clothes.filter(
    it => it.rail === 'middle' || it.rail === 'outer',
  );
  const outermost = layers[layers.length - 1];
  if (conditions.weather === 'hot') {
    if (clothes.some(({ traits }) => traits.fabric === 'linen'))
      return 'Linen keeps you cool in the heat';
    const airy = all.filter(isAiry);
    return cloOf(all) <= COMFORT.hot.most && airy.length > 0
      ? `${they(airy.slice(0, 2), 'keep')} you cool in the heat`
      : null;
  }
  if (conditions.weather === 'cold') {
    if (outermost?.rail !== 'outer' || isTooThin(all, conditions)) return null;
    if (!isWinterCoat(outermost)) {
      const [under] = layers.slice(-2, -1);
      return under
        ? `${they([under], 'add')} warmth under the ${nounOf(outermost)}`
        : null;
    }
    return `${they(layers.slice(-2), 'keep')} out the cold`;
  }
  const isSpare =
    outermost &&
    !outermost.traits.twoPiece &&
    !isHalfASuit(outermost) &&
    clothes.some(
      it => it !== outermost && (it.places & PLACE.top || it.isPullover),
    );
  const when =
    conditions.occasion === 'party'
      ? 'once you are indoors'
      : 'if the day warms up';
  return conditions.weather === 'mild' && !conditions.rain && isSpare
    ? `${they([outermost], 'come')} off ${when}`
    : null;
}

function favourite({ all, owner }: Subject): string | null {
  const [top, bottom] = mainPieces(all.map(({ piece }) => piece));
  const times = top && bottom ? owner.timesWornTogether(top, bottom) : 0;
  return times > 1 ? `A pairing you have worn ${times} times` : null;
}

function shadesOf(profiles: Profile[]): string[] {
  const shades = profiles.map(({ traits: { colour, fabric } }) =>
    fabric === 'denim' && [null, 'blue', 'navy'].includes(colour)
      ? 'denim'
      : colour,
  );
  return shades.includes(null) ? [] : [...new Set(shades as string[])];
}

function hueOf({ traits: { colour, fabric } }: Profile): Colour | null {
  return colour === 'navy' || (!colour && fabric === 'denim') ? 'blue' : colour;
}

/** A camera takes pale blue for grey and black for navy, so no neutral is named from it. */
function isSurelyItsColour({ piece, brightness }: Profile): boolean {
  return !piece.clothing.cutoutKey || brightness > 0.7;
}

/** One piece draws the eye, and the others are known to be quiet. */
function accent({ clothes, onShow }: Subject): string | null {
  const [loud, ...rivals] = onShow.filter(drawsTheEye);
  const others = onShow.filter(it => it !== loud);
  const quiet = shadesOf(others);
  if (!loud || rivals.length > 0 || quiet.length === 0) return null;
  if (clothes.some(it => it.rail === 'outer' && drawsTheEye(it))) return null;
  const { pattern, colour } = loud.traits;
  const blendsIn = onShow.some(it => it !== loud && hueOf(it) === hueOf(loud));
  if (blendsIn && !loud.isPatterned) return null;
  const print =
    pattern === 'graphic' ? 'printed' : pattern !== 'solid' && pattern;
  const look = print || (colour === 'multi' ? 'colourful' : colour);
  if (onShow.every(isSurelyItsColour)) {
    const verb = quiet.length > 1 ? 'let' : 'lets';
    return `${capitalise(listWords(quiet))} ${verb} the ${look} ${nounOf(loud)} stand out`;
  }
  return `${they(others.slice(0, 1), 'balance')} the ${look} ${nounOf(loud)}`;
}

function colour({ all, onShow }: Subject): string | null {
  for (const piece of onShow) {
    const shade = piece.traits.colour;
    const echo = all.find(it => !it.isClothing && it.traits.colour === shade);
    const isSure = echo && [echo, piece].every(isSurelyItsColour);
    if (isSure && shade && shade !== 'black' && shade !== 'multi') {
      return `${they([echo], 'pick')} up the ${shade} of the ${nounOf(piece)}`;
    }
  }
  const shades = shadesOf(onShow);
  const isQuiet = !onShow.some(drawsTheEye);
  if (!isQuiet || shades.length === 0 || onShow.length < 2) return null;
  if (!onShow.every(isSurelyItsColour)) {
    const worn = onShow.filter(isIndoors);
    return worn[1] ? `${they(worn, 'make')} an easy colour match` : null;
  }
  return shades.length === 1
    ? `All in ${shades[0]}, for one clean line`
    : `${capitalise(listWords(shades))} are easy together`;
}

/** Only news once most of the closet has been worn. */
function unworn({ clothes, owner }: Subject): string | null {
  const fresh = clothes.find(it => owner.daysSinceWorn(it.piece) === null);
  return fresh && owner.hasWornMost()
    ? `${fresh.piece.name} not worn yet`
    : null;
}

/** With nothing else to say, a look is only described. */
function plain({ all, onShow, isApt, conditions }: Subject): string {
  const { occasion: setting } = conditions;
  const easy = all.filter(it => it.traits.formality !== 'smart').slice(0, 2);
  if (isApt && setting === 'casual' && easy.length > 0) {
    return `${they(easy, 'keep')} it easy on a day off`;
  }
  const main = onShow.filter(isIndoors).slice(0, 2);
  if ((setting === 'work' || setting === 'party') && main.length > 0) {
    const how = isApt && !main.some(isLabelledCasual) ? '' : ' at a pinch';
    return `The ${listWords(main.map(nounOf))} will do for ${FOR_OCCASION[setting]}${how}`;
  }
  const [first, second] = all.map(({ piece }) => piece.name);
  return second ? `${first} with ${second}` : first!;
}

/** The most telling first. Each gives null unless it is true of the look. */
const TELLERS = {
  rain,
  neglected,
  occasion,
  weather,
  favourite,
  accent,
  colour,
  unworn,
};

export type ReasonKind = keyof typeof TELLERS | 'plain';

export interface Reason {
  reasonKind: ReasonKind;
  reason: string;
}

/** One reason for each look, of a different kind from the two before it. */
export function reasonsFor(
  looks: readonly (readonly Piece[])[],
  { owner, conditions, consider }: Judge,
): Reason[] {
  const given: Reason[] = [];
  for (const pieces of looks) {
    const all = pieces.map(profileOf);
    const clothes = all.filter(({ isClothing }) => isClothing);
    const isTopHidden = clothes.some(
      it =>
        it.isPullover ||
        (it.rail === 'outer' &&
          conditions.weather === 'cold' &&
          clothes.some(({ rail }) => rail === 'middle')),
    );
    const onShow = clothes.filter(it =>
      it.rail === 'outer'
        ? !drawsTheEye(it)
        : !(isTopHidden && it.rail === 'base'),
    );
    const isApt =
      pieces.every(piece => consider(piece).short === 0) &&
      !tooPlainTop(all, conditions) &&
      !isDaywear(all, conditions);
    const subject = { all, clothes, onShow, owner, conditions, isApt };
    // Few people record their tights, so they are advice, and not called missing.
    const advice = wantsTights(all, conditions) ? '. Add tights' : '';
    const truths = Object.entries(TELLERS).flatMap(([kind, tell]) => {
      const truth = tell(subject);
      if (!truth || (advice && truth.length > ROOM_BEFORE_ADVICE)) return [];
      return { reasonKind: kind as ReasonKind, reason: truth + advice };
    });
    const unsaid = truths.filter(
      ({ reason }) => !given.some(it => it.reason === reason),
    );
    const recentKinds = given.slice(-2).map(it => it.reasonKind);
    given.push(
      unsaid.find(it => !recentKinds.includes(it.reasonKind)) ??
        unsaid[0] ??
        truths[0] ?? { reasonKind: 'plain', reason: plain(subject) + advice },
    );
  }
  return given;
}
