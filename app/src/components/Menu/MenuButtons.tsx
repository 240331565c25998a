import type { ReactElement } from 'react';

import type { Action } from '../action';
import { BarButton } from '../Bar/BarButton';
import { IconButton } from '../Button/IconButton';

import { Menu } from './Menu';

interface Props {
  label: string;
  actions: readonly Action[];
}

/** Three dots that open a menu. */
export function MoreMenu({
  actions,
  ...button
}: Props & { variant: 'plain' | 'raised' | 'tinted' }): ReactElement {
  return (
    <Menu actions={actions}>
      {open => <IconButton {...button} icon="dots-horizontal" onPress={open} />}
    </Menu>
  );
}

/** A bar's button that opens a menu. */
export function BarMenu({
  actions,
  icon = 'dots-horizontal-circle-outline',
  ...button
}: Props & Pick<Action, 'icon' | 'disabled'>): ReactElement {
  return (
    <Menu actions={actions}>
      {open => <BarButton {...button} icon={icon} onPress={open} />}
    </Menu>
  );
}
