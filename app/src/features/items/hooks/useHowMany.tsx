import { type ReactElement, useState } from 'react';

import { parseDecimal } from '@almirah/core/basics/money';
import type { Item } from '@almirah/core/schemas';

import { IconButton, Stack, Text, TextField } from '../../../components';
import { useServices } from '../../../services';
import { useLargeText } from '../../../theme';

interface HowMany {
  /** Null while what is typed is not a number of the item's things. */
  quantity: number | null;
  /** The row that asks, unless there is only one. */
  field: ReactElement | false;
}

export function useHowMany({ quantity: most }: Item): HowMany {
  const { locale } = useServices().device;
  const largeText = useLargeText();
  const [text, setText] = useState(String(most));
  const typed = parseDecimal(text, locale) ?? 0;
  const quantity =
    Number.isInteger(typed) && typed >= 1 && typed <= most ? typed : null;
  const step = (by: number) => () =>
    setText(String(quantity ? quantity + by : 1));

  const field = most > 1 && (
    <TextField
      label="How many"
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      error={quantity === null && `Use a whole number from 1 to ${most}`}
      hint={largeText ? `You have ${most}` : null}
      onChangeText={setText}
      suffix={
        <Stack row align="center" gap="xs">
          {!largeText && <Text tone="secondary">of {most}</Text>}
          <IconButton
            repeats
            icon="minus"
            label="One fewer"
            disabled={quantity === 1}
            onPress={step(-1)}
          />
          <IconButton
            repeats
            icon="plus"
            label="One more"
            disabled={quantity === most}
            onPress={step(1)}
          />
        </Stack>
      }
    />
  );
  return { quantity, field };
}
