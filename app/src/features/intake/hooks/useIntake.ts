import { useEffect } from 'react';

import { useAccount, useAttempt } from '../../../hooks';
import { intakeJobs, type Job } from '../jobs';
import { startIntake } from '../work';

interface Intake {
  /** Gives a saved garment its cut-out in the background, now or once online. */
  cutOut(itemId: string, photoKey: string): Promise<unknown>;
}

export function useIntake(): Intake {
  const { local } = useAccount();
  const attempt = useAttempt();
  return {
    cutOut(itemId, photoKey) {
      const job: Job = { itemId, photoKey, kind: 'cutout', state: 'waiting' };
      return attempt(local.set(intakeJobs, jobs => [...jobs, job]));
    },
  };
}

/** Keeps photos being recognised on whatever screen the owner is. */
export function useIntakeWork(): void {
  const account = useAccount();
  useEffect(() => startIntake(account), [account]);
}
