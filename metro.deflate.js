const { Buffer } = require('node:buffer');
const { deflateRawSync } = require('node:zlib');

const NICHE_TABLE = /^src[\\/]content[\\/][^\\/]+[\\/]niches[\\/].+\.json$/;
/** The rest of English and Chinese is left as it is: inflating it would delay the first script. */
const SMALLER_PACK = /^src[\\/]content[\\/](?!en[\\/]|zh-)[^\\/]+[\\/].+\.json$/;
/** More rows deflate better together, and fewer are quicker to inflate for the sake of one. */
const ROWS_PER_SHARD = 16;

/** Two bytes to a character, which Hermes stores as they are. Base64 would be a third larger. */
function deflated(value) {
    const bytes = deflateRawSync(JSON.stringify(value), { level: 9 });
    return Buffer.concat([bytes, Buffer.alloc(bytes.length % 2)]).toString('utf16le');
}

function tableModule({ rows, ...table }) {
    const shards = Array.from({ length: Math.ceil(rows.length / ROWS_PER_SHARD) }, (_, at) => {
        const some = rows.slice(at * ROWS_PER_SHARD, (at + 1) * ROWS_PER_SHARD);
        return [some.map(([triggers]) => triggers), deflated(some.map((row) => row.slice(1)))];
    });
    return `module.exports = ${JSON.stringify(table)};
module.exports.rows = require('@/lib/inflateRows').inflateRows(${JSON.stringify(shards)});`;
}

/** The source of a module that stands in for a JSON file, or null if the file stays as it is. */
function deflatedModule(filename, data) {
    if (NICHE_TABLE.test(filename)) return tableModule(JSON.parse(data));
    if (!SMALLER_PACK.test(filename)) return null;
    const literal = JSON.stringify(deflated(JSON.parse(data)));
    return `module.exports = require('@/lib/inflateJson').inflateJson(${literal});`;
}

module.exports = { deflated, deflatedModule };
