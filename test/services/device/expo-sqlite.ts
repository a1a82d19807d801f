import initSqlJs from 'sql.js';

// Outlives jest.resetModules(), as a file outlives the app.
const disk = (globalThis.disk ??= { file: null });

export const file = () => disk.file;
export const erase = () => (disk.file = null);
export const restore = (bytes) => (disk.file = { export: () => Uint8Array.from(bytes) });

/** The part of expo-sqlite that the app uses, on real SQLite. */
export async function openDatabaseAsync() {
    const { Database } = await (disk.sqlite ??= initSqlJs());
    const database = (disk.file = new Database(disk.file?.export()));

    async function getAllAsync(sql, values = []) {
        const [result] = database.exec(sql, values);
        return (result?.values ?? []).map((row) =>
            Object.fromEntries(result.columns.map((column, at) => [column, row[at]])),
        );
    }

    return {
        getAllAsync,
        getFirstAsync: async (sql, values) => (await getAllAsync(sql, values))[0] ?? null,
        execAsync: async (sql) => void database.exec(sql),
        runAsync: async (sql, values) => void database.run(sql, values),
        async withTransactionAsync(task) {
            try {
                database.exec('BEGIN');
                await task();
                database.exec('COMMIT');
            } catch (error) {
                database.exec('ROLLBACK');
                throw error;
            }
        },
    };
}
