import { declareValuePlugin, PluginKind } from '@stryker-mutator/api/plugin';

/** A mutant of what `??=` caches would stay in the cache, and make later mutants look caught. */
export const strykerPlugins = [
  declareValuePlugin(PluginKind.Ignore, 'cached-values', {
    shouldIgnore: ({ key, parent }) =>
      key === 'right' && parent.operator === '??=' ? 'It would outlive its test run.' : undefined,
  }),
];
