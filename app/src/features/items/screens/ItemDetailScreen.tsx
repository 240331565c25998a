import { type ReactElement, useState } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import { isGarment, isOwned, type Item } from '@almirah/core/schemas';

import {
  ActionRow,
  BarButton,
  Card,
  EmptyState,
  OutOfSight,
  PushedScreen,
} from '../../../components';
import { useRow } from '../../../hooks';
import { useItemActions } from '../../../shared/items';
import { PapersCard } from '../../papers';
import { ReminderRow, useItemReminders } from '../../reminders';
import { ListingCard, StickerShelf } from '../../stickers';
import { GarmentSection } from '../../wardrobe';
import { AdviceCard } from '../components/detail/AdviceCard';
import { FactsCards } from '../components/detail/FactsCards';
import { ItemMenu } from '../components/detail/ItemMenu';
import { LotCard } from '../components/detail/LotCard';
import { MaintenanceLog } from '../components/detail/MaintenanceLog';
import { PhotoStrip } from '../components/detail/PhotoStrip';
import { QuickActions } from '../components/detail/QuickActions';
import { StatusCard } from '../components/detail/StatusCard';
import {
  type AskedStatus,
  STATUS_SHEETS,
} from '../components/detail/statusSheets';
import { StoryCard } from '../components/detail/StoryCard';
import { UsageLog } from '../components/detail/UsageLog';
import { ValueCard } from '../components/detail/ValueCard';
import { ValueHistory } from '../components/detail/ValueHistory';

export function ItemDetailScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const item = useRow('items', route.params.id);
  return item ? (
    <Detail key={item.id} item={item} />
  ) : (
    <PushedScreen title="Item">
      <EmptyState
        icon="package-variant-remove"
        title="This item was deleted"
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </PushedScreen>
  );
}

function Detail({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const reminders = useItemReminders(item.id);
  const { confirmDelete } = useItemActions();
  const [asked, ask] = useState<AskedStatus>();
  const StatusSheet = asked && STATUS_SHEETS[asked];

  async function deleteItem(): Promise<void> {
    if (await confirmDelete([item])) navigation.goBack();
  }

  return (
    <PushedScreen
      title={item.quantity > 1 ? `${item.name} ×${item.quantity}` : item.name}
      actions={
        <>
          <BarButton
            label="Edit"
            onPress={() => navigation.navigate('ItemForm', { id: item.id })}
          />
          <ItemMenu item={item} onAsk={ask} onDelete={deleteItem} />
        </>
      }
    >
      <PhotoStrip
        key={item.clothing?.cutoutKey ?? item.photoKeys[0]}
        item={item}
      />
      {item.sentimental && <StoryCard item={item} />}
      <QuickActions item={item} />
      <StatusCard item={item} onAsk={ask} />
      <ListingCard item={item} />
      {isGarment(item) && <GarmentSection garment={item} />}
      <OutOfSight inSight={!isGarment(item) || !isOwned(item)}>
        <ValueCard item={item} />
        {isOwned(item) && <AdviceCard item={item} />}
      </OutOfSight>
      <OutOfSight inSight={!isGarment(item) && item.photoKeys.length === 0}>
        <FactsCards item={item} />
      </OutOfSight>
      <OutOfSight>
        <LotCard item={item} />
        <PapersCard item={item} />
        <StickerShelf itemId={item.id} />
        {reminders.length > 0 && (
          <Card title="Reminders">
            {reminders.map(reminder => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </Card>
        )}
        <MaintenanceLog item={item} />
        <UsageLog item={item} />
        <ValueHistory item={item} />
        <Card>
          <ActionRow
            destructive
            icon="trash-can-outline"
            label="Delete item"
            onPress={deleteItem}
          />
        </Card>
      </OutOfSight>
      {StatusSheet && (
        <StatusSheet item={item} onClose={() => ask(undefined)} />
      )}
    </PushedScreen>
  );
}
