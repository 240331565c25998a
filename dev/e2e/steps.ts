import type { Locator, Page } from '@playwright/test';

import type { Phone } from '../harness/phone';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return button(page, name).click();
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens behind the one in front stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first();
}

export function tick(within: Page | Locator, name: string): Locator {
  return within.getByRole('checkbox', { name });
}

export async function choose(
  page: Page,
  menu: string,
  name: string,
): Promise<void> {
  await press(page, menu);
  await page.getByRole('menuitem', { name }).click();
}

export function dialog(page: Page): Locator {
  return page.getByRole('alertdialog');
}

export function answer(page: Page, name: string): Promise<void> {
  return dialog(page).getByRole('button', { name, exact: true }).click();
}

export async function openFromMore(phone: Phone, row: string): Promise<void> {
  await phone.openTab('More');
  await press(phone.page, new RegExp(`^${row}`));
}

/** The shortest side among these controls, on the narrowest phone. */
export async function smallestTarget(controls: Locator): Promise<number> {
  const page = controls.page();
  const usual = page.viewportSize()!;
  await page.setViewportSize({ ...usual, width: 320 });
  await controls.last().hover({ trial: true });
  const sides = await controls.evaluateAll(all =>
    all.flatMap(one => {
      const { width, height } = one.getBoundingClientRect();
      return [width, height];
    }),
  );
  await page.setViewportSize(usual);
  return Math.min(...sides);
}
