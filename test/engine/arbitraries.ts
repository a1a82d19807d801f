import fc from 'fast-check';

import { ideaProblem } from '@/domain/idea';
import { LENGTHS, PLATFORMS, STYLES, TEMPLATE_IDS, VIDEO_TYPES } from '@/domain/options';
import { toSingleLine } from '@/domain/text';

import { readIdeaFile } from '../../dev/evaluation/ideaFile';

export const SAMPLE_IDEAS = readIdeaFile('dev/evaluation/ideas.jsonl', 'en');

const AWKWARD_IDEAS = [
    '🙃',
    '👨‍👩‍👧‍👦'.repeat(280),
    'a'.repeat(280),
    '面'.repeat(280),
    '9'.repeat(280),
    '???',
    '"',
    '#',
    '#only #tags',
    '{thing} {title?a|b} [price] <spoon> ~ @@',
    "$& $1 $` $'",
    '<script>alert("x")</script>',
    'constructor',
    '__proto__',
    'https://example.com/a',
    'قطتي تسرق العشاء',
    'बिल्ली और चाय',
    'แมวขโมยปลา',
    '猫がパンを盗んだ',
    '1 tip',
    '0 tips for sleep',
    '999999 ways to fold a shirt',
    'bake bread in 500 steps',
    `steps: ${'stir, chop, pour, wait, '.repeat(11)}eat`,
];

const words = fc.constantFrom(...SAMPLE_IDEAS.flatMap(({ idea }) => idea.split(/[ ，]/)));

const anyIdea = fc
    .oneof(
        fc.constantFrom(...SAMPLE_IDEAS.map(({ idea }) => idea)),
        fc.constantFrom(...AWKWARD_IDEAS),
        fc.array(words, { minLength: 1, maxLength: 40, size: 'max' }).map((all) => all.join(' ')),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 }),
    )
    .map(toSingleLine)
    .filter((idea) => !ideaProblem(idea));

export const anyRequest = (language) =>
    fc.record(
        {
            idea: anyIdea,
            templateId: fc.constantFrom(null, ...TEMPLATE_IDS),
            videoType: fc.constantFrom(...VIDEO_TYPES),
            lengthSec: fc.constantFrom(...LENGTHS),
            platform: fc.constantFrom(...PLATFORMS),
            style: fc.constantFrom(...STYLES),
            language: fc.constant(language),
        },
        { noNullPrototype: true },
    );

export const requestFor = (idea, options = {}) => ({
    idea,
    templateId: null,
    videoType: 'talking-head',
    lengthSec: 30,
    platform: 'tiktok',
    style: 'informative',
    language: 'en',
    ...options,
});
