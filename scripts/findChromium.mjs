import { accessSync, constants, statSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isProgram(path) {
  try {
    accessSync(path, constants.X_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

/**
 * The browser that Playwright drives: CHROMIUM_PATH if it is set, or else the first one on PATH.
 * @returns {string}
 */
export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (isProgram(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH is "${CHROMIUM_PATH}", which is not an executable file.`);
  }

  const folders = PATH.split(delimiter).filter(Boolean);
  const found = NAMES.flatMap((name) => folders.map((dir) => join(dir, name))).find(isProgram);
  if (found) return found;
  throw new Error(
    `Chromium was not found: none of ${NAMES.join(', ')} is on PATH. ` +
      'Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  );
}
