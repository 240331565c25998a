import { useEffect, useState } from 'react';
import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';

import { messageOf } from '../api';

import { useOnline } from './account';

export interface Answer<T> {
  /** The answer to the question as it now stands. */
  current: T | undefined;
  /** The same, or else the one before it, so that the screen never goes blank. */
  latest: T | undefined;
  busy: boolean;
  failure: string | null;
  /** Asks what is not asked automatically, or tries again after a failure. */
  ask(): void;
  cancel(): void;
}

/**
 * Keeps the server's answer in step with a question, which the key spells out in
 * full. Each is asked once. A new question or leaving cancels the last.
 */
export function useAnswer<T>(
  queryKey: QueryKey,
  work: (signal: AbortSignal) => Promise<T>,
  { automatic = true, remember = true } = {},
): Answer<T> {
  const client = useQueryClient();
  const online = useOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => work(signal),
    enabled: automatic && online,
    gcTime: remember ? Infinity : 0,
    retry: false,
  });
  const [latest, setLatest] = useState(data);
  if (data && data !== latest) setLatest(data);

  const cancel = (): void =>
    void client.resetQueries({
      queryKey,
      exact: true,
      fetchStatus: 'fetching',
    });
  // A request that outlived its connection would hold up the next one.
  useEffect(() => {
    if (automatic && !online && isFetching) cancel();
  });

  return {
    current: data,
    latest,
    busy: isFetching,
    failure: online && error ? messageOf(error) : null,
    ask: () => void refetch(),
    cancel,
  };
}
