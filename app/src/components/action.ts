import type { IconName } from './Icon/Icon';

/** Something the owner can do, however it is drawn. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  destructive?: boolean;
  /** Ticks it in a menu. */
  checked?: boolean;
}
