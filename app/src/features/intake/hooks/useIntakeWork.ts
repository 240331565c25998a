import { useEffect } from 'react';

import { useAccount } from '../../../hooks';
import { startIntake } from '../work';

/** Keeps photos being recognised on whatever screen the owner is. */
export function useIntakeWork(): void {
  const account = useAccount();
  useEffect(() => startIntake(account), [account]);
}
