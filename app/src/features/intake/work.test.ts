import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { UNNAMED } from '@almirah/core/belongings/labelling';
import { newId, update } from '@almirah/core/records';

import { memoryAccount } from '../../../../core/test/memoryAccount';
import { ApiError } from '../../api';

import { batchControls } from './batch';
import { isUnsure, jobsToReview } from './jobs';
import { addPicked } from './picked';
import { startIntake } from './work';

const SKIRT = { draft: { name: 'Red skirt', clothing: { type: 'skirt' } } };
const CUTOUT = { key: newId(), width: 1, height: 2 };
const KEEP_MS = 10;
const CALL_MS = 100;
const fault = (status, more = {}) =>
  new ApiError('failed', { status, ...more });

/** The worker, just after `count` photos were picked. */
function intakeOf(count: number) {
  const home = memoryAccount();
  const server = { error: null, identified: SKIRT, isFull: false };
  let jobs = [];
  let notify = () => {};
  const wait = ms => new Promise(done => setTimeout(done, ms));
  const post = vi.fn(async (path, _body, _schema, { signal }) => {
    await wait(CALL_MS);
    if (signal.aborted) throw new ApiError('cancelled');
    if (path === '/ai/cutout') return CUTOUT;
    if (server.error) throw server.error;
    return server.identified;
  });
  async function keep() {
    await wait(KEEP_MS);
    if (server.isFull) throw new Error('No space');
  }
  const account: any = {
    save: async changes => home.save(...changes),
    api: { post },
    signal: new AbortController().signal,
    isOnline: () => true,
    records: () => home.replica,
    pictures: { keep, uploaded: async () => {}, pathOf: async () => '' },
    local: {
      get: () => jobs,
      set: async (_value, next) => ((jobs = next(jobs)), notify()),
    },
    store: { subscribe: listener => (notify = listener) },
  };
  startIntake(account);
  void addPicked(account, Array(count).fill('picked.jpg'), 'garments', null);
  const reviewed = () =>
    jobsToReview(jobs, home.replica.tables.items, 'garments');
  return {
    ...batchControls(account, 'garments'),
    home,
    server,
    post,
    reviewed,
    states: () => reviewed().map(job => job.state),
    names: () => home.rows('items').map(item => item.name),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('works on five photos at a time, and on each once', async () => {
  const intake = intakeOf(7);
  await vi.advanceTimersByTimeAsync(CALL_MS);
  expect(intake.post).toHaveBeenCalledTimes(5);
  await vi.runAllTimersAsync();
  expect(intake.post).toHaveBeenCalledTimes(14);
  expect(intake.names()).toEqual(Array(7).fill('Red skirt'));
});

it.each([
  ['a busy server', fault(503, { code: 'busy' }), 300],
  ['a dropped connection', new ApiError('offline'), 300],
  ['a proxy with no server behind it', fault(502), 300],
  ['a server that fails briefly', fault(500, { code: 'internal' }), 15],
])('waits out %s', async (_, error, seconds) => {
  const intake = intakeOf(4);
  intake.server.error = error;
  await vi.advanceTimersByTimeAsync(seconds * 1000);
  intake.server.error = null;
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(Array(4).fill('done'));
});

it('waits for the model as long as it is asked to, and says why', async () => {
  const intake = intakeOf(1);
  intake.server.error = fault(503, {
    code: 'model_pending',
    message: 'Fetching.',
    retryAfterMs: 25_000,
  });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(
    intake.post.mock.calls.filter(([path]) => path === '/ai/identify'),
  ).toHaveLength(3);
  expect(intake.reviewed()).toMatchObject([
    { state: 'waiting', failure: 'Fetching.' },
  ]);
  intake.server.error = null;
  await vi.runAllTimersAsync();
  expect(intake.reviewed()).toMatchObject([
    { state: 'done', failure: undefined },
  ]);
});

it('fails a whole batch soon after a lasting fault, and recognises it after Done', async () => {
  const intake = intakeOf(20);
  intake.server.error = fault(502, { code: 'ai_failed' });
  await vi.advanceTimersByTimeAsync(30_000);
  await intake.finish();
  expect(intake.states()).toEqual(Array(20).fill('failed'));
  intake.server.error = null;
  await intake.retry();
  await vi.runAllTimersAsync();
  expect(intake.names()).toEqual(Array(20).fill('Red skirt'));
  await intake.finish();
  expect(intake.states()).toEqual([]);
});

it('keeps the cut-out, and does not ask again, when the allowance is spent', async () => {
  const intake = intakeOf(1);
  intake.server.error = new ApiError('busy', { code: 'ai_allowance' });
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(['failed']);
  expect(intake.home.rows('items')).toMatchObject([
    { clothing: { cutoutKey: CUTOUT.key, cutoutAspect: 0.5 } },
  ]);
});

it('stops every photo, those still being added too, and keeps them all', async () => {
  const intake = intakeOf(20);
  await vi.advanceTimersByTimeAsync(2 * KEEP_MS);
  await intake.pause();
  await intake.finish();
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(Array(20).fill('paused'));
  expect(intake.names()).toEqual(Array(20).fill(UNNAMED.garments));
});

it('says when a photo could not be saved, and saves it on Retry', async () => {
  const intake = intakeOf(2);
  intake.server.isFull = true;
  await vi.runAllTimersAsync();
  expect(intake.states()).toEqual(['failed', 'failed']);
  intake.server.isFull = false;
  await intake.retry();
  await vi.runAllTimersAsync();
  expect(intake.names()).toEqual(['Red skirt', 'Red skirt']);
});

it('turns to the new photo when one is replaced, meanwhile or later', async () => {
  const { home, server, reviewed, post } = intakeOf(1);
  server.identified = { draft: {}, choices: { kinds: ['skirt', 'dress'] } };
  const item = () => home.rows('items')[0];
  const replace = () =>
    home.save(update('items', item().id, { photoKeys: [newId()] }));
  await vi.advanceTimersByTimeAsync(CALL_MS);
  replace();
  await vi.runAllTimersAsync();
  const [key] = item().photoKeys;
  expect(post.mock.calls.slice(1).map(([, body]) => body.key)).toEqual([
    key,
    key,
  ]);
  expect(isUnsure(reviewed()[0], item())).toBe(true);

  replace();
  expect(reviewed()).toEqual([
    {
      itemId: item().id,
      photoKey: item().photoKeys[0],
      kind: 'garments',
      state: 'paused',
    },
  ]);
});
