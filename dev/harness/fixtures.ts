import { expect, type Page, test as base } from '@playwright/test';

import { startModelDouble } from '../../server/test/ai/modelDouble';
import type { ApiProcess } from '../server/apiProcess';

import { type Account, openAccount } from './account';
import { Phone } from './phone';
import { type Site, startSite } from './site';

interface EachTest {
  server: ApiProcess;
  account: Account;
  phone: Phone;
  /** Another phone of the same owner. */
  newPhone: () => Promise<Phone>;
}

interface EachWorker {
  model: Awaited<ReturnType<typeof startModelDouble>>;
  site: Site;
}

export const test = base.extend<EachTest, EachWorker>({
  model: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const model = await startModelDouble();
      await use(model);
      await model.close();
    },
    { scope: 'worker' },
  ],

  site: [
    async ({ model }, use) => {
      const site = await startSite(process.env.PREVIEW_BUILD!, {
        AI_BASE_URL: model.baseUrl,
        AI_MODEL: 'double',
        AI_IMAGE_BASE_URL: model.baseUrl,
        AI_IMAGE_MODEL: 'double',
      });
      await use(site);
      await site.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ site, model }, use) {
    model.reset();
    await site.api.start();
    await site.api.setAi('built-in');
    await use(site.api);
  },

  async account({ site, server: _running }, use) {
    await use(await openAccount(site));
  },

  async phone({ page, site, account }, use) {
    const uncaught: unknown[] = [];
    page.on('pageerror', error => uncaught.push(error.stack));
    await use(new Phone(page, site, account.email));
    expect(uncaught).toEqual([]);
  },

  async newPhone({ browser, site, account }, use) {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return new Phone(page, site, account.email);
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

export { expect };
