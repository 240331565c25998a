import type { ReactElement } from 'react';

import { Button, Card, PlainScreen, TextField, useToast } from '..';

export default { title: 'Screen' };

export function WithFooter(): ReactElement {
  const toast = useToast();

  return (
    <PlainScreen
      footer={<Button label="Send code" onPress={() => toast('Pressed')} />}
    >
      <Card>
        <TextField
          bare
          label="E-mail"
          icon="email-outline"
          placeholder="E-mail"
        />
      </Card>
    </PlainScreen>
  );
}
