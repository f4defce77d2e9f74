const DEVICE_LIBRARIES = [
  '@kingstinct/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-config',
  'react-native-health-connect',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-vision-camera*',
];

// These work in Chromium and Node, and fail on a tablet.
const HERMES_LACKS = {
  globals: [
    'Buffer',
    'crypto',
    'document',
    'FinalizationRegistry',
    'Iterator',
    'localStorage',
    'ReadableStream',
    'structuredClone',
    'Temporal',
    'TextDecoder',
    'URL',
    'URLSearchParams',
    'window',
  ],
  methods: [
    'toSorted',
    'toArray',
    'formatRange',
    'formatToParts',
    'throwIfAborted',
    'toBase64',
    'union',
    'intersection',
    'difference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ],
  statics: {
    AbortSignal: ['any', 'timeout'],
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Uint8Array: ['fromBase64'],
  },
};
const message = 'Hermes lacks this.';

// The server's areas, from the top. Each imports only from those below it.
const AREAS = [
  'reports',
  'privacy',
  'care',
  'finance',
  'orders',
  'sales',
  'purchasing',
  'patients',
  'health',
  'stock',
  'catalogue',
  'balances',
  'pharmacy',
  'identity',
].map(area => `./server/src/features/${area}`);

// The folders of signed-in screens, from the top, under the same rule.
const SCREEN_FOLDERS = [
  'today',
  'overview',
  'admin',
  'account',
  'workspaces',
  'health',
  'programs',
  'shop',
  'orders',
  'medicines',
  'notices',
  'messaging',
  'analytics',
  'reports',
  'finance',
  'credit',
  'orderQueue',
  'review',
  'dispensing',
  'register',
  'pos',
  'patients',
  'readings',
  'prescriptions',
  'owings',
  'labels',
  'procurement',
  'deliveries',
  'repricing',
  'suppliers',
  'inventory',
  'stocktakes',
  'transfers',
  'recalls',
  'batches',
  'prices',
  'products',
  'safety',
  'cover',
  'insurers',
  'balances',
  'shifts',
  'twins',
].map(folder => `./src/screens/signedIn/${folder}`);

const oneWay = folders =>
  Object.fromEntries(
    folders.slice(1).map((folder, index) => [folder, folders.slice(0, index + 1)]),
  );

const SQL_MESSAGE = 'Use a model. SQL belongs in a feature’s queries.js.';

// Imports run one way: screens → components, hooks → api, redux → domain ← server.
const MAY_NOT_IMPORT = {
  './domain/src': ['./src', './server', './dev'],
  './server/src': ['./src', './dev', './server/test'],
  ...oneWay(AREAS),
  './server/src/db': ['./server/src/features', './server/src/http'],
  './src': ['./server', './dev'],
  './App.js': ['./src/device', './server', './dev'],
  './index.js': ['./server', './dev'],
  './dev': ['./src/device'],
  './src/!(device)/**': ['./src/device'],
  './src/!(navigation)/**': ['./src/navigation'],
  './src/!(navigation|screens)/**': ['./src/screens'],
  ...oneWay(SCREEN_FOLDERS),
  './src/@(api|redux|reminders|utils|device)/**': ['./src/components', './src/hooks'],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'test-results/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/named': 'error',
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
      },
    ],
    'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    'no-nested-ternary': 'error',
    'prefer-const': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['./App.js', './index.js', 'src/**', 'domain/src/**', 'server/src/**', 'dev/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: Object.entries(MAY_NOT_IMPORT).map(([target, from]) => ({ target, from })),
          },
        ],
      },
    },
    {
      files: ['./App.js', './index.js', 'src/**', 'domain/src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...HERMES_LACKS.globals.map(name => ({ name, message })),
        ],
        'no-restricted-properties': [
          'error',
          ...Object.entries(HERMES_LACKS.statics).flatMap(([object, names]) =>
            names.map(property => ({ object, property, message })),
          ),
        ],
        'no-restricted-syntax': [
          'error',
          {
            message,
            selector: `CallExpression[callee.property.name=/^(${HERMES_LACKS.methods.join('|')})$/][callee.object.name!=/^(z|Children)$/]`,
          },
          {
            message: 'Hermes lacks iterator helpers. Spread into an array first.',
            selector:
              'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          },
        ],
      },
    },
    {
      files: ['./App.js', './index.js', 'src/**'],
      excludedFiles: ['src/device/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              { group: DEVICE_LIBRARIES, message: 'Reach the tablet through useDevice().' },
            ],
            paths: [{ name: 'react-native', importNames: ['Alert', 'PermissionsAndroid'] }],
          },
        ],
      },
    },
    {
      files: [
        'server/**',
        'domain/test/**',
        'dev/**',
        'e2e/**',
        'bench/**',
        '__tests__/**',
        '*.config.js',
        '.*.js',
      ].map(glob => (glob.endsWith('**') ? `${glob}/*.js` : glob)),
      env: { node: true },
    },
    {
      files: ['server/src/**'],
      excludedFiles: ['server/src/db/*.js', 'server/src/jobs/queue.js', '**/queries.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/db/query.js', '**/db/rowsAsTable.js', 'sql-template-tag'],
                message: SQL_MESSAGE,
              },
            ],
            paths: [{ name: 'sequelize', importNames: ['literal'], message: SQL_MESSAGE }],
          },
        ],
        'no-restricted-properties': [
          'error',
          ...['query', 'literal'].map(property => ({
            object: 'sequelize',
            property,
            message: SQL_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['server/test/**'],
      excludedFiles: ['server/test/faults/processes/*'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/startProcess.js', '**/serverProcess.js'],
                message: 'A further server needs the connections that only faults/processes/ has.',
              },
            ],
          },
        ],
      },
    },
    { files: ['server/**/*.js'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    { files: ['*.mjs'], env: { node: true }, parserOptions: { ecmaVersion: 'latest' } },
    { files: ['dev/**/*.js', 'e2e/**/*.js', 'bench/**/*.js'], env: { browser: true } },
  ],
};
