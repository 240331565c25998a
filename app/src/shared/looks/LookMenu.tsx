import type { ReactElement } from 'react';

import { type Action, MoreMenu } from '../../components';

export function LookMenu({ actions }: { actions: Action[] }): ReactElement {
  return (
    <MoreMenu variant="plain" label="More for this look" actions={actions} />
  );
}
