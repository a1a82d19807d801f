const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const inNode = {
    testEnvironment: 'node',
    transformIgnorePatterns: ['/node_modules/(?!(n2words|expo)/)'],
};

module.exports = {
    testTimeout: 30_000,
    projects: [
        {
            ...inNode,
            displayName: 'logic',
            testMatch: [
                '<rootDir>/test/{domain,engine,content,ai,document,dev,locales}/**/*.test.ts',
            ],
            moduleNameMapper,
        },
        {
            ...inNode,
            displayName: 'services',
            testMatch: ['<rootDir>/test/services/**/*.test.ts'],
            moduleNameMapper: {
                '^expo-(sqlite|crypto|network|secure-store)$': '<rootDir>/test/services/device/expo-$1',
                '^@/services/export$': '<rootDir>/test/services/device/export',
                ...moduleNameMapper,
            },
        },
        {
            displayName: 'native',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
            moduleNameMapper,
            transformIgnorePatterns: [
                '/node_modules/(?!(@?react-native|@?expo|n2words|standard-navigation))',
                '/node_modules/@react-native/babel-preset/',
            ],
        },
    ],
};
