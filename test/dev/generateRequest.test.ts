import { parseJob, parseJobLine } from '../../dev/generate/request';

const idea = 'oiling a squeaky gate';

test('an idea alone gets the defaults, and extra fields are ignored', () => {
    expect(parseJob({ idea: ` ${idea}\n`, id: 7, style: null })).toEqual({
        request: {
            idea,
            templateId: null,
            videoType: 'talking-head',
            lengthSec: 30,
            platform: 'tiktok',
            style: 'informative',
            language: 'en',
        },
        regenerate: [],
        format: null,
        ai: null,
    });
});

test('a template fills in the type and style that are not given', () => {
    const { request } = parseJob({ idea, templateId: 'comedy', style: 'calm' });
    expect(request).toMatchObject({ videoType: 'story', style: 'calm' });
});

test('options are read in any case, width or spacing', () => {
    const typed = {
        templateId: 'Store review',
        lengthSec: '６０',
        platform: ' TikTok',
        language: 'zh_hans',
    };
    expect(parseJob({ idea, ...typed }).request).toMatchObject({
        templateId: 'store-review',
        lengthSec: 60,
        platform: 'tiktok',
        language: 'zh-Hans',
    });
});

test('an idea of 280 emoji is within the limit', () => {
    expect(parseJob({ idea: '👍🏽'.repeat(280) }).request.idea).toHaveLength(1120);
});

test.each([
    [{}, 'Type an idea first.'],
    [{ idea: ' \u200b' }, 'Type an idea first.'],
    [{ idea: 'x'.repeat(281) }, 'Keep the idea to 280 characters.'],
    [{ idea: 5 }, '"idea" must be text.'],
    [{ idea, lengthSec: 45 }, '"lengthSec" must be one of 15, 30, 60, 90.'],
    [{ idea, lengthSec: -30 }, '"lengthSec"'],
    [{ idea, templateId: 'constructor' }, '"templateId"'],
    [{ idea, platform: ['reels'] }, '"platform"'],
    [{ idea, language: 'nl' }, '"language"'],
    [{ idea, format: 'pdf' }, '"format"'],
    [{ idea, regenerate: 'shots' }, '"regenerate" must be a list'],
    [{ idea, regenerate: ['title'] }, '"regenerate" must be one of'],
    [{ idea, ai: { key: 'k' } }, '"baseUrl"'],
    [{ idea, length: 60 }, 'Write "length" as "lengthSec".'],
    [{ idea, video_type: 'vlog' }, 'Write "video_type" as "videoType".'],
    [[idea], 'must be a JSON object'],
    [null, 'must be a JSON object'],
])('refuses bad request %#', (input, message) => {
    expect(() => parseJobLine(JSON.stringify(input))).toThrow(message);
});
