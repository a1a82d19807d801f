import { test as base, expect } from '@playwright/test';

import { App } from '../../dev/browser/app';
import { withStoredDatabase } from '../../dev/browser/storedDatabase';
import { startFakeProvider, type FakeProvider } from '../../dev/fakeProvider';
import { SECTIONS } from '../document/sample';

export { expect, SECTIONS };

export const IDEA = 'My dog steals one sock every morning';

export const test = base.extend<{ app: App; provider: FakeProvider; allowedOrigins: string[] }>({
    allowedOrigins: ({ baseURL }, provide) => provide([baseURL]),

    /** Every test also fails on an uncaught error, or a request for anything but the app's files. */
    app: async ({ page, context, allowedOrigins }, provide) => {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.stack));
        context.on('request', (request) => {
            const { protocol, origin, href } = new URL(request.url());
            if (protocol.startsWith('http') && !allowedOrigins.includes(origin)) faults.push(href);
        });
        const app = new App(page);
        await app.launch();
        await provide(app);
        expect(faults).toEqual([]);
    },

    provider: async ({ allowedOrigins }, provide) => {
        const provider = await startFakeProvider();
        allowedOrigins.push(new URL(provider.baseUrl).origin);
        await provide(provider);
        await provider.close();
    },
});

export async function readSections(app) {
    await expect(app.section('Hashtags')).toBeVisible();
    const entries = SECTIONS.map(async (name) => [name, await app.section(name).innerText()]);
    // Without the icons, and what a card works out from other sections.
    return Object.fromEntries(
        (await Promise.all(entries)).map(([name, text]) => [
            name,
            text
                .replace(/\p{Co}|Written for the earlier .*|[\d.]+ s spoken/gu, '')
                .replace(/\s+/g, ' '),
        ]),
    );
}

export async function sceneSeconds(app) {
    const texts = await app.section('Scenes').getByTestId('seconds').allInnerTexts();
    return texts.map((text) => parseInt(text));
}

export async function edit(app, section, field, text) {
    await app.button(`Edit ${section}`).click();
    await app.field(field).first().fill(text);
    await app.saveEdit();
}

export function clipboard(page) {
    return page.evaluate(() => navigator.clipboard.readText());
}

export const PACK_FILE = /\/index-\w+\.js$/;

export async function fetchedPacks(page) {
    const files = await page.evaluate(() =>
        performance.getEntriesByType('resource').map(({ name }) => name),
    );
    return files.filter((file) => PACK_FILE.test(file)).length;
}

/** A browser fetches the language pack at launch. A phone has it from the install. */
export async function goOffline(app) {
    await expect.poll(() => fetchedPacks(app.page)).toBe(1);
    await app.page.context().setOffline(true);
}

/** Closes the app, runs SQL on its file, and opens the same screen again. */
export async function tamper(page, sql, values?) {
    const url = page.url();
    await withStoredDatabase(page, (database) => void database.run(sql, values));
    await page.goto(url);
}

export async function addKey(app, address, key) {
    await app.tab('Settings').click();
    await app.pick('Provider', 'OpenAI-compatible');
    await app.button(/^Address/).click();
    await app.answer(address);
    await app.button(/^Model/).click();
    await app.answer('any-model');
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await app.page.getByLabel('AI key').fill(key);
    await app.button('Save key').click();
    await expect(app.button('Remove')).toBeVisible();
}
