import { REMINDER_LABELS } from '@almirah/core/belongings/reminders';
import { REMINDER_KINDS, type ReminderKind } from '@almirah/core/schemas';

import type { IconName } from '../../components';
import type { Hue } from '../../theme';

export const KIND_LOOKS: Record<ReminderKind, { icon: IconName; hue: Hue }> = {
  warranty: { icon: 'shield-check', hue: 'blue' },
  maintenance: { icon: 'wrench', hue: 'amber' },
  insurance: { icon: 'umbrella', hue: 'teal' },
  custom: { icon: 'bell', hue: 'red' },
};

export const KIND_OPTIONS = REMINDER_KINDS.map(value => ({
  value,
  label: REMINDER_LABELS[value],
  ...KIND_LOOKS[value],
}));
