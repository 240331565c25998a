import type { ReactElement } from 'react';

import { useToast } from '..';

import { Dialog } from './Dialog';

export default { title: 'Dialog' };

export function Destructive(): ReactElement {
  const toast = useToast();

  return (
    <Dialog
      title="Delete Desk lamp?"
      message="This cannot be undone."
      choices={[{ value: 'Deleted', label: 'Delete', destructive: true }]}
      onAnswer={answer => toast(answer ?? 'Cancelled')}
    />
  );
}
