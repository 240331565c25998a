import { chromium } from '@playwright/test';

import { chromiumOptions } from '../harness/chromium';

export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      format: 'A4',
      preferCSSPageSize: true,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
