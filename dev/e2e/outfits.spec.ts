import { expect, test } from '../harness/fixtures';

import { addCloset, centreOf, piecesIn, touch } from './outfitSteps';
import { button } from './steps';

const canvasOf = page => page.getByRole('group', { name: 'Canvas' });

async function openBuilder(phone) {
  await phone.startAt('Wardrobe', 'Outfits');
  await button(phone.page, 'Build an outfit').tap();
}

async function pick(page, slot, name) {
  await page.getByRole('tab', { name: slot }).tap();
  await page.getByRole('checkbox', { name }).tap();
}

async function savedOutfits(account, count) {
  await expect.poll(() => account.list('/outfits')).toHaveLength(count);
  return account.list('/outfits');
}

test('check 8: one piece cannot be saved, and an outfit goes with its second piece', async ({
  page,
  phone,
  account,
}) => {
  await addCloset(account);
  await openBuilder(phone);
  await pick(page, 'Tops', 'White tee');
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(page.getByText('Choose 2 to 6 pieces')).toBeVisible();

  await pick(page, 'Bottoms', 'Blue jeans');
  await page.getByRole('textbox', { name: 'Name' }).fill('Saturday');
  await page.getByRole('button', { name: /^Occasion/ }).tap();
  await page.getByRole('menuitem', { name: 'Casual' }).tap();
  await button(page, 'Save').tap();
  expect(await savedOutfits(account, 1)).toMatchObject([
    { name: 'Saturday', occasion: 'casual', layout: null },
  ]);

  // The same pieces again, unnamed, make no twin.
  await button(page, 'Add to wardrobe').tap();
  await page.getByRole('menuitem', { name: 'New outfit' }).tap();
  await pick(page, 'Tops', 'White tee');
  await pick(page, 'Bottoms', 'Blue jeans');
  await button(page, 'Save').tap();
  await expect(button(page, /^(Saturday|White and denim)$/)).toHaveCount(1);

  await button(page, 'Saturday').tap();
  await page.getByRole('button', { name: /^Blue jeans/ }).tap();
  await page.getByRole('button', { name: /^Delete/ }).tap();
  await expect(page.getByRole('alertdialog')).toContainText('Saturday');
  await button(page.getByRole('alertdialog'), 'Delete').tap();
  await button(page, 'Go back').tap();
  await expect(page.getByText('No outfits yet')).toBeVisible();
  await savedOutfits(account, 0);
});

test('the builder follows fingers and buttons alike, and keeps the layout', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  await openBuilder(phone);
  const canvas = canvasOf(page);
  await pick(page, 'Tops', 'White tee');
  await button(canvas, 'White tee').tap();
  await button(page, 'Lock White tee').tap();
  await button(page, 'Done').tap();
  await button(page, 'Mild').tap();
  await page.getByRole('menuitem', { name: 'Hot' }).tap();
  await button(page, 'Complete the look').tap();
  await expect(page.getByText('3 of 6')).toBeVisible();
  const completed = await piecesIn(canvas);
  await button(page, 'Shuffle').tap();
  await expect.poll(() => piecesIn(canvas)).not.toEqual(completed);
  expect(await piecesIn(canvas)).toContain('White tee');
  await button(page, 'Undo').tap();
  await expect.poll(() => piecesIn(canvas)).toEqual(completed);

  const [shoesName] = completed;
  const shoes = button(canvas, shoesName);
  const { width } = await shoes.boundingBox();
  const from = await centreOf(shoes);
  await touch(page, t => [{ x: from.x, y: from.y - 160 * t }]);
  await expect(button(page, `Remove ${shoesName}`)).toBeVisible();
  const to = await centreOf(shoes);
  expect(from.y - to.y).toBeGreaterThan(120);
  // One finger holds the piece. The other moves away from it and round it.
  await touch(page, t => [
    to,
    {
      x: to.x - (60 + 160 * t) * Math.sin(t * 0.8),
      y: to.y + (60 + 160 * t) * Math.cos(t * 0.8),
    },
  ]);

  const tee = button(canvas, 'White tee');
  const before = await tee.boundingBox();
  await tee.tap();
  await expect(button(page, 'Remove White tee')).toBeVisible();
  for (const tool of [
    'Smaller',
    'Smaller',
    'Turn left',
    'Move and reorder',
    'Move left',
    'Bring to front',
  ]) {
    await button(page, tool).tap();
  }
  const board = await canvas.boundingBox();
  await button(page, 'Save').tap();

  const [{ layout }] = await savedOutfits(account, 1);
  expect(layout[0].itemId).toBe(ids[shoesName]);
  expect(layout[0].turn).toBeGreaterThan(25);
  expect(layout[0].size * board.width).toBeGreaterThan(width * 1.3);
  expect(layout[2]).toMatchObject({ itemId: ids['White tee'], turn: -10 });
  expect(layout[2].size * board.width).toBeLessThan(before.width * 0.85);
  expect(board.x + layout[2].x * board.width).toBeLessThan(
    before.x + before.width / 2 - 5,
  );
});

