import { type ReactElement, useState } from 'react';

import { parseServerAddress } from '../../../api';
import { Card, Sheet, TextField } from '../../../components';
import { useServices } from '../../../services';

interface Props {
  url: string | null;
  onChoose(url: string): void;
  onClose(): void;
}

export function ServerSheet({ url, onChoose, onClose }: Props): ReactElement {
  const { device } = useServices();
  const [text, setText] = useState(url ?? '');
  const [error, setError] = useState<string | null>(null);

  function submit(): void {
    const address = parseServerAddress(text, device.allowsPlainHttp);
    if ('error' in address) return setError(address.error);
    onChoose(address.url);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Server"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit }}
    >
      <Card footer="Your records and photos are kept on this server. Whoever runs it can give you its address.">
        <TextField
          bare
          autoFocus
          label="Server address"
          placeholder="almirah.example.com"
          icon="server-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          error={error}
          onChangeText={next => {
            setText(next);
            setError(null);
          }}
          onSubmitEditing={submit}
        />
      </Card>
    </Sheet>
  );
}
