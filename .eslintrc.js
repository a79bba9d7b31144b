const DEVELOPMENT_CODE = ['**/dev/**', '**/test/**', 'node:*'];
const NATIVE_WRAPPERS = ['**/native/**'];
const REACT = ['react', 'react-native', 'react-native-*', '@react-native*'];
const REDUX = ['@reduxjs/*', 'react-redux', '**/redux/**'];
const VIEWS = ['**/views/**'];
const RUNTIME = ['**/runtime/**'];
const DOMAIN_DIRECTORIES = [
  'media',
  'mesh',
  'messaging',
  'sos',
  'storage',
  'voice',
];

const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'structuredClone',
  'window',
];
const MISSING_HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'toBase64'},
  {property: 'toHex'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {object: 'Uint8Array', property: 'fromHex'},
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({object: 'Intl', property}),
  ),
];
const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator first.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [...DEVELOPMENT_CODE, ...patterns]},
    ],
  },
});

const upperLayers = [
  ...NATIVE_WRAPPERS,
  ...REACT,
  ...REDUX,
  ...VIEWS,
  ...RUNTIME,
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/screenshots'],
  env: {es2022: true},
  rules: {
    'no-bitwise': 'off',
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**', 'App.js', 'index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS],
        'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
        'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
      },
    },
    restrictImports(['index.js', 'src/native/**'], []),
    restrictImports(
      ['App.js', 'src/views/**'],
      [...NATIVE_WRAPPERS, ...RUNTIME],
    ),
    restrictImports(
      ['src/runtime/**'],
      [...NATIVE_WRAPPERS, ...REACT, ...VIEWS],
    ),
    restrictImports(
      ['src/redux/**'],
      [...NATIVE_WRAPPERS, ...REACT, ...VIEWS, ...RUNTIME],
    ),
    restrictImports(
      DOMAIN_DIRECTORIES.map(directory => `src/${directory}/**`),
      upperLayers,
    ),
    restrictImports(
      ['src/crypto/**', 'src/utils/**'],
      [...upperLayers, ...DOMAIN_DIRECTORIES.map(name => `**/${name}/**`)],
    ),
    {files: ['dev/**', 'test/**'], env: {node: true, browser: true}},
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['*.mjs'],
      parserOptions: {sourceType: 'module', ecmaVersion: 2022},
    },
  ],
};
