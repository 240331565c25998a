import { PDF } from '../../server/test/support/pdf';
import { kettlePicture } from '../demo/kettle';
import { expect, test } from '../harness/fixtures';

import { codePicture, openItem } from './itemSteps';
import { button, choose, field, press, shown, tick } from './steps';

test('six chairs are priced each, two are sold, and Undo makes them six again', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn();
  await press(page, 'Add item');
  await press(page, /^Enter manually/);
  await field(page, 'Name').fill('Dining chair');
  await field(page, 'Price').fill('40');
  await field(page, 'Quantity').fill('6');
  await page.getByRole('switch', { name: 'Price is for each' }).click();
  await expect(shown(page, '$40.00 each, $240.00 in all')).toBeVisible();
  await press(page, /^More details/);
  await press(page, 'Scan the serial number');
  await phone.chooseFiles(
    () => press(page, /picture of a code/),
    [await codePicture('SN-4471')],
  );
  await expect(field(page, 'Serial number')).toHaveValue('SN-4471');
  await press(page, 'Save');

  await choose(page, 'More actions', 'Mark sold');
  await field(page, 'How many').fill('3');
  await press(page, 'One fewer');
  await field(page, 'Sold for').fill('55');
  await press(page, 'Save');
  await expect(button(page, /^Dining chair.*×2.*Sold.*\$55/)).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, 'Rest of the set')).toBeHidden();
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([
      { quantity: 6, purchasePriceMinor: 24_000, serial: 'SN-4471' },
    ]);
});

test('things are put in a box, found by it, lent and returned', async ({
  page,
  phone,
  account,
}) => {
  await account.post('/items', { name: 'Saw', place: 'Blue box' });
  for (const name of ['Drill', 'Torch']) await account.post('/items', { name });
  await phone.startAt('Items');
  await press(page, 'Select');
  for (const name of ['Drill', 'Torch']) await tick(page, name).click();
  await press(page, 'Move');
  await page.getByRole('radio', { name: 'A shelf, box or drawer' }).click();
  await press(page, /^Blue box/);
  await page.getByRole('searchbox').fill('blue box');
  await expect(button(page, /Blue box/)).toHaveCount(3);

  await openItem(page, 'Drill');
  await choose(page, 'More actions', 'Lend');
  await field(page, 'Lent to').fill('Next door');
  await shown(page, 'A week').click();
  await press(page, 'Save');
  await expect(button(page, /^Lent to Next door.*Due back/)).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await phone.notifications()))
    .toContain('Due back from Next door');
  await press(page, 'Returned');
  await expect.poll(() => phone.notifications()).toEqual([]);
});

test('a receipt and a PDF are filed and opened offline, and sync later', async ({
  page,
  phone,
  account,
}) => {
  const { id } = await account.post('/items', { name: 'Kettle' });
  await phone.startAt('Items');
  await openItem(page, 'Kettle');
  await phone.setOffline(true);

  const add = (source: string, name: string, bytes: Buffer) =>
    phone.chooseFiles(
      () => choose(page, 'Add a photo or PDF', source),
      [{ name, bytes }],
    );
  await add('Take photo', 'photo.jpg', await kettlePicture());
  await expect(button(page, /^Receipt/)).toBeVisible();
  await add('Choose a PDF', 'Order 17.pdf', PDF);
  expect(await phone.shared(() => press(page, /^Order 17/))).toEqual({
    name: 'Order 17.pdf',
    bytes: PDF,
  });
  await choose(page, 'Options for Receipt', 'Rename');
  await field(page, 'Name').fill('Till slip');
  await press(page, 'Save');

  await phone.setOffline(false);
  await expect
    .poll(() => account.get(`/items/${id}`))
    .toMatchObject({
      photoKeys: [],
      papers: [{ name: 'Till slip' }, { name: 'Order 17', type: 'pdf' }],
    });
});
