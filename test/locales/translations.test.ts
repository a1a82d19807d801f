import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/domain/languages';
import { translationFor, translatorFor } from '@/lib/i18n';
import { LOCALES } from '@/locales';
import en from '@/locales/en.json';

/** Each key with its text, or its set of plural forms. */
function flatten(tree, prefix = '') {
    return Object.entries(tree).flatMap(([name, value]) =>
        typeof value === 'string' || 'other' in value
            ? [[prefix + name, value]]
            : flatten(value, `${prefix}${name}.`),
    );
}

const ENGLISH = new Map(flatten(en));
const placeholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

test('every locale file is a registered language', () => {
    const files = readdirSync('src/locales').filter((name) => name.endsWith('.json'));
    expect(files.sort()).toEqual(
        LANGUAGES.filter((language) => LOCALES[language])
            .map((language) => `${language}.json`)
            .sort(),
    );
});

test('every key is used', () => {
    const source = readdirSync('src', { recursive: true })
        .filter((name) => /\.tsx?$/.test(name))
        .map((name) => readFileSync(`src/${name}`, 'utf8'))
        .join('\n');
    // A key is spelt out, or built from its group and a value that the code names.
    const isUsed = (key) => {
        const [, group, name] = key.match(/(.*)\.(.*)/);
        return (
            source.includes(`'${key}'`) ||
            (source.includes(`\`${group}.\${`) && new RegExp(`['"]${name}['"]`).test(source))
        );
    };
    expect([...ENGLISH.keys()].filter((key) => !isUsed(key))).toEqual([]);
});

describe.each(Object.keys(LOCALES))('%s', (language) => {
    const entries = flatten(LOCALES[language]());

    test('has the keys that English has, and no others', () => {
        const shape = (list) => list.map(([key, value]) => `${key}: ${typeof value}`).sort();
        expect(shape(entries)).toEqual(shape([...ENGLISH]));
    });

    test('has the same placeholders', () => {
        for (const [key, value] of entries) {
            const expected = placeholders(ENGLISH.get(key).other ?? ENGLISH.get(key));
            // A form for one particular number may spell that number out.
            const forms =
                typeof value === 'string'
                    ? [value]
                    : [value.other, ...Object.values(value).map((form) => `${form}{{count}}`)];
            for (const form of forms) expect([key, placeholders(form)]).toEqual([key, expected]);
        }
    });

    test('has and picks the plural form that each count takes', () => {
        const rules = new Intl.PluralRules(language);
        const asWritten = { seconds: '{{seconds}}', platform: '{{platform}}' };
        for (const [key, forms] of entries.filter(([, value]) => typeof value !== 'string')) {
            for (const count of [1, 2, 3, 5, 11, 21, 100]) {
                const expected = forms[rules.select(count)]?.replaceAll('{{count}}', count);
                expect([key, translatorFor(language)(key, { ...asWritten, count })]).toEqual([
                    key,
                    expected,
                ]);
            }
        }
    });
});

test('a value that looks like a placeholder stays text', () => {
    expect(translatorFor('en')('document.labelled', { label: '{{value}} $&', value: 'x' })).toBe(
        '{{value}} $&: x',
    );
});

test('a date is a word, a day, or a day with its year', () => {
    const now = new Date(2031, 2, 1, 9);
    const days = [
        new Date(2031, 2, 1),
        new Date(2031, 1, 28, 23),
        new Date(2031, 0, 4),
        new Date(2030, 0, 4),
    ];
    expect(days.map((day) => translationFor('en').formatDay(day, now))).toEqual([
        'Today',
        'Yesterday',
        'Jan 4',
        'Jan 4, 2030',
    ]);
    expect(translationFor('ja').formatDay(days[2], now)).toBe('1月4日');
    expect(translationFor('de').formatNumber(2.5)).toBe('2,5');
});
