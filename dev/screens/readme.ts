// Takes the README's picture from the exported web build.
import { test } from '@playwright/test';

import { App } from '../browser/app';

const SETTLE_MS = 800;
const FRAME = 'border: 1px solid #D4D4D8; border-radius: 28px';

test('docs/screens.png', async ({ page }) => {
    async function shoot(): Promise<string> {
        await page.waitForTimeout(SETTLE_MS);
        const picture = (await page.screenshot()).toString('base64');
        return `<img style="${FRAME}" src="data:image/png;base64,${picture}">`;
    }

    const app = new App(page);
    await app.launch();
    for (const [idea, ...options] of [
        ['How to patch a bicycle tyre', 'Tutorial', '60 s', 'Shorts'],
        ['A day as a ferry deckhand', 'Day in the life', '90 s'],
        ['Someone keeps watering my plastic fern', 'Twist drama', 'Reels'],
    ] as const) {
        await app.generate(idea, options);
        await app.button('Back').click();
    }

    await app.generate('Our new cardamom buns, £3 each', ['Product seeding']);
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.section('Shots').evaluate((card) => card.scrollIntoView());
    const shots = await shoot();
    await page.emulateMedia({ colorScheme: 'light' });
    await app.button('Back').click();

    await app.fillForm('My dog steals one sock every morning', ['Comedy']);
    const form = await shoot();
    await app.button('Generate').click();
    await app.scriptIsOpen();
    const script = await shoot();
    await app.button('Back').click();
    const projects = await shoot();

    await page.goto('about:blank');
    await page.setContent(
        `<main style="display: inline-flex; gap: 16px">${projects}${form}${script}${shots}</main>`,
    );
    await page.getByRole('main').screenshot({ path: 'docs/screens.png', omitBackground: true });
});
