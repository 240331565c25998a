import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import {
  Button,
  ButtonRow,
  Card,
  LongList,
  ModalScreen,
  SelectField,
  Stack,
} from '../../../components';
import { useAccount } from '../../../hooks';
import { useHomeOptions, useItemActions } from '../../../shared/items';
import { ObstacleBanner, usePhotoPicker } from '../../../shared/photo-picker';
import { space } from '../../../theme';
import { BatchStatus } from '../components/BatchStatus';
import { type Fix, FixSheet } from '../components/FixSheet';
import { Introduction } from '../components/Introduction';
import { ReviewTile } from '../components/ReviewTile';
import { useBatch } from '../hooks/useBatch';
import { type IntakeKind, MOST_AT_ONCE } from '../jobs';
import { savePhoto } from '../savePhoto';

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
  const [fix, setFix] = useState<Fix | null>(null);
  const batch = useBatch(kind);
  const { moveTo } = useItemActions();
  const account = useAccount();
  const picker = usePhotoPicker(uri => savePhoto(account, uri, kind, roomId));
  const reviewing = batch.jobs.length > 0;

  // The camera opens again after each photo, until the owner closes it.
  const keepShooting = async (): Promise<void> => {
    const taken = await picker.take();
    if (taken.length > 0) await keepShooting();
  };
  // The next photos go in this room, and so do those that have none yet.
  const enterRoom = (chosen: string | null): void => {
    setRoomId(chosen);
    const roomless = batch.items.filter(item => item.roomId === null);
    if (chosen && roomless.length > 0) void moveTo(roomless, chosen);
  };
  const finish = (): void => {
    batch.finish();
    if (kind === 'garments')
      navigation.navigate('Wardrobe', { view: 'closet' });
    else navigation.navigate('Items');
  };

  const room = kind === 'belongings' && (
    <Card>
      <SelectField
        label="Room"
        value={roomId}
        options={rooms}
        noneLabel="No room"
        onChange={enterRoom}
      />
    </Card>
  );

  return (
    <ModalScreen
      title={kind === 'garments' ? 'Add clothes' : 'Photograph a room'}
      closeLabel="Close"
      confirm={reviewing ? { label: 'Done', onPress: finish } : undefined}
      scroll={!reviewing}
      footer={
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
      }
    >
      {reviewing ? (
        <LongList
          data={batch.jobs}
          numColumns={2}
          keyExtractor={job => job.itemId}
          renderItem={({ item }) => (
            <ReviewTile job={item} onFix={setFix} onRetry={batch.retry} />
          )}
          ListHeaderComponent={
            <Stack gap="sm" style={styles.header}>
              <BatchStatus batch={batch} adding={picker.keeping} />
              {room}
            </Stack>
          }
          contentContainerStyle={styles.grid}
        />
      ) : (
        <>
          <Introduction kind={kind} />
          {room}
        </>
      )}
      {fix && <FixSheet {...fix} onClose={() => setFix(null)} />}
    </ModalScreen>
  );
}

// Each cell brings a margin of its own, which completes the screen's.
const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md, paddingBottom: space.lg },
  header: { padding: space.xs },
});
