import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { listWords } from '@almirah/core/basics/text';
import type { Occasion, OutfitsResponse } from '@almirah/core/schemas';

import { Button, Card, PictureTile, Stack, Text } from '../../components';
import { space } from '../../theme';

import { Collage } from './Collage';
import { LookMenu } from './LookMenu';
import { MissingNote } from './MissingNote';
import { useDismissAction } from './useDismissAction';
import { useLookActions } from './useLookActions';
import { usePieces } from './usePieces';
import { usePlanAction } from './usePlanAction';
import { useTryOnAction } from './useTryOnAction';
import { useWearAction } from './useWearAction';

interface Props {
  look: OutfitsResponse['outfits'][number];
  occasion: Occasion;
  width: number;
}

export function SuggestionCard({ look, occasion, width }: Props): ReactElement {
  const { itemIds, reason } = look;
  const names = listWords(
    usePieces(itemIds).map(piece => piece.name),
    'and',
  );
  const { keep, edit } = useLookActions(itemIds, occasion);
  const dismiss = useDismissAction(itemIds, occasion);
  const { worn, ...wear } = useWearAction(look);
  const plan = usePlanAction(look);
  const tryOn = useTryOnAction(itemIds);
  return (
    <Card style={{ width }}>
      <PictureTile
        label={`${names}. ${edit.label}`}
        width={width}
        onPress={edit.onPress}
      >
        <Collage itemIds={itemIds} width={width - space.sm} />
      </PictureTile>
      <Stack gap="xs" style={styles.reason}>
        <Text variant="footnote" weight="medium">
          {reason}
        </Text>
        {look.missing && <MissingNote text={look.missing} />}
      </Stack>
      <Stack
        row
        wrap
        align="center"
        justify="space-between"
        style={styles.buttons}
      >
        <Button
          {...wear}
          label={worn ? 'Worn' : 'Wear'}
          size="small"
          variant={worn ? 'filled' : 'tinted'}
        />
        <LookMenu actions={[keep, tryOn, edit, plan.action, dismiss.action]} />
      </Stack>
      {plan.picker}
      {dismiss.sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, paddingHorizontal: 10, paddingTop: space.xs },
  buttons: { paddingLeft: space.sm, paddingVertical: space.xs },
});
