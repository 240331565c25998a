import { scene } from '../scene';

scene('dashboard', async ({ page, phone, fillDemo, shot }) => {
  await fillDemo();
  await phone.signIn();
  await shot('dashboard');
  await page.getByRole('img', { name: /Value over 12 months/ }).tap();
  await phone.setOffline(true);
  await shot('dashboard-offline');
  await page.getByText('Most used').evaluate(title => title.scrollIntoView());
  await shot('dashboard-lower');
  await page.getByText('Spending').evaluate(title => title.scrollIntoView());
  await shot('dashboard-spending');
});

scene(
  'dashboard, empty and with large amounts',
  async ({ page, phone, account, shot }) => {
    await phone.signIn();
    await shot('dashboard-empty');
    await account.post('/items', {
      name: 'Painting',
      purchasePriceMinor: 123_456_789_012,
    });
    await account.post('/items', {
      name: 'Rice cooker',
      purchasePriceMinor: 4800,
      currency: 'JPY',
    });
    await account.post('/items', { name: 'Stool' });
    await phone.open();
    await page.getByText('in other currencies').waitFor();
    await shot('dashboard-large-amounts');
  },
);
