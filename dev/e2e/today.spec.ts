import { localDay } from '@almirah/core/basics/dates';

import { says, status } from '../../server/test/ai/modelDouble';
import { expect, test } from '../harness/fixtures';

import { addCloset, centreOf, piecesIn, touch } from './outfitSteps';
import { button, field } from './steps';

const lookOn = page => page.getByRole('group', { name: 'Pieces' });

test('today’s outfit is logged in two taps, offline', async ({
  page,
  phone,
  account,
}) => {
  await addCloset(account);
  await phone.signIn();
  await expect(page.getByText('7 items').first()).toBeVisible();
  await phone.setOffline(true);

  await phone.openTab('Wardrobe');
  await button(page, 'Wear this').tap();

  await expect(button(page, 'Worn today')).toBeVisible();
  await expect(button(page, 'Suggest outfit')).toBeDisabled();
  await expect(page.getByText('Connect to use this')).toBeVisible();
  const worn = await piecesIn(lookOn(page));
  await button(page, 'Undo').tap();
  await button(page, 'Wear this').tap();
  await button(page, 'Shuffle').tap();
  await expect.poll(() => piecesIn(lookOn(page))).not.toEqual(worn);

  await phone.setOffline(false);
  const used = async () =>
    (await account.list('/items'))
      .filter(item => item.useCount === 1)
      .map(item => item.name)
      .sort();
  await expect.poll(used).toEqual(worn.sort());
  expect(await account.list('/calendar-entries')).toHaveLength(1);
});

test('a plan leads Today, where looks are swiped, locked, swapped and dismissed', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  await account.post('/calendar-entries', {
    date: localDay(),
    state: 'planned',
    itemIds: [ids['Grey sweater'], ids['Black skirt']],
  });
  await phone.startAt('Wardrobe');
  await expect(page.getByText('Planned for today')).toBeVisible();

  const look = lookOn(page);
  const { x, y } = await centreOf(look);
  await touch(page, t => [{ x: x + 130 - 260 * t, y }]);
  await expect(page.getByRole('img', { name: /^[23] of 6/ })).toBeVisible();
  await centreOf(look);
  const [shoes, top] = await piecesIn(look);
  await button(look, shoes).tap();
  await button(page, `Swap ${shoes}`).tap();
  await page
    .getByRole('button', { name: /^(White sneakers|Brown loafers), / })
    .tap();
  await expect(button(look, shoes)).toBeHidden();

  await button(look, top).tap();
  await button(page, `Lock ${top}`).tap();
  await button(page, 'Shuffle').tap();
  await button(page, 'Next look').tap();
  await expect(page.getByRole('img', { name: /^3 of/ })).toBeVisible();
  await expect(button(look, top)).toBeVisible();

  const unwanted = await piecesIn(look);
  await button(page, 'More for this look').tap();
  await page.getByRole('menuitem', { name: 'Not for me' }).tap();
  await button(page, 'No, just not together').tap();
  await expect.poll(() => piecesIn(look)).not.toEqual(unwanted);
  await button(page, 'Cold').tap();
  await expect(page.getByText('Missing: a warm coat').last()).toBeVisible();
});

test('the server suggests outfits, and a garment is styled without it', async ({
  page,
  phone,
  account,
  server,
  model,
}) => {
  await addCloset(account);
  await server.setAi('model');
  await phone.startAt('Wardrobe');
  await button(page, 'Suggest outfit').tap();
  await expect(page.getByText(/by Almirah’s built-in AI/)).toBeVisible();
  expect(model.requests).toEqual([]);

  const brief = field(page, 'What are you dressing for?');
  const looks = page.getByRole('button', { name: /Open in builder$/ });
  const reason = 'Quiet enough to let the art speak.';
  model.reply(
    status(400, { error: 'No' }),
    says({ picks: [{ look: 3, reason }] }),
  );
  await brief.fill('Gallery opening');
  await button(page, 'Ask').tap();
  await button(page, 'Try again').tap();
  await expect(page.getByText(/by your server’s AI model/)).toBeVisible();
  await expect(page.getByText(reason)).toBeVisible();
  const { data } = model.requests[1];
  expect(data.brief).toBe('Gallery opening');
  for (const piece of data.looks[2].pieces)
    await expect(looks).toHaveAccessibleName(new RegExp(piece.split(',')[0]));
  await button(page, 'More for this look').first().tap();
  await page.getByRole('menuitem', { name: 'Save outfit' }).tap();
  await expect.poll(() => account.list('/outfits')).toHaveLength(1);
  await brief.clear();
  await expect(page.getByText(/by Almirah’s built-in AI/)).toBeVisible();

  await phone.setOffline(true);
  await button(page, 'Back').tap();
  await phone.openTab('Closet');
  await button(page, 'Black skirt').tap();
  await button(page, 'Style this').tap();
  await expect(looks.nth(2)).toBeVisible();
  for (const look of await looks.all())
    await expect(look).toHaveAccessibleName(/Black skirt/);
});

