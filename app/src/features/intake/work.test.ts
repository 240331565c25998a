import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { BLANK_CLOTHING } from '@almirah/core/schemas';
import { UNNAMED } from '@almirah/core/wardrobe/closet';

import { itemNamed } from '../../../../core/test/belongings';
import { ApiError } from '../../api';

import type { Job } from './jobs';
import { startIntake } from './work';

const ANSWERS: Record<string, object> = {
  '/ai/identify': { draft: { name: 'Red skirt', clothing: { type: 'skirt' } } },
  '/ai/cutout': { key: 'cutout', width: 1, height: 2 },
};
const CALL_MS = 100;

/** The worker over `count` saved photos. `errors` are thrown by the first calls. */
function intakeOf(count: number, errors: (ApiError | null)[] = []) {
  const ids = Array.from({ length: count }, (_, index) => `photo ${index}`);
  const items = Object.fromEntries(
    ids.map(id => [
      id,
      itemNamed(id, {
        name: UNNAMED.garments,
        photoKeys: [id],
        clothing: BLANK_CLOTHING,
      }),
    ]),
  );
  const began = { categoryId: 'other', condition: 'good' } as const;
  let jobs = ids.map((id): Job => ({
    itemId: id,
    photoKey: id,
    kind: 'garments',
    state: 'waiting',
    began,
  }));
  let notify = () => {};
  const setJobs = async (next: (jobs: Job[]) => Job[]) => {
    jobs = next(jobs);
    notify();
  };
  const save = vi.fn();
  const post = vi.fn(async (path, _body, _schema, { signal }) => {
    await new Promise(answer => setTimeout(answer, CALL_MS));
    const error = signal.aborted ? new ApiError('cancelled') : errors.shift();
    if (error) throw error;
    return ANSWERS[path];
  });

  startIntake({
    save,
    api: { post },
    signal: new AbortController().signal,
    isOnline: () => true,
    records: () => ({ tables: { items } }),
    pictures: { uploaded: async () => {}, pathOf: async () => '' },
    local: {
      get: () => jobs,
      set: (_value: unknown, next: any) => setJobs(next),
    },
    store: { subscribe: (listener: any) => (notify = listener) },
  } as any);
  const saved = () => save.mock.calls.flat(2).map(change => change.fields);
  return {
    items,
    post,
    saved,
    setJobs,
    states: () => jobs.map(job => job.state),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('works on three photos at a time, and on each once', async () => {
  const intake = intakeOf(7);
  await vi.advanceTimersByTimeAsync(CALL_MS - 1);
  expect(intake.post).toHaveBeenCalledTimes(3);
  await vi.runAllTimersAsync();
  expect(intake.post).toHaveBeenCalledTimes(14);
  expect(intake.states()).toEqual(Array(7).fill('done'));
});

it('waits out a busy server and a dropped connection', async () => {
  const busy = new ApiError('failed', { code: 'busy' });
  const intake = intakeOf(1, [busy, busy, new ApiError('offline')]);
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(['done']);
});

it('keeps the cut-out, and does not ask again, when the allowance is spent', async () => {
  const intake = intakeOf(1, [new ApiError('busy', { code: 'ai_allowance' })]);
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(['failed']);
  expect(intake.saved()).toEqual([
    { clothing: { cutoutKey: 'cutout', cutoutAspect: 0.5 } },
  ]);
});

it('cancels its calls when the owner stops it', async () => {
  const intake = intakeOf(5);
  await vi.advanceTimersByTimeAsync(CALL_MS - 1);
  await intake.setJobs(jobs => jobs.map(job => ({ ...job, state: 'paused' })));
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(Array(5).fill('paused'));
  expect(intake.saved()).toEqual([]);
});

it('fills in nothing from a photo that was removed meanwhile', async () => {
  const intake = intakeOf(1);
  await vi.advanceTimersByTimeAsync(CALL_MS - 1);
  intake.items['photo 0']!.photoKeys = ['another'];
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(['done']);
  expect(intake.saved()).toEqual([]);
});
