import { button, choose, field, press, tick } from '../../e2e/steps';
import { scene } from '../scene';

scene('trips and shopping', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('Wardrobe');
  await choose(page, 'Your trips', 'Pack for a trip');
  await field(page, 'Where to').fill('Edinburgh');
  await press(page, 'Work trip');
  await shot('trip-form');
  await press(page, 'Pack');
  await shot('trip-looks');
  await button(page, /, Work, /)
    .first()
    .click();
  await shot('trip-look');
  await button(page, /^Swap/).first().click();
  await shot('trip-swap');
  await page.keyboard.press('Escape');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Packing list' }).click();
  await tick(page, 'look').first().click();
  await shot('trip-list');
  await press(page, 'Back');

  await press(page, 'Worth buying?');
  await shot('worth-buying-start');
  await field(page, 'Name').fill('Olive chinos');
  await press(page, 'Check it');
  await page.getByRole('img', { name: /^Try-on with/ }).waitFor();
  await shot('worth-buying');
});
