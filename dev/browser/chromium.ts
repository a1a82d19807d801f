import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The one that CHROMIUM_PATH names, else one on the PATH, else Playwright's own. */
export function findChromium(): string | undefined {
    const folders = (process.env.PATH ?? '').split(delimiter);
    const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
    return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find(existsSync);
}
