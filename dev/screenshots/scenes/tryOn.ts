import type { Page } from '@playwright/test';

import type { Phone } from '../../harness/phone';
import { expect, scene } from '../scene';

async function dressed(page: Page): Promise<void> {
  await expect(page.getByText('Styling preview')).toBeVisible({
    timeout: 60_000,
  });
}

async function tryOn(phone: Phone, outfit: string): Promise<void> {
  await phone.startAt('Wardrobe', 'Outfits');
  await phone.page.getByRole('button', { name: 'Casual', exact: true }).click();
  await phone.page.getByRole('button', { name: outfit }).click();
  await phone.page.getByRole('button', { name: 'Try on' }).click();
  await dressed(phone.page);
}

scene('try-on', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await tryOn(phone, 'Weekend stripes');
  await page.getByRole('switch', { name: 'Tuck in' }).click();
  await dressed(page);
  await shot('try-on');

  const rail = page.getByRole('group', { name: 'Pieces tried on' });
  await rail.getByRole('button', { name: 'Biker jacket' }).click();
  await page.getByRole('radio', { name: 'Camel coat' }).click();
  await dressed(page);
  await shot('try-on-swap');

  await phone.openTab('Length');
  await page.getByRole('button', { name: 'Thigh' }).click();
  await dressed(page);
  await shot('try-on-length');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Your figure/ }).click();
  await page.getByRole('tab', { name: 'XL', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Your figure' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await shot('try-on-figure');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.openTab('Flat lay');
  await shot('try-on-flat-lay');

  await rail.getByRole('button', { name: 'Add a piece' }).click();
  await shot('try-on-add');
});

scene(
  'try-on with an image model',
  async ({ page, phone, server, fillDemo, shot }) => {
    await server.setAi('model');
    await fillDemo();
    await tryOn(phone, 'Weekend stripes');
    await phone.openTab('Photo');
    await shot('try-on-photo');

    await phone.openTab('Figure');
    await page.getByRole('button', { name: 'Save to outfit' }).click();
    await phone.setOffline(true);
    await shot('try-on-offline');
  },
);
