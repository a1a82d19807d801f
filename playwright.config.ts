import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/browser/chromium';

const port = Number(process.env.PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 2 : 0,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        permissions: ['clipboard-read', 'clipboard-write'],
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: { command: `npm run serve -- --port ${port}`, url: baseURL },
});
