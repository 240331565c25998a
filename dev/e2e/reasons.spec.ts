import { expect, test } from '../harness/fixtures';

import { openItem, pickDate } from './itemSteps';
import { choose, press, shown } from './steps';

test('a use or a sale cannot be dated before the purchase', async ({
  page,
  phone,
  account,
}) => {
  await account.post('/items', { name: 'Tent', purchaseDate: '2026-03-04' });
  const reason = 'Tent was bought later, on 4 Mar 2026';
  await phone.startAt('Items');
  await openItem(page, 'Tent');
  await press(page, 'Log a past use');
  await page.getByLabel('Used on').fill('2026-03-03');
  await press(page, 'Done');
  await expect(shown(page, reason)).toBeVisible();
  await expect(shown(page, 'Not used yet')).toBeVisible();

  await choose(page, 'More actions', 'Mark sold');
  await pickDate(page, 'Sold on', '2026-03-03');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(reason);
});

test('an expired sign-in is not called offline', async ({ page, phone }) => {
  await phone.signIn();
  await press(page, 'Add item');
  await phone.expireSession();

  await phone.setOffline(true);
  await expect(shown(page, /^Connect to have the details/)).toBeVisible();
  await phone.setOffline(false);
  await expect(shown(page, /^Sign in again to have the details/)).toBeVisible();
});
