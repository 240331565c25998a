import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import type { DateOrder, ImportPreview } from '@almirah/core/schemas';

import { Button, ButtonRow, Card, Stack, Text } from '../../../components';

const ORDERS: DateOrder[] = ['day-first', 'month-first'];

interface Props {
  question: NonNullable<ImportPreview['dateQuestion']>;
  answer: DateOrder | undefined;
  onAnswer(order: DateOrder): void;
}

export function DateQuestion({
  question,
  answer,
  onAnswer,
}: Props): ReactElement {
  return (
    <Card padded>
      <Stack gap="md">
        <Stack gap="xs">
          <Text variant="headline">Which date is {question.text}?</Text>
          <Text variant="callout" tone="secondary">
            The other dates are read the same way.
          </Text>
        </Stack>
        <ButtonRow>
          {ORDERS.map(order => (
            <Button
              key={order}
              grow
              label={formatDay(question.readings[order])}
              icon={order === answer ? 'check' : undefined}
              variant={order === answer ? 'filled' : 'tinted'}
              onPress={() => onAnswer(order)}
            />
          ))}
        </ButtonRow>
      </Stack>
    </Card>
  );
}
