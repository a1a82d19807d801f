const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/{domain,engine,content,ai,document,dev}/**/*.test.ts'],
            moduleNameMapper,
            transformIgnorePatterns: ['/node_modules/(?!(n2words|expo)/)'],
        },
    ],
};
