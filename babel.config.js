module.exports = {
    presets: ['babel-preset-expo'],
    // Language packs load with import(), which Jest's CommonJS runtime lacks.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
