import { useEffect, useEffectEvent } from 'react';

import { type AiSource, identifyResponseSchema } from '@almirah/core/schemas';

import { useToast } from '../../../components';
import {
  useAccount,
  useCapabilities,
  useOnline,
  useRequest,
} from '../../../hooks';

import { withDraft } from './suggestions';
import type { ItemForm } from './useItemForm';

const FAILURE = "Couldn't identify; fill in manually";

interface Identify {
  /** Whether the form has a photo or code to go on, and no name yet. */
  offered: boolean;
  busy: boolean;
  /** Who made the draft, once there is one. */
  source: AiSource | undefined;
  run(): Promise<void>;
  cancel(): void;
}

/** Fills the form's blanks from its first photo or its scanned code. */
export function useIdentify({ values, update }: ItemForm): Identify {
  const { api, pictures } = useAccount();
  const online = useOnline();
  const toast = useToast();
  const readsCodes = useCapabilities().identifiesAnything;
  const [key] = values.photoKeys;
  const barcode = (readsCodes && values.barcode.trim()) || undefined;
  const offered = Boolean(key ?? barcode) && values.name.trim() === '';

  const request = useRequest(
    async signal => {
      if (key) await pictures.uploaded([key], signal);
      return api.post(
        '/ai/identify',
        { key, barcode },
        identifyResponseSchema,
        { signal },
      );
    },
    { onError: () => toast(FAILURE) },
  );

  async function run(): Promise<void> {
    const response = await request.run();
    if (!response) return;
    if (Object.keys(response.draft).length === 0) toast(FAILURE);
    update(current => withDraft(current, values, response.draft));
  }

  const runIfOffered = useEffectEvent(() => {
    if (offered && online) run();
    else request.cancel();
  });
  useEffect(() => runIfOffered(), [key]);

  const { busy, cancel, result } = request;
  return { offered, busy, source: result?.source, run, cancel };
}
