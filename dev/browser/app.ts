import { expect, type Locator, type Page } from '@playwright/test';

/** The app as an English-speaking user works it, for the browser tests and the benchmark. */
export class App {
    constructor(readonly page: Page) {}

    button(name: string | RegExp, within: Page | Locator = this.page): Locator {
        return within.getByRole('button', { name, exact: true });
    }

    field(name: string, within: Page | Locator = this.page): Locator {
        return within.getByRole('textbox', { name, exact: true });
    }

    option(name: string | RegExp): Locator {
        return this.page.getByRole('radio', { name, exact: true });
    }

    tab(name: string): Locator {
        return this.page.getByRole('tab', { name, exact: true });
    }

    section(name: string): Locator {
        return this.page.getByRole('region', { name, exact: true });
    }

    group(name: string): Locator {
        return this.page.getByRole('group', { name, exact: true });
    }

    /** Text on the screen in front. */
    text(text: string | RegExp): Locator {
        return this.page.getByRole('main').or(this.page.getByRole('dialog')).getByText(text);
    }

    /** A toast, or the error beside a field. */
    alert(text: string | RegExp): Locator {
        return this.page.getByRole('alert').filter({ hasText: text });
    }

    get projects(): Locator {
        return this.page.getByTestId('project').filter({ visible: true });
    }

    async launch(): Promise<void> {
        await this.page.goto('/');
        await expect(this.tab('Projects')).toBeVisible();
    }

    async scriptIsOpen(): Promise<void> {
        await expect(this.section('Hashtags')).toBeVisible();
        await expect(this.page).toHaveURL(/script\/[\w-]+$/);
    }

    async fillForm(idea: string, options: string[] = []): Promise<void> {
        await this.tab('New').click();
        await this.field('Idea').fill(idea);
        for (const option of options) await this.option(option).first().click();
    }

    async generate(idea: string, options: string[] = []): Promise<void> {
        await this.fillForm(idea, options);
        await this.button('Generate').click();
        await this.scriptIsOpen();
    }

    async saveEdit(): Promise<void> {
        await this.button('Save').click();
        await this.scriptIsOpen();
    }

    async swipe(row: Locator): Promise<void> {
        await row.hover({ position: { x: 280, y: 30 } });
        const top = (await row.boundingBox())?.y ?? 0;
        await this.page.mouse.down();
        await this.page.mouse.move(80, top + 30, { steps: 10 });
        await this.page.mouse.up();
    }

    /** Opens the Duplicate and Delete sheet of the newest project. */
    async openMenu(): Promise<void> {
        await this.button(/^More actions/)
            .first()
            .click();
    }

    /** Opens a row's picker and chooses from it. */
    async pick(row: string, option: string): Promise<void> {
        await this.button(new RegExp(`^${row}`)).click();
        await this.page.getByRole('dialog').getByRole('radio', { name: option }).click();
    }

    /** Fills in and saves the open text dialog. */
    async answer(text: string): Promise<void> {
        await this.page.getByRole('dialog').getByRole('textbox').fill(text);
        await this.button('Save').click();
    }
}
