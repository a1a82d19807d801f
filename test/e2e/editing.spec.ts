import {
    clipboard,
    edit,
    expect,
    IDEA,
    readSections,
    sceneSeconds,
    SECTIONS,
    tamper,
    test,
} from './fixtures';

test.beforeEach(({ app }) => app.generate(IDEA, ['Comedy']));

test('Copy gives text that is ready to paste, and Copy all the whole script', async ({
    app,
    page,
}) => {
    await edit(app, 'Caption', 'Caption', 'First line\nSecond | line');
    await app.button('Copy Caption').click();
    await expect(app.alert('Copied')).toBeVisible();
    expect(await clipboard(page)).toBe('First line\nSecond | line');
    await app.button('Copy all').click();
    await expect.poll(() => clipboard(page)).toMatch(new RegExp(SECTIONS.join('.+'), 'is'));
});

test('an emptied title goes back, and an over-long one is refused but kept', async ({
    app,
    page,
}) => {
    await app.button(/^Rename/).click();
    await app.field('Title').fill('t'.repeat(81));
    await expect(app.alert('Keep this to 80 characters.')).toBeVisible();
    await expect(app.button('Save')).toBeDisabled();
    await app.answer('  ');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(IDEA);
});

test('Cancel discards, and a save without changes is not an edit', async ({ app }) => {
    const before = await readSections(app);
    await app.button('Edit Hook').click();
    await app.field('Line').fill('Never mind');
    await app.button('Cancel').click();
    expect(await readSections(app)).toEqual(before);
    await app.button('Edit Hook').click();
    await app.saveEdit();
    await app.button('Regenerate Hook').click();
    await expect(app.button('Undo')).toBeVisible();
});

test('going back with unsaved changes asks first', async ({ app, page }) => {
    await app.button('Edit Caption').click();
    await app.field('Caption').fill('Half a thought');
    await page.evaluate(() => history.back());
    await app.button('Keep editing').click();
    await expect(app.field('Caption')).toHaveValue('Half a thought');
    await expect(page).toHaveURL(/edit\/caption/);
    await page.evaluate(() => history.back());
    await app.button('Discard').click();
    await expect(app.section('Caption')).not.toContainText('Half a thought');
    await expect(page).toHaveURL(/script\/[\w-]+$/);
});

test('seconds are whole, 1 to 600, in any digits', async ({ app }) => {
    await app.button('Edit Scenes').click();
    const refusals = {
        '': 'Type the seconds.',
        0: 'Use 1 to 600',
        2.5: 'whole number',
        601: 'Use 1 to 600',
    };
    for (const [typed, message] of Object.entries(refusals)) {
        await app.field('Seconds').first().fill(typed);
        await expect(app.alert(message)).toBeVisible();
    }
    await app.button('Save').click();
    await expect(app.alert('Not saved.')).toBeVisible();
    await app.field('Seconds').nth(0).fill('８');
    await app.field('Seconds').nth(1).fill('٩');
    await app.saveEdit();
    expect((await sceneSeconds(app)).slice(0, 2)).toEqual([8, 9]);
});

test('a scene takes its shots along when it moves, and hands them over when it goes', async ({
    app,
    page,
}) => {
    await edit(app, 'Shots', 'Line', 'Follow me');
    const shotCount = await page.getByTestId('shot').count();
    await app.button('Edit Scenes').click();
    await app.button('Move Scene 1 down').click();
    await app.saveEdit();
    await expect(app.group('Scene 2')).toContainText('Follow me');

    await app.button('Edit Scenes').click();
    await app.button('Delete Scene 2').click();
    await app.button('Move shots to scene 1').click();
    await app.saveEdit();
    await expect(app.group('Scene 1')).toContainText('Follow me');
    await expect(page.getByTestId('shot')).toHaveCount(shotCount);
    expect(await sceneSeconds(app)).toHaveLength(3);
});

test('with every scene deleted the cards stay usable, and regenerating refills them', async ({
    app,
    page,
}) => {
    await app.button('Edit Scenes').click();
    for (let left = 4; left > 0; left--) {
        await app.button('Delete Scene 1').click();
        await app.button('Delete scene and shots').click();
    }
    await app.saveEdit();
    await expect(app.section('Shots')).toContainText('Nothing here yet.');
    await app.button('Regenerate Shots').click();
    await expect(app.alert('Add a scene first.')).toBeVisible();
    await app.button('Regenerate Scenes').click();
    await app.button('Regenerate').click();
    await expect(page.getByTestId('total')).toHaveText('30 of 30 s');
    await app.button('Regenerate Shots').click();
    await expect(app.group('Scene 4').getByTestId('shot')).not.toHaveCount(0);
});

test('new shots cover a scene that the user wrote', async ({ app }) => {
    await app.button('Edit Scenes').click();
    await app.button('Add scene').click();
    await expect(app.field('Heading').last()).toBeFocused();
    await app.field('Summary').last().fill('I bury a decoy in the garden');
    await app.saveEdit();
    await expect(app.group('Scene 5')).toContainText('No shots in this scene yet.');
    await app.button('Regenerate Shots').click();
    await expect(app.group('Scene 5')).toContainText('decoy');
});

