import { openItem } from '../../e2e/itemSteps';
import { choose, press } from '../../e2e/steps';
import { scene } from '../scene';

scene('things with no price', async ({ page, phone, account, shot }) => {
  for (const name of ['Sofa', 'Guitar', 'Bicycle', 'Tent', 'Whatnot'])
    await account.post('/items', {
      name,
      quantity: name === 'Bicycle' ? 2 : 1,
    });
  await phone.signIn();
  await press(page, /with no value yet/);
  await shot('item-results');
  await press(page, 'Back');
  await press(page, 'Estimate all');
  await shot('estimate-all');
  await press(page, /^Sofa/);
  await shot('estimate');
  await press(page, 'Cancel');
  await press(page, /^Use \d estimates/);
  await press(page, /^Worth keeping/);
  await shot('worth-keeping');
  await page.keyboard.press('Escape');

  await phone.openTab('Items');
  await openItem(page, 'Bicycle');
  await shot('item-estimated');
  await press(page, 'Log a repair or service');
  await shot('maintenance');
  await press(page, 'Cancel');
  await choose(page, 'More actions', 'Mark donated');
  await shot('gift');
  await press(page, 'Cancel');
  await press(page, 'Edit');
  await press(page, /^Kind,/);
  await shot('kinds');
  await page.keyboard.press('Escape');
  await page.getByText('Depreciation').last().scrollIntoViewIfNeeded();
  await shot('item-form-more');
  await press(page, 'Scan the code');
  await shot('scan-field');
});
