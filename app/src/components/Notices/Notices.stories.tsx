import type { ReactElement } from 'react';

import { Button, useAsk, useToast } from '..';

export default { title: 'Notices' };

export function AskThenToast(): ReactElement {
  const toast = useToast();
  const ask = useAsk();
  const scan = async (): Promise<void> => {
    const answer = await ask({
      title: 'Already owned',
      choices: [
        { value: 'Opened', label: 'Open' },
        { value: 'Added', label: 'Add another' },
      ],
    });
    if (answer) toast(answer, { undo: () => toast('Undone') });
  };
  return <Button label="Scan a known code" onPress={scan} />;
}
