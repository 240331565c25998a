import { press } from '../../e2e/steps';
import { expect, scene } from '../scene';

scene('today', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Wardrobe');
  await shot('today');

  const pieces = page.getByRole('group', { name: 'Pieces' });
  await pieces.getByRole('button').last().click();
  await page.getByRole('button', { name: /^Lock/ }).click();
  await phone.setOffline(true);
  await shot('today-locked-offline');

  await phone.setOffline(false);
  await page.getByRole('button', { name: /^Swap/ }).click();
  await shot('today-swap');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'More for this look' }).click();
  await page.getByRole('menuitem', { name: 'Not for me' }).click();
  await shot('today-not-for-me');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'What you wear where' }).click();
  await shot('occasions');
});

scene('suggestions', async ({ page, phone, server, fillDemo, shot }) => {
  await server.setAi('model');
  await fillDemo();
  await phone.startAt('Wardrobe');
  await page.getByRole('button', { name: 'Suggest outfit' }).click();
  await expect(page.getByText('Chosen from your closet')).toBeVisible();
  await shot('suggestions');
});

scene('builder', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Wardrobe');
  await page.getByRole('button', { name: 'Add to wardrobe' }).click();
  await page.getByRole('menuitem', { name: 'New outfit' }).click();
  await shot('builder-empty');
  await press(page, 'Find a piece');
  await shot('builder-find');
  await page.keyboard.press('Escape');

  await page.getByRole('checkbox').first().click();
  await page.getByRole('tab', { name: 'Bottoms' }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('tab', { name: 'Shoes' }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('tab', { name: 'Layers' }).click();
  const canvas = page.getByRole('group', { name: 'Canvas' });
  await canvas.getByRole('button').last().click();
  await shot('builder');
});

scene('outfits', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Wardrobe', 'Outfits');
  await shot('outfits');

  await page.getByRole('button', { name: 'Work', exact: true }).click();
  await page.getByRole('button', { name: 'Easy Friday' }).click();
  await shot('outfit');
  await page.getByText('Delete outfit').scrollIntoViewIfNeeded();
  await shot('outfit-pieces');
});

scene('nothing to wear', async ({ page, phone, account, shot }) => {
  await phone.startAt('Wardrobe', 'Today');
  await shot('today-empty');
  await phone.openTab('Outfits');
  await shot('outfits-empty');

  await account.post('/items', { name: 'Tee', clothing: { type: 't-shirt' } });
  await account.post('/items', { name: 'Grey sweater' });
  await account.post('/items', {
    name: 'Pink sundress',
    clothing: { department: 'children' },
  });
  await page.reload();
  await phone.openTab('Wardrobe');
  await expect(page.getByText('You need a bottom')).toBeVisible();
  await shot('today-missing');
  await press(page, 'Check');
  await shot('today-childrens');
});
