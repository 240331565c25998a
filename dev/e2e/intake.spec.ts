import { garmentPhotos } from '../demo/garmentPhotos';
import { kettlePicture } from '../demo/kettle';
import { expect, test } from '../harness/fixtures';

import { button, press } from './steps';

const IMAGE_WORK = { timeout: 40_000 };

test('photos added offline are finished after a restart, and the owner’s labels stay', async ({
  page,
  phone,
  account,
}) => {
  const photos = await garmentPhotos(2);
  await phone.signIn();
  await phone.setOffline(true);
  await phone.openTab('Wardrobe');
  await page.getByRole('button', { name: 'Add to wardrobe' }).click();
  await page.getByRole('menuitem', { name: 'Clothes from photos' }).click();
  await phone.chooseFiles(
    () => page.getByRole('button', { name: 'Choose photos' }).click(),
    [Buffer.from('not a picture'), ...photos],
  );
  await expect(page.getByText(/couldn’t be opened as a photo/)).toBeVisible();
  await expect(page.getByText('2 photos saved')).toBeVisible();

  await page.getByRole('button', { name: 'Kind, not set' }).first().click();
  await page.getByRole('searchbox').last().fill('long sl');
  await page.getByRole('radio', { name: 'Long-sleeve top' }).click();
  const longest = page.getByRole('button', { name: 'Kind, Long-sleeve top' });
  const clipped = await longest
    .getByText('Long-sleeve top')
    .evaluate(label => label.scrollWidth > label.clientWidth);
  expect(clipped).toBe(false);
  await longest.click();
  await page.getByRole('searchbox').last().fill('blouse');
  await page.getByRole('radio', { name: /^Blouse/ }).click();
  await page.getByRole('button', { name: 'Colour, not set' }).first().click();
  await page.getByRole('radio', { name: 'Pink' }).click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .last()
    .fill('Old faithfuls');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(
    page.getByRole('button', { name: 'Old faithfuls' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Review' }).click();

  await page.reload();
  await phone.openTab('Wardrobe');
  await phone.openTab('Closet');
  await phone.setOffline(false);
  await expect(page.getByText('2 photos added')).toBeVisible(IMAGE_WORK);

  const cutOut = { cutoutKey: expect.any(String) };
  await expect
    .poll(async () =>
      (await account.list('/items')).sort((a, b) =>
        a.name.localeCompare(b.name),
      ),
    )
    .toMatchObject([
      {
        name: 'Old faithfuls',
        photoKeys: [expect.any(String)],
        clothing: cutOut,
      },
      {
        name: 'Pink blouse',
        clothing: { type: 'blouse', colour: 'pink', ...cutOut },
      },
    ]);
});

test('a room’s photos wait for the model, are recognised after Stop and Done, and are corrected', async ({
  page,
  phone,
  account,
}) => {
  const room = await account.post('/rooms', { name: 'Pantry' });
  const message = 'Almirah is still fetching what it needs (42%).';
  let answer: object = {
    status: 503,
    json: { error: { code: 'model_pending', message } },
  };
  await page.route('**/ai/identify', route => route.fulfill(answer));
  await phone.signIn();
  await page.getByRole('button', { name: 'Add your first item' }).click();
  await page.getByRole('button', { name: /room/i }).click();
  await page.getByRole('button', { name: /^Room,/ }).click();
  await page.getByRole('radio', { name: 'Pantry' }).click();

  await phone.denyCamera();
  await page.getByRole('button', { name: 'Camera' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await phone.chooseFiles(
    () => page.getByRole('button', { name: 'Choose photos' }).click(),
    Array(2).fill(await kettlePicture()),
  );
  await expect(page.getByText(message)).toBeVisible(IMAGE_WORK);
  await press(page, 'Stop');
  await press(page, 'Done');

  const choices = {
    kinds: ['teapot', 'electric-kettle', 'vase'],
    types: [],
    colours: [],
  };
  answer = { json: { draft: {}, choices, source: 'built-in' } };
  await press(page, 'Review');
  await press(page, 'Resume');
  await expect(button(page, 'Vase')).toHaveCount(2);
  await button(page, 'Vase').first().click();
  await press(page, 'Kind, Vase');
  await page.getByRole('radio', { name: /^Kettle/ }).click();
  await expect(button(page, 'Category, Appliances')).toBeVisible();
  await press(page, 'Vase');

  await press(page, 'Select');
  await press(page, 'Select all');
  await press(page, 'Category');
  await page.getByRole('radio', { name: 'Collectibles' }).click();
  await expect(
    page.getByText('2 items filed under Collectibles'),
  ).toBeVisible();
  await press(page, 'Done');
  await expect(button(page, 'Review')).toBeHidden();
  await expect
    .poll(async () =>
      (await account.list('/items'))
        .map(item => [item.name, item.roomId, item.lifeYears])
        .sort(),
    )
    .toEqual([
      ['Kettle', room.id, 0],
      ['Vase', room.id, 0],
    ]);
});
