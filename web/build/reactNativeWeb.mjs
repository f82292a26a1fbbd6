import { transformAsync } from '@babel/core';
import { rnw } from 'vite-plugin-rnw';

// A browser has no second runtime, so it needs no copy of each worklet's source.
const WORKLETS = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];
const USES_WORKLETS =
  /node_modules[\\/](@gorhom|react-native-reanimated|react-native-worklets)[\\/].*\.js$/;

/** The dev server pre-bundles libraries without Babel, and a sheet needs its worklets to close. */
const workletsForPrebundling = {
  name: 'worklets',
  transform: {
    filter: { id: USES_WORKLETS },
    async handler(code, filename) {
      const options = {
        filename,
        babelrc: false,
        configFile: false,
        plugins: [WORKLETS],
        parserOpts: { plugins: ['jsx'] },
      };
      return (await transformAsync(code, options)).code;
    },
  },
};

// The plugin says `window`, which a worker lacks.
const define = { global: 'globalThis' };

const corrections = {
  name: 'react-native-web-corrections',
  config: () => ({
    define,
    resolve: {
      // As a list, it goes ahead of the alias for `react-native` itself.
      alias: [
        {
          find: 'react-native/Libraries/Image/AssetRegistry',
          replacement: 'react-native-web/dist/modules/AssetRegistry',
        },
      ],
    },
    // Shims would hide an import that does not exist.
    build: { rolldownOptions: { shimMissingExports: false } },
    optimizeDeps: {
      rolldownOptions: {
        shimMissingExports: false,
        transform: { define },
        plugins: [workletsForPrebundling],
      },
    },
  }),
};

/** Runs React Native source and libraries in a browser. */
export function reactNativeWeb() {
  const exclude = /\/node_modules\/(?!react-native|@react-native|@gorhom|@shopify)/;
  return [
    rnw({ exclude, babel: { plugins: ['babel-plugin-react-compiler', WORKLETS] } }),
    corrections,
  ];
}
