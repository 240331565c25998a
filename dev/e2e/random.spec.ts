import { fillDemo } from '../demo/fillDemo';
import { seededRandom } from '../demo/random';
import { expect, test } from '../harness/fixtures';

import { fidget, returnToTab } from './randomSteps';

const SEED = Number(process.env.SEED ?? 1);
/** Each round visits every place once. */
const RUNS = Number(process.env.RUNS ?? 1);
const STEPS_A_VISIT = 10;
const PLACES = [
  ['Dashboard'],
  ['Items'],
  ...['Today', 'Closet', 'Outfits', 'Calendar'].map(view => ['Wardrobe', view]),
  ['Assistant'],
  ['More'],
];

test(`quick random taps and typing on a slow phone break nothing (seed ${SEED})`, async ({
  page,
  phone,
  account,
}) => {
  test.setTimeout(RUNS * 240_000);
  const random = seededRandom(SEED);
  const trail: string[] = [];
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack));
  // React logs what an error boundary caught.
  page.on(
    'console',
    line => line.type() === 'error' && trail.push(line.text()),
  );
  page.on('filechooser', chooser => chooser.setFiles([]).catch(() => null));
  await fillDemo(account);
  await phone.signIn();
  await phone.slowDown(4);

  for (const tabs of Array(RUNS).fill(PLACES).flat()) {
    for (const tab of tabs) await returnToTab(page, tab);
    trail.push(`open ${tabs.join(', ')}`);
    for (let step = 0; step < STEPS_A_VISIT; step++) {
      trail.push(await fidget(page, random));
      const text = await page.evaluate(() => document.body.textContent);
      errors.push(...(text.match(/Something went wrong/) ?? []));
      expect(errors, trail.slice(-30).join('\n')).toEqual([]);
    }
  }
});
