import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@almirah/core/schemas';

import {
  Button,
  Card,
  CheckMark,
  Spinner,
  Touchable,
} from '../../../components';
import { useOnline, useRow } from '../../../hooks';
import { ItemPicture } from '../../../shared/pictures';
import { makeStyles, radius, space } from '../../../theme';
import type { Job } from '../jobs';

import type { Fix } from './FixSheet';
import { GarmentLabels, ThingLabels } from './TileLabels';
import { TileMenu } from './TileMenu';
import { TileValue } from './TileValue';

interface Props {
  job: Job;
  /** Undefined unless items are being selected. */
  checked: boolean | undefined;
  onToggle: (itemId: string) => void;
  onFix: (fix: Fix) => void;
  onPrice: (item: Item) => void;
  onRetry: (itemId: string) => void;
}

/** It has no item until its photo has been saved. */
export const ReviewTile = memo(function ReviewTile({
  job,
  checked,
  onToggle,
  onFix,
  onPrice,
  onRetry,
}: Props): ReactElement {
  const styles = useStyles();
  const item = useRow('items', job.itemId);
  const online = useOnline();
  const Labels = item?.clothing ? GarmentLabels : ThingLabels;
  const fix = (label: Fix['label']): void => onFix({ job, label });

  return (
    <View role="group" aria-label={item?.name ?? 'Photo'} style={styles.cell}>
      <Card style={styles.card}>
        <View style={styles.picture}>
          {item && <ItemPicture item={item} />}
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
                onPress={() => onRetry(job.itemId)}
              />
            </View>
          )}
          {item && checked === undefined && (
            <TileMenu item={item} onRefile={() => fix('category')} />
          )}
        </View>
        {item && <Labels key={item.id} item={item} onPress={fix} />}
        {item && <TileValue item={item} onPress={() => onPrice(item)} />}
        {item && checked !== undefined && (
          <Touchable
            role="checkbox"
            label={item.name}
            selected={checked}
            onPress={() => onToggle(item.id)}
            style={[styles.selectable, checked && styles.checked]}
          >
            <CheckMark checked={checked} />
          </Touchable>
        )}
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
  selectable: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: space.sm,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: 'transparent',
  },
  checked: { borderColor: colours.accent },
}));
