// Stryker runs these Jest tests under Mocha, which keeps modules loaded from one mutant to the next
// and stops at the first failure. Jest does neither, and takes hours.
const { expect } = require('expect');
const fc = require('fast-check');
const { bind } = require('jest-each');
const jest = require('jest-mock');

/** Within each area, the quickest come first. */
const SUITES = [
  'weather/air',
  'weather/altitude',
  'weather/fetchWeather',
  'weather/airAtTrack',
  'forms/airForm',
  'forms/venueForm',
  'logbook/verdicts',
  'jetting/adapt',
  'jetting/options',
  'jetting/jetCard',
  'pit/advice',
  'pit/recall',
  'jetting/build',
  'jetting/answer',
  'jetting/circuits/circuits',
  'jetting/dayPlan',
  'jetting/learning/learn',
  'jetting/answer.property',
  '../../test/formats',
  'backup/merge/sharedSetup',
  'backup/merge/keepOne',
  'backup/review/review',
  'backup/merge/needleNames',
  'backup/mergeBackup',
  'formats/format1/upgrade',
  'backup/swapping',
];

it.each = bind(it, false);
describe.each = bind(describe, false);
Object.assign(globalThis, { expect, jest, test: it });

require('./support/seed');
fc.configureGlobal({ ...fc.readConfigureGlobal(), endOnFailure: true });

for (const suite of SUITES) describe(suite, () => void require(`../src/modules/${suite}.test.ts`));
