import { asApiError } from '../../api';
import type { Account } from '../../sync';

import { intakeJobs, isSameJob, type Job } from './jobs';
import { recognise } from './recognise';

/** Enough to keep the server's workers busy while answers travel. */
const PHOTOS_AT_ONCE = 3;
/** How long a photo rests after the server was busy or out of reach. */
const REST_MS = 3000;

/** Whether the same call may well succeed in a moment, with nothing changed. */
function isPassing(error: unknown): boolean {
  const { kind, code } = asApiError(error);
  if (code === 'ai_allowance') return false;
  return code === 'busy' || (kind !== 'refused' && kind !== 'failed');
}

/** Works through the waiting photos whenever online, until the result is called. */
export function startIntake(account: Account): () => void {
  const running = new Map<Job, AbortController>();
  let stopped = false;

  const isWaiting = (job: Job): boolean => job.state === 'waiting';
  const settle = (job: Job, outcome: Partial<Job>): Promise<void> =>
    account.local.set(intakeJobs, jobs =>
      job.kind === 'cutout'
        ? jobs.filter(each => each.kind !== 'cutout' || !isSameJob(each, job))
        : jobs.map(each =>
            isSameJob(each, job) ? { ...each, ...outcome } : each,
          ),
    );

  async function work(job: Job, signal: AbortSignal): Promise<void> {
    try {
      const choices = await recognise(account, job, signal);
      await settle(job, { state: 'done', choices });
    } catch (error) {
      if (signal.aborted) return;
      if (isPassing(error))
        await new Promise<void>(wake => setTimeout(wake, REST_MS));
      else
        await settle(job, {
          state: 'failed',
          failure: asApiError(error).message,
        });
    }
  }

  function keepUp(): void {
    const able = !stopped && !account.signal.aborted && account.isOnline();
    const waiting = able ? account.local.get(intakeJobs).filter(isWaiting) : [];
    running.forEach((call, job) => {
      if (!waiting.some(each => isSameJob(each, job))) call.abort();
    });
    for (const job of waiting) {
      if (running.size >= PHOTOS_AT_ONCE) return;
      if ([...running.keys()].some(each => isSameJob(each, job))) continue;
      const call = new AbortController();
      running.set(job, call);
      // An outcome that could not be stored still holds until the app closes.
      const next = (): void => {
        running.delete(job);
        keepUp();
      };
      work(job, call.signal).then(next, next);
    }
  }

  const unsubscribe = account.store.subscribe(keepUp);
  keepUp();
  return () => {
    stopped = true;
    unsubscribe();
    keepUp();
  };
}
