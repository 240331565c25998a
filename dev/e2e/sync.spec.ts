import { request } from '../../server/test/support/client';
import { query } from '../../server/test/support/database';
import { expect, test } from '../harness/fixtures';

import { openItem } from './itemSteps';
import { button, field, openFromMore, press, shown } from './steps';
import { queueOnePhotoTooMany } from './syncSteps';

async function renameLamp(phone) {
  const { page } = phone;
  await phone.openTab('Items');
  await openItem(page, 'Lamp');
  await press(page, 'Edit');
  await field(page, 'Name').fill('Desk lamp');
  await press(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
}

/** The names of all the values and files that the preview has stored. */
const storedKeys = page =>
  page.evaluate(async () => {
    const result = asked =>
      new Promise<any>(
        resolve => (asked.onsuccess = () => resolve(asked.result)),
      );
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        keys.push(
          await result(
            database.transaction(store).objectStore(store).getAllKeys(),
          ),
        );
    }
    return keys.join();
  });

test('check 10: a rename made offline syncs on reconnecting, and the AI buttons come back', async ({
  page,
  phone,
  account,
  newPhone,
}) => {
  await account.post('/items', {
    name: 'Lamp',
    purchasePriceMinor: 4000,
    purchaseDate: '2001-01-01',
  });
  await phone.signIn();
  await phone.setOffline(true);
  await expect(button(page, 'Sync: Offline')).toBeVisible();

  await renameLamp(phone);

  await page.reload();
  await press(page, 'Sync: Offline');
  await expect(shown(page, 'Edit item “Desk lamp”')).toBeVisible();
  await phone.openTab('Items');
  await openItem(page, 'Desk lamp');
  await press(page, 'Edit');
  await expect(button(page, 'Estimate value')).toBeDisabled();
  expect(await account.list('/items')).toMatchObject([{ name: 'Lamp' }]);

  await phone.setOffline(false);
  await expect(button(page, 'Estimate value')).toBeEnabled();
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([{ name: 'Desk lamp' }]);

  const other = await newPhone();
  await other.startAt('Items');
  await expect(shown(other.page, 'Desk lamp')).toBeVisible();

  await test.step('the first open of the month wrote one value point', () =>
    expect
      .poll(() => account.list('/value-points'))
      .toMatchObject([{ source: 'depreciation', valueMinor: 400 }]));
});

test('a queue outlives its session, and a refused edit shows why and can be fixed', async ({
  page,
  phone,
  account,
  site,
}) => {
  await queueOnePhotoTooMany(phone, account);
  await phone.expireSession();

  await openFromMore(phone, 'Sync');
  await expect(shown(page, /keeping 1 change and 1 photo/)).toBeVisible();
  await phone.setOffline(false);
  await phone.openTab('Assistant');
  await expect(shown(page, 'Sign in again to ask a question')).toBeVisible();
  await phone.openTab('More');
  await press(page, 'Sign in again');
  await press(page, 'Send code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(site.mailbox.codeFor(account.email));

  await expect(shown(page, 'An item holds up to 8 photos')).toBeVisible();
  await press(page, 'Fix');
  await expect(field(page, 'Name')).toHaveValue('Blue kettle');
  await page.getByRole('checkbox', { name: 'Photo' }).click();
  await press(page, 'Send');

  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  expect(await account.list('/items')).toMatchObject([{ name: 'Blue kettle' }]);
});

test('an edit made while the server is down arrives once it is back', async ({
  page,
  phone,
  account,
  server,
}) => {
  await account.post('/items', { name: 'Lamp' });
  await phone.signIn();
  await server.stop();

  await renameLamp(phone);
  await page.reload();
  await expect(button(page, 'Sync: Offline')).toBeVisible();

  await server.start();
  await expect
    .poll(() => account.list('/items'))
    .toMatchObject([{ name: 'Desk lamp' }]);
});

test('a phone whose account was deleted elsewhere says so, and erases its copy', async ({
  page,
  phone,
  account,
  site,
}) => {
  const { ownerId } = await account.post('/items', { name: 'Lamp' });
  await phone.signIn();
  await expect.poll(() => storedKeys(page)).toContain(ownerId);

  await request(`${site.api.url}/me`, 'DELETE', account);
  await page.reload();
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await storedKeys(page)).not.toContain(ownerId);
});

test('signing in again to an account that is gone makes no new one, and erases nothing unasked', async ({
  page,
  phone,
  account,
  site,
}) => {
  const { ownerId } = await account.post('/items', { name: 'Lamp' });
  await phone.signIn();
  await expect.poll(() => storedKeys(page)).toContain('cache/head');
  const sql = text => query(site.databaseUrl, text, [account.email]);
  await sql('delete from users where email = $1');

  await page.reload();
  await openFromMore(phone, 'Sync');
  await press(page, 'Sign in again');
  await press(page, 'Send code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(site.mailbox.codeFor(account.email));

  await expect(shown(page, 'Account not found')).toBeVisible();
  expect(await sql('select from users where email = $1')).toEqual([]);
  expect(await storedKeys(page)).toContain(ownerId);
});
