// Deflates the content of a phone's release bundle that mostly stays unread.
const { unstable_transformerPath } = require('expo/metro-config');
const { Buffer } = require('node:buffer');

const { deflatedModule } = require('./metro.deflate');

const expo = require(unstable_transformerPath);

function transform(config, root, filename, data, options) {
    const source =
        options.dev || options.platform === 'web' ? null : deflatedModule(filename, data);
    return source
        ? expo.transform(config, root, `${filename}.js`, Buffer.from(source), options)
        : expo.transform(config, root, filename, data, options);
}

module.exports = { ...expo, transform };
