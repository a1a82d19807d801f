import { expect, fetchedPacks, IDEA, PACK_FILE, sceneSeconds, test } from './fixtures';

test('an over-long idea stays in the field, counted as people count', async ({ app }) => {
    const family = '👨‍👩‍👧';
    await app.fillForm(family.repeat(280));
    await expect(app.text('280/280')).toBeVisible();
    await expect(app.button('Generate')).toBeEnabled();
    await app.field('Idea').fill(family.repeat(281));
    await expect(app.alert('Keep the idea to 280 characters.')).toBeVisible();
    await expect(app.button('Generate')).toBeDisabled();
    await expect(app.field('Idea')).toHaveValue(family.repeat(281));
});

test('awkward ideas get a script and stay text', async ({ app, page }) => {
    for (const idea of ['🧦🐕', `<b>"x"</b> {{title}} $& '); --`, 'w'.repeat(280), 'قهوة الصباح']) {
        await app.generate(idea);
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(idea.slice(0, 40));
        await expect(page.getByTestId('total')).toHaveText('30 of 30 s');
        await app.button('Back').click();
    }
});

test('a template pre-fills type and style, and the unsent form outlasts a restart', async ({
    app,
    page,
}) => {
    await app.fillForm(IDEA, ['Before and after']);
    await page.reload();
    await expect(app.field('Idea')).toHaveValue(IDEA);
    for (const name of ['Before and after', 'Showcase', 'Emotional']) {
        await expect(app.option(name)).toBeChecked();
        await expect(app.option(name)).toBeInViewport({ ratio: 0.99 });
    }
});

test('platform and length start from Settings', async ({ app, page }) => {
    await app.tab('Settings').click();
    await app.pick('Platform', 'Shorts');
    await app.pick('Length', '90 s');
    await expect(app.button('Length 90 s')).toBeVisible();
    await page.reload();
    await app.generate(IDEA, ['Comedy']);
    await expect(app.text('Comedy · Funny · Shorts')).toBeVisible();
    expect(await sceneSeconds(app)).toHaveLength(8);
});

test('an idea in another writing system offers its language', async ({ app }) => {
    await app.fillForm('街角的生煎包');
    await app.button('Use 简体中文').click();
    await expect(app.button('Script language 简体中文')).toBeVisible();
    await expect(app.button('Use 简体中文')).toBeHidden();
});

test('a double tap on Generate makes one project and empties the form', async ({ app }) => {
    await app.fillForm(IDEA, ['Comedy']);
    await app.button('Generate').dblclick();
    await app.button('Back').click();
    await expect(app.projects).toHaveCount(1);
    await app.tab('New').click();
    await expect(app.field('Idea')).toHaveValue('');
    await expect(app.alert('Type an idea first.')).toBeHidden();
});

test('Change idea or options makes a new project from a pre-filled form', async ({ app, page }) => {
    await app.generate(IDEA, ['Comedy', 'Reels']);
    await app.button('Change idea or options').click();
    await expect(app.field('Idea')).toHaveValue(IDEA);
    await expect(app.option('Reels')).toBeChecked();
    await app.field('Idea').fill('My dog hides the remote');
    await app.option('15 s').click();
    await app.button('Generate').click();
    await expect(app.text('15 of 15 s')).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('My dog hides the remote');
    await app.button('Back').click();
    await expect(app.projects).toHaveCount(2);
});

test('launch fetches one pack, and tries again if it could not', async ({ app, page }) => {
    await page.waitForLoadState('networkidle');
    expect(await fetchedPacks(page)).toBe(1);

    await page.route(PACK_FILE, (route) => route.abort());
    await page.reload();
    await app.fillForm(IDEA);
    await app.button('Generate').click();
    await expect(app.alert('The script couldn’t be written.')).toBeVisible();
    await page.unroute(PACK_FILE);
    await app.button('Generate').click();
    await app.scriptIsOpen();
});
