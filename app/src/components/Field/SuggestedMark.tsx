import type { ReactElement } from 'react';

import { Icon } from '../Icon/Icon';

/** Marks a value that AI filled in and the owner has not yet touched. */
export function SuggestedMark(): ReactElement {
  return <Icon name="creation" size={15} tone="accent" label="Suggested" />;
}
