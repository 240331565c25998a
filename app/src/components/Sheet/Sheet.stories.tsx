import { type ReactElement, useState } from 'react';

import { Button, Card, Sheet, TextField } from '..';

export default { title: 'Sheet' };

export function Form(): ReactElement {
  const [visible, setVisible] = useState(true);
  const close = (): void => setVisible(false);
  return (
    <>
      <Button label="New room" onPress={() => setVisible(true)} />
      <Sheet
        visible={visible}
        title="New room"
        onClose={close}
        confirm={{ label: 'Save', onPress: close }}
      >
        <Card>
          <TextField label="Name" />
        </Card>
      </Sheet>
    </>
  );
}
