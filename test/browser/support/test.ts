import { test as base, expect } from '@playwright/test';
import { storedEntries } from '../../../dev/sampleSeason';
import type { RootState } from '../../../src/modules/store/store';
import { seedStorage } from './seedStorage';
import { User } from './User';

interface Fixtures {
  /** Opens the app, on a device that already holds `log` if one is given. */
  launch: (log?: RootState, path?: string) => Promise<User>;
  /** Any other error in the console fails the test. */
  expectedErrors: RegExp;
}

export const test = base.extend<Fixtures>({
  expectedErrors: [/(?!)/, { option: true }],

  launch: async ({ page, baseURL, expectedErrors }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await provide(async (log, path = '') => {
      if (log) await seedStorage(page, baseURL, storedEntries(log));
      await page.goto(`./${path}`);
      // The dev server's first page waits for its libraries to be bundled.
      await page.getByRole('heading').first().waitFor({ timeout: 0 });
      return new User(page);
    });

    expect(errors.filter((error) => !expectedErrors.test(error))).toEqual([]);
  },
});

export { expect };
