import { garmentPhotos } from '../../demo/garmentPhotos';
import { kettlePicture } from '../../demo/kettle';
import { button, press } from '../../e2e/steps';
import { expect, scene } from '../scene';

scene('closet', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Wardrobe', 'Closet');
  await shot('closet');

  await page
    .getByRole('button', { name: 'Burgundy skirt' })
    .click({ delay: 700 });
  await page.getByRole('checkbox', { name: 'Pink silk blouse' }).click();
  await page.getByRole('button', { name: 'Sort and select' }).click();
  await shot('closet-selecting');
  await page.getByRole('menuitem', { name: 'Newest' }).click();
  await press(page, 'Edit');
  await shot('closet-labels');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Straight jeans' }).click();
  await page.getByRole('heading', { name: 'Outfits' }).scrollIntoViewIfNeeded();
  await shot('garment');
});

scene('calendar and insights', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Wardrobe', 'Calendar');
  await shot('calendar');
  await press(page, 'Log a saved outfit');
  await shot('outfit-chooser');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page
    .getByRole('button', { name: /, worn$/ })
    .last()
    .click();
  await shot('calendar-past');

  await page.getByRole('button', { name: 'Insights' }).click();
  await shot('insights');
  await page.getByText(/^Would make/).scrollIntoViewIfNeeded();
  await shot('insights-advice');
});

scene('adding many', async ({ page, phone, shot }) => {
  const photos = await garmentPhotos(6);
  await phone.startAt('Wardrobe', 'Closet');
  await shot('closet-empty');
  await page.getByRole('button', { name: 'Add clothes' }).click();
  await shot('add-many');

  await phone.chooseFiles(
    () => page.getByRole('button', { name: 'Choose photos' }).click(),
    photos,
  );
  await expect(
    page.getByRole('status').filter({ hasText: '6 photos added' }),
  ).toBeVisible({ timeout: 60_000 });
  await shot('add-many-review');
  await page
    .getByRole('button', { name: /^Kind,/ })
    .first()
    .click();
  await shot('add-many-fix');
  await page.keyboard.press('Escape');
  await button(page, /^Colour,/)
    .first()
    .click();
  await shot('add-many-colour');
});

scene('photographing a room', async ({ page, phone, shot }) => {
  const kinds = ['electric-kettle', 'teapot', 'coffee-maker', 'vase', 'mug'];
  const choices = { kinds, types: [], colours: [] };
  await page.route('**/ai/identify', route =>
    route.fulfill({ json: { draft: {}, choices, source: 'built-in' } }),
  );
  await phone.signIn();
  await page.getByRole('button', { name: 'Add your first item' }).click();
  await page.getByRole('button', { name: /^Photograph a room/ }).click();
  await phone.chooseFiles(
    () => page.getByRole('button', { name: 'Choose photos' }).click(),
    Array(2).fill(await kettlePicture()),
  );
  await expect(page.getByText('2 still to name')).toBeVisible();
  await page.getByRole('button', { name: 'Kettle' }).first().click();
  await shot('add-many-unsure');
});
