import { groupBy, orderBy, sortBy, uniq } from 'es-toolkit/array';

import { type Day, formatDay } from '../../basics/dates';
import { listWords, plural } from '../../basics/text';
import { occasionLabel } from '../../catalogue';
import {
  isGarment,
  type Item,
  MAX_PIECES,
  type Occasion,
  OCCASIONS,
  type Outfit,
} from '../../schemas';
import { daysWorn } from '../../wardrobe/stylist';
import { described, type Finding, type Question } from '../finding';
import { titleOf } from '../things/describe';
import { fallsIn } from '../things/figures';
import { passing } from '../things/select';
import { joined, namesOf, quoted } from '../wording';

import { looks } from './looks';

function occasionOf(outfit?: Outfit): Occasion {
  return OCCASIONS.find(occasion => occasion === outfit?.occasion) ?? 'casual';
}

function piecesOf(
  { everything }: Question,
  itemIds: readonly string[],
): Item[] {
  return everything.filter(({ id }) => itemIds.includes(id));
}

const namesIn = (pieces: Item[]): string =>
  listWords(pieces.map(it => it.name));

/** What was worn, or is planned, day by day. */
export function calendar(question: Question): Finding {
  const { query, home, daysUsed, calendarEntries, outfits } = question;
  const { period } = query;
  const isMeant = (day: Day): boolean =>
    period ? fallsIn(period, day) : day >= home.today;
  const entries = calendarEntries.filter(({ date }) => isMeant(date));
  const uses = question.everything.filter(isGarment).flatMap(({ id }) =>
    daysUsed(id)
      .filter(
        day =>
          isMeant(day) &&
          !entries.some(it => it.date === day && it.itemIds.includes(id)),
      )
      .map(date => ({ date, id })),
  );
  const alone = Object.entries(groupBy(uses, use => use.date)).map(
    ([date, worn]) => ({
      date,
      itemIds: worn.map(use => use.id),
      state: 'worn',
      outfitId: null,
    }),
  );
  const days = sortBy([...entries, ...alone], ['date']).map(
    ({ date, state, itemIds, outfitId }) => ({
      itemIds,
      outfit: outfits.find(({ id }) => id === outfitId),
      title: `${formatDay(date, 'weekdayDate')}, ${state}`,
    }),
  );

  const when = period?.when ?? 'from today on';
  if (days.length === 0) {
    if (period && period.to < home.today)
      return { sentences: [`Nothing is logged as worn ${when}.`] };
    const ideas = looks(question);
    return {
      ...ideas,
      sentences: [`Your calendar has nothing ${when}.`, ...ideas.sentences],
    };
  }
  return {
    sentences: [`Here is your calendar ${when}.`],
    lines: days.map(
      ({ title, outfit, itemIds }) =>
        `${title}: ${joined([outfit && quoted(outfit.name), namesIn(piecesOf(question, itemIds))], ', with ')}`,
    ),
    looks: days.map(({ itemIds, title, outfit }) => ({
      itemIds: itemIds.slice(0, MAX_PIECES),
      reason: title,
      occasion: occasionOf(outfit),
    })),
    about: piecesOf(question, uniq(days.flatMap(day => day.itemIds))),
    outfit: days.length === 1 ? filterOn(days[0]!.outfit) : undefined,
  };
}

function filterOn(outfit: Outfit | undefined): Finding['outfit'] {
  return outfit && { by: 'outfit', label: outfit.name, keys: [outfit.id] };
}

/** Saved outfits, by how often or how lately they were worn. */
export function outfits(question: Question): Finding {
  const { query, items, home, daysUsed, isParticular } = question;
  const isAhead = query.period && query.period.from > home.today;
  const period = isAhead ? undefined : query.period;
  const isByDay = query.fields.includes('lastUsed');
  const rankOf = ({ worn }: { worn: Day[] }): Day | number =>
    isByDay ? (worn.at(-1) ?? '') : worn.length;
  const occasion = query.conditions?.occasion;
  const named = query.filters.flatMap(it =>
    it.by === 'outfit' ? it.keys : [],
  );
  const barred = query.filters.filter(it => it.by === 'name' && it.isNegated);
  const unwanted = new Set(
    barred
      .flatMap(it => passing([{ ...it, isNegated: false }], question))
      .map(item => item.id),
  );
  const hasPieces = named.length === 0 && query.filters.length > barred.length;
  const pieces = new Set(items.map(item => item.id));
  const found = orderBy(
    question.outfits
      .filter(({ id }) => named.length === 0 || named.includes(id))
      .filter(
        outfit => named.length > 0 || !occasion || outfit.occasion === occasion,
      )
      .filter(({ itemIds }) => !hasPieces || itemIds.some(id => pieces.has(id)))
      .filter(({ itemIds }) => !itemIds.some(id => unwanted.has(id)))
      .map(outfit => ({
        outfit,
        worn: daysWorn(outfit.itemIds, daysUsed).filter(day =>
          fallsIn(period, day),
        ),
      })),
    [rankOf],
    [query.order === 'least' ? 'asc' : 'desc'],
  );

  function wearOf({ worn }: (typeof found)[number]): string {
    const last = worn.at(-1);
    return joined([
      `worn ${plural(worn.length, 'time')}`,
      period?.when,
      last && `(last on ${formatDay(last)})`,
    ]);
  }
  const [first] = found;
  const leaders = found
    .filter(each => rankOf(each) === rankOf(first!))
    .map(({ outfit }) => outfit);
  const own = piecesOf(question, first?.outfit.itemIds ?? []);
  const washing = own.filter(item => item.clothing?.inLaundry);
  const which = joined([
    found.length > 0
      ? plural(found.length, 'saved outfit')
      : 'no saved outfits',
    occasion && `for ${occasionLabel(occasion).toLowerCase()}`,
    hasPieces &&
      `with ${isParticular ? namesOf(items) : `any of your ${described(question)}`}`,
    barred.length > 0 &&
      `without ${listWords(
        barred.map(it => titleOf(it, question)),
        'or',
      )}`,
  ]);
  return {
    sentences: [
      named.length === 0 && `You have ${which}.`,
      first &&
        found.length > 1 &&
        (leaders.length === found.length && !isByDay
          ? `${joined(['Each has been worn', plural(first.worn.length, 'time'), period?.when])}.`
          : `${namesOf(leaders)} ${leaders.length > 1 ? 'are' : 'is'} the ${query.order ?? 'most'} ${isByDay ? 'recently ' : ''}worn.`),
      first &&
        found.length === 1 &&
        `${quoted(first.outfit.name)} is ${namesIn(own)}. It has been ${wearOf(first)}.`,
      found.length === 1 &&
        washing.length > 0 &&
        `${namesOf(washing)} ${washing.length > 1 ? 'are' : 'is'} in the laundry.`,
    ],
    lines:
      found.length > 1
        ? found.map(each => `${each.outfit.name}: ${wearOf(each)}`)
        : [],
    looks: found.map(({ outfit }) => ({
      itemIds: outfit.itemIds,
      reason: outfit.name,
      occasion: occasionOf(outfit),
    })),
    about: hasPieces ? items : own,
    outfit: hasPieces ? undefined : filterOn(first?.outfit),
  };
}
