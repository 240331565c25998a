import { expect, test } from '../harness/fixtures';

const SHEET = `Our things;;;;;

Item;Where;Qty;Price;Bought;Shop
Chair;Porch;4;50,00;03/04/2020;Acme
=1+1;Kitchen;1;1.234,50;;
Rug;Porch;1;dear;;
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
  await phone.signIn();
  await phone.openTab('More');
  await button(/^Import/).click();

  await choose(Buffer.from([0x50, 0x4b, 3, 4, 0, 0xff]));
  await expect(page.getByText(/Save it as “CSV UTF-8”/)).toBeVisible();

  await choose(Buffer.from(SHEET));
  await button('3 Apr 2020').click();
  await expect(page.getByText('2 to add, 1 left out')).toBeVisible();
  await expect(
    page.getByText('Purchase price “dear” is not an amount'),
  ).toBeVisible();

  await button(/Leaves out Shop/).click();
  await button(/^Shop/).click();
  await page.getByText('Brand', { exact: true }).click();
  await expect(button(/^Shop.*Brand/)).toBeVisible();
  expect(await account.list('/items')).toEqual([]);

  await button('Import 2 items').click();
  await expect(button(/Chair × 4/)).toBeVisible();
  await expect
    .poll(() => account.list('/items'))
    .toContainEqual(
      expect.objectContaining({
        name: 'Chair × 4',
        brand: 'Acme',
        purchasePriceMinor: 20_000,
        purchaseDate: '2020-04-03',
      }),
    );

  await phone.openTab('More');
  const { name, bytes } = await phone.shared(() => button(/^Export/).click());
  expect(name).toMatch(/^Almirah .*\.zip$/);
  expect(bytes.includes('items.csv')).toBe(true);

  await button(/^Import/).click();
  await choose(Buffer.from(SHEET));
  await button('3 Apr 2020').click();
  await expect(page.getByText('2 here already, 1 left out')).toBeVisible();
});
