// Fails when an exported phone bundle is too large, or holds anything but the app and its libraries.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT = 'dist/phones';
const LIMIT_MB = 12;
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
    console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);

    assert.ok(sources.includes('/src/app/_layout.tsx'), 'The source map does not list the app.');
    assert.deepEqual(
        sources.filter((source) => !SHIPPED.test(source)),
        [],
    );
    // Without bytecode (--no-bytecode) the size is not that of a release.
    if (bundle.endsWith('.hbc'))
        assert.ok(megabytes < LIMIT_MB, `${bundle} is over ${LIMIT_MB} MB.`);
}
