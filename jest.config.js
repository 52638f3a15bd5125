const UNTRANSPILED = [
    '@?react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'reanimated-color-picker',
    'standard-navigation',
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')}))`],
};
