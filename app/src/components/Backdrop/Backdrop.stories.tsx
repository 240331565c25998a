import type { ReactElement } from 'react';

import { useToast } from '..';

import { Backdrop } from './Backdrop';

export default { title: 'Backdrop' };

export function Dimmed(): ReactElement {
  const toast = useToast();

  return <Backdrop onDismiss={() => toast('Dismissed')} />;
}
