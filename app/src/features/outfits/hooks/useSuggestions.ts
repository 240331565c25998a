import { useMemo, useState } from 'react';

import {
  type OutfitsRequest,
  type OutfitsResponse,
  outfitsResponseSchema,
} from '@almirah/core/schemas';
import { findLook } from '@almirah/core/wardrobe/calendar';
import { unavailability } from '@almirah/core/wardrobe/pieces';

import { useAccount, useAnswer, useOnline, useRows } from '../../../hooks';
import { usePiecesOf, useStylist } from '../../../shared/looks';

import { useClosetVersion } from './useClosetVersion';

interface Suggestions {
  answer: OutfitsResponse | undefined;
  /** Those of the answer that have not since been refused or lost a piece. */
  looks: OutfitsResponse['outfits'];
  state: 'ready' | 'busy' | 'offline' | 'failed';
  failure: string | null;
  retry(): unknown;
}

/** Asks the server, except that styling a piece without a brief needs only the phone. */
export function useSuggestions(request: OutfitsRequest): Suggestions {
  const { api } = useAccount();
  const online = useOnline();
  const isLocal = Boolean(request.keep) && !request.brief;
  const { current, latest, failure, ask } = useAnswer(
    ['outfits', request],
    signal =>
      api.post('/ai/outfits', request, outfitsResponseSchema, { signal }),
    { automatic: !isLocal, remember: false },
  );

  // The stylist is held as it was when asked, so that wearing a look leaves the list still.
  const stylist = useStylist();
  const closet = useClosetVersion();
  const [asked, setAsked] = useState({ request, closet, stylist });
  if (asked.request !== request || asked.closet !== closet) {
    setAsked({ request, closet, stylist });
  }
  const localAnswer = useMemo((): OutfitsResponse | undefined => {
    if (!isLocal) return undefined;
    const { looks, missing } = asked.stylist.suggest(asked.request);
    return {
      outfits: looks,
      missing: missing ?? undefined,
      source: 'built-in',
    };
  }, [isLocal, asked]);

  const answer = localAnswer ?? latest;
  const dismissed = useRows('dismissedLooks');
  const piecesOf = usePiecesOf();
  const canOffer = (id: string): boolean =>
    piecesOf([id]).some(
      piece => request.keep?.includes(id) || !unavailability(piece),
    );
  const looks = (answer?.outfits ?? []).filter(
    ({ itemIds }) => itemIds.every(canOffer) && !findLook(dismissed, itemIds),
  );

  const waiting = failure ? 'failed' : 'busy';
  return {
    answer,
    looks,
    state: isLocal || current ? 'ready' : online ? waiting : 'offline',
    failure,
    retry: ask,
  };
}
