import sharp from 'sharp';

import { garmentPicture } from '../demo/pictures';
import { expect, test } from '../harness/fixtures';

test('a sticker is made, shared, saved, put on a listing and deleted', async ({
  page,
  phone,
  account,
}) => {
  const button = (name: string) =>
    page.getByRole('button', { name, exact: true });
  await account.post('/items', {
    name: 'Satchel',
    brand: 'Hartley',
    status: 'for_sale',
    story: 'A present from my aunt',
    insuranceNote: 'Policy 4411',
    photoKeys: [await account.upload(await garmentPicture({ type: 'bag' }))],
  });
  await phone.signIn();
  await phone.openTab('Items');
  await page.getByRole('button', { name: /^Satchel/ }).click();
  await button('Make sticker').click();

  const cartoon = await phone.shared(() => button('Share').click());
  expect(cartoon.name).toBe('sticker.png');
  expect((await sharp(cartoon.bytes).stats()).isOpaque).toBe(false);

  await page.getByRole('radio', { name: 'Outline' }).click();
  await button('Save to item').dblclick();
  await expect(button('Saved')).toBeDisabled();
  await expect
    .poll(() => account.list('/stickers'))
    .toMatchObject([{ style: 'outline' }]);

  await button('Touch up').click();
  await button('Cancel').click();
  await button('Close').click();

  await button('Share listing').click();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(
    /^Hartley satchel – \$\d+\n\nFor sale, in good condition\./,
  );
  await page.getByRole('radio', { name: 'Picture 2' }).click();
  const listing = await phone.shared(() => button('Share').click());
  await page.keyboard.press('Escape');

  await phone.setOffline(true);
  await expect(button('Make sticker')).toBeDisabled();
  await button('Outline sticker of Satchel').click();
  const outline = await phone.shared(() => button('Share sticker').click());
  expect(outline.bytes.equals(listing.bytes)).toBe(true);
  expect(outline.bytes.equals(cartoon.bytes)).toBe(false);

  await button('Delete sticker').click();
  await button('Delete').click();
  await expect(button('Outline sticker of Satchel')).toBeHidden();
  await phone.setOffline(false);
  await expect.poll(() => account.list('/stickers')).toEqual([]);
});
