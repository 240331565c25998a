import { z } from 'zod';

import { identifyResponseSchema, itemSchema } from '@almirah/core/schemas';

import { localValue } from '../../sync';

export const MOST_AT_ONCE = 50;

const jobSchema = z.object({
  itemId: z.string(),
  photoKey: z.string(),
  /** A lone `cutout` is for a garment from the item form, and is not reviewed. */
  kind: z.enum(['garments', 'belongings', 'cutout']),
  state: z.enum(['waiting', 'paused', 'failed', 'done']),
  /** Set when the photo is also to be recognised. */
  began: itemSchema.pick({ categoryId: true, condition: true }).optional(),
  choices: identifyResponseSchema.shape.choices,
  failure: z.string().optional(),
});

/** The server's work on one photo, whose item is already saved. */
export type Job = z.infer<typeof jobSchema>;
export type IntakeKind = Exclude<Job['kind'], 'cutout'>;

/** Stored on the phone, so that the work goes on after a restart. */
export const intakeJobs = localValue('intake.jobs', z.array(jobSchema), []);

export function isSameJob(one: Job, other: Job): boolean {
  return one.itemId === other.itemId && one.photoKey === other.photoKey;
}

export function countJobs(jobs: readonly Job[]): Record<Job['state'], number> {
  const counts = { waiting: 0, paused: 0, failed: 0, done: 0 };
  for (const job of jobs) counts[job.state]++;
  return counts;
}
