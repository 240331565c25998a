import { expect, scene } from '../scene';

const SHEET = `Item,Category,Room,Qty,Price,Bought,Shop,Receipt kept
Dining chair,Furniture,Kitchen,4,50,03/04/2024,Market,yes
Cordless drill,Tools,Garage,1,89.90,11/06/2023,,no
Navy striped sweater,Clothes,Bedroom,1,45,,,
Red wool coat,Clothes,Bedroom,1,180,02/11/2022,,
Upright piano with stool and a box of sheet music,Instruments,Living room,1,"12,400",,,
Hall rug,Household,Hall,1,two hundred,,,
Tent,Sports,Garage,1,140,,,
`;

scene('import', async ({ page, phone, shot }) => {
  const tap = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name }).click();

  await phone.signIn();
  await phone.openTab('More');
  await tap(/^Import/);
  await phone.setOffline(true);
  await expect(page.getByText('Connect to read a spreadsheet')).toBeVisible();
  await shot('import-offline');
  await phone.setOffline(false);

  const file = { name: 'Home inventory.csv', bytes: Buffer.from(SHEET) };
  await phone.chooseFiles(() => tap('Choose a file'), [file]);
  await tap(/matched/);
  await shot('import-columns');

  await tap('Done');
  await tap('3 Apr 2024');
  await expect(page.getByText('6 to add, 1 left out')).toBeVisible();
  await shot('import-preview');
  await page.getByText('Show 1 more').scrollIntoViewIfNeeded();
  await shot('import-rows');
});
