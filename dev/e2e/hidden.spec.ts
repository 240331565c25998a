import { expect, test } from '../harness/fixtures';

import { addCloset } from './outfitSteps';
import { answer, button, choose, dialog, press, shown, tick } from './steps';

test('what a search or a filter keeps out of sight is still told', async ({
  page,
  phone,
  account,
}) => {
  await addCloset(account);
  await phone.signIn();

  await test.step('a selected item that a search hides', async () => {
    await phone.openTab('Items');
    await press(page, 'Select');
    await tick(page, 'Blue jeans').click();
    await page.getByRole('searchbox').fill('loafers');
    await tick(page, 'Brown loafers').click();
    await expect(shown(page, '2 selected, 1 hidden')).toBeVisible();
    await choose(page, 'More actions', 'Delete');
    await expect(dialog(page)).toContainText(
      '“Blue jeans” and “Brown loafers”',
    );
    await answer(page, 'Cancel');
  });

  await test.step('a colour whose last piece has gone, and a chip scrolled away', async () => {
    await phone.openTab('Wardrobe');
    await phone.openTab('Closet');
    await press(page, 'Grey');
    await choose(page, '1 piece, sort and select', 'Select all');
    await choose(page, 'More actions', 'Archive');
    await choose(page, 'Season', 'Summer');
    await press(page, 'All');
    await expect(button(page, 'Grey')).toBeInViewport();
    await expect(button(page, 'Turn off 2 filters')).toBeInViewport();
    await press(page, 'Turn off 2 filters');
    await expect(shown(page, '6 pieces')).toBeVisible();
  });
});

test('a banner, a prompt and a toast leave the look large', async ({
  page,
  phone,
  account,
}) => {
  await addCloset(account);
  await account.post('/items', {
    name: 'Pink sundress',
    clothing: { department: 'children' },
  });
  await phone.signIn();
  await phone.openTab('Wardrobe');
  await button(page, 'Wear this').tap();

  await expect(button(page, 'Check')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(button(page, 'Worn today')).toBeInViewport();
  const room = await page.getByRole('group', { name: 'Looks' }).boundingBox();
  expect(room.height).toBeGreaterThanOrEqual(280);
});
