import {
  has,
  implied,
  isCue,
  isDressing,
  isFiller,
  isNoun,
  Sentence,
} from '../grammar/sentence';
import { ORDER_CUES } from '../grammar/shape';
import {
  type Cue,
  DIMENSION_CUES,
  EVENT_CUES,
  MONEY_CUES,
} from '../words/cues';
import { dressingBook } from '../words/dressing';
import { PREPOSITIONS } from '../words/filler';
import type { Tag } from '../words/tags';

import {
  type Carried,
  type Earlier,
  GAP,
  isCarried,
  isRanking,
  lineageOf,
  standingFor,
} from './earlier';

/** Each says what to rank by, as well as which way. */
export const SUPERLATIVES: Cue[] = [
  'cheap',
  'dear',
  'dearest',
  'valuable',
  'oldest',
  'newest',
];

const ROLES: [role: string, cues: Cue[]][] = [
  [
    'bound',
    ['over', 'under', 'atLeast', 'atMost', 'between', 'around', 'than'],
  ],
  ['money', ['dear', 'valuable']],
  ['order', ORDER_CUES],
  ['placing', ['second']],
  ['dimension', DIMENSION_CUES],
  ['money', MONEY_CUES],
  ['verb', EVENT_CUES],
  ['detail', ['serial', 'barcode', 'papers', 'photos', 'notes', 'story']],
  ['condition', ['mint', 'good', 'fair', 'poor', 'shabby']],
];

/** The part that a tag plays, which a follow-up may give to another. */
export function roleOf(tag: Tag, dressing = false): string | undefined {
  const day = dressing && dressingBook().get(tag.text);
  if (day) return Object.keys(day)[0];
  if (isCarried(tag)) return 'carried';
  if (tag.time) return 'time';
  if (tag.number !== undefined) return 'number';
  if (tag.filter) return 'place';
  if (isNoun(tag) || tag.isUnknown || isCue(tag, 'all')) return 'noun';
  if (tag.term) return 'label';
  if (tag.cue === 'under' && /^(warrant|guarantee)/.test(tag.after))
    return undefined;
  return ROLES.find(([, cues]) => isCue(tag, ...cues))?.[0];
}

const rolesIn = (tags: readonly Tag[], dressing = false): Set<string> =>
  new Set(tags.flatMap(tag => roleOf(tag, dressing) ?? []));

/** The parts that a question has, or took over along with its things. */
export const rolesBehind = (turn: Earlier): Set<string> =>
  rolesIn(lineageOf(turn).flatMap(({ tags }) => tags));

const saysOnly = (tags: readonly Tag[]): boolean =>
  tags.some(({ text }) => /^(just|only|any)$/.test(text));

/** After "not the guitar", "or the camera" is left out as well. */
function extendsDenial(
  earlier: Tag[],
  tags: Tag[],
  roles: Set<string>,
): boolean {
  const last = earlier.filter(tag => !isFiller(tag)).at(-1);
  if (!last || !roles.has(roleOf(last) ?? '')) return false;
  const wasAdded = isCue(earlier[earlier.lastIndexOf(GAP) + 1], 'not');
  const link = tags[0]?.text;
  return (
    (link === 'or' || link === 'nor' || (link === 'and' && wasAdded)) &&
    !has(tags, 'whatAbout') &&
    !saysOnly(tags) &&
    new Sentence(earlier).takeDenial(last)
  );
}

/** The parts that give way: those said anew, and those that went with them. */
function displaced(
  said: Set<string>,
  earlier: Tag[],
  tags: Tag[],
): Set<string> {
  if (has(tags, 'share') && has(tags, 'all', 'total')) return new Set();
  const roles = new Set(said);
  const had = rolesIn(earlier, isDressing(earlier));
  const isNew = (role: string): boolean =>
    said.has(role) && !had.has(role) && !saysOnly(tags);
  const narrows = tags.some(({ text }) => PREPOSITIONS.has(text));
  if (saysOnly(tags)) roles.delete('verb');
  if (isNew('noun')) roles.add('carried');
  if (isNew('place') && !narrows) roles.add('noun').add('carried');
  if ((isNew('noun') && !narrows && !had.has('carried')) || has(tags, 'all'))
    roles.add('place');
  if (
    roles.has('noun') &&
    !(saysOnly(tags) && !earlier.some(tag => tag.term?.kinds))
  )
    roles.add('label');
  if (roles.has('bound') && has(earlier, 'than')) roles.add('order');
  if (roles.has('number') || roles.has('order')) roles.add('placing');
  const namesFigure =
    has(tags, ...SUPERLATIVES) || (said.has('order') && said.has('verb'));
  if (namesFigure && has(earlier, ...ORDER_CUES)) roles.add('money');
  return roles;
}

