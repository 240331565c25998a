import { useState } from 'react';
import { Image } from 'react-native';

import { useAttempt } from '../../hooks';
import { type PickedPhotos, useServices } from '../../services';

export interface Obstacle {
  source: 'camera' | 'gallery';
  reason: 'denied' | 'unavailable';
}

/** `take` and `choose` resolve to what was kept, which may be nothing. */
interface PhotoPicking<T> {
  take(): Promise<T[]>;
  choose(limit: number): Promise<T[]>;
  keeping: boolean;
  /** Why the last try opened nothing. */
  obstacle: Obstacle | null;
}

function isPicture(uri: string): Promise<boolean> {
  return new Promise(resolve =>
    Image.getSize(
      uri,
      () => resolve(true),
      () => resolve(false),
    ),
  );
}

/**
 * Opens the camera or the gallery, and hands each photo to `keep` in turn. A
 * file that is no picture is left out, since it would hold up its item's sync.
 */
export function usePhotoPicker<T>(
  keep: (uri: string) => Promise<T>,
): PhotoPicking<T> {
  const { photoPicker } = useServices();
  const attempt = useAttempt();
  const [keeping, setKeeping] = useState(false);
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  async function receive(
    picked: PickedPhotos,
    source: Obstacle['source'],
  ): Promise<T[]> {
    const { outcome } = picked;
    const opened = outcome === 'picked' || outcome === 'cancelled';
    setObstacle(opened ? null : { source, reason: outcome });
    if (outcome !== 'picked') return [];

    const kept: T[] = [];
    const keepAll = async (): Promise<void> => {
      for (const uri of picked.uris) {
        if (source === 'camera' || (await isPicture(uri)))
          kept.push(await keep(uri));
        else setObstacle({ source, reason: 'unavailable' });
      }
    };
    setKeeping(true);
    await attempt(keepAll());
    setKeeping(false);
    return kept;
  }

  return {
    take: async () => receive(await photoPicker.fromCamera(), 'camera'),
    choose: async limit =>
      receive(await photoPicker.fromGallery(limit), 'gallery'),
    keeping,
    obstacle,
  };
}
