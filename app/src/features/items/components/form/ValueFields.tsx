import type { ReactElement } from 'react';

import { ActionRow, Card, MoneyField } from '../../../../components';
import { useMoney, useOfflineReason, useOnline } from '../../../../hooks';
import { SOURCE_NAMES } from '../../../../shared/items';
import { AgeField, doubtText, TierField } from '../../../../shared/values';
import type { Estimating } from '../../form/useEstimate';
import type { ItemForm } from '../../form/useItemForm';
import {
  ESTIMATE_LABELS,
  ESTIMATE_NAMES,
  type EstimateName,
} from '../../form/values';

interface Props {
  form: ItemForm;
  /** Shows the three amounts even while they are empty. */
  unfolded: boolean;
  estimating: Estimating;
}

export function ValueFields({
  form,
  unfolded,
  estimating,
}: Props): ReactElement {
  const { values } = form;
  const online = useOnline();
  const offlineReason = useOfflineReason();
  const money = useMoney(values.currency);
  const { busy, failure, source, run } = estimating;
  const inUse = ESTIMATE_NAMES.some(
    name => values[name] || values.changes[name],
  );

  const isOpen = unfolded || inUse || Boolean(failure);

  function hintFor(name: EstimateName): string | null {
    const estimate = values.estimates[name];
    if (!estimate) return null;
    const { amountMinor, basis } = estimate;
    if (values.estimated.includes(name)) {
      return `${doubtText(estimate, money)}. ${basis}`;
    }
    return (
      basis && `Left as you set it. The estimate is ${money(amountMinor)}.`
    );
  }

  return (
    <Card
      footer={
        source && `Estimates from ${SOURCE_NAMES[source]}. Change any of them.`
      }
    >
      <ActionRow
        icon="creation"
        label="Estimate value"
        busy={busy}
        disabled={!online}
        hint={online ? failure : offlineReason}
        onPress={run}
      />
      {isOpen && !values.price && <TierField {...form.choice('tier')} />}
      {isOpen && !values.purchaseDate && (
        <AgeField {...form.choice('newAround')} />
      )}
      {isOpen &&
        ESTIMATE_NAMES.map(name => (
          <MoneyField
            key={name}
            label={ESTIMATE_LABELS[name]}
            currency={values.currency}
            hint={hintFor(name)}
            {...form.text(name)}
          />
        ))}
    </Card>
  );
}
