import { readFile } from 'node:fs/promises';

import MarkdownIt from 'markdown-it';
import { extractText, getDocumentProxy } from 'unpdf';

import { App } from '../../dev/browser/app';
import de from '../../src/locales/de.json';
import {
    addKey,
    edit,
    expect,
    goOffline,
    IDEA,
    readSections,
    sceneSeconds,
    SECTIONS,
    test,
} from './fixtures';

test('1. Empty start', async ({ app }) => {
    await goOffline(app);
    await expect(app.text('No projects yet')).toBeVisible();
    await app.button('New script').click();
    await expect(app.field('Idea')).toBeVisible();
});

test('2. Offline generation', async ({ app, page }) => {
    await goOffline(app);
    await app.generate(IDEA, ['Comedy', '30 s', 'Reels', 'Instant']);
    await expect(page.getByRole('region').getByRole('heading')).toHaveText(SECTIONS);
    const seconds = await sceneSeconds(app);
    expect(seconds).toHaveLength(4);
    expect(seconds.reduce((total, each) => total + each, 3)).toBe(30);
    await expect(page.getByTestId('total')).toHaveText('30 of 30 s');
    await expect(app.text('Comedy · Funny · Reels')).toBeVisible();
    await expect(app.text('This is a draft.')).toBeVisible();
});

test('3. Idea validation', async ({ app }) => {
    await app.fillForm('    ');
    await expect(app.button('Generate')).toBeDisabled();
    await expect(app.alert('Type an idea first.')).toBeVisible();
});

test('4. Single-section regenerate', async ({ app }) => {
    await app.generate(IDEA, ['Comedy']);
    await edit(app, 'Caption', 'Caption', 'A caption of my own');
    const before = await readSections(app);
    await app.button('Regenerate Shots').click();
    await expect(app.button('Undo')).toBeVisible();
    const after = await readSections(app);
    expect(after.Shots).not.toBe(before.Shots);
    expect(after.Caption).toContain('A caption of my own');
    expect(after).toEqual({ ...before, Shots: after.Shots });
});

test('5. Saving and reopening', async ({ app, page, context }) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button(/^Rename/).click();
    await app.answer('The sock case');
    await edit(app, 'Props', 'Item 1', 'A striped sock');
    const saved = await readSections(app);
    await page.close();

    const relaunched = new App(await context.newPage());
    await relaunched.launch();
    await relaunched.projects.filter({ hasText: 'The sock case' }).click();
    await expect(relaunched.section('Props')).toContainText('A striped sock');
    expect(await readSections(relaunched)).toEqual(saved);
});

test('6. Hashtag rules', async ({ app }) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button('Edit Hashtags').click();
    for (const tag of ['#fun', '#Fun']) {
        await app.field('New hashtag').fill(tag);
        await app.button('Add').click();
    }
    await expect(app.alert('Duplicate')).toBeVisible();
    await app.saveEdit();
    await expect(app.section('Hashtags').getByText(/^#fun$/i)).toHaveText(['#fun']);
});

test('7. Markdown export', async ({ app, page }) => {
    await app.generate(IDEA, ['Comedy']);
    const shotCount = await page.getByTestId('shot').count();
    await app.button('Export').click();
    const [file] = await Promise.all([
        page.waitForEvent('download'),
        app.button(/^Markdown file/).click(),
    ]);
    expect(file.suggestedFilename()).toBe(`${IDEA}.md`);

    await page.goto('about:blank');
    await page.setContent(new MarkdownIt().render(await readFile(await file.path(), 'utf8')));
    await expect(page.locator('h2')).toHaveText(SECTIONS);
    await expect(page.locator('tbody td:first-child')).toHaveText(
        Array.from({ length: shotCount }, (_, position) => String(position + 1)),
    );
});

test('8. PDF export', async ({ app, page, context }) => {
    await app.generate(IDEA, ['Comedy', 'Reels']);
    const itemCount = await page.getByRole('checkbox').count();
    await app.button('Export').click();
    await app.button(/^Print \/ A4 PDF/).click();

    const preview = await context.newPage();
    await preview.setContent(await page.locator('iframe').getAttribute('srcdoc'));
    await expect(preview.getByRole('checkbox')).toHaveCount(itemCount);
    const pdf = await getDocumentProxy(
        new Uint8Array(await preview.pdf({ preferCSSPageSize: true })),
    );
    const [, , width, height] = (await pdf.getPage(1)).view;
    expect([width, height].map((points) => Math.round((points / 72) * 25.4))).toEqual([210, 297]);
    const { text } = await extractText(pdf, { mergePages: true });
    for (const part of [IDEA, 'Reels', '30 s', 'This is a draft.']) expect(text).toContain(part);
});

test('9. AI with no key', async ({ app }) => {
    await app.tab('New').click();
    await expect(app.option('AI')).toBeDisabled();
    await app.button('Add a key in Settings').click();
    await expect(app.tab('Settings')).toHaveAttribute('aria-selected', 'true');
});

test('10. Bad key', async ({ app, provider }) => {
    await app.generate(IDEA, ['Comedy']);
    const earlier = await readSections(app);
    await app.button('Back').click();

    await addKey(app, provider.baseUrl, 'not-a-key-it-knows');
    await app.fillForm('My parrot heckles my piano practice', ['AI']);
    await app.button('Generate').click();
    await expect(app.text('Key not accepted')).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
    await app.button('Use Instant').click();
    await expect(app.section('Shots')).toContainText('parrot');

    await app.button('Back').click();
    await expect(app.projects).toHaveCount(2);
    await app.projects.filter({ hasText: IDEA }).click();
    expect(await readSections(app)).toEqual(earlier);
});

test('11. Interface language', async ({ app, page }) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button('Back').click();
    await app.tab('Settings').click();
    let restarts = 0;
    page.on('load', () => restarts++);
    await app.pick('Language', 'Deutsch');

    await expect(app.text(de.settings.privacyStatement)).toBeVisible();
    await app.tab(de.newScript.tab).click();
    await expect(app.button(de.newScript.generate)).toBeVisible();
    await expect(app.option(de.styles.funny)).toBeVisible();
    await expect(app.button(`${de.newScript.language} Deutsch`)).toBeVisible();
    await app.tab(de.projects.title).click();
    await app.projects.filter({ hasText: de.dates.today }).click();
    await expect(page.getByRole('region').getByRole('heading')).toHaveText(
        Object.values(de.sections),
    );
    await expect(app.section(de.sections.shots)).toContainText('dog');
    expect(restarts).toBe(0);
});

test('12. Deletion', async ({ app, page }) => {
    for (const idea of [IDEA, 'My goat audits the garden']) {
        await app.generate(idea, ['Comedy']);
        await app.button('Back').click();
    }
    await app.swipe(app.projects.filter({ hasText: 'goat' }));
    await app.button('Delete').click();
    await app.button('Delete', page.getByRole('dialog')).click();
    await expect(app.projects).toHaveText([new RegExp(IDEA)]);
    await page.getByRole('searchbox').fill('goat');
    await expect(app.text('No matches')).toBeVisible();
    await page.reload();
    await expect(app.projects).toHaveText([new RegExp(IDEA)]);
});
