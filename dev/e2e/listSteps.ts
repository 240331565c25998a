import type { Locator, Page } from '@playwright/test';

import type { Phone } from '../harness/phone';

import { field, press } from './itemSteps';

export async function openLists(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await press(phone.page, /Lists & reports/);
}

export function tick(within: Page | Locator, name: string): Locator {
  return within.getByRole('checkbox', { name });
}

export async function addItems(page: Page, names: string[]): Promise<void> {
  await press(page, 'Add items');
  for (const name of names) await tick(page.getByRole('dialog'), name).click();
  await press(page, 'Add');
}

export async function choose(
  page: Page,
  menu: string,
  name: string,
): Promise<void> {
  await press(page, menu);
  await page.getByRole('menuitem', { name }).click();
}

export async function ask(page: Page, question: string): Promise<void> {
  await field(page, 'Ask about your things').fill(question);
  await press(page, 'Send');
}
