import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { ProblemError } from '../problems';
import { claimDatabase, LOCKING_MODE } from './claim';
import { MIGRATIONS } from './migrations';

export type Database = SQLiteDatabase;

async function migrate(database: Database): Promise<void> {
    const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new ProblemError('database-newer');
    if (version === MIGRATIONS.length) return;
    await database.withTransactionAsync(async () => {
        for (const migration of MIGRATIONS.slice(version)) await database.execAsync(migration);
        await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
}

async function open(): Promise<Database> {
    if (!(await claimDatabase())) throw new ProblemError('database-in-use');
    const database = await openDatabaseAsync('shotbeat.db');
    await database.execAsync(`PRAGMA locking_mode = ${LOCKING_MODE}`);
    await migrate(database);
    // No request outlives the app, so a project that is still generating was cut off.
    await database.execAsync(`
        PRAGMA journal_mode = WAL;
        PRAGMA synchronous = FULL;
        PRAGMA foreign_keys = ON;
        UPDATE Project SET status = 'failed', failure = 'interrupted' WHERE status = 'generating';
    `);
    return database;
}

let opened: Database | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** Runs `work` when all earlier work is done: transactions on one connection must not overlap. */
export function withDatabase<T>(work: (database: Database) => Promise<T>): Promise<T> {
    const result = queue.then(async () => work((opened ??= await open())));
    queue = result.catch(() => {});
    return result;
}

const KEYS = { Project: 'id', Section: 'projectId, kind', Settings: 'id' };

/** Not INSERT OR REPLACE, which deletes the old row and so a project's sections with it. */
export async function upsert(
    database: Database,
    table: keyof typeof KEYS,
    rows: readonly Record<string, string | number | boolean | null>[],
): Promise<void> {
    if (!rows[0]) return;
    const columns = Object.keys(rows[0]);
    const slots = `(${columns.map(() => '?')})`;
    await database.runAsync(
        `INSERT INTO ${table} (${columns}) VALUES ${rows.map(() => slots)}
         ON CONFLICT (${KEYS[table]}) DO UPDATE
         SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
        rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
}
