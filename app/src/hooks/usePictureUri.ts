import { skipToken, useQuery } from '@tanstack/react-query';

import type { PictureSize } from '@almirah/core/schemas';

import { isRefusal } from '../api';

import { useAccount, useOnline } from './account';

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
  const { pictures } = useAccount();
  const online = useOnline();
  const { uri = null, sharp = false } = key ? pictures.peek(key, size) : {};
  const wanted = key && !sharp;
  const { failureCount } = useQuery({
    // Pictures already here share one idle query, which keeps scrolling cheap.
    queryKey: wanted ? ['picture', key, size, online] : ['picture'],
    queryFn: wanted
      ? ({ signal }) => pictures.pathOf(key, size, signal)
      : skipToken,
    retry: (tries, error) =>
      online && !isRefusal(error) && tries < RETRY_DELAYS_MS.length,
    retryDelay: tries => RETRY_DELAYS_MS[tries] ?? 0,
    // The file is the cache. The query only says when to look at it again.
    gcTime: 0,
    notifyOnChangeProps: ['status', 'failureCount'],
  });
  return { uri, failed: !uri && failureCount > 0 };
}
