import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import { isUnnamed } from '@almirah/core/wardrobe/closet';

import {
  type Action,
  Banner,
  Button,
  Card,
  ProgressBar,
  Stack,
  Text,
} from '../../../components';
import { useOnline } from '../../../hooks';
import { space } from '../../../theme';
import type { Batch } from '../hooks/useBatch';

interface Props {
  batch: Batch;
  /** Takes the place of Stop, Resume and Retry. */
  action?: Action;
  /** More photos are still being saved, so the total is not known. */
  adding?: boolean;
}

export function BatchStatus({ batch, action, adding }: Props): ReactElement {
  const online = useOnline();
  const { waiting, paused, failed } = batch.counts;
  const total = batch.jobs.length;
  const unnamed = batch.items.filter(isUnnamed).length;
  const again = (label: string): Action =>
    action ?? { label, onPress: () => batch.retry() };

  if (waiting > 0 && !online) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={`${plural(total, 'photo')} saved`}
        message="The details fill in when you’re back online."
        action={action}
      />
    );
  }
  if (waiting > 0) {
    return (
      <Card style={styles.progress}>
        <Stack grow gap="sm">
          <Text variant="callout" weight="semibold">
            {adding ? 'Adding photos…' : `${total - waiting} of ${total} done`}
          </Text>
          <ProgressBar label="Photos done" value={(total - waiting) / total} />
        </Stack>
        <Button
          {...(action ?? { label: 'Stop', onPress: batch.pause })}
          variant="plain"
          size="small"
        />
      </Card>
    );
  }
  if (paused > 0) {
    return (
      <Banner
        icon="pause-circle-outline"
        message={`Stopped with ${plural(paused, 'photo')} to go.`}
        action={again('Resume')}
      />
    );
  }
  if (failed > 0) {
    const reason = batch.jobs.find(job => job.state === 'failed')?.failure;
    return (
      <Banner
        tone="warning"
        title={`${plural(failed, 'photo')} kept, but not finished`}
        message={reason ?? ''}
        action={again('Retry all')}
      />
    );
  }
  return (
    <Banner
      icon="check-circle-outline"
      title={`${plural(total, 'photo')} added`}
      message={
        unnamed > 0
          ? `${unnamed} still to name. Tap a label to change it.`
          : 'Tap a name or a label to change it.'
      }
      action={action}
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
