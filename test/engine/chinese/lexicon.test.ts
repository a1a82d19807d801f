import { lexicon } from '@/content/zh-Hans/lexicon';
import { MEANINGS, OBJECT_KINDS, TRAITS } from '@/engine/brief';
import { createChineseReader } from '@/engine/read/chinese';

import { kits, read } from './reader';

test('Traditional text is read alike and never converted', () => {
    const added = { ...lexicon.added, these: ['這個', '這隻', '這杯'] };
    const readTraditional = createChineseReader({ ...lexicon, added }, kits);
    expect(readTraditional('黑糖拿鐵，買一送一')).toMatchObject({
        kit: 'coffee',
        slots: { 'thing.this': '這杯黑糖拿鐵' },
        facts: [{ kind: 'terms', text: '買一送一' }],
    });
    expect(read('我媽總是催我').slots['cast.you']).toBe('你媽媽');
});

test('the lexicon names only kinds, meanings and traits that exist', () => {
    const traits = [
        ...Object.keys(lexicon.cues),
        ...Object.keys(lexicon.cast).map((group) => `cast:${group}`),
    ];
    const measures = Object.values(lexicon.things)
        .flatMap(Object.keys)
        .filter((key) => key !== 'none');
    expect(OBJECT_KINDS).toEqual(expect.arrayContaining(Object.keys(lexicon.things)));
    expect(MEANINGS).toEqual(expect.arrayContaining(Object.keys(lexicon.meanings)));
    expect(TRAITS).toEqual(expect.arrayContaining(traits));
    expect(lexicon.added.these).toEqual(
        expect.arrayContaining(measures.map((measure) => `这${measure}`)),
    );
});
