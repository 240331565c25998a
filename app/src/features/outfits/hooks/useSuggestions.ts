import { useMemo, useState } from 'react';

import {
  type OutfitsRequest,
  type OutfitsResponse,
  outfitsResponseSchema,
} from '@almirah/core/schemas';

import { useAccount, useAnswer, useOnline } from '../../../hooks';
import { useStylist } from '../../../shared/looks';

interface Suggestions {
  answer: OutfitsResponse | undefined;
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
  const [asked, setAsked] = useState({ request, stylist });
  if (asked.request !== request) setAsked({ request, stylist });
  const localAnswer = useMemo((): OutfitsResponse | undefined => {
    if (!isLocal) return undefined;
    const { looks, missing } = asked.stylist.suggest(asked.request);
    return {
      outfits: looks,
      missing: missing ?? undefined,
      source: 'built-in',
    };
  }, [isLocal, asked]);

  const waiting = failure ? 'failed' : 'busy';
  return {
    answer: localAnswer ?? latest,
    state: isLocal || current ? 'ready' : online ? waiting : 'offline',
    failure,
    retry: ask,
  };
}
