import { garmentPhotos } from '../demo/garmentPhotos';
import { kettlePicture } from '../demo/kettle';
import { expect, test } from '../harness/fixtures';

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

  await page.getByRole('button', { name: 'Type, not set' }).first().click();
  await page.getByRole('radio', { name: 'Long-sleeve top' }).click();
  const longest = page.getByRole('button', { name: 'Type, Long-sleeve top' });
  const clipped = await longest
    .getByText('Long-sleeve top')
    .evaluate(label => label.scrollWidth > label.clientWidth);
  expect(clipped).toBe(false);
  await longest.click();
  await page.getByRole('radio', { name: 'Blouse' }).click();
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

test('a room’s photo is kept when AI fails, and Retry names it', async ({
  page,
  phone,
  account,
  server,
}) => {
  const room = await account.post('/rooms', { name: 'Pantry' });
  await server.setAi('failing');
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
    [await kettlePicture()],
  );
  await expect(page.getByText('1 photo kept, but not finished')).toBeVisible(
    IMAGE_WORK,
  );

  await server.setAi('model');
  await page.getByRole('button', { name: 'Retry', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    /kettle/i,
    IMAGE_WORK,
  );
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(
    page.getByRole('tab', { name: 'Items', selected: true }),
  ).toBeVisible();
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([
      {
        name: expect.stringMatching(/kettle/i),
        roomId: room.id,
        photoKeys: [expect.any(String)],
        clothing: null,
      },
    ]);
});
