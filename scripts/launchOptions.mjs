import { findChromium } from './findChromium.mjs';

/** How tests, benchmarks and screenshots start Chromium. */
export function launchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      // Emulating one on a machine that has none costs more than the app does.
      '--disable-gpu',
      // No name resolves, so nothing can reach a real service by mistake.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  };
}