test('an outfit is mended, planned, duplicated, tried on and deleted', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  const outfit = await account.post('/outfits', {
    name: 'Office',
    itemIds: [ids['Grey sweater'], ids['Black skirt']],
  });
  await account.patch(`/items/${ids['Black skirt']}`, { status: 'lent' });
  await phone.startAt('Wardrobe', 'Outfits');
  await button(page, 'Office, a piece is unavailable').tap();
  await button(page, 'Swap Black skirt').tap();
  await button(page, 'Blue jeans, Best match').tap();
  await expect
    .poll(async () => (await account.get(`/outfits/${outfit.id}`)).itemIds)
    .toContain(ids['Blue jeans']);

  await button(page, 'Plan').tap();
  await button(page, 'Done').tap();
  await expect(page.getByText(/2 pieces · Planned for/)).toBeVisible();

  await button(page, 'Duplicate').tap();
  await button(page, 'Find a piece').tap();
  await page.getByRole('searchbox').fill('tee');
  await button(page, /^White tee/).tap();
  await pick(page, 'Layers', 'Grey sweater');
  await button(page, 'Try on').tap();
  await button(page, /^Save (to|as) outfit/).tap();
  await savedOutfits(account, 2);
  await button(page, 'Close').tap();
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').tap();
  await button(page, 'Save').tap();
  await button(page, 'Delete outfit').click();
  await button(page.getByRole('alertdialog'), 'Delete').tap();
  await expect(button(page, 'White and denim')).toBeVisible();
  await expect
    .poll(() => account.list('/outfits'))
    .toMatchObject([{ name: 'White and denim', tryOnKey: expect.any(String) }]);
});

test('the builder keeps what its try-on saved, and changes no other outfit unasked', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  const swapInTryOn = async (from, to) => {
    await button(page, 'Try on').last().tap();
    await button(
      page.getByRole('group', { name: 'Pieces tried on' }),
      from,
    ).tap();
    await page.getByRole('radio', { name: to }).tap();
    await button(page, 'Save to outfit').tap();
  };
  const closeAndSave = async (name, top) => {
    await expect(button(page, 'Saved')).toBeVisible();
    await button(page, 'Close').tap();
    await expect(button(canvasOf(page), top)).toBeVisible();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await button(page, 'Save').tap();
    await expect
      .poll(() => account.list('/outfits'))
      .toMatchObject([
        {
          name,
          itemIds: [ids[top], ids['Blue jeans']],
          tryOnKey: expect.any(String),
        },
      ]);
  };
  await openBuilder(phone);
  await pick(page, 'Tops', 'White tee');
  await pick(page, 'Bottoms', 'Blue jeans');
  await swapInTryOn('White tee', 'Grey sweater');
  await closeAndSave('Saturday', 'Grey sweater');

  await button(page, 'Saturday').tap();
  await button(page, 'Edit').tap();
  await swapInTryOn('Grey sweater', 'White tee');
  await button(page, 'Replace').tap();
  await closeAndSave('Sunday', 'White tee');

  await button(page, 'Back').tap();
  await button(page, 'Add to wardrobe').tap();
  await page.getByRole('menuitem', { name: 'New outfit' }).tap();
  await pick(page, 'Tops', 'White tee');
  await pick(page, 'Bottoms', 'Blue jeans');
  await page.getByRole('button', { name: /^Occasion/ }).tap();
  await page.getByRole('menuitem', { name: 'Party' }).tap();
  await button(page, 'Save').tap();
  await button(page, 'Keep both').tap();
  const both = await savedOutfits(account, 2);
  expect(both.map(({ name, occasion }) => [name, occasion]).sort()).toEqual([
    ['Sunday', null],
    ['White and denim', 'party'],
  ]);
});

test('an outfit that was deleted elsewhere is kept when it is saved', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  const itemIds = [ids['Grey sweater'], ids['Black skirt']];
  const { id } = await account.post('/outfits', { name: 'Office', itemIds });
  await phone.startAt('Wardrobe', 'Outfits');
  await button(page, 'Office').tap();

  for (const name of ['Unaware', 'Aware']) {
    await button(page, 'Edit').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await phone.setOffline(true);
    await account.apply([{ op: 'delete', entity: 'outfits', id }]);
    if (name === 'Aware') {
      await phone.setOffline(false);
      await expect(page.getByText('This outfit is gone')).toBeAttached();
    }
    await button(page, 'Save').tap();
    await phone.setOffline(false);
    expect(await savedOutfits(account, 1)).toMatchObject([{ name, itemIds }]);
    await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  }
});

test('a jumper goes over a shirt, and by hand so does another top', async ({
  page,
  phone,
  account,
}) => {
  await addCloset(account);
  await openBuilder(phone);
  await pick(page, 'Tops', 'White tee');
  await pick(page, 'Layers', 'Grey sweater');
  await pick(page, 'Tops', 'Navy striped shirt');
  await expect(page.getByText('2 of 6')).toBeVisible();
  await expect(button(canvasOf(page), 'White tee')).toBeHidden();
  await button(page, 'Wear both').tap();
  await expect(page.getByText('3 of 6')).toBeVisible();
});
