import { useState } from 'react';

import { currencyForLocale } from '@almirah/core/basics/money';
import { checked } from '@almirah/core/records';
import { NO_ACCOUNT, verifyRequestSchema } from '@almirah/core/schemas';

import { type ApiError, createApi, noContent } from '../../../api';
import { useRequest } from '../../../hooks';
import { useServices } from '../../../services';
import { grantSchema, type Session } from '../../../sync';

interface Recipient {
  serverUrl: string;
  email: string;
  /** The account to renew a session of. No other is opened or made. */
  accountId?: string;
}

export interface CodeSignIn {
  /** Set once a code is on its way. */
  sentTo: Recipient | null;
  sending: boolean;
  verifying: boolean;
  /** Whether the last try failed to reach the server. */
  unreachable: boolean;
  /** The code was right, but the server no longer has the account to renew. */
  gone: boolean;
  /** Any other failure, for the field's inline error. */
  error: string | null;
  /** Resolves to true once the code is sent. */
  send(recipient: Recipient): Promise<boolean | undefined>;
  verify(recipient: Recipient, code: string): Promise<void>;
  clearError(): void;
  startOver(): void;
}

/** The two steps of signing in: ask for a code, then answer with it. */
export function useCodeSignIn(
  onSession: (session: Session) => Promise<void>,
): CodeSignIn {
  const { device, files } = useServices();
  const [sentTo, setSentTo] = useState<Recipient | null>(null);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const fields = verifyRequestSchema.shape;

  const sender = useRequest(
    async (signal, recipient: Recipient) => {
      setFailure(null);
      const email = checked(fields.email, recipient.email);
      const api = createApi({ serverUrl: recipient.serverUrl, files });
      await api.post('/auth/code', { email }, noContent, { signal });
      setSentTo({ ...recipient, email });
      return true;
    },
    { onError: setFailure },
  );

  const verifier = useRequest(
    async (signal, { serverUrl, ...account }: Recipient, typed: string) => {
      setFailure(null);
      const code = checked(fields.code, typed);
      // The server uses the currency only when the account is new.
      const currency = currencyForLocale(device.locale);
      const answer = await createApi({ serverUrl, files }).post(
        '/auth/verify',
        { ...account, code, currency },
        grantSchema,
        { signal },
      );
      await onSession({ ...answer, serverUrl });
    },
    { onError: setFailure },
  );

  const unreachable = failure?.kind === 'offline';
  return {
    sentTo,
    sending: sender.busy,
    verifying: verifier.busy,
    unreachable,
    gone: failure?.code === NO_ACCOUNT,
    error: failure && !unreachable ? failure.message : null,
    send: sender.run,
    verify: verifier.run,
    clearError: () => setFailure(null),
    startOver() {
      sender.cancel();
      verifier.cancel();
      setFailure(null);
      setSentTo(null);
    },
  };
}
