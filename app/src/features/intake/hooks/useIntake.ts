import { useMemo } from 'react';

import { useAccount, useAttempt } from '../../../hooks';
import { intakeJobs, type Job } from '../jobs';

interface Intake {
  /** Gives a saved garment its cut-out in the background, now or once online. */
  cutOut(itemId: string, photoKey: string): Promise<unknown>;
}

export function useIntake(): Intake {
  const { local } = useAccount();
  const attempt = useAttempt();
  return useMemo(
    () => ({
      cutOut(itemId, photoKey) {
        const job: Job = { itemId, photoKey, kind: 'cutout', state: 'waiting' };
        return attempt(local.set(intakeJobs, jobs => [...jobs, job]));
      },
    }),
    [attempt, local],
  );
}
