import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { hermesGaps } from './scripts/lib/hermes-gaps.mjs';
import { noImportCircle } from './scripts/lib/no-import-circle.mjs';

/** In the app, a folder imports only from its own layer and those after it. */
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['services', 'stores'], ['lib', 'theme', 'constants']];

const layerZones = APP_LAYERS.slice(1).map((folders, index) => ({
  target: folders.map((folder) => `mobile/${folder}`),
  from: APP_LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((folder) => `mobile/${folder}`)),
  message: `Imports run one way: ${APP_LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
}));

const serverZones = [
  { target: 'server/src/resources', from: ['server/src/commands'] },
  { target: 'server/src/platform', from: ['server/src/commands', 'server/src/resources'] },
].map((zone) => ({ ...zone, message: 'Imports run one way: commands → resources → platform.' }));

const workspaceZones = [
  { target: 'core/src', from: ['server', 'mobile'] },
  { target: 'server/src', from: 'mobile' },
  { target: 'mobile/!(test)/**', from: 'server' },
];

const LOCAL_TIME = '^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$';
const TESTS = ['*/test/**', 'mobile/__mocks__/**', 'e2e/**'];

const restrictedSyntax = [
  {
    selector: `CallExpression > MemberExpression.callee[property.name=/${LOCAL_TIME}/]`,
    message: "The device's zone must never touch a time. Use core's dates and clock.",
  },
  {
    selector:
      ':matches(VariableDeclarator[id.type=ArrayPattern], AssignmentExpression[left.type=ArrayPattern]) > :matches(ArrayExpression, [expression.type=ArrayExpression])',
    message: 'Declare or assign one value a line.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/public/', 'mobile/ios/', 'mobile/android/', 'e2e/results/']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)) },
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      // Reading every package's exports is slow, and tsc checks the same.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...serverZones, ...workspaceZones] }],
      'import/namespace': 'off',
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'one-var': ['error', 'never'],
    },
  },
  {
    files: ['{core,server}/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { local: { rules: { 'no-import-circle': noImportCircle } } },
    rules: {
      'local/no-import-circle': 'error',
      'preserve-caught-error': ['error', { requireCatchParameter: true }],
    },
  },
  {
    files: ['core/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/**/*.web.*', 'mobile/pdf-viewer/page.ts'],
    rules: {
      'no-restricted-globals': ['error', ...hermesGaps.globals],
      'no-restricted-properties': ['error', ...hermesGaps.properties],
      'no-restricted-syntax': ['error', ...restrictedSyntax, hermesGaps.syntax],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['zod', '@crewsched/core/contract'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'zod 4 would add 105 KB to the web build. Forms use zod/v3.',
        })),
      ],
    },
  },
  {
    files: ['mobile/{app,components}/**'],
    ignores: ['mobile/components/ui/{Overlay,keyboard}.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        {
          forbid: [
            { element: 'Modal', message: 'use Overlay, which turns with an iPhone.' },
            { element: 'KeyboardAvoidingView', message: 'use AboveKeyboard, which works edge to edge.' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/{app,components,hooks,lib}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/i18n'], importNames: ['i18n'], message: 'Take `t` from useTranslation, and hand it on.' },
          ],
        },
      ],
    },
  },
  { ignores: ['mobile/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  // A contract schema and its type share a name.
  { files: ['core/src/contract/**'], rules: { '@typescript-eslint/no-redeclare': 'off' } },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': 'off',
    },
  },
);
