const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A folder of src may import from the rows below its own, never from those above. */
const LAYERS = [
    ['app'],
    ['components'],
    ['hooks'],
    ['services', 'stores'],
    ['lib'],
    ['engine', 'content', 'ai', 'document'],
    ['domain', 'locales', 'constants'],
];
/** From this row down, the code also runs in plain Node. */
const FIRST_PURE_LAYER = 5;

const importDirection = LAYERS.map((folders, depth) => ({
    files: folders.map((folder) => `src/${folder}/**`),
    rules: {
        'no-restricted-imports': [
            'error',
            {
                paths: [{ name: 'zod', message: 'Import zod/v3, which is far smaller.' }],
                patterns:
                    depth < FIRST_PURE_LAYER
                        ? []
                        : [
                              {
                                  regex: '^(react|expo|@expo|@react-native)',
                                  message:
                                      'This code runs in Node too. Take what it needs as an argument.',
                              },
                          ],
            },
        ],
        'import/no-restricted-paths': [
            'error',
            {
                zones: [
                    {
                        target: './src',
                        from: [
                            './dev',
                            './test',
                            ...LAYERS.slice(0, depth)
                                .flat()
                                .map((folder) => `./src/${folder}`),
                        ],
                        message: 'Imports point one way: see docs/architecture.md.',
                    },
                ],
            },
        ],
    },
}));

const message = 'Hermes lacks this, so it would pass the tests and crash on a phone.';
const unsupported = {
    files: ['src/**'],
    rules: {
        'no-restricted-properties': [
            'error',
            ...[
                'Segmenter',
                'PluralRules',
                'ListFormat',
                'RelativeTimeFormat',
                'DisplayNames',
                'Locale',
            ].map((property) => ({ object: 'Intl', property, message })),
            ...['toSorted', 'groupBy'].map((property) => ({ property, message })),
        ],
        'no-restricted-syntax': [
            'error',
            { selector: 'Literal[regex.flags=/v/]', message },
            { selector: '[callee.name="RegExp"][arguments.1.value=/v/]', message },
            {
                selector: 'TaggedTemplateExpression[tag.name="tw"][quasi.expressions.length>0]',
                message: 'Call tw() with a string, or React Compiler skips this component.',
            },
        ],
    },
};

module.exports = defineConfig([
    globalIgnores(['dist', '.expo', 'ios', 'android', 'test-results', 'coverage']),
    expo,
    prettier,
    { settings: { 'import/resolver': { typescript: true } } },
    importDirection,
    unsupported,
    {
        files: ['{src,dev}/**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    // fast-check is written as `fc.record(…)`.
    { files: ['test/**'], rules: { 'import/no-named-as-default-member': 'off' } },
    // A logged error could hold the user's key or their text.
    { files: ['src/**'], rules: { 'no-console': 'error' } },
    {
        files: ['*.config.js', 'plugins/**'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
]);
