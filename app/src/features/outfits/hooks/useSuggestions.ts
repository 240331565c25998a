import { useEffect, useMemo, useState } from 'react';

import {
  type OutfitsRequest,
  type OutfitsResponse,
  outfitsResponseSchema,
} from '@almirah/core/schemas';

import { useApi, useOnline, useRequest } from '../../../hooks';
import { useStylist } from '../../../shared/looks';

interface Suggestions {
  answer: OutfitsResponse | undefined;
  state: 'ready' | 'busy' | 'offline' | 'failed';
  failure: string | undefined;
  retry(): unknown;
}

/** Asks the server, except that styling a piece without a brief needs only the phone. */
export function useSuggestions(request: OutfitsRequest): Suggestions {
  const api = useApi();
  const online = useOnline();
  const isLocal = Boolean(request.keep) && !request.brief;
  const { run, cancel, busy, error, result } = useRequest(
    async (signal, body: OutfitsRequest) => ({
      request: body,
      answer: await api.post('/ai/outfits', body, outfitsResponseSchema, {
        signal,
      }),
    }),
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

  const isAnswered = isLocal || result?.request === request;
  useEffect(() => {
    if (isAnswered || !online) return;
    run(request);
    return cancel;
  }, [isAnswered, online, request, run, cancel]);

  const waiting = error && !busy ? 'failed' : 'busy';
  return {
    answer: localAnswer ?? result?.answer,
    state: isAnswered ? 'ready' : online ? waiting : 'offline',
    failure: error?.message,
    retry: () => run(request),
  };
}
