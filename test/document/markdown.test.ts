import * as fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { renderDocument } from '@/document';
import { toListItems } from '@/domain/script';
import { translatorFor } from '@/lib/i18n';

import { AWKWARD_TEXTS, filledWith, sample, SECTIONS } from './sample';

const parser = new MarkdownIt({ html: true });

/** Anything but text and line breaks shows up under its token's name, and so fails a comparison. */
function shownText(token) {
    if (token.type === 'text') return token.content;
    return token.type === 'hardbreak' || token.content === '<br>' ? '\n' : `{${token.type}}`;
}

/** Each piece of text that a reader sees, under the tags around it. */
function readBack(script, title = 'Puncture repair') {
    const markdown = renderDocument('md', { title, script }, translatorFor('en'), 'en');
    const found = {};
    const open = [];
    for (const token of parser.parse(markdown, {})) {
        if (token.nesting === 1) open.push(token.tag);
        else if (token.nesting === -1) open.pop();
        else
            (found[open.join(' ')] ??= []).push(
                (token.children ?? [token]).map(shownText).join(''),
            );
    }
    return found;
}

const timed = (timecodes, seconds) => `{strong_open}${timecodes}{strong_close} · ${seconds} s`;

function expectSameText(text) {
    expect(readBack(filledWith(text), text)).toEqual({
        h1: [text.replace(/\s+/g, ' ')],
        h2: SECTIONS,
        'blockquote p': [expect.stringContaining('This is a draft.')],
        p: [timed('0:00–0:03', 3), text, text, '#bikerepair #puncture #cycling'],
        'ol li p': ['0:03–0:07', '0:07–0:11', '0:11–0:15'].map(
            (timecodes) => `${timed(timecodes, 4)} · ${text}\n${text}`,
        ),
        'table thead tr th': ['Shot', 'Scene', 'Framing', 'Action', 'Line'],
        'table tbody tr td': [
            ['1', '1', 'Wide', text, text],
            ['2', '2', 'Top-down', text, text],
            ['3', '2', 'Close-up', text, text],
            ['4', '3', 'POV', text, text],
        ].flat(),
        'ul li p': [
            [`Idea: ${text}`, 'Platform: Reels', 'Length: 15 s'],
            [`On screen: ${text}`, 'Framing: Extreme close-up', `Action: ${text}`],
            [text, text, text],
            [`${text} (hook, scenes 1, 3)`, `${text} (scene 2)`],
            [`[x] ${text}`, `[ ] ${text}`],
        ].flat(),
    });
}

test('has eight section headings and a numbered table row for each shot', () => {
    expectSameText('Plain words');
});

test.each(AWKWARD_TEXTS)('gives %j back as the same text from every field', expectSameText);

test('gives any mix of markup back as the same text', () => {
    const piece = fc.constantFrom(
        ...'\\`*_{}[]()<>#+-.!|~&=:;$"\' \t\n\u00a0a1字',
        ...['\n\n', '    ', '```', '---', '1. ', '<br>', '&lt;', 'http://', '😀'],
    );
    const texts = fc
        .array(piece, { minLength: 1, maxLength: 12 })
        .map((pieces) => pieces.join('').trim())
        .filter((text) => text !== '');
    fc.assert(fc.property(texts, expectSameText), { seed: 5, numRuns: 400 });
});

test('leaves ordinary punctuation unescaped', () => {
    const text = "R&D's no. 1 tip: $4.50 (really!) - 50% off, #1 at [price].";
    const source = { title: 'Tip', script: filledWith(text) };
    expect(renderDocument('md', source, translatorFor('en'), 'en')).toContain(`\n${text}\n`);
});

test('reads Windows and old Mac line ends as line breaks', () => {
    expect(readBack(filledWith('a\r\nb\rc'))).toEqual(readBack(filledWith('a\nb\nc')));
});

test('keeps underscores in hashtags as text', () => {
    const script = { ...sample, hashtags: toListItems('tag', ['#_a_', '#b_c']) };
    expect(readBack(script).p.at(-1)).toBe('#_a_ #b_c');
});

test('keeps the heading of an emptied section and says that it is empty', () => {
    const found = readBack({ ...sample, shots: [], props: [], caption: '', hashtags: [] });
    expect(found.h2).toEqual(SECTIONS);
    expect(found.p.filter((text) => text === 'Nothing here yet.')).toHaveLength(4);
});
