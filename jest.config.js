const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const inNode = {
    testEnvironment: 'node',
    transformIgnorePatterns: ['/node_modules/(?!(n2words|opencc-js/dist/esm-lib|expo)/)'],
};

const onPhone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
        // Their "react-native" entries, as in Metro. Worklets cannot be made from the CommonJS ones.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
        ...moduleNameMapper,
    },
    transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@gorhom|@shopify|n2words|opencc-js|standard-navigation))',
        '/node_modules/@react-native/babel-preset/',
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            ...inNode,
            displayName: 'logic',
            testMatch: [
                '<rootDir>/test/{domain,engine,content,ai,document,dev,locales,release}/**/*.test.ts',
            ],
            moduleNameMapper,
        },
        {
            ...inNode,
            displayName: 'services',
            testMatch: ['<rootDir>/test/services/**/*.test.ts'],
            moduleNameMapper: {
                '^expo-(sqlite|crypto|network|secure-store)$':
                    '<rootDir>/test/services/device/expo-$1',
                '^@/services/export$': '<rootDir>/test/services/device/export',
                ...moduleNameMapper,
            },
        },
        onPhone('ios'),
        onPhone('android'),
    ],
};
