import { z } from 'zod';

import { isUnnamed, likeliestKinds } from '@almirah/core/belongings/labelling';
import { colour, garmentType, isOwned, type Item } from '@almirah/core/schemas';

import { rowsOf } from '../../store';
import { type Account, localValue } from '../../sync';

export const MOST_AT_ONCE = 50;

const jobSchema = z.object({
  itemId: z.string(),
  /** The photo that was picked, or last recognised. */
  photoKey: z.string(),
  /** A lone `cutout` is for a garment that is named already, and is not reviewed. */
  kind: z.enum(['garments', 'belongings', 'cutout']),
  state: z.enum(['waiting', 'paused', 'failed', 'done']),
  /** Set until the picker's temporary file has been saved as an item. */
  picked: z
    .object({ uri: z.string(), roomId: z.string().nullable() })
    .optional(),
  choices: z
    .object({
      kinds: z.array(z.string()),
      types: z.array(garmentType),
      colours: z.array(colour),
    })
    .partial()
    .optional(),
  /** Why it failed, or what it is waiting for. */
  failure: z.string().optional(),
});

/** One photo, on its way from the picker to a named item. */
export type Job = z.infer<typeof jobSchema>;
export type IntakeKind = Exclude<Job['kind'], 'cutout'>;

/** Stored on the phone, so that the work goes on after a restart. */
export const intakeJobs = localValue('intake.jobs', z.array(jobSchema), []);

export function isSameJob(one: Job, other: Job): boolean {
  return one.itemId === other.itemId && one.kind === other.kind;
}

/** Adds jobs, each in the place of any earlier one for its item. */
export function putJobs({ local }: Account, jobs: Job[]): Promise<void> {
  const key = ({ kind, itemId }: Job): string => kind + itemId;
  return local.set(intakeJobs, held => [
    ...new Map([...held, ...jobs].map(job => [key(job), job])).values(),
  ]);
}

export function amendJob(
  { local }: Account,
  job: Job,
  outcome: Partial<Job>,
): Promise<void> {
  return local.set(intakeJobs, jobs =>
    jobs.map(each => (isSameJob(each, job) ? { ...each, ...outcome } : each)),
  );
}

/**
 * The photos to review. An item that is still unnamed is among them, stopped,
 * whenever no job has seen its photo: on this phone or another, new or replaced.
 */
export function jobsToReview(
  stored: readonly Job[],
  items: Readonly<Record<string, Item>>,
  kind: IntakeKind,
): Job[] {
  const jobs = new Map(
    stored
      .filter(job => job.kind !== 'cutout' && (job.picked ?? items[job.itemId]))
      .map(job => [job.itemId, job]),
  );
  for (const item of rowsOf(items)) {
    const photoKey = item.photoKeys[0];
    if (!photoKey || !isUnnamed(item) || !isOwned(item)) continue;
    const job = jobs.get(item.id);
    if (job?.photoKey === photoKey || job?.state === 'waiting') continue;
    jobs.set(item.id, {
      itemId: item.id,
      photoKey,
      kind: job?.kind ?? (item.clothing ? 'garments' : 'belongings'),
      state: 'paused',
    });
  }
  return [...jobs.values()].filter(job => job.kind === kind);
}

/** Whether its photo could be one of a few things, and the owner is to say which. */
export function isUnsure(job: Job, item: Item | undefined): boolean {
  return Boolean(item && isUnnamed(item) && likeliestKinds(job.choices)[0]);
}

export function countJobs(jobs: readonly Job[]): Record<Job['state'], number> {
  const counts = { waiting: 0, paused: 0, failed: 0, done: 0 };
  for (const job of jobs) counts[job.state]++;
  return counts;
}
