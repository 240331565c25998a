import { expect, test } from '../harness/fixtures';

const SHEET = `Our things;;;;;

Item;Where;Qty;Price;Bought;Shop
Chair;Porch;4;50,00;03/04/2020;Acme
=1+1;Kitchen;1;1.234,50;;
Rug;Porch;1;dear;;
Vase;Porch;0;5;;
`;

test('a home-made sheet is previewed, corrected and imported once, then exported', async ({
  page,
  phone,
  account,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  async function choose(bytes: Uint8Array) {
    await phone.chooseFiles(
      () => button('Choose a file').click(),
      [{ name: 'home.csv', bytes }],
    );
  }
  await phone.startAt('More');
  await button(/^Import/).click();

  await choose(Buffer.from('%PDF-1.7'));
  await expect(page.getByText(/This is a PDF/)).toBeVisible();

  await choose(Buffer.from(SHEET));
  await button('3 Apr 2020').click();
  await button('For one').click();
  await expect(
    page.getByText('3 to add, 1 left out, 1 not an item'),
  ).toBeVisible();
  await expect(page.getByText('Price “dear” is not an amount')).toBeVisible();

  await button(/Keeps Shop in the notes/).click();
  await button(/^Shop/).click();
  await page.getByText('Brand', { exact: true }).click();
  await expect(button(/^Shop.*Brand/)).toBeVisible();
  expect(await account.list('/items')).toEqual([]);

  await button('Import 3 items').click();
  await expect(button(/Chair/)).toBeVisible();
  await expect
    .poll(() => account.list('/items'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Chair',
        quantity: 4,
        brand: 'Acme',
        purchasePriceMinor: 20_000,
        purchaseDate: '2020-04-03',
      }),
    );

  await phone.openTab('More');
  const { name, bytes } = await phone.shared(() => button(/^Export/).click());
  expect(name).toMatch(/^Almirah [\d-]+\.zip$/);
  expect(bytes.includes('items.csv')).toBe(true);

  await button(/^Import/).click();
  await choose(Buffer.from(SHEET));
  await button('3 Apr 2020').click();
  await button('For one').click();
  // This time Shop is not the brand, so the chairs would gain a note.
  await expect(
    page.getByText('1 to update, 2 here already, 1 left out'),
  ).toBeVisible();
});

test('edits that are stuck on the phone count for an import, and an export says that it lacks them', async ({
  page,
  phone,
  account,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  async function open(sheet: string) {
    await phone.openTab('More');
    await button(/^Import/).click();
    await phone.chooseFiles(
      () => button('Choose a file').click(),
      [{ name: 'home.csv', bytes: Buffer.from(sheet) }],
    );
  }
  await phone.signIn();
  await page.route('**/sync?*', route =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 500,
          json: {
            error: { code: 'internal', message: 'Something went wrong' },
          },
        })
      : route.fallback(),
  );
  await open('Name,Room,Price\nLamp,Office,40\nRug,Office,90');
  await button('Import 2 items').click();

  await open('Name,Room,Price\nLamp,Bedroom,25\nRug,Office,90');
  await expect(page.getByText('1 to decide, 1 here already')).toBeVisible();
  await page.getByText('Another one', { exact: true }).click();
  await button('Import 1 item').click();
  await expect(button(/^Lamp/)).toHaveCount(2);
  await button('Undo').click();
  await expect(button(/^Lamp/)).toHaveCount(1);
  expect(await account.list('/items')).toEqual([]);

  await phone.openTab('More');
  await button(/^Export/).click();
  await expect(page.getByText(/It lacks \d changes/)).toBeVisible();
  const { name, bytes } = await phone.shared(() =>
    button('Share it anyway').click(),
  );
  expect([name.includes('incomplete'), bytes.includes('MISSING.txt')]).toEqual([
    true,
    true,
  ]);
});