test('a shot is added, framed, moved to another scene and deleted', async ({ app, page }) => {
    const shotCount = await page.getByTestId('shot').count();
    await app.button('Edit Shots').click();
    const scene = app.group('Scene 1');
    await app.button('Add shot', scene).click();
    await app.field('Line', scene).last().fill('Seen from above');
    await app
        .button(/^Framing/, scene)
        .last()
        .click();
    await app.option('Top-down').click();
    await app
        .button(/^Move to scene/, scene)
        .last()
        .click();
    await app.option(/^Scene 3/).click();
    await app.button('Delete Shot 1').click();
    await app.saveEdit();
    await expect(app.group('Scene 3').getByTestId('shot').last()).toContainText(
        'Top-down“Seen from above”',
    );
    await expect(page.getByTestId('shot')).toHaveCount(shotCount);
});

for (const name of ['Props', 'Locations', 'Checklist']) {
    test(`${name}: items are added, reordered and deleted`, async ({ app, page }) => {
        await app.button(`Edit ${name}`).click();
        await expect(app.field('Item 1')).toBeVisible();
        while (await app.field('Item 1').isVisible()) await app.button('Delete Item 1').click();
        for (const text of ['Alpha', 'Beta', 'Gamma', '  ']) {
            await app.button('Add item').click();
            await page.keyboard.type(text);
        }
        await app.button('Move Item 3 up').click();
        await app.button('Delete Item 1').dblclick();
        await app.saveEdit();
        await page.reload();
        expect((await readSections(app))[name]).toBe(`${name} Gamma Beta`);
    });
}

test('a list refuses a 101st item', async ({ app, page }) => {
    const items = Array.from({ length: 100 }, (_, at) => ({
        id: `${at}`,
        text: 'Peg',
        done: false,
    }));
    await tamper(page, `UPDATE Section SET items = ? WHERE kind = 'props'`, [
        JSON.stringify(items),
    ]);
    await app.button('Edit Props').click();
    await app.button('Add item').click();
    await expect(app.alert('A list holds 100 items at most.')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(100);
});

test('ticks last, and are not edits', async ({ app, page }) => {
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(1).press('Space');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
    await page.reload();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
    await app.button('Regenerate Checklist').click();
    await app.button('Undo').click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('a caption over its limit is flagged but saved; past 5,000 characters it is refused', async ({
    app,
}) => {
    await app.button('Edit Caption').click();
    await app.field('Caption').fill('c'.repeat(5001));
    await expect(app.alert('Keep this to 5000 characters.')).toBeVisible();
    await app.button('Save').click();
    await expect(app.alert('Not saved.')).toBeVisible();
    await app.field('Caption').fill('c'.repeat(2201));
    await expect(app.text('2201/2200')).toBeVisible();
    await app.saveEdit();
    await expect(app.section('Caption')).toContainText('1 character over the TikTok limit.');
});

test('hashtags are mended, refused or flagged', async ({ app }) => {
    const tags = (count) => Array.from({ length: count }, (_, at) => `#t${at}`).join(' ');
    await app.button('Edit Hashtags').click();
    const refusals = {
        'two words': 'can’t have spaces',
        '#': 'after the #',
        [tags(101)]: '100 items at most',
    };
    for (const [typed, message] of Object.entries(refusals)) {
        await app.field('New hashtag').fill(typed);
        await app.button('Add').click();
        await expect(app.alert(message)).toBeVisible();
    }
    await app.field('Item 1').fill('＃wide');
    await app.field('New hashtag').fill(tags(8));
    await app.field('New hashtag').press('Enter');
    await app.field('New hashtag').fill('unadded');
    await app.saveEdit();
    await expect(app.section('Hashtags')).toContainText(
        /#wide.*#t0.*#t7#unadded.*Use 10 hashtags at most/,
    );
});

test('each section regenerates alone, and Undo brings it back', async ({ app }) => {
    const before = await readSections(app);
    for (const name of SECTIONS) {
        await app.button(`Regenerate ${name}`).dblclick();
        await expect(app.alert(`${name}: new version`)).toBeVisible();
        expect((await readSections(app))[name]).not.toBe(before[name]);
        await app.button('Undo').click();
        await expect.poll(() => readSections(app)).toEqual(before);
    }
    await expect(app.text('Written for the earlier')).toHaveCount(0);
});

test('regenerating an edited section asks first, once', async ({ app }) => {
    await edit(app, 'Caption', 'Caption', 'Mine alone');
    await app.button('Regenerate Caption').click();
    await app.button('Cancel').click();
    await expect(app.section('Caption')).toContainText('Mine alone');
    await app.button('Regenerate Caption').click();
    await app.button('Regenerate').click();
    await expect(app.section('Caption')).not.toContainText('Mine alone');
    const first = await app.section('Caption').textContent();
    await app.button('Regenerate Caption').click();
    await expect(app.section('Caption')).not.toHaveText(first);
});

test('a card written for replaced content says so until it is regenerated', async ({ app }) => {
    await app.button('Regenerate Scenes').click();
    await expect(app.section('Shots')).toContainText('Written for the earlier scenes.');
    await app.button('Regenerate Shots').click();
    await expect(app.section('Props')).toContainText('Written for the earlier shots.');
    await expect(app.section('Shots')).not.toContainText('Written for the earlier');
});
