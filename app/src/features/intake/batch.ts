import { isUnnamed, needsCutout } from '@almirah/core/belongings/labelling';
import type { Item } from '@almirah/core/schemas';

import type { Account } from '../../sync';

import {
  intakeJobs,
  type IntakeKind,
  isUnsure,
  type Job,
  jobsToReview,
  putJobs,
} from './jobs';

/** What the owner can do to the photos of one kind that are under review. */
export interface BatchControls {
  /** Photos that are still being saved stop too, once they are. */
  pause(): Promise<unknown>;
  /** Queues every photo that is not recognised yet, or one item's. */
  retry(itemId?: string): Promise<unknown>;
  /** Gives a room to the photos that are still being saved with none. */
  enterRoom(roomId: string): Promise<unknown>;
  /** Ends the review of all but the photos that wait for a name. */
  finish(): Promise<unknown>;
}

export function batchControls(
  account: Account,
  kind: IntakeKind,
): BatchControls {
  const { local } = account;
  const itemOf = (job: Job): Item | undefined =>
    account.records().tables.items[job.itemId];
  const change = (each: (job: Job) => Job | []): Promise<void> =>
    local.set(intakeJobs, jobs =>
      jobs.flatMap(job => (job.kind === kind ? each(job) : job)),
    );

  function isUnrecognised(job: Job): boolean {
    const item = itemOf(job);
    if (!item || job.state !== 'done') return true;
    return isUnnamed(item) && !isUnsure(job, item);
  }

  return {
    pause: () =>
      change(job =>
        job.state === 'waiting' ? { ...job, state: 'paused' } : job,
      ),

    retry: itemId =>
      putJobs(
        account,
        jobsToReview(
          local.get(intakeJobs),
          account.records().tables.items,
          kind,
        )
          .filter(job => (itemId ? job.itemId === itemId : isUnrecognised(job)))
          .map(job => ({ ...job, state: 'waiting', failure: undefined })),
      ),

    enterRoom: roomId =>
      change(job =>
        job.picked?.roomId === null
          ? { ...job, picked: { ...job.picked, roomId } }
          : job,
      ),

    finish: () =>
      change(job => {
        const item = itemOf(job);
        if (!item) return job.picked && job.state !== 'failed' ? job : [];
        if (job.state === 'waiting' || isUnnamed(item)) return job;
        // A garment that the owner named meanwhile is still to be cut out.
        return job.state !== 'done' && needsCutout(item)
          ? { ...job, kind: 'cutout', state: 'waiting' }
          : [];
      }),
  };
}
