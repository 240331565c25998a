import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import { isUnnamed } from '@almirah/core/belongings/labelling';

import {
  type Action,
  Banner,
  Button,
  Card,
  ProgressBar,
  Stack,
  Text,
} from '../../../components';
import { useOfflineReason, useOnline } from '../../../hooks';
import { space } from '../../../theme';
import type { Batch } from '../hooks/useBatch';
import type { Job } from '../jobs';

interface Props {
  batch: Batch;
  /** Takes the place of Stop, Resume and Retry. */
  action?: Action;
}

export function BatchStatus({ batch, action }: Props): ReactElement {
  const online = useOnline();
  const offlineReason = useOfflineReason('have the details filled in.');
  const { jobs } = batch;
  const { waiting, paused, failed } = batch.counts;
  const total = jobs.length;
  const unnamed = batch.items.filter(isUnnamed).length;
  const unsaved = jobs.filter(job => job.picked);
  const adding = unsaved.some(job => job.state === 'waiting');
  const reasonFor = (state: Job['state']): string | undefined =>
    [...unsaved, ...jobs].find(job => job.state === state && job.failure)
      ?.failure;
  const again = (label: string): Action =>
    action ?? { label, onPress: () => batch.retry() };

  if (waiting > 0 && !online && !adding) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={`${plural(batch.items.length, 'photo')} saved`}
        message={offlineReason}
        action={action}
      />
    );
  }
  if (waiting > 0) {
    const reason = reasonFor('waiting');
    return (
      <Card style={styles.progress}>
        <Stack grow gap="sm">
          <Text variant="callout" weight="semibold">
            {adding ? 'Adding photos…' : `${total - waiting} of ${total} done`}
          </Text>
          <ProgressBar label="Photos done" value={(total - waiting) / total} />
          {reason && (
            <Text variant="footnote" tone="secondary">
              {reason} Your photos are saved, and will be named then.
            </Text>
          )}
        </Stack>
        <Button
          {...(action ?? { label: 'Stop', onPress: batch.pause })}
          variant="plain"
          size="small"
        />
      </Card>
    );
  }
  if (failed > 0) {
    const lost = unsaved.filter(job => job.state === 'failed').length;
    return (
      <Banner
        tone="warning"
        title={
          lost > 0
            ? `${plural(lost, 'photo')} couldn’t be saved`
            : `${plural(failed, 'photo')} kept, but not finished`
        }
        message={reasonFor('failed') ?? ''}
        action={again('Retry all')}
      />
    );
  }
  if (paused > 0) {
    return (
      <Banner
        icon="pause-circle-outline"
        message={`${plural(paused, 'photo')} not recognised yet.`}
        action={again('Resume')}
      />
    );
  }
  return (
    <Banner
      icon="check-circle-outline"
      title={`${plural(total, 'photo')} added`}
      message={
        unnamed > 0
          ? `${unnamed} still to name.`
          : 'Tap a name or a label to change it.'
      }
      action={unnamed > batch.unsure.length ? again('Retry') : action}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
});
