// Stryker runs these Jest tests under Mocha, which keeps modules loaded from one mutant to the next
// and stops at the first failure. Jest does neither, and takes several times as long.
// Call mutated code inside a test, not while its file loads: that costs a new process per mutant.
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { uniq } = require('es-toolkit');
const { expect } = require('expect');
const fc = require('fast-check');
const { bind } = require('jest-each');
const jest = require('jest-mock');

/** How the paths of the tests to run begin. Examples come before the slower properties. */
const SUITES = [
  'src/modules/weather/air',
  'src/modules/weather/altitude',
  'src/modules/weather/fetchWeather',
  'src/modules/forms/airForm',
  'src/modules/forms/venueForm',
  'src/modules/logbook/verdicts',
  'src/modules/pit/judgedRuns',
  'src/modules/pit/borrowedAir',
  'src/modules/pit/advice',
  'src/modules/jetting/adapt',
  'src/modules/jetting/options',
  'src/modules/jetting/answer.test',
  'src/modules/jetting/build',
  'src/modules/jetting/circuits/',
  'src/modules/jetting/dayPlan',
  'src/modules/jetting/learning/',
  'src/modules/jetting/answer',
  'test/formats',
  'src/modules/backup/merge',
  'src/modules/backup/review/',
  'src/modules/backup/oldBackups',
  'src/modules/formats/',
  'src/modules/backup/swapping',
];

const testFiles = ['src', 'test']
  .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => path.join(root, file)))
  .filter((file) => file.endsWith('.test.ts'))
  .sort();
const filesOf = (suite) => testFiles.filter((file) => file.startsWith(path.normalize(suite)));

it.each = bind(it, false);
describe.each = bind(describe, false);
Object.assign(globalThis, { expect, jest, test: it });

require('./support/seed');
fc.configureGlobal({ ...fc.readConfigureGlobal(), endOnFailure: true });

for (const file of uniq(SUITES.flatMap(filesOf)))
  describe(file, () => void require(path.resolve(file)));
