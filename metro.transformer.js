// Deflates the smaller packs in a phone's release bundle, where most stay unread.
const { unstable_transformerPath } = require('expo/metro-config');
const { Buffer } = require('node:buffer');
const { deflateRawSync } = require('node:zlib');

const expo = require(unstable_transformerPath);

/** English and Chinese are left as they are: inflating them would delay the first script. */
const DEFLATED = /^src[\\/]content[\\/](?!en[\\/]|zh-)[^\\/]+[\\/].+\.json$/;

function transform(config, root, filename, data, options) {
    if (options.dev || options.platform === 'web' || !DEFLATED.test(filename)) {
        return expo.transform(config, root, filename, data, options);
    }
    const packed = deflateRawSync(JSON.stringify(JSON.parse(data)), { level: 9 });
    const source = `module.exports = require('@/lib/inflateJson').inflateJson('${packed.toString('base64')}');`;
    return expo.transform(config, root, `${filename}.js`, Buffer.from(source), options);
}

module.exports = { ...expo, transform };
