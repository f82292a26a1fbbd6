import type { Files, Outcome, PickedFile, TextFile } from '../files';

/** Long enough for any browser to have started the download. */
const URL_LIFETIME_MS = 60_000;

function download({ name, mimeType, text }: TextFile): Promise<Outcome> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
  return Promise.resolve('saved');
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      multiple,
    });
    const settle = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? [], toPickedFile));
    };
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    // Safari sends no events to an input that is outside the page.
    document.body.appendChild(input).click();
  });
}

export const browserFiles: Files = {
  save: download,

  shareFile: download,

  pick: async () => (await pickFiles({ multiple: false }))[0] ?? null,

  pickMany: () => pickFiles({ multiple: true }),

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
