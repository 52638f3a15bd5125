const reactNative = require('@react-native/eslint-config/flat');

// A folder may import only from those after it.
const LAYERS = [
    'navigation',
    'screens',
    'components',
    'hooks',
    'services',
    'store',
    'storage',
    'native',
    'theme',
    'config',
    'utils',
    'types',
];

const PHONE_ONLY = {
    group: [
        '@/native/android',
        '@/native/specs',
        './android',
        './specs',
        '@notifee/react-native',
        '@react-native-community/datetimepicker',
        '@react-native-community/netinfo',
        'react-native-background-timer',
        'react-native-device-info',
        'react-native-mmkv',
    ],
    message: 'Reach the phone through the Device that the entry point hands in.',
};

const OUTSIDE_FOLDER = {
    regex: '^(\\.\\./|\\./(dev|test|bench)/)',
    message: 'Use @/ across folders. The app imports nothing from dev/, test/ or bench/.',
};

const layersAbove = (layer) => ({
    group: ['OverlayRoot', ...LAYERS.slice(0, LAYERS.indexOf(layer))].map((name) => `@/${name}`),
    message: `Imports point down this list: ${LAYERS.join(', ')}.`,
});

const forbidImports = (files, ...patterns) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_FOLDER, ...patterns] }] },
});

module.exports = [
    { ignores: ['android/', '**/build/', '**/dist/', 'test-results/', 'playwright-report/'] },
    ...reactNative,
    { rules: { curly: 'error', 'no-void': ['error', { allowAsStatement: true }] } },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/ban-ts-comment': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
        },
    },
    {
        files: ['App.tsx', 'src/**'],
        rules: { 'no-console': 'error', 'react-native/no-color-literals': 'error' },
    },
    {
        files: ['App.tsx', 'src/**'],
        ignores: ['src/theme/**', 'src/config/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
                    message: 'Take colours from the theme.',
                },
                {
                    selector: 'Property[key.name=/^font(Size|Family|Weight)$/] > Literal',
                    message: 'Take type from the theme.',
                },
            ],
        },
    },
    forbidImports(['App.tsx', 'src/*.tsx'], PHONE_ONLY),
    ...LAYERS.map((layer) => forbidImports([`src/${layer}/**`], PHONE_ONLY, layersAbove(layer))),
    forbidImports(['src/native/android/**'], layersAbove('native')),
];
