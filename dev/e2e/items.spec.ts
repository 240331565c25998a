import {
  addDays,
  addMonths,
  atLocalTime,
  localDay,
} from '@almirah/core/basics/dates';
import { recordUse } from '@almirah/core/records';

import { expect, test } from '../harness/fixtures';

import { openItem, swipeLeft } from './itemSteps';
import { button, choose, field, press, shown } from './steps';

test('check 6: an item last used 100 days ago is idle until "Used today"', async ({
  page,
  phone,
  account,
}) => {
  const tent = await account.post('/items', { name: 'Tent' });
  const day = addDays(localDay(), -100);
  await account.patch('/me', { idleDays: 90 });
  await account.apply([
    recordUse(tent.id, day, atLocalTime(day, 12).toISOString()),
  ]);
  await phone.signIn();

  await press(page, 'Idle, 1');
  await press(page, /^Tent.*Idle/);
  await press(page, 'Used today');
  await press(page, 'Undo');
  await expect(shown(page, '1 use')).toBeVisible();
  await button(page, 'Used today').dblclick();
  await expect(shown(page, '2 uses')).toBeVisible();

  await press(page, 'Back');
  await expect(shown(page, 'Nothing here')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, 'Idle, 0')).toBeVisible();
});

test('the list searches, filters, archives with Undo, moves several and groups', async ({
  page,
  phone,
  account,
}) => {
  await account.post('/items', {
    name: 'Écharpe',
    purchasePriceMinor: 2500,
    status: 'stored',
  });
  await account.post('/items', { name: 'Kettle', purchasePriceMinor: 4000 });
  await account.post('/items', { name: 'Letters', sentimental: true });
  await phone.startAt('Items');
  await expect(shown(page, '3 items · $65.00')).toBeVisible();

  await page.getByRole('searchbox').fill('ketle');
  await expect(shown(page, '1 item · $40.00')).toBeVisible();
  await press(page, 'Sentimental');
  await press(page, 'Show everything');

  await swipeLeft(page, button(page, /^Écharpe/));
  await press(page, 'Archive');
  await expect(shown(page, '2 items · $40.00')).toBeVisible();
  await press(page, 'Undo');
  await expect(button(page, /^Écharpe.*Stored/)).toBeVisible();

  await press(page, 'Select');
  await page.getByRole('checkbox', { name: 'Kettle' }).click();
  await page.getByRole('checkbox', { name: 'Letters' }).click();
  await press(page, 'Move');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await press(page, /^Sort and group/);
  await page.getByRole('group', { name: 'Group by' }).getByText('Room').click();
  await press(page, 'Done');
  await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible();
  await expect(shown(page, '1 item · $25.00')).toBeVisible();
});

test('an item is maintained, valued, sold, copied and deleted', async ({
  page,
  phone,
  account,
}) => {
  await account.post('/items', {
    name: 'Camera',
    serial: 'C-1',
    purchasePriceMinor: 100_000,
    purchaseDate: addMonths(localDay(), -24),
    lifeYears: 5,
    resaleValueMinor: 40_000,
  });
  const value = page.getByRole('group', { name: 'Value' });
  await phone.startAt('Items');
  await openItem(page, 'Camera');

  await press(page, 'Log a repair or service');
  await field(page, 'What was done').fill('Sensor cleaned');
  await field(page, 'Cost').fill('80');
  await press(page, 'Save');
  await expect(shown(page, '$680')).toBeVisible();

  await press(page, 'Set today’s value');
  await field(page, 'Worth').fill('750');
  await press(page, 'Save');
  await expect(value).toContainText('Your value$750.00');
  await press(page, /Your value \$750\.00/);
  await page.getByRole('menuitem', { name: 'Remove this value' }).click();
  await expect(value).toContainText('Book value$600.00');

  await choose(page, 'More actions', 'Mark sold');
  await field(page, 'Sold for').fill('250');
  await press(page, 'Save');
  await expect(shown(page, /^Sold for \$250 on/)).toBeVisible();
  await expect(shown(page, '$830')).toBeVisible();

  await choose(page, 'More actions', 'Duplicate');
  await field(page, 'Name').fill('Second camera');
  await press(page, 'Currency, USD');
  await page.getByRole('dialog').getByRole('searchbox').fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await press(page, 'Save');
  await expect(value).toContainText('¥600');
  await expect
    .poll(() => account.list('/items'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Second camera',
        status: 'active',
        serial: null,
      }),
    );

  await press(page, 'Delete item');
  await press(page, 'Delete');
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([{ name: 'Camera', soldPriceMinor: 25_000 }]);
});
