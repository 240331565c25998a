import { kettlePicture } from '../demo/kettle';
import type { Account } from '../harness/account';
import type { Phone } from '../harness/phone';

import { openItem } from './itemSteps';
import { button, field, press } from './steps';

/**
 * Signs in, then offline gives a kettle its eighth photo and a new name, while
 * another phone adds an eighth too. The server will refuse the queued edit.
 */
export async function queueOnePhotoTooMany(
  phone: Phone,
  account: Account,
): Promise<void> {
  const { page } = phone;
  const picture = await kettlePicture();
  const photoKeys = await Promise.all(
    Array.from({ length: 8 }, () => account.upload(picture)),
  );
  const { id } = await account.post('/items', {
    name: 'Kettle',
    photoKeys: photoKeys.slice(1),
  });
  await phone.signIn();
  await phone.setOffline(true);
  await account.patch(`/items/${id}`, { photoKeys });

  await phone.openTab('Items');
  await openItem(page, 'Kettle');
  await press(page, 'Edit');
  await field(page, 'Name').fill('Blue kettle');
  await press(page, 'Add photo');
  await phone.chooseFiles(
    () => page.getByText('Choose from gallery').click(),
    [picture],
  );
  await button(page, 'Photo 8 of 8').waitFor();
  await press(page, 'Save');
}
