import { useMemo } from 'react';

import type { Item } from '@almirah/core/schemas';

import {
  useAccount,
  useAttempt,
  useLocalValue,
  useRowsById,
} from '../../../hooks';
import { type BatchControls, batchControls } from '../batch';
import {
  countJobs,
  intakeJobs,
  type IntakeKind,
  isUnsure,
  type Job,
  jobsToReview,
} from '../jobs';

export interface Batch extends BatchControls {
  jobs: Job[];
  unsure: Job[];
  counts: Record<Job['state'], number>;
  items: Item[];
}

/** The photos of one kind that were added and are not yet reviewed. */
export function useBatch(kind: IntakeKind): Batch {
  const account = useAccount();
  const attempt = useAttempt();
  const [stored] = useLocalValue(intakeJobs);
  const items = useRowsById('items');
  const jobs = useMemo(
    () => jobsToReview(stored, items, kind),
    [stored, items, kind],
  );

  const controls = useMemo((): BatchControls => {
    const { pause, retry, enterRoom, finish } = batchControls(account, kind);
    return {
      pause: () => attempt(pause()),
      retry: itemId => attempt(retry(itemId)),
      enterRoom: roomId => attempt(enterRoom(roomId)),
      finish: () => attempt(finish()),
    };
  }, [account, attempt, kind]);

  return {
    jobs,
    unsure: jobs.filter(job => isUnsure(job, items[job.itemId])),
    counts: countJobs(jobs),
    items: jobs.flatMap(job => items[job.itemId] ?? []),
    ...controls,
  };
}
