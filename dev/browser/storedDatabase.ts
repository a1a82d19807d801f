import type { JSHandle, Page } from '@playwright/test';
import initSqlJs, { type Database } from 'sql.js';

import { withLogApplied } from './writeAheadLog';

/** expo-sqlite keeps each file under a random name, behind a header that holds its path. */
const HEADER_BYTES = 4096;

type StoredFile = JSHandle<{ file: File; stream: FileSystemWritableFileStream } | undefined>;

function openFile(page: Page, name: string): Promise<StoredFile> {
    return page.evaluateHandle(async (wanted) => {
        const root = await navigator.storage.getDirectory();
        for await (const entry of (await root.getDirectoryHandle('expo-sqlite')).values()) {
            // A .crswap file is Chromium's own, for a stream that is open.
            if (!(entry instanceof FileSystemFileHandle) || entry.name.endsWith('.crswap'))
                continue;
            const header = await (await entry.getFile()).slice(0, 512).text();
            if (!header.includes(`${wanted}\0`)) continue;
            // The app's worker lets go of its files a moment after its page has gone.
            let stream = null;
            while (!stream) stream = await entry.createWritable().catch(() => null);
            return { file: await entry.getFile(), stream };
        }
    }, name);
}

async function read(stored: StoredFile): Promise<Buffer> {
    const base64 = await stored.evaluate(async (opened, start) => {
        if (!opened) return '';
        const reader = new FileReader();
        reader.readAsDataURL(opened.file.slice(start));
        await new Promise((loaded) => reader.addEventListener('load', loaded));
        return String(reader.result).split(',')[1] ?? '';
    }, HEADER_BYTES);
    return Buffer.from(base64, 'base64');
}

function write(stored: StoredFile, bytes: Uint8Array): Promise<void> {
    return stored.evaluate(
        async (opened, { start, base64 }) => {
            if (!opened) return;
            const data = await (await fetch(`data:;base64,${base64}`)).blob();
            await opened.stream.write(new Blob([opened.file.slice(0, start), data]));
            await opened.stream.close();
        },
        { start: HEADER_BYTES, base64: Buffer.from(bytes).toString('base64') },
    );
}

/** Leaves the app, hands its SQLite database to `work`, and stores it again. */
export async function withStoredDatabase<T>(
    page: Page,
    work: (database: Database) => T,
): Promise<T> {
    await page.goto('/metadata.json');
    const main = await openFile(page, 'shotbeat.db');
    const log = await openFile(page, 'shotbeat.db-wal');
    const stored = withLogApplied(await read(main), await read(log));
    if (stored.length === 0) throw new Error('The app has not made its database yet.');

    const database = new (await initSqlJs()).Database(stored);
    database.run('PRAGMA locking_mode = EXCLUSIVE');
    const result = work(database);
    await write(main, database.export());
    await write(log, new Uint8Array());
    database.close();
    return result;
}
