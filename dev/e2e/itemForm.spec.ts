import { expect, test } from '../harness/fixtures';

import { answer, button, field, press, shown } from './steps';

test('a typed name fills the form offline, and an owned code does not throw it away', async ({
  page,
  phone,
  account,
}) => {
  await account.post('/items', { name: 'Box', barcode: 'box-a12' });
  await phone.signIn();
  await press(page, 'Add item');
  await phone.setOffline(true);
  await press(page, /^Enter manually/);
  await field(page, 'Name').fill('Charcoal wool trousers');
  for (const label of ['Type, Trousers', 'Colour, Grey', 'Fabric, Wool'])
    await expect(button(page, label)).toBeVisible();

  await field(page, 'Name').fill('Toaster');
  await expect(button(page, 'Category, Appliances')).toBeVisible();
  await expect(shown(page, /^Expected to last \d+ years$/)).toBeVisible();
  await press(page, 'Kind, Toaster');
  // Key by key, so that the list shrinks under rows that are being measured.
  await page.getByRole('searchbox').last().pressSequentially('couch');
  await page.getByRole('radio', { name: /^Sofa/ }).first().click();
  await expect(button(page, 'Category, Furniture')).toBeVisible();

  await press(page, /^More details/);
  await field(page, 'Barcode').fill('BOX-A12');
  await press(page, 'Save');
  await answer(page, 'Open');
  await answer(page, 'Keep editing');
  await press(page, 'Save');
  await answer(page, 'Add another');

  await test.step('its own code, retyped, asks nothing', async () => {
    await press(page, 'Edit');
    await field(page, 'Barcode').fill('Box-a12');
    await press(page, 'Save');
    await expect(shown(page, 'Box-a12')).toBeVisible();
  });
});
