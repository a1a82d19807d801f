import * as fc from 'fast-check';

import { safeFileName } from '@/document';

test.each([
    ['Puncture repair', 'Puncture repair.md'],
    ['../a/b: "c"?', 'a b c.md'],
    ['..\\..\\x', 'x.md'],
    ['🚲🔧', '🚲🔧.md'],
    ['补胎：当天取车', '补胎：当天取车.md'],
    ['إصلاح الإطار', 'إصلاح الإطار.md'],
    ['only [price] ^_^', 'only price _.md'],
    ['two\nlines\u0000', 'two lines.md'],
    ['photo\u202egpj.exe', 'photogpj.exe.md'],
    ['wait for it... ', 'wait for it.md'],
    ['CON', 'CON_.md'],
    ['nul.old', 'nul_.old.md'],
    ['con leche', 'con leche.md'],
    ['???', 'Shotbeat.md'],
    ['..', 'Shotbeat.md'],
    ['\u200d', 'Shotbeat.md'],
])('%j is saved as %j', (title, name) => {
    expect(safeFileName(title, 'md')).toBe(name);
});

test('a title of many bytes is cut between characters', () => {
    expect(safeFileName('👨‍👩‍👧‍👦'.repeat(80), 'pdf')).toBe(`${'👨‍👩‍👧‍👦'.repeat(8)}.pdf`);
});

test('any title gives one visible file within 255 bytes', () => {
    const titles = fc.oneof(
        fc.string(),
        fc.string({ unit: 'binary', maxLength: 160, size: 'max' }),
    );
    const isSafe = (title) => {
        const name = safeFileName(title, 'txt');
        expect(name).toMatch(/^(?![. ])[^\\/:*?"<>|\p{Cc}]+\.txt$/u);
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
    };
    fc.assert(fc.property(titles, isSafe), { seed: 5 });
});
