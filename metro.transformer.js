// Deflates the content of a phone's release bundle that mostly stays unread.
const { unstable_transformerPath } = require('expo/metro-config');
const { Buffer } = require('node:buffer');
const { readFileSync } = require('node:fs');

const { deflatedModule } = require('./metro.deflate');

const expo = require(unstable_transformerPath);

function transform(config, root, filename, data, options) {
    const source =
        options.dev || options.platform === 'web' ? null : deflatedModule(filename, data);
    return source
        ? expo.transform(config, root, `${filename}.js`, Buffer.from(source), options)
        : expo.transform(config, root, filename, data, options);
}

/** Metro would otherwise keep modules in a format that the app no longer reads. */
function getCacheKey(...settings) {
    return expo.getCacheKey(...settings) + readFileSync(require.resolve('./metro.deflate'), 'utf8');
}

module.exports = { ...expo, transform, getCacheKey };
