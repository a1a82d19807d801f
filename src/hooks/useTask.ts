import { useRef, useState } from 'react';

import type { Problem } from '@/locales/keys';
import { problemOf } from '@/services/problems';

import { useToast } from './useToast';

/** Most work is over before this, and a spinner that flashes by would only slow it down. */
const BUSY_AFTER_MS = 150;

export interface Task<Input extends unknown[] = []> {
    /** Does nothing while an earlier run is unfinished. */
    run: (...input: Input) => void;
    busy: boolean;
}

/** Work that the user starts. A failure is shown as a toast: its own problem, else `otherwise`. */
export function useTask<Input extends unknown[]>(
    work: (...input: Input) => Promise<unknown>,
    otherwise: Problem = 'save-failed',
): Task<Input> {
    const toast = useToast();
    const running = useRef(false);
    const [busy, setBusy] = useState(false);

    async function run(...input: Input): Promise<void> {
        if (running.current) return;
        running.current = true;
        const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
        await work(...input).catch((error) => toast.showProblem(problemOf(error, otherwise)));
        clearTimeout(timer);
        setBusy(false);
        running.current = false;
    }

    return { run, busy };
}
