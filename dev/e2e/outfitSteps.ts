import type { Locator, Page } from '@playwright/test';

import type { Item } from '@almirah/core/schemas';

import type { Account } from '../harness/account';

interface Point {
  x: number;
  y: number;
}

const CLOSET = [
  'White tee',
  'Navy striped shirt',
  'Grey sweater',
  'Blue jeans',
  'Black skirt',
  'White sneakers',
  'Brown loafers',
];
const TOUCH_STEPS = 16;
/** Fingers lifted on the move start a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 150;

/** Gives each garment's id by its name. */
export async function addCloset(
  account: Account,
): Promise<Record<string, string>> {
  const items = await Promise.all(
    CLOSET.map(name => account.post<Item>('/items', { name, clothing: {} })),
  );
  return Object.fromEntries(items.map(({ name, id }) => [name, id]));
}

export function piecesIn(group: Locator): Promise<string[]> {
  return group
    .getByRole('button', { name: /^(?!Add )/ })
    .evaluateAll(pieces => pieces.map(piece => piece.ariaLabel ?? ''));
}

export async function centreOf(target: Locator): Promise<Point> {
  await target.hover({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches. `fingersAt` says where the fingers are, from 0 to 1 of the way. */
export async function touch(
  page: Page,
  fingersAt: (progress: number) => Point[],
  ending: 'touchEnd' | 'touchCancel' = 'touchEnd',
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEPS; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingersAt(step / TOUCH_STEPS).map((at, id) => ({
        ...at,
        id,
      })),
    });
  }
  await page.waitForTimeout(REST_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: ending,
    touchPoints: [],
  });
  await session.detach();
}
