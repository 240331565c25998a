import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { pick } from 'es-toolkit/object';

import { fillDemo } from '../demo/fillDemo';
import { expect, test } from '../harness/fixtures';
import { LOCAL } from '../harness/paths';
import type { Phone } from '../harness/phone';

import { accessFindings, layoutFindings } from './findings';
import { writeStrip } from './strip';

const FOLDER = join(LOCAL, 'screenshots');
const SETTLE_MS = 350;

interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  largeText?: boolean;
  check?(page: Page): Promise<string[]>;
}

const USUAL: Variant = { colorScheme: 'light', width: 390, height: 800 };
const NARROW: Variant = { colorScheme: 'light', width: 320, height: 600 };
const VARIANTS: Record<string, Variant> = {
  light: { ...USUAL, check: accessFindings },
  dark: { ...USUAL, colorScheme: 'dark', check: accessFindings },
  narrow: { ...NARROW, check: layoutFindings },
  large: { ...NARROW, largeText: true, check: layoutFindings },
  wide: { colorScheme: 'dark', width: 430, height: 800 },
};
const WANTED = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);

async function show(
  phone: Phone,
  { colorScheme, largeText = false, width, height }: Variant,
): Promise<void> {
  const { page } = phone;
  await phone.setLargeText(largeText);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  // Pictures arrive one by one: wait until the page has stopped changing.
  let before = '';
  for (let tries = 0; tries < 12; tries++) {
    const now = await page.content();
    if (now === before) break;
    before = now;
    await page.waitForTimeout(SETTLE_MS);
  }
}

interface SceneTools {
  fillDemo: () => Promise<void>;
  /** Saves the screen light and dark, narrow, wide and in large text, and checks its accessibility. */
  shot: (name: string) => Promise<void>;
}

export const scene = test.extend<SceneTools>({
  async fillDemo({ account }, use) {
    await use(() => fillDemo(account));
  },

  async shot({ page, phone }, use) {
    const complaints = new Set<string>();
    page.on('console', message => {
      // The browser itself logs each refused request, which offline scenes cause on purpose.
      const isOurs = !message.text().startsWith('Failed to load resource');
      if (isOurs && ['error', 'warning'].includes(message.type()))
        complaints.add(message.text().slice(0, 300));
    });
    await mkdir(FOLDER, { recursive: true });

    await use(async name => {
      const pictures: Buffer[] = [];
      for (const [label, variant] of Object.entries(pick(VARIANTS, WANTED))) {
        await show(phone, variant);
        pictures.push(await page.screenshot());
        const findings = (await variant.check?.(page)) ?? [];
        expect.soft(findings, `${name}, ${label}`).toEqual([]);
      }
      await writeStrip(pictures, join(FOLDER, `${name}.png`));
      await show(phone, USUAL);
    });
    expect([...complaints], 'the console').toEqual([]);
  },
});

export { expect };
