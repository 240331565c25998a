import { asApiError } from '../../api';
import type { Account } from '../../sync';

import { amendJob, intakeJobs, isSameJob, type Job } from './jobs';
import { isModelPending, isPassing, rest } from './patience';
import { savePicked } from './picked';
import { recognise } from './recognise';

/** Enough to keep the server's three workers busy while photos and answers travel. */
const PHOTOS_AT_ONCE = 5;
/** Time for a server, its database or its model to restart. No photo fails sooner. */
const OUTAGE_MS = 20_000;

/**
 * Saves the picked photos, and works through the waiting ones whenever online,
 * until the result is called.
 */
export function startIntake(account: Account): () => void {
  const running = new Map<Job, AbortController>();
  let saving = false;
  let stopped = false;
  let failingSince: number | undefined;

  const settle = (job: Job, outcome: Partial<Job>): Promise<void> =>
    job.kind === 'cutout'
      ? account.local.set(intakeJobs, jobs =>
          jobs.filter(each => !isSameJob(each, job)),
        )
      : amendJob(account, job, outcome);

  async function work(job: Job, signal: AbortSignal): Promise<void> {
    try {
      const outcome = await recognise(account, job, signal);
      failingSince = undefined;
      await settle(job, { ...outcome, state: 'done', failure: undefined });
    } catch (thrown) {
      if (signal.aborted) return;
      const error = asApiError(thrown);
      const mayPass =
        isPassing(error) ||
        (error.kind === 'failed' &&
          Date.now() - (failingSince ??= Date.now()) < OUTAGE_MS);
      if (!mayPass)
        return settle(job, { state: 'failed', failure: error.message });
      if (isModelPending(error))
        await amendJob(account, job, { failure: error.message });
      await rest(error, signal);
    }
  }

  function saveNext(jobs: readonly Job[]): void {
    const job = jobs.find(each => each.picked && each.state !== 'failed');
    if (saving || !job) return;
    saving = true;
    const next = (): void => {
      saving = false;
      keepUp();
    };
    savePicked(account, job).then(next, next);
  }

  function keepUp(): void {
    const isOpen = !stopped && !account.signal.aborted;
    const jobs = isOpen ? account.local.get(intakeJobs) : [];
    saveNext(jobs);

    const waiting = account.isOnline()
      ? jobs.filter(job => job.state === 'waiting' && !job.picked)
      : [];
    if (waiting.length === 0) failingSince = undefined;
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
