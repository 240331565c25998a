import { useRef } from 'react';

import {
  type PictureResponse,
  pictureResponseSchema,
  type StickerRequest,
  type TryOnRequest,
} from '@almirah/core/schemas';

import { type Answer, useAccount, useAnswer } from '../../hooks';

type PictureRequest = TryOnRequest | StickerRequest;

export type MadePicture = Answer<PictureResponse>;

/** A tap this soon after another waits a moment, so that a run of them makes few pictures. */
const QUICK_TAPS_MS = 500;
const SETTLE_MS = 150;

/** Has the server make a picture, and resolves once it is on the phone. */
export function useMakePicture(): (
  signal: AbortSignal,
  request: PictureRequest,
) => Promise<PictureResponse> {
  const { api, pictures } = useAccount();
  return async (signal, request) => {
    const [path, keys] =
      'pieces' in request
        ? ['/ai/tryon', request.pieces.flatMap(piece => piece.key ?? [])]
        : ['/ai/sticker', [request.key]];
    await pictures.uploaded(keys, signal);
    const picture = await api.post(path, request, pictureResponseSchema, {
      signal,
    });
    await pictures.pathOf(picture.key, 'full', signal);
    return picture;
  };
}

/** The picture for what is on screen. The image model is rationed, so it waits for `ask`. */
export function useMadePicture(request: PictureRequest | null): MadePicture {
  const makePicture = useMakePicture();
  const lastAsked = useRef(0);
  const automatic = request !== null && !request.generate;

  async function make(signal: AbortSignal): Promise<PictureResponse> {
    if (!request) throw new Error('There is nothing to make a picture of');
    const isQuick = Date.now() - lastAsked.current < QUICK_TAPS_MS;
    lastAsked.current = Date.now();
    if (isQuick)
      await new Promise<void>(resolve => setTimeout(resolve, SETTLE_MS));
    return makePicture(signal, request);
  }

  return useAnswer(['made picture', request], make, { automatic });
}
