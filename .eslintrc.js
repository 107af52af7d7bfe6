const nativeOnlyLibraries = [
  '@invertase/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-android-widget',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-calendar-events',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-quick-actions',
  'react-native-webview',
];

/** Forbids `directory` to import from each of `forbiddenDirectories`. */
function createZone(directory, forbiddenDirectories) {
  return { target: directory, from: forbiddenDirectories };
}

const userInterface = [
  'src/screens',
  'src/navigation',
  'src/components',
  'src/hooks',
];
const state = ['src/store', 'src/sync'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'vendor/', '*.gen.*'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/extensions': ['.ts', '.tsx'],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'navigator',
        ],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              createZone(
                ['App.tsx', 'index.js', 'src'],
                ['dev', 'test', 'e2e'],
              ),
              createZone(
                [...userInterface, ...state, 'src/api', 'src/App.tsx'],
                ['src/platform/native'],
              ),
              createZone(['src/components', 'src/hooks'], ['src/screens']),
              createZone(state, userInterface),
              createZone(
                ['src/api', 'src/platform'],
                [...userInterface, ...state],
              ),
              createZone('src/domain', [
                ...userInterface,
                ...state,
                'src/platform',
              ]),
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/native/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: nativeOnlyLibraries }],
      },
    },
    {
      files: ['benchmarks/**', 'dev/**', 'e2e/**', 'editor/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