test('Today keeps swaps and locks, and Style this drops what goes to the laundry', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  await phone.startAt('Wardrobe');
  await button(page, 'Next look').tap();
  await expect(page.getByRole('img', { name: /^2 of/ })).toBeVisible();
  const look = lookOn(page);
  await centreOf(look);
  const [shoes, piece] = await piecesIn(look);
  await button(look, shoes).tap();
  await button(page, `Swap ${shoes}`).tap();
  await button(page, /^(White sneakers|Brown loafers), /).tap();
  await expect(button(look, shoes)).toBeHidden();
  await button(look, piece).tap();
  await button(page, `Lock ${piece}`).tap();
  const styled = await piecesIn(look);

  await phone.openTab('Closet');
  await phone.openTab('Today');
  await expect.poll(() => piecesIn(look)).toEqual(styled);
  await expect(button(page, `Lock ${piece}`)).toBeInViewport();

  await phone.openTab('Closet');
  await button(page, 'Blue jeans').tap();
  await button(page, 'Style this').tap();
  const withTee = button(page, /White tee.*Open in builder$/);
  await expect(withTee.first()).toBeVisible();
  await phone.setOffline(true);
  await account.patch(`/items/${ids['White tee']}`, {
    clothing: { inLaundry: true },
  });
  await phone.setOffline(false);
  await expect(withTee).toHaveCount(0);
  await expect(button(page, /Open in builder$/).first()).toBeVisible();
});

test('the owner’s word on a piece is kept, and Suggest outfit repeats no look', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  for (const name of [
    'Black tee',
    'Blue shirt',
    'Beige chinos',
    'Black jeans',
  ]) {
    await account.post('/items', { name });
  }
  const saidOf = name => async () =>
    (await account.get(`/items/${ids[name]}`)).clothing.occasions;
  await phone.signIn();
  await expect(page.getByText('Mild · Casual')).toBeVisible();
  await button(page, /^More looks/).tap();

  const shown = new Set();
  for (let visit = 0; visit < 2; visit++) {
    const answered = page.waitForResponse('**/ai/outfits');
    await button(page, 'Suggest outfit').tap();
    const response = await answered;
    const { seen } = response.request().postDataJSON();
    expect(seen.length).toBeGreaterThanOrEqual(5);
    for (const itemIds of seen) shown.add(itemIds.join());
    for (const { itemIds } of (await response.json()).outfits) {
      expect(shown).not.toContain(itemIds.join());
      shown.add(itemIds.join());
    }
    await expect(page.getByText('Chosen from your closet')).toBeVisible();
    await button(page, 'Back').tap();
  }

  await button(page, 'Casual').tap();
  await page.getByRole('menuitem', { name: 'Work' }).tap();
  await expect(button(page, 'Work')).toBeVisible();
  const [shoes] = await piecesIn(lookOn(page));
  await button(page, 'More for this look').tap();
  await page.getByRole('menuitem', { name: 'Not for me' }).tap();
  await button(page.getByRole('dialog'), shoes).tap();
  await expect(button(lookOn(page), shoes)).toBeHidden();
  await expect.poll(saidOf(shoes)).toEqual({ work: false });

  await button(page, 'What you wear where').tap();
  const tile = page.getByRole('checkbox', { name: shoes });
  await expect(tile).not.toBeChecked();
  await tile.tap();
  await expect.poll(saidOf(shoes)).toEqual({ work: true });
});

test('a piece taken for a child’s is pointed out once, and claimed with a tick', async ({
  page,
  phone,
  account,
}) => {
  const childs = { department: 'children' };
  await account.post('/items', { name: 'Blue jeans' });
  await account.post('/items', { name: 'Brown brogues' });
  await account.post('/items', { name: 'Red turtleneck', clothing: childs });
  await account.post('/items', { name: 'Pink sundress', clothing: childs });
  await phone.startAt('Wardrobe');

  await expect(page.getByText('2 pieces left out as children’s')).toBeVisible();
  await button(page, 'Check').tap();
  await page.getByRole('checkbox', { name: 'Red turtleneck' }).tap();
  await button(page, 'Done').tap();

  await expect(button(lookOn(page), 'Red turtleneck')).toBeVisible();
  await expect(page.getByText('left out as children’s')).toBeHidden();
});

test('a dress with no shoes is still a look, which can be worn', async ({
  page,
  phone,
  account,
}) => {
  await account.post('/items', { name: 'Green wrap dress' });
  await phone.startAt('Wardrobe');

  await expect(button(lookOn(page), 'Green wrap dress')).toBeVisible();
  await button(page, 'More for this look').tap();
  await page.getByRole('menuitem', { name: 'Not for me' }).tap();
  await expect(button(page, 'Cancel')).toBeVisible();
  await expect(button(page, 'No, just not together')).toBeHidden();
  await button(page, 'Cancel').tap();
  await button(page, 'Wear this').tap();
  await expect.poll(() => account.list('/calendar-entries')).toHaveLength(1);
});
