import { readFileSync } from 'node:fs';

import { pack } from '@/content/en';
import { generate } from '@/engine';

import { deflatedModule } from '../../metro.deflate';
import { requestFor } from '../engine/arbitraries';

function asBundled(file) {
    const module = { exports: {} };
    new Function('module', 'require', deflatedModule(file, readFileSync(file)))(module, require);
    return module.exports;
}

test.each(['th/common', 'en/niches/perks', 'zh-Hans/niches/parts'])(
    '%s reads back whole from a phone bundle',
    (name) => {
        const file = `src/content/${name}.json`;
        expect(JSON.stringify(asBundled(file))).toBe(
            JSON.stringify(JSON.parse(readFileSync(file))),
        );
    },
);

test('a deflated table gives the same script', () => {
    const goods = asBundled('src/content/en/niches/goods.json');
    const niches = pack.niches.map((table) => (table.id === goods.id ? goods : table));
    const request = requestFor('our beard oil, $12', { templateId: 'product-seeding' });
    const script = generate(request, { ...pack, niches });
    expect(script).toEqual(generate(request, pack));
    expect(script).not.toEqual(generate(request, { ...pack, niches: [] }));
});
