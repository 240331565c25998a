import type { ComponentProps, ReactElement } from 'react';

import { CHIPS } from '@almirah/core/assistant';

import { Card, Heading, Row, Stack } from '../../../components';
import { space } from '../../../theme';

import { QuestionChips } from './QuestionChips';

interface Props {
  disabled: boolean;
  onAsk: (question: string) => unknown;
}

type Look = Pick<ComponentProps<typeof Row>, 'icon' | 'hue' | 'subtitle'>;

const LOOKS: Record<(typeof CHIPS)[number], Look> = {
  'Underused items': {
    icon: 'sleep',
    hue: 'amber',
    subtitle: 'What has sat idle the longest',
  },
  'Resale opportunities': {
    icon: 'tag',
    hue: 'green',
    subtitle: 'What to sell, and for how much',
  },
  'Replacement priorities': {
    icon: 'autorenew',
    hue: 'red',
    subtitle: 'What is likely to wear out next',
  },
  'High-value items': {
    icon: 'diamond-stone',
    hue: 'purple',
    subtitle: 'Where most of the value lies',
  },
  'Plan a purchase': {
    icon: 'piggy-bank',
    hue: 'blue',
    subtitle: 'What to set aside each month',
  },
};

const EXAMPLES = [
  'What is it all worth?',
  'What can I donate?',
  'What should I wear?',
  'What is lent out?',
];

export function Welcome({ disabled, onAsk }: Props): ReactElement {
  return (
    <>
      <Card label="Start with a question">
        {CHIPS.map(chip => (
          <Row
            key={chip}
            {...LOOKS[chip]}
            solidIcon
            title={chip}
            disabled={disabled}
            onPress={() => onAsk(chip)}
          />
        ))}
      </Card>
      <Stack gap="xs" style={{ marginTop: space.sm }}>
        <Heading label="Or in your own words" />
        <QuestionChips
          label="Example questions"
          questions={EXAMPLES}
          onAsk={onAsk}
        />
      </Stack>
    </>
  );
}
