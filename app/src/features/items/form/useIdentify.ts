import { useEffect, useEffectEvent, useState } from 'react';
import { isEmptyObject } from 'es-toolkit/predicate';

import {
  type IdentifyResponse,
  identifyResponseSchema,
} from '@almirah/core/schemas';

import { asApiError } from '../../../api';
import { useToast } from '../../../components';
import {
  useAccount,
  useCapabilities,
  useOnline,
  useRequest,
} from '../../../hooks';
import { isModelPending, rest } from '../../intake';

import { withSeen } from './suggestions';
import type { ItemForm } from './useItemForm';

const FAILURE = "Couldn't identify; fill in manually";

interface Identify {
  /** Whether it has a photo or code to go on, and no name, no kind or new photos. */
  offered: boolean;
  busy: boolean;
  /** Why the server cannot answer yet. */
  delay: string | undefined;
  run(): Promise<void>;
  cancel(): void;
}

/** Fills the form's blanks from its first photo or its scanned code. */
export function useIdentify({ values, context, update }: ItemForm): Identify {
  const { api, pictures } = useAccount();
  const online = useOnline();
  const toast = useToast();
  const [delay, setDelay] = useState<string>();
  const readsCodes = useCapabilities().textModel;
  const [key] = values.photoKeys;
  const barcode = (readsCodes && values.barcode.trim()) || undefined;
  const isNameless = values.name.trim() === '';
  const isUnseen = !values.seen || values.seen.key !== key;
  const isUnknown = !values.kindId || Boolean(values.changes.photoKeys);
  const offered =
    Boolean(key ?? barcode) && (isNameless || (isUnseen && isUnknown));

  async function identify(signal: AbortSignal): Promise<IdentifyResponse> {
    try {
      const asked = { key, barcode };
      return await api.post('/ai/identify', asked, identifyResponseSchema, {
        signal,
      });
    } catch (thrown) {
      const error = asApiError(thrown);
      if (!isModelPending(error)) throw error;
      setDelay(error.message);
      await rest(error, signal);
      return identify(signal);
    }
  }

  const request = useRequest(
    async signal => {
      setDelay(undefined);
      if (key) await pictures.uploaded([key], signal);
      return identify(signal);
    },
    { onError: () => toast(FAILURE) },
  );

  async function run(): Promise<void> {
    const response = await request.run();
    if (!response) return;
    if (isEmptyObject(response.draft) && !response.choices) toast(FAILURE);
    else
      update(current =>
        withSeen(current, values, { ...response, key }, context),
      );
  }

  const runIfNameless = useEffectEvent(() => {
    if (offered && isNameless && online) run();
    else request.cancel();
  });
  useEffect(() => runIfNameless(), [key]);

  return { offered, busy: request.busy, delay, run, cancel: request.cancel };
}
