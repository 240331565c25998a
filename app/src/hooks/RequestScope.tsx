import { type ReactElement, type ReactNode, useState } from 'react';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

/** `useOnline` says whether the server answers, and the scope when to forget. */
const ALWAYS = { networkMode: 'always', gcTime: Infinity } as const;
const defaultOptions = {
  mutations: ALWAYS,
  queries: { ...ALWAYS, staleTime: Infinity, refetchOnWindowFocus: false },
};

/** Keeps the answers to the requests made inside it for as long as it shows. */
export function RequestScope(props: { children: ReactNode }): ReactElement {
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  return <QueryClientProvider client={client} {...props} />;
}
