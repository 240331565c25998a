import { useMemo } from 'react';

import type { Item } from '@almirah/core/schemas';

import { useLocalValue, useRowsById } from '../../../hooks';
import { countJobs, intakeJobs, type IntakeKind, type Job } from '../jobs';

export interface Batch {
  jobs: Job[];
  counts: Record<Job['state'], number>;
  items: Item[];
  pause(): void;
  /** Queues the paused and failed photos again, or one item's. */
  retry(itemId?: string): void;
  /** Ends the review of all but the photos that are still being worked on. */
  finish(): void;
}

/** The photos of one kind that were added and are not yet reviewed. */
export function useBatch(kind: IntakeKind): Batch {
  const [all, setAll] = useLocalValue(intakeJobs);
  const items = useRowsById('items');
  const jobs = useMemo(
    () => all.filter(job => job.kind === kind && items[job.itemId]),
    [all, kind, items],
  );

  const controls = useMemo((): Pick<Batch, 'pause' | 'retry' | 'finish'> => {
    const move = (
      state: Job['state'],
      when: (job: Job) => boolean,
    ): Promise<void> =>
      setAll(current =>
        current.map(job =>
          job.kind === kind && when(job) ? { ...job, state } : job,
        ),
      );
    return {
      pause: () => move('paused', job => job.state === 'waiting'),
      retry: itemId =>
        move(
          'waiting',
          job => job.state !== 'done' && (itemId ?? job.itemId) === job.itemId,
        ),
      finish: () =>
        setAll(current =>
          current.filter(job => job.kind !== kind || job.state === 'waiting'),
        ),
    };
  }, [kind, setAll]);

  return {
    jobs,
    counts: countJobs(jobs),
    items: jobs.map(job => items[job.itemId]!),
    ...controls,
  };
}
