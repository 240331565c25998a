import { PDF } from '../../../server/test/support/pdf';
import { emojiPicture } from '../../demo/pictures';
import { openItem } from '../../e2e/itemSteps';
import { openLists } from '../../e2e/listSteps';
import { button, choose, field, press, shown } from '../../e2e/steps';
import { scene } from '../scene';

scene(
  'quantity, place, loan and papers',
  async ({ page, phone, account, shot }) => {
    const [room, other] = await account.list('/rooms');
    const upload = async (emoji: string): Promise<string> =>
      account.upload(await emojiPicture(emoji));
    await account.post('/items', {
      name: 'Fairy lights',
      roomId: other?.id,
      place: 'Blue box',
    });
    await account.post('/items', {
      name: 'Dining chair',
      quantity: 6,
      purchasePriceMinor: 54_000,
      purchaseDate: '2025-03-14',
      resaleValueMinor: 21_000,
      roomId: room?.id,
      place: 'By the window',
      photoKeys: [await upload('chair')],
      papers: [
        { key: await upload('receipt') },
        { key: await account.upload(PDF), type: 'pdf', name: 'Order 20417' },
      ],
    });
    await phone.startAt('Items');
    await openItem(page, 'Dining chair');

    await press(page, 'Edit');
    await shot('form-quantity');
    await press(page, /^Place/);
    await shot('place');
    await press(page, /^By the window/);
    await press(page, 'Save');

    await choose(page, 'More actions', 'Mark sold');
    await field(page, 'How many').fill('2');
    await shot('sell-some');
    await press(page, 'Save');
    await choose(page, 'More actions', 'Lend');
    await field(page, 'Lent to').fill('Next door');
    await shown(page, 'A week').click();
    await shot('lend');
    await press(page, 'Save');
    await shot('item-lent');
    await button(page, 'Add a photo or PDF').scrollIntoViewIfNeeded();
    await shot('item-papers');
    await choose(page, 'Options for Order 20417', 'Rename');
    await shot('paper-name');
    await press(page, 'Cancel');

    await openLists(phone);
    await press(page, 'New insurance report');
    await field(page, 'Policyholder').fill('Demo owner');
    await shot('report-form');
  },
);
