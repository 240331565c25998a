import {
  type CutoutBox,
  type CutoutResponse,
  cutoutResponseSchema,
} from '@almirah/core/schemas';

import { type Answer, useAccount, useAnswer } from '../../../hooks';

/** What the server finds inside a box, left where it lies in the photo. */
export function useFoundCutout(
  photoKey: string,
  box?: CutoutBox,
): Answer<CutoutResponse> {
  const { api, pictures } = useAccount();
  return useAnswer(['cutout', photoKey, box], async signal => {
    await pictures.uploaded([photoKey], signal);
    const cutout = await api.post(
      '/ai/cutout',
      { key: photoKey, box, inPlace: true },
      cutoutResponseSchema,
      { signal },
    );
    await Promise.all([photoKey, cutout.key].map(key => pictures.pathOf(key)));
    return cutout;
  });
}
