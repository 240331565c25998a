import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { MemoryBudget } from '../src/processes/memoryBudget';
import { createWorker } from '../src/processes/worker';

import { startImaging } from './startImaging';

const processes = () =>
  process.getActiveResourcesInfo().filter(kind => kind === 'ProcessWrap');

const redSquare = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();

test('work that was still queued at closing leaves no process to keep the server alive', async () => {
  const imaging = startImaging();
  const picture = await redSquare();
  await imaging.render(picture);
  expect(processes()).toHaveLength(1);

  const queued = Array.from({ length: 5 }, () => imaging.render(picture));
  await Promise.all([imaging.close(), ...queued]);
  await expect.poll(processes, { timeout: 5000 }).toEqual([]);
});

test('a picture that must be decoded whole claims its memory, in a process that then ends', async () => {
  const budget = new MemoryBudget();
  const claim = vi.spyOn(budget, 'claim');
  const imaging = startImaging({ budget });
  onTestFinished(() => imaging.close());
  const interlaced = await sharp({
    create: { width: 2000, height: 2000, channels: 4, background: '#0888' },
  })
    .toColourspace('rgb16')
    .png({ progressive: true, compressionLevel: 1 })
    .toBuffer();

  await imaging.render(interlaced);
  const [[usual], [large]] = claim.mock.calls;
  expect(large.holder).not.toBe(usual.holder);
  expect(large.megabytes).toBeGreaterThan((2000 * 2000 * 8) / 2 ** 20);
  await expect.poll(processes, { timeout: 5000 }).toHaveLength(1);
});

test('with room for one process, waking another stops none', async () => {
  const budget = new MemoryBudget(() => 75);
  const workerFile = new URL('./sourceWorker.mjs', import.meta.url);
  const [first, second] = [1, 2].map(() =>
    createWorker(workerFile, 'decoder', budget),
  );
  onTestFinished(() => Promise.all([first.close(), second.close()]));
  const claim = vi.spyOn(budget, 'claim');

  await first.run('', 'render', { picture: await redSquare() });
  second.wake();
  await second.close();
  expect(claim).toHaveBeenCalledOnce();
});
