import { type ReactElement, type ReactNode, useState } from 'react';

import { amountText } from '@almirah/core/basics/money';
import { readAmount } from '@almirah/core/belongings/currency';

import {
  Card,
  DISCARD_CHANGES,
  MoneyField,
  Sheet,
  useConfirm,
} from '../../components';
import { useServices } from '../../services';

interface Props {
  title: string;
  label: string;
  currency: string;
  amountMinor?: number | null;
  required?: boolean;
  note?: string;
  /** Rows above the amount, and whether they hold anything unsaved. */
  fields?: ReactNode;
  dirty?: boolean;
  /** What follows from the amount as it is typed, shown first. */
  outcome?: (amountMinor: number | null) => ReactNode;
  /** Resolves to whether it was saved, and so whether the sheet closes. */
  onSave: (amountMinor: number | null) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

/** A short form around one amount: a sale, a valuation or a repair. */
export function AmountSheet(props: Props): ReactElement {
  const { currency, amountMinor = null, onClose } = props;
  const { locale } = useServices().device;
  const confirm = useConfirm();
  const opening =
    amountMinor === null ? '' : amountText(amountMinor, currency, locale);
  const [typed, setTyped] = useState<string>();
  const text = typed ?? opening;
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function save(): Promise<void> {
    const amount = readAmount(text, currency, locale);
    const missing = props.required && amount.amountMinor === null;
    if (amount.error || missing)
      return setError(amount.error ?? 'Enter an amount');
    setBusy(true);
    if (await props.onSave(amount.amountMinor)) onClose();
    else setBusy(false);
  }

  async function close(): Promise<void> {
    const changed = props.dirty || text !== opening;
    if (!changed || (await confirm(DISCARD_CHANGES))) onClose();
  }

  return (
    <Sheet
      visible
      title={props.title}
      onClose={close}
      confirm={{ label: 'Save', busy, onPress: save }}
    >
      {props.outcome?.(readAmount(text, currency, locale).amountMinor)}
      <Card footer={props.note}>
        {props.fields}
        <MoneyField
          label={props.label}
          currency={currency}
          value={text}
          error={error}
          autoFocus={props.required}
          selectTextOnFocus
          onChangeText={amount => {
            setTyped(amount);
            setError(undefined);
          }}
        />
      </Card>
      {props.children}
    </Sheet>
  );
}
