import type { Phone } from '../../harness/phone';
import { expect, scene } from '../scene';

async function openCollection(phone: Phone): Promise<void> {
  await phone.startAt('More');
  await phone.page.getByRole('button', { name: /^Sticker/ }).click();
}

scene('stickers', async ({ page, phone, account, server, fillDemo, shot }) => {
  await server.setAi('model');
  await fillDemo();
  const jacket = (await account.list('/items')).find(
    ({ name }) => name === 'Mustard jacket',
  );
  await account.patch(`/items/${jacket?.id}`, {
    status: 'for_sale',
    resaleValueMinor: 4500,
  });
  await openCollection(phone);
  await page.getByRole('button', { name: 'Make a sticker' }).click();
  await page.getByRole('button', { name: 'Choose an item' }).click();
  await page.getByRole('searchbox').fill('mustard');
  await page.getByRole('button', { name: /^Mustard jacket/ }).click();
  const save = page.getByRole('button', { name: 'Save to item' });
  for (const name of ['Watercolour', 'Outline']) {
    await page.getByRole('radio', { name }).click();
    await save.click({ timeout: 60_000 });
  }
  await page.getByRole('radio', { name: 'Cartoon' }).click();
  await expect(page.getByText('Sticker saved')).toBeHidden({ timeout: 15_000 });
  await shot('sticker-studio');

  await page
    .getByRole('button', { name: 'All stickers' })
    .scrollIntoViewIfNeeded();
  await shot('sticker-studio-more');
  await page.getByRole('button', { name: 'Share listing' }).click();
  await shot('listing');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'All stickers' }).click();
  await shot('stickers');
  await page
    .getByRole('button', { name: 'Watercolour sticker of Mustard jacket' })
    .first()
    .click();
  await shot('sticker');
});

scene('no stickers', async ({ page, phone, shot }) => {
  await openCollection(phone);
  await shot('stickers-empty');
  await page.getByRole('button', { name: 'Make a sticker' }).click();
  await shot('sticker-studio-empty');
});
