import { chromium } from '@playwright/test';
import { sampleSeason, storedEntries } from '../dev/sampleSeason';
import { answerWeather } from '../test/browser/support/answerWeather';
import { seedStorage } from '../test/browser/support/seedStorage';
import { User } from '../test/browser/support/User';
import { launchOptions } from './launchOptions.mjs';

const SEASON_END = new Date('2026-09-28');

async function main() {
  const { preview } = await import('vite');
  const server = await preview({ preview: { port: 0 } });
  const [url] = server.resolvedUrls.local;
  const { args, ...options } = launchOptions();
  const browser = await chromium.launch({
    ...options,
    args: [...args, '--font-render-hinting=none'],
  });

  async function shoot(name, [width, height], colorScheme, play?) {
    const context = await browser.newContext({
      viewport: { width, height },
      colorScheme,
      deviceScaleFactor: 2,
      locale: 'en-GB',
      serviceWorkers: 'block',
    });
    await answerWeather(context);
    // As in an installed app, whose log the browser keeps.
    await context.addInitScript(
      'navigator.storage.persist = navigator.storage.persisted = async () => true',
    );
    const page = await context.newPage();
    await seedStorage(page, url, storedEntries(sampleSeason({ until: SEASON_END, setupCount: 4 })));
    await page.goto(url);
    await play?.(new User(page));
    await page.mouse.move(0, 0);
    await page.waitForTimeout(2000);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  async function adapt(user) {
    await user.tap('Adapt reference');
    await user.tap(/^Track: /);
    await user
      .button(/^South Garda/)
      .first()
      .click();
    await user.tap('Fetch from nearest station');
    await user.group('What to fit').waitFor();
    await user.scroll();
    await user.tap(/Last fitted/);
    await user.page.mouse.wheel(0, -2000);
  }

  await shoot('home', [390, 844], 'light', (user) => adapt(user).then(() => user.tap('Back')));
  await shoot('adapt', [390, 844], 'light', adapt);
  await shoot('logbook', [1180, 820], 'dark', (user) => user.tap('Logbook'));

  await browser.close();
  await server.close();
}

main();
