import { readFile } from 'node:fs/promises';

import { expect, scene } from '../scene';

/** A sheet for each of two rooms, with titles and totals, and a wish list. */
const WORKBOOK = new URL('inventory.xlsx', import.meta.url);
const LATER = 'Gear,Room,Price\nDining chair,Office,65\nTent,Storage,140\n';

scene('import', async ({ page, phone, shot }) => {
  const tap = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name }).click();
  const choose = (name: string, bytes: Buffer): Promise<void> =>
    phone.chooseFiles(() => tap('Choose a file'), [{ name, bytes }]);

  await phone.startAt('More');
  await tap(/^Import/);
  await phone.setOffline(true);
  await expect(page.getByText('Connect to read a spreadsheet')).toBeVisible();
  await shot('import-offline');
  await phone.setOffline(false);

  await choose('Home inventory.xlsx', await readFile(WORKBOOK));
  await tap('3 Apr 2024');
  await shot('import-questions');
  await tap('For one');
  await tap(/2 of 3 sheets/);
  await shot('import-sheets');
  await tap('Done');
  await tap(/matched/);
  await page.getByText(/^Leave out all/).scrollIntoViewIfNeeded();
  await shot('import-columns');

  await tap('Done');
  await page.getByText(/^Paid .* in all/).scrollIntoViewIfNeeded();
  await shot('import-rows');
  await tap(/^Dining chair/);
  await shot('import-row');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await tap('Import 6 items');

  await phone.openTab('More');
  await tap(/^Import/);
  await choose('More things.csv', Buffer.from(LATER));
  await expect(page.getByText('Which column holds the names?')).toBeVisible();
  await shot('import-names');
  await tap(/^Gear/);
  await expect(page.getByText('2 to decide')).toBeVisible();
  await shot('import-near-matches');
});
