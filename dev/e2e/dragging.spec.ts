import type { Locator } from '@playwright/test';

import { create } from '@almirah/core/records';

import { expect, test } from '../harness/fixtures';

import { touch } from './outfitSteps';
import { button, press } from './steps';

/** With a finger, from the middle of the target. */
async function drag(target: Locator, across: number, down: number) {
  const { x, y, width, height } = await target.boundingBox();
  await touch(target.page(), part => [
    { x: x + width / 2 + across * part, y: y + height / 2 + down * part },
  ]);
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

test('a long list scrolls to its end, and a search starts again from the top', async ({
  page,
  phone,
  account,
}) => {
  await account.apply(
    Array.from({ length: 200 }, (_, index) =>
      create('items', { name: `Jar ${100 + index}` }),
    ),
  );
  await phone.signIn();
  await phone.openTab('Items');
  await press(page, /^Sort and group/);
  await press(page, 'Name');
  await press(page, 'Done');

  await button(page, /^Jar 100/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, /^Jar 299/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox').fill('jar');
  await expect(page.getByRole('group', { name: 'Item list' })).toHaveJSProperty(
    'scrollTop',
    0,
  );
});
