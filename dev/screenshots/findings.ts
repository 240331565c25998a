import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function accessFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .slice(0, 3)
        .map(
          node =>
            `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
        ),
    );
}

/** Controls under 44 points, and words that break in two or stick out of a box around them. */
export function layoutFindings(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const found = new Set<string>();
    const word = document.createRange();

    function sticksOut(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX, textOverflow } = getComputedStyle(element);
      if (/auto|scroll/.test(overflowX) || textOverflow === 'ellipsis')
        return false;
      const { left, right } = word.getBoundingClientRect();
      const box = element.getBoundingClientRect();
      const isBox = overflowX === 'hidden' || element.matches('button');
      return (
        (isBox && (left < box.left - 1 || right > box.right + 1)) ||
        sticksOut(element.parentElement)
      );
    }

    for (const element of document.querySelectorAll('body :not(script)')) {
      if (!element.checkVisibility({ contentVisibilityAuto: true })) continue;
      const { width, height } = element.getBoundingClientRect();
      const isControl = element.matches(
        'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem]',
      );
      if (isControl && Math.round(Math.min(width, height)) < 44)
        found.add(`small: ${element.ariaLabel ?? element.textContent}`);

      for (const text of element.childNodes) {
        // An e-mail address may be longer than any line.
        if (!(text instanceof Text) || text.data.includes('@')) continue;
        for (const match of text.data.matchAll(/[\p{L}\d$,.’]{2,}/gu)) {
          word.setStart(text, match.index);
          word.setEnd(text, match.index + match[0].length);
          const lines = [...word.getClientRects()].filter(it => it.width > 0);
          if (new Set(lines.map(({ top }) => top)).size > 1)
            found.add(`broken: ${match[0]}`);
          else if (sticksOut(element)) found.add(`clipped: ${match[0]}`);
        }
      }
    }
    return [...found];
  });
}
