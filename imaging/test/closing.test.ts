import sharp from 'sharp';
import { expect, test } from 'vitest';

import { startImaging } from './startImaging';

const processes = () =>
  process.getActiveResourcesInfo().filter(kind => kind === 'ProcessWrap');

test('work that was still queued at closing leaves no process to keep the server alive', async () => {
  const imaging = startImaging();
  const picture = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  await imaging.render(picture);
  expect(processes()).toHaveLength(1);

  const queued = Array.from({ length: 5 }, () => imaging.render(picture));
  await Promise.all([imaging.close(), ...queued]);
  await expect.poll(processes, { timeout: 5000 }).toEqual([]);
});
