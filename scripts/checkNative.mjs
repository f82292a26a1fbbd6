// Checks the parts of an iOS and an Android release that need neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './native/bundle.mjs';
import { checkAutolinking, checkCodegen } from './native/libraries.mjs';

const folder = mkdtempSync(join(tmpdir(), 'spillo-native-'));
try {
  for (const check of [checkAutolinking, checkCodegen, checkBundle]) {
    for (const platform of ['ios', 'android']) {
      try {
        console.log(`ok    ${platform}: ${check(platform, folder)}`);
      } catch (error) {
        console.error(`FAIL  ${platform}: ${error.message}`);
        process.exitCode = 1;
      }
    }
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
