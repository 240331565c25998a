import type { Locator } from '@playwright/test';

import { expect, test } from '../harness/fixtures';

import { button, press } from './steps';

const STEPS = 8;

/** With a finger, from the middle of the target. */
async function drag(target: Locator, across: number, down: number) {
  const page = target.page();
  const screen = await page.context().newCDPSession(page);
  const { x, y, width, height } = await target.boundingBox();
  for (let step = 0; step <= STEPS; step++) {
    await screen.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [
        {
          x: x + width / 2 + (across * step) / STEPS,
          y: y + height / 2 + (down * step) / STEPS,
        },
      ],
    });
  }
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('rows and sheets follow a finger', async ({ page, phone, account }) => {
  await account.post('/items', { name: 'Kettle' });
  await phone.signIn();
  await phone.openTab('Items');

  await test.step('a row opens to a full swipe, and closes to one back', async () => {
    const row = button(page, /^Kettle/);
    const archive = button(page, 'Archive');
    await drag(row, -30, 0);
    await drag(row, -60, 160);
    await expect(archive).toBeHidden();
    await drag(row, -120, 4);
    await expect(archive).toBeVisible();
    await drag(row, 120, 0);
    await expect(archive).toBeHidden();
  });

  await test.step('a sheet springs back from a tug, and closes to a pull', async () => {
    await press(page, /^Sort and group/);
    const title = page.getByRole('heading', { name: 'Arrange' });
    const resting = await title.boundingBox();
    await drag(title, 0, 50);
    await expect.poll(() => title.boundingBox()).toEqual(resting);
    await drag(title, 0, 130);
    await expect(title).toBeHidden();
  });
});
