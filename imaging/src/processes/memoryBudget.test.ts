import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { Child } from './child';
import { MemoryBudget } from './memoryBudget';

/** Children of one budget of 100 MB, whose processes only note that they run. */
function family() {
  let total = 100;
  const budget = new MemoryBudget(() => total);
  const shrinkTo = megabytes => ((total = megabytes), budget.shed());
  const running = new Set();
  const children = {};

  /** Asks for work, and gives the function that ends it. */
  async function work(name, megabytes, holdsAfter = megabytes) {
    const child = (children[name] ??= new Child({
      budget,
      idleMs: 60_000,
      isSlow: name === 'slow',
      fork() {
        running.add(name);
        const kill = () => running.delete(name);
        return Object.assign(new EventEmitter(), { connected: true, kill });
      },
    }));
    onTestFinished(() => child.stop());
    let end;
    void child.use(
      megabytes,
      async process => {
        await new Promise(resolve => (end = resolve));
        process.emit('message', { megabytes: holdsAfter });
      },
      { isUrgent: name.startsWith('urgent') },
    );
    await setImmediate();
    return () => (end(), setImmediate());
  }
  return { work, shrinkTo, running: () => [...running] };
}

test('only as many idle processes stop as must, the longest idle first', async () => {
  const { work, running } = family();
  for (const name of ['a', 'b', 'c', 'a']) await (await work(name, 30))();
  await work('d', 30);
  expect(running()).toEqual(['a', 'c', 'd']);
});

test('an idle process counts for what it holds, not for what it asked', async () => {
  const { work, running } = family();
  await (
    await work('small', 90, 10)
  )();
  await (
    await work('large', 10, 80)
  )();
  expect(running()).toEqual(['small', 'large']);
  await work('next', 30);
  expect(running()).toEqual(['next']);
});

test('large work waits for busy processes, and small work does not pass it', async () => {
  const { work, running } = family();
  const endFirst = await work('first', 40);
  const endHuge = await work('huge', 150);
  await work('small', 10);
  expect(running()).toEqual(['first']);
  await endFirst();
  expect(running()).toEqual(['huge']);
  await endHuge();
  expect(running()).toEqual(['small']);
});

test('what waits for slow work holds up no one', async () => {
  const { work, running } = family();
  const endSlow = await work('slow', 50);
  await work('large', 70);
  await work('small', 10);
  expect(running()).toEqual(['slow', 'small']);
  await endSlow();
  expect(running()).toEqual(['small', 'large']);
});

test('a budget that shrinks stops idle processes, and never a busy one', async () => {
  const { work, shrinkTo, running } = family();
  await work('busy', 30);
  for (const name of ['a', 'b']) await (await work(name, 30))();
  shrinkTo(70);
  expect(running()).toEqual(['busy', 'b']);
  shrinkTo(10);
  expect(running()).toEqual(['busy']);
});

test('urgent work does not wait for slow work, but runs beside it one at a time', async () => {
  const { work, running } = family();
  await work('slow', 90);
  const endFirst = await work('urgent', 30);
  await work('urgent too', 30);
  expect(running()).toEqual(['slow', 'urgent']);
  await endFirst();
  expect(running()).toEqual(['slow', 'urgent too']);
});
