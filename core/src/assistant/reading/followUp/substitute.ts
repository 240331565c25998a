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
  if (roles.has('noun') && !(saysOnly(tags) && !had.has('noun')))
    roles.add('label');
  if (roles.has('bound') && has(earlier, 'than')) roles.add('order');
  if (has(tags, ...SUPERLATIVES) && has(earlier, ...ORDER_CUES))
    roles.add('money');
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

/** "And last year?" is the earlier question, with that in place of its time. */
export function substituted({ tags: earlier }: Earlier, tags: Tag[]): Tag[] {
  const dressing = isDressing(earlier);
  const fresh = tags.filter(
    (tag, at) =>
      !isCue(tag, 'whatAbout', 'what', 'why', 'one') &&
      !(at === 0 && tag.cue === 'and') &&
      !isFiller(tag),
  );
  const said = rolesIn(has(tags, 'not') ? [] : fresh, dressing);
  if (extendsDenial(earlier, tags, said))
    return [...earlier, implied('or', 'and'), ...fresh];

  const carried = earlier.find(isCarried);
  if (carried && said.size > 0 && !said.has('noun') && !saysOnly(tags)) {
    const [had, behind] = [rolesIn(earlier), rolesBehind(carried.source)];
    if ([...said].every(role => !had.has(role) && behind.has(role)))
      return withOtherSource(earlier, carried, tags);
  }

  const roles = displaced(said, earlier, tags);
  const sentence = new Sentence(earlier);
  const kept = earlier.filter(
    tag =>
      (!roles.has(roleOf(tag, dressing) ?? '') ||
        (!tag.cue && sentence.takeDenial(tag))) &&
      !(
        has(tags, 'not') &&
        tag.cue !== 'not' &&
        fresh.some(it => it.text === tag.text)
      ) &&
      !(roles.has('number') && tag.cue === 'thing') &&
      !((roles.has('number') || roles.has('order')) && tag.cue === 'second'),
  );
  return [...kept, GAP, ...fresh];
}
