import { StyleSheet } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow, Card, Stack, Text } from '../../../components';
import {
  useAccount,
  useCapabilities,
  useOfflineReason,
  useOnline,
} from '../../../hooks';
import {
  type Obstacle,
  ObstacleBanner,
  usePhotoPicker,
} from '../../../shared/photo-picker';
import { space } from '../../../theme';

interface Props {
  title: string;
  picture?: ReactNode;
  /** Set when the camera has already failed, as in the scanner. */
  earlierObstacle?: Obstacle;
  onPhotos: (photoKeys: string[]) => void;
}

const INSTEAD = {
  camera: 'choose from the gallery or enter it manually',
  gallery: 'take a photo or enter it manually',
};

function whatToExpect(identifiesAnything: boolean): string {
  return identifiesAnything
    ? 'Almirah fills in what it recognises, for you to check.'
    : 'Almirah recognises clothes. This server can’t recognise other things yet.';
}

/** The card that starts a new item from the camera or the gallery. */
export function PhotoStart({
  title,
  picture,
  earlierObstacle,
  onPhotos,
}: Props): ReactElement {
  const online = useOnline();
  const offlineReason = useOfflineReason('have the details filled in');
  const { identifiesAnything } = useCapabilities();
  const { pictures } = useAccount();
  const picker = usePhotoPicker(async uris =>
    onPhotos(await Promise.all(uris.map(uri => pictures.keep(uri)))),
  );
  const obstacle = picker.obstacle ?? earlierObstacle;

  return (
    <>
      {obstacle && (
        <ObstacleBanner {...obstacle} instead={INSTEAD[obstacle.source]} />
      )}
      <Card>
        {picture}
        <Stack gap="md" style={styles.words}>
          <Stack gap="xs">
            <Text heading variant="title">
              {title}
            </Text>
            <Text variant="callout" tone="secondary">
              {online
                ? whatToExpect(identifiesAnything)
                : `${offlineReason}. The photo is kept either way.`}
            </Text>
          </Stack>
          <ButtonRow>
            <Button
              grow
              icon="camera"
              label="Take photo"
              disabled={picker.keeping}
              onPress={picker.take}
            />
            <Button
              grow
              variant="tinted"
              icon="image-multiple"
              label="Gallery"
              busy={picker.keeping}
              onPress={() => picker.choose(1)}
            />
          </ButtonRow>
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  words: { padding: space.lg, paddingTop: space.md },
});
