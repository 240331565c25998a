import type { ItemList, Room } from '@almirah/core/schemas';

import { kettlePicture } from '../demo/kettle';
import { expect, test } from '../harness/fixtures';

import { addItems, openLists } from './listSteps';
import { choose, field, press, shown, tick } from './steps';

const MARKUP = '<img src=x onerror=alert(1)>';

test('check 9: a completed donation leaves the total', async ({
  page,
  phone,
  account,
}) => {
  const given = ['Chair', 'Radio', 'Tent'];
  for (const name of given)
    await account.post('/items', { name, purchasePriceMinor: 2500 });
  await account.post('/items', { name: 'Lamp', purchasePriceMinor: 4000 });
  await phone.signIn();
  await expect(shown(page, '$115.00')).toBeVisible();

  await openLists(phone);
  await press(page, 'New donation list');
  await field(page, 'Recipient').fill('Community shop');
  await press(page, 'Save');
  await addItems(page, given);
  await press(page, 'Complete');
  await press(page, 'Complete donation');
  await expect(shown(page, '3 items donated')).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, 'Good condition')).toBeVisible();
  await press(page, 'Complete');
  await press(page, 'Complete donation');
  for (const name of given) {
    await expect(
      page.getByRole('button', { name: `${name} Donated` }),
    ).toBeVisible();
  }
  await phone.openTab('Dashboard');
  await expect(shown(page, '$40.00')).toBeVisible();

  const donated = async () =>
    (await account.list('/items'))
      .filter(item => item.status === 'donated')
      .map(item => item.name)
      .sort();
  await expect.poll(donated).toEqual(given);
  expect(await account.list<ItemList>('/lists')).toMatchObject([
    {
      recipient: 'Community shop',
      date: expect.any(String),
      entries: given.map(() => ({ frozen: { valueMinor: 2500 } })),
    },
  ]);

  await phone.openTab('More');
  await choose(page, 'List options', 'Reopen');
  await press(page, 'Reopen');
  await expect.poll(donated).toEqual([]);
});

test('check 12: a moving list exports name, room, box label and value', async ({
  page,
  phone,
  account,
}) => {
  const { id: roomId } = await account.post<Room>('/rooms', { name: 'Study' });
  for (const name of ['Desk lamp', 'Żółty fotel', '=1+1', MARKUP]) {
    await account.post('/items', { name, roomId, purchasePriceMinor: 4050 });
  }
  await phone.signIn();
  await phone.setOffline(true);
  await openLists(phone);
  await press(page, 'New moving list');
  await field(page, 'Title').fill('Flat 2/3');
  await press(page, 'Save');

  await addItems(page, ['Desk lamp', 'Żółty fotel']);
  await press(page, 'Into Box 1');
  await press(page, 'Start');
  await addItems(page, ['=1+1']);
  await addItems(page, [MARKUP]);
  await tick(page, 'Desk lamp').click();
  await expect(shown(page, '1 of 4 packed')).toBeVisible();

  const csv = await phone.shared(() => choose(page, 'Share', 'Export CSV'));
  expect(csv.name).toBe('Flat 2 3.csv');
  expect(csv.bytes.toString().split('\r\n')).toEqual([
    '\uFEFFName,Room,Box label,Value,Currency,Packed,Quantity',
    'Desk lamp,Study,Box 1,40.50,USD,Yes,1',
    'Żółty fotel,Study,Box 1,40.50,USD,No,1',
    `${MARKUP},Study,Box 2,40.50,USD,No,1`,
    `"'=1+1",Study,Box 2,40.50,USD,No,1`,
    '',
  ]);
  const text = await phone.shared(() => choose(page, 'Share', 'Share summary'));
  expect(text.bytes.toString()).toContain('4 items, worth $162.00');
});

test('an insurance report points out missing proof and prints names as text', async ({
  page,
  phone,
  account,
}) => {
  const bought = { purchasePriceMinor: 6000, purchaseDate: '2020-03-10' };
  const photoKeys = [await account.upload(await kettlePicture())];
  await account.post('/items', { name: '電気ケトル', photoKeys, ...bought });
  await account.post('/items', { name: MARKUP, ...bought });
  await phone.signIn();
  await openLists(phone);
  await press(page, 'New insurance report');
  await field(page, 'Policy number').fill('HC-42');
  await press(page, 'Save');
  await press(page, 'Review');
  await expect(shown(page, 'No photo')).toBeVisible();
  await expect(shown(page, '電気ケトル')).toBeHidden();

  const printing = page.waitForRequest('**/dev/pdf');
  const pdf = await phone.shared(() => press(page, 'Export PDF'));
  expect(pdf.bytes.subarray(0, 5).toString()).toBe('%PDF-');

  const report = await page.context().newPage();
  await report.setContent((await printing).postData()!);
  await expect(report.getByText(MARKUP)).toBeVisible();
  await expect(report.getByText('HC-42')).toBeVisible();
  await expect(report.getByRole('row', { name: '電気ケトル' })).toContainText(
    '10 Mar 2020$60.00',
  );
  await expect(report.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await press(page, 'Back');
  await choose(page, 'New list', 'Insurance report');
  await expect(field(page, 'Policy number')).toHaveValue('HC-42');
});
