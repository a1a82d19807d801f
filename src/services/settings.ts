import { settingsSchema, type Settings } from '@/domain/settings';

import { upsert, withDatabase, type Database } from './database/connection';

async function selectSettings(database: Database): Promise<Settings> {
    return settingsSchema.parse((await database.getFirstAsync('SELECT * FROM Settings')) ?? {});
}

export function readSettings(): Promise<Settings> {
    return withDatabase(selectSettings);
}

export function changeSettings(change: Partial<Settings>): Promise<Settings> {
    return withDatabase(async (database) => {
        const settings = { ...(await selectSettings(database)), ...change };
        await upsert(database, 'Settings', [{ id: 1, ...settings }]);
        return settings;
    });
}
