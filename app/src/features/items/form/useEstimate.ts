import { useEffect, useEffectEvent } from 'react';

import {
  type AiSource,
  valueRequestSchema,
  valueResponseSchema,
} from '@almirah/core/schemas';

import { useToast } from '../../../components';
import { useAccount, useRequest, useToday } from '../../../hooks';

import { withEstimates } from './suggestions';
import type { ItemForm } from './useItemForm';

export interface Estimating {
  busy: boolean;
  /** Asks for a price, when the last try had nothing to go on. */
  priceWanted: string | undefined;
  failure: string | undefined;
  source: AiSource | undefined;
  run(): Promise<void>;
}

export function useEstimate(form: ItemForm, atOnce: boolean): Estimating {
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
    form.update(current =>
      withEstimates(current, values, response, context.locale),
    );
  }

  const start = useEffectEvent(run);
  useEffect(() => {
    if (atOnce) start();
  }, [atOnce]);

  const { busy, error, result } = request;
  const priceWanted = error?.fields?.purchasePriceMinor;
  const failure = priceWanted ? undefined : error?.message;
  return { busy, priceWanted, failure, source: result?.source, run };
}
