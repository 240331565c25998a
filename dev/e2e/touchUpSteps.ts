import type { Locator, Page } from '@playwright/test';

import type { CutoutResponse, Item } from '@almirah/core/schemas';

import type { Account } from '../harness/account';
import type { Phone } from '../harness/phone';

type Spot = [x: number, y: number];

const PHOTO_ASPECT = 3 / 4;

export function canvasOf(page: Page): Locator {
  return page.getByRole('img', { name: 'The cut-out on its photo' });
}

export async function addGarment(
  account: Account,
  photo: Buffer,
): Promise<Item> {
  const key = await account.upload(photo);
  const cutout = await account.post<CutoutResponse>('/ai/cutout', { key });
  return account.post<Item>('/items', {
    name: 'Sailor top',
    photoKeys: [key],
    clothing: {
      type: 't-shirt',
      cutoutKey: cutout.key,
      cutoutAspect: cutout.width / cutout.height,
    },
  });
}

export async function openGarment(page: Page, phone: Phone): Promise<void> {
  await phone.startAt('Wardrobe', 'Closet');
  await page.getByRole('button', { name: 'Sailor top' }).click();
}

export async function openTouchUp(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Touch up' }).click();
  await canvasOf(page).hover();
}

/** Drags between two spots, given as fractions of an upright 3:4 photo. */
export async function drag(page: Page, from: Spot, to: Spot): Promise<void> {
  await canvasOf(page).hover();
  const canvas = (await canvasOf(page).boundingBox())!;
  const height = Math.min(canvas.height, canvas.width / PHOTO_ASPECT);
  const onScreen = ([x, y]: Spot): Spot => [
    canvas.x + canvas.width / 2 + (x - 0.5) * height * PHOTO_ASPECT,
    canvas.y + canvas.height / 2 + (y - 0.5) * height,
  ];
  await page.mouse.move(...onScreen(from));
  await page.mouse.down();
  await page.mouse.move(...onScreen(to), { steps: 6 });
  await page.mouse.up();
}
