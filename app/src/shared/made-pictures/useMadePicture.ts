import {
  type PictureResponse,
  pictureResponseSchema,
  type StickerRequest,
  type TryOnRequest,
} from '@almirah/core/schemas';

import { type Answer, useAccount, useAnswer } from '../../hooks';

type PictureRequest = TryOnRequest | StickerRequest;

export type MadePicture = Answer<PictureResponse>;

/** A few quick taps make one picture. */
const SETTLE_MS = 120;

/**
 * A picture from the server, once it is on the phone. The image model is
 * rationed, so it waits for `ask`.
 */
export function useMadePicture(request: PictureRequest | null): MadePicture {
  const { api, pictures } = useAccount();
  const automatic = request !== null && !request.generate;

  async function make(signal: AbortSignal): Promise<PictureResponse> {
    if (!request) throw new Error('There is nothing to make a picture of');
    const [path, keys] =
      'pieces' in request
        ? ['/ai/tryon', request.pieces.flatMap(piece => piece.key ?? [])]
        : ['/ai/sticker', [request.key]];
    await new Promise<void>(resolve => setTimeout(resolve, SETTLE_MS));
    await pictures.uploaded(keys, signal);
    const picture = await api.post(path, request, pictureResponseSchema, {
      signal,
    });
    await pictures.pathOf(picture.key, 'full', signal);
    return picture;
  }

  return useAnswer(['made picture', request], make, { automatic });
}
