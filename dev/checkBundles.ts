// Fails on an exported phone bundle that is too large, has mangled a deflated pack, or has code
// from outside the app and its libraries.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { deflated } from '../metro.deflate';
import thai from '../src/content/th/common.json';

const EXPORT = 'dist/phones';
const MOST_MEGABYTES = 12;
/** Metro's own virtual modules have no leading slash. */
const SHIPPED = /^(\/src\/|\/node_modules\/|[^/])/;

const readJson = (file: string): unknown => JSON.parse(readFileSync(join(EXPORT, file), 'utf8'));
const { fileMetadata } = readJson('metadata.json') as {
    fileMetadata: Record<'ios' | 'android', { bundle: string }>;
};

for (const platform of ['ios', 'android'] as const) {
    const { bundle } = fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
    const megabytes = statSync(join(EXPORT, bundle)).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB`);

    assert.ok(megabytes < MOST_MEGABYTES || !bundle.endsWith('.hbc'), 'The bytecode is too large.');
    if (bundle.endsWith('.hbc')) {
        const bytes = Buffer.from(deflated(thai), 'utf16le');
        assert.ok(
            readFileSync(join(EXPORT, bundle)).includes(bytes),
            'A deflated pack was altered.',
        );
    }
    assert.ok(sources.includes('/src/app/_layout.tsx'), 'The source map does not list the app.');
    assert.deepEqual(
        sources.filter((source) => !SHIPPED.test(source)),
        [],
    );
}
