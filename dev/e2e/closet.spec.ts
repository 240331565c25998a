import {
  addMonths,
  formatDay,
  localDay,
  startOfMonth,
} from '@almirah/core/basics/dates';

import type { Account } from '../harness/account';
import { expect, test } from '../harness/fixtures';

import { button } from './steps';

async function stock(account: Account) {
  const garments = [];
  for (const [name, type, colour, season, purchasePriceMinor] of [
    ['Sailor top', 't-shirt', 'navy', 'all', 3000],
    ['Beach shorts', 'shorts', 'navy', 'summer', 2000],
    ['Wool skirt', 'skirt', 'red', 'winter', 9000],
  ]) {
    garments.push(
      await account.post('/items', {
        name,
        purchasePriceMinor,
        clothing: { type, colour, season },
      }),
    );
  }
  const itemIds = garments.slice(0, 2).map(({ id }) => id);
  await account.post('/outfits', { name: 'Seaside', itemIds });
  return garments;
}

test('the closet is filtered, sorted and changed in bulk', async ({
  page,
  phone,
  account,
}) => {
  const [top] = await stock(account);
  const tiles = page
    .getByRole('group', { name: 'Garments' })
    .getByRole('button');
  const choose = async (opener: string, name: string) => {
    await page.getByRole('button', { name: opener }).click();
    await page.getByRole('menuitem', { name }).click();
  };
  await phone.startAt('Wardrobe', 'Closet');

  await button(page, 'Bottoms').click();
  await button(page, 'Navy').click();
  await expect(tiles).toHaveCount(1);
  await expect(tiles).toHaveAccessibleName('Beach shorts');
  await choose('Season', 'Winter');
  await button(page, 'Show all pieces').click();
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('navy');
  await expect(tiles).toHaveCount(2);

  await choose('Sort and select', 'Select all');
  await button(page, 'Laundry').click();
  await expect(button(page, 'Sailor top, Laundry')).toBeVisible();
  await button(page, 'Undo').click();
  await choose('Sort and select', 'Select all');
  await button(page, 'Worn').click();
  await button(page, 'Close search').click();
  await choose('Sort and select', 'Least worn');
  await expect(tiles.first()).toHaveAccessibleName('Wool skirt, 0 wears');

  await button(page, 'Sailor top, 1 wear').click({ delay: 700 });
  await button(page, 'Edit').click();
  await button(page, 'Season, All year').click();
  await page.getByRole('radio', { name: 'Spring' }).click();
  await button(page, 'Save').click();

  await button(page, 'Sailor top, 1 wear').click();
  await expect(page.getByText('Cost per wear').locator('..')).toContainText(
    '$30.00',
  );
  await expect(page.getByRole('button', { name: /Seaside/ })).toBeVisible();
  await page.getByRole('switch', { name: 'Leave out of suggestions' }).click();
  await expect
    .poll(() => account.get(`/items/${top.id}`))
    .toMatchObject({
      useCount: 1,
      clothing: { season: 'spring', inLaundry: false, skipSuggestions: true },
    });
});

test('the calendar plans and logs days, and Insights agrees', async ({
  page,
  phone,
  account,
}) => {
  await stock(account);
  const [past, ahead] = [-1, 1].map(months =>
    addMonths(startOfMonth(localDay()), months),
  );
  const cell = (day: string, state: string) =>
    button(page, `${formatDay(day, 'longDate')}, ${state}`);
  const chooseSeaside = async (opener: string) => {
    await button(page, opener).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Seaside/ })
      .click();
  };
  await phone.startAt('Wardrobe', 'Calendar');

  await button(page, 'Next month').click();
  await chooseSeaside('Plan a saved outfit');
  await expect(cell(ahead, 'planned')).toBeVisible();

  await button(page, 'Previous month').click();
  await button(page, 'Previous month').click();
  await chooseSeaside('Log a saved outfit');
  await button(page, 'More for Seaside').click();
  await page.getByRole('menuitem', { name: 'Remove from this day' }).click();
  await expect(cell(past, 'worn')).toBeHidden();
  await page
    .getByRole('status')
    .filter({ hasText: /removed/i })
    .getByRole('button', { name: 'Undo' })
    .click();
  await expect(cell(past, 'worn')).toBeVisible();
  await button(page, 'Wear again').click();

  await button(page, 'Insights').click();
  await expect(page.getByText('2 of 3 pieces')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Beach shorts.*2 wears.*\$10\.00/ }),
  ).toBeVisible();
  await expect(button(page, 'Wool skirt')).toBeVisible();
  await expect.poll(() => account.list('/usage-events')).toHaveLength(4);
});
