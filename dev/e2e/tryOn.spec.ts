import sharp from 'sharp';

import { stalls, status } from '../../server/test/ai/modelDouble';
import { garmentPicture } from '../demo/pictures';
import type { Account } from '../harness/account';
import { expect, test } from '../harness/fixtures';
import type { Phone } from '../harness/phone';

import { press } from './steps';

/** A shirt with a cut-out, and three garments that only have their drawings. */
async function openTryOn(account: Account, phone: Phone) {
  const cutoutKey = await account.upload(
    await garmentPicture({ type: 'shirt', colour: 'red' }),
  );
  const add = async (name: string, clothing: object) =>
    (await account.post('/items', { name, clothing })).id;
  const ids = {
    shirt: await add('Red shirt', { type: 'shirt', cutoutKey }),
    jeans: await add('Jeans', { type: 'jeans' }),
    sweater: await add('Green sweater', { type: 'sweater', colour: 'green' }),
    boots: await add('Boots', { type: 'boots' }),
  };
  await account.post('/outfits', {
    name: 'Saturday',
    itemIds: [ids.shirt, ids.jeans],
  });
  await phone.startAt('Wardrobe', 'Outfits');
  await phone.page.getByRole('button', { name: 'Saturday' }).click();
  await phone.page.getByRole('button', { name: 'Try on' }).click();
  return ids;
}

async function colourOfChest(picture: Buffer) {
  const [red = 0, green = 0] = await sharp(picture)
    .extract({ left: 390, top: 400, width: 60, height: 100 })
    .resize(1, 1)
    .raw()
    .toBuffer();
  return red > 2 * green ? 'red' : green > 1.5 * red ? 'green' : 'neither';
}

test('a look is tried on, changed, shared and saved, and still shows offline', async ({
  page,
  phone,
  account,
}) => {
  const ids = await openTryOn(account, phone);
  const button = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const share = async () =>
    (await phone.shared(() => button('Share').click())).bytes;
  const rail = page.getByRole('group', { name: 'Pieces tried on' });
  expect(await colourOfChest(await share())).toBe('red');
  await expect(page.getByRole('tab', { name: 'Photo' })).toHaveCount(0);

  await rail.getByRole('button', { name: 'Red shirt' }).click();
  await expect(button('Take off')).toBeDisabled();
  await page.getByRole('radio', { name: 'Green sweater' }).click();
  const swapped = await share();
  expect(await colourOfChest(swapped)).toBe('green');

  await button('Larger').click();
  expect((await share()).equals(swapped)).toBe(false);
  await button('Reset the fit').click();
  expect((await share()).equals(swapped)).toBe(true);

  await button('Higher').click();
  await phone.openTab('Sleeves');
  await button('Three-quarter').click();
  await button('Done').click();
  const figure = page.getByRole('button', { name: /^Your figure/ });
  await figure.click();
  await page.getByRole('tab', { name: 'XXL' }).click();
  await page.getByRole('radio', { name: 'Umber' }).click();
  await button('Save').last().click();
  await expect
    .poll(() => account.get('/me'))
    .toMatchObject({ figure: { size: 'xxl', tone: 'umber' } });
  expect((await account.get(`/items/${ids.sweater}`)).clothing).toMatchObject({
    sleeves: 'three-quarter',
    styling: { lift: 0.01 },
  });

  await button('Add a piece').click();
  await phone.openTab('Shoes');
  await page.getByRole('button', { name: /^Boots/ }).click();
  await button('Save to outfit').click();
  await button('Replace').click();
  await expect(button('Saved')).toBeDisabled();
  await expect
    .poll(() => account.list('/outfits'))
    .toMatchObject([
      {
        name: 'Saturday',
        itemIds: [ids.sweater, ids.jeans, ids.boots],
        tryOnKey: expect.any(String),
      },
    ]);

  await page
    .getByRole('tablist', { name: 'View' })
    .getByRole('tab', { name: 'Flat lay' })
    .last()
    .click();
  expect(await sharp(await share()).metadata()).toMatchObject({
    width: 1080,
    height: 1350,
  });

  await button('Close').click();
  // With no new picture to be had, the screen falls back on the saved one.
  await page.route('**/ai/tryon', () => {});
  await button('Try on').click();
  await expect(figure).toContainText('Size XXL');
  await phone.setOffline(true);
  await expect(page.getByText('Connect to try on other looks.')).toBeVisible();
  await expect(button('Add a piece')).toBeDisabled();
  await expect(
    page.getByRole('button', { name: /^Try-on of Green sweater/ }),
  ).toBeVisible();
  expect(await colourOfChest(await share())).toBe('green');
});

test('an image model makes a photo only when asked, which is cancelled, tried again and saved', async ({
  page,
  phone,
  account,
  server,
  model,
}) => {
  await server.setAi('model');
  await openTryOn(account, phone);
  await phone.openTab('Photo');
  await expect(page.getByText('Styling preview')).toBeVisible({
    timeout: 30_000,
  });
  expect(model.requests).toEqual([]);

  model.reply(stalls, status(400, { error: 'No' }));
  await press(page, 'Make the photo');
  await expect.poll(() => model.requests).toHaveLength(1);
  await press(page, 'Cancel the photo');
  await model.requests[0].closed;

  await page.getByRole('button', { name: 'Make the photo' }).click();
  await expect(page.getByRole('button', { name: /^Try-on of/ })).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  const made = page.waitForResponse('**/ai/tryon');
  await press(page, 'Try again');
  await expect(page.getByText('Made by AI')).toBeVisible({ timeout: 30_000 });

  const { key } = await (await made).json();
  await press(page, 'Save to outfit');
  await expect
    .poll(() => account.list('/outfits'))
    .toMatchObject([{ tryOnKey: key }]);
  expect(model.requests).toHaveLength(3);
});
