import { captionFits, shortenToFit } from '@/domain/caption';
import { ideaProblem } from '@/domain/idea';
import { systemLanguage } from '@/domain/languages';
import { searchProjects } from '@/domain/search';
import { copyTitle, defaultTitle, titleLanguage } from '@/domain/title';
import { suggestLanguage } from '@/domain/writingSystems';

const FAMILY = '👨‍👩‍👧';

test.each([
    ['nothing', '', 'idea-empty'],
    ['only what cannot be seen', ' \n\u3000\u200b\u3164', 'idea-empty'],
    ['280 emoji in spaces', `  ${FAMILY.repeat(280)}\n`, null],
    ['281 letters with marks', 'e\u0301'.repeat(281), 'idea-too-long'],
])('an idea of %s', (_, idea, problem) => expect(ideaProblem(idea)).toBe(problem));

test('a title is the first 40 characters on one line, with no emoji split', () => {
    expect(defaultTitle(`a\nb${FAMILY.repeat(50)}`)).toBe(`a b${FAMILY.repeat(37)}`);
});

test('the title of a copy stays within 80 characters', () => {
    const mark = (title) => `${title} (copy)`;
    expect(copyTitle('Soup', mark)).toBe('Soup (copy)');
    expect(copyTitle(FAMILY.repeat(80), mark)).toBe(`${FAMILY.repeat(72)}… (copy)`);
});

test('a title takes its direction from its own writing system', () => {
    expect(titleLanguage({ title: '3 soups', language: 'ar' })).toBe('en');
    expect(titleLanguage({ title: '3 Suppen', language: 'de' })).toBe('de');
});

test('a caption shares its limit with its tags, and its first line may have to be a title', () => {
    expect(captionFits('c'.repeat(94), 'shorts', ['#soup'])).toBe(true);
    expect(captionFits('c'.repeat(95), 'shorts', ['#soup'])).toBe(false);
    expect(captionFits(`${'c'.repeat(40)}\nmore`, 'xiaohongshu', [])).toBe(true);
    expect(captionFits('汤'.repeat(21), 'xiaohongshu', [])).toBe(false);
    expect(shortenToFit('Leek and potato, with bread', (text) => text.length <= 20)).toBe(
        'Leek and potato…',
    );
});

test.each([
    ['Crème Brûlée', 'ＢＲＵＬＥＥ  creme', true],
    ['Phở Đà Nẵng', 'pho da nang', true],
    ['Straße in İzmir, ılık', 'strasse izmir ilik', true],
    ['Mum’s soup', "mum's", true],
    ['街角的生煎包', '生煎', true],
    ['パンケーキ', 'ﾊﾟﾝ', true],
    ['قَهْوَة ٣', 'قهوة 3', true],
    ['50% off', '%', true],
    ['Soup', '%', false],
    ['Soup', 's_up', false],
    ['パン', 'ハン', false],
    ['काम', 'कम', false],
])('searching %j for %j: %j', (text, query, found) => {
    const projects = [
        { title: text, idea: '' },
        { title: '', idea: text },
    ];
    expect(searchProjects(projects, query)).toEqual(found ? projects : []);
});

test.each([
    [['nl-NL', 'pt-PT', 'de'], 'pt-BR'],
    [['zh-HK'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['in_ID'], 'id'],
    [['sv'], 'en'],
])('a device set to %j gets %s', (tags, language) => expect(systemLanguage(tags)).toBe(language));

test.each([
    ['街角的 iPhone 维修店', 'en', 'zh-Hans'],
    ['駅前のパン屋', 'zh-Hans', 'ja'],
    ['Suppe des Tages', 'en', null],
    ['🍲 123', 'ar', null],
])('for %j in %s, the language offered is %s', (idea, current, offered) =>
    expect(suggestLanguage(idea, current)).toBe(offered),
);
