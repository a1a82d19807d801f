import { edit, expect, IDEA, sceneSeconds, tamper, test } from './fixtures';

test('the timeline stays in view, and a tap on it goes to that scene', async ({ app, page }) => {
    await app.generate(IDEA, ['Comedy', '90 s']);
    const scenes = app.section('Scenes').getByRole('listitem');
    await expect(scenes.last()).not.toBeInViewport();
    await app.button(/^Scene 8:/).click();
    await expect(scenes.last()).toBeInViewport({ ratio: 0.9 });
    await app.section('Hashtags').scrollIntoViewIfNeeded();
    await expect(page.getByTestId('total')).toBeInViewport();
    await expect(app.group('Timeline')).toBeInViewport();
    await app.button('Hook: 3 s').click();
    await expect(app.section('Hook')).toBeInViewport({ ratio: 0.9 });
});

test('the hook and each scene show timecodes and speaking time, with shots grouped by scene', async ({
    app,
}) => {
    await app.generate(IDEA, ['Comedy']);
    await expect(app.section('Hook')).toContainText(/0:00–0:03[\d.]+ s spoken/);
    const clock = (seconds) => `0:${String(seconds).padStart(2, '0')}`;
    let start = 3;
    for (const [position, seconds] of (await sceneSeconds(app)).entries()) {
        const span = `${clock(start)}–${clock((start += seconds))}`;
        await expect(app.section('Scenes').getByRole('listitem').nth(position)).toContainText(
            new RegExp(`${span}[\\d.]+ s spoken`),
        );
        await expect(app.group(`Scene ${position + 1}`)).toContainText(span);
        await expect(app.group(`Scene ${position + 1}`).getByTestId('shot')).not.toHaveCount(0);
    }
    expect(start).toBe(30);
});

test('speaking time follows the typing, in mixed text too, and says how much to cut', async ({
    app,
}) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button('Edit Hook').click();
    await app.field('Line').fill('Look at this');
    await expect(app.text('0.8 s spoken')).toBeVisible();
    await app.field('Line').fill('Look at this 我的狗每天早上都偷一只袜子');
    await expect(app.text('Too long for 3 s. Cut about 3 words.')).toBeVisible();
    await app.saveEdit();
    await expect(app.section('Hook')).toContainText('Cut about 3 words.');

    await app.button('Edit Shots').click();
    await app.field('Line').first().fill('and another thing '.repeat(20));
    await expect(app.group('Scene 1')).toContainText(/Cut about \d+ words/);
    await app.saveEdit();
    await expect(app.section('Scenes')).toContainText(/Cut about \d+ words/);
});

test('a wrong total warns, still saves, and fits in one tap', async ({ app, page }) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button('Edit Scenes').click();
    await app.button('One second longer').first().click({ clickCount: 4 });
    await expect(app.text('34 of 30 s: 4 s over')).toBeVisible();
    await app.saveEdit();
    await expect(app.text('34 of 30 s: 4 s over')).toBeVisible();
    await app.button('Fit to 30 s').click();
    await expect(page.getByTestId('total')).toHaveText('30 of 30 s');
    await expect(app.button('Fit to 30 s')).toBeHidden();
});

test('fitting in the editor gives a squeezed scene the time that its lines need', async ({
    app,
    page,
}) => {
    await app.generate(IDEA, ['Comedy']);
    await app.button('Edit Scenes').click();
    await app.field('Seconds').first().fill('1');
    await expect(app.text(/s short$/)).toBeVisible();
    await expect(app.text(/^Too long/)).toBeVisible();
    await app.button('Fit to 30 s').click();
    await expect(app.text(/^Too long/)).toBeHidden();
    await app.saveEdit();
    await expect(page.getByTestId('total')).toHaveText('30 of 30 s');
});

test.describe('blanks', () => {
    test('each is asked once and written everywhere; typed brackets are text', async ({
        app,
        page,
    }) => {
        await app.generate(IDEA, ['Comedy']);
        await edit(app, 'Shots', 'Line', 'It cost [price], in [town].');
        await edit(app, 'Caption', 'Caption', 'Only [price] [wink]');
        const blanks = [
            { token: '[price]', question: 'What does it cost?', seconds: 1.5, answer: null },
            { token: '[town]', question: 'Where is it?', seconds: 1, answer: null },
        ];
        await tamper(page, 'UPDATE Project SET blanks = ?', [JSON.stringify(blanks)]);
        await expect(page.getByTestId('blank')).toHaveText(['[price]', '[town]', '[price]']);
        await expect(app.text('2 details only you know')).toBeVisible();

        await app.button('Fill in').click();
        await expect(page.getByRole('textbox')).toHaveCount(2);
        await app.field('What does it cost?').fill('$&4');
        await app.saveEdit();
        await page.reload();
        await expect(app.section('Shots')).toContainText('It cost $&4, in [town].');
        await expect(app.section('Caption')).toContainText('Only $&4 [wink]');
        await expect(app.text('1 detail only you know')).toBeVisible();
    });

    test('filling in is not an edit, and a regenerated section uses the answers', async ({
        app,
        page,
    }) => {
        await app.generate('3 habits that ruin a sourdough starter', ['Talking-head insight']);
        await app.button('Fill in').click();
        await expect(app.button('Save')).toBeVisible();
        for (const field of await page.getByRole('textbox').all()) await field.fill('cold water');
        await app.saveEdit();
        await expect(page.getByTestId('blank')).toHaveCount(0);
        await app.button('Regenerate Shots').click();
        await expect(app.button('Undo')).toBeVisible();
        await expect(app.section('Shots')).toContainText('cold water');
    });
});
