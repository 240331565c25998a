import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Spinner } from '../../../components';
import { useOnline, useRow } from '../../../hooks';
import { ItemPicture } from '../../../shared/pictures';
import { makeStyles, radius, space } from '../../../theme';
import type { Job } from '../jobs';

import type { Fix } from './FixSheet';
import { LabelButtons } from './LabelButtons';
import { NameInput } from './NameInput';
import { TileMenu } from './TileMenu';

interface Props {
  job: Job;
  onFix: (fix: Fix) => void;
  onRetry: (itemId: string) => void;
}

export const ReviewTile = memo(function ReviewTile({
  job,
  onFix,
  onRetry,
}: Props): ReactElement | null {
  const styles = useStyles();
  const item = useRow('items', job.itemId);
  const online = useOnline();
  if (!item) return null;

  return (
    <View role="group" aria-label={item.name} style={styles.cell}>
      <Card style={styles.card}>
        <View style={styles.picture}>
          <ItemPicture item={item} />
          {job.state === 'waiting' && online && (
            <View style={[StyleSheet.absoluteFill, styles.veil]}>
              <Spinner />
            </View>
          )}
          {job.state === 'failed' && (
            <View style={[StyleSheet.absoluteFill, styles.centre]}>
              <Button
                label="Retry"
                icon="refresh"
                size="small"
                onPress={() => onRetry(item.id)}
              />
            </View>
          )}
          <View style={styles.corner}>
            <TileMenu
              item={item}
              onRefile={() => onFix({ job, label: 'category' })}
            />
          </View>
        </View>
        <NameInput key={item.id} item={item} />
        <LabelButtons item={item} onPress={label => onFix({ job, label })} />
      </Card>
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  cell: { flexGrow: 1, padding: space.xs },
  card: { flexGrow: 1, paddingTop: space.xs + 1 },
  picture: { aspectRatio: 1, marginHorizontal: space.xs },
  veil: {
    borderRadius: radius.sm,
    backgroundColor: colours.canvas,
    opacity: 0.7,
  },
  centre: { alignItems: 'center', justifyContent: 'center' },
  corner: { position: 'absolute', top: 0, right: 0 },
}));
