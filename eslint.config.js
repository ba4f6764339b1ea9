const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

/** A folder may import from its own layer and from those below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/hooks'],
  ['stores'],
  ['lib/services', 'lib/db'],
  ['lib/rules', 'lib/counting', 'lib/pose', 'lib/utils'],
  ['types'],
];
const PURE_FOLDERS = LAYERS.slice(-2).flat();
const paths = (folders) => folders.map((folder) => `./${folder}`);

const zones = [
  ...LAYERS.map((folders, index) => ({
    target: paths(folders),
    from: paths([...LAYERS.slice(0, index).flat(), 'server', 'scripts', 'tests', 'bench']),
  })),
  { target: paths(['app', 'components']), from: './lib/db', message: 'Screens call hooks, never SQL.' },
  { target: './lib/db', from: './lib/services' },
  { target: './server', from: paths(LAYERS.slice(0, -2).flat()) },
];

const DEVICE_DATE = 'The device date can be set by the member. Read the trusted clock in lib/services/clock.';
const APP = LAYERS.flat().map((folder) => `${folder}/**`);

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.data', '.expo', 'ios', 'android', 'targets', 'public/litert']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }], 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'bench/**'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: APP,
    rules: { 'no-console': 'error', 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: APP,
    ignores: ['lib/services/clock/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: DEVICE_DATE },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: DEVICE_DATE },
        { selector: "CallExpression[callee.name='Date']", message: DEVICE_DATE },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name=/View$|^(Card|Pressable|Screen|Sheet)$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=/./])',
          message: 'A phone fails on text outside a Text, even a space, though a browser shows it.',
        },
        {
          selector:
            'ImportSpecifier[imported.name=/^(is|startOf|endOf)(Today|Tomorrow|Yesterday|Past|Future|This.+)$|ToNow/]',
          message: DEVICE_DATE,
        },
      ],
    },
  },
  {
    files: PURE_FOLDERS.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|@/|zod$|punycode\\.js$|date-fns|@date-fns/)',
              message: 'This folder is pure: no React, Expo or I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**/*.{js,mjs}', 'bin/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
