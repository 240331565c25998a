import { groupBy, sortBy, uniq } from 'es-toolkit/array';

import { formatDay } from '../../basics/dates';
import { listWords } from '../../basics/text';
import { traitsOf } from '../../catalogue';
import { type Garment, isGarment, isOwned } from '../../schemas';
import { idsOf, slotOf, unavailability } from '../../wardrobe/pieces';
import {
  type Conditions,
  conditionsFor,
  createStylist,
  FOR_OCCASION,
  isOnOffer,
  type Stylist,
} from '../../wardrobe/stylist';
import type { Finding, Question } from '../finding';
import type { Filter } from '../query';
import { describe } from '../things/describe';
import { FACTS } from '../things/facts';
import { passing } from '../things/select';
import { joined, namesOf, type Optional, quoted, said } from '../wording';

const USUAL_DAY = { weather: 'mild', rain: false, occasion: 'casual' } as const;
const USUAL_COUNT = 3;
const MOST_LOOKS = 6;

const isSummery = (it: Garment): boolean => traitsOf(it).season === 'summer';

const isTelling = (it: Filter): boolean =>
  it.by === 'name' && !it.terms.every(term => term.isClothes || term.isLoose);

/** Each set is a garment that was named, or those that would do: "which shoes". */
function wantedSets({ query }: Question): Filter[][] {
  const names = query.filters.filter(it => !it.isNegated && isTelling(it));
  const others = query.filters.filter(it => it.by !== 'name');
  return [...names.map(name => [name]), ...(others.length > 0 ? [others] : [])];
}

function bestFirst(
  stylist: Stylist,
  options: Garment[],
  kept: Garment[],
  day: Conditions,
): Garment[] {
  if (options.length === 1) return options;
  const byId = new Map(options.map(piece => [piece.id, piece]));
  return uniq(options.map(slotOf))
    .flatMap(slot => stylist.rank(slot, idsOf(kept), day))
    .flatMap(({ itemId }) => byId.get(itemId) ?? []);
}

function alreadyPlanned({
  calendarEntries,
  query,
  home,
  outfits,
}: Question): Optional {
  const day = query.period?.from ?? home.today;
  const plan = calendarEntries.find(
    ({ date, state }) => date === day && state === 'planned',
  );
  const name = outfits.find(({ id }) => id === plan?.outfitId)?.name;
  return (
    plan &&
    `You already have ${name ? quoted(name) : 'a look'} planned for ${formatDay(day, 'weekdayDate')}.`
  );
}

/** The stylist's looks for a day, around any garments that were named. */
export function looks(question: Question): Finding {
  const { query, home } = question;
  const garments = question.everything.filter(isGarment);
  const stylist = createStylist({ ...question, garments }, home.today);
  const wearable = (filters: Filter[]): Garment[] =>
    passing(filters, question).filter(isGarment).filter(isOwned);

  const wanted = wantedSets(question);
  const lacking = wanted.find(filters => wearable(filters).length === 0);
  if (lacking)
    return {
      sentences: [`Your closet has ${describe([], lacking, question)}.`],
    };

  // Two pairs of shoes cannot both be worn, so they are a choice.
  const bySlot = groupBy(wanted.map(wearable), set => {
    const slots = uniq(set.map(slotOf)).join();
    return /^(shoes|bottom)$/.test(slots) ? slots : idsOf(set).join();
  });
  const merged = Object.values(bySlot).map(each => each.flat());
  const sets = sortBy(merged, ['length']);
  const named = sets.filter(set => set.length === 1).flat();
  const day = {
    ...conditionsFor(named, { ...USUAL_DAY, ...query.conditions }),
    ...query.conditions,
  };
  const count = Math.min(query.limit ?? USUAL_COUNT, MOST_LOOKS);
  const kept: Garment[] = [];
  for (const set of sets.slice(0, -1))
    kept.push(bestFirst(stylist, set, kept, day)[0]!);
  const choices = bestFirst(stylist, sets.at(-1) ?? [], kept, day)
    .filter((piece, at) => at === 0 || !unavailability(piece))
    .slice(0, count);

  // The season is not known, so summer things wait, unless the closet relies on them.
  const isAnySeason =
    !query.conditions?.weather &&
    !named.some(isSummery) &&
    garments.filter(isSummery).length < garments.length / 4;
  const pool = wearable(
    query.filters.filter(it => it.isNegated && isTelling(it)),
  ).filter(it => isOnOffer(it) && !(isAnySeason && isSummery(it)));
  const keeps =
    choices.length > 0 ? choices.map(piece => [...kept, piece]) : [[]];
  const results = keeps.map(pieces =>
    stylist.complete({
      ...day,
      pool,
      keep: idsOf(pieces),
      seed: query.shuffles,
      count: keeps.length > 1 ? 1 : count,
    }),
  );
  const found = results.flatMap(result => result.looks);
  const [best] = found;
  if (!best) return { sentences: [results[0]?.missing], items: named };

  const pieces = best.itemIds.flatMap(
    id => garments.find(it => it.id === id) ?? [],
  );
  const sky = joined([day.weather, day.rain && 'wet'], ', ');
  const around = named.length > 0 ? ` with ${namesOf(named)}` : '';
  const plan = sets.length === 0 && alreadyPlanned(question);
  const added = pieces.filter(piece => !named.includes(piece));
  return {
    sentences: [
      plan,
      named.length > 1 &&
        (stylist.appraise(pieces, day).isGood
          ? 'They go together.'
          : 'They are not a strong match.'),
      `For ${FOR_OCCASION[day.occasion]} on a ${sky} day${around}, try ${listWords((added.length > 0 ? added : pieces).map(it => it.name))}.`,
      best.missing,
      !query.conditions?.weather &&
        day.weather === USUAL_DAY.weather &&
        'I assumed mild weather.',
      ...named
        .filter(unavailability)
        .map(
          piece =>
            `${said(piece, FACTS[piece.status === 'active' ? 'laundry' : 'status'](piece, question))}.`,
        ),
    ],
    looks: found.map(({ itemIds, reason }) => ({
      itemIds,
      reason,
      occasion: day.occasion,
    })),
    about: named.length > 0 ? named : pieces,
    suggestions: [
      'Something else',
      day.occasion === 'work' ? 'And for a party?' : 'And for work?',
      day.weather === 'cold' ? 'And if it is mild?' : 'And if it is cold?',
    ],
  };
}
