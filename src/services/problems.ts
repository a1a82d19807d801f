import { AiError } from '@/ai';
import en from '@/locales/en.json';
import type { Problem } from '@/locales/keys';

export class ProblemError extends Error {
    constructor(readonly code: Problem) {
        super(code);
    }
}

/** Only the code is ever shown: another error's own text could hold the key. */
export function problemOf(error: unknown, otherwise: Problem): Problem {
    return error instanceof ProblemError || error instanceof AiError ? error.code : otherwise;
}

export function isProblem(code: string | null): code is Problem {
    return code !== null && code in en.errors;
}

/** The AI engine could not run, where Instant could. */
export function isAiProblem(error: unknown): boolean {
    return error instanceof AiError;
}

export function isFixedInSettings(problem: Problem): boolean {
    return ['no-key', 'key-rejected', 'unknown-model', 'bad-address', 'region'].includes(problem);
}
