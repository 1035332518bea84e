const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/*',
    '@react-native-documents/picker',
    'react-native-background-timer',
    'react-native-compass-heading',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-share',
    'react-native-tts',
    '**/native-modules/**',
  ],
  message:
    'Reach the phone through a port. Only src/native-modules imports these.',
};

const STAND_INS = {
  group: ['@test/**', '**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Stand-ins are handed to the app. It never imports them.',
};

const REACT = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    'styled-components',
    '@tanstack/*',
    'jotai/react',
  ],
  message: 'This layer runs with no screen mounted, so it has no React.',
};

const RAW_TOUCHABLES = {
  name: 'react-native',
  importNames: [
    'Button',
    'Pressable',
    'TouchableHighlight',
    'TouchableNativeFeedback',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message: 'Use Tappable, which requires a label and a role.',
};

const VIEW_FOLDERS = ['screens', 'navigation', 'modals', 'components', 'hooks'];

const layersAbove = folders => ({
  group: folders.map(folder => `**/${folder}/**`),
  message: 'Imports run one way: screens, hooks, core, ports, models.',
});

const restrictImports = (files, patterns, paths = [RAW_TOUCHABLES]) => ({
  files,
  excludedFiles: ['*.test.ts', '*.test.tsx', '**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {paths, patterns: [STAND_INS, ...patterns]},
    ],
  },
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  ignorePatterns: ['android/', 'ios/', 'build/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    // A hint on every control is noise. Ours are for what a label cannot say.
    'react-native-a11y/has-accessibility-hint': 'off',
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "MemberExpression[object.name='styled'][property.name=/^(Pressable|Touchable|Button)/]",
        message: RAW_TOUCHABLES.message,
      },
      {
        selector:
          'JSXAttribute[name.name=/FontScaling$|FontSizeMultiplier$|FontSizeToFit$|^numberOfLines$/]',
        message: 'Text follows the system size and is never cut short.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: {node: true, es2022: true},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    restrictImports(['App.tsx', 'src/**'], [NATIVE_LIBRARIES]),
    restrictImports(
      ['src/{hooks,components,modals}/**'],
      [NATIVE_LIBRARIES, layersAbove(['screens'])],
    ),
    restrictImports(['src/components/Tappable.tsx'], [NATIVE_LIBRARIES], []),
    restrictImports(
      ['src/core/**'],
      [NATIVE_LIBRARIES, REACT, layersAbove([...VIEW_FOLDERS, 'osm'])],
    ),
    restrictImports(
      ['src/{atoms,osm,ports,utils,i18n}/**'],
      [NATIVE_LIBRARIES, REACT, layersAbove([...VIEW_FOLDERS, 'core'])],
    ),
    restrictImports(
      ['src/models/**'],
      [
        NATIVE_LIBRARIES,
        REACT,
        layersAbove([...VIEW_FOLDERS, 'core', 'atoms', 'ports']),
      ],
    ),
    restrictImports(
      ['index.js', 'src/native-modules/**'],
      [layersAbove(['screens'])],
    ),
  ],
};
