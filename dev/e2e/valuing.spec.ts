import { expect, test } from '../harness/fixtures';

import { button, field, press, shown } from './steps';

test('offline, things with no price are valued at once, and a short pass gives advice', async ({
  page,
  phone,
  account,
}) => {
  for (const name of ['Sofa', 'Guitar', 'Bicycle', 'Tent', 'Zxq'])
    await account.post('/items', { name });
  await phone.signIn();
  await expect(shown(page, '5 items with no value yet')).toBeVisible();
  await phone.setOffline(true);

  await press(page, 'Estimate all');
  await press(page, 'Use 4 estimates');
  await expect(shown(page, 'All of the value is estimated.')).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, '5 items with no value yet')).toBeVisible();

  await press(page, 'Estimate all');
  await press(page, /^Sofa/);
  await field(page, 'Price paid').fill('1300');
  await press(page, /^Age/);
  await page.getByRole('radio', { name: 'About 10 years old' }).click();
  await expect(shown(page, /this is 10 years old/)).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Use 3 estimates');

  await press(page, /^Worth keeping/);
  await press(page, 'A year ago or more');
  await expect(shown(page, '2 of 3')).toBeVisible();
  await press(page, 'This week');
  await expect(shown(page, '3 of 3')).toBeVisible();
  await press(page, 'Skip');
  await expect(shown(page, /^Sell for about \$\d+\.$/)).toBeVisible();
  await expect(
    shown(page, /Used in the last week\. It would fetch/),
  ).toBeVisible();
  await press(page, 'Done');
  await expect(button(page, /^Worth keeping/)).toBeHidden();

  await phone.setOffline(false);
  await expect
    .poll(() => account.list('/items'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Sofa',
        purchasePriceMinor: 130_000,
        purchaseDate: null,
        newAround: expect.any(String),
        estConfidence: 'low',
      }),
    );
});
