import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';

import { useConfirm } from '../Notices/hooks';

export const DISCARD_CHANGES = {
  title: 'Discard changes?',
  message: 'What you changed here has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  destructive: true,
};

/**
 * Asks before a screen with changes is dismissed. Cancel and the iOS swipe pop
 * it; Android's back and a notification come from outside it. Any other way out
 * is the screen's own doing, such as leaving after a save, and is let through.
 */
export function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useConfirm();

  usePreventRemove(dirty, async ({ data: { action } }) => {
    const intended = action.source === route.key && action.type !== 'POP';
    const leave = intended || (await confirm(DISCARD_CHANGES));
    if (leave) navigation.dispatch(action);
  });
}
