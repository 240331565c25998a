import sharp from 'sharp';

import { stalls, status } from '../../server/test/ai/modelDouble';
import { garmentPicture } from '../demo/pictures';
import { expect, test } from '../harness/fixtures';

// Short enough that the studio scrolls.
test.use({ viewport: { width: 320, height: 600 } });

test('a sticker is made, shared, redrawn, saved, put on a listing and deleted', async ({
  page,
  phone,
  account,
  server,
  model,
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
  await server.setAi('model');
  await phone.startAt('Items');
  await page.getByRole('button', { name: /^Satchel/ }).click();
  await button('Make sticker').click();

  const cartoon = await phone.shared(() => button('Share').click());
  expect(cartoon.name).toBe('sticker.png');
  expect((await sharp(cartoon.bytes).stats()).isOpaque).toBe(false);

  await test.step('the model redraws it only when asked, and that can be cancelled or taken back', async () => {
    const shared = async () =>
      (await phone.shared(() => button('Share').click())).bytes;
    const redrawn = await garmentPicture({ type: 'bag', colour: 'green' });
    expect(model.requests).toEqual([]);
    model.reply(
      stalls,
      status(400, { error: 'No' }),
      status(200, { data: [{ b64_json: redrawn.toString('base64') }] }),
    );
    await button('Redraw with AI').click();
    await expect.poll(() => model.requests).toHaveLength(1);
    await button('Cancel the drawing').click();
    await model.requests[0].closed;

    await button('Redraw with AI').click();
    await expect(button('Try again')).toBeInViewport();
    await button('Try again').click();
    await expect(page.getByText('Made by AI')).toBeVisible();
    const [red, green] = (await sharp(await shared()).stats()).channels;
    expect(green.mean).toBeGreaterThan(red.mean);

    await button('Go back to your photo').click();
    expect((await shared()).equals(cartoon.bytes)).toBe(true);
    await button('Redraw with AI').click();
    await expect(page.getByText('Made by AI')).toBeVisible();
    expect(model.requests).toHaveLength(3);
  });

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
