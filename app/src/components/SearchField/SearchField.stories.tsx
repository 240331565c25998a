import { type ReactElement, useState } from 'react';

import { SearchField, useToast } from '..';

export default { title: 'SearchField' };

export function WithScanner(): ReactElement {
  const toast = useToast();
  const [text, setText] = useState('');
  return (
    <SearchField
      value={text}
      onChangeText={setText}
      action={{
        label: 'Scan',
        icon: 'barcode-scan',
        onPress: () => toast('Pressed'),
      }}
    />
  );
}
