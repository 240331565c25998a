import { useEffect, useEffectEvent } from 'react';
import { isEmptyObject } from 'es-toolkit/predicate';

import {
  type AiSource,
  valueRequestSchema,
  valueResponseSchema,
} from '@almirah/core/schemas';

import { useToast } from '../../../components';
import {
  useAccount,
  useCapabilities,
  useOnline,
  useRequest,
  useToday,
} from '../../../hooks';

import { withEstimates } from './estimates';
import { readForm } from './readForm';
import type { ItemForm } from './useItemForm';

/** Time to finish typing a price. */
const SETTLE_MS = 1500;

export interface Estimating {
  busy: boolean;
  /** Asks for a price, when the last try had nothing to go on. */
  priceWanted: string | undefined;
  failure: string | undefined;
  source: AiSource | undefined;
  run(): Promise<void>;
}

export function useEstimate(form: ItemForm): Estimating {
  const { api } = useAccount();
  const today = useToday();
  const toast = useToast();
  const request = useRequest(
    (signal, subject: object) =>
      api.post(
        '/ai/value',
        valueRequestSchema.parse(subject),
        valueResponseSchema,
        { signal },
      ),
    {
      onError: ({ code }) =>
        code !== 'price_needed' && toast("Couldn't estimate; fill in manually"),
    },
  );

  async function run(): Promise<void> {
    const { values, context } = form;
    const fields = form.check();
    if (!fields) return toast('Check the marked fields first');
    const garmentType = fields.clothing?.type;
    const response = await request.run({ ...fields, garmentType, today });
    if (!response) return;
    form.update(current => withEstimates(current, values, response, context));
  }

  // The phone knows only the built-in guide, so a model is asked again.
  const { estimates, estimatedBy } = form.values;
  const { textModel } = useCapabilities();
  const isInterim = useOnline() && textModel && estimatedBy === 'phone';
  const refresh = useEffectEvent(() => {
    if (isEmptyObject(readForm(form.values, form.context).errors)) run();
  });
  useEffect(() => {
    const timer = isInterim ? setTimeout(refresh, SETTLE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isInterim, estimates]);

  const { busy, error } = request;
  const source =
    estimatedBy === 'phone' ? 'built-in' : (estimatedBy ?? undefined);
  const priceWanted = error?.fields?.purchasePriceMinor;
  const failure = priceWanted ? undefined : error?.message;
  return { busy, priceWanted, failure, source, run };
}
