import { createLocale } from '../../../src/modules/i18n/locale';
import { answerWeather } from '../support/answerWeather';
import { seriousViolations } from '../support/seriousViolations';
import { expect, test } from '../support/test';
import { tour } from '../support/tour';

const wordsOf = (language) => createLocale({ language, units: 'metric' }).t;

test.describe.configure({ timeout: 480_000 });
test.beforeEach(({ context }) => answerWeather(context));

for (const [colorScheme, viewport] of [
  ['light', { width: 390, height: 844 }],
  ['dark', { width: 1180, height: 820 }],
] as const) {
  test.describe(`${colorScheme}, ${viewport.width} dp`, () => {
    test.use({ colorScheme, viewport });

    test('axe finds nothing serious, and nothing is sent but the two weather requests', async ({
      launch,
      page,
      baseURL,
    }) => {
      const sent: string[] = [];
      page.on('request', (request) => {
        const address = request.url().replace(baseURL, '/');
        const isOwnFile =
          request.method() === 'GET' && /^\/((assets\/)?[\w.-]+\.\w+)?$/.test(address);
        if (!isOwnFile && !request.isNavigationRequest()) sent.push(decodeURIComponent(address));
      });

      await tour(await launch(), wordsOf('en'), async (stop) => {
        expect.soft(await seriousViolations(page), stop).toEqual([]);
        if (stop === 'adapt-form') expect(sent).toEqual([]);
      });

      expect(sent).toEqual([
        '/metar/api/data/metar?bbox=44.9,9.788,45.9,11.212&format=json',
        expect.stringMatching(
          /^https:\/\/api\.open-meteo\.com\/v1\/forecast\?latitude=45\.43&longitude=10\.51&hourly=/,
        ),
      ]);
    });
  });
}

/** Words that are broken across lines, or run off the screen or out of their control. */
function clippedWords() {
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const holder = text.parentElement;
    // A user's own long name, note or file name may end in an ellipsis, and the graph's key scrolls sideways.
    const mayBeCut =
      /Wackersdorf|Circuito|ALFANO6|engine\s·\s(Clean|Four)/.test(text.textContent) ||
      holder.closest('[role=group][tabindex]');
    if (mayBeCut || holder.closest('select, textarea, script')) continue;

    const boxes = [holder, holder.closest('[role], button') ?? document.body, document.body].map(
      (node) => node.getBoundingClientRect(),
    );
    for (const word of text.textContent.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
      const sticksOut = pieces.some(({ left, right }) =>
        boxes.some((box) => left < box.left - 3 || right > box.right + 3),
      );
      if (pieces.length > 1 || sticksOut) clipped.push(word[0]);
    }
  }
  return clipped;
}

for (const language of ['fr', 'it', 'es']) {
  test.describe(language, () => {
    test.use({ locale: language, viewport: { width: 320, height: 640 } });

    test('no word is clipped at 320 dp', async ({ launch, page }) => {
      await tour(await launch(), wordsOf(language), async (stop) => {
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(clippedWords), { message: stop, timeout: 3000 })
          .toEqual([]);
      });
    });
  });
}
