import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell comes first: it opens a page with a quarter of the work. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
}

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 800 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
};
