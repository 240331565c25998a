import { openLists } from '../../e2e/listSteps';
import { choose, field, press, tick } from '../../e2e/steps';
import { scene } from '../scene';

scene('lists, empty', async ({ page, phone, shot }) => {
  await phone.signIn();
  await openLists(phone);
  await shot('lists-empty');
  await press(page, 'New donation list');
  await field(page, 'Recipient').fill('Community shop');
  await shot('list-form');
  await press(page, 'Save');
  await shot('list-empty');
});

scene('lists, full', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.signIn();
  await openLists(phone);

  await press(page, /^Move to the new flat/);
  await shot('list-moving');
  await choose(page, 'List options', 'Select items');
  await tick(page, 'Cookbooks').click();
  await press(page, 'Move to box');
  await shot('list-boxes');
  await press(page, 'Start');
  await press(page, 'Back');

  await press(page, /^Contents insurance/);
  await shot('list-insurance');
  await press(page, 'Back');

  await press(page, /^Garage clear-out/);
  await shot('list-donation');
  await press(page, 'Complete');
  await press(page, 'Complete donation');
  await shot('list-donated');
  await press(page, 'Back');
  await shot('lists');
});
