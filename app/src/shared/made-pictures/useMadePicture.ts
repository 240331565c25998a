import { useEffect, useState } from 'react';

import {
  type PictureResponse,
  pictureResponseSchema,
  type StickerRequest,
  type TryOnRequest,
} from '@almirah/core/schemas';

import { useApi, useOnline, usePictures, useRequest } from '../../hooks';

type PictureRequest = TryOnRequest | StickerRequest;

export interface MadePicture {
  /** The picture for the request as it now stands, once it is on the phone. */
  current: PictureResponse | undefined;
  /** The same, or else the one before it, so that the screen never goes blank. */
  latest: PictureResponse | undefined;
  busy: boolean;
  failure: string | null;
  /** Starts a picture by the image model, or tries a failed one again. */
  make(): void;
  cancel(): void;
}

/** A few quick taps make one picture. */
const SETTLE_MS = 120;

/**
 * Keeps a picture from the server in step with a request, and remembers those
 * already made. The image model is rationed, so it waits for `make`.
 */
export function useMadePicture(request: PictureRequest | null): MadePicture {
  const api = useApi();
  const pictures = usePictures();
  const online = useOnline();
  const id = JSON.stringify(request);
  const [made, setMade] = useState<Record<string, PictureResponse>>({});
  const [failed, setFailed] = useState<{ id: string; message: string } | null>(
    null,
  );
  const [latest, setLatest] = useState<PictureResponse>();
  const current = made[id];
  if (current && current !== latest) setLatest(current);

  const { run, cancel, busy } = useRequest(
    async signal => {
      if (!request) return;
      setFailed(null);
      const [path, keys] =
        'pieces' in request
          ? ['/ai/tryon', request.pieces.flatMap(piece => piece.key ?? [])]
          : ['/ai/sticker', [request.key]];
      await pictures.uploaded(keys, signal);
      const picture = await api.post(path, request, pictureResponseSchema, {
        signal,
      });
      await pictures.pathOf(picture.key, 'full', signal);
      setMade(before => ({ ...before, [id]: picture }));
    },
    { onError: ({ message }) => setFailed({ id, message }) },
  );

  const due = online && request !== null && !request.generate && !current;
  useEffect(() => {
    const timer = due ? setTimeout(() => run(), SETTLE_MS) : undefined;
    return () => {
      clearTimeout(timer);
      cancel();
    };
  }, [id, due, run, cancel]);

  const failure = online && failed?.id === id ? failed.message : null;
  return {
    current,
    latest,
    busy: busy || (due && !failure),
    failure,
    make: () => run(),
    cancel,
  };
}
