import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { relativeDay } from '@almirah/core/basics/dates';

import {
  Button,
  ButtonRow,
  Card,
  Stack,
  Text,
  useConfirm,
} from '../../../components';
import { useAccount, useAttempt, useRows, useToday } from '../../../hooks';
import { Thumbnail } from '../../../shared/pictures';
import type { QueuedEdit } from '../../../store';
import { describeEdit } from '../describeEdit';

interface RefusalProps {
  title: string;
  reason: string;
  note: string;
  picture?: ReactNode;
  /** What the owner is asked before it is discarded. */
  question: { title: string; message: string };
  onFix?(): void;
  retry(): Promise<void>;
  discard(): Promise<void>;
}

function RefusalCard({
  title,
  reason,
  note,
  picture,
  question,
  onFix,
  retry,
  discard,
}: RefusalProps): ReactElement {
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function askToDiscard(): Promise<void> {
    if (await confirm({ ...question, action: 'Discard', destructive: true }))
      await attempt(discard());
  }

  return (
    <Card padded>
      <Stack gap="sm">
        <Stack row gap="md">
          {picture}
          <Stack grow gap="xs">
            <Text variant="headline">{title}</Text>
            <Text variant="callout" tone="destructive">
              {reason}
            </Text>
            <Text variant="footnote" tone="secondary">
              {note}
            </Text>
          </Stack>
        </Stack>
        <ButtonRow>
          {onFix && <Button grow size="small" label="Fix" onPress={onFix} />}
          <Button
            grow
            size="small"
            variant="tinted"
            label="Retry"
            onPress={() => attempt(retry())}
          />
          <Button
            grow
            destructive
            size="small"
            variant="tinted"
            label="Discard"
            onPress={askToDiscard}
          />
        </ButtonRow>
      </Stack>
    </Card>
  );
}

export function RefusedEdit({ edit, failure }: QueuedEdit): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const title = describeEdit(edit, account.records());
  return (
    <RefusalCard
      title={title}
      reason={failure?.message ?? ''}
      note={`Made ${relativeDay(edit.today, today)}, and kept on this phone.`}
      question={{
        title: 'Discard this change?',
        message: `${title} will be lost.`,
      }}
      onFix={() => navigation.navigate('FixEdit', { id: edit.id })}
      retry={() => account.retryEdit(edit.id)}
      discard={() => account.discardEdit(edit.id)}
    />
  );
}

export function RefusedPhoto({
  pictureKey,
  reason,
}: {
  pictureKey: string;
  reason: string;
}): ReactElement {
  const account = useAccount();
  const pdf = useRows('items')
    .flatMap(item => item.papers)
    .find(({ key, type }) => key === pictureKey && type === 'pdf');
  return (
    <RefusalCard
      title={pdf ? `Upload “${pdf.name}”` : 'Upload a photo'}
      reason={reason}
      note="Its item waits until you decide."
      picture={!pdf && <Thumbnail pictureKey={pictureKey} />}
      question={{
        title: `Discard this ${pdf ? 'PDF' : 'photo'}?`,
        message: 'Its item is saved without it.',
      }}
      retry={() => account.retryPhoto(pictureKey)}
      discard={() => account.discardPhoto(pictureKey)}
    />
  );
}
