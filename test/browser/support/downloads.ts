import type { Page } from '@playwright/test';
import { gzipSync } from 'node:zlib';

/** Starts noting what the page downloads. The result lists each file so far, with its gzipped size. */
export function watchDownloads(page: Page) {
  const files: Promise<{ path: string; bytes: number }>[] = [];
  page.on('request', (request) => {
    const { protocol, pathname, href } = new URL(request.url());
    if (protocol !== 'http:') return;
    files.push(
      fetch(href)
        .then((response) => response.arrayBuffer())
        .then((body) => ({ path: pathname, bytes: gzipSync(body).length })),
    );
  });
  return () => Promise.all(files);
}
