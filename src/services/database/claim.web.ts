/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1000;

/** A browser has no shared memory for SQLite, whose write-ahead log then needs this. */
export const LOCKING_MODE: string = 'EXCLUSIVE';

let held = false;

/** A browser lets one tab at a time open the database. The claim lasts until the tab closes. */
export function claimDatabase(): Promise<boolean> {
    return new Promise((resolve, reject) => {
        if (held) return resolve(true);
        const signal = AbortSignal.timeout(WAIT_MS);
        navigator.locks
            .request('database', { signal }, () => {
                held = true;
                resolve(true);
                return new Promise(() => {});
            })
            .catch((error) => (signal.aborted ? resolve(false) : reject(error)));
    });
}
