import { localDay } from '@almirah/core/basics/dates';

import { expect, test } from '../harness/fixtures';

import { button, smallestTarget } from './steps';

test('each dashboard tile, slice and bar opens the items behind its figure', async ({
  page,
  phone,
  account,
}) => {
  const categories = await account.list('/categories');
  const categoryId = kind =>
    categories.find(category => category.kind === kind).id;
  const laptop = await account.post('/items', {
    name: 'Laptop',
    categoryId: categoryId('electronics'),
    purchasePriceMinor: 60_000,
    purchaseDate: localDay(),
  });
  await account.post('/items', {
    name: 'Sofa',
    categoryId: categoryId('furniture'),
    purchasePriceMinor: 40_000,
    status: 'for_sale',
  });
  await account.post('/items', {
    name: 'Rice cooker',
    purchasePriceMinor: 4800,
    currency: 'JPY',
  });
  await account.post('/usage-events', { itemId: laptop.id });
  await phone.signIn();
  await expect(page.getByRole('button', { name: /1 use/ })).toContainText(
    'Laptop',
  );
  await expect(page.getByText('$1,000.00', { exact: true })).toBeVisible();

  await page
    .getByRole('img', { name: /^Value over 12 months/ })
    .tap({ position: { x: 10, y: 40 } });
  await expect(page.getByText(/^End of /)).toBeVisible();

  const donut = page.getByRole('img', { name: 'Value by category' });
  const ways = [
    [() => donut.tap({ position: { x: 118, y: 64 } }), 'Laptop'],
    [() => donut.tap({ position: { x: 10, y: 64 } }), 'Sofa'],
    [() => page.getByRole('button', { name: /For sale/ }).tap(), 'Sofa'],
    [() => page.getByRole('button', { name: /^Spent \$600/ }).tap(), 'Laptop'],
    [() => page.getByText('1 item in other currencies').tap(), 'Rice cooker'],
  ];
  for (const [open, name] of ways) {
    await open();
    await expect(
      page.getByRole('button', { name: /Laptop|Sofa|Rice cooker/ }),
    ).toHaveText([new RegExp(name)]);
    await page.getByRole('button', { name: /^Back/ }).click();
  }

  const bars = button(page, /^Spent/);
  expect(await smallestTarget(bars)).toBeGreaterThanOrEqual(44);

  await account.patch(`/items/${laptop.id}`, {
    status: 'sold',
    soldPriceMinor: 100,
  });
  await page.reload();
  await page.getByText('Spending').evaluate(title => title.scrollIntoView());
  await expect(bars.last()).toBeInViewport({ ratio: 0.9 });
  await page.getByRole('button', { name: /^Spent \$600/ }).click();
  await expect(
    page.getByRole('button', { name: /Laptop.*Sold/ }),
  ).toContainText('$600.00');
  await expect(page.getByText('1 item · $600.00 paid')).toBeVisible();
});
