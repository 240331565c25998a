import { useMemo, useState } from 'react';
import type { z } from 'zod';

import {
  type Correction,
  likeliestKinds,
} from '@almirah/core/belongings/labelling';
import { type Kind, traitsOf } from '@almirah/core/catalogue';
import {
  cutoutResponseSchema,
  type Garment,
  identifyResponseSchema,
} from '@almirah/core/schemas';
import { wantedPiece } from '@almirah/core/wardrobe/shopping';

import { type Answer, useAccount, useAnswer, useRows } from '../../../hooks';

/** A piece in a shop. It is held by its screen alone, and is no record. */
export interface Wanted {
  piece: Garment;
  /** Whether a photo or any word of the owner's has been given. */
  isStarted: boolean;
  recognition: Answer<unknown>;
  likeliest: Kind[];
  setPhoto(uris: string[]): Promise<void>;
  say(correction: Correction): void;
}

function usePhotoAnswer<T>(
  path: string,
  schema: z.ZodType<T>,
  key: string | undefined,
): Answer<T> {
  const { api, pictures } = useAccount();
  return useAnswer(
    [path, key],
    async signal => {
      await pictures.uploaded([key!], signal);
      return api.post(path, { key }, schema, { signal });
    },
    { automatic: key !== undefined },
  );
}

export function useWanted(): Wanted {
  const { pictures } = useAccount();
  const categories = useRows('categories');
  const [key, setKey] = useState<string>();
  const [said, setSaid] = useState<Correction>({});
  const recognition = usePhotoAnswer(
    '/ai/identify',
    identifyResponseSchema,
    key,
  );
  const cutout = usePhotoAnswer(
    '/ai/cutout',
    cutoutResponseSchema,
    key,
  ).current;
  const { draft, choices } = recognition.current ?? {};
  const piece = useMemo(
    () => wantedPiece(key ? { key, draft, cutout } : null, said, categories),
    [key, draft, cutout, said, categories],
  );

  return {
    piece,
    isStarted: Boolean(key ?? said.name ?? said.kindId),
    recognition,
    likeliest: likeliestKinds(choices, traitsOf(piece).kind).filter(
      kind => kind.garment,
    ),
    setPhoto: async ([uri]) => setKey(await pictures.keep(uri!)),
    say: next =>
      setSaid(held => ({
        ...held,
        ...next,
        clothing: { ...held.clothing, ...next.clothing },
      })),
  };
}
