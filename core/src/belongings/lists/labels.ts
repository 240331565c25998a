import { formatDay, localDay } from '../../basics/dates';
import type { ItemList, ListType, Policy } from '../../schemas';

export const LIST_TYPE_LABELS: Record<ListType, string> = {
  moving: 'Moving list',
  donation: 'Donation list',
  report: 'Insurance report',
  trip: 'Trip',
};

const COMPLETED_LABELS: Record<ListType, string> = {
  moving: 'Moved',
  donation: 'Donated',
  report: 'Finalised',
  trip: 'Travelled',
};

/** Who it goes to and when: "To Oxfam", "Donated 7 Jan 2027". */
export function particularsOf(list: ItemList): string[] {
  const { type, recipient, completedAt } = list;
  const day = list.date ?? (completedAt && localDay(completedAt));
  const state = completedAt ? COMPLETED_LABELS[type] : 'Planned for';
  return [
    ...(recipient ? [`To ${recipient}`] : []),
    ...(day ? [`${state} ${formatDay(day)}`] : []),
  ];
}

export const POLICY_LABELS: Record<keyof Policy, string> = {
  holder: 'Policyholder',
  address: 'Address',
  insurer: 'Insurer',
  number: 'Policy number',
};

/** Whose report it is, in a line. Empty while it does not say. */
export function policyLine({ policy }: ItemList): string {
  return [policy?.holder, policy?.number && `Policy ${policy.number}`]
    .filter(Boolean)
    .join(' · ');
}
