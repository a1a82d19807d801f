import type { Page } from '@playwright/test';
import initSqlJs, { type Database } from 'sql.js';

/** expo-sqlite keeps each file under a random name, behind a header that holds its path. */
const HEADER_BYTES = 4096;

/** Leaves the app, hands its SQLite file to `work`, and stores the file again. */
export async function withStoredDatabase<T>(
    page: Page,
    work: (database: Database) => T,
): Promise<T> {
    await page.goto('/metadata.json');
    const handle = await page.evaluateHandle(async () => {
        const root = await navigator.storage.getDirectory();
        for await (const entry of (await root.getDirectoryHandle('expo-sqlite')).values()) {
            if (!(entry instanceof FileSystemFileHandle)) continue;
            const header = await (await entry.getFile()).slice(0, 512).text();
            if (header.includes('shotbeat.db\0')) return entry;
        }
        throw new Error('The app has not made its database yet.');
    });
    const stored = await handle.evaluate(async (file, start) => {
        const reader = new FileReader();
        reader.readAsDataURL((await file.getFile()).slice(start));
        await new Promise((loaded) => reader.addEventListener('load', loaded));
        return String(reader.result).split(',')[1] ?? '';
    }, HEADER_BYTES);

    const database = new (await initSqlJs()).Database(Buffer.from(stored, 'base64'));
    const result = work(database);
    const changed = Buffer.from(database.export()).toString('base64');
    database.close();

    await handle.evaluate(
        async (file, { position, base64 }) => {
            const data = await (await fetch(`data:;base64,${base64}`)).blob();
            // The app's worker lets go of the file a moment after its page has gone.
            for (;;) {
                const stream = await file
                    .createWritable({ keepExistingData: true })
                    .catch(() => null);
                if (!stream) continue;
                await stream.write({ type: 'write', position, data });
                return stream.close();
            }
        },
        { position: HEADER_BYTES, base64: changed },
    );
    return result;
}
