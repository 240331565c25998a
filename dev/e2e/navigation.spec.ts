import { kettlePicture } from '../demo/kettle';
import { expect, test } from '../harness/fixtures';
import { NOTIFICATION_CHANNEL } from '../preview/switches';

test('a notification asks before it closes a form, and opens the item and its photos', async ({
  page,
  phone,
  account,
}) => {
  const picture = await kettlePicture();
  const photoKeys = [
    await account.upload(picture),
    await account.upload(picture),
  ];
  const { id } = await account.post('/items', { name: 'Kettle', photoKeys });
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const tapNotification = () =>
    page.evaluate(
      ([channel, itemId]) =>
        new BroadcastChannel(channel).postMessage({ itemId }),
      [NOTIFICATION_CHANNEL, id],
    );

  await phone.startAt('Wardrobe');
  await press('Add to wardrobe');
  await page.getByRole('menuitem', { name: 'One piece by hand' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Scarf');
  await press('Cancel');
  await press('Keep editing');
  await tapNotification();
  await expect(
    page.getByRole('alertdialog', { name: 'Discard changes?' }),
  ).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Scarf',
  );
  await press('Discard');
  await expect(page.getByRole('heading', { name: 'Kettle' })).toBeVisible();

  await page.getByRole('button', { name: /photo 1/i }).click();
  await press('Zoom in');
  await press('Next photo');
  const shown = page.getByRole('img', { name: 'Photo 2 of 2' });
  await shown.hover({ position: { x: 40, y: 200 } });
  await page.mouse.down();
  await page.mouse.move(300, 250, { steps: 8 });
  await page.mouse.up();
  await expect(
    page.getByRole('heading', { name: 'Photo 1 of 2' }),
  ).toBeVisible();
  await press('Close');
  await press('Back');
  await expect(page.getByRole('heading', { name: 'Wardrobe' })).toBeVisible();
});
