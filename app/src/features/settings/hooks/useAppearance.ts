import { useEffect } from 'react';
import { z } from 'zod';

import { localValue, useAccount, useAccountState } from '../../../hooks';
import { useServices } from '../../../services';

const appearanceSchema = z.enum(['system', 'light', 'dark']);

export const appearance = localValue(
  'settings.appearance',
  appearanceSchema,
  'system',
);

/** The owner's choice, which the phone's own keyboard and dialogs follow too. */
export function useAppearance(): z.infer<typeof appearanceSchema> {
  const { local } = useAccount();
  const { device } = useServices();
  const choice = useAccountState(() => local.get(appearance));

  useEffect(() => {
    device.setAppearance(choice);
    return () => device.setAppearance('system');
  }, [choice, device]);
  return choice;
}
