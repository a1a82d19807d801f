export const LOCKING_MODE: string = 'NORMAL';

/** Whether this copy of the app may use the database. A phone runs only one copy. */
export async function claimDatabase(): Promise<boolean> {
    return true;
}
