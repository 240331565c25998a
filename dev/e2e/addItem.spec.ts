import { addMonths, localDay } from '@almirah/core/basics/dates';

import { drawnPhoto } from '../../imaging/test/drawnPhoto';
import {
  hasWeights,
  PHOTOS_DIR,
  realPhoto,
} from '../../imaging/test/realInputs';
import { kettlePicture } from '../demo/kettle';
import { expect, test } from '../harness/fixtures';

import { codePicture, pickDate } from './itemSteps';
import { button, field, press, shown } from './steps';

test('checks 1 and 2: a new account is empty, and a lamp added by hand makes the total 40.00', async ({
  page,
  phone,
}) => {
  await test.step('check 1: empty start', async () => {
    await phone.signIn();
    await expect(shown(page, '$0.00')).toBeVisible();
    await expect(button(page, 'Add your first item')).toBeVisible();
  });

  await test.step('check 2: manual add', async () => {
    await press(page, 'Add your first item');
    await press(page, /^Enter manually/);
    await field(page, 'Price').fill('forty');
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText([
      'Enter a name',
      'Enter an amount',
    ]);
    await press(page, 'Cancel');
    await press(page, 'Keep editing');

    await field(page, 'Name').fill('Desk lamp');
    await field(page, 'Price').fill('40.00');
    await pickDate(page, 'Purchase date', localDay());
    await press(page, 'Save');
    await expect(
      page.getByRole('heading', { name: 'Desk lamp' }),
    ).toBeVisible();

    await press(page, 'Back');
    await expect(shown(page, '$40.00')).toBeVisible();
    await phone.openTab('Items');
    await expect(button(page, /^Desk lamp.*\$40\.00/)).toBeVisible();
  });
});

test('check 3: 1,000 bought two years ago has a book value of 600, until it is estimated', async ({
  page,
  phone,
  account,
}) => {
  await phone.signIn();
  await press(page, 'Add item');
  await press(page, /^Enter manually/);
  await field(page, 'Name').fill('Harpsichord');
  await press(page, 'Estimate value');
  await expect(page.getByRole('alert')).toContainText('what it cost');

  await field(page, 'Price').fill('1,000');
  await pickDate(page, 'Purchase date', addMonths(localDay(), -24));
  await press(page, /^More details/);
  await field(page, 'Expected life').fill('5');
  await field(page, 'Residual value').fill('10');
  await press(page, 'Save');
  const value = page.getByRole('group', { name: 'Value' });
  await expect(value).toContainText('Book value$600.00');

  await press(page, 'Edit');
  await field(page, 'Resale value').fill('400');
  await press(page, 'Estimate value');
  await expect(field(page, 'Replacement cost')).not.toHaveValue('');
  await expect(field(page, 'Resale value')).toHaveValue('400');
  await expect(
    page.getByText(/^(Low|Medium) confidence: \$.+ to \$.+\. \w/),
  ).toHaveCount(2);
  await press(page, 'Save');
  await expect(value).toContainText(/Estimate.*Book value \$600\.00/);
  await expect
    .poll(() => account.list('/value-points'))
    .toContainEqual(expect.objectContaining({ source: 'ai', at: localDay() }));
});

test('check 4: a photo of a kettle fills in a name and category that can be edited', async ({
  page,
  phone,
  account,
}) => {
  test.skip(!hasWeights, 'The recogniser’s weights are not here.');
  await phone.signIn();
  await press(page, 'Add item');
  await phone.chooseFiles(
    () => press(page, 'Take photo'),
    [await (PHOTOS_DIR ? realPhoto('things/d4ea8713.jpg') : kettlePicture())],
  );

  await expect(field(page, 'Name')).toHaveValue(/kettle/i, { timeout: 60_000 });
  await expect(button(page, /^Category, Appliances/)).toBeVisible();

  await field(page, 'Name').fill('Blue kettle');
  await press(page, /^Room,/);
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await press(page, 'Save and add another');
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(button(page, 'Room, Kitchen')).toBeVisible();
  await expect(button(page, 'Category, Appliances')).toBeVisible();
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([{ name: 'Blue kettle', photoKeys: [expect.any(String)] }]);
});

test('a garment added by one photo is recognised without a model and gets its cut-out', async ({
  page,
  phone,
  account,
}) => {
  const { photo } = await drawnPhoto({ type: 't-shirt', colour: 'navy' });
  await phone.signIn();
  await press(page, 'Add item');
  await phone.chooseFiles(() => press(page, 'Gallery'), [photo]);
  await expect(button(page, /^Category, Clothing/)).toBeVisible();
  await press(page, 'Save');
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([{ clothing: { cutoutKey: expect.any(String) } }]);
});

test('check 5: when AI fails, the toast shows, the form is blank and the photo is kept', async ({
  page,
  phone,
  account,
  server,
}) => {
  await server.setAi('failing');
  await phone.signIn();
  await phone.denyCamera();
  await press(page, 'Add item');
  await press(page, 'Take photo');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await phone.chooseFiles(
    () => press(page, 'Gallery'),
    [await kettlePicture()],
  );

  await expect(
    shown(page, "Couldn't identify; fill in manually"),
  ).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(button(page, 'Category, Choose')).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();

  await field(page, 'Name').fill('Kettle');
  await press(page, 'Save');
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([{ photoKeys: [expect.any(String)] }]);
});

test('check 7: scanning a code that an item has asks whether to open it or add another', async ({
  page,
  phone,
  account,
}) => {
  const scan = async (code: string) =>
    phone.chooseFiles(
      () => press(page, /picture of a code/),
      [await codePicture(code)],
    );
  await account.post('/items', { name: 'Kettle', barcode: '0 36000-29145 2' });
  await phone.signIn();
  await press(page, 'Add item');
  await press(page, /^Scan a code/);
  await scan('0036000291452');
  await expect(page.getByRole('alertdialog')).toContainText(
    'Already owned — open or add another?',
  );
  await press(page, 'Open');
  await expect(page.getByRole('heading', { name: 'Kettle' })).toBeVisible();

  await test.step('a scanned link is stored, not opened, and then finds its item', async () => {
    const link = 'https://example.com/lamp';
    await phone.openTab('Items');
    await press(page, 'Scan to find');
    await scan(link);
    await press(page, /^Enter manually/);
    await expect(field(page, 'Barcode')).toHaveValue(link);
    await field(page, 'Name').fill('Lamp');
    await press(page, 'Save');
    await phone.openTab('Items');
    await press(page, 'Scan to find');
    await scan(link);
    await expect(page.getByRole('heading', { name: 'Lamp' })).toBeVisible();
    expect(page.context().pages()).toHaveLength(1);
  });
});
