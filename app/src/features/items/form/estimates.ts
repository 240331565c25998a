import { union } from 'es-toolkit/array';

import { amountText } from '@almirah/core/basics/money';
import { estimateItem } from '@almirah/core/belongings/estimate';
import { acceptable } from '@almirah/core/records';
import {
  itemSchema,
  type ValueResponse,
  withDefaults,
} from '@almirah/core/schemas';

import { readForm } from './readForm';
import {
  categoryOf,
  ESTIMATE_NAMES,
  type EstimateName,
  type FormContext,
  type ItemValues,
} from './values';

type Estimates = ItemValues['estimates'];

function builtIn(values: ItemValues, context: FormContext): Estimates {
  const item = withDefaults(itemSchema, {
    name: '',
    ...readForm(values, context).fields,
  });
  return estimateItem(item, categoryOf(values, context), context.today) ?? {};
}

function asTyped(
  estimates: Estimates,
  names: readonly EstimateName[],
  { currency }: ItemValues,
  { locale }: FormContext,
): Partial<Record<EstimateName, string>> {
  return Object.fromEntries(
    names.map(name => {
      const minor = estimates[name]?.amountMinor;
      return [
        name,
        minor === undefined ? '' : amountText(minor, currency, locale),
      ];
    }),
  );
}

/** Untouched estimates are made again, on the phone, when their grounds change. */
export function followEstimates(
  before: ItemValues,
  values: ItemValues,
  context: FormContext,
): ItemValues {
  if (values.estimated.length === 0) return values;
  const [then, now] = [builtIn(before, context), builtIn(values, context)];
  const stands = (name: EstimateName): boolean =>
    then[name]?.amountMinor === now[name]?.amountMinor;
  if (values.estimated.every(stands)) return values;
  return {
    ...values,
    ...asTyped(now, values.estimated, values, context),
    estimates: now,
    estimatedBy: 'phone',
    revalued: values.revalued || values.estimated.includes('value'),
  };
}

/** `asked` is the form as it was when the call began. */
export function withEstimates(
  values: ItemValues,
  asked: ItemValues,
  { source, ...estimates }: ValueResponse,
  context: FormContext,
): ItemValues {
  const amounts = asTyped(estimates, ESTIMATE_NAMES, asked, context);
  const accepted = acceptable(amounts, values, {
    isProvisional: name => values.estimated.includes(name),
    wasEdited: name => values.changes[name] !== asked.changes[name],
  });
  const names = Object.keys(accepted) as EstimateName[];
  const estimated = union(values.estimated, names);
  const revalued = values.revalued || estimated.includes('value');
  const answered = { estimates, estimated, estimatedBy: source, revalued };
  return followEstimates(
    asked,
    { ...values, ...accepted, ...answered },
    context,
  );
}
