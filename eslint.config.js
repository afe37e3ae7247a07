const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const valibotInUse = require('./valibot-in-use.json');

// Each layer imports only from the layers after it.
const LAYERS = [
  'app',
  'components',
  'lib/state',
  'lib/platform',
  'lib/storage',
  'lib/report',
  'lib/drawing',
  'lib/wording',
  'lib/rules',
];
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('lib/storage'));

const heavyRoots = ['@expo/vector-icons', '@expo-google-fonts/inter', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one file you need: the package root puts all of it in the bundle.',
}));

const importRules = LAYERS.map((layer, depth) => ({
  files: [`${layer}/**/*.{ts,tsx}`],
  ignores: ['**/*.spec.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: heavyRoots,
        patterns: [
          { regex: '^\\.\\./', message: 'Reach other folders through "@/".' },
          {
            regex: `^@/(${[...LAYERS.slice(0, depth), 'test', 'e2e', 'bench', 'scripts'].join('|')})/`,
            message: 'Imports run one way: see docs/architecture.md.',
          },
          ...(PURE_LAYERS.includes(layer)
            ? [{ regex: '^(react|expo|@react|@expo)', message: 'This layer is plain TypeScript.' }]
            : []),
        ],
      },
    ],
  },
}));

const lacking = (builtIn) => ({ ...builtIn, message: 'Hermes lacks this.' });

const globalsNotInHermes = [
  'AsyncDisposableStack',
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
].map((name) => lacking({ name }));

const propertiesNotInHermes = [
  ...['toSorted', 'groupBy', 'getOrInsert', 'getOrInsertComputed', 'toBase64', 'toHex', 'toArray'].map(
    (property) => ({ property }),
  ),
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    JSON: ['rawJSON', 'isRawJSON'],
    Math: ['f16round', 'sumPrecise'],
    RegExp: ['escape'],
    Uint8Array: ['fromBase64', 'fromHex'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map(lacking);

// As in `map.values().filter(…)`. The `lib` in tsconfig.json refuses the same on an iterator held in a variable.
const iteratorHelper = {
  selector:
    "MemberExpression[property.name!='next'] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']",
  message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
};

const unbundledValibot = {
  selector: `MemberExpression[object.name='v'][property.name!=/^(${valibotInUse.join('|')})$/], ImportDeclaration[source.value='valibot'] > ImportSpecifier`,
  message: 'The bundles hold only what valibot-in-use.json lists. Add it there, and call it as `v.name`.',
};

const localDateParts = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes']
  .flatMap((part) => [`get${part}`, `set${part}`])
  .map((property) => ({ property, message: 'Hermes keeps a stale time zone. Use the Calendar.' }));

module.exports = defineConfig([
  { ignores: ['dist*', '.expo', 'generated', 'android', 'ios', 'test-results'] },
  expo,
  ...importRules,
  {
    files: ['{app,components,lib}/**/*.{ts,tsx}'],
    ignores: ['**/*.spec.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', ...globalsNotInHermes],
      'no-restricted-syntax': [
        'error',
        iteratorHelper,
        unbundledValibot,
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Text|Hint)$/]) > JSXExpressionContainer > Literal',
          message: 'A phone refuses text outside a Text, even a space.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...propertiesNotInHermes,
        ...localDateParts,
        { property: 'localeCompare', message: 'Hermes builds a collator on every call. Compare with <.' },
      ],
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
