import { useState } from 'react';

import { useAttempt } from '../../../hooks';
import { type PickedPhotos, useServices } from '../../../services';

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

/** Opens the camera or the gallery, and hands each photo to `keep` in turn. */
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
      for (const uri of picked.uris) kept.push(await keep(uri));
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
