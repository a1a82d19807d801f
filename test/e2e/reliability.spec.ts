import { App } from '../../dev/browser/app';
import { withStoredDatabase } from '../../dev/browser/storedDatabase';
import { expect, IDEA, readSections, tamper, test } from './fixtures';

test.beforeEach(({ app }) => app.generate(IDEA, ['Comedy']));

test('a failed write says so, keeps the text and saves nothing by halves', async ({
    app,
    page,
}) => {
    await tamper(
        page,
        `CREATE TRIGGER Full BEFORE INSERT ON Section BEGIN SELECT RAISE(ABORT, 'full'); END;
         CREATE TRIGGER Worn BEFORE UPDATE ON Project BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );
    await app.button('Edit Caption').click();
    await app.field('Caption').fill('Words worth keeping');
    await app.button('Save').click();
    await expect(app.alert('Couldn’t save.')).toBeVisible();
    await expect(app.field('Caption')).toHaveValue('Words worth keeping');
    await app.button('Cancel').click();

    await app.button(/^Rename/).click();
    await app.answer('A better title');
    await expect(app.text('Couldn’t save.')).toBeVisible();
    await expect(app.field('Title')).toHaveValue('A better title');
    await app.button('Cancel').click();
    await app.button('Back').click();

    await app.fillForm('My goat audits the garden');
    await app.button('Generate').click();
    await expect(app.alert('Couldn’t save.')).toBeVisible();
    await expect(app.field('Idea')).toHaveValue('My goat audits the garden');
    await app.launch();
    await expect(app.projects).toHaveCount(1);
});

test('a damaged section is reported, spares the others, and can be regenerated', async ({
    app,
    page,
}) => {
    const before = await readSections(app);
    await tamper(page, `UPDATE Section SET items = '[{"id":' WHERE kind = 'props'`);
    expect(await readSections(app)).toEqual({
        ...before,
        Props: expect.stringContaining('couldn’t be read'),
    });
    await app.button('Regenerate Props').click();
    await expect(app.section('Props').getByRole('listitem')).not.toHaveCount(0);
});

test('a database from a newer version is reported and left alone', async ({ app, page }) => {
    await tamper(page, 'PRAGMA user_version = 99');
    await app.button('Retry').click();
    await expect(app.text('Your projects were saved by a newer version')).toBeVisible();
    const [{ values }] = await withStoredDatabase(page, (database) =>
        database.exec('SELECT count(*), user_version FROM Section, pragma_user_version'),
    );
    expect(values).toEqual([[8, 99]]);
});

test('a second tab is told, and works once the first has closed', async ({ page, context }) => {
    const second = new App(await context.newPage());
    await second.page.goto('/');
    await expect(second.text('Shotbeat is open in another tab')).toBeVisible();
    await page.close();
    await second.button('Retry').click();
    await expect(second.projects).toHaveCount(1);
});

test('a link to a missing project or page leads back to Projects', async ({ app, page }) => {
    const links = {
        '/script/gone': 'This project isn’t here',
        [`${page.url()}/edit/music`]: 'This page isn’t here',
        '/nowhere': 'This page isn’t here',
    };
    for (const [link, message] of Object.entries(links)) {
        await page.goto(link);
        await expect(app.text(message)).toBeVisible();
        await app.button('Go to Projects').click();
        await expect(app.projects).toBeVisible();
    }
});

test('an editor that was reloaded still saves and returns to its script', async ({ app, page }) => {
    await app.button('Edit Caption').click();
    await expect(page).toHaveURL(/edit\/caption/);
    await page.reload();
    await app.field('Caption').fill('After a reload');
    await app.saveEdit();
    await expect(app.section('Caption')).toContainText('After a reload');
});

test('a failed export says so', async ({ app, page }) => {
    await page.evaluate(() => {
        URL.createObjectURL = () => {
            throw new Error('out of memory');
        };
    });
    await app.button('Export').click();
    await app.button(/^Markdown/).click();
    await expect(app.alert('Couldn’t export.')).toBeVisible();
});
