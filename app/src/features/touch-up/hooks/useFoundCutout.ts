import { useEffect, useRef } from 'react';

import {
  type CutoutBox,
  type CutoutResponse,
  cutoutResponseSchema,
} from '@almirah/core/schemas';

import type { ApiError } from '../../../api';
import { useApi, useOnline, usePictures, useRequest } from '../../../hooks';

interface Found {
  /** The last one found, which stays while the next is being looked for. */
  cutout: CutoutResponse | undefined;
  busy: boolean;
  error: ApiError | null;
  retry(): void;
}

/** What the server finds inside a box, left where it lies in the photo. */
export function useFoundCutout(photoKey: string, box?: CutoutBox): Found {
  const api = useApi();
  const pictures = usePictures();
  const online = useOnline();
  // Undoing a box need not ask again.
  const known = useRef(new Map<CutoutBox | undefined, CutoutResponse>());

  const { run, result, busy, error } = useRequest(async signal => {
    const earlier = known.current.get(box);
    if (earlier) return earlier;
    await pictures.uploaded([photoKey], signal);
    const cutout = await api.post(
      '/ai/cutout',
      { key: photoKey, box, inPlace: true },
      cutoutResponseSchema,
      { signal },
    );
    await Promise.all([photoKey, cutout.key].map(key => pictures.pathOf(key)));
    known.current.set(box, cutout);
    return cutout;
  });

  useEffect(() => {
    if (online) void run();
  }, [online, box, run]);

  return { cutout: result, busy, error, retry: run };
}
