import {
  addDays,
  atLocalTime,
  formatDay,
  localDay,
} from '@almirah/core/basics/dates';
import { create, recordUse } from '@almirah/core/records';

import { expect, test } from '../harness/fixtures';

import { openItem } from './itemSteps';
import { addCloset } from './outfitSteps';
import { button, openFromMore, press, shown } from './steps';

const inDays = days => addDays(localDay(), days);

test('the closet outlasts filters changed faster than it can draw', async ({
  page,
  phone,
  account,
}) => {
  await account.apply(
    Array.from({ length: 20 }, (_, index) =>
      create('items', {
        name: `Piece ${index}`,
        clothing: {
          type: index < 2 ? 'scarf' : 'shirt',
          colour: index % 5 === 4 ? 'grey' : 'navy',
        },
      }),
    ),
  );
  await phone.startAt('Wardrobe', 'Closet');
  await phone.slowDown(4);

  // React draws in slices, a message apart. Grey is tapped between two of them.
  await page.evaluate(async () => {
    const tap = label =>
      document.querySelector<HTMLElement>(`[aria-label=${label}]`)?.click();
    const idle = () => new Promise(resolve => requestIdleCallback(resolve));
    const { port1, port2 } = new MessageChannel();
    for (const slices of [2, 4, 8]) {
      tap('Accessories');
      await idle();
      tap('All');
      for (let slice = 0; slice < slices; slice++) {
        port2.postMessage(null);
        await new Promise(resolve => (port1.onmessage = resolve));
      }
      tap('Grey');
      await idle();
      tap('Grey');
    }
  });
  expect(await page.getByText('Something went wrong').count()).toBe(0);
  await press(page, 'Grey');
  await expect(
    page.getByRole('group', { name: 'Garments' }).getByRole('button'),
  ).toHaveCount(4);
});

test('a double tap does one thing, and its toast covers nothing', async ({
  page,
  phone,
  account,
}) => {
  const ids = await addCloset(account);
  const itemIds = [ids['White tee'], ids['Black skirt']];
  await account.post('/calendar-entries', { date: inDays(-1), itemIds });
  const tent = await account.post('/items', { name: 'Tent' });
  await account.apply([
    ...['Oil the gate', 'Renew the policy'].map(note =>
      create('reminders', { note, dueDate: inDays(0) }),
    ),
    ...[-1, -2, -3]
      .map(inDays)
      .map(day => recordUse(tent.id, day, atLocalTime(day, 12).toISOString())),
  ]);
  await phone.signIn();

  await openFromMore(phone, 'Reminders');
  await button(page, /^Mark done/)
    .first()
    .dblclick();
  await button(page, /^Snooze 7 days/).dblclick();
  await expect(
    button(page, new RegExp(`Snoozed until ${formatDay(inDays(7))}`)),
  ).toBeVisible();
  await expect(button(page, /^Reopen/)).toHaveCount(1);

  await phone.openTab('Items');
  await openItem(page, 'Tent');
  await button(page, /^Remove the use/)
    .first()
    .dblclick();
  await expect(shown(page, '2 uses')).toBeVisible();

  await phone.openTab('Wardrobe');
  await button(page, 'Wear this').dblclick();
  await expect(button(page, 'Worn today')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
  const next = await button(page, 'Suggest outfit').boundingBox();
  const toast = await page.getByRole('status').last().boundingBox();
  expect(next.y + next.height).toBeLessThanOrEqual(toast.y);

  await phone.openTab('Calendar');
  if (localDay().endsWith('-01')) await press(page, 'Previous month');
  await press(page, new RegExp(`^${formatDay(inDays(-1), 'longDate')}`));
  await button(page, 'Mark as worn').dblclick();
  await expect(button(page, 'Wear again')).toBeVisible();
  await expect(
    shown(page, `Logged for ${formatDay(inDays(-1), 'weekdayDate')}`),
  ).toBeVisible();
});
