import { type ReactElement, useState } from 'react';

import { CURRENCIES } from '@almirah/core/basics/money';

import { Button, OptionPicker } from '..';

export default { title: 'OptionPicker' };

export function Searchable(): ReactElement {
  const [visible, setVisible] = useState(true);
  const [currency, setCurrency] = useState('AUD');
  const options = CURRENCIES.map(({ code, name }) => ({
    value: code,
    label: name,
    detail: code,
  }));
  return (
    <>
      <Button label={currency} onPress={() => setVisible(true)} />
      <OptionPicker
        visible={visible}
        title="Currency"
        options={options}
        selected={[currency]}
        onPick={setCurrency}
        onClose={() => setVisible(false)}
      />
    </>
  );
}
