import { addDays, formatDay, localDay } from '@almirah/core/basics/dates';

import { expect, test } from '../harness/fixtures';
import { NOTIFICATION_CHANNEL } from '../preview/switches';

import { openItem, pickDate } from './itemSteps';
import { button, field, openFromMore, press, shown } from './steps';

const inDays = days => addDays(localDay(), days);

test('check 11: a warranty that ends in 40 days makes a reminder dated in 10', async ({
  page,
  phone,
  account,
}) => {
  const { id } = await account.post('/items', { name: 'Washer' });
  await phone.startAt('Items');
  await openItem(page, 'Washer');
  await press(page, 'Edit');
  await pickDate(page, 'Warranty ends', inDays(40));
  await press(page, 'Save');

  await openFromMore(phone, 'Reminders');
  const row = button(
    page,
    new RegExp(`^Warranty ends ${formatDay(inDays(40))}`),
  );
  await expect(row).toContainText(formatDay(inDays(10)));

  await test.step('it can be snoozed, done and undone', async () => {
    await press(page, /^Snooze 7 days/);
    await expect(row).toContainText(`Snoozed until ${formatDay(inDays(17))}`);
    await press(page, /^Mark done/);
    await expect.poll(() => phone.notifications()).toEqual([]);
    await press(page, 'Undo');
    await expect
      .poll(() => phone.notifications())
      .toMatchObject([{ id: `reminders-${inDays(17)}`, itemId: id }]);
  });

  await test.step('one that is due shows on the Dashboard', async () => {
    await press(page, 'Add reminder');
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Say what to remember');
    await field(page, 'Remind me to').fill('Renew the policy');
    await pickDate(page, 'Due', inDays(0));
    await press(page, 'Save');
    await phone.openTab('Dashboard');
    await expect(button(page, /^Renew the policy/)).toContainText('Due today');
  });

  await test.step('its notification opens the item', async () => {
    await page.evaluate(
      ([channel, itemId]) =>
        new BroadcastChannel(channel).postMessage({ itemId }),
      [NOTIFICATION_CHANNEL, id],
    );
    await expect(shown(page, 'Used today')).toBeVisible();
  });
});
