import type { Files, Outcome, TextFile } from '../files';

/** Long enough for any browser to have started the download. */
const URL_LIFETIME_MS = 60_000;

function download({ name, mimeType, text }: TextFile): Promise<Outcome> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
  return Promise.resolve('saved');
}

export const browserFiles: Files = {
  save: download,

  shareFile: download,

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      const settle = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.addEventListener('change', settle);
      input.addEventListener('cancel', settle);
      // Safari sends no events to an input that is outside the page.
      document.body.appendChild(input).click();
    }),

  async shareText(text) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
      throw error;
    }
  },
};
