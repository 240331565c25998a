import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { press } from './steps';

const WRITER = createRequire(import.meta.url).resolve(
  'zxing-wasm/writer/zxing_writer.wasm',
);

/** A code as a camera would see it: a little tilted, soft and compressed. */
export async function codePicture(text: string): Promise<Buffer> {
  // Left alone, the library would fetch its encoder from a CDN.
  const wasmBinary = new Uint8Array(await readFile(WRITER)).buffer;
  prepareZXingModule({ overrides: { wasmBinary } });
  const format = /^\d{13}$/.test(text) ? 'EAN13' : 'QRCode';
  const { image } = await writeBarcode(text, { format, scale: 6 });
  return sharp(await image!.arrayBuffer())
    .rotate(4, { background: '#ffffff' })
    .blur(0.8)
    .jpeg()
    .toBuffer();
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 8, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

export async function openItem(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
}

export async function pickDate(
  page: Page,
  label: string,
  day: string,
): Promise<void> {
  await press(page, new RegExp(`^${label},`));
  await page
    .getByRole('dialog', { name: 'Choose a date' })
    .getByLabel(label)
    .fill(day);
  await press(page, 'Done');
}
