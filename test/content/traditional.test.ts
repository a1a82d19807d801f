import { loadPack } from '@/content/packs';
import { toTraditional } from '@/content/zh-Hant';
import { TEMPLATE_IDS } from '@/domain/options';
import { generate } from '@/engine';

import { misconverted } from '../../dev/content/traditional';
import { mixedRequest } from '../../dev/evaluation/mixedOptions';
import { readingCopy } from '../../dev/evaluation/readingCopy';

test('the table converts the whole pack as OpenCC does: `npm run content:traditional`', () => {
    expect(misconverted(toTraditional).slice(0, 5)).toEqual([]);
});

test.each([
    ['看完视频，评论区见。', '看完影片，留言區見。'],
    ['打开菜单，点一碗面。', '打開菜單，點一碗麵。'],
    ['回头发现头发乱了。', '回頭發現頭髮亂了。'],
    [
        '(calm) close: 对着<镜子>说“{title}”，[价格]',
        '(calm) close: 對著<鏡子>說「{title}」，[價格]',
    ],
])('%s becomes %s', (simplified, traditional) => {
    expect(toTraditional(simplified)).toBe(traditional);
});

test('a Traditional idea is read, and what the reader adds is Traditional', async () => {
    const { read } = await loadPack('zh-Hant');
    expect(read('桂花拿鐵，買一送一')).toMatchObject({
        kit: 'coffee',
        slots: { 'thing.this': '這杯桂花拿鐵' },
        facts: [{ kind: 'terms', text: '買一送一' }],
    });
});

test.each([
    ['zh-Hant', '视频剪辑师', '剪輯師'],
    ['zh-Hant', '視頻剪輯師', '影片剪輯師'],
    ['zh-Hans', '視頻剪輯師', '剪辑师'],
])('a %s script keeps %s as it was typed', async (language, typed, converted) => {
    const request = mixedRequest(`${typed}的一天`, 'day-in-life', language, 0);
    const text = readingCopy(generate(request, await loadPack(language)));
    expect(text).toContain(typed);
    expect(text).not.toContain(converted);
});

test.each(TEMPLATE_IDS)(
    'a Traditional %s script keeps none of the commonest Simplified characters',
    async (template) => {
        const copyIn = async (language) =>
            readingCopy(
                generate(mixedRequest('蛋糕', template, language, 2), await loadPack(language)),
            );
        const [simplified, traditional] = [await copyIn('zh-Hans'), await copyIn('zh-Hant')];
        expect(simplified).toMatch(/[这个说镜]/);
        expect(traditional).not.toMatch(/[这个说镜]/);
    },
);
