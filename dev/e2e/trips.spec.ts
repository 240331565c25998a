import { create } from '@almirah/core/records';

import { TYPED_CLOSET } from '../../core/test/closet';
import { expect, test } from '../harness/fixtures';

import { addCloset } from './outfitSteps';
import { answer, button, field, press, shown, tick } from './steps';

test('a week is packed and planned offline in five taps, and syncs', async ({
  page,
  phone,
  account,
}) => {
  const garments = TYPED_CLOSET.map(({ name }) =>
    create('items', { name, clothing: {} }),
  );
  await account.apply([...garments, create('items', { name: 'Alarm clock' })]);
  await phone.signIn();
  await expect(page.getByText('61 items').first()).toBeVisible();
  await phone.setOffline(true);

  await phone.openTab('Wardrobe');
  await press(page, 'Pack for a trip');
  await page.getByRole('tab', { name: 'Cold' }).click();
  await press(page, 'Pack');
  await press(page, 'Add to calendar');
  await expect(shown(page, /^7 looks from (\d|1[0-4]) pieces$/)).toBeVisible();

  await button(page, /, Casual, /)
    .first()
    .click();
  await press(page, 'Another look');
  await expect(shown(page, 'Look changed')).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Packing list' }).click();
  await tick(page, 'looks').first().click();
  await press(page, 'Add anything else');
  await tick(page, 'Alarm clock').click();
  await press(page, 'Add');

  await phone.setOffline(false);
  const extras = async () => {
    const [trip] = await account.list('/lists');
    return (
      trip?.entries.length - new Set(trip?.looks.flatMap(it => it.itemIds)).size
    );
  };
  await expect.poll(extras).toBe(1);
  const [{ looks, entries }] = await account.list('/lists');
  const piecesOf = rows => rows.map(row => row.itemIds.join()).sort();
  expect(piecesOf(await account.list('/calendar-entries'))).toEqual(
    piecesOf(looks),
  );
  expect(entries.filter(entry => entry.packed)).toHaveLength(1);
});

test('what every day of a trip lacks is said once', async ({
  page,
  phone,
  account,
}) => {
  await account.apply(
    ['Grey sweater', 'Navy sweater', 'Black hoodie', 'Blue jeans', 'Boots'].map(
      name => create('items', { name, clothing: {} }),
    ),
  );
  await phone.startAt('Wardrobe');
  await press(page, 'Pack for a trip');
  await page.getByRole('tab', { name: 'Cold' }).click();
  await press(page, 'Pack');

  await expect(shown(page, 'Every day')).toBeVisible();
  await expect(page.getByText('Missing: a warm coat.')).toHaveCount(1);
});

test('a piece is weighed up offline, and joins the closet only once bought', async ({
  page,
  phone,
  account,
}) => {
  await addCloset(account);
  await phone.signIn();
  await expect(page.getByText('7 items').first()).toBeVisible();
  await phone.setOffline(true);
  await phone.openTab('Wardrobe');
  await press(page, 'Worth buying?');

  await field(page, 'Name').fill('Grey jumper');
  await press(page, 'Check it');
  await expect(shown(page, 'Leave it')).toBeVisible();
  await press(page, 'Start over');
  await answer(page, 'Forget it');

  await field(page, 'Name').fill('Beige chinos');
  await field(page, 'Name').press('Enter');
  await field(page, 'Price').fill('48');
  await press(page, 'Close');
  await answer(page, 'Keep editing');
  await press(page, 'I bought it');
  await expect(button(page, 'I bought it')).toBeHidden();

  await phone.setOffline(false);
  await expect.poll(() => account.list('/items')).toHaveLength(8);
  expect(await account.list('/items')).toContainEqual(
    expect.objectContaining({ name: 'Beige chinos', purchasePriceMinor: 4800 }),
  );
});
