import { expect, test } from '../harness/fixtures';

import { answer, button, dialog, field, openFromMore, press } from './steps';

test('currency, idle days, appearance, rooms and categories can be changed', async ({
  page,
  phone,
  account,
}) => {
  const shed = await account.post('/rooms', { name: 'Shed' });
  const garden = await account.post('/categories', { name: 'Garden' });
  await account.post('/items', {
    name: 'Mower',
    purchasePriceMinor: 30_049,
    roomId: shed.id,
    categoryId: garden.id,
  });
  await phone.signIn();
  await openFromMore(phone, 'Settings');
  const choose = name => page.getByRole('radio', { name }).click();

  async function changeToYen() {
    await press(page, /^Currency.*USD/);
    await page.getByRole('searchbox').fill('JPY');
    await choose(/^JPY/);
    await expect(dialog(page)).toContainText(
      'For Mower, $300.49 becomes ¥300.',
    );
    await answer(page, 'For existing items too');
  }
  await changeToYen();
  await press(page, 'Undo');
  await changeToYen();

  await press(page, /^Idle after/);
  await field(page, 'Days unused').fill('0');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Use 1 to 3,650 days');
  await field(page, 'Days unused').fill('٤٥');
  await press(page, 'Save');

  await press(page, /^Rooms/);
  await press(page, 'Add room');
  await field(page, 'Name').fill('shed');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('You already have “Shed”');
  await field(page, 'Name').fill('Attic');
  await press(page, 'Save');
  await press(page, /^Attic/);
  await field(page, 'Name').fill('Loft');
  await press(page, 'Save');
  await expect(button(page, /^Loft/)).toBeVisible();
  await press(page, /^Shed/);
  await press(page, 'Delete room');
  await expect(dialog(page)).toContainText('1 item will be kept');
  await answer(page, 'Delete');
  await press(page, /^Back/);

  await press(page, /^Categories/);
  await press(page, 'Add category');
  await field(page, 'Name').fill('Outdoors');
  await field(page, 'Expected life').fill('7.5');
  await choose('Green');
  await choose('Tent');
  await press(page, 'Save');
  await press(page, /^Garden/);
  await press(page, 'Delete category');
  await choose('Outdoors');
  await answer(page, 'Delete');
  await press(page, /^Other/);
  await expect(button(page, 'Delete category')).toBeDisabled();
  await press(page, 'Cancel');
  await press(page, /^Back/);

  await press(page, /^Appearance/);
  await choose('Dark');
  await expect
    .poll(async () =>
      (await account.list('/categories')).map(({ name }) => name),
    )
    .not.toContain('Garden');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );

  const [mower] = await account.list('/items');
  expect(mower).toMatchObject({
    roomId: null,
    currency: 'JPY',
    purchasePriceMinor: 300,
  });
  expect(await account.get('/me')).toMatchObject({
    currency: 'JPY',
    idleDays: 45,
  });
  expect(await account.get(`/categories/${mower.categoryId}`)).toMatchObject({
    name: 'Outdoors',
    defaultLifeYears: 7.5,
    colour: 'green',
    icon: 'tent',
  });
});

test('deleting the account offers an export first, and then erases it', async ({
  page,
  phone,
  account,
}) => {
  await account.post('/items', { name: 'Lamp' });
  await phone.signIn();
  await openFromMore(phone, 'Settings');

  await press(page, 'Delete account');
  const { name } = await phone.shared(() => answer(page, 'Export everything'));
  expect(name).toMatch(/\.zip$/);

  await press(page, 'Delete account');
  await answer(page, 'Continue to delete');
  await answer(page, 'Delete for good');
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect(account.get('/me')).rejects.toThrow('401');

  await phone.signIn();
  await expect(button(page, 'Add your first item')).toBeVisible();
});
