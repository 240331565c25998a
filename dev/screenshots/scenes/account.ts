import { request } from '../../../server/test/support/client';
import {
  answer,
  button,
  field,
  openFromMore,
  press,
  shown,
} from '../../e2e/steps';
import { queueOnePhotoTooMany } from '../../e2e/syncSteps';
import { scene } from '../scene';

scene('signing in', async ({ page, phone, account, site, shot }) => {
  await phone.open();
  await field(page, 'E-mail').waitFor();
  await shot('sign-in');
  await press(page, /^Server,/);
  await shot('server');
  await press(page, 'Cancel');

  await field(page, 'E-mail').fill(account.email);
  await press(page, 'Send code');
  await field(page, 'Six-digit code').fill('12345');
  await press(page, 'Sign in');
  await phone.setOffline(true);
  await shot('sign-in-code');

  await phone.setOffline(false);
  await page.route('**/sync?*', () => undefined);
  await field(page, 'Six-digit code').fill(site.mailbox.codeFor(account.email));
  await page
    .getByRole('progressbar', { name: 'Fetching your things' })
    .waitFor();
  await shot('first-sync');
});

scene('sync', async ({ page, phone, account, shot }) => {
  await queueOnePhotoTooMany(phone, account);
  await openFromMore(phone, 'Sync');
  await shot('sync-offline');
  await phone.setOffline(false);
  await button(page, 'Fix').waitFor();
  await shot('sync-refused');
  await press(page, 'Fix');
  await shot('sync-fix');
});

scene(
  'an account that is gone',
  async ({ page, phone, account, site, shot }) => {
    await phone.signIn();
    await openFromMore(phone, 'Sync');
    await page.route('**/sync?*', route =>
      route.continue({
        url: route.request().url().replace('version=', 'version=9'),
      }),
    );
    await press(page, 'Sync now');
    await page.getByRole('heading', { name: 'Update needed' }).waitFor();
    await shot('sync-outdated');

    await request(`${site.api.url}/me`, 'DELETE', account);
    await page.route('**/sync?*', route => route.fulfill({ status: 401 }));
    await press(page, 'Sync now');
    await press(page, 'Sign in again');
    await shot('sign-in-again');
    await press(page, 'Send code');
    await field(page, 'Six-digit code').waitFor();
    await field(page, 'Six-digit code').fill(
      site.mailbox.codeFor(account.email),
    );
    await button(page, 'Remove from this phone').waitFor();
    await shot('account-not-found');

    await page.unrouteAll();
    await page.reload();
    await shown(page, 'Your account was deleted').waitFor();
    await shot('account-deleted');
  },
);

scene('reminders', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.startAt('More');
  await shot('more');
  await press(page, /^Reminders/);
  await shot('reminders');
  await button(page, /Due 3 days ago/).click();
  await shot('reminder-form');
});

scene('no reminders', async ({ page, phone, shot }) => {
  await phone.signIn();
  await openFromMore(phone, 'Reminders');
  await shown(page, 'No reminders').waitFor();
  await shot('reminders-empty');
});

scene('settings', async ({ page, phone, server, fillDemo, shot }) => {
  await fillDemo();
  await server.setAi('model');
  await phone.signIn();
  await openFromMore(phone, 'Settings');
  await shot('settings');
  await press(page, /^Idle after/);
  await shot('idle-days');
  await press(page, 'Cancel');
  await press(page, /^Currency/);
  await shot('currencies');
  await page.keyboard.press('Escape');
  await press(page, 'Delete account');
  await shot('settings-delete');
  await answer(page, 'Cancel');
  await press(page, /^AI and privacy/);
  await shot('privacy');
  await press(page, /^Back/);
  await press(page, /^Rooms/);
  await press(page, /^Kitchen/);
  await shot('rooms');
  await press(page, 'Cancel');
  await press(page, /^Back/);
  await press(page, /^Categories/);
  await shot('categories');
  await press(page, /^Appliances/);
  await shot('category-form');
});
