import { readFile } from 'node:fs/promises';

import { expect, IDEA, tamper, test } from './fixtures';

const titles = async (app) => (await app.projects.allInnerTexts()).map((row) => row.split('\n')[1]);

test('the list is newest first, and only a change moves a project up', async ({ app, page }) => {
    for (const idea of ['My goat audits the garden', 'My hen runs the household']) {
        await app.generate(idea, ['Comedy']);
        await app.button('Back').click();
    }
    await expect(app.projects.first()).toContainText('Comedy · TikTok · 30 sToday');
    await app.projects.filter({ hasText: 'goat' }).click();
    await app.button('Back').click();
    await expect
        .poll(() => titles(app))
        .toEqual(['My hen runs the household', 'My goat audits the garden']);
    await app.projects.filter({ hasText: 'goat' }).click();
    await page.getByRole('checkbox').first().click();
    await app.button('Back').click();
    await expect
        .poll(() => titles(app))
        .toEqual(['My goat audits the garden', 'My hen runs the household']);
});

test('search reads titles and ideas, and says when nothing matches', async ({ app, page }) => {
    await app.generate('Crème brûlée is 50% sugar', ['Comedy']);
    await app.button(/^Rename/).click();
    await app.answer('Pudding');
    await app.button('Back').click();
    await app.generate(IDEA);
    await app.button('Back').click();
    for (const query of ['ＣＲＥＭＥ', 'pudd', '%']) {
        await page.getByRole('searchbox').fill(query);
        await expect.poll(() => titles(app)).toEqual(['Pudding']);
    }
    await page.getByRole('searchbox').fill('_');
    await expect(app.text('No matches')).toBeVisible();
    await app.button('Show all projects').click();
    await expect(app.projects).toHaveCount(2);
});

test('a swipe offers Duplicate, and the copy has no ticks', async ({ app, page }) => {
    await app.generate(IDEA, ['Comedy']);
    await page.getByRole('checkbox').first().click();
    await app.button('Back').click();
    await app.swipe(app.projects);
    await app.button('Duplicate').click();
    await expect.poll(() => titles(app)).toEqual([`${IDEA} (copy)`, IDEA]);
    await app.projects.filter({ hasText: '(copy)' }).click();
    await expect(page.getByRole('checkbox').first()).not.toBeChecked();
});

test('a long press offers Delete, and Cancel keeps the project', async ({ app }) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button('Back').click();
    await app.projects.click({ delay: 900 });
    await app.button('Delete').click();
    await app.button('Cancel').click();
    await app.launch();
    await expect(app.projects).toHaveCount(1);
});

test('of 5,000 projects only those scrolled to are drawn, also while the list is covered', async ({
    app,
    page,
}) => {
    await tamper(
        page,
        `WITH RECURSIVE up(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM up WHERE n < 5000)
        INSERT INTO Project SELECT n, 'Take ' || n, 'Soup', NULL, 'vlog', 30, 'reels', 'calm', 'ai',
            'en', 'failed', '2020-05-04T12:00:00Z', '2020-05-04T12:00:00Z', NULL, NULL, NULL FROM up`,
    );
    await app.projects.first().hover();
    await expect(async () => {
        await page.mouse.wheel(0, 400);
        expect(await titles(app)).toContain('Take 4970');
    }).toPass({ intervals: [250] });
    await app.generate(IDEA);
    expect(await page.getByTestId('project').count()).toBeLessThan(100);
    await app.button('Back').click();
    await page.getByRole('searchbox').fill('take 1234');
    await expect.poll(() => titles(app)).toEqual(['Take 1234']);
});

test('a language chosen while the list is hidden is there when it is shown', async ({ app }) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button('Back').click();
    await expect(app.projects).toContainText('Today');
    await app.tab('Settings').click();
    await app.pick('Language', 'Deutsch');
    await app.tab('Projekte').click();
    await expect(app.projects).toContainText('Heute');
    await app.tab('Neu').click();
    await expect(app.field('Idee')).toBeVisible();
});

test('plain text downloads under a safe name', async ({ app, page }) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button(/^Rename/).click();
    await app.answer('../a/b: "c"?');
    await app.button('Export').click();
    const [file] = await Promise.all([
        page.waitForEvent('download'),
        app.button(/^Plain text/).click(),
    ]);
    expect(file.suggestedFilename()).toMatch(/^\w[\w -]*\.txt$/);
    expect(await readFile(await file.path(), 'utf8')).toContain('../a/b: "c"?');
});
