import type { ComponentProps, ReactElement } from 'react';

import { POLICY_LABELS } from '@almirah/core/belongings/lists';
import { type Policy, policySchema, withDefaults } from '@almirah/core/schemas';

import { Card, TextField } from '../../../components';

interface Props {
  policy: Policy | null;
  onChange: (policy: Policy) => void;
}

const INPUTS: Record<
  keyof Policy,
  Partial<ComponentProps<typeof TextField>>
> = {
  holder: { placeholder: 'Your full name', autoComplete: 'name' },
  address: {
    placeholder: 'Where the things are kept',
    autoComplete: 'street-address',
    multiline: true,
  },
  insurer: { placeholder: 'Optional' },
  number: { placeholder: 'Optional', autoCapitalize: 'characters' },
};

export function PolicyFields({ policy, onChange }: Props): ReactElement {
  return (
    <Card
      label="For the insurer"
      footer="Printed on the first page, and filled in for your next report."
    >
      {policySchema.keyof().options.map(key => (
        <TextField
          key={key}
          stacked
          label={POLICY_LABELS[key]}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={policySchema.shape[key].unwrap().maxLength ?? undefined}
          value={policy?.[key] ?? ''}
          onChangeText={text =>
            onChange(
              withDefaults(policySchema, { ...policy, [key]: text || null }),
            )
          }
          {...INPUTS[key]}
        />
      ))}
    </Card>
  );
}
