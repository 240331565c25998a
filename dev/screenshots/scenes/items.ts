import type { Page } from '@playwright/test';

import { kettlePicture } from '../../demo/kettle';
import { codePicture, openItem, swipeLeft } from '../../e2e/itemSteps';
import { openLists } from '../../e2e/listSteps';
import { press } from '../../e2e/steps';
import { scene } from '../scene';

const scrollTo = (page: Page, text: string): Promise<void> =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());

scene('item list', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Items');
  await swipeLeft(page, page.getByRole('button', { name: /\$\d/ }).nth(3));
  await shot('items');
  await press(page, /^Sort and group/);
  await press(page, 'Value');
  await page.getByRole('group', { name: 'Group by' }).getByText('Room').click();
  await shot('items-arrange');
  await press(page, 'Done');
  await press(page, 'Select');
  await page.getByRole('checkbox').nth(1).click();
  await shot('items-selecting');
  await press(page, 'Cancel');
  await page.getByRole('searchbox').fill('harpsichord');
  await shot('items-no-matches');

  await openLists(phone);
  await press(page, /^Move to the new flat/);
  await press(page, /^Add items/);
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await shot('item-chooser');
});

scene('item detail', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Items');
  await openItem(page, 'Mirrorless camera');
  await shot('item');
  await press(page, /^View photo 1/);
  await shot('photo');
  await press(page, 'Close');
  await press(page, /see the working/);
  await shot('item-working');
  await press(page, 'Close');
  await press(page, /^Sell for about/);
  await shot('item-suggestions');
  await press(page, 'Close');
  await scrollTo(page, 'Notes');
  await shot('item-history');
  await phone.openTab('Items');
  await openItem(page, 'Grandmother’s clock');
  await shot('item-sentimental');
});

scene('adding an item', async ({ page, phone, server, shot }) => {
  await server.setAi('model');
  await phone.startAt('Items');
  await shot('items-empty');
  await press(page, 'Add item');
  await shot('add-item');
  await phone.chooseFiles(
    () => press(page, 'Gallery'),
    [await kettlePicture()],
  );
  await page.getByText(/Marked fields/).waitFor();
  await shot('item-form-identified');
  await server.setAi('built-in');
  await page.getByLabel('Price').fill('49.99');
  await press(page, 'Estimate value');
  await page.getByText(/^Estimates from/).waitFor();
  await scrollTo(page, 'Price');
  await shot('item-form-estimated');
  await press(page, 'Save and add another');
  await shot('item-form');
});

scene('scanning', async ({ page, phone, account, shot }) => {
  await account.post('/items', { name: 'Kettle', barcode: '036000291452' });
  await phone.signIn();
  await press(page, 'Add item');
  await press(page, /^Scan a code/);
  await shot('scan');
  await phone.chooseFiles(
    () => press(page, /picture of a code/),
    [await codePicture('0036000291452')],
  );
  await page.getByRole('alertdialog').waitFor();
  await shot('scan-duplicate');
  await press(page, 'Add another');
  await phone.denyCamera();
  await press(page, 'Take photo');
  await shot('scan-camera-denied');
});
