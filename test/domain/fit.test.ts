import { patchItem } from '@/domain/editing';
import { fitToLength, hookFit, sceneFit } from '@/domain/fit';
import { hookCap, SPEAKING_RATES, speechSeconds } from '@/domain/speech';

import { SCRIPT } from './sample';

const LETTERS = {
    'zh-Hans': '汤',
    'zh-Hant': '湯',
    ja: 'あ',
    ko: '국',
    ru: 'щ',
    ar: 'ش',
    hi: 'क',
    th: 'ก',
};

test.each(Object.keys(SPEAKING_RATES))(
    'in %s, a hook fits up to its cap and no further',
    (language) => {
        const line = (length) => (LETTERS[language] ?? 'a').repeat(length);
        expect(hookFit(line(hookCap(language)), language)).toEqual({
            spoken: 3,
            available: 3,
            cut: null,
        });
        expect(hookFit(line(hookCap(language) + 1), language).cut).toMatchObject({ amount: 1 });
    },
);

test('cutting as many characters as an overrun says makes the line fit', () => {
    const line = '汤'.repeat(40);
    for (const fit of [
        (text) => hookFit(text, 'zh-Hans'),
        (text) =>
            sceneFit(
                { id: 'a', seconds: 4 },
                {
                    shots: [{ sceneId: 'a', line: text }],
                    blanks: [],
                    request: { language: 'zh-Hans' },
                },
            ),
    ]) {
        const { amount, unit } = fit(line).cut;
        expect(unit).toBe('characters');
        expect(fit(line.slice(amount)).cut).toBeNull();
        expect(fit(line.slice(amount - 1)).cut).not.toBeNull();
    }
});

test('mixed text, numbers and blanks each take their own time', () => {
    expect(speechSeconds('soup 好喝', 'en')).toBeCloseTo(
        speechSeconds('soup', 'en') + speechSeconds('好喝', 'zh-Hans'),
    );
    expect(speechSeconds('77', 'en')).toBeCloseTo(speechSeconds('seventy seven', 'en'));
    expect(speechSeconds('[price]', 'en', SCRIPT.blanks)).toBe(1.5);
});

test('fitting reaches the length and gives a wordy scene its time', () => {
    const script = {
        ...SCRIPT,
        shots: patchItem(SCRIPT.shots, 'b1', { line: 'stir '.repeat(19) }),
    };
    const fitted = fitToLength(patchItem(script.scenes, 'a', { seconds: 40 }), script);
    expect(fitted.map((scene) => scene.seconds)).toEqual([3, 7, 2]);
    expect(fitted.map((scene) => sceneFit(scene, script).cut)).toEqual([null, null, null]);
});
