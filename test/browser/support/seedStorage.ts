import type { Page } from '@playwright/test';

/** Puts entries where the app keeps them in a browser, as an earlier visit would have. */
export async function seedStorage(page: Page, appUrl: string, entries: Record<string, string>) {
  const blankPage = { contentType: 'text/html', body: '<link rel="icon" href="data:,">' };
  await page.route(appUrl, (route) => route.fulfill(blankPage), { times: 1 });
  await page.goto(appUrl);
  await page.evaluate(
    ([name, json]) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onerror = reject;
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          for (const [key, text] of Object.entries(JSON.parse(json)))
            writing.objectStore('entries').put(text, key);
          writing.oncomplete = () => resolve(null);
        };
      }),
    [appUrl.includes('/dev/') ? 'spillo-dev' : 'spillo', JSON.stringify(entries)],
  );
}
