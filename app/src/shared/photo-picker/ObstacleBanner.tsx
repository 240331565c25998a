import type { ReactElement } from 'react';

import { Banner } from '../../components';
import { useServices } from '../../services';

import type { Obstacle } from './usePhotoPicker';

const WORDS = {
  camera: {
    denied: 'Camera access is off',
    unavailable: 'The camera isn’t available',
    instead: 'choose from the gallery',
  },
  gallery: {
    denied: 'Photo access is off',
    unavailable: 'A file couldn’t be opened as a photo',
    instead: 'use the camera',
  },
};

interface Props extends Obstacle {
  /** What the owner can still do, where the other source is no answer. */
  instead?: string;
}

export function ObstacleBanner({
  source,
  reason,
  instead,
}: Props): ReactElement {
  const { device } = useServices();
  const settings = {
    label: 'Settings',
    onPress: () => device.openSystemSettings(),
  };
  const unreadable = source === 'gallery' && reason === 'unavailable';
  return (
    <Banner
      tone="warning"
      icon={source === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
      title={WORDS[source][reason]}
      message={
        unreadable
          ? 'It was left out. Choose a JPEG, PNG or WebP picture.'
          : `You can still ${instead ?? WORDS[source].instead}.`
      }
      action={reason === 'denied' ? settings : undefined}
    />
  );
}
