import { useState } from 'react';
import { Image } from 'react-native';

import { useAttempt } from '../../hooks';
import { type PickedPhotos, useServices } from '../../services';

export interface Obstacle {
  source: 'camera' | 'gallery';
  reason: 'denied' | 'unavailable';
}

/** `take` and `choose` resolve to whether any photo was kept. */
interface PhotoPicking {
  take(): Promise<boolean>;
  choose(limit: number): Promise<boolean>;
  /** From opening on: the picker closes well before it has loaded many photos. */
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
 * Opens the camera or the gallery, and hands `keep` all that was picked. A
 * file that is no picture is left out, since it would hold up its item's sync.
 */
export function usePhotoPicker(
  keep: (uris: string[]) => Promise<unknown>,
): PhotoPicking {
  const { photoPicker } = useServices();
  const attempt = useAttempt();
  const [keeping, setKeeping] = useState(false);
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);

  async function receive(
    picked: PickedPhotos,
    source: Obstacle['source'],
  ): Promise<boolean> {
    const { outcome } = picked;
    const opened = outcome === 'picked' || outcome === 'cancelled';
    setObstacle(opened ? null : { source, reason: outcome });
    if (outcome !== 'picked') return false;

    const readable = await Promise.all(
      picked.uris.map(uri => source === 'camera' || isPicture(uri)),
    );
    const uris = picked.uris.filter((_, index) => readable[index]);
    if (readable.includes(false))
      setObstacle({ source, reason: 'unavailable' });
    return uris.length > 0 && attempt(keep(uris));
  }

  function waitFor(
    picking: Promise<PickedPhotos>,
    source: Obstacle['source'],
  ): Promise<boolean> {
    setKeeping(true);
    return picking
      .then(picked => receive(picked, source))
      .finally(() => setKeeping(false));
  }

  return {
    take: () => waitFor(photoPicker.fromCamera(), 'camera'),
    choose: limit => waitFor(photoPicker.fromGallery(limit), 'gallery'),
    keeping,
    obstacle,
  };
}
