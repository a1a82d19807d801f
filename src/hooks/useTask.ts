import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Problem } from '@/locales/keys';
import { problemOf } from '@/services/problems';

import { useToast } from './useToast';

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
    const { mutate, isPending } = useMutation({
        mutationFn: (input: Input) => work(...input),
        onError: (error) => toast.showProblem(problemOf(error, otherwise)),
        onSettled: () => {
            running.current = false;
        },
    });

    function run(...input: Input): void {
        if (running.current) return;
        running.current = true;
        mutate(input);
    }

    return { run, busy: isPending };
}
