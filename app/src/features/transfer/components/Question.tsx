import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow, Card, Stack, Text } from '../../../components';

interface QuestionProps {
  title: string;
  detail: string;
  children: ReactNode;
}

export function Question({
  title,
  detail,
  children,
}: QuestionProps): ReactElement {
  return (
    <Card padded>
      <Stack gap="md">
        <Stack gap="xs">
          <Text variant="headline">{title}</Text>
          <Text variant="callout" tone="secondary">
            {detail}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}

interface EitherProps<T extends string> {
  labels: Record<T, string>;
  answer: NoInfer<T> | null | undefined;
  onAnswer(answer: NoInfer<T>): void;
}

export function Either<T extends string>({
  labels,
  answer,
  onAnswer,
}: EitherProps<T>): ReactElement {
  return (
    <ButtonRow>
      {(Object.keys(labels) as T[]).map(option => (
        <Button
          key={option}
          grow
          label={labels[option]}
          icon={option === answer ? 'check' : undefined}
          variant={option === answer ? 'filled' : 'tinted'}
          onPress={() => onAnswer(option)}
        />
      ))}
    </ButtonRow>
  );
}
