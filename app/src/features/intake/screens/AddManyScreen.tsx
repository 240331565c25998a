import { type ReactElement, useState } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import { totalIn } from '@almirah/core/basics/money';
import { plural } from '@almirah/core/basics/text';
import { acceptValues, suggestValues } from '@almirah/core/belongings/estimate';

import {
  Button,
  ButtonRow,
  Card,
  ModalScreen,
  Row,
  SelectField,
  useSelection,
} from '../../../components';
import { useAccount, useHome, useMoney, useSave } from '../../../hooks';
import { useHomeOptions, useItemActions } from '../../../shared/items';
import { ObstacleBanner, usePhotoPicker } from '../../../shared/photo-picker';
import { Introduction } from '../components/Introduction';
import { ReviewGrid } from '../components/ReviewGrid';
import { ReviewSelection } from '../components/ReviewSelection';
import { useBatch } from '../hooks/useBatch';
import { type IntakeKind, MOST_AT_ONCE } from '../jobs';
import { addPicked } from '../picked';

export function AddManyScreen({
  route,
}: StaticScreenProps<{
  kind: IntakeKind;
  roomId?: string | null;
}>): ReactElement {
  const { kind } = route.params;
  const navigation = useNavigation();
  const { rooms } = useHomeOptions();
  const [roomId, setRoomId] = useState(route.params.roomId ?? null);
  const selection = useSelection();
  const batch = useBatch(kind);
  const { moveTo } = useItemActions();
  const account = useAccount();
  const picker = usePhotoPicker(uris => addPicked(account, uris, kind, roomId));
  const save = useSave();
  const home = useHome();
  const money = useMoney(home.currency);
  const values = suggestValues(batch.items, home);
  const worth = totalIn(home.currency, values, each => each.amountMinor);
  const reviewing = batch.jobs.length > 0;

  // The camera opens again after each photo, until the owner closes it.
  const keepShooting = async (): Promise<void> => {
    if (await picker.take()) await keepShooting();
  };
  // The next photos go in this room, and so do those that have none yet.
  const enterRoom = (chosen: string | null): void => {
    setRoomId(chosen);
    const roomless = batch.items.filter(item => item.roomId === null);
    if (!chosen) return;
    void batch.enterRoom(chosen);
    if (roomless.length > 0) void moveTo(roomless, { roomId: chosen });
  };
  const finish = (): void => {
    const { changes, undo } = acceptValues(values);
    const message = `${plural(values.length, 'item')} valued`;
    if (values.length > 0) void save(changes, { message, undo });
    void batch.finish();
    if (kind === 'garments')
      navigation.navigate('Wardrobe', { view: 'closet' });
    else navigation.navigate('Items');
  };

  const room = kind === 'belongings' && (
    <SelectField
      label="Room"
      value={roomId}
      options={rooms}
      noneLabel="No room"
      onChange={enterRoom}
    />
  );

  return (
    <ModalScreen
      title={kind === 'garments' ? 'Add clothes' : 'Photograph a room'}
      closeLabel="Close"
      confirm={reviewing ? { label: 'Done', onPress: finish } : undefined}
      scroll={!reviewing}
      footer={
        selection.active ? (
          <ReviewSelection selection={selection} shown={batch.items} />
        ) : (
          <>
            {picker.obstacle && <ObstacleBanner {...picker.obstacle} />}
            <ButtonRow>
              <Button
                grow
                label={reviewing ? 'Add more' : 'Choose photos'}
                icon={reviewing ? 'plus' : undefined}
                variant={reviewing ? 'tinted' : 'filled'}
                busy={picker.keeping}
                onPress={() => picker.choose(MOST_AT_ONCE)}
              />
              <Button
                grow
                label="Camera"
                icon="camera-outline"
                variant="tinted"
                disabled={picker.keeping}
                onPress={keepShooting}
              />
            </ButtonRow>
          </>
        )
      }
    >
      {reviewing ? (
        <ReviewGrid batch={batch} selection={selection}>
          <Card>
            {room}
            {values.length > 0 && (
              <Row
                title="Estimated value"
                value={`≈ ${money(worth.totalMinor)}`}
                valueTone="text"
              />
            )}
          </Card>
        </ReviewGrid>
      ) : (
        <>
          <Introduction kind={kind} />
          {room && <Card>{room}</Card>}
        </>
      )}
    </ModalScreen>
  );
}
