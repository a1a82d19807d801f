import { onlyRepeats, readHashtagRows } from '@/domain/hashtagRows';
import { hashtagCountProblem, parseHashtags, writtenHashtags } from '@/domain/hashtags';

test.each([
    ['soup', ['#soup']],
    [' ＃汤\n', ['#汤']],
    ['#a #b,#c', ['#a', '#b', '#c']],
    ['खाना', ['#खाना']],
    ['#ＦＵＮ', 'hashtag-duplicate'],
    ['#a #A', 'hashtag-duplicate'],
    ['two words', 'hashtag-space'],
    ['#', 'hashtag-empty'],
])('%j beside #fun reads as %j', (typed, expected) =>
    expect(parseHashtags(typed, ['#fun'])).toEqual(expected),
);

test('in an editor, the later of two equal rows is the duplicate and an empty row is nothing', () => {
    expect(readHashtagRows(['#a #b', ' ', 'B'])).toEqual([
        { tags: ['#a', '#b'], problem: null },
        { tags: [], problem: null },
        { tags: [], problem: 'hashtag-duplicate' },
    ]);
});

test('a list takes 100 tags', () => {
    const hundred = Array.from({ length: 100 }, (_, at) => `#t${at}`).join(' ');
    expect(readHashtagRows([hundred, 'more']).map((row) => row.problem)).toEqual([
        null,
        'list-full',
    ]);
});

test('typed text may be left out only when it adds nothing', () => {
    expect(['#Fun', '#Fun #new', 'a b'].map((typed) => onlyRepeats(typed, ['#fun']))).toEqual([
        true,
        false,
        false,
    ]);
});

test('3 to 10 tags are right', () => {
    expect([2, 3, 10, 11].map(hashtagCountProblem)).toEqual([
        'hashtags-too-few',
        null,
        null,
        'hashtags-too-many',
    ]);
});

test('an engine writes at most five whole, different tags', () => {
    expect(writtenHashtags(["mum's soup", 'MumsSoup', '42', 'ข้าว', 'a', 'b', 'c', 'd'])).toEqual([
        '#mumssoup',
        '#ข้าว',
        '#a',
        '#b',
        '#c',
    ]);
});
