// Packages that ship untranspiled ES modules or JSX.
const TRANSPILED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@react-navigation',
    '@sentry/react-native',
    '@shopify/flash-list',
    'standard-navigation',
    'uuid'
];

function createProject(platform, testMatch) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: __dirname,
        testMatch,
        transform: {
            '\\.[jt]sx?$': [
                'babel-jest',
                { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } }
            ]
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
            '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/'
        ],
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js']
    };
}

module.exports = {
    // With a cold cache, the first test also compiles the modules that React Native loads lazily.
    testTimeout: 180_000,
    projects: [
        createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
        createProject('android', ['<rootDir>/test/productionEntry.test.tsx'])
    ]
};
