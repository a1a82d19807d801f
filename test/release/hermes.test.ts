import { LANGUAGES } from '@/domain/languages';
import { LENGTHS, TEMPLATE_IDS } from '@/domain/options';
import { SECTION_KINDS } from '@/domain/script';

import { REQUEST } from '../services/launch';

const IDEAS = [
    '3 reasons my goat audits the garden for £12',
    '楼下新开的面馆，一碗18元',
    '朝5時に猫に起こされる',
    'ร้านกาแฟเล็ก ๆ ริมคลอง',
];

const iterator = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const LACKING = [
    [Intl, 'Segmenter PluralRules ListFormat RelativeTimeFormat DisplayNames Locale'],
    [Array.prototype, 'toSorted'],
    [Object, 'groupBy'],
    [Map, 'groupBy'],
    [Set.prototype, 'union intersection difference isSubsetOf isSupersetOf isDisjointFrom'],
    [iterator, 'map filter flatMap find some every reduce forEach take drop toArray'],
];

function removeWhatHermesLacks() {
    for (const [owner, names] of LACKING) for (const name of names.split(' ')) delete owner[name];
    globalThis.RegExp = new Proxy(RegExp, {
        construct(Original, [source, flags]) {
            if (flags?.includes('v')) throw new SyntaxError('Invalid RegExp: Invalid flags');
            return new Original(source, flags);
        },
    });
}

/** Loads the code afresh, and writes, regenerates and exports each idea in each language. */
async function writeScripts() {
    jest.resetModules();
    const { loadPack } = jest.requireActual('@/content/packs');
    const { renderDocument } = jest.requireActual('@/document');
    const { generate, regenerate } = jest.requireActual('@/engine');
    const { translationFor } = jest.requireActual('@/lib/i18n');

    const written = [];
    for (const language of LANGUAGES) {
        const pack = await loadPack(language);
        const { t } = translationFor(language);
        for (const idea of IDEAS) {
            const dealt = (values) => values[written.length % values.length];
            const options = {
                templateId: dealt([null, ...TEMPLATE_IDS]),
                lengthSec: dealt(LENGTHS),
            };
            const script = generate({ ...REQUEST, ...options, idea, language }, pack);
            written.push({
                script,
                regenerated: regenerate(dealt(SECTION_KINDS), script, 1, pack),
                exported: renderDocument('md', { title: idea, script }, t, language),
            });
        }
    }
    return written;
}

test('the engine writes the same scripts without the built-ins that Hermes lacks', async () => {
    const expected = await writeScripts();
    removeWhatHermesLacks();
    expect(() => new Intl.Segmenter()).toThrow();
    expect(() => [].toSorted()).toThrow();
    expect(await writeScripts()).toEqual(expected);
});
