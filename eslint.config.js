const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const DEVELOPMENT_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|e2e|bench)/',
  message: 'Production code must not import development or test modules.',
};

const DEVICE_SDK_IMPORTS = {
  regex:
    '^(expo-(?!font|status-bar)|@rnmapbox/|react-native-health-connect|@react-native-async-storage/|@react-native-community/)|/device/',
  message: 'Only src/services/device imports device SDKs. Use the Services object.',
};

const REACT_IMPORTS = {
  regex: '^(react|react-native|zustand|@tanstack/react-query)$',
  message: 'This layer must run without React.',
};

/** Layers of src/, highest first. A layer imports only from its own group and the groups below. */
const LAYER_GROUPS = [
  { directories: ['screens'], allowsReact: true },
  { directories: ['components', 'hooks', 'stores'], allowsReact: true },
  { directories: ['usecases'], allowsReact: false },
  { directories: ['database', 'services'], allowsReact: false },
  { directories: ['domain'], allowsReact: false },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function createLayerConfig({ directories, allowsReact }, groupIndex) {
  const higherDirectories = LAYER_GROUPS.slice(0, groupIndex).flatMap((group) => group.directories);
  const patterns = [DEVELOPMENT_IMPORTS, DEVICE_SDK_IMPORTS];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${higherDirectories.join('|')})/`,
      message: 'Imports go from higher layers to lower layers only.',
    });
  }
  if (!allowsReact) patterns.push({ ...REACT_IMPORTS, allowTypeImports: true });
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    patterns,
  );
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'no-empty': 'error',
      // TypeScript checks the same, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['src/**'], [DEVELOPMENT_IMPORTS, DEVICE_SDK_IMPORTS]),
  ...LAYER_GROUPS.map(createLayerConfig),
  restrictImports(['index.tsx', 'src/services/device/**'], [DEVELOPMENT_IMPORTS]),
]);
