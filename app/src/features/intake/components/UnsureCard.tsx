import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { likeliestKinds } from '@almirah/core/belongings/labelling';

import { Card, Chip, ChipRow, Stack } from '../../../components';
import { useRow } from '../../../hooks';
import { ItemPicture } from '../../../shared/pictures';
import { space, useLargeText } from '../../../theme';
import { useIntake } from '../hooks/useIntake';
import type { Job } from '../jobs';

import type { Fix } from './FixSheet';
import { NameInput } from './NameInput';
import { TileMenu } from './TileMenu';

interface Props {
  job: Job;
  onFix: (fix: Fix) => void;
}

/** A photo beside the kinds that it may show. One tap names and files it. */
export function UnsureCard({ job, onFix }: Props): ReactElement | null {
  const item = useRow('items', job.itemId);
  const intake = useIntake();
  const beside = !useLargeText();
  if (!item) return null;
  return (
    <View role="group" aria-label={item.name}>
      <Card style={[styles.card, beside && styles.across]}>
        <View style={beside && styles.photo}>
          <View style={styles.picture}>
            <ItemPicture item={item} />
            <TileMenu
              item={item}
              onRefile={() => onFix({ job, label: 'category' })}
            />
          </View>
          <NameInput item={item} />
        </View>
        <Stack grow>
          <ChipRow wrap label="Likeliest">
            {likeliestKinds(job.choices).map(({ id, name }) => (
              <Chip
                key={id}
                tinted
                label={name}
                onPress={() => intake.correct([item], { kindId: id })}
              />
            ))}
            <Chip
              icon="magnify"
              label="Something else"
              onPress={() => onFix({ job, label: 'kind' })}
            />
          </ChipRow>
        </Stack>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, paddingBottom: 0 },
  across: { flexDirection: 'row' },
  photo: { width: '38%', marginRight: space.sm },
  picture: { aspectRatio: 1 },
});
