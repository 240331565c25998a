import { expect, test } from '../harness/fixtures';

import {
  answer,
  button,
  dialog,
  field,
  openFromMore,
  press,
  shown,
} from './steps';

test.use({ locale: 'en-GB' });

test('a new owner is told what is wrong at each step, and starts in their own currency', async ({
  page,
  phone,
  account,
  site,
}) => {
  const email = `new-${account.email}`;
  await phone.open();
  await phone.setOffline(true);
  await expect(shown(page, 'Connect to sign in')).toBeVisible();
  await phone.setOffline(false);
  await expect(shown(page, 'Connect to sign in')).toBeHidden();

  await press(page, /^Server/);
  await field(page, 'Server address').fill('my server');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter an address');
  await press(page, 'Cancel');

  await field(page, 'E-mail').fill('maya@');
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a valid e-mail address',
  );
  await field(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await press(page, 'Send code');

  await field(page, 'Six-digit code').waitFor();
  const code = site.mailbox.codeFor(email);
  await field(page, 'Six-digit code').fill(
    code === '000000' ? '111111' : '000000',
  );
  await expect(page.getByRole('alert')).toContainText('code');
  await field(page, 'Six-digit code').fill(code);
  await expect(shown(page, /^£0/)).toBeVisible();

  await page.reload();
  await expect(button(page, 'Add your first item')).toBeVisible();
});

test('signing out asks about unsynced work, wipes the phone and revokes the token', async ({
  page,
  phone,
  account,
  site,
}) => {
  await account.post('/reminders', { note: 'Renew', dueDate: '2999-01-01' });
  await phone.signIn();
  await expect.poll(() => phone.notifications()).toHaveLength(1);

  await page.route('**/sync?*', route => route.fulfill({ status: 503 }));
  await openFromMore(phone, 'Settings');
  await press(page, /^Idle after/);
  await press(page, '30 days');
  await press(page, 'Save');
  await press(page, 'Sign out');
  await expect(dialog(page)).toContainText('holds 1 change');
  await answer(page, 'Sign out anyway');

  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await phone.notifications()).toEqual([]);
  const headers = { authorization: `Bearer ${phone.token}` };
  await expect
    .poll(async () => (await fetch(`${site.api.url}/me`, { headers })).status)
    .toBe(401);

  await page.unrouteAll();
  await phone.signIn();
  await openFromMore(phone, 'Settings');
  await expect(button(page, 'Idle after, 90 days')).toBeVisible();
});
