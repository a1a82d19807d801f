import { AxeBuilder } from '@axe-core/playwright';

import { expect, IDEA, test } from './fixtures';

async function seriousFaults(page) {
    await page.mouse.move(0, 0);
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
    test(`axe finds no serious fault in the ${colorScheme} theme`, async ({ app, page }) => {
        test.slow();
        const check = async () => expect.soft(await seriousFaults(page), page.url()).toEqual([]);
        await page.emulateMedia({ colorScheme });
        await app.generate(IDEA, ['Comedy']);
        for (const step of [
            'Edit Scenes',
            'Cancel',
            'Edit Shots',
            'Cancel',
            'Export',
            'Close',
            'Back',
        ]) {
            await app.button(step).click();
            await check();
        }
        for (const tab of ['New', 'Settings']) {
            await app.tab(tab).click();
            await check();
        }
    });
}

test('the main flow works by keyboard', async ({ app, page }) => {
    async function tabTo(target) {
        for (let presses = 0; presses < 80; presses++) {
            if (await target.evaluate((element) => element === document.activeElement)) break;
            await page.keyboard.press('Tab');
        }
        await expect(target).toBeFocused();
    }
    async function press(target, key = 'Enter') {
        await tabTo(target);
        await page.keyboard.press(key);
    }

    await press(app.button('New script'));
    await tabTo(app.field('Idea'));
    await page.keyboard.type(IDEA);
    await press(app.option('Comedy'), 'Space');
    await press(app.button('Generate'));
    await expect(app.text('Comedy · Funny · TikTok')).toBeVisible();
    await press(app.button('Export'));
    const [file] = await Promise.all([
        page.waitForEvent('download'),
        press(app.button(/^Markdown/)),
    ]);
    expect(file.suggestedFilename()).toBe(`${IDEA}.md`);
});

test('Arabic mirrors the layout at once, and an English script still runs left to right', async ({
    app,
    page,
}) => {
    const left = async (locator) => (await locator.boundingBox()).x;
    await app.generate(IDEA, ['Comedy']);
    await app.button('Back').click();
    await app.tab('Settings').click();
    await app.pick('Language', 'العربية');

    const tabs = page.getByRole('tab');
    await expect
        .poll(async () => (await left(tabs.first())) > (await left(tabs.last())))
        .toBe(true);
    await tabs.first().click();
    await app.projects.click();
    expect(await left(page.getByTestId('total'))).toBe(16);
    await expect(page.getByRole('region').locator('[lang=en]').first()).toHaveCSS(
        'direction',
        'ltr',
    );
    expect(await left(page.getByTestId('seconds').first())).toBeGreaterThan(300);
});

test('an Arabic script runs right to left under an English interface', async ({ app, page }) => {
    await app.fillForm('قهوة الصباح على السطح');
    await app.button('Use العربية').click();
    await app.button('Generate').click();
    await expect(app.section('Hook').locator('[lang=ar]').first()).toHaveCSS('direction', 'rtl');
    expect((await page.getByTestId('seconds').first().boundingBox()).x).toBeLessThan(60);
});
