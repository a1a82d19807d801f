import { readFile } from 'node:fs/promises';

import { withStoredDatabase } from '../../dev/browser/storedDatabase';
import { testKey } from '../../dev/fakeProvider';
import { addKey, clipboard, edit, expect, goOffline, IDEA, readSections, test } from './fixtures';

const KEY = testKey();

async function generateWithAi(app) {
    await app.fillForm(IDEA, ['Comedy', 'AI']);
    await app.button('Generate').click();
}

test('offline, the AI option says so before any request', async ({ app }) => {
    await goOffline(app);
    await addKey(app, 'https://provider.invalid/v1', KEY);
    await app.pick('Engine', 'AI');
    await app.fillForm(IDEA, ['Comedy']);
    await expect(app.text('No connection – use Instant')).toBeVisible();
    await expect(app.option('AI')).toBeDisabled();
    await expect(app.option('Instant')).toBeChecked();
});

test.describe('with a key', () => {
    test.beforeEach(({ app, provider }) => addKey(app, provider.baseUrl, `  ${KEY} \n`));

    test('Settings shows its last 4 characters, tests it and removes it', async ({
        app,
        page,
        provider,
    }) => {
        await expect(app.text(`•••• •••• ${KEY.slice(-4)}`)).toBeVisible();
        await app.button('Test').click();
        await expect(app.text('The key works.')).toBeVisible();
        provider.answerWith('bad-key');
        await app.button('Test').click();
        await expect(app.alert('Key not accepted')).toBeVisible();

        await app.button('Remove').click();
        await expect(page.getByLabel('AI key')).toHaveValue('');
        await expect(page.getByLabel('AI key')).toHaveJSProperty('type', 'password');
        await app.button('Show key').click();
        await expect(page.getByLabel('AI key')).toHaveJSProperty('type', 'text');
        await app.tab('New').click();
        await expect(app.option('AI')).toBeDisabled();
    });

    test('it does not follow a change of address, and plain http is refused', async ({
        app,
        provider,
    }) => {
        await app.button(/^Address/).click();
        await app.answer('http://provider.invalid/v1');
        await expect(app.alert('Use an https address')).toBeVisible();
        await app.answer(`${provider.baseUrl}/other`);
        await expect(app.button('Save key')).toBeVisible();
        await app.tab('New').click();
        await expect(app.option('AI')).toBeDisabled();
    });

    test('the model writes a script, and then one section of it', async ({ app, provider }) => {
        await generateWithAi(app);
        const before = await readSections(app);
        await app.button('Regenerate Caption').click();
        await expect(app.button('Undo')).toBeVisible();
        const after = await readSections(app);
        expect(after.Caption).not.toBe(before.Caption);
        expect(after).toEqual({ ...before, Caption: after.Caption });
        expect(provider.requests).toHaveLength(2);
    });

    test('Cancel ends the request, and Retry reuses the project', async ({ app, provider }) => {
        provider.answerWith('hang', 'script');
        await generateWithAi(app);
        await expect(app.text('Writing your script…')).toBeVisible();
        await provider.received(1);
        await app.button('Cancel').click();
        await provider.requests[0].closed;
        await expect(app.text('Cancelled')).toBeVisible();
        await app.button('Retry').click();
        await expect(app.section('Hook')).toBeVisible();
        await app.button('Back').click();
        await expect(app.projects).toHaveCount(1);
    });

    test('a request times out after 60 s', async ({ app, page, provider }) => {
        provider.answerWith('hang');
        await page.clock.install();
        await generateWithAi(app);
        await provider.received(1);
        await page.clock.fastForward(60_000);
        await expect(app.text('No answer after 60 seconds')).toBeVisible();
    });

    test('each failure has its message, and Edit options reuses the project', async ({
        app,
        page,
        provider,
    }) => {
        provider.answerWith('malformed');
        await generateWithAi(app);
        await expect(app.text('The model’s reply couldn’t be read')).toBeVisible();
        expect(provider.requests).toHaveLength(2);
        const messages = {
            'rate-limit': 'Provider busy, try later',
            'no-credit': 'out of credit',
            'unknown-model': 'doesn’t know this model',
            refusal: 'declined to write this',
        };
        for (const [behaviour, message] of Object.entries(messages)) {
            provider.answerWith(behaviour);
            await app.button('Retry').click();
            await expect(app.text(message)).toBeVisible();
        }

        await app.button('Edit options').click();
        await app.option('15 s').click();
        await app.option('Instant').click();
        await app.button('Generate').click();
        await expect(page.getByTestId('total')).toHaveText('15 of 15 s');
        await app.button('Back').click();
        await expect(app.projects).toHaveCount(1);
    });

    test('a restart in mid-request leaves a failed project that Instant can write', async ({
        app,
        provider,
    }) => {
        provider.answerWith('hang');
        await generateWithAi(app);
        await provider.received(1);
        await app.launch();
        await app.projects.filter({ hasText: 'Not written' }).click();
        await expect(app.text('Writing was interrupted')).toBeVisible();
        await app.button('Use Instant').click();
        await expect(app.section('Hook')).toBeVisible();
    });

    test('a failed regenerate keeps the script and offers Instant and Settings', async ({
        app,
        provider,
    }) => {
        provider.answerWith('script', 'bad-key');
        await generateWithAi(app);
        const before = await readSections(app);
        await app.button('Regenerate Shots').click();
        await expect(app.text('Key not accepted')).toBeVisible();
        await app.button('Cancel').click();
        expect(await readSections(app)).toEqual(before);

        await app.button('Regenerate Shots').click();
        await app.button('Use Instant').click();
        await expect.poll(async () => (await readSections(app)).Shots).not.toBe(before.Shots);
        await app.button('Regenerate Hook').click();
        await app.button('Open Settings').click();
        await expect(app.button('Remove')).toBeVisible();
    });

    test('a reply that comes after the user edited that section is dropped', async ({
        app,
        provider,
    }) => {
        provider.answerWith('script', 'held');
        await generateWithAi(app);
        await app.button('Regenerate Caption').click();
        await provider.received(2);
        await expect(app.section('Caption')).toContainText('Writing a new version…');
        await edit(app, 'Caption', 'Caption', 'I got there first');
        provider.release();
        await expect(app.alert('changed in the meantime')).toBeVisible();
        await expect(app.section('Caption')).toContainText('I got there first');
    });

    test('it is in no row, preference, export, log or message, even when echoed', async ({
        app,
        page,
        provider,
    }) => {
        const seen = [];
        page.on('console', (message) => seen.push(message.text()));
        provider.answerWith('bad-key', 'html-502', 'echo-key', 'script');
        await generateWithAi(app);
        for (const message of ['Key not accepted', /provider (couldn’t answer|busy)/i]) {
            await expect(app.text(message)).toBeVisible();
            seen.push(await page.content());
            await app.button('Retry').click();
        }
        await app.button('Copy all').click();
        await expect(app.alert('Copied')).toBeVisible();
        await app.button('Export').click();
        const [file] = await Promise.all([
            page.waitForEvent('download'),
            app.button(/^Markdown/).click(),
        ]);
        const stores = [
            await page.content(),
            await clipboard(page),
            await readFile(await file.path(), 'utf8'),
            await withStoredDatabase(page, (database) => Buffer.from(database.export()).toString()),
        ];
        const preferences = await page.evaluate(() =>
            JSON.stringify([localStorage, sessionStorage]),
        );

        expect(provider.requests[0].headers.authorization).toBe(`Bearer ${KEY}`);
        expect(preferences).toContain('comedy');
        for (const store of stores) expect(store).toContain(IDEA);
        expect([...seen, ...stores, preferences].filter((text) => text.includes(KEY))).toEqual([]);
    });
});
