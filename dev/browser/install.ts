import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { findChromium } from './chromium';

// Ubuntu's package is only a pointer to a snap, so apt is used on Debian alone.
const isDebian = existsSync('/etc/debian_version') && !existsSync('/etc/lsb-release');

if (!findChromium()) {
    execSync(
        isDebian && process.getuid?.() === 0
            ? 'apt-get update && apt-get install --yes --no-install-recommends chromium'
            : 'npx playwright install --with-deps --no-shell chromium',
        { stdio: 'inherit', env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' } },
    );
}
