/** Each layer of src/ with the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  forms:
    'api components database i18n navigation redux screens services session sync',
  services: 'components database navigation redux screens session sync',
  api: 'components database navigation screens sync',
  database: 'components navigation screens sync',
  sync: 'components navigation screens',
  session: 'components navigation screens',
  'components/ui': 'api database navigation redux screens session sync',
  components: 'screens',
};

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(
  ([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.split(' ').map(name => `./src/${name}`),
  }),
);

const TEST_FILES = ['*.test.ts', '*.test.tsx', '**/testing/**'];

const OUTSIDE_TEXT = 'JSXElement[openingElement.name.name!=/Text$/]';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/test-results',
    'generated',
    '!.*.js',
  ],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'never',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {target: './src', from: './dev'},
              {
                target: ['./src/*', './src/!(services)/**', './src/services/*'],
                from: './src/services/native',
                message: 'Only index.js imports the native services.',
              },
            ],
          },
        ],
        'no-restricted-imports': [
          'error',
          {name: 'date-fns', message: 'Import each function from date-fns/.'},
          {
            name: 'lucide-react-native',
            message: 'Import each icon from lucide-react-native/icons/.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Take colors from src/theme.',
          },
          {
            selector:
              'Property[key.name=/^font(Size|Family|Weight)$/] > Literal',
            message: 'Use a text variant from src/theme.',
          },
          {
            selector: `${OUTSIDE_TEXT} > JSXText[value=/\\S|^ +$/]`,
            message: 'A phone cannot render a string outside <Text>.',
          },
          {
            selector: `${OUTSIDE_TEXT} > JSXExpressionContainer > :matches(Literal[value=type(string)], TemplateLiteral, CallExpression[callee.name="t"])`,
            message: 'A phone cannot render a string outside <Text>.',
          },
          {
            selector:
              'LogicalExpression[operator="&&"][right.type=/^JSX/]:matches([left.name="count"], [left.property.name=/^(length|size|count)$/])',
            message:
              'Compare the number: a 0 would be rendered outside <Text>.',
          },
        ],
      },
    },
    {
      files: ['src/forms/**'],
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
    {files: TEST_FILES, env: {jest: true, node: true}},
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'benchmarks/**'],
      env: {browser: true, node: true},
    },
  ],
};
