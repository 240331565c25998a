import { type ReactElement, useState } from 'react';

import {
  estimateItem,
  type Estimates,
} from '@almirah/core/belongings/estimate';
import { diff, setValue } from '@almirah/core/records';
import type { Item } from '@almirah/core/schemas';

import { Card, SelectField, Stack, Text } from '../../components';
import { useMoney, useRow, useSave, useToday } from '../../hooks';
import { CONDITION_OPTIONS } from '../items';

import { AmountSheet } from './AmountSheet';
import { AgeField, TierField } from './GuessFields';
import { doubtText } from './wording';

interface Props {
  item: Item;
  /** Under review, the estimate stays a suggestion and follows later corrections. */
  suggestOnly?: boolean;
  onClose: () => void;
}

/** An item's estimate, and what the owner can say to improve it. */
export function EstimateSheet({
  item,
  suggestOnly,
  onClose,
}: Props): ReactElement {
  const today = useToday();
  const save = useSave();
  const category = useRow('categories', item.categoryId);
  const [said, setSaid] = useState<Partial<Item>>({});
  const { tier, newAround, condition } = { ...item, ...said };
  const estimateAt = (purchasePriceMinor: number | null): Estimates | null =>
    estimateItem({ ...item, ...said, purchasePriceMinor }, category, today);

  async function keep(purchasePriceMinor: number | null): Promise<boolean> {
    const value = !suggestOnly && estimateAt(purchasePriceMinor)?.value;
    const changes = [
      diff('items', item, { ...said, purchasePriceMinor }) ?? [],
      value ? setValue(item, value.amountMinor, value) : [],
    ].flat();
    return changes.length === 0 || save(changes);
  }

  return (
    <AmountSheet
      title={item.name}
      label={item.quantity > 1 ? 'Paid in all' : 'Price paid'}
      currency={item.currency}
      amountMinor={item.purchasePriceMinor}
      outcome={price => (
        <Outcome estimates={estimateAt(price)} currency={item.currency} />
      )}
      dirty={Object.keys(said).length > 0}
      onSave={keep}
      onClose={onClose}
    >
      <Card>
        <TierField
          value={tier}
          onChange={value => setSaid({ ...said, tier: value })}
        />
        {!item.purchaseDate && (
          <AgeField
            value={newAround}
            onChange={value => setSaid({ ...said, newAround: value })}
          />
        )}
        <SelectField
          label="Condition"
          options={CONDITION_OPTIONS}
          value={condition}
          onChange={value => setSaid({ ...said, condition: value })}
        />
      </Card>
    </AmountSheet>
  );
}

function Outcome({
  estimates,
  currency,
}: {
  estimates: Estimates | null;
  currency: string;
}): ReactElement {
  const money = useMoney(currency);
  if (!estimates) {
    return (
      <Card padded>
        <Text tone="secondary">
          Almirah doesn’t know this kind of thing. Enter roughly what it cost.
        </Text>
      </Card>
    );
  }
  const { value, replacement } = estimates;
  return (
    <Card padded>
      <Stack gap="xs" aria-live="polite">
        <Text variant="title">Worth about {money(value.amountMinor)}</Text>
        <Text variant="callout">{doubtText(value, money)}</Text>
        <Text variant="footnote" tone="secondary">
          {value.basis}
        </Text>
        {replacement.basis !== value.basis && (
          <Text variant="footnote" tone="secondary">
            {money(replacement.amountMinor)} to replace. {replacement.basis}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
