import {
  type AiSource,
  valueRequestSchema,
  valueResponseSchema,
} from '@almirah/core/schemas';

import { useToast } from '../../../components';
import { useApi, useRequest, useToday } from '../../../hooks';

import { withEstimates } from './suggestions';
import type { ItemForm } from './useItemForm';

interface Estimating {
  busy: boolean;
  /** Why the last try gave nothing, such as that it needs a price. */
  problem: string | undefined;
  source: AiSource | undefined;
  run(): Promise<void>;
}

export function useEstimate(form: ItemForm): Estimating {
  const api = useApi();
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

  const { busy, error, result } = request;
  return { busy, problem: error?.message, source: result?.source, run };
}
