/** The code that must never make advice leaner or lose data. */
const GUARDED = [
  'jetting/{answer,adapt,build,target,secondOpinion,options,dayPlan}.ts',
  'jetting/{circuits,learning}/*.ts',
  'logbook/verdicts.ts',
  'pit/{judgedRuns,borrowedAir}.ts',
  'weather/{air,airAtTrack,altitude,fetchWeather}.ts',
  'forms/weatherForm.ts',
  'backup/mergeBackup.ts',
  'backup/merge/*.ts',
  'formats/**/*.ts',
];

export default {
  mutate: [...GUARDED.map((files) => `src/modules/${files}`), '!**/*.test.ts'],
  testRunner: 'mocha',
  mochaOptions: { spec: ['test/mutation.js'], require: ['tsx/cjs'] },
  ignorePatterns: ['/android', '/ios', '/dist', '/docs'],
  // Constants are built once, on loading, so each of their mutants would need a new process.
  ignoreStatic: true,
  appendPlugins: ['./test/mutationIgnorer.mjs'],
  ignorers: ['cached-values'],
  // A timeout counts as caught, so a busy machine must not cause one.
  timeoutMS: 30_000,
  reporters: ['progress', 'clear-text', 'html', 'json'],
  clearTextReporter: { reportMutants: false, reportTests: false },
  thresholds: { high: 95, low: 90, break: 90 },
};
