import type { Page } from '@playwright/test';

import type { Random } from '../demo/random';

interface Control {
  name: string;
  isTab: boolean;
  takesText: boolean;
  x: number;
  y: number;
}

const TEXTS = [
  ...['', ' ', 'a', 'shirt', 'grey', 'lamp', 'zzzz', 'Where is my drill?'],
  ...['0', '-1', '12.49', '1,200', '1e9', '99999999999999', '036000291452'],
  ...['<b>&"', '=1+1', '(.*[', '%', 'Écharpe 🧣', 'خزانة', 'long '.repeat(60)],
];
/** These would end the run, as a tab would end the visit to this one. */
const AVOIDED = /^(Sign out|Delete account)/;
const MAIN_TAB = /^(Dashboard|Items|Wardrobe|Assistant|More)$/;
/** In order: a question comes before what lies under it. */
const WAYS_OUT = ['Discard', 'Cancel', 'Close', 'Done', 'Back'];
/** Where a tap closes an open menu, and otherwise does nothing. */
const CORNER = { name: 'the corner', takesText: false, x: 5, y: 5 };
const MOST_TRIES = 40;

/** The controls that a finger could reach just now. */
function controlsIn(page: Page): Promise<Control[]> {
  return page.evaluate(() =>
    Array.from(
      document.querySelectorAll<HTMLElement>(
        'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=menuitem]',
      ),
    ).flatMap(element => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      if (!width || element.matches(':disabled')) return [];
      if (!element.contains(document.elementFromPoint(x, y))) return [];
      return {
        name:
          element.ariaLabel ??
          element.innerText.replace(/[^ -~]+/g, ' ').trim(),
        isTab: element.role === 'tab',
        takesText: element.matches('input:not([type=date]), textarea'),
        x,
        y,
      };
    }),
  );
}

/** Does one thing at random without waiting for its outcome, and says what. */
export async function fidget(page: Page, random: Random): Promise<string> {
  const controls = (await controlsIn(page)).filter(
    ({ name, isTab }) => !(isTab ? MAIN_TAB : AVOIDED).test(name),
  );
  // Fields are few among the controls, and would seldom be picked.
  const field =
    random.below(4) === 0
      ? random.pick(controls.filter(one => one.takesText))
      : undefined;
  const { name, takesText, x, y } = field ?? random.pick(controls) ?? CORNER;
  const [manner, text] = [random.below(10), random.pick(TEXTS)];

  if (manner < 2) {
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, manner ? 600 : 250);
    return `scroll at ${name}`;
  }
  await page.mouse.click(x, y, { clickCount: manner === 2 ? 2 : 1 });
  if (!takesText) return `tap ${name}`;
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(text.slice(0, 2));
  await page.keyboard.insertText(text.slice(2));
  return `type “${text.slice(0, 20)}” in ${name}`;
}

/** Backs out of whatever is open, as far as a tab's first screen. */
export async function returnToTab(page: Page, tab: string): Promise<void> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const controls = await controlsIn(page);
    const wanted = controls.find(({ name, isTab }) => isTab && name === tab);
    const [wayOut] = WAYS_OUT.flatMap(way =>
      controls.filter(({ name }) => name === way),
    );
    const { x, y } = wanted ?? wayOut ?? CORNER;
    await page.mouse.click(x, y);
    if (wanted) return;
  }
  throw new Error(`There is no way back to ${tab}`);
}
