import { CURRENCIES } from '@almirah/core/basics/money';
import {
  CONDITION_LABELS,
  STATUS_LABELS,
} from '@almirah/core/belongings/browse';
import {
  type AiSource,
  CONDITIONS,
  type Item,
  type Status,
  STATUSES,
} from '@almirah/core/schemas';

import type { IconName } from '../../components';
import type { Hue } from '../../theme';

export const STATUS_LOOKS: Record<Status, { icon: IconName; hue: Hue }> = {
  active: { icon: 'home-outline', hue: 'indigo' },
  stored: { icon: 'package-variant-closed', hue: 'brown' },
  lent: { icon: 'account-arrow-right-outline', hue: 'blue' },
  for_sale: { icon: 'tag-outline', hue: 'green' },
  sold: { icon: 'cash-check', hue: 'teal' },
  donated: { icon: 'hand-heart-outline', hue: 'red' },
  archived: { icon: 'archive-outline', hue: 'grey' },
};

export function statusWords({ status, lentTo }: Item): string {
  return status === 'lent' && lentTo
    ? `Lent to ${lentTo}`
    : STATUS_LABELS[status];
}

export const STATUS_OPTIONS = STATUSES.map(value => ({
  value,
  label: STATUS_LABELS[value],
  ...STATUS_LOOKS[value],
}));

export const CONDITION_OPTIONS = CONDITIONS.map(value => ({
  value,
  label: CONDITION_LABELS[value],
}));

export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: code,
  detail: name,
}));

/** Who made a suggestion, as it reads after "from". */
export const SOURCE_NAMES: Record<AiSource, string> = {
  'built-in': 'Almirah’s built-in AI',
  model: 'your server’s AI model',
  'stand-in': 'a stand-in for an AI model',
};
