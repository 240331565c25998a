import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { plural } from '@almirah/core/basics/text';
import { occasionLabel } from '@almirah/core/catalogue';
import { remove } from '@almirah/core/records';
import type { Outfit } from '@almirah/core/schemas';

import {
  ActionRow,
  ActionTile,
  BarButton,
  Card,
  EmptyState,
  PushedScreen,
  Stack,
  Text,
  useConfirm,
} from '../../../components';
import { useRow, useRows, useSave, useToday } from '../../../hooks';
import {
  usePlanAction,
  useTryOnAction,
  useWearAction,
} from '../../../shared/looks';
import { OutfitFigures } from '../components/detail/OutfitFigures';
import { OutfitPicture } from '../components/detail/OutfitPicture';
import { OutfitPieces } from '../components/detail/OutfitPieces';
import { TryOnOfflineNote } from '../components/LookButtons';

export function OutfitDetailScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const outfit = useRow('outfits', route.params.id);
  if (!outfit) {
    return (
      <PushedScreen title="Outfit">
        <EmptyState
          icon="hanger"
          title="This outfit is gone"
          message="It was deleted, or it had fewer than two pieces left."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </PushedScreen>
    );
  }
  return (
    <PushedScreen
      title="Outfit"
      actions={
        <BarButton
          label="Edit"
          onPress={() =>
            navigation.navigate('OutfitBuilder', { outfitId: outfit.id })
          }
        />
      }
    >
      <OutfitPicture outfit={outfit} />
      <Title outfit={outfit} />
      <Actions outfit={outfit} />
      <OutfitFigures outfit={outfit} />
      <OutfitPieces outfit={outfit} />
      <Housekeeping outfit={outfit} />
    </PushedScreen>
  );
}

function Title({ outfit }: { outfit: Outfit }): ReactElement {
  const today = useToday();
  const [nextPlan] = useRows('calendarEntries')
    .filter(
      ({ outfitId, state, date }) =>
        outfitId === outfit.id && state === 'planned' && date >= today,
    )
    .map(({ date }) => date)
    .sort();
  const facts = [
    outfit.occasion && occasionLabel(outfit.occasion),
    plural(outfit.itemIds.length, 'piece'),
    nextPlan && `Planned for ${formatDay(nextPlan, 'weekdayDate')}`,
  ];
  return (
    <Stack>
      <Text heading variant="figure">
        {outfit.name}
      </Text>
      <Text variant="callout" tone="secondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

function Actions({ outfit }: { outfit: Outfit }): ReactElement {
  const look = { itemIds: outfit.itemIds, outfitId: outfit.id };
  const { worn, ...wear } = useWearAction(look);
  const plan = usePlanAction(look);
  const tryOn = useTryOnAction(outfit.itemIds, outfit.id);
  return (
    <Stack gap="xs">
      <Stack row gap="sm">
        <ActionTile {...wear} active={worn} />
        <ActionTile {...plan.action} />
        <ActionTile {...tryOn} />
      </Stack>
      <TryOnOfflineNote />
      {plan.picker}
    </Stack>
  );
}

function Housekeeping({ outfit }: { outfit: Outfit }): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSave();

  async function deleteOutfit(): Promise<void> {
    const agreed = await confirm({
      title: `Delete “${outfit.name}”?`,
      message: 'Its pieces stay in your closet, and its days in your calendar.',
      action: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    navigation.goBack();
    await save([remove('outfits', outfit.id)], { message: 'Outfit deleted' });
  }

  return (
    <Card>
      <ActionRow
        icon="content-copy"
        label="Duplicate"
        onPress={() =>
          navigation.navigate('OutfitBuilder', { duplicateOf: outfit.id })
        }
      />
      <ActionRow
        destructive
        icon="trash-can-outline"
        label="Delete outfit"
        onPress={deleteOutfit}
      />
    </Card>
  );
}
