import type { ReactElement } from 'react';

import { type Action, IconButton, Menu } from '../../../components';

export function LookMenu({ actions }: { actions: Action[] }): ReactElement {
  return (
    <Menu actions={actions}>
      {open => (
        <IconButton
          icon="dots-horizontal"
          label="More for this look"
          variant="plain"
          onPress={open}
        />
      )}
    </Menu>
  );
}
