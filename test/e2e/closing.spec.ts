import fc from 'fast-check';

import { App } from '../../dev/browser/app';
import { withStoredDatabase } from '../../dev/browser/storedDatabase';
import { readSections } from '../../src/domain/storedSections';
import { expect, IDEA, test } from './fixtures';

/** Each gets as far as its last tap, and says what that tap will change. */
const ACTIONS = [
    async function generate(app, turn) {
        await app.fillForm(`My goat audits garden number ${turn}`);
        return { button: 'Generate', added: 1, report: app.section('Hook') };
    },
    async function duplicate(app) {
        await app.openMenu();
        return { button: 'Duplicate', added: 1, report: app.alert('Duplicated') };
    },
    async function save(app, turn) {
        const caption = `Caption number ${turn}`;
        await app.projects.first().click();
        await app.button('Edit Caption').click();
        await app.field('Caption').fill(caption);
        return { button: 'Save', added: 0, caption, report: app.section('Hook') };
    },
    async function remove(app) {
        const rows = await app.projects.count();
        await app.openMenu();
        await app.button('Delete').press('Enter');
        await expect(app.text('Delete this project?')).toBeVisible();
        const shorterList = app.page
            .getByRole('main')
            .filter({ hasNot: app.projects.nth(rows - 1) });
        return { button: 'Delete', added: -1, report: shorterList };
    },
];

/** How far each change gets, in percent. Past 100 it has finished. */
const MOMENTS = fc.sample(fc.noBias(fc.integer({ min: 1, max: 150 })), { numRuns: 20, seed: 11 });
/** Messages to SQLite's worker. */
const STEPS = { write: 8, deletion: 3 };

/**
 * Closing a page takes longer than a write, so the page is cut off from SQLite at the chosen
 * message. Resolves at that moment, or once the messages have stopped.
 */
function cutOffAfter(messages) {
    const post = Worker.prototype.postMessage;
    let quiet;
    window.reached = new Promise((resolve) => {
        Worker.prototype.postMessage = function (...message) {
            if (messages-- > 0) post.apply(this, message);
            clearTimeout(quiet);
            quiet = setTimeout(resolve, messages > 0 ? 300 : 0);
        };
    });
}

function readProjects(database) {
    expect(database.exec('PRAGMA integrity_check')[0].values).toEqual([['ok']]);
    expect(database.exec('PRAGMA foreign_key_check')).toEqual([]);
    const [{ values }] = database.exec(`
        SELECT (
            SELECT json_group_object(kind, json_object('text', text, 'items', items))
            FROM Section WHERE projectId = Project.id
        ) FROM Project ORDER BY updatedAt DESC`);
    return values.map(([stored]) => {
        const { sections, damaged } = readSections(JSON.parse(stored));
        expect(damaged).toEqual([]);
        return sections;
    });
}

for (const half of [0, 1]) {
    test(`closing the page at random moments loses nothing that was saved (${half + 1} of 2)`, async ({
        app: first,
        context,
    }) => {
        test.slow();
        await first.generate(IDEA, ['Comedy']);
        await first.button('Back').click();
        for (const count of [2, 3, 4]) {
            await first.openMenu();
            await first.button('Duplicate').press('Enter');
            await expect(first.projects).toHaveCount(count);
        }
        let before = await withStoredDatabase(first.page, readProjects);
        const outcomes = new Set();

        for (const [turn, moment] of [...MOMENTS.entries()].slice(half * 10, half * 10 + 10)) {
            const app = new App(await context.newPage());
            await app.launch();
            await expect(app.projects).toHaveCount(before.length);
            const { button, added, caption, report } = await ACTIONS[turn % 4](app, turn);
            const steps = added < 0 ? STEPS.deletion : STEPS.write;
            await app.page.evaluate(cutOffAfter, Math.ceil((steps * moment) / 100));
            await app.button(button).press('Enter');
            await app.page.evaluate(() => window.reached);
            const reported = await report.isVisible();
            await app.page.close();

            // The app recovers the file by itself before the test reads it.
            await first.launch();
            await first.projects.first().click();
            await first.scriptIsOpen();
            const after = await withStoredDatabase(first.page, readProjects);
            const applied = caption ? after[0].caption === caption : after.length !== before.length;
            if (reported) expect(applied).toBe(true);
            if (!applied) expect(after).toEqual(before);
            else if (added > 0) expect(after.slice(1)).toEqual(before);
            else if (added < 0) expect(after).toEqual(before.slice(1));
            else expect(after).toEqual([{ ...before[0], caption }, ...before.slice(1)]);
            outcomes.add(applied);
            before = after;
        }
        expect(outcomes).toEqual(new Set([true, false]));
    });
}
