const TESTS = '\\.test\\.tsx?$';
const LAYERS = ['utils', 'modules', 'context', 'components', 'screens'];

const oneWay = LAYERS.map((layer, index) => ({
  name: `${layer}-imports-downwards`,
  comment: 'Imports run one way: screens → components → context → modules → utils.',
  from: { path: `^src/${layer}/`, pathNot: TESTS },
  to: { path: `^src/(${[...LAYERS.slice(index + 1), 'App'].join('|')})` },
}));

/** Each may import only those before it, types included. */
const MODULES = [
  'device',
  'weather',
  'jetting',
  'logger',
  'i18n',
  'circuits',
  'logbook',
  'preferences',
  'pit',
  'wording',
  'history',
  'forms',
  'formats',
  'store',
  'backup',
];

const modulesOneWay = MODULES.map((folder, index) => ({
  name: `${folder}-imports-earlier-modules`,
  from: { path: `^src/modules/${folder}/`, pathNot: TESTS },
  to: {
    path: '^src/modules/',
    pathNot: `^src/modules/(${MODULES.slice(0, index + 1).join('|')})/`,
  },
}));

const rules = [
  ...oneWay,
  ...modulesOneWay,
  {
    name: 'every-module-has-its-place',
    comment: 'Add a new folder to MODULES.',
    from: {},
    to: { path: '^src/modules/[^/]+/', pathNot: `^src/modules/(${MODULES.join('|')})/` },
  },
  {
    name: 'screens-stand-alone',
    comment: 'What two screens share belongs in components.',
    from: { path: '^src/screens/([^/]+)/', pathNot: TESTS },
    to: { path: '^src/screens/[^/]+/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'no-stand-ins-in-a-release',
    from: { pathNot: ['^(dev|test|bench)/', TESTS] },
    to: { path: ['^(dev|test|bench)/', TESTS] },
  },
  {
    name: 'live-services-are-handed-in',
    comment: 'Only entry points and tests import a live/ folder.',
    from: { path: '^src/', pathNot: ['/live/', TESTS] },
    to: { path: '^src/.*/live/' },
  },
  {
    name: 'modules-are-plain-typescript',
    from: { path: '^src/(modules|utils)/', pathNot: ['/live/', TESTS] },
    to: { path: 'node_modules/.*react' },
  },
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
