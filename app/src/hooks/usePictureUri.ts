import { useEffect, useState } from 'react';

import type { PictureSize } from '@almirah/core/schemas';

import { isRefusal } from '../api';

import { useOnline, usePictures } from './account';

/** A picture on screen outlasts a busy server or a dropped connection. */
const RETRY_DELAYS_MS = [1000, 4000, 15_000];

interface PictureUri {
  /** A local file. Until the size asked for arrives, it may be a smaller one. */
  uri: string | null;
  failed: boolean;
}

export function usePictureUri(
  key: string | null | undefined,
  size: PictureSize,
): PictureUri {
  const pictures = usePictures();
  const online = useOnline();
  // The outcome names its key, because a recycled cell keeps its state.
  const [outcome, setOutcome] = useState<{ key: string; failed: boolean }>();
  const { uri = null, sharp = false } = key ? pictures.peek(key, size) : {};

  useEffect(() => {
    if (!key || sharp) return;
    const onScreen = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;

    const load = async (tries: number): Promise<void> => {
      let failed = false;
      await pictures.pathOf(key, size, onScreen.signal).catch(error => {
        failed = true;
        const delay = RETRY_DELAYS_MS[tries];
        if (delay && online && !isRefusal(error) && !onScreen.signal.aborted)
          timer = setTimeout(() => load(tries + 1), delay);
      });
      if (!onScreen.signal.aborted) setOutcome({ key, failed });
    };
    void load(0);

    return () => {
      onScreen.abort();
      clearTimeout(timer);
    };
  }, [key, online, pictures, sharp, size]);

  return { uri, failed: !uri && outcome?.key === key && !!outcome?.failed };
}
