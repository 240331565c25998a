import type { Page } from '@playwright/test';

import type { Phone } from '../harness/phone';

import { field, openFromMore, press, tick } from './steps';

export async function openLists(phone: Phone): Promise<void> {
  await openFromMore(phone, 'Lists & reports');
}

export async function addItems(page: Page, names: string[]): Promise<void> {
  await press(page, 'Add items');
  for (const name of names) await tick(page.getByRole('dialog'), name).click();
  await press(page, 'Add');
}

export async function ask(page: Page, question: string): Promise<void> {
  await field(page, 'Ask about your things').fill(question);
  await press(page, 'Send');
}
