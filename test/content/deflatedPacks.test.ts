import { deflateRawSync } from 'node:zlib';

import thai from '@/content/th/common.json';
import { inflateJson } from '@/lib/inflateJson';

test('a file deflated for a phone bundle reads back whole', () => {
    expect(inflateJson(deflateRawSync(JSON.stringify(thai)).toString('base64'))).toEqual(thai);
});
