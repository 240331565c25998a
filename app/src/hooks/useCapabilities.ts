import { useEffect } from 'react';

import { type Capabilities, capabilitiesSchema } from '@almirah/core/schemas';

import { localValue } from '../sync';

import { useAccount, useOnline } from './account';
import { useLocalValue } from './useLocalValue';

const capabilities = localValue('capabilities', capabilitiesSchema, {
  identifiesAnything: false,
  textModel: false,
  imageModel: false,
});

/** What the server offers beyond the built-in jobs, as last heard. */
export function useCapabilities(): Capabilities {
  return useLocalValue(capabilities)[0];
}

/** Asks again on every connection. Failing that, the last answer stands. */
export function useCapabilitiesRefresh(): void {
  const { api, local, signal } = useAccount();
  const online = useOnline();
  const known = useCapabilities();
  useEffect(() => api.followTimeouts(known), [api, known]);
  useEffect(() => {
    if (!online) return;
    api
      .get('/ai/capabilities', capabilitiesSchema, { signal })
      .then(answer => local.set(capabilities, answer))
      .catch(() => undefined);
  }, [api, local, online, signal]);
}
