import { drawnPhoto } from '../../imaging/test/drawnPhoto';
import { expect, test } from '../harness/fixtures';

import { centreOf, touch } from './outfitSteps';
import {
  addGarment,
  canvasOf,
  drag,
  openGarment,
  openTouchUp,
} from './touchUpSteps';

test('a cut-out is boxed, brushed, pinched, turned and swapped for the original', async ({
  page,
  phone,
  account,
}) => {
  const button = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const { photo } = await drawnPhoto({ type: 't-shirt', colour: 'navy' });
  const garment = await addGarment(account, photo);
  const stored = async () => (await account.list('/items'))[0]!;
  await openGarment(page, phone);
  await openTouchUp(page);

  await drag(page, [0.3, 0.5], [0.7, 0.5]);
  await drag(page, [0.1, 0.1], [0.9, 0.9]);
  await button('Undo last change').click();
  await button('Box').click();
  await drag(page, [0.95, 0.85], [0.05, 0.15]);
  await button('Keep').click();
  await button('Zoom in').click();
  await drag(page, [0.5, 0.1], [0.5, 0.5]);
  await button('Turn').click();
  await button('Turn right').click();

  await button('Cancel').click();
  await button('Keep editing').click();
  await phone.setOffline(true);
  await expect(page.getByText('Connect to cut out this photo.')).toBeVisible();
  await expect(button('Save')).toBeDisabled();
  await phone.setOffline(false);

  const saving = page.waitForRequest(
    request => !!request.postData()?.includes('strokes'),
  );
  await button('Save').click();
  const near = (value: number) => expect.closeTo(value, 1.5);
  const { box, strokes, turn } = (await saving).postDataJSON();
  expect(turn).toBe(90);
  expect(box).toEqual({
    x: near(0.05),
    y: near(0.15),
    width: near(0.9),
    height: near(0.7),
  });
  expect(
    strokes.map(({ brush, points }: any) => [brush, ...points[0]]),
  ).toEqual([
    ['erase', near(0.3), near(0.5)],
    ['keep', near(0.5), near(0.3)],
  ]);
  await expect(canvasOf(page)).toBeHidden();
  await expect
    .poll(async () => (await stored()).clothing?.cutoutKey)
    .not.toBe(garment.clothing?.cutoutKey);

  const mended = await stored();
  expect(mended.touchUps).toMatchObject([{ edits: { box, strokes, turn } }]);

  await test.step('a pinch, Move and a cancelled touch draw nothing, and the brush follows them', async () => {
    await openTouchUp(page);
    const { x, y } = await centreOf(canvasOf(page));
    const dab = (down: number) =>
      touch(page, t => [{ x: x + 4 * t, y: y + down }]);
    await dab(0);
    await dab(60);
    await touch(page, t => [{ x: x + 60 * t, y }], 'touchCancel');
    await touch(page, t =>
      [-1, 1].map(side => ({ x, y: y + side * (5 + 245 * t) })),
    );
    await expect(button('Zoom in')).toBeDisabled();
    await dab(0);
    await button('Move the photo').click();
    await touch(page, t => [{ x, y: y + 120 - 240 * t }]);
    await button('Move the photo').click();
    await dab(0);

    await button('Save').click();
    const added = async () =>
      (await stored()).touchUps[0].edits.strokes.slice(strokes.length);
    await expect.poll(added).toHaveLength(4);
    const [middle, below, pinched, moved] = await added();
    expect(pinched.radius).toBeCloseTo(middle.radius / 4, 4);
    const drop = (from, to) => to.points[0][1] - from.points[0][1];
    expect(drop(middle, pinched)).toBeCloseTo(0, 1);
    expect(drop(pinched, moved)).toBeCloseTo(drop(middle, below), 2);
    await button('Undo').click();
    await expect.poll(added).toEqual([]);
  });

  await openTouchUp(page);
  await button('Back to automatic').click();
  await button('Save').click();
  await expect.poll(async () => (await stored()).touchUps[0].edits).toEqual({});
  await button('Undo').click();
  await expect
    .poll(stored)
    .toMatchObject({ touchUps: mended.touchUps, clothing: mended.clothing });

  await openTouchUp(page);
  await button('Turn').click();
  await expect(page.getByText('90°')).toBeVisible();
  await button('Use the original').click();
  await button('Edit').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('12');
  await button('Save').click();
  await expect.poll(stored).toMatchObject({
    purchasePriceMinor: 1200,
    photoKeys: garment.photoKeys,
    touchUps: [{ useOriginal: true }],
    clothing: { cutoutKey: null, type: 't-shirt' },
  });
});
