import { create } from '@almirah/core/records';

import { says, status } from '../../server/test/ai/modelDouble';
import { expect, test } from '../harness/fixtures';

import { ask } from './listSteps';
import { button, field, press, shown } from './steps';

const MARKUP = '<img src=x onerror=alert(1)>';

test('the assistant answers from the phone’s records and offers the next step', async ({
  page,
  phone,
  account,
}) => {
  const idle = { createdAt: '2020-01-01T12:00:00Z' };
  const camera = await account.post('/items', {
    name: 'Camera',
    purchasePriceMinor: 100_000,
    resaleValueMinor: 52_000,
    ...idle,
  });
  await account.post('/items', {
    name: MARKUP,
    purchasePriceMinor: 300,
    ...idle,
  });
  await page.route(/ai\/chat/, route => route.abort());
  await phone.startAt('Assistant');

  await press(page, /^Resale opportunities/);
  await expect(
    shown(page, '1 idle item could resell for about $520.'),
  ).toBeVisible();
  await press(page, 'Mark it for sale');
  await expect
    .poll(() => account.get(`/items/${camera.id}`))
    .toMatchObject({ status: 'for_sale' });

  await ask(page, 'What can I donate?');
  await expect(shown(page, MARKUP)).toBeVisible();
  await press(page, 'Add it to a donation list');
  await press(page, 'New donation list');
  await press(page, 'Save');
  await expect(button(page, 'Complete')).toBeVisible();

  await phone.setOffline(true);
  await page.reload();
  await phone.openTab('Assistant');
  await field(page, 'Ask about your things').fill('Where is my camera?');
  await expect(shown(page, 'Connect to ask a question')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await press(page, /^Camera/);
  await expect(button(page, 'Add reminder')).toBeVisible();
});

test('an answer pictures looks and follows on, and a next step reaches every match', async ({
  page,
  phone,
  account,
}) => {
  const idle = { createdAt: '2020-01-01T12:00:00Z', purchasePriceMinor: 9000 };
  await account.apply([
    ...['White shirt', 'Green skirt', 'Black loafers'].map(name =>
      create('items', { name }),
    ),
    ...Array.from({ length: 60 }, (_, at) =>
      create('items', { name: `Camera ${at}`, ...idle }),
    ),
  ]);
  await phone.startAt('Assistant');

  await ask(page, 'What goes with my green skirt?');
  await expect(page.getByRole('group', { name: 'Looks' })).toHaveCount(1);
  await press(page, 'Wear');
  await expect.poll(() => account.list('/calendar-entries')).toHaveLength(1);
  await press(page, 'And for work?');
  await expect(page.getByText(/^For work .* with “Green skirt”/)).toBeVisible();

  await press(page, 'Underused items');
  await press(page, 'Mark all 60 for sale');
  await expect
    .poll(async () =>
      (await account.list('/items')).filter(
        (item: any) => item.status === 'for_sale',
      ),
    )
    .toHaveLength(60);
});

test('a model hears of 200 items and totals for all, and a failed question is sent again', async ({
  page,
  phone,
  account,
  server,
  model,
}) => {
  await account.apply(
    Array.from({ length: 500 }, (_, at) =>
      create('items', { name: `Jar ${at}`, purchasePriceMinor: 200 }),
    ),
  );
  await server.setAi('model');
  model.reply(
    status(401, 'Unauthorized'),
    says({ answer: `${MARKUP} =1+1`, items: [1] }),
  );
  await phone.startAt('Assistant');

  await ask(page, 'Do I have too many jars?');
  await expect(page.getByRole('alert')).toContainText('did not accept');
  await press(page, 'Send again');
  await expect(shown(page, `${MARKUP} =1+1`)).toBeVisible();
  await expect(shown(page, 'Written by an AI model')).toBeVisible();
  await expect(page.getByText('Do I have too many jars?')).toHaveCount(1);

  const { data } = model.requests.at(-1)!;
  expect(data.items).toHaveLength(200);
  expect(data.totals).toMatchObject({ items: 500, value: 1000 });

  await press(page, 'New chat');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'New chat' })
    .click();
  await expect(shown(page, 'Start with a question')).toBeVisible();
  await expect.poll(() => account.list('/chat-messages')).toEqual([]);
});
