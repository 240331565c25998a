import { View } from 'react-native';
import type { ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  Card,
  IconTile,
  Stack,
  Text,
} from '../../../components';
import { useCapabilities, useOnline, usePictures } from '../../../hooks';
import { makeStyles, radius, space, useTheme } from '../../../theme';
import { GarmentDrawing } from '../../pictures';
import { type Obstacle, usePhotoPicker } from '../hooks/usePhotoPicker';

import { ObstacleBanner } from './ObstacleBanner';
import { FocusCorners } from './Viewfinder';

interface Props {
  /** Set when the camera has already failed, as in the scanner. */
  earlierObstacle?: Obstacle;
  onPhotos: (photoKeys: string[]) => void;
}

function promise(online: boolean, identifiesAnything: boolean): string {
  if (!online)
    return 'You are offline. The photo is kept, and you fill in the details.';
  return identifiesAnything
    ? 'Almirah fills in what it recognises, for you to check.'
    : 'Almirah recognises clothes. Other things need an AI model on your server.';
}

/** The card that starts a new item from the camera or the gallery. */
export function PhotoStart({ earlierObstacle, onPhotos }: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const online = useOnline();
  const { identifiesAnything } = useCapabilities();
  const capture = usePhotoPicker(usePictures().keep);
  const obstacle = capture.obstacle ?? earlierObstacle;

  async function start(capturing: Promise<string[]>): Promise<void> {
    const keys = await capturing;
    if (keys.length > 0) onPhotos(keys);
  }

  return (
    <>
      {obstacle && <ObstacleBanner {...obstacle} />}
      <Card>
        <View aria-hidden style={styles.scene}>
          <View style={styles.left}>
            <IconTile solid icon="laptop" hue="blue" size={44} />
          </View>
          <GarmentDrawing type="jacket" colour="yellow" side={104} />
          <View style={styles.right}>
            <IconTile solid icon="sofa" hue="brown" size={44} />
          </View>
          <FocusCorners colour={colours.accent} />
        </View>
        <Stack gap="md" style={styles.words}>
          <Stack gap="xs">
            <Text heading variant="title">
              Start with a photo
            </Text>
            <Text variant="callout" tone="secondary">
              {promise(online, identifiesAnything)}
            </Text>
          </Stack>
          <ButtonRow>
            <Button
              grow
              icon="camera"
              label="Take photo"
              onPress={() => start(capture.take())}
            />
            <Button
              grow
              variant="tinted"
              icon="image-multiple"
              label="Gallery"
              onPress={() => start(capture.choose(1))}
            />
          </ButtonRow>
        </Stack>
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  scene: {
    height: 144,
    margin: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 42,
    borderRadius: radius.sm,
    backgroundColor: colours.canvas,
  },
  left: { transform: [{ rotate: '-10deg' }, { translateY: space.md }] },
  right: { transform: [{ rotate: '9deg' }, { translateY: -space.md }] },
  words: { padding: space.lg, paddingTop: space.sm },
}));