/** "And in the attic?" after "which of those are lent?" changes which things those are. */
function withOtherSource(earlier: Tag[], carried: Carried, tags: Tag[]): Tag[] {
  const { source, term } = carried;
  const other = source.reworded(substituted(source, tags));
  const items = other
    .items()
    .slice(0, isRanking(other) && term?.ids?.length === 1 ? 1 : undefined);
  return items.length > 0
    ? earlier.map(tag =>
        tag === carried
          ? { ...standingFor(items, other), standsFor: tags }
          : tag,
      )
    : other.tags;
}

export const isBrand = ({ term }: Tag): boolean =>
  Object.keys(term ?? {}).length === 1;

/** The words of a follow-up that bring something new. */
function freshIn(tags: Tag[], { tags: earlier }: Earlier): Tag[] {
  const isSpared =
    has(earlier, 'sell', 'sold', 'donate', 'letGo', 'earn') &&
    tags.some(isNoun) &&
    has(tags, 'keep') !== has(tags, 'not');
  // "Without selling the camera" and "if I keep the camera" both leave it out.
  if (isSpared && has(tags, 'keep', 'sell', 'donate', 'letGo'))
    return [
      ...(has(earlier, 'earn') ? [implied('sell', 'sell')] : []),
      { ...implied('not', 'not'), standsFor: tags },
      ...tags.filter((tag, at) => tag.term ?? (at > 0 && tag.cue === 'and')),
    ];
  const fresh = tags.filter(
    (tag, at) =>
      !isCue(tag, 'whatAbout', 'what', 'why', 'one') &&
      !(at === 0 && tag.cue === 'and') &&
      !isFiller(tag),
  );
  const isOfToday =
    fresh.every(tag => tag.cue === 'total') &&
    tags.at(-1)?.text === 'now' &&
    has(earlier, 'cost', 'pay');
  return isOfToday ? [implied('worth', 'value')] : fresh;
}

/** A word that hangs on its neighbours, as "over" does on its number, keeps their company. */
function swapped(earlier: Tag[], fresh: Tag): Tag[] | null {
  const role = roleOf(fresh) ?? '';
  // After "100 a month", "and at 150?" is a month's sum too.
  const rate = earlier.find(it => it.number && /^(a|per)$/.test(it.after));
  if (
    rate &&
    role === 'number' &&
    (fresh.lead === 'at' || !earlier.some(it => it.number && it !== rate))
  )
    return earlier.map(it =>
      it === rate ? { ...fresh, after: 'a', standsFor: [fresh] } : it,
    );
  const old =
    /^(bound|detail|condition)$/.test(role) &&
    earlier.find(tag => roleOf(tag) === role);
  if (!old || old.cue === 'than') return null;
  const isAffirmed =
    fresh.lead === 'with' && new Sentence(earlier).takeDenial(old);
  return earlier
    .filter(tag => !(isAffirmed && tag.cue === 'not'))
    .map(tag => (tag === old ? fresh : tag));
}

/** "And last year?" is the earlier question, with that in place of its time. */
export function substituted(before: Earlier, tags: Tag[]): Tag[] {
  const earlier = before.tags;
  const dressing = isDressing(earlier);
  const fresh = freshIn(tags, before);
  const isDenial = has(fresh, 'not');
  const said = rolesIn(isDenial ? [] : fresh, dressing);
  if (extendsDenial(earlier, tags, said))
    return [...earlier, implied('or', 'and'), ...fresh];
  const inPlace = fresh.length === 1 && swapped(earlier, fresh[0]!);
  if (inPlace) return inPlace;

  const carried = earlier.find(isCarried);
  if (carried && said.size > 0 && !said.has('noun') && !saysOnly(tags)) {
    const [had, behind] = [rolesIn(earlier), rolesBehind(carried.source)];
    // One thing has no order of its own.
    if (carried.term?.ids?.length === 1) had.delete('order');
    if ([...said].every(role => !had.has(role) && behind.has(role)))
      return withOtherSource(earlier, carried, tags);
  }

  const roles = displaced(said, earlier, tags);
  const sentence = new Sentence(earlier);
  const keepsBrand = saysOnly(tags) && !fresh.some(isBrand);
  function stays(tag: Tag): boolean {
    if (isDenial)
      return tag.cue === 'not' || !fresh.some(it => it.text === tag.text);
    if (tag.cue === 'thing') return !roles.has('number');
    if (!tag.cue && sentence.takeDenial(tag)) return true;
    return (
      (keepsBrand && isBrand(tag)) || !roles.has(roleOf(tag, dressing) ?? '')
    );
  }
  return [...earlier.filter(stays), GAP, ...fresh];
}
