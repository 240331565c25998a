import { type Day, daysBetween } from '../../basics/dates';
import { plural } from '../../basics/text';
import {
  LIST_TYPE_LABELS,
  particularsOf,
  POLICY_LABELS,
} from '../../belongings/lists';
import type { ItemList } from '../../schemas';
import type { Finding, Question } from '../finding';
import { joined, quoted } from '../wording';

function lineFor(list: ItemList, today: Day): string {
  const { title, type, entries, policy, date } = list;
  const isPacked = type === 'moving' || type === 'trip';
  const details = [
    plural(entries.length, 'item'),
    isPacked && `${entries.filter(entry => entry.packed).length} packed`,
    ...particularsOf(list),
    date && date > today && `${plural(daysBetween(today, date), 'day')} to go`,
    ...(['insurer', 'number', 'holder'] as const).map(
      key => policy?.[key] && `${POLICY_LABELS[key]} ${policy[key]}`,
    ),
  ];
  return `${LIST_TYPE_LABELS[type]} ${quoted(title)}: ${joined(details, ' · ')}`;
}

/** The day, recipient or policy of each list that a question names. */
export function aboutLists({ query, lists, home }: Question): string[] {
  const ids = query.filters.flatMap(it =>
    it.by === 'list' && !it.isNegated ? it.keys : [],
  );
  return lists
    .filter(({ id }) => ids.includes(id))
    .map(list => `${lineFor(list, home.today)}.`);
}

export function lists(question: Question): Finding {
  const { lists, query, home } = question;
  const isPolicy = query.fields.includes('insurance');
  const named = aboutLists(question);
  if (named.length > 0 && !isPolicy)
    return { sentences: named, about: question.items };
  const meant = lists.filter(list => !isPolicy || list.policy);
  if (meant.length === 0) {
    const none = isPolicy
      ? 'No insurance report has policy details.'
      : 'You have no lists.';
    return { sentences: [none, 'Make one under More, in Lists & reports.'] };
  }
  return {
    sentences: [
      isPolicy
        ? 'This is the policy on record.'
        : `You have ${plural(meant.length, 'list')}.`,
    ],
    lines: meant.map(list => lineFor(list, home.today)),
  };
}
