import { addDays, formatDay, localDay } from '@almirah/core/basics/dates';

import { expect, test } from '../harness/fixtures';

import { addCloset } from './outfitSteps';
import { button, smallestTarget } from './steps';

test('a plan shows its sold piece, follows the swap, and goes only after a warning', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  const today = localDay();
  const itemIds = [ids['Grey sweater'], ids['Black skirt']];
  const outfit = await account.post('/outfits', { name: 'Office', itemIds });
  const look = { itemIds, outfitId: outfit.id };
  await account.post('/calendar-entries', { ...look, date: today });
  await account.post('/calendar-entries', {
    ...look,
    date: addDays(today, -1),
    state: 'worn',
  });
  await account.post('/usage-events', { itemId: ids['Brown loafers'] });
  await account.patch(`/items/${ids['Black skirt']}`, { status: 'sold' });
  await phone.startAt('Wardrobe', 'Calendar');
  await expect(button(page, /^Brown loafers.*Worn/)).toBeVisible();
  const days = button(page, /^\w+day,? \d+ /);
  expect(await smallestTarget(days)).toBeGreaterThanOrEqual(44);

  await button(page, /^Office.*Sold: Black skirt/).tap();
  await button(page, 'Swap Black skirt').tap();
  await button(page, /^Blue jeans, /).tap();
  await expect(
    page.getByText('Wears', { exact: true }).locator('..'),
  ).toContainText('1');

  await button(page, /^Blue jeans.*0 wears/).tap();
  await button(page, /^Delete/).tap();
  await expect(page.getByRole('alertdialog')).toContainText(
    `The plan for ${formatDay(today, 'dayMonth')} is removed.`,
  );
  await button(page.getByRole('alertdialog'), 'Delete').tap();
  await expect
    .poll(() => account.list('/calendar-entries'))
    .toMatchObject([{ state: 'worn', itemIds }]);
});
