import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The page as the next frame has it, once the browser's own transitions have ended. */
const markupOf = (page: Page) =>
  page.evaluate(async () => {
    await Promise.allSettled(document.getAnimations().map(({ finished }) => finished));
    await new Promise(requestAnimationFrame);
    return document.body.innerHTML;
  });

/**
 * What axe holds against the page at rest. A toast or a dialog has little contrast while it fades in,
 * so a finding on a page that changed under axe's eyes is looked for again.
 */
export async function seriousViolations(page: Page): Promise<string[]> {
  const before = await markupOf(page);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  return found.length > 0 && before !== (await markupOf(page)) ? seriousViolations(page) : found;
}
