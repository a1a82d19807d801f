import { expect, test } from '@playwright/test';

import { renderDocument } from '@/document';
import { translatorFor } from '@/lib/i18n';

import { AWKWARD_TEXTS, filledWith, sample } from '../document/sample';

const toMm = (points) => (points * 25.4) / 72;

function show(page, script, uiLanguage = 'en') {
    const source = { title: 'Puncture repair', script };
    return page.setContent(renderDocument('html', source, translatorFor(uiLanguage), uiLanguage));
}

/** Each printed page's size and text, with every piece's distance from the four edges in mm. */
async function print(page) {
    const { getDocumentProxy } = await import('unpdf');
    const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number++) {
        const sheet = await pdf.getPage(number);
        const [, , width, height] = sheet.view;
        const items = (await sheet.getTextContent()).items.filter((item) => item.str.trim());
        const nearest = (distance) => toMm(Math.min(...items.map(distance)));
        pages.push({
            size: [width, height].map((points) => Math.round(toMm(points))),
            text: items.map((item) => item.str).join(' '),
            left: nearest((item) => item.transform[4]),
            right: nearest((item) => width - item.transform[4] - item.width),
            top: nearest((item) => height - item.transform[5] - item.height),
            bottom: nearest((item) => item.transform[5]),
        });
    }
    return pages;
}

test('prints on A4 with 15 mm margins', async ({ page }) => {
    // One unbroken word in tiny type fills whole pages to their very edges.
    await show(page, { ...sample, caption: 'm'.repeat(150_000) });
    await page.addStyleTag({ content: '#caption p { font: 3pt/1 monospace }' });
    const pages = await print(page);

    for (const { size } of pages) expect(size).toEqual([210, 297]);
    for (const edge of ['left', 'right', 'top', 'bottom']) {
        const margin = Math.min(...pages.map((sheet) => sheet[edge]));
        expect(margin, edge).toBeGreaterThan(14.6);
        expect(margin, edge).toBeLessThan(16);
    }
});

test('keeps each shot on one page and repeats the header above it', async ({ page }) => {
    const shots = Array.from({ length: 12 }, (_, at) => ({
        ...sample.shots[0],
        line: `Start${at}. ${'A long line goes on. '.repeat(18)}End${at}.`,
    }));
    await show(page, { ...sample, shots });
    const pages = (await print(page)).filter(({ text }) => /(Start|End)\d/.test(text));

    expect(pages.length).toBeGreaterThan(2);
    expect(pages.flatMap(({ text }) => text.match(/End\d+/g))).toHaveLength(12);
    for (const { text } of pages) {
        expect(text.match(/(?<=Start)\d+/g)).toEqual(text.match(/(?<=End)\d+/g));
        expect(text).toContain('Shot Scene Framing Action Line');
    }
});

test('has the title block, the draft notice, timecodes and checklist boxes', async ({ page }) => {
    await show(page, sample);
    const [{ text }] = await print(page);

    for (const part of [
        'Puncture repair',
        sample.request.idea,
        'Platform: Reels',
        'Length: 15 s',
    ]) {
        expect(text).toContain(part);
    }
    expect(text).toMatch(/This is a draft.*0:00–0:03.*0:11–0:15/);
    await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
    await expect(page.getByRole('checkbox', { checked: false })).toBeVisible();
});

test('shows markup as text and makes no element of it', async ({ page }) => {
    await show(page, filledWith('plain'));
    const elements = await page.locator('*').count();

    for (const text of AWKWARD_TEXTS) {
        await show(page, filledWith(text));
        expect(new Set(await page.locator('section .written').allInnerTexts())).toEqual(
            new Set([text]),
        );
        expect(await page.locator('*').count()).toBe(elements);
    }
});

for (const [uiLanguage, language, headings, lines] of [
    ['en', 'ar', 'ltr', 'rtl'],
    ['ar', 'en', 'rtl', 'ltr'],
]) {
    test(`runs ${uiLanguage} headings ${headings} and ${language} lines ${lines}`, async ({
        page,
    }) => {
        await show(page, filledWith('مرحبا, hello', language), uiLanguage);
        await expect(page.locator('#shots h2')).toHaveCSS('direction', headings);
        await expect(page.locator('td.line p').first()).toHaveCSS('direction', lines);
    });
}
