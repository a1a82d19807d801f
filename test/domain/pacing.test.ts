import fc from 'fast-check';

import {
    formatSpan,
    parseSeconds,
    splitSeconds,
    sum,
    totalSeconds,
    withSpans,
} from '@/domain/pacing';

const claims = (weights, needs = []) =>
    weights.map((weight, at) => ({ weight, needs: needs[at] ?? 0 }));

describe('splitSeconds', () => {
    test('gives the spare seconds to the largest remainders', () => {
        expect(splitSeconds(27, claims([20, 30, 35, 15]))).toEqual([5, 8, 10, 4]);
    });

    test('holds a light scene at two seconds', () => {
        expect(splitSeconds(12, claims([1, 100, 100]))).toEqual([2, 5, 5]);
    });

    test('follows the lines when they cannot all fit', () => {
        expect(splitSeconds(12, claims([1, 1, 1], [12, 6, 6]))).toEqual([6, 3, 3]);
    });

    test('gives a second each to more scenes than there are seconds', () => {
        expect(splitSeconds(2, claims([1, 2, 3]))).toEqual([1, 1, 1]);
    });

    test('sums to the total in whole seconds, and meets every need that it can', () => {
        const claim = fc.record({
            weight: fc.integer({ min: 1, max: 600 }),
            needs: fc.double({ min: 0, max: 15, noNaN: true }),
        });
        fc.assert(
            fc.property(
                fc.constantFrom(12, 27, 57, 87),
                fc.array(claim, { minLength: 1, maxLength: 12 }),
                (total, all) => {
                    const seconds = splitSeconds(total, all);
                    expect(sum(seconds)).toBe(total);
                    expect(seconds.every((value) => Number.isInteger(value) && value >= 1)).toBe(
                        true,
                    );
                    const needed = all.map(({ needs }) => Math.max(2, Math.ceil(needs)));
                    const met = seconds.every((value, at) => value >= needed[at]);
                    expect(met).toBe(sum(needed) <= total);
                },
            ),
            { seed: 1, numRuns: 1000 },
        );
    });
});

test('scenes follow the hook on the timeline', () => {
    const scenes = [{ seconds: 5 }, { seconds: 60 }];
    expect(withSpans(scenes).map(formatSpan)).toEqual(['0:03–0:08', '0:08–1:08']);
    expect(totalSeconds(scenes)).toBe(68);
});

test.each([
    ['8', 8],
    [' ８ ', 8],
    ['٨', 8],
    ['१२', 12],
    ['๙', 9],
    ['600', 600],
    ['', 'seconds-empty'],
    ['2.5', 'seconds-not-whole'],
    ['1e2', 'seconds-not-whole'],
    ['0', 'seconds-out-of-range'],
    ['-3', 'seconds-out-of-range'],
    ['601', 'seconds-out-of-range'],
])('parseSeconds(%j) is %j', (typed, expected) => {
    expect(parseSeconds(typed)).toBe(expected);
});
